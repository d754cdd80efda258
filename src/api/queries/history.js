/** The totals of `month` (`YYYY-MM`), as a list that is empty if the wallet had no movement. */
export function getMonthlySummaryQuery(userId, month) {
  // The rules deny a read of a missing document, so this is a query.
  return {
    key: `monthlySummary:${month}`,
    collection: 'monthlySummaries',
    where: [
      ['userId', '==', userId],
      ['month', '==', month],
    ],
    limit: 1,
  };
}
