import { t } from '@lingui/core/macro';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useState } from 'react';

import ErrorNotice from '../../components/error-notice';
import SupportButton from '../../components/support-button';
import ActionButton from '../../components/ui/action-button';
import NoticeBanner from '../../components/ui/notice-banner';
import ScreenLayout from '../../components/ui/screen-layout';
import StateMessage from '../../components/ui/state-message';
import { useAction } from '../../hooks/use-action';
import { useRuntime } from '../../hooks/use-runtime';

export default function SuspendedAccount() {
  const { session } = useRuntime();
  const [isChecked, setIsChecked] = useState(false);
  const check = useAction(async () => {
    setIsChecked(false);
    await session.refreshPinStatus();
    setIsChecked(true);
  });

  const footer = (
    <>
      <ErrorNotice error={check.error} />
      {isChecked && <NoticeBanner>{t`Your account is still suspended.`}</NoticeBanner>}
      <ActionButton
        variant="secondary"
        label={t`Check again`}
        isLoading={check.isRunning}
        onPress={check.run}
      />
      <SupportButton variant="primary" />
    </>
  );
  return (
    <ScreenLayout variant="form" footer={footer} onBack={session.signOut}>
      <StateMessage
        icon={ShieldAlert}
        tone="warning"
        title={t`Account suspended`}
        message={t`Support suspended this account to protect it. No one can open it or spend your money. Contact support to restore it.`}
      />
    </ScreenLayout>
  );
}
