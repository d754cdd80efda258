import { DAY_MS, MINUTE_MS } from './time.js';

export const PIN_LENGTH = 4;
export const MAX_PIN_FAILURES = 3;
export const PIN_LOCK_DURATION_MS = 30 * MINUTE_MS;
export const PIN_RESET_DELAY_MS = DAY_MS;

/** Reports whether a payment from `fundingSource` needs the PIN or the device credential. */
export function requiresAuthorization(fundingSource) {
  return fundingSource === 'wallet' || fundingSource === 'lender';
}
