import { t } from '@lingui/core/macro';

import ConnectionNotice from '../../components/connection-notice';
import LockMessage from '../../components/lock-message';
import PinLayout from '../../components/pin-layout';
import PinPad from '../../components/pin-pad';
import ScreenLayout from '../../components/ui/screen-layout';
import { useAction } from '../../hooks/use-action';
import { useLockedUntil } from '../../hooks/use-deadline';
import { useIsOnline } from '../../hooks/use-runtime';
import { getErrorMessage } from '../../utils/error-messages';
import ForgotPinButton from '../recovery/forgot-pin-button';

/** A whole screen that asks for the current PIN. `onSubmit(pin)` rejects to refuse it. */
export default function CurrentPinStep({ heading, message, onSubmit }) {
  const isOnline = useIsOnline();
  const lockedUntil = useLockedUntil();
  const { run, isRunning, error } = useAction(onSubmit);

  if (lockedUntil) {
    return (
      <ScreenLayout variant="form" footer={<ForgotPinButton />}>
        <LockMessage lockedUntil={lockedUntil} />
      </ScreenLayout>
    );
  }
  const pad = (
    <PinPad
      prompt={t`Enter your current PIN`}
      errorMessage={error && error.reason !== 'WALLET_LOCKED' ? getErrorMessage(error) : null}
      isBusy={isRunning}
      isDisabled={!isOnline}
      onComplete={run}
    />
  );
  return (
    <PinLayout
      heading={heading}
      message={message}
      notice={<ConnectionNotice />}
      headerAction={<ForgotPinButton isInHeader />}
      pad={pad}
    />
  );
}
