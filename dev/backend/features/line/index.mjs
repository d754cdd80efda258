import { addOrderRoutes } from './order-routes.mjs';

export default {
  extendSimulator(simulator) {
    simulator.operator = { orderEffects: [] };
    addOrderRoutes(simulator);
  },
};
