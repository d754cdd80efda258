import { FieldValue } from 'firebase-admin/firestore';

import { findLoanConflict, getRepaymentXof } from '../domain/lending-policy.js';
import { RequestError } from '../domain/request-error.js';
import { getRecord, toRecord } from '../runtime/documents.js';
import { documentIdSchema } from '../runtime/schemas.js';
import { readBorrower, updateBorrower } from './borrowers.js';
import { LENDER_ACCOUNT, LENDER_NAME, LENDER_PARTY } from './lender.js';
import { getFirstReminderAt } from './reminders.js';

function getLoanReference({ db }, { details }) {
  return db.doc(`loans/${details.loanId}`);
}

// A repayment is dated by its authorization, so a slow gateway does not make it late.
function isOnTime({ createdAt, details }) {
  return createdAt <= details.dueAt;
}

function assertRepayable(loan, userId) {
  if (loan?.userId !== userId) {
    throw new RequestError('LOAN_NOT_FOUND', 'the caller has no loan with this loanId');
  }
  if (!loan.repaymentId) return;
  const reason = loan.state === 'repaid' ? 'LOAN_ALREADY_REPAID' : 'REPAYMENT_PENDING';
  throw new RequestError(reason, `loan ${loan.id} has repayment ${loan.repaymentId}`, {
    transactionId: loan.repaymentId,
  });
}

export const repayLoanKind = {
  operation: 'repayLoan',
  inputFields: { loanId: documentIdSchema },

  async createQuote({ db }, { user, input: { loanId } }) {
    const loan = await getRecord(db, `loans/${loanId}`);
    assertRepayable(loan, user.id);
    const { principalXof, feeXof, dueAt } = loan;
    return {
      kind: 'loan_repay',
      fundingSource: 'wallet',
      amountXof: getRepaymentXof(loan),
      counterparty: LENDER_NAME,
      payeeAccount: LENDER_ACCOUNT,
      details: { loanId, principalXof, loanFeeXof: feeXof, dueAt },
    };
  },

  createGatewayRequest: ({ userMsisdn }) => ({
    gateway: 'money',
    type: 'transfer',
    debitParty: { msisdn: userMsisdn },
    creditParty: LENDER_PARTY,
  }),

  async reserve(context, dbTransaction, transaction) {
    const loanReference = getLoanReference(context, transaction);
    assertRepayable(toRecord(await dbTransaction.get(loanReference)), transaction.userId);
    dbTransaction.update(loanReference, { repaymentId: transaction.id });
  },

  fulfill(context, dbTransaction, transaction) {
    dbTransaction.update(getLoanReference(context, transaction), {
      state: 'repaid',
      repaidAt: transaction.createdAt,
      nextCheckAt: null,
    });
    updateBorrower(context, dbTransaction, transaction.userId, {
      unpaidLoanId: null,
      onTimeRepaymentCount: FieldValue.increment(isOnTime(transaction) ? 1 : 0),
    });
  },

  release(context, dbTransaction, transaction) {
    dbTransaction.update(getLoanReference(context, transaction), { repaymentId: null });
  },

  async revoke(context, dbTransaction, transaction) {
    const { userId, details } = transaction;
    const borrower = await readBorrower(context, dbTransaction, userId);
    if (findLoanConflict(borrower, context.clock.now())) {
      throw new RequestError('NOT_REVERSIBLE', `loan ${details.loanId} would be a second loan`);
    }
    dbTransaction.update(getLoanReference(context, transaction), {
      state: 'active',
      repaidAt: null,
      repaymentId: null,
      nextCheckAt: getFirstReminderAt(details.dueAt),
    });
    updateBorrower(context, dbTransaction, userId, {
      unpaidLoanId: details.loanId,
      onTimeRepaymentCount: FieldValue.increment(isOnTime(transaction) ? -1 : 0),
    });
  },
};
