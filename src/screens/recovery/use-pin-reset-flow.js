import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { useRuntime } from '../../hooks/use-runtime';
import { usePendingReset } from './use-pending-reset';

const PREVIOUS_STEPS = { newPin: 'identity', code: 'newPin' };
const FINAL_REASONS = ['RATE_LIMITED', 'SIM_HOLDER_CHANGED', 'SIM_NOT_REGISTERED', 'WALLET_FROZEN'];

function isFinalRefusal({ reason, details }) {
  return FINAL_REASONS.includes(reason) || details.remainingAttempts === 0;
}

/**
 * Holds a PIN reset through its steps: 'identity', 'newPin' and 'code', then 'pending' or 'refused'.
 * The code comes last because it expires. The values stay in memory, out of the navigation state.
 */
export function usePinResetFlow() {
  const { api, device, session } = useRuntime();
  const pendingReset = usePendingReset();
  const createState = (step) => ({ step, requestId: device.createUuid(), identityNumber: '' });
  const [state, setState] = useState(() => createState(pendingReset ? 'pending' : 'identity'));
  const updateState = (changes) => setState((current) => ({ ...current, ...changes }));

  usePreventRemove(state.step in PREVIOUS_STEPS, () =>
    updateState({ step: PREVIOUS_STEPS[state.step] }),
  );

  async function sendCode() {
    await api.callFunction('requestPinResetCode');
    updateState({ step: 'code', code: null });
  }

  async function submitRequest({ code, identityNumber }) {
    const { requestId, newPin } = state;
    try {
      await session.requestPinReset({ requestId, code, identityNumber, newPin });
      setState(createState('pending'));
    } catch (refusal) {
      if (isFinalRefusal(refusal)) updateState({ step: 'refused', refusal });
      else if (refusal.reason === 'IDENTITY_MISMATCH')
        updateState({ step: 'identity', refusal, code });
      else throw refusal;
    }
  }

  /** After an IDENTITY_MISMATCH the code stays valid, so a corrected number is submitted at once. */
  async function submitIdentityNumber(identityNumber) {
    updateState({ identityNumber, refusal: null });
    if (!state.code) return updateState({ step: 'newPin' });
    try {
      return await submitRequest({ code: state.code, identityNumber });
    } catch (error) {
      if (error.reason !== 'INVALID_CODE') throw error;
      return sendCode();
    }
  }

  function submitNewPin(newPin) {
    updateState({ newPin });
    return sendCode();
  }

  return {
    step: state.step,
    identityNumber: state.identityNumber,
    refusal: state.refusal,
    submitIdentityNumber,
    submitNewPin,
    submitCode: (code) => submitRequest({ code, identityNumber: state.identityNumber }),
    sendCode,
    restartFlow: () => setState(createState('identity')),
  };
}
