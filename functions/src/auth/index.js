import { disableBiometrics, enableBiometrics } from './biometrics.js';
import { changePin } from './change-pin.js';
import { completePinResets } from './pending-reset.js';
import { getPinStatus, openWallet, setPin, verifyPin } from './pin.js';
import { cancelPinReset, requestPinReset, requestPinResetCode } from './pin-reset.js';
import { requestCode, verifyCode } from './sign-in.js';

export default {
  callables: {
    requestCode,
    verifyCode,
    setPin,
    verifyPin,
    getPinStatus,
    changePin,
    requestPinResetCode,
    requestPinReset,
    cancelPinReset,
    openWallet,
    enableBiometrics,
    disableBiometrics,
  },
  jobs: { completePinResets },
};
