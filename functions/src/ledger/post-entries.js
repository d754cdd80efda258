import { FieldValue } from 'firebase-admin/firestore';

import { getWalletUserId } from './accounts.js';

/**
 * Appends the `entries` of one `phase` of `transaction` to the ledger and applies them to wallet
 * balances. The posting id is derived from both, so a second posting of a phase fails the commit.
 * The caller checks that no wallet becomes negative.
 */
export function postEntries({ db, clock }, dbTransaction, { transaction, phase, entries }) {
  const nonZeroEntries = entries.filter(({ amountXof }) => amountXof !== 0);
  if (nonZeroEntries.length === 0) return;

  const sumXof = nonZeroEntries.reduce((sum, { amountXof }) => sum + amountXof, 0);
  if (sumXof !== 0 || !nonZeroEntries.every(({ amountXof }) => Number.isInteger(amountXof))) {
    throw new Error(`${phase} entries of ${transaction.id} must be integers that sum to 0`);
  }

  dbTransaction.create(db.doc(`ledger/${transaction.id}_${phase}`), {
    transactionId: transaction.id,
    phase,
    entries: nonZeroEntries,
    accounts: nonZeroEntries.map(({ account }) => account),
    createdAt: clock.now(),
  });
  for (const { account, amountXof } of nonZeroEntries) {
    const userId = getWalletUserId(account);
    if (userId) {
      dbTransaction.update(db.doc(`balances/${userId}`), {
        walletXof: FieldValue.increment(amountXof),
      });
    }
  }
}
