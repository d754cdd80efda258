import { MINUTE_MS } from '@tama/functions/domain/time';

export const DUPLICATE_WINDOW_MS = 10 * MINUTE_MS;

// These fields have the same name in an intent's `payload` and in a Transaction's `details`.
const PAYEE_ID_FIELDS = ['bankId', 'billerId', 'eventId', 'invoiceId', 'planId', 'productId'];

function createPaymentKey({ kind, amountXof, dataMb }, { name, msisdn, passId, fields }) {
  // The payload of a merchant payment holds a QR code or a short code, and no merchant id.
  const merchantName = kind === 'merchant' ? name : null;
  const payeeIds = PAYEE_ID_FIELDS.map((fieldName) => fields[fieldName]);
  return JSON.stringify([kind, amountXof, dataMb, msisdn, merchantName, passId, payeeIds]);
}

function getIntentKey(intent, ownMsisdn) {
  const { payload, review, counterpartyMsisdn } = intent;
  return createPaymentKey(intent, {
    name: review.name,
    msisdn: payload.recipientMsisdn ?? counterpartyMsisdn ?? ownMsisdn,
    passId: payload.passId,
    fields: payload,
  });
}

function getTransactionKey(transaction, ownMsisdn) {
  const { counterparty, counterpartyMsisdn, details } = transaction;
  return createPaymentKey(transaction, {
    name: counterparty,
    msisdn: counterpartyMsisdn ?? ownMsisdn,
    passId: details.pass?.id,
    fields: details,
  });
}

function isReceivedFromPerson({ direction, counterpartyMsisdn }) {
  return direction === 'in' && Boolean(counterpartyMsisdn);
}

/**
 * Finds an earlier payment with the amount and payee of `intent`. Returns null or `{ status, createdAt? }`:
 * - 'retry': `intent` reuses the request id of one of `unresolvedIntents`.
 * - 'unconfirmed': another of `unresolvedIntents` matches.
 * - 'pending' or 'succeeded': one of `transactions` matches; a succeeded one for DUPLICATE_WINDOW_MS.
 */
export function findDuplicate(intent, { transactions, unresolvedIntents, ownMsisdn, nowMs }) {
  if (unresolvedIntents.some(({ requestId }) => requestId === intent.requestId)) {
    return { status: 'retry' };
  }
  const key = getIntentKey(intent, ownMsisdn);
  if (unresolvedIntents.some((stored) => getIntentKey(stored, ownMsisdn) === key)) {
    return { status: 'unconfirmed' };
  }

  const matches = transactions.filter(
    (transaction) =>
      !isReceivedFromPerson(transaction) && getTransactionKey(transaction, ownMsisdn) === key,
  );
  const isRecentSuccess = ({ state, createdAt }) =>
    state === 'succeeded' && nowMs - createdAt < DUPLICATE_WINDOW_MS;
  const match = matches.find(({ state }) => state === 'pending') ?? matches.find(isRecentSuccess);
  return match ? { status: match.state, createdAt: match.createdAt } : null;
}
