import { t } from '@lingui/core/macro';

import LockMessage from '../../components/lock-message';
import NewPinPad from '../../components/new-pin-pad';
import PinLayout from '../../components/pin-layout';
import PinPad from '../../components/pin-pad';
import SupportButton from '../../components/support-button';
import ScreenLayout from '../../components/ui/screen-layout';
import { useAction } from '../../hooks/use-action';
import { useLockedUntil } from '../../hooks/use-deadline';
import { useRuntime, useSession } from '../../hooks/use-runtime';
import { getErrorMessage } from '../../utils/error-messages';

export default function PinScreen() {
  const { session } = useRuntime();
  const isNewUser = useSession(({ stage }) => stage === 'createPin');
  const lockedUntil = useLockedUntil();
  const { run, isRunning, error } = useAction(session.submitSignInPin);
  const errorMessage = error && error.reason !== 'WALLET_LOCKED' ? getErrorMessage(error) : null;
  const padProps = { errorMessage, isBusy: isRunning, onComplete: run };

  if (lockedUntil) {
    return (
      <ScreenLayout variant="form" onBack={session.signOut} footer={<SupportButton />}>
        <LockMessage lockedUntil={lockedUntil} />
      </ScreenLayout>
    );
  }
  if (isNewUser) {
    return (
      <PinLayout
        heading={t`Create your PIN`}
        message={t`It protects your wallet. Avoid your year of birth, and tell it to no one.`}
        pad={<NewPinPad {...padProps} />}
        onBack={session.signOut}
      />
    );
  }
  return (
    <PinLayout
      heading={t`Welcome back`}
      message={t`This number already has a Tama account.`}
      pad={<PinPad prompt={t`Enter your PIN`} {...padProps} />}
      onBack={session.signOut}
    />
  );
}
