import { t } from '@lingui/core/macro';

import { BILL_CATEGORIES } from '../../utils/bill-categories';
import { formatDate } from '../../utils/format-dates';
import { formatDecimal, formatXof, localizeText } from '../../utils/format-values';
import { formatReference } from './billers/format-reference';
import MeterTokens from './billers/meter-tokens';
import LoanReceiptActions from './loan/loan-receipt-actions';

function formatEnergy(energyKwh) {
  return `${formatDecimal(energyKwh)}\u00a0kWh`;
}

function omitEmptyRows(rows) {
  return rows.filter(({ value }) => value);
}

export default {
  payMerchant: {
    getRows: ({ counterparty, details }) =>
      omitEmptyRows([
        { label: t`Merchant`, value: counterparty },
        { label: t`Merchant code`, value: details.shortCode },
        { label: t`Sale`, value: details.saleReference },
      ]),
  },

  payBiller: {
    getTitle: ({ counterparty: name, details }) =>
      details.issuesMeterTokens ? t`Electricity topped up` : t`Paid to ${name}`,
    getRows: ({ counterparty, details }) =>
      omitEmptyRows([
        {
          label: localizeText(details.referenceLabel),
          value: formatReference(details.customerReference),
        },
        { label: t`Energy`, value: details.energyKwh && formatEnergy(details.energyKwh) },
        { label: t`Account holder`, value: details.holderName },
        { label: t`Biller`, value: counterparty },
      ]),
    Highlight: MeterTokens,
  },

  payInvoice: {
    getTitle: ({ details }) =>
      details.remainingXof > 0 ? t`Invoice partly paid` : t`Invoice paid`,
    getRows: ({ counterparty, state, details }) =>
      omitEmptyRows([
        { label: t`Biller`, value: counterparty },
        { label: t`Service`, value: BILL_CATEGORIES[details.service]?.getLabel() },
        { label: t`Invoice ID`, value: details.invoiceId },
        { label: t`Account holder`, value: details.holderName },
        { label: t`Left to pay`, value: state === 'succeeded' && formatXof(details.remainingXof) },
      ]),
  },

  applyLoan: {
    getTitle: () => t`Loan received`,
    getFailureTitle: () => t`Loan not granted`,
    isRetryable: false,
    getRows: ({ counterparty, state, amountXof, details }) =>
      state === 'succeeded'
        ? [
            { label: t`Lender`, value: counterparty },
            { label: t`To repay`, value: formatXof(amountXof + details.loanFeeXof) },
            { label: t`Of which loan fee`, value: formatXof(details.loanFeeXof) },
            { label: t`Due date`, value: formatDate(details.dueAt) },
          ]
        : [{ label: t`Lender`, value: counterparty }],
    getFeeLabel: () => t`Transaction fee`,
    Actions: LoanReceiptActions,
  },

  repayLoan: {
    getTitle: () => t`Loan repaid`,
    getRows: ({ counterparty, details }) => [
      { label: t`Lender`, value: counterparty },
      { label: t`Amount borrowed`, value: formatXof(details.principalXof) },
      { label: t`Loan fee`, value: formatXof(details.loanFeeXof) },
    ],
    getFeeLabel: () => t`Transaction fee`,
    Actions: LoanReceiptActions,
  },
};
