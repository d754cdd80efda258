import { isDeepStrictEqual } from 'node:util';

import { RECEIVABLE_ACCOUNT } from './accounts.js';
import {
  getReleaseEntries,
  getReserveEntries,
  getReversalEntries,
  getSettlementEntries,
} from './payment-entries.js';

const PHASES_BY_STATE = {
  pending: ['reserve'],
  failed: ['reserve', 'release'],
  succeeded: ['reserve', 'settle'],
  reversed: ['reserve', 'settle', 'reverse'],
};

const ENTRY_GETTERS = {
  reserve: getReserveEntries,
  release: getReleaseEntries,
  settle: getSettlementEntries,
  reverse: getReversalEntries,
};

// Only a chargeback may have a shortfall, and only the ledger records its amount.
function getShortfallXof(transaction, postings) {
  if (transaction.reversalCause !== 'chargeback') return 0;
  const receivableEntry = postings
    .flatMap(({ entries }) => entries)
    .find(({ account }) => account === RECEIVABLE_ACCOUNT);
  return receivableEntry ? -receivableEntry.amountXof : 0;
}

/** Returns the entries that `transaction` must have in its state, by posting id. */
function getExpectedPostings(transaction, shortfallXof) {
  // A record without payloadHash is the second party's view of another Transaction.
  const phases = transaction.payloadHash ? PHASES_BY_STATE[transaction.state] : [];
  const expectedPostings = {};
  for (const phase of phases) {
    const entries = ENTRY_GETTERS[phase](transaction, shortfallXof);
    const nonZeroEntries = entries.filter(({ amountXof }) => amountXof !== 0);
    if (nonZeroEntries.length > 0) expectedPostings[`${transaction.id}_${phase}`] = nonZeroEntries;
  }
  return expectedPostings;
}

/** Yields the violations of one posting. `transaction` is null if the posting has none. */
export function* checkPosting({ id, phase, entries }, transaction) {
  const path = `ledger/${id}`;
  const sumXof = entries.reduce((sum, { amountXof }) => sum + amountXof, 0);
  if (sumXof !== 0 || !entries.every(({ amountXof }) => Number.isInteger(amountXof))) {
    const message = `entries must be integers that sum to 0; their sum is ${sumXof}`;
    yield { code: 'UNBALANCED_POSTING', path, message };
  }
  if (!transaction && phase !== 'opening') {
    yield { code: 'ORPHAN_POSTING', path, message: `phase ${phase} has no Transaction` };
  }
}

/** Yields a violation unless `postings` are exactly those of the state of `transaction`. */
export function* checkTransaction(transaction, postings) {
  const path = `transactions/${transaction.id}`;
  if (!PHASES_BY_STATE[transaction.state]) {
    yield { code: 'UNKNOWN_STATE', path, message: `state is ${transaction.state}` };
    return;
  }
  const expected = getExpectedPostings(transaction, getShortfallXof(transaction, postings));
  const actual = Object.fromEntries(postings.map(({ id, entries }) => [id, entries]));
  if (!isDeepStrictEqual(actual, expected)) {
    const comparison = JSON.stringify({ state: transaction.state, expected, actual });
    yield { code: 'POSTINGS_MISMATCH', path, message: comparison };
  }
}

/** Yields the violations of one wallet. `walletXof` is undefined if it has no Balance. */
export function* checkWallet(userId, { walletXof, ledgerXof, summariesXof }) {
  const path = `balances/${userId}`;
  if (walletXof !== ledgerXof) {
    const message = `walletXof is ${walletXof}; its entries sum to ${ledgerXof}`;
    yield { code: 'BALANCE_MISMATCH', path, message };
  }
  if (walletXof < 0) yield { code: 'NEGATIVE_BALANCE', path, message: `walletXof is ${walletXof}` };
  if (summariesXof !== ledgerXof) {
    const message = `monthly netXof sums to ${summariesXof}; its entries sum to ${ledgerXof}`;
    yield { code: 'SUMMARY_MISMATCH', path, message };
  }
}

/** Yields a violation unless the suspense account holds exactly the pending wallet debits. */
export function* checkSuspense(suspenseXof, pendingXof) {
  if (suspenseXof !== pendingXof) {
    const message = `suspense is ${suspenseXof}; pending wallet debits sum to ${pendingXof}`;
    yield { code: 'SUSPENSE_MISMATCH', path: 'ledger', message };
  }
}
