import {
  getHistoryQuery,
  HISTORY_PAGE_SIZE,
  LOCAL_RECEIPTS_ENTRY,
} from '../../api/queries/account';
import { usePagedQuery } from '../../hooks/use-paged-query';
import { useCacheEntry } from '../../hooks/use-query';
import { useIsOnline, useUserId } from '../../hooks/use-runtime';

/** Returns the `kinds` among the cached `transactions`, or undefined if older ones may match. */
function filterCachedHistory(transactions, kinds) {
  const matches = transactions.filter(({ kind }) => kinds.includes(kind));
  const isComplete = transactions.length < HISTORY_PAGE_SIZE;
  return matches.length > 0 || isComplete ? matches : undefined;
}

/**
 * Returns the paged, live history of `kinds`, or of every kind. If the server cannot be read, a
 * filter that has no cache of its own shows its part of the cached unfiltered history, and a
 * history that was never read shows the receipts that this phone has.
 */
export function useFilteredHistory(kinds) {
  const userId = useUserId();
  const isOnline = useIsOnline();
  const query = usePagedQuery(getHistoryQuery(userId, kinds), { isLive: true });
  const unfiltered = useCacheEntry(getHistoryQuery(userId));
  const localReceipts = useCacheEntry(LOCAL_RECEIPTS_ENTRY).data;

  const isUnavailable = query.data === undefined && (!isOnline || query.error);
  if (isUnavailable && unfiltered.data) {
    const data = filterCachedHistory(unfiltered.data, kinds);
    return { ...query, data, fetchedAt: unfiltered.fetchedAt };
  }
  if (isUnavailable && !kinds) return { ...query, data: localReceipts };
  return isOnline ? query : { ...query, loadNextPage: undefined };
}
