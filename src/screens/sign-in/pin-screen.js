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
import ForgotPinButton from '../recovery/forgot-pin-button';
import PendingResetNotice from '../recovery/pending-reset-notice';
import SuspendedAccount from './suspended-account';

// These refusals replace the keypad, and must not stay on it once they are lifted.
const BLOCKING_REASONS = ['WALLET_LOCKED', 'WALLET_FROZEN'];

export default function PinScreen() {
  const { session } = useRuntime();
  const isNewUser = useSession(({ stage }) => stage === 'createPin');
  const isSuspended = useSession((state) => state.isSuspended);
  const hasPendingReset = useSession((state) => state.pinResetEffectiveAt !== null);
  const lockedUntil = useLockedUntil();
  const { run, isRunning, error } = useAction(session.submitSignInPin);
  const errorMessage =
    error && !BLOCKING_REASONS.includes(error.reason) ? getErrorMessage(error) : null;
  const padProps = { errorMessage, isBusy: isRunning, onComplete: run };

  if (isSuspended) return <SuspendedAccount />;
  if (lockedUntil) {
    const footer = (
      <>
        <ForgotPinButton />
        <SupportButton variant="link" />
      </>
    );
    return (
      <ScreenLayout variant="form" onBack={session.signOut} footer={footer}>
        <PendingResetNotice />
        <LockMessage isCompact={hasPendingReset} lockedUntil={lockedUntil} />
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
      notice={<PendingResetNotice />}
      headerAction={<ForgotPinButton isInHeader />}
      onBack={session.signOut}
    />
  );
}
