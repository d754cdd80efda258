import { findUserByMsisdn } from '../auth/accounts.js';
import { writeDeviceCredentialHash } from '../auth/device-credential.js';
import { writePendingReset } from '../auth/pending-reset.js';
import { RequestError } from '../domain/request-error.js';
import { toRecord } from '../runtime/documents.js';
import { msisdnSchema, parseInput } from '../runtime/schemas.js';

/**
 * Freezes or unfreezes the wallet of `msisdn`, and returns a summary of its previous state. Both
 * directions cancel a pending reset and revoke the device credential and every session, including
 * those that a holder of the SIM opened during the freeze.
 */
export async function setWalletFrozen(context, { msisdn, isFrozen, isDryRun = false }) {
  const { db, auth } = context;
  const user = await findUserByMsisdn(context, parseInput(msisdnSchema, msisdn));
  if (!user) throw new RequestError('USER_NOT_FOUND', 'no user has this msisdn');
  const balanceReference = db.doc(`balances/${user.id}`);
  const pinReference = db.doc(`pins/${user.id}`);

  const summary = await db.runTransaction(async (dbTransaction) => {
    const snapshots = await dbTransaction.getAll(balanceReference, pinReference);
    const [balance, pinRecord] = snapshots.map(toRecord);
    if (!isDryRun) {
      dbTransaction.update(balanceReference, { isFrozen });
      if (pinRecord) {
        dbTransaction.update(pinReference, { isSuspended: isFrozen });
        writePendingReset(context, dbTransaction, user.id, null);
        writeDeviceCredentialHash(context, dbTransaction, user.id, null);
      }
    }
    return {
      userId: user.id,
      registeredName: user.registeredName,
      walletXof: balance.walletXof,
      wasFrozen: balance.isFrozen ?? false,
      hadPendingReset: Boolean(pinRecord?.pendingReset),
    };
  });
  if (!isDryRun) await auth.revokeRefreshTokens(user.id);
  return summary;
}
