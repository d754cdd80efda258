import Constants from 'expo-constants';
import { browserSessionPersistence } from 'firebase/auth';
import { useEffect, useState } from 'react';

import App from '../src/app';
import { createDevServices } from './create-dev-services';
import { createFakeDevice } from './fakes/device';
import { startSession } from './start-session';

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
  const services = createDevServices({ host, connection, device, persistence, durations });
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
    </>
  );
}
