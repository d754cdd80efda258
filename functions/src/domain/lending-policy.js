// The lending policy. A loan is 5,000 to 100,000 F for 30 days, with a fixed fee of 5%, repaid in
// one payment. The borrower needs a wallet that is 30 days old, three succeeded wallet payments and
// no other loan. The limit starts at 10,000 F and grows with each loan repaid by its due date.
import { DAY_MS, getDayStart } from './time.js';

export const MIN_LOAN_XOF = 5000;
const MAX_LOAN_XOF = 100_000;
export const LOAN_FEE_PERCENT = 5;
export const LOAN_TERM_DAYS = 30;
export const MIN_WALLET_AGE_DAYS = 30;
export const MIN_PAYMENT_COUNT = 3;
/** Increment this when the fee, the term or the text of the terms changes. */
export const LOAN_TERMS_VERSION = 1;

// The index is the number of loans repaid on time.
const LIMITS_XOF = [10_000, 25_000, 50_000, 75_000, MAX_LOAN_XOF];
const OFFERED_PRINCIPALS_XOF = [MIN_LOAN_XOF, 10_000, 15_000, 25_000, 50_000, 75_000, MAX_LOAN_XOF];

export function getLoanLimit(onTimeRepaymentCount) {
  return LIMITS_XOF[onTimeRepaymentCount] ?? MAX_LOAN_XOF;
}

export function getLoanFee(principalXof) {
  return Math.round((principalXof * LOAN_FEE_PERCENT) / 100);
}

/** Returns the amount that repays a loan or an offer. */
export function getRepaymentXof({ principalXof, feeXof }) {
  return principalXof + feeXof;
}

/** Returns `{ principalXof, feeXof }` for each suggested amount up to `limitXof`. */
export function listLoanOffers(limitXof) {
  return OFFERED_PRINCIPALS_XOF.filter((principalXof) => principalXof <= limitXof).map(
    (principalXof) => ({ principalXof, feeXof: getLoanFee(principalXof) }),
  );
}

/** Returns the last instant of the due date, in Abidjan, of a loan credited at `creditedAt`. */
export function getLoanDueAt(creditedAt) {
  return getDayStart(creditedAt) + (LOAN_TERM_DAYS + 1) * DAY_MS - 1;
}

/** Returns the calendar days until the due date: 0 on that date, and negative after it. */
export function getDaysUntilDue({ dueAt }, nowMs) {
  return (getDayStart(dueAt) - getDayStart(nowMs)) / DAY_MS;
}

/** Returns the state of `loan` at `nowMs`. The stored `state` lags until the scheduled job runs. */
export function getLoanState(loan, nowMs) {
  if (loan.state === 'repaid') return 'repaid';
  return nowMs > loan.dueAt ? 'overdue' : 'active';
}

/** Returns the instant at which a wallet opened at `walletOpenedAt` is old enough to borrow. */
export function getEligibleAt(walletOpenedAt) {
  return walletOpenedAt + MIN_WALLET_AGE_DAYS * DAY_MS;
}

/** Returns the reason for which an unpaid or pending loan blocks a new one, or null. */
export function findLoanConflict({ unpaidLoan, pendingApplicationId }, nowMs) {
  if (pendingApplicationId) return 'LOAN_PENDING';
  if (!unpaidLoan) return null;
  return getLoanState(unpaidLoan, nowMs) === 'overdue' ? 'LOAN_OVERDUE' : 'LOAN_ACTIVE';
}

/** Returns the first reason for which `applicant` cannot borrow at `nowMs`, or null. */
export function findIneligibilityReason(applicant, nowMs) {
  if (!applicant.walletOpenedAt) return 'NO_WALLET';
  const conflictReason = findLoanConflict(applicant, nowMs);
  if (conflictReason) return conflictReason;
  if (applicant.isFrozen) return 'WALLET_FROZEN';
  if (nowMs < getEligibleAt(applicant.walletOpenedAt)) return 'WALLET_TOO_RECENT';
  return applicant.paymentCount < MIN_PAYMENT_COUNT ? 'TOO_FEW_PAYMENTS' : null;
}
