import { RequestError } from '../domain/request-error.js';
import { HOUR_MS } from '../domain/time.js';
import { updateAtomically } from './documents.js';
import { computeHmac } from './hashes.js';

const LOOKUP_LIMIT = { name: 'lookup', maxCount: 60, windowMs: HOUR_MS };

/**
 * Counts one call by `subject` against `limit`, or throws RATE_LIMITED with `retryAt`.
 * Returns the number of calls that remain in the window.
 * A window starts at its first call. The document id is keyed, so it reveals no number or address.
 */
export async function consumeRateLimit({ db, clock, settings }, limit, subject) {
  const documentId = computeHmac(settings.hashSecret, `${limit.name}:${subject}`);
  const { count } = await updateAtomically(db.doc(`rateLimits/${documentId}`), (counter) => {
    const nowMs = clock.now();
    if (!counter || nowMs >= counter.resetAt) {
      const resetAt = nowMs + limit.windowMs;
      return { count: 1, resetAt, deleteAt: new Date(resetAt) };
    }
    if (counter.count >= limit.maxCount) {
      throw new RequestError('RATE_LIMITED', `${limit.name} exceeded ${limit.maxCount} calls`, {
        retryAt: counter.resetAt,
      });
    }
    return { count: counter.count + 1 };
  });
  return limit.maxCount - count;
}

/** Counts one name, merchant or invoice lookup, so that a user cannot enumerate them. */
export function consumeLookupLimit(context, userId) {
  return consumeRateLimit(context, LOOKUP_LIMIT, userId);
}
