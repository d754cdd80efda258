import { DAILY_OUTFLOW_CAP_XOF, getMaxSendAmount } from './fees.js';
import { DAY_MS } from './time.js';

export const MONEY_REQUEST_LIFETIME_MS = 7 * DAY_MS;
export const RETURN_WINDOW_MS = DAY_MS;
/** The largest amount that a payer can send, with its fee, within the daily cap. */
export const MAX_REQUEST_XOF = getMaxSendAmount(DAILY_OUTFLOW_CAP_XOF);

/** Returns the stored `state` of `moneyRequest`, or 'expired', which is never stored. */
export function getMoneyRequestState({ state, expiresAt }, nowMs) {
  return state === 'open' && nowMs >= expiresAt ? 'expired' : state;
}

/** Checks that the owner of `transaction` can ask its recipient to return it at `nowMs`. */
export function checkReturnEligibility(transaction, nowMs) {
  const { operation, direction, state, settledAt, returnRequestId } = transaction;
  if (returnRequestId) return { ok: false, reason: 'RETURN_ALREADY_REQUESTED' };
  if (operation !== 'transfer' || direction !== 'out' || state !== 'succeeded') {
    return { ok: false, reason: 'NOT_RETURNABLE' };
  }
  if (nowMs >= settledAt + RETURN_WINDOW_MS) return { ok: false, reason: 'RETURN_WINDOW_CLOSED' };
  return { ok: true };
}
