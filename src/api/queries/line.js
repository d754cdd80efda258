import { HOUR_MS } from '@tama/functions/domain/time';
import { USAGE_PAGE_SIZE } from '@tama/functions/domain/usage';

const ON_SALE = [['isOnSale', '==', true]];

/**
 * The balances and offers of the Line tab. The server omits offers that `cache` already holds.
 * `confirmedAt` is the last time that the operator answered, or 0.
 */
export function getLineQuery({ api, cache }) {
  const key = 'line';

  async function loadData() {
    const cached = cache.getData({ key });
    const reply = await api.callFunction('refreshLine', { offersVersion: cached?.offersVersion });
    return {
      ...reply,
      offers: reply.offers ?? cached.offers,
      confirmedAt: Math.max(reply.balance.fetchedAt ?? 0, cached?.confirmedAt ?? 0),
    };
  }
  return { key, loadData, isPinned: true };
}

/** Pinned, because a user with no data left needs the USSD codes of this list. */
export function getPassesQuery() {
  return {
    key: 'passes',
    collection: 'passes',
    where: ON_SALE,
    limit: 30,
    maxAgeMs: HOUR_MS,
    isPinned: true,
  };
}

export function getDataVolumesQuery() {
  return {
    key: 'dataVolumes',
    collection: 'dataVolumes',
    where: ON_SALE,
    limit: 12,
    maxAgeMs: HOUR_MS,
  };
}

/** The totals of the last 30 days, and the first page of their records. */
export function getConsumptionQuery() {
  return { key: 'consumption', callable: 'getConsumption' };
}

/** The UsageRecords from `periodStart`, newest first, for the pages after the first. */
export function getUsageQuery(userId, periodStart) {
  return {
    key: 'usage',
    collection: 'usage',
    where: [
      ['userId', '==', userId],
      ['at', '>=', periodStart],
    ],
    orderBy: ['at', 'desc'],
    limit: USAGE_PAGE_SIZE,
  };
}
