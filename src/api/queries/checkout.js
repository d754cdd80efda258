import { DAY_MS } from '@tama/functions/domain/time';

import { getHistoryQuery } from './account';

export const BANKS_QUERY = { key: 'banks', collection: 'banks', limit: 50, maxAgeMs: DAY_MS };

/** The user's latest bank top-up or cash deposit, as a list of at most one Transaction. */
export function getLatestDepositQuery(userId) {
  return { ...getHistoryQuery(userId, ['bank_topup']), key: 'latestDeposit', limit: 1 };
}
