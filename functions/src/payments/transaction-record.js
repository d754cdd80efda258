import { MINUTE_MS } from '../domain/time.js';
import { computeSha256, deriveUuid } from '../runtime/hashes.js';

// 32 symbols, without 0, 1, I and O, because users read references aloud to support.
const REFERENCE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

export const FIRST_CHECK_DELAY_MS = MINUTE_MS;

/** Returns the id of the Transaction for a user's `requestId`. It is also the correlation id. */
export function getTransactionId(userId, requestId) {
  return deriveUuid(`${userId}:${requestId}`);
}

export function getRecipientTransactionId(transactionId) {
  return `${transactionId}_in`;
}

function createReference(transactionId) {
  const bytes = Buffer.from(computeSha256(transactionId), 'hex').subarray(0, 8);
  const symbols = Array.from(bytes, (byte) => REFERENCE_ALPHABET[byte % 32]).join('');
  return `TM-${symbols.slice(0, 4)}-${symbols.slice(4)}`;
}

/** Returns the pending Transaction of `user` for a payment kind's `quote`. */
export function createPendingTransaction({ id, operation, payloadHash, user, quote, nowMs }) {
  return {
    direction: 'out',
    feeXof: 0,
    details: {},
    ...quote,
    id,
    operation,
    payloadHash,
    userId: user.id,
    userMsisdn: user.msisdn,
    userName: user.registeredName,
    reference: createReference(id),
    state: 'pending',
    createdAt: nowMs,
    nextCheckAt: nowMs + FIRST_CHECK_DELAY_MS,
  };
}

/** Returns the recipient's own Transaction for a succeeded `transaction`. */
export function createRecipientRecord(transaction, nowMs) {
  const { kind, operation, fundingSource, amountXof, dataMb, reference } = transaction;
  return {
    id: getRecipientTransactionId(transaction.id),
    userId: transaction.recipientUserId,
    kind,
    operation,
    fundingSource,
    direction: 'in',
    amountXof,
    feeXof: 0,
    ...(dataMb && { dataMb }),
    counterparty: transaction.userName ?? transaction.userMsisdn,
    counterpartyMsisdn: transaction.userMsisdn,
    reference,
    details: transaction.details,
    state: 'succeeded',
    createdAt: nowMs,
  };
}
