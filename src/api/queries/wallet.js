const MAX_LOAN_COUNT = 20;

/** The user's active or overdue loan, as a list of at most one. */
export function getUnpaidLoanQuery(userId) {
  return {
    key: 'unpaidLoan',
    collection: 'loans',
    where: [
      ['userId', '==', userId],
      ['state', 'in', ['active', 'overdue']],
    ],
    limit: 1,
    isPinned: true,
  };
}

/** The user's loans, newest first. */
export function getLoansQuery(userId) {
  return {
    key: 'loans',
    collection: 'loans',
    where: [['userId', '==', userId]],
    orderBy: ['createdAt', 'desc'],
    limit: MAX_LOAN_COUNT,
  };
}

export function getLoanEligibilityQuery() {
  return { key: 'loanEligibility', callable: 'getLoanEligibility' };
}
