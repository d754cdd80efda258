import { t } from '@lingui/core/macro';

import ChoicePills from '../../components/ui/choice-pills';
import ContactAvatar from '../../components/ui/contact-avatar';
import DashedDivider from '../../components/ui/dashed-divider';
import DetailRow from '../../components/ui/detail-row';
import FlexBox from '../../components/ui/flex-box';
import IconBadge from '../../components/ui/icon-badge';
import ListRow from '../../components/ui/list-row';
import NoticeBanner from '../../components/ui/notice-banner';
import StyledText from '../../components/ui/styled-text';
import { formatXof } from '../../utils/format-values';
import {
  formatTransactionTotal,
  getFundingLabel,
  getTransactionIcon,
} from '../../utils/transaction-labels';
import RecipientMark from '../send/recipient-mark';
import DuplicateWarning from './duplicate-warning';

/** What the user is about to pay, and the choice of funding source if there is one. */
export default function PaymentSummary({ payment, onSelectFundingSource }) {
  const { amountXof, feeXof, fundingSource, fundingSources, review } = payment;
  const { name, subtitle, isPerson, isFirstTime, rows = [], warnings = [] } = review;
  return (
    <>
      <ListRow
        leading={
          isPerson ? (
            <ContactAvatar name={name} />
          ) : (
            <IconBadge icon={getTransactionIcon(payment)} />
          )
        }
        title={name}
        titleLineCount={4}
        subtitle={subtitle}
        trailing={isFirstTime && <RecipientMark isFirstTime />}
        style={{ minHeight: 0, paddingVertical: 0 }}
      />
      <DuplicateWarning payment={payment} />
      {warnings.map((warning) => (
        <NoticeBanner key={warning} tone="warning">
          {warning}
        </NoticeBanner>
      ))}
      <FlexBox gap="sm">
        {rows.map((row) => (
          <DetailRow key={row.label} {...row} />
        ))}
        {feeXof > 0 && (
          <>
            <DetailRow label={review.amountLabel ?? t`Amount`} value={formatXof(amountXof)} />
            <DetailRow label={review.feeLabel ?? t`Fee`} value={formatXof(feeXof)} />
          </>
        )}
        <DashedDivider />
        <DetailRow
          isTotal
          label={review.totalLabel ?? t`Total to pay`}
          value={formatTransactionTotal(payment)}
        />
      </FlexBox>
      {fundingSources.length > 1 && (
        <FlexBox isRow gap="lg">
          <StyledText color="textSecondary">{t`Pay with`}</StyledText>
          <FlexBox isFlexible>
            <ChoicePills
              justify="flex-end"
              options={fundingSources.map((value) => ({ value, label: getFundingLabel(value) }))}
              value={fundingSource}
              onChange={onSelectFundingSource}
            />
          </FlexBox>
        </FlexBox>
      )}
    </>
  );
}
