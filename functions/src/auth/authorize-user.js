import { z } from 'zod';

import { MAX_PIN_FAILURES, PIN_LOCK_DURATION_MS } from '../domain/pin-policy.js';
import { RequestError } from '../domain/request-error.js';
import { getRecord, updateAtomically } from '../runtime/documents.js';
import { computeSha256, isSameSecret } from '../runtime/hashes.js';
import { pinSchema } from '../runtime/schemas.js';
import { matchesPinHash } from './pin-hash.js';

export const CREDENTIAL_FIELDS = {
  pin: pinSchema.optional(),
  deviceCredential: z.string().max(128).optional(),
};

function assertUnlocked({ lockedUntil }, nowMs) {
  if (lockedUntil > nowMs) {
    throw new RequestError('WALLET_LOCKED', `lockedUntil is ${lockedUntil}`, { lockedUntil });
  }
}

function countFailure({ failureCount }, nowMs) {
  if (failureCount + 1 < MAX_PIN_FAILURES) return { failureCount: failureCount + 1 };
  return { failureCount: 0, lockedUntil: nowMs + PIN_LOCK_DURATION_MS };
}

/**
 * Checks `pin` against the one failure counter that all callables share. A correct PIN also writes
 * the document, which orders it among concurrent guesses so that it cannot bypass a lock.
 */
export async function checkPin(context, userId, pin) {
  const { db, clock } = context;
  let isCorrect;
  const changes = await updateAtomically(db.doc(`pins/${userId}`), async (pinRecord) => {
    if (!pinRecord) throw new RequestError('PIN_NOT_SET', 'user has no PIN document');
    assertUnlocked(pinRecord, clock.now());
    isCorrect = await matchesPinHash(context, pin, pinRecord);
    const counters = isCorrect ? { failureCount: 0 } : countFailure(pinRecord, clock.now());
    return { ...counters, checkCount: pinRecord.checkCount + 1 };
  });
  if (isCorrect) return;

  assertUnlocked(changes, clock.now());
  const remainingAttempts = MAX_PIN_FAILURES - changes.failureCount;
  throw new RequestError('WRONG_PIN', `remainingAttempts is ${remainingAttempts}`, {
    remainingAttempts,
  });
}

async function checkDeviceCredential({ db, clock }, userId, deviceCredential) {
  const pinRecord = await getRecord(db, `pins/${userId}`);
  assertUnlocked(pinRecord, clock.now());
  if (!isSameSecret(computeSha256(deviceCredential), pinRecord.deviceCredentialHash ?? '')) {
    throw new RequestError('INVALID_DEVICE_CREDENTIAL', 'deviceCredential is revoked or unknown');
  }
}

/** Resolves if `pin` or `deviceCredential` authorizes a debit by the user, and throws otherwise. */
export async function authorizeUser(context, userId, { pin, deviceCredential }) {
  if (pin) return checkPin(context, userId, pin);
  if (deviceCredential) return checkDeviceCredential(context, userId, deviceCredential);
  throw new RequestError('PIN_REQUIRED', 'request has neither pin nor deviceCredential');
}
