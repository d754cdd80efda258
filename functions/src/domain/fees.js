import { getDayKey } from './time.js';

export const MIN_TRANSFER_XOF = 100;
export const DAILY_OUTFLOW_CAP_XOF = 1_500_000;

/** Returns the fee of a send: 1% of `amountXof`, rounded half up. */
export function getSendFee(amountXof) {
  return Math.max(0, Math.round(amountXof / 100));
}

/** Returns the largest amount whose total with the send fee does not exceed `availableXof`. */
export function getMaxSendAmount(availableXof) {
  let amountXof = Math.ceil(availableXof / 1.01) + 1;
  while (amountXof > 0 && amountXof + getSendFee(amountXof) > availableXof) amountXof -= 1;
  return amountXof;
}

/** Returns the amount plus the fee of a quote or Transaction. */
export function getTotalXof({ amountXof, feeXof }) {
  return amountXof + feeXof;
}

/** Returns the pending and succeeded wallet debits that `balance` records for the day of `nowMs`. */
export function getDailyOutflow(balance, nowMs) {
  return balance.outflowDay === getDayKey(nowMs) ? balance.outflowXof : 0;
}

/** Returns the part of the daily cap that is unused at `nowMs`. */
export function getRemainingDailyCap(balance, nowMs) {
  return DAILY_OUTFLOW_CAP_XOF - getDailyOutflow(balance, nowMs);
}
