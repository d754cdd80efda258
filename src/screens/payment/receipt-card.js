import { t } from '@lingui/core/macro';

import BrandMark from '../../components/ui/brand-mark';
import DashedDivider from '../../components/ui/dashed-divider';
import DetailRow from '../../components/ui/detail-row';
import FlexBox from '../../components/ui/flex-box';
import StatusPill from '../../components/ui/status-pill';
import StyledText from '../../components/ui/styled-text';
import SurfaceCard from '../../components/ui/surface-card';
import { formatDateTime } from '../../utils/format-dates';
import { formatXof } from '../../utils/format-values';
import {
  formatTransactionTotal,
  getFundingLabel,
  isMeasuredInData,
  TRANSACTION_STATES,
} from '../../utils/transaction-labels';
import OutcomeNotice from './outcome-notice';
import { getReceiptPresenter } from './receipt-presenters';

function listAmountRows(transaction) {
  const { direction, fundingSource, amountXof, feeXof } = transaction;
  const total = formatTransactionTotal(transaction);
  if (isMeasuredInData(transaction)) return [{ label: t`Volume`, value: total }];

  const isDebit = direction === 'out';
  return [
    isDebit &&
      fundingSource !== 'wallet' && { label: t`Paid with`, value: getFundingLabel(fundingSource) },
    { label: t`Amount`, value: formatXof(amountXof) },
    { label: getReceiptPresenter(transaction).getFeeLabel(), value: formatXof(feeXof) },
    isDebit && feeXof > 0 && { label: t`Total`, value: total },
  ].filter(Boolean);
}

/** The receipt itself. `ref` is the view that is shared as an image. */
export default function ReceiptCard({ ref, transaction, isNew }) {
  const { getRows, Highlight } = getReceiptPresenter(transaction);
  const { tone, getLabel } = TRANSACTION_STATES[transaction.state];
  const renderRow = (row) => <DetailRow key={row.label} {...row} />;
  return (
    <SurfaceCard ref={ref} collapsable={false} style={{ gap: 10 }}>
      <FlexBox isRow gap="sm">
        <BrandMark size={26} />
        <StyledText variant="bodyStrong" style={{ flex: 1 }}>{t`Tama receipt`}</StyledText>
        <StatusPill tone={tone} label={getLabel()} />
      </FlexBox>
      <DashedDivider />
      <OutcomeNotice transaction={transaction} />
      {Highlight && transaction.state === 'succeeded' && (
        <Highlight transaction={transaction} isNew={isNew} />
      )}
      {getRows(transaction).map(renderRow)}
      <DetailRow label={t`Date`} value={formatDateTime(transaction.createdAt)} />
      <DetailRow label={t`Reference`} value={transaction.reference} />
      <DashedDivider />
      {listAmountRows(transaction).map(renderRow)}
    </SurfaceCard>
  );
}
