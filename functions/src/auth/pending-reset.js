import { RequestError } from '../domain/request-error.js';
import { processDueRecords } from '../runtime/jobs.js';
import { writeDeviceCredentialHash } from './device-credential.js';
import { sendSecurityNotice } from './security-notices.js';

/** Throws if support has frozen the account, which suspends its PIN. */
export function assertNotSuspended(pinRecord) {
  if (pinRecord.isSuspended) throw new RequestError('WALLET_FROZEN', 'isSuspended is true');
}

/**
 * Sets the user's reset to `{ salt, cost, hash, effectiveAt, requestHash }` or null, through a
 * transaction or batch. The user document mirrors the time, so that a signed-in phone can show it.
 */
export function writePendingReset({ db }, writer, userId, pendingReset) {
  const pinResetEffectiveAt = pendingReset?.effectiveAt ?? null;
  writer.update(db.doc(`pins/${userId}`), { pendingReset });
  writer.update(db.doc(`users/${userId}`), { pinResetEffectiveAt });
}

export async function cancelPendingReset(context, userId) {
  const batch = context.db.batch();
  writePendingReset(context, batch, userId, null);
  await batch.commit();
  await sendSecurityNotice(context, userId, 'resetCancelled');
}

function isResetDue({ clock }, { pendingReset }) {
  return Boolean(pendingReset) && pendingReset.effectiveAt <= clock.now();
}

/** Puts the new PIN into effect if its delay has elapsed. Returns the current PIN document. */
export async function completeResetIfDue(context, userId, pinRecord) {
  if (!isResetDue(context, pinRecord)) return pinRecord;
  const { db, auth } = context;
  const reference = db.doc(`pins/${userId}`);

  // Revocation comes first: if it fails, the reset stays due and the next call repeats it.
  await auth.revokeRefreshTokens(userId);
  const isCompleted = await db.runTransaction(async (dbTransaction) => {
    const currentRecord = (await dbTransaction.get(reference)).data();
    if (!isResetDue(context, currentRecord)) return false;
    // lockedUntil is not written, so a reset never shortens a lockout.
    const { salt, cost, hash } = currentRecord.pendingReset;
    dbTransaction.update(reference, { salt, cost, hash, previousPin: null, failureCount: 0 });
    writePendingReset(context, dbTransaction, userId, null);
    writeDeviceCredentialHash(context, dbTransaction, userId, null);
    return true;
  });
  if (isCompleted) await sendSecurityNotice(context, userId, 'resetCompleted');
  return (await reference.get()).data();
}

function completeStoredReset(context, pinRecord) {
  return completeResetIfDue(context, pinRecord.id, pinRecord);
}

/** Completes the due resets of users who have made no PIN check since, to end their sessions. */
export const completePinResets = {
  schedule: 'every 5 minutes',

  run(context) {
    const dueResets = {
      query: context.db.collection('pins'),
      dueField: 'pendingReset.effectiveAt',
    };
    return processDueRecords(context, dueResets, completeStoredReset);
  },
};
