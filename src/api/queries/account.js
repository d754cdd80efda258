import { getTransactionRevision } from '../record-revisions';

export const HISTORY_PAGE_SIZE = 15;
export const MAX_CONTACT_COUNT = 50;

export function getUserQuery(userId) {
  return { key: 'user', path: `users/${userId}`, isPinned: true };
}

export function getBalanceQuery(userId) {
  return { key: 'balance', path: `balances/${userId}`, isPinned: true };
}

/** The user's Transactions, newest first. `kinds` limits them to those values of `kind`. */
export function getHistoryQuery(userId, kinds) {
  const kindFilter = kinds ? [['kind', 'in', kinds]] : [];
  return {
    key: kinds ? `history:${kinds}` : 'history',
    collection: 'transactions',
    where: [['userId', '==', userId], ...kindFilter],
    orderBy: ['createdAt', 'desc'],
    limit: HISTORY_PAGE_SIZE,
    isPinned: !kinds,
    getRevision: getTransactionRevision,
  };
}

/** The cache entry of the receipts that this phone got before it first read the history. */
export const LOCAL_RECEIPTS_ENTRY = {
  key: 'localReceipts',
  limit: HISTORY_PAGE_SIZE,
  isPinned: true,
  getRevision: getTransactionRevision,
};

export function getTransactionQuery(transactionId) {
  return {
    key: `transaction:${transactionId}`,
    path: `transactions/${transactionId}`,
    getRevision: getTransactionRevision,
  };
}

export function getContactsQuery(userId) {
  return {
    key: 'contacts',
    collection: 'contacts',
    where: [['userId', '==', userId]],
    limit: MAX_CONTACT_COUNT,
    isPinned: true,
  };
}

export function getContactPath(userId, msisdn) {
  return `contacts/${userId}_${msisdn}`;
}
