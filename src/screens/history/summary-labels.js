import { t } from '@lingui/core/macro';
import { getMonthInterval } from '@tama/functions/domain/months';

import { formatInstant } from '../../utils/format-dates';
import { formatXof } from '../../utils/format-values';

const CATEGORY_LABELS = {
  send: () => t({ message: 'Transfers', context: 'summary' }),
  merchant: () => t`Payments`,
  bill: () => t`Bills`,
  airtime: () => t`Airtime`,
  data: () => t`Data`,
  purchase: () => t`Passes and purchases`,
  bank_topup: () => t`Deposits`,
  loan_credit: () => t`Loans`,
  loan_repay: () => t`Loan repayments`,
  reversal: () => t`Refunds and returns`,
};

/** Returns the label of a key of a summary's `inByKind` or `outByKind`. */
export function getCategoryLabel(kind) {
  return CATEGORY_LABELS[kind]();
}

/** Formats a `YYYY-MM` month as `Janvier 2027`. */
export function formatMonth(month) {
  const text = formatInstant(getMonthInterval(month).startAt, 'LLLL yyyy');
  return text[0].toUpperCase() + text.slice(1);
}

export function formatSignedXof(amountXof) {
  if (amountXof === 0) return formatXof(0);
  return `${amountXof > 0 ? '+' : '−'}${formatXof(Math.abs(amountXof))}`;
}

/** Formats a `ratio` from 0 to 1 as a whole percentage. */
export function formatPercentage(ratio) {
  const percent = ratio < 0.01 ? '<\u00a01' : Math.round(ratio * 100);
  return t`${percent}%`;
}
