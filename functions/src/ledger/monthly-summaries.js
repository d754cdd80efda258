import { FieldValue } from 'firebase-admin/firestore';

import { getTotalXof } from '../domain/fees.js';
import { getMonthKey } from '../domain/months.js';
import { REVERSAL_KIND } from '../domain/statements.js';
import { getWalletUserId } from './accounts.js';

/** Replaces each number in `totals`, at any depth, with an increment by that number. */
function toIncrements(totals) {
  return Object.fromEntries(
    Object.entries(totals).map(([field, value]) => [
      field,
      typeof value === 'number' ? FieldValue.increment(value) : toIncrements(value),
    ]),
  );
}

function getFlowTotals(kind, amountXof) {
  return amountXof > 0
    ? { moneyInXof: amountXof, inByKind: { [kind]: amountXof } }
    : { moneyOutXof: -amountXof, outByKind: { [kind]: -amountXof } };
}

/** Returns what a wallet entry of `amountXof` adds to the month in which it is posted. */
function getEntryTotals({ kind }, phase, amountXof) {
  if (phase === 'reserve') return { netXof: amountXof, pendingXof: -amountXof };
  if (phase === 'release') return { netXof: amountXof };
  const flowKind = phase === 'reverse' ? REVERSAL_KIND : kind;
  return { netXof: amountXof, ...getFlowTotals(flowKind, amountXof) };
}

/** Returns what the outcome of a wallet debit adds to the month in which it was reserved. */
function getOutcomeTotals(transaction, phase) {
  const pendingXof = -getTotalXof(transaction);
  if (phase === 'release') return { pendingXof };
  const { kind, amountXof, feeXof } = transaction;
  return { pendingXof, feesXof: feeXof, ...getFlowTotals(kind, -amountXof) };
}

/**
 * Adds `posting` to the monthly summary of each wallet that it concerns, without reading any.
 * An amount counts in the month in which it left or entered the wallet. A debit is `pendingXof` until
 * it settles, so a failed one is never money out. `netXof` is the sum of the month's wallet entries.
 */
export function updateMonthlySummaries({ db }, dbTransaction, transaction, posting) {
  function addTotals(userId, timeMs, totals) {
    const month = getMonthKey(timeMs);
    const changes = { userId, month, ...toIncrements(totals) };
    dbTransaction.set(db.doc(`monthlySummaries/${userId}_${month}`), changes, { merge: true });
  }

  const { phase, entries, createdAt } = posting;
  for (const { account, amountXof } of entries) {
    const userId = getWalletUserId(account);
    if (userId) addTotals(userId, createdAt, getEntryTotals(transaction, phase, amountXof));
  }
  if (transaction.fundingSource === 'wallet' && (phase === 'settle' || phase === 'release')) {
    addTotals(transaction.userId, transaction.createdAt, getOutcomeTotals(transaction, phase));
  }
}
