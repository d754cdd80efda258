import { FieldPath } from 'firebase-admin/firestore';

import { getTotalXof } from '../domain/fees.js';
import { iterateRecords } from '../runtime/documents.js';
import { getWalletAccount, getWalletUserId, SUSPENSE_ACCOUNT } from './accounts.js';
import { checkPosting, checkSuspense, checkTransaction, checkWallet } from './audit-checks.js';

function addAmount(totals, key, amountXof) {
  totals.set(key, (totals.get(key) ?? 0) + amountXof);
}

/**
 * Merge-joins two iterators that are sorted by Transaction id, and yields `{ transaction, postings }`.
 * A posting without a Transaction is yielded alone, with `transaction: null`.
 */
async function* joinPostings(transactions, postings) {
  let next = await postings.next();
  for await (const transaction of transactions) {
    const matchingPostings = [];
    while (!next.done && next.value.transactionId <= transaction.id) {
      if (next.value.transactionId === transaction.id) matchingPostings.push(next.value);
      else yield { transaction: null, postings: [next.value] };
      next = await postings.next();
    }
    yield { transaction, postings: matchingPostings };
  }
  while (!next.done) {
    yield { transaction: null, postings: [next.value] };
    next = await postings.next();
  }
}

/** Adds the findings on postings and Transactions to `report`. Returns the total of each account. */
async function auditPayments(scanCollection, report) {
  const accountTotals = new Map();
  let pendingXof = 0;
  const groups = joinPostings(
    scanCollection('transactions'),
    scanCollection('ledger', 'transactionId'),
  );
  for await (const { transaction, postings } of groups) {
    for (const posting of postings) {
      report.postingCount += 1;
      report.violations.push(...checkPosting(posting, transaction));
      for (const entry of posting.entries) addAmount(accountTotals, entry.account, entry.amountXof);
    }
    if (!transaction) continue;

    const { id, reference, amountXof, state, fundingSource, refundState } = transaction;
    report.transactionCount += 1;
    report.violations.push(...checkTransaction(transaction, postings));
    if (state === 'pending' && fundingSource === 'wallet') pendingXof += getTotalXof(transaction);
    if (refundState === 'failed') report.refusedRefunds.push({ id, reference, amountXof });
  }
  report.violations.push(...checkSuspense(accountTotals.get(SUSPENSE_ACCOUNT) ?? 0, pendingXof));
  return accountTotals;
}

/** Adds the findings on balances and monthly summaries to `report`. */
async function auditWallets(scanCollection, report, accountTotals) {
  const summaryTotals = new Map();
  for await (const { userId, netXof = 0 } of scanCollection('monthlySummaries')) {
    addAmount(summaryTotals, userId, netXof);
  }
  const balances = new Map();
  for await (const { id, walletXof } of scanCollection('balances')) balances.set(id, walletXof);

  const ledgerUserIds = [...accountTotals.keys()].map(getWalletUserId).filter(Boolean);
  for (const userId of new Set([...balances.keys(), ...ledgerUserIds])) {
    const totals = {
      walletXof: balances.get(userId),
      ledgerXof: accountTotals.get(getWalletAccount(userId)) ?? 0,
      summariesXof: summaryTotals.get(userId) ?? 0,
    };
    report.walletCount += 1;
    report.violations.push(...checkWallet(userId, totals));
  }
}

/**
 * Checks the ledger invariants without writing or locking. Every page is read at the same `readTime`,
 * so concurrent payments cause no false violation; Firestore serves that version for one hour.
 * Memory grows with the number of accounts, not of Transactions.
 */
export async function auditLedger(db, { pageSize = 500 } = {}) {
  const { readTime } = await db.collection('ledger').limit(1).get();

  async function auditSnapshot(dbTransaction) {
    function scanCollection(collectionName, sortField = FieldPath.documentId()) {
      const query = db.collection(collectionName).orderBy(sortField);
      return iterateRecords(query, pageSize, dbTransaction);
    }
    const report = {
      readAt: readTime.toMillis(),
      postingCount: 0,
      transactionCount: 0,
      walletCount: 0,
      violations: [],
      refusedRefunds: [],
    };
    const accountTotals = await auditPayments(scanCollection, report);
    await auditWallets(scanCollection, report, accountTotals);
    return report;
  }
  return db.runTransaction(auditSnapshot, { readOnly: true, readTime });
}
