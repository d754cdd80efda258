import { t } from '@lingui/core/macro';

import { useRuntime } from '../../hooks/use-runtime';
import CurrentPinStep from './current-pin-step';

export default function EnableBiometricsScreen({ navigation }) {
  const { session } = useRuntime();

  async function enableBiometrics(pin) {
    await session.enableBiometrics(pin, t`Turn on biometrics for Tama`);
    if (navigation.isFocused()) navigation.goBack();
  }
  return (
    <CurrentPinStep
      heading={t`Turn on biometrics`}
      message={t`Any fingerprint or face saved on this phone will be able to confirm a payment.`}
      onSubmit={enableBiometrics}
    />
  );
}
