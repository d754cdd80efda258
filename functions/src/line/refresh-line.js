import { z } from 'zod';

import { isPromotionActive } from '../domain/passes.js';
import { getRecord, toRecord } from '../runtime/documents.js';
import { computeSha256 } from '../runtime/hashes.js';
import { refreshBalanceMirror } from './balance-mirror.js';
import { getResultOrNull } from './operator-fallback.js';
import { listActiveSubscriptions } from './subscriptions.js';

const MAX_PROMOTION_COUNT = 20;

async function loadBalance(context, userId) {
  const user = await getRecord(context.db, `users/${userId}`);
  const balance = await getResultOrNull(context, refreshBalanceMirror(context, user));
  if (balance) return { balance, isStale: false };
  return { balance: await getRecord(context.db, `balances/${userId}`), isStale: true };
}

async function listPromotedPasses({ db, clock }) {
  const nowMs = clock.now();
  const { docs } = await db
    .collection('passes')
    .where('promoEndAt', '>', nowMs)
    .orderBy('promoEndAt')
    .limit(MAX_PROMOTION_COUNT)
    .get();
  return docs.map(toRecord).filter((pass) => pass.isOnSale && isPromotionActive(pass, nowMs));
}

async function loadOffers(context, userId) {
  const [subscriptions, promotions] = await Promise.all([
    listActiveSubscriptions(context, userId),
    listPromotedPasses(context),
  ]);
  const passIds = [...new Set(subscriptions.map(({ passId }) => passId))];
  const passes = await Promise.all(passIds.map((id) => getRecord(context.db, `passes/${id}`)));
  return { subscriptions, promotions, renewablePasses: passes.filter((pass) => pass?.isOnSale) };
}

/**
 * Returns everything that the Line tab shows. `isStale` is true if the operator did not answer.
 * `offers` is null if `offersVersion` shows that the app already holds the same content.
 */
export const refreshLine = {
  schema: z.object({ offersVersion: z.string().max(16).nullish() }),

  async handle(context, { userId, input }) {
    const [{ balance, isStale }, offers] = await Promise.all([
      loadBalance(context, userId),
      loadOffers(context, userId),
    ]);
    const offersVersion = computeSha256(JSON.stringify(offers)).slice(0, 16);
    const isUnchanged = offersVersion === input.offersVersion;
    return { balance, isStale, offersVersion, offers: isUnchanged ? null : offers };
  },
};
