import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useEffect } from 'react';

import ActionButton from '../../components/ui/action-button';
import ScreenLayout from '../../components/ui/screen-layout';
import StateMessage from '../../components/ui/state-message';
import { useRuntime } from '../../hooks/use-runtime';

/** A whole screen that confirms a security change. `extraAction` is a button above "Done". */
export default function SuccessStep({ title, message, extraAction }) {
  const navigation = useNavigation();
  const { device } = useRuntime();
  useEffect(() => {
    device.haptics.signalSuccess();
  }, [device]);

  const footer = (
    <>
      {extraAction && <ActionButton variant="secondary" {...extraAction} />}
      <ActionButton label={t`Done`} onPress={navigation.goBack} />
    </>
  );
  return (
    <ScreenLayout variant="form" footer={footer}>
      <StateMessage icon={ShieldCheck} tone="success" title={title} message={message} />
    </ScreenLayout>
  );
}
