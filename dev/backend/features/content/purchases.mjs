import { DAY_MS } from '../../../../functions/src/domain/time.js';
import { getPastContext, makePayment, runJobs } from '../core/calls.mjs';
import { TV_PLANS } from './samples/tv-plans.mjs';

/** Buys a sample e-card through the pipeline. Resolves to the Transaction. */
export function buyEcard(
  backend,
  { userId, productId = 'savane-legends', denominationXof = 2000, ageDays = 0 },
) {
  const data = { productId, denominationXof, expectedTotalXof: denominationXof };
  return makePayment(backend, { name: 'buyEcard', userId, data, ageMs: ageDays * DAY_MS });
}

/** Buys one period of a sample TV plan through the pipeline. Resolves to the Transaction. */
export function subscribeTv(backend, { userId, planId = 'tv-essential', ageDays = 0 }) {
  const data = { planId, expectedTotalXof: TV_PLANS.find(({ id }) => id === planId).priceXof };
  return makePayment(backend, { name: 'subscribeTv', userId, data, ageMs: ageDays * DAY_MS });
}

export async function seedPurchases(backend, { id: userId }) {
  await subscribeTv(backend, { userId, planId: 'tv-sport', ageDays: 26 });
  const context = getPastContext(backend, 19 * DAY_MS);
  await runJobs({ context }, { name: 'lapseTvSubscriptions' });
  await subscribeTv(backend, { userId, planId: 'tv-essential', ageDays: 12 });
  await buyEcard(backend, { userId, productId: 'cine-lagune', denominationXof: 3000, ageDays: 5 });
}
