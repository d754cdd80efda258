import Constants from 'expo-constants';

import { createSecurePersistence } from '../src/api/secure-persistence';
import App from '../src/app';
import { nativeDevice } from '../src/device';
import { createFakeBilling } from './billing.fake';
import { createDevServices } from './create-dev-services';
import FakeBillingSwitch from './fake-billing-switch';

const { hostUri, extra } = Constants.expoConfig;
const fakeBilling = extra.usesFakeBilling ? createFakeBilling() : null;
const services = createDevServices({
  // The phone reaches the emulators at the address from which it loaded this bundle.
  host: hostUri.split(':')[0],
  connection: extra.connection,
  createBilling: fakeBilling?.createBilling,
  device: nativeDevice,
  persistence: createSecurePersistence(nativeDevice.secureStorage),
});

export default function PhoneApp() {
  return (
    <>
      <App services={services} />
      {fakeBilling && <FakeBillingSwitch fakeBilling={fakeBilling} />}
    </>
  );
}
