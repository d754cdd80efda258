import Constants from 'expo-constants';

import { createSecurePersistence } from '../src/api/secure-persistence';
import App from '../src/app';
import { nativeDevice } from '../src/device';
import { createDevServices } from './create-dev-services';

const { hostUri, extra } = Constants.expoConfig;
const services = createDevServices({
  // The phone reaches the emulators at the address from which it loaded this bundle.
  host: hostUri.split(':')[0],
  connection: extra.connection,
  device: nativeDevice,
  persistence: createSecurePersistence(nativeDevice.secureStorage),
});

export default function PhoneApp() {
  return <App services={services} />;
}
