import {
  activatePass,
  addUsageRecords,
  getLineBalances,
  setLineBalances,
  simulateUsage,
} from './actions.mjs';
import { generateBackgroundUsage } from './background-usage.mjs';
import { addBalanceRoutes } from './balance-routes.mjs';
import { createCatalog } from './catalog.mjs';
import { createLineFinder } from './line-registry.mjs';
import { addOrderRoutes } from './order-routes.mjs';
import { createPassEffect } from './pass-effect.mjs';
import { seedLines } from './seed.mjs';
import { addUsageRoutes } from './usage-routes.mjs';

const NUMBER_FIELD = { name: 'msisdn', label: 'Mobile number', value: '07 00 00 00 02' };

export default {
  extendSimulator(simulator) {
    simulator.operator = { findLine: createLineFinder(simulator.clock), orderEffects: [] };
    simulator.operator.orderEffects.push(createPassEffect(simulator));
    addBalanceRoutes(simulator);
    addOrderRoutes(simulator);
    addUsageRoutes(simulator);
  },
  actions: { activatePass, addUsageRecords, getLineBalances, setLineBalances, simulateUsage },
  createCatalog,
  seed: seedLines,
  tick: generateBackgroundUsage,
  consoleForms: [
    {
      title: 'Set the balances of a line',
      action: 'setLineBalances',
      fields: [
        NUMBER_FIELD,
        { name: 'airtimeXof', label: 'Airtime (F)', type: 'number', value: 1000 },
        { name: 'dataMb', label: 'Data (MB)', type: 'number', value: 0 },
        { name: 'minutes', label: 'Minutes', type: 'number', value: 0 },
      ],
    },
    {
      title: 'Use a line',
      action: 'simulateUsage',
      fields: [
        NUMBER_FIELD,
        { name: 'service', label: 'Service', options: ['call', 'sms', 'data', 'vas'] },
        { name: 'quantity', label: 'Seconds, messages, MB or uses', type: 'number', value: 60 },
      ],
    },
  ],
};
