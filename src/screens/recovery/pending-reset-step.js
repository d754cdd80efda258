import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import CountdownText from '../../components/countdown-text';
import ActionButton from '../../components/ui/action-button';
import FlexBox from '../../components/ui/flex-box';
import NoticeBanner from '../../components/ui/notice-banner';
import ScreenLayout from '../../components/ui/screen-layout';
import StateMessage from '../../components/ui/state-message';
import { SPACE } from '../../constants/design-tokens';
import { formatDateTime } from '../../utils/format-dates';
import { usePendingReset } from './use-pending-reset';

function ResetCountdown({ effectiveAt }) {
  const date = formatDateTime(effectiveAt).replaceAll(' ', '\u00a0');
  return (
    <StateMessage
      icon={Hourglass}
      tone="warning"
      title={t`Reset requested`}
      message={t`Your new PIN will work from ${date}. We will tell you by SMS.`}
    >
      <CountdownText variant="hero" deadlineMs={effectiveAt} />
      <FlexBox style={{ alignSelf: 'stretch', marginTop: SPACE.sm }}>
        <NoticeBanner>
          {t`Entering your old PIN, even for a payment, cancels the reset.`}
        </NoticeBanner>
      </FlexBox>
    </StateMessage>
  );
}

/** The state of the requested reset: counting down, in effect or cancelled. */
export default function PendingResetStep({ onRestart }) {
  const navigation = useNavigation();
  const reset = usePendingReset();

  const footer = (
    <>
      {reset?.isCancellable && (
        <ActionButton
          variant="secondary"
          label={t`Cancel the reset`}
          onPress={() => navigation.replace('CancelPinReset')}
        />
      )}
      <ActionButton label={t`Done`} onPress={navigation.goBack} />
    </>
  );
  const restartButton = (
    <ActionButton
      variant="link"
      label={t`Start again`}
      onPress={onRestart}
      style={{ marginRight: SPACE.sm }}
    />
  );
  return (
    <ScreenLayout variant="form" headerAction={restartButton} footer={footer}>
      {reset && !reset.isEffective ? (
        <ResetCountdown effectiveAt={reset.effectiveAt} />
      ) : (
        <StateMessage
          icon={ShieldCheck}
          tone="success"
          title={reset ? t`Your new PIN works now.` : t`No reset is pending`}
        />
      )}
    </ScreenLayout>
  );
}
