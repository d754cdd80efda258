import Constants from 'expo-constants';
import { browserSessionPersistence } from 'firebase/auth';
import { useEffect, useState } from 'react';

import App from '../src/app';
import { createFakeBilling } from './billing.fake';
import { createDevServices } from './create-dev-services';
import FakeBillingSwitch from './fake-billing-switch';
import { createFakeDevice } from './fakes/device';
import { startSession } from './start-session';

const fakeBilling = Constants.expoConfig.extra.usesFakeBilling ? createFakeBilling() : null;

/** The screenshot script sets `window.tamaPreview` and drives the fakes through `window.tamaPhone`. */
async function createPreviewServices() {
  const {
    connection = Constants.expoConfig.extra.connection,
    session,
    phoneState,
    durations,
  } = window.tamaPreview ?? {};
  const { device, phone } = createFakeDevice({ storage: window.sessionStorage, ...phoneState });
  window.tamaPhone = phone;

  const host = window.location.hostname;
  const persistence = browserSessionPersistence;
  const services = createDevServices({
    host,
    connection,
    device,
    persistence,
    durations,
    createBilling: fakeBilling?.createBilling,
  });
  const isFirstLoad = device.files.readText('session.json') === null;
  if (session && isFirstLoad) await startSession(services, session);
  return services;
}

export default function BrowserPreview() {
  const [services, setServices] = useState(null);
  useEffect(() => {
    createPreviewServices().then(setServices);
  }, []);
  return (
    <>
      <style>{'input, textarea, [tabindex] { outline: none; }'}</style>
      {services && <App services={services} />}
      {fakeBilling && <FakeBillingSwitch fakeBilling={fakeBilling} />}
    </>
  );
}
