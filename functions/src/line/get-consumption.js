import { z } from 'zod';

import { getUsagePeriodStart, USAGE_PAGE_SIZE, USAGE_PERIOD_DAYS } from '../domain/usage.js';
import { getRecord, toRecord } from '../runtime/documents.js';
import { getResultOrNull } from './operator-fallback.js';
import { refreshUsageMirror } from './usage-mirror.js';
import { getPeriodTotals, selectDaysSince } from './usage-totals.js';

async function readStoredDays({ db }, userId, periodStart) {
  const summary = await getRecord(db, `usageSummaries/${userId}`);
  return selectDaysSince(summary?.days ?? {}, periodStart);
}

async function readFirstPage({ db }, userId, periodStart) {
  const { docs } = await db
    .collection('usage')
    .where('userId', '==', userId)
    .where('at', '>=', periodStart)
    .orderBy('at', 'desc')
    .select('type', 'service', 'at', 'quantity', 'costXof', 'label', 'passId')
    .limit(USAGE_PAGE_SIZE)
    .get();
  return docs.map(toRecord);
}

/**
 * Mirrors the caller's usage, then returns the totals of the last 30 days and the newest records.
 * `isStale` is true if the operator did not answer. The app reads later pages from `usage`.
 */
export const getConsumption = {
  schema: z.object({}),

  async handle(context, { userId }) {
    const periodStart = getUsagePeriodStart(USAGE_PERIOD_DAYS, context.clock.now());
    const user = await getRecord(context.db, `users/${userId}`);
    const freshDays = await getResultOrNull(
      context,
      refreshUsageMirror(context, user, periodStart),
    );
    const days = freshDays ?? (await readStoredDays(context, userId, periodStart));
    const records = await readFirstPage(context, userId, periodStart);
    return { ...getPeriodTotals(days), records, isStale: freshDays === null };
  },
};
