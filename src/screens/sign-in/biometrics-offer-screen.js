import { t } from '@lingui/core/macro';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';

import ErrorNotice from '../../components/error-notice';
import ActionButton from '../../components/ui/action-button';
import ScreenLayout from '../../components/ui/screen-layout';
import StateMessage from '../../components/ui/state-message';
import { useAction } from '../../hooks/use-action';
import { useRuntime, useStatus } from '../../hooks/use-runtime';

export default function BiometricsOfferScreen() {
  const { session, statusStore } = useRuntime();
  const pin = useStatus((status) => status.biometricsOfferPin);
  const closeOffer = () => statusStore.setState({ biometricsOfferPin: null });
  const activation = useAction(async () => {
    await session.enableBiometrics(pin, t`Turn on biometrics for Tama`);
    closeOffer();
  });

  const footer = (
    <>
      <ErrorNotice error={activation.error} />
      <ActionButton variant="secondary" label={t`Not now`} onPress={closeOffer} />
      <ActionButton
        label={t`Turn on biometrics`}
        isLoading={activation.isRunning}
        onPress={activation.run}
      />
    </>
  );
  return (
    <ScreenLayout variant="form" footer={footer} onBack={closeOffer}>
      <StateMessage
        icon={FingerprintPattern}
        title={t`Pay with a touch`}
        message={t`Confirm payments with your fingerprint or face. Your PIN always works too.`}
      />
    </ScreenLayout>
  );
}
