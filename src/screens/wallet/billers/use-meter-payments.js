import { useEffect } from 'react';

import { METER_PAYMENTS_ENTRY } from '../../../api/queries/billers';
import { useCacheEntry } from '../../../hooks/use-query';
import { useRuntime } from '../../../hooks/use-runtime';

/** Adds the `transactions` that delivered meter tokens to those on this phone. */
export function saveMeterPayments(cache, transactions) {
  const savedPayments = cache.getData(METER_PAYMENTS_ENTRY) ?? [];
  const isSaved = ({ id }) => savedPayments.some((payment) => payment.id === id);
  const newPayments = transactions
    .filter(({ userId, details }) => details.meterTokens && userId === cache.getState().ownerId)
    .filter((payment) => !isSaved(payment));
  const latestPayments = [...savedPayments, ...newPayments]
    .sort((a, b) => b.createdAt - a.createdAt)
    .slice(0, METER_PAYMENTS_ENTRY.limit);
  // A write renders useMeterPayments again, which would repeat an unconditional write forever.
  if (!latestPayments.every(isSaved)) cache.setData(METER_PAYMENTS_ENTRY, latestPayments);
}

/** Saves the meter payments among `transactions` for offline use, and returns all the saved ones. */
export function useMeterPayments(transactions = []) {
  const { cache } = useRuntime();
  useEffect(() => saveMeterPayments(cache, transactions), [cache, transactions]);
  return useCacheEntry(METER_PAYMENTS_ENTRY).data ?? [];
}
