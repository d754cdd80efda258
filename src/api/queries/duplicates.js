const MAX_CANDIDATE_COUNT = 10;

/** The user's Transactions since `sinceMs`. It has no key, because its result is never cached. */
export function getRecentTransactionsQuery(userId, sinceMs) {
  return {
    collection: 'transactions',
    where: [
      ['userId', '==', userId],
      ['createdAt', '>=', sinceMs],
    ],
    orderBy: ['createdAt', 'desc'],
    limit: MAX_CANDIDATE_COUNT,
  };
}

/** The user's pending Transactions of `amountXof`, of any age. Its result is never cached. */
export function getPendingTransactionsQuery(userId, amountXof) {
  return {
    collection: 'transactions',
    where: [
      ['userId', '==', userId],
      ['state', '==', 'pending'],
      ['amountXof', '==', amountXof],
    ],
    limit: MAX_CANDIDATE_COUNT,
  };
}
