import { t } from '@lingui/core/macro';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';

import NewPinPad from '../../components/new-pin-pad';
import PinLayout from '../../components/pin-layout';
import SmsCodeForm from '../../components/sms-code-form';
import SupportButton from '../../components/support-button';
import ScreenLayout from '../../components/ui/screen-layout';
import StateMessage from '../../components/ui/state-message';
import { useAction } from '../../hooks/use-action';
import { useSession } from '../../hooks/use-runtime';
import { getErrorMessage } from '../../utils/error-messages';
import IdentityStep from './identity-step';
import PendingResetStep from './pending-reset-step';
import { usePinResetFlow } from './use-pin-reset-flow';

function NewPinStep({ onSubmit }) {
  const { run, isRunning, error } = useAction(onSubmit);
  return (
    <PinLayout
      title={t`PIN reset`}
      heading={t`Choose your new PIN`}
      message={t`We will then send you a code by SMS.`}
      pad={
        <NewPinPad
          errorMessage={error && getErrorMessage(error)}
          isBusy={isRunning}
          onComplete={run}
        />
      }
    />
  );
}

function RefusedStep({ refusal }) {
  return (
    <ScreenLayout variant="form" footer={<SupportButton variant="primary" />}>
      <StateMessage
        icon={ShieldAlert}
        tone="warning"
        title={t`We can’t reset your PIN`}
        message={getErrorMessage(refusal)}
      />
    </ScreenLayout>
  );
}

export default function ForgotPinScreen() {
  const msisdn = useSession((session) => session.msisdn);
  const flow = usePinResetFlow();

  switch (flow.step) {
    case 'identity':
      return (
        <IdentityStep
          initialNumber={flow.identityNumber}
          refusal={flow.refusal}
          onSubmit={flow.submitIdentityNumber}
        />
      );
    case 'newPin':
      return <NewPinStep onSubmit={flow.submitNewPin} />;
    case 'code':
      return (
        msisdn && (
          <SmsCodeForm msisdn={msisdn} onSubmit={flow.submitCode} onResend={flow.sendCode} />
        )
      );
    case 'refused':
      return <RefusedStep refusal={flow.refusal} />;
    default:
      return <PendingResetStep onRestart={flow.restartFlow} />;
  }
}
