import { z } from 'zod';

import { MAX_PIN_FAILURES, PIN_LOCK_DURATION_MS } from '../domain/pin-policy.js';
import { RequestError } from '../domain/request-error.js';
import { getRecord, updateAtomically } from '../runtime/documents.js';
import { computeSha256, isSameSecret } from '../runtime/hashes.js';
import { pinSchema } from '../runtime/schemas.js';
import { assertNotSuspended, cancelPendingReset, completeResetIfDue } from './pending-reset.js';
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

/** Returns the PIN document that applies now, or throws if it accepts no credential. */
async function getUsablePinRecord(context, userId, storedRecord) {
  if (!storedRecord) throw new RequestError('PIN_NOT_SET', 'user has no PIN document');
  assertNotSuspended(storedRecord);
  const pinRecord = await completeResetIfDue(context, userId, storedRecord);
  assertUnlocked(pinRecord, context.clock.now());
  return pinRecord;
}

/**
 * Runs `matchesRecord(pinRecord)` under the one failure counter that all callables share. A match
 * also writes the document, which orders it among concurrent guesses so that it cannot bypass a
 * lock. A match cancels a pending reset, because it proves that the PIN is not forgotten.
 */
export async function checkPinAttempt(context, userId, matchesRecord) {
  const { db, clock } = context;
  let pinRecord;
  let isCorrect;
  const changes = await updateAtomically(db.doc(`pins/${userId}`), async (storedRecord) => {
    pinRecord = await getUsablePinRecord(context, userId, storedRecord);
    isCorrect = await matchesRecord(pinRecord);
    const counters = isCorrect ? { failureCount: 0 } : countFailure(pinRecord, clock.now());
    return { ...counters, checkCount: pinRecord.checkCount + 1 };
  });
  if (isCorrect) {
    if (pinRecord.pendingReset) await cancelPendingReset(context, userId);
    return;
  }

  assertUnlocked(changes, clock.now());
  const remainingAttempts = MAX_PIN_FAILURES - changes.failureCount;
  throw new RequestError('WRONG_PIN', `remainingAttempts is ${remainingAttempts}`, {
    remainingAttempts,
  });
}

/** Resolves if `pin` is the user's PIN, and counts a failure and throws otherwise. */
export function checkPin(context, userId, pin) {
  return checkPinAttempt(context, userId, (pinRecord) => matchesPinHash(context, pin, pinRecord));
}

async function checkDeviceCredential(context, userId, deviceCredential) {
  const storedRecord = await getRecord(context.db, `pins/${userId}`);
  const pinRecord = await getUsablePinRecord(context, userId, storedRecord);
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
