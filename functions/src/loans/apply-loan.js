import { z } from 'zod';

import {
  findLoanConflict,
  getLoanDueAt,
  getLoanFee,
  LOAN_TERMS_VERSION,
  MIN_LOAN_XOF,
} from '../domain/lending-policy.js';
import { RequestError } from '../domain/request-error.js';
import { getWalletAccount } from '../ledger/accounts.js';
import { amountSchema } from '../runtime/schemas.js';
import { readBorrower, updateBorrower } from './borrowers.js';
import { assessEligibility } from './eligibility.js';
import { LENDER_NAME, LENDER_PARTY } from './lender.js';
import { getFirstReminderAt } from './reminders.js';

function assertEligible(reason) {
  if (reason) throw new RequestError(reason, 'the lending policy refuses a new loan');
}

/** The fee is owed at repayment, so the Transaction has none. The Loan has the Transaction's id. */
export const applyLoanKind = {
  operation: 'applyLoan',
  inputFields: {
    principalXof: amountSchema.min(MIN_LOAN_XOF, 'AMOUNT_BELOW_MINIMUM'),
    acceptedTermsVersion: z.literal(LOAN_TERMS_VERSION, 'TERMS_NOT_ACCEPTED'),
  },

  async createQuote(context, { user, input: { principalXof, acceptedTermsVersion } }) {
    const { reason, limitXof } = await assessEligibility(context, user);
    assertEligible(reason);
    if (principalXof > limitXof) {
      const message = `principalXof ${principalXof} exceeds limitXof ${limitXof}`;
      throw new RequestError('LOAN_LIMIT_EXCEEDED', message, { limitXof });
    }
    return {
      kind: 'loan_credit',
      fundingSource: 'lender',
      direction: 'in',
      amountXof: principalXof,
      counterparty: LENDER_NAME,
      payeeAccount: getWalletAccount(user.id),
      details: { loanFeeXof: getLoanFee(principalXof), acceptedTermsVersion },
    };
  },

  createGatewayRequest: ({ userMsisdn }) => ({
    gateway: 'money',
    type: 'disbursement',
    debitParty: LENDER_PARTY,
    creditParty: { msisdn: userMsisdn },
  }),

  async reserve(context, dbTransaction, { id, userId, createdAt }) {
    const borrower = await readBorrower(context, dbTransaction, userId);
    assertEligible(findLoanConflict(borrower, createdAt));
    updateBorrower(context, dbTransaction, userId, { pendingApplicationId: id });
  },

  // The term starts at the credit, so a slow disbursement does not shorten it.
  fulfill(context, dbTransaction, { id, userId, amountXof, details }) {
    const createdAt = context.clock.now();
    const dueAt = getLoanDueAt(createdAt);
    dbTransaction.create(context.db.doc(`loans/${id}`), {
      userId,
      principalXof: amountXof,
      feeXof: details.loanFeeXof,
      state: 'active',
      createdAt,
      dueAt,
      repaidAt: null,
      repaymentId: null,
      lastReminder: null,
      nextCheckAt: getFirstReminderAt(dueAt),
    });
    const changes = { pendingApplicationId: null, unpaidLoanId: id };
    updateBorrower(context, dbTransaction, userId, changes);
    return { loanId: id, dueAt };
  },

  release(context, dbTransaction, { userId }) {
    updateBorrower(context, dbTransaction, userId, { pendingApplicationId: null });
  },

  async revoke(context, dbTransaction, { id, userId }) {
    const loanSnapshot = await dbTransaction.get(context.db.doc(`loans/${id}`));
    if (loanSnapshot.get('repaymentId')) {
      throw new RequestError('NOT_REVERSIBLE', `loan ${id} has a pending or succeeded repayment`);
    }
    dbTransaction.delete(loanSnapshot.ref);
    updateBorrower(context, dbTransaction, userId, { unpaidLoanId: null });
  },
};
