import { t } from '@lingui/core/macro';
import { useState } from 'react';

import PinPad from './pin-pad';

/** Asks for a new PIN twice, and calls `onComplete(pin)` when both entries match. */
export default function NewPinPad({ errorMessage, onComplete, ...props }) {
  const [firstPin, setFirstPin] = useState(null);
  const [isMismatch, setIsMismatch] = useState(false);

  function handleEntry(pin) {
    setFirstPin(firstPin ? null : pin);
    setIsMismatch(Boolean(firstPin) && pin !== firstPin);
    if (pin === firstPin) onComplete(pin);
  }

  const firstEntryError = isMismatch ? t`The two PINs are different. Start again.` : errorMessage;
  return (
    <PinPad
      prompt={firstPin ? t`Enter it again to confirm` : t`Choose 4 digits`}
      errorMessage={firstPin ? null : firstEntryError}
      onComplete={handleEntry}
      {...props}
    />
  );
}
