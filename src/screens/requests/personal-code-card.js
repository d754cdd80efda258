import { t } from '@lingui/core/macro';
import { formatMobileNumber } from '@tama/functions/domain/mobile-number';
import { createPaymentQr } from '@tama/functions/domain/payment-qr';
import { useWindowDimensions } from 'react-native';

import QrCode from '../../components/qr-code';
import AmountText from '../../components/ui/amount-text';
import BrandMark from '../../components/ui/brand-mark';
import DashedDivider from '../../components/ui/dashed-divider';
import FlexBox from '../../components/ui/flex-box';
import ListRow from '../../components/ui/list-row';
import StyledText from '../../components/ui/styled-text';
import SurfaceCard from '../../components/ui/surface-card';
import { RADIUS, SPACE } from '../../constants/design-tokens';

const MAX_CODE_SIZE = 256;
const CODE_HEIGHT_RATIO = 0.32;

/** The personal code of `user`, with `amountXof` unless it is null. `ref` is the view that is shared. */
export default function PersonalCodeCard({ ref, user, amountXof }) {
  const { height } = useWindowDimensions();
  const payload = createPaymentQr({ payeeType: 'person', payeeId: user.paymentAlias, amountXof });
  return (
    <SurfaceCard
      ref={ref}
      collapsable={false}
      style={{ borderRadius: RADIUS.sheet, gap: SPACE.sm }}
    >
      <ListRow
        leading={<BrandMark size={40} />}
        title={user.registeredName}
        subtitle={formatMobileNumber(user.msisdn)}
        style={{ minHeight: 0, paddingTop: 0 }}
      />
      <DashedDivider />
      <QrCode
        value={payload}
        label={t`My personal QR code`}
        size={Math.min(MAX_CODE_SIZE, Math.round(height * CODE_HEIGHT_RATIO))}
      />
      <FlexBox align="center">
        {amountXof && <AmountText amountXof={amountXof} variant="display" />}
        <StyledText variant="small" color="textSecondary" align="center">
          {t`Scan with Tama to send me money`}
        </StyledText>
      </FlexBox>
    </SurfaceCard>
  );
}
