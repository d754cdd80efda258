import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator } from 'react-native';

import { isOutcomeUnknown } from '../../../api/errors';
import ConnectionNotice from '../../../components/connection-notice';
import ErrorNotice from '../../../components/error-notice';
import FlexBox from '../../../components/ui/flex-box';
import NoticeBanner from '../../../components/ui/notice-banner';
import StyledText from '../../../components/ui/styled-text';
import { useIsOnline } from '../../../hooks/use-runtime';
import { useThemeTokens } from '../../../hooks/use-theme-tokens';

const TEMPORARY_REASONS = ['BUSY', 'RATE_LIMITED', 'QR_PAYMENT_PENDING'];

/** The text below the viewfinder. `scan` is the result of useQrPayment. */
export default function ScanStatus({ scan }) {
  const navigation = useNavigation();
  const { colors } = useThemeTokens();
  const isOnline = useIsOnline();
  const { isChecking, error, cancelledMerchant, retryScan } = scan;

  function getErrorAction() {
    const transactionId = error.details?.transactionId;
    if (transactionId) {
      return {
        label: t`Receipt`,
        onPress: () => navigation.navigate('Receipt', { transactionId }),
      };
    }
    const isTemporary = isOutcomeUnknown(error) || TEMPORARY_REASONS.includes(error.reason);
    return isTemporary ? { label: t`Try again`, onPress: retryScan } : null;
  }

  if (!isOnline) return <ConnectionNotice />;
  if (isChecking) {
    return (
      <FlexBox isRow gap="sm" justify="center">
        <ActivityIndicator color={colors.accent} />
        <StyledText variant="bodyStrong" color="onHeader" aria-live="polite">
          {t`Checking the merchant…`}
        </StyledText>
      </FlexBox>
    );
  }

  const name = cancelledMerchant?.name;
  return (
    <FlexBox gap="lg">
      <FlexBox>
        <StyledText variant="bodyStrong" color="onHeader" align="center">
          {t`Point at the merchant’s QR code`}
        </StyledText>
        <StyledText variant="small" color="onHeaderSecondary" align="center">
          {t`There is no fee`}
        </StyledText>
      </FlexBox>
      {error && <ErrorNotice error={error} action={getErrorAction()} />}
      {cancelledMerchant && (
        <NoticeBanner action={{ label: t`Resume`, onPress: retryScan }}>
          {t`You have not paid ${name}.`}
        </NoticeBanner>
      )}
    </FlexBox>
  );
}
