import { t } from '@lingui/core/macro';
import { usePreventRemove } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect, useEffectEvent, useState } from 'react';

import { getTransactionQuery } from '../../api/queries/account';
import FlexBox from '../../components/ui/flex-box';
import ScreenLayout from '../../components/ui/screen-layout';
import StyledText from '../../components/ui/styled-text';
import ThemedIcon from '../../components/ui/themed-icon';
import { SPACE } from '../../constants/design-tokens';
import { useIsBefore } from '../../hooks/use-deadline';
import { useQuery } from '../../hooks/use-query';
import CheckoutProgress from './checkout-progress';
import { getOpenCheckout } from './checkout-session';
import HostedPage from './hosted-page';
import { useCheckoutClosing } from './use-checkout-closing';

function SecureLabel() {
  return (
    <FlexBox isRow gap="xs" style={{ paddingRight: SPACE.sm }}>
      <ThemedIcon icon={Lock} color="success" size={14} />
      <StyledText variant="captionStrong" color="success">{t`Secure`}</StyledText>
    </FlexBox>
  );
}

/**
 * The bank's or the card processor's page. Route params: `transaction`, pending with a checkout.
 * Every exit replaces this screen with the receipt, which gets the outcome from the server.
 */
export default function CheckoutScreen({ navigation, route }) {
  const { id, fundingSource, details } = route.params.transaction;
  const { checkout } = details;
  const transaction =
    useQuery(getTransactionQuery(id), { isLive: true }).data ?? route.params.transaction;
  const isUnexpired = useIsBefore(checkout.expiresAt);
  const closing = useCheckoutClosing(id);
  const [hasLeftPage, setHasLeftPage] = useState(false);
  const isOpen = !hasLeftPage && isUnexpired && getOpenCheckout(transaction) !== null;

  // If the report fails, the receipt offers to continue or to cancel again.
  async function closePage() {
    await closing.run();
    setHasLeftPage(true);
  }
  usePreventRemove(isOpen, closePage);

  const openReceipt = useEffectEvent(() =>
    navigation.replace('Receipt', { transaction, isNew: true, isAfterCheckout: true }),
  );
  useEffect(() => {
    if (!isOpen) openReceipt();
  }, [isOpen]);

  return (
    <ScreenLayout
      variant="list"
      title={fundingSource === 'card' ? t`Card payment` : t`Bank authorisation`}
      headerAction={<SecureLabel />}
    >
      {isOpen && !closing.isRunning ? (
        <HostedPage
          checkout={checkout}
          onReturn={() => setHasLeftPage(true)}
          onCancel={closePage}
        />
      ) : (
        <CheckoutProgress label={t`Checking this payment`} />
      )}
    </ScreenLayout>
  );
}
