import { z } from 'zod';

import {
  findIneligibilityReason,
  getEligibleAt,
  getLoanDueAt,
  getLoanLimit,
  getLoanState,
  listLoanOffers,
  MIN_PAYMENT_COUNT,
} from '../domain/lending-policy.js';
import { getRecord } from '../runtime/documents.js';
import { readBorrower } from './borrowers.js';

/**
 * Counts the user's succeeded wallet debits, up to the number that the policy requires. The return
 * of a send is not a payment kind, so it does not count.
 */
async function countWalletPayments({ db, paymentKinds }, userId) {
  const snapshot = await db
    .collection('transactions')
    .where('userId', '==', userId)
    .where('operation', 'in', Object.keys(paymentKinds))
    .where('fundingSource', '==', 'wallet')
    .where('direction', '==', 'out')
    .where('state', '==', 'succeeded')
    .limit(MIN_PAYMENT_COUNT)
    .select()
    .get();
  return snapshot.size;
}

/** Applies the lending policy to `user` at the current time. */
export async function assessEligibility(context, user) {
  const { db, clock } = context;
  const [borrower, balance, paymentCount] = await Promise.all([
    readBorrower(context, db, user.id),
    getRecord(db, `balances/${user.id}`),
    countWalletPayments(context, user.id),
  ]);
  const { unpaidLoan, pendingApplicationId, onTimeRepaymentCount } = borrower;
  const { walletOpenedAt } = user;
  const nowMs = clock.now();
  const applicant = { ...borrower, walletOpenedAt, paymentCount, isFrozen: balance.isFrozen };
  const reason = findIneligibilityReason(applicant, nowMs);
  const limitXof = getLoanLimit(onTimeRepaymentCount);

  return {
    isEligible: !reason,
    reason,
    eligibleAt: walletOpenedAt ? getEligibleAt(walletOpenedAt) : null,
    paymentCount,
    limitXof,
    nextLimitXof: getLoanLimit(onTimeRepaymentCount + 1),
    offers: reason ? [] : listLoanOffers(limitXof),
    dueAt: getLoanDueAt(nowMs),
    loan: unpaidLoan && { ...unpaidLoan, state: getLoanState(unpaidLoan, nowMs) },
    pendingApplicationId,
  };
}

export const getLoanEligibility = {
  schema: z.object({}),

  async handle(context, { userId }) {
    return assessEligibility(context, await getRecord(context.db, `users/${userId}`));
  },
};
