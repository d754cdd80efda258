import { t } from '@lingui/core/macro';
import { getRepaymentXof, LOAN_TERMS_VERSION } from '@tama/functions/domain/lending-policy';

import { formatDate } from '../../../utils/format-dates';
import { formatXof } from '../../../utils/format-values';

/** `offer` is `{ principalXof, feeXof }`. The fee is owed at repayment, so the intent has none. */
export function createApplicationIntent(offer, dueAt) {
  const { principalXof } = offer;
  return {
    callable: 'applyLoan',
    payload: { principalXof, acceptedTermsVersion: LOAN_TERMS_VERSION },
    kind: 'loan_credit',
    amountXof: principalXof,
    fundingSources: ['lender'],
    review: {
      title: t`Confirm the loan`,
      name: t`Tama loan`,
      subtitle: t`Paid into your wallet`,
      rows: [
        { label: t`To repay`, value: formatXof(getRepaymentXof(offer)) },
        { label: t`Due date`, value: formatDate(dueAt) },
      ],
      totalLabel: t`You receive`,
    },
  };
}

export function createRepaymentIntent(loan) {
  return {
    callable: 'repayLoan',
    payload: { loanId: loan.id },
    kind: 'loan_repay',
    amountXof: getRepaymentXof(loan),
    review: {
      title: t`Confirm the repayment`,
      name: t`Tama loan`,
      rows: [
        { label: t`Amount borrowed`, value: formatXof(loan.principalXof) },
        { label: t`Loan fee`, value: formatXof(loan.feeXof) },
      ],
    },
  };
}
