import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { createWalletBilling } from '../src/api/billing';
import { DURATIONS } from '../src/constants/durations';
import { createFirebase } from '../src/firebase';

const DEV_CONFIG = {
  appVersion: '1.0.0',
  supportUrl: 'https://chat.example/tama-assistance',
  supportPhoneNumber: '0700000000',
  passUssdCode: '#100#',
};

// React already logs a render error to the console, and development sends nothing to Sentry.
const DEV_CRASH_REPORTER = { setUserId() {}, reportError() {} };

/** Returns the app's services, connected to the emulators that `connection` describes on `host`. */
export function createDevServices({
  host,
  connection,
  device,
  persistence,
  durations,
  name,
  createBilling = createWalletBilling,
}) {
  const { projectId, region, authPort, firestorePort, functionsPort } = connection;
  const options = { projectId, apiKey: 'dev-api-key' };
  const firebase = createFirebase({ options, region, persistence, name });
  connectAuthEmulator(firebase.auth, `http://${host}:${authPort}`, { disableWarnings: true });
  connectFirestoreEmulator(firebase.db, host, firestorePort);
  connectFunctionsEmulator(firebase.functions, host, functionsPort);
  return {
    config: DEV_CONFIG,
    crashReporter: DEV_CRASH_REPORTER,
    createBilling,
    device,
    durations: { ...DURATIONS, ...durations },
    firebase,
  };
}
