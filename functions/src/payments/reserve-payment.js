import { getDailyOutflow, getRemainingDailyCap, getTotalXof } from '../domain/fees.js';
import { RequestError } from '../domain/request-error.js';
import { getDayKey } from '../domain/time.js';
import { getReserveEntries } from '../ledger/payment-entries.js';
import { postEntries } from '../ledger/post-entries.js';
import { toRecord } from '../runtime/documents.js';

export function assertNotFrozen(balance) {
  if (balance.isFrozen) throw new RequestError('WALLET_FROZEN', 'balance.isFrozen is true');
}

export function assertSufficientFunds(balance, transaction) {
  const { walletXof } = balance;
  const totalXof = getTotalXof(transaction);
  if (totalXof > walletXof) {
    throw new RequestError(
      'INSUFFICIENT_FUNDS',
      `totalXof ${totalXof} exceeds walletXof ${walletXof}`,
      { missingXof: totalXof - walletXof, feeXof: transaction.feeXof },
    );
  }
}

function assertWithinDailyCap(balance, transaction) {
  const totalXof = getTotalXof(transaction);
  const remainingXof = getRemainingDailyCap(balance, transaction.createdAt);
  if (totalXof > remainingXof) {
    throw new RequestError(
      'DAILY_CAP_EXCEEDED',
      `totalXof ${totalXof} exceeds remainingXof ${remainingXof}`,
      { remainingXof },
    );
  }
}

/**
 * Stores `draft` as a pending Transaction and reserves its funds and inventory, in one commit.
 * Returns `{ transaction, isNew }`; `isNew` is false if a concurrent request stored it first.
 */
export function reservePayment(context, draft) {
  const { db, clock, paymentKinds } = context;
  const transactionReference = db.doc(`transactions/${draft.id}`);
  const balanceReference = db.doc(`balances/${draft.userId}`);

  return db.runTransaction(async (dbTransaction) => {
    const snapshots = await dbTransaction.getAll(transactionReference, balanceReference);
    const [existingTransaction, balance] = snapshots.map(toRecord);
    if (existingTransaction) return { transaction: existingTransaction, isNew: false };
    assertNotFrozen(balance);

    // The time is read under the balance lock, so that outflowDay never moves backwards at midnight.
    const transaction = { ...draft, createdAt: clock.now() };
    const isWalletDebit = transaction.fundingSource === 'wallet';
    if (isWalletDebit) {
      assertSufficientFunds(balance, transaction);
      assertWithinDailyCap(balance, transaction);
    }
    await paymentKinds[transaction.operation].reserve?.(context, dbTransaction, transaction);

    dbTransaction.create(transactionReference, transaction);
    const entries = getReserveEntries(transaction);
    postEntries(context, dbTransaction, { transaction, phase: 'reserve', entries });
    if (isWalletDebit) {
      dbTransaction.update(balanceReference, {
        outflowDay: getDayKey(transaction.createdAt),
        outflowXof: getDailyOutflow(balance, transaction.createdAt) + getTotalXof(transaction),
      });
    }
    return { transaction, isNew: true };
  });
}
