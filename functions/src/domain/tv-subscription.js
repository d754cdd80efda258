import { DAY_MS } from './time.js';

export const MAX_PREPAID_DAYS = 365;

/** Returns 'active' or 'lapsed' at `nowMs`. The stored `state` can trail `renewsAt` by one job run. */
export function getTvSubscriptionState({ renewsAt }, nowMs) {
  return nowMs < renewsAt ? 'active' : 'lapsed';
}

/** Returns the period that a purchase at `nowMs` buys. `subscription` is null for a first purchase. */
export function getNextTvPeriod(subscription, periodDays, nowMs) {
  const startAt = Math.max(nowMs, subscription?.renewsAt ?? nowMs);
  return { startAt, endAt: startAt + periodDays * DAY_MS };
}

/** Returns the first instant at which `subscription` can be renewed. */
export function getEarliestTvRenewal({ renewsAt }) {
  return renewsAt - MAX_PREPAID_DAYS * DAY_MS;
}

/**
 * Returns `renewsAt` and `periods` without the unused time that `transactionId` paid for.
 * Later periods start earlier by that time, and keep their length.
 */
export function removeTvPeriod({ renewsAt, periods }, transactionId, nowMs) {
  const removedPeriod = periods.find((period) => period.transactionId === transactionId);
  if (!removedPeriod || removedPeriod.endAt <= nowMs) return { renewsAt, periods };

  const unusedMs = removedPeriod.endAt - Math.max(nowMs, removedPeriod.startAt);
  const shiftPeriod = (period) =>
    period.startAt < removedPeriod.endAt
      ? period
      : { ...period, startAt: period.startAt - unusedMs, endAt: period.endAt - unusedMs };
  return {
    renewsAt: renewsAt - unusedMs,
    periods: periods.filter((period) => period !== removedPeriod).map(shiftPeriod),
  };
}
