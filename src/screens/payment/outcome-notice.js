import { t } from '@lingui/core/macro';

import NoticeBanner from '../../components/ui/notice-banner';
import { getErrorMessage } from '../../utils/error-messages';
import { formatDataVolume, formatXof } from '../../utils/format-values';
import { getCounterpartyName, isMeasuredInData } from '../../utils/transaction-labels';

function describeRefund(transaction) {
  const { amountXof, dataMb, direction, fundingSource, refundState, state } = transaction;
  const amount = isMeasuredInData(transaction) ? formatDataVolume(dataMb) : formatXof(amountXof);
  if (state === 'reversed' && direction === 'in') {
    const name = getCounterpartyName(transaction);
    return t`${amount} went back to ${name}.`;
  }
  // The reversal itself credits a wallet. Any other source waits for the partner's refund.
  if (fundingSource !== 'wallet') {
    if (refundState === 'pending') return t`${amount} is being refunded to you.`;
    if (refundState === 'failed') return t`Contact support to get your ${amount} back.`;
  }
  return t`${amount} was refunded to you.`;
}

/** Says what happened to the money of a failed or reversed Transaction. */
export default function OutcomeNotice({ transaction }) {
  const { state, failureReason, feeXof, refundState, reversalCause } = transaction;
  if (state === 'failed') {
    // A failed payment has a refund only if its bank or card was charged afterwards.
    return (
      <NoticeBanner tone="error" title={getErrorMessage({ reason: failureReason })}>
        {refundState ? describeRefund(transaction) : t`Nothing was charged.`}
      </NoticeBanner>
    );
  }
  if (state !== 'reversed') return null;

  const notes = [
    reversalCause === 'not_delivered' && t`Your purchase could not be delivered.`,
    feeXof > 0 && t`The fee is not refunded.`,
  ];
  return (
    <NoticeBanner title={describeRefund(transaction)}>
      {notes.filter(Boolean).join(' ') || null}
    </NoticeBanner>
  );
}
