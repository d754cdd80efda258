// A claim records the pending or succeeded payment of one dynamic QR code. There is one document
// for each sale, so the payers of a merchant share none.
import { RequestError } from '../domain/request-error.js';
import { computeSha256 } from '../runtime/hashes.js';

export function getQrClaimReference({ db }, { merchantId, saleReference }) {
  return db.doc(`qrClaims/${computeSha256(`${merchantId}:${saleReference}`)}`);
}

function assertNoClaim(claim, userId) {
  if (!claim) return;
  const reason = claim.state === 'pending' ? 'QR_PAYMENT_PENDING' : 'QR_ALREADY_PAID';
  throw new RequestError(reason, `the dynamic code has a ${claim.state} payment`, {
    transactionId: claim.userId === userId ? claim.transactionId : null,
  });
}

/** Throws if the sale is paid or pending. Only its payer is told the `transactionId`. */
export async function assertQrUnclaimed(context, { userId, ...sale }) {
  const snapshot = await getQrClaimReference(context, sale).get();
  assertNoClaim(snapshot.data(), userId);
}

/** Claims the sale of `transaction` inside `dbTransaction`, or throws if it is paid or pending. */
export async function claimQr(context, dbTransaction, { id, userId, details }) {
  const snapshot = await dbTransaction.get(getQrClaimReference(context, details));
  assertNoClaim(snapshot.data(), userId);
  dbTransaction.create(snapshot.ref, { transactionId: id, userId, state: 'pending' });
}
