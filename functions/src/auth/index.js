import { disableBiometrics, enableBiometrics } from './biometrics.js';
import { openWallet, setPin, verifyPin } from './pin.js';
import { requestCode, verifyCode } from './sign-in.js';

export default {
  callables: {
    requestCode,
    verifyCode,
    setPin,
    verifyPin,
    openWallet,
    enableBiometrics,
    disableBiometrics,
  },
};
