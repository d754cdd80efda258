import { t } from '@lingui/core/macro';
import { getSendFee } from '@tama/functions/domain/fees';
import { formatMobileNumber } from '@tama/functions/domain/mobile-number';

import DashedDivider from '../../components/ui/dashed-divider';
import DetailRow from '../../components/ui/detail-row';
import FlexBox from '../../components/ui/flex-box';
import StatusPill from '../../components/ui/status-pill';
import StyledText from '../../components/ui/styled-text';
import SurfaceCard from '../../components/ui/surface-card';
import { formatDateTime } from '../../utils/format-dates';
import { formatXof } from '../../utils/format-values';

function listRows(moneyRequest, { msisdn, isPayer, isReturn, state }) {
  const { amountXof, createdAt, expiresAt, sentAt, sendReference } = moneyRequest;
  const isOpen = state === 'open';
  const fee = formatXof(isReturn ? 0 : getSendFee(amountXof));
  return [
    { label: t`Number`, value: formatMobileNumber(msisdn) },
    isReturn
      ? { label: t`Transfer of`, value: formatDateTime(sentAt) }
      : { label: t`Date`, value: formatDateTime(createdAt) },
    isReturn && { label: t`Reference`, value: sendReference },
    isOpen && { label: t`Expires on`, value: formatDateTime(expiresAt) },
    isOpen && isPayer && { label: t`Fee`, value: fee },
  ].filter(Boolean);
}

/** The state and details of `moneyRequest`. `description` is its result of describeMoneyRequest. */
export default function RequestCard({ moneyRequest, description }) {
  return (
    <SurfaceCard style={{ gap: 10 }}>
      <FlexBox isRow gap="sm">
        <StyledText variant="bodyStrong" style={{ flex: 1 }}>
          {description.typeLabel}
        </StyledText>
        <StatusPill {...description.status} />
      </FlexBox>
      <DashedDivider />
      {listRows(moneyRequest, description).map((row) => (
        <DetailRow key={row.label} {...row} />
      ))}
    </SurfaceCard>
  );
}
