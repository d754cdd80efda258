import { getTotalXof } from '../domain/fees.js';
import { RequestError } from '../domain/request-error.js';
import { getDayKey, SECOND_MS } from '../domain/time.js';
import { getReleaseEntries, getSettlementEntries } from '../ledger/payment-entries.js';
import { postEntries } from '../ledger/post-entries.js';
import { createNotification } from '../notifications/create-notification.js';
import { toRecord } from '../runtime/documents.js';
import { createRecipientRecord } from './transaction-record.js';

// After this delay the user has probably left the processing screen.
const LATE_SETTLEMENT_MS = 15 * SECOND_MS;

/** Adds an inbox item of `type` about `transaction` for its owner. */
export function createPaymentNotification(context, dbTransaction, type, transaction) {
  const { id, userId, kind, amountXof, dataMb = null, state } = transaction;
  const counterparty = transaction.purchaseName ?? transaction.counterparty;
  // A reversal itself credits a wallet. Any other source waits for the partner's refund.
  const isRefundPending =
    transaction.refundState === 'pending' && transaction.fundingSource !== 'wallet';
  const params = { kind, counterparty, amountXof, dataMb, state, isRefundPending };
  createNotification(context, dbTransaction, { userId, type, subjectId: id, params });
}

async function applySuccess(context, dbTransaction, transaction, outcome) {
  const { db, clock, paymentKinds } = context;
  const paymentKind = paymentKinds[transaction.operation];
  const addedDetails = await paymentKind.fulfill?.(context, dbTransaction, transaction, outcome);

  const entries = getSettlementEntries(transaction);
  postEntries(context, dbTransaction, { transaction, phase: 'settle', entries });
  if (transaction.recipientUserId) {
    const recipientRecord = createRecipientRecord(transaction, clock.now());
    dbTransaction.create(db.doc(`transactions/${recipientRecord.id}`), recipientRecord);
    createPaymentNotification(context, dbTransaction, 'payment_received', recipientRecord);
  }
  return {
    state: 'succeeded',
    partnerReference: outcome.partnerReference ?? null,
    details: { ...transaction.details, ...addedDetails },
  };
}

async function applyFailure(context, dbTransaction, transaction, outcome) {
  const { db, paymentKinds } = context;
  const balanceReference = db.doc(`balances/${transaction.userId}`);
  const isWalletDebit = transaction.fundingSource === 'wallet';
  const balance = isWalletDebit ? toRecord(await dbTransaction.get(balanceReference)) : null;
  await paymentKinds[transaction.operation].release?.(context, dbTransaction, transaction);

  const entries = getReleaseEntries(transaction);
  postEntries(context, dbTransaction, { transaction, phase: 'release', entries });
  if (balance?.outflowDay === getDayKey(transaction.createdAt)) {
    const outflowXof = balance.outflowXof - getTotalXof(transaction);
    dbTransaction.update(balanceReference, { outflowXof });
  }
  return { state: 'failed', failureReason: outcome.reason ?? 'DECLINED' };
}

/** Reads a Transaction inside `dbTransaction`, or throws TRANSACTION_NOT_FOUND. */
export async function readTransaction({ db }, dbTransaction, transactionId) {
  const transaction = toRecord(await dbTransaction.get(db.doc(`transactions/${transactionId}`)));
  if (!transaction) {
    throw new RequestError('TRANSACTION_NOT_FOUND', `no transaction has id ${transactionId}`);
  }
  return transaction;
}

/**
 * Moves a pending Transaction to `outcome.state`, 'succeeded' or 'failed', together with its ledger
 * entries and its fulfilment. A Transaction that is already settled is returned unchanged.
 */
export function settlePayment(context, transactionId, outcome) {
  const { db, clock } = context;
  return db.runTransaction(async (dbTransaction) => {
    const transaction = await readTransaction(context, dbTransaction, transactionId);
    if (transaction.state !== 'pending') return transaction;

    const applyTransition = outcome.state === 'succeeded' ? applySuccess : applyFailure;
    const changes = await applyTransition(context, dbTransaction, transaction, outcome);
    const settled = { ...transaction, ...changes, settledAt: clock.now(), nextCheckAt: null };
    dbTransaction.set(db.doc(`transactions/${transactionId}`), settled);
    if (settled.settledAt - settled.createdAt >= LATE_SETTLEMENT_MS) {
      createPaymentNotification(context, dbTransaction, 'payment_settled', settled);
    }
    return settled;
  });
}
