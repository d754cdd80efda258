import { FieldValue } from 'firebase-admin/firestore';

import { getWalletUserId } from './accounts.js';
import { updateMonthlySummaries } from './monthly-summaries.js';

/**
 * Appends the `entries` of one `phase` of `transaction` to the ledger and applies them to wallet
 * balances and monthly summaries. The posting id is derived from both, so a second posting of a phase
 * fails the commit. The caller checks that no wallet becomes negative.
 */
export function postEntries(context, dbTransaction, { transaction, phase, entries }) {
  const { db, clock } = context;
  const nonZeroEntries = entries.filter(({ amountXof }) => amountXof !== 0);
  if (nonZeroEntries.length === 0) return;

  const sumXof = nonZeroEntries.reduce((sum, { amountXof }) => sum + amountXof, 0);
  if (sumXof !== 0 || !nonZeroEntries.every(({ amountXof }) => Number.isInteger(amountXof))) {
    throw new Error(`${phase} entries of ${transaction.id} must be integers that sum to 0`);
  }

  const posting = {
    transactionId: transaction.id,
    phase,
    entries: nonZeroEntries,
    accounts: nonZeroEntries.map(({ account }) => account),
    // A reservation has its Transaction's time, so that both are in the same month at midnight.
    createdAt: phase === 'reserve' ? transaction.createdAt : clock.now(),
  };
  dbTransaction.create(db.doc(`ledger/${transaction.id}_${phase}`), posting);
  updateMonthlySummaries(context, dbTransaction, transaction, posting);
  for (const { account, amountXof } of nonZeroEntries) {
    const userId = getWalletUserId(account);
    if (userId) {
      dbTransaction.update(db.doc(`balances/${userId}`), {
        walletXof: FieldValue.increment(amountXof),
      });
    }
  }
}
