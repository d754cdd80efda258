import { HOUR_MS } from '../../../../functions/src/domain/time.js';
import { endpoints } from '../../../../functions/src/features.js';
import { getPastContext } from '../core/calls.mjs';
import { buyProducts, buyTickets } from './actions.mjs';

// Oldest first. `steps` maps each later state to its age in hours.
const ORDERS = [
  {
    productIds: ['balafon-air', 'chargeur-33w'],
    fundingSource: 'wallet',
    ageHours: 460,
    steps: { shipped: 442, delivered: 436 },
  },
  {
    productIds: ['palabre-bureau'],
    fundingSource: 'card',
    ageHours: 220,
    steps: { cancelled: 219 },
  },
  { productIds: ['kora-a2'], fundingSource: 'card', ageHours: 20, steps: { shipped: 2 } },
  { productIds: ['batterie-20000'], fundingSource: 'card', ageHours: 6, steps: {} },
];

function applyOrderStep(backend, { userId, orderId, state, ageMs }) {
  if (state === 'cancelled') {
    return backend.actions.callFunction({ name: 'cancelOrder', userId, data: { orderId }, ageMs });
  }
  const input = { orderId, state };
  return endpoints.advanceOrder.handle(getPastContext(backend, ageMs), { input });
}

export async function seedTicketsAndOrders(backend, users) {
  const userId = users.awa.id;
  for (const { productIds, fundingSource, ageHours, steps } of ORDERS) {
    const items = productIds.map((productId) => ({ productId, qty: 1 }));
    const purchase = { userId, items, fundingSource, ageMs: ageHours * HOUR_MS };
    const { id: orderId } = await buyProducts(backend, purchase);
    for (const [state, stepAgeHours] of Object.entries(steps)) {
      await applyOrderStep(backend, { userId, orderId, state, ageMs: stepAgeHours * HOUR_MS });
    }
  }
  await buyTickets(backend, { userId, quantity: 2, ageMs: 76 * HOUR_MS });
}
