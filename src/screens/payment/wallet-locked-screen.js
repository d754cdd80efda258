import { t } from '@lingui/core/macro';
import LockOpen from 'lucide-react-native/icons/lock-open';

import LockMessage from '../../components/lock-message';
import ActionButton from '../../components/ui/action-button';
import ScreenLayout from '../../components/ui/screen-layout';
import StateMessage from '../../components/ui/state-message';
import { useLockedUntil } from '../../hooks/use-deadline';
import ForgotPinButton from '../recovery/forgot-pin-button';

export default function WalletLockedScreen({ navigation }) {
  const lockedUntil = useLockedUntil();
  const footer = (
    <>
      <ForgotPinButton />
      <ActionButton label={t`Back to home`} onPress={navigation.popToTop} />
    </>
  );
  return (
    <ScreenLayout variant="form" footer={footer}>
      {lockedUntil ? (
        <LockMessage lockedUntil={lockedUntil} />
      ) : (
        <StateMessage
          icon={LockOpen}
          tone="success"
          title={t`Wallet unlocked`}
          message={t`You can enter your PIN again.`}
        />
      )}
    </ScreenLayout>
  );
}
