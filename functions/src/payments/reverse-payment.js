import { RequestError } from '../domain/request-error.js';
import { getWalletUserId } from '../ledger/accounts.js';
import {
  getReversalEntries,
  getSettlementEntries,
  isLineFunded,
} from '../ledger/payment-entries.js';
import { postEntries } from '../ledger/post-entries.js';
import { createPaymentNotification, readTransaction } from './settle-payment.js';
import { FIRST_CHECK_DELAY_MS, getRecipientTransactionId } from './transaction-record.js';

// A partner already knows of these reversals. Any other cause is sent to it as a refund.
const PARTNER_CAUSES = ['partner_refund', 'chargeback'];

async function readPayeeShortfall({ db }, dbTransaction, transaction) {
  const payeeUserId = !isLineFunded(transaction) && getWalletUserId(transaction.payeeAccount);
  if (!payeeUserId) return { shortfallXof: 0 };
  const balance = await dbTransaction.get(db.doc(`balances/${payeeUserId}`));
  const shortfallXof = Math.max(0, transaction.amountXof - balance.get('walletXof'));
  return { shortfallXof, balanceReference: balance.ref };
}

/** Returns the fields that make reconciliation send a refund until the partner answers. */
export function getPendingRefundFields({ clock }) {
  return { refundState: 'pending', nextCheckAt: clock.now() + FIRST_CHECK_DELAY_MS };
}

function getReversalFields({ clock }, cause) {
  return { state: 'reversed', reversalCause: cause, reversedAt: clock.now() };
}

function storeReversal(context, dbTransaction, transaction, reversalFields) {
  const isPartnerCause = PARTNER_CAUSES.includes(reversalFields.reversalCause);
  const refundFields = isPartnerCause ? { nextCheckAt: null } : getPendingRefundFields(context);
  const reversed = { ...transaction, ...reversalFields, ...refundFields };
  dbTransaction.set(context.db.doc(`transactions/${transaction.id}`), reversed);
  createPaymentNotification(context, dbTransaction, 'payment_reversed', reversed);
  return reversed;
}

/**
 * Takes the `succeeded → reversed` transition inside `dbTransaction`, which must have no writes yet.
 * Only `cause` 'chargeback' may exceed the payee's wallet; it then freezes that wallet.
 */
export async function applyReversal(context, dbTransaction, transaction, cause) {
  const { db, paymentKinds } = context;
  if (transaction.state !== 'succeeded' || !transaction.payloadHash) {
    throw new RequestError('NOT_REVERSIBLE', `${transaction.id} is not a payer's succeeded record`);
  }
  const payee = await readPayeeShortfall(context, dbTransaction, transaction);
  if (payee.shortfallXof > 0 && cause !== 'chargeback') {
    throw new RequestError('PAYEE_FUNDS_INSUFFICIENT', 'payee walletXof is below amountXof');
  }
  await paymentKinds[transaction.operation].revoke?.(context, dbTransaction, transaction, cause);

  const entries = getReversalEntries(transaction, payee.shortfallXof);
  postEntries(context, dbTransaction, { transaction, phase: 'reverse', entries });
  if (payee.shortfallXof > 0) dbTransaction.update(payee.balanceReference, { isFrozen: true });

  const changes = getReversalFields(context, cause);
  if (transaction.recipientUserId) {
    const recipientId = getRecipientTransactionId(transaction.id);
    dbTransaction.update(db.doc(`transactions/${recipientId}`), changes);
  }
  return storeReversal(context, dbTransaction, transaction, changes);
}

/** Reverses a succeeded Transaction in the ledger. One that is already reversed is returned as is. */
export function reversePayment(context, transactionId, cause) {
  return context.db.runTransaction(async (dbTransaction) => {
    const transaction = await readTransaction(context, dbTransaction, transactionId);
    if (transaction.state === 'reversed') return transaction;
    return applyReversal(context, dbTransaction, transaction, cause);
  });
}

/**
 * Settles and reverses a pending Transaction in one commit, for a payment that the partner completed
 * and that must go back. Nothing is fulfilled, and the payee never holds the amount. A Transaction
 * that is already settled is returned unchanged.
 */
export function reversePendingPayment(context, transactionId, { cause, partnerReference = null }) {
  const { db, clock, paymentKinds } = context;
  return db.runTransaction(async (dbTransaction) => {
    const transaction = await readTransaction(context, dbTransaction, transactionId);
    if (transaction.state !== 'pending') return transaction;
    await paymentKinds[transaction.operation].release?.(context, dbTransaction, transaction, cause);

    for (const [phase, entries] of [
      ['settle', getSettlementEntries(transaction)],
      ['reverse', getReversalEntries(transaction, 0)],
    ]) {
      postEntries(context, dbTransaction, { transaction, phase, entries });
    }
    const settled = { ...transaction, partnerReference, settledAt: clock.now() };
    return storeReversal(context, dbTransaction, settled, getReversalFields(context, cause));
  });
}
