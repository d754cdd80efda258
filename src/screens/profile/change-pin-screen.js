import { t } from '@lingui/core/macro';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useState } from 'react';

import { isOutcomeUnknown } from '../../api/errors';
import NewPinPad from '../../components/new-pin-pad';
import PinLayout from '../../components/pin-layout';
import ActionButton from '../../components/ui/action-button';
import ScreenLayout from '../../components/ui/screen-layout';
import StateMessage from '../../components/ui/state-message';
import { useAction } from '../../hooks/use-action';
import { useLockedUntil } from '../../hooks/use-deadline';
import { useRuntime, useSession } from '../../hooks/use-runtime';
import { getErrorMessage } from '../../utils/error-messages';
import CurrentPinStep from './current-pin-step';
import SuccessStep from './success-step';

function UnconfirmedStep({ isRetrying, onRetry }) {
  const footer = <ActionButton label={t`Try again`} isLoading={isRetrying} onPress={onRetry} />;
  return (
    <ScreenLayout variant="form" footer={footer}>
      <StateMessage
        icon={CloudAlert}
        tone="warning"
        title={t`Change not confirmed`}
        message={t`The connection was lost, and your PIN may already have changed. Try again to be sure.`}
      />
    </ScreenLayout>
  );
}

export default function ChangePinScreen({ navigation }) {
  const { session } = useRuntime();
  const lockedUntil = useLockedUntil();
  const hasDeviceCredential = useSession((state) => state.hasDeviceCredential);
  const [hadBiometrics] = useState(hasDeviceCredential);
  const [oldPin, setOldPin] = useState(null);
  // After a lost reply only the same request is safe: another new PIN would count as a wrong one.
  const [unconfirmedPin, setUnconfirmedPin] = useState(null);
  const [isChanged, setIsChanged] = useState(false);

  async function verifyOldPin(pin) {
    await session.callWithPin('verifyPin', { pin });
    setOldPin(pin);
  }

  const change = useAction(async (newPin) => {
    try {
      await session.changePin(oldPin, newPin);
      setIsChanged(true);
    } catch (error) {
      setUnconfirmedPin(isOutcomeUnknown(error) ? newPin : null);
      throw error;
    }
  });

  if (isChanged) {
    const biometricsAction = {
      label: t`Turn biometrics back on`,
      onPress: () => navigation.replace('EnableBiometrics'),
    };
    return (
      <SuccessStep
        title={t`PIN changed`}
        message={t`Use your new PIN from now on. Tell it to no one, not even support.`}
        extraAction={hadBiometrics && biometricsAction}
      />
    );
  }
  if (!oldPin || lockedUntil) {
    return (
      <CurrentPinStep
        heading={t`Change my PIN`}
        message={t`First, confirm that it is you.`}
        onSubmit={verifyOldPin}
      />
    );
  }
  if (unconfirmedPin) {
    return (
      <UnconfirmedStep isRetrying={change.isRunning} onRetry={() => change.run(unconfirmedPin)} />
    );
  }
  const errorMessage = change.error && getErrorMessage(change.error);
  return (
    <PinLayout
      heading={t`Choose your new PIN`}
      message={t`It protects your wallet. Avoid your year of birth, and tell it to no one.`}
      pad={
        <NewPinPad errorMessage={errorMessage} isBusy={change.isRunning} onComplete={change.run} />
      }
    />
  );
}
