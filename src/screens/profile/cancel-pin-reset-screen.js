import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { useRuntime } from '../../hooks/use-runtime';
import CurrentPinStep from './current-pin-step';
import SuccessStep from './success-step';

export default function CancelPinResetScreen({ navigation }) {
  const { session } = useRuntime();
  const [isCancelled, setIsCancelled] = useState(false);

  async function cancelReset(pin) {
    await session.cancelPinReset(pin);
    setIsCancelled(true);
  }

  if (isCancelled) {
    return (
      <SuccessStep
        title={t`Reset cancelled`}
        message={t`Your PIN stays the same. If you did not ask for the reset, someone may have your SIM card: tell support now.`}
        extraAction={{ label: t`Get help`, onPress: () => navigation.replace('Help') }}
      />
    );
  }
  return (
    <CurrentPinStep
      heading={t`Cancel the reset`}
      message={t`You keep your current PIN, and the new one will never work.`}
      onSubmit={cancelReset}
    />
  );
}
