import { DAY_MS } from '@tama/functions/domain/time';

const MAX_BILLER_COUNT = 300;
const MAX_ACCOUNT_COUNT = 30;

/** The whole catalog, which the phone searches and sorts. */
export function getBillersQuery() {
  return { key: 'billers', collection: 'billers', limit: MAX_BILLER_COUNT, maxAgeMs: DAY_MS };
}

/** The references that the user has paid, most recently paid first. */
export function getBillerAccountsQuery(userId) {
  return {
    key: 'billerAccounts',
    collection: 'billerAccounts',
    where: [['userId', '==', userId]],
    orderBy: ['lastPaidAt', 'desc'],
    limit: MAX_ACCOUNT_COUNT,
  };
}

/** The cache entry that holds the latest Transactions that delivered meter tokens, newest first. */
export const METER_PAYMENTS_ENTRY = { key: 'meterPayments', limit: 10, isPinned: true };
