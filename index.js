import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { createWalletBilling } from './src/api/billing';
import { createSecurePersistence } from './src/api/secure-persistence';
import App from './src/app';
import { DURATIONS } from './src/constants/durations';
import { createCrashReporter } from './src/crash-reporter';
import { nativeDevice } from './src/device';
import { createFirebase } from './src/firebase';

const config = Constants.expoConfig.extra;
const services = {
  config,
  crashReporter: createCrashReporter(config.sentry),
  createBilling: createWalletBilling,
  device: nativeDevice,
  durations: DURATIONS,
  firebase: createFirebase({
    options: config.firebase,
    region: config.functionsRegion,
    persistence: createSecurePersistence(nativeDevice.secureStorage),
  }),
};

registerRootComponent(function ProductionApp() {
  return <App services={services} />;
});
