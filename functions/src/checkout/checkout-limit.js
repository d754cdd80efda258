import { HOUR_MS } from '../domain/time.js';
import { consumeRateLimit } from '../runtime/rate-limit.js';

const CHECKOUT_LIMIT = { name: 'checkout', maxCount: 12, windowMs: HOUR_MS };

/** Counts one checkout session. A session needs no PIN and can hold inventory until it expires. */
export function consumeCheckoutLimit(context, userId) {
  return consumeRateLimit(context, CHECKOUT_LIMIT, userId);
}
