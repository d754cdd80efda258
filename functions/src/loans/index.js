import { createPaymentCallable } from '../payments/execute-payment.js';
import { applyLoanKind } from './apply-loan.js';
import { getLoanEligibility } from './eligibility.js';
import { processDueLoans } from './process-due-loans.js';
import { repayLoanKind } from './repay-loan.js';

export default {
  callables: {
    getLoanEligibility,
    applyLoan: createPaymentCallable(applyLoanKind),
    repayLoan: createPaymentCallable(repayLoanKind),
  },
  jobs: { processDueLoans },
  paymentKinds: { applyLoan: applyLoanKind, repayLoan: repayLoanKind },
};
