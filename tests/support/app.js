import { render, screen } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { terminate } from 'firebase/firestore';

import { createDevServices } from '../../dev/create-dev-services';
import { createFakeDevice } from '../../dev/fakes/device';
import { startSession } from '../../dev/start-session';
import { createSecurePersistence } from '../../src/api/secure-persistence';
import App from '../../src/app';
import { listUnlabeledControls } from './accessibility';

const TEST_DURATIONS = { pollIntervalMs: 300, cacheWriteDelayMs: 0 };

const { fetch } = globalThis.testHost;

let consoleUrl = process.env.TAMA_CONSOLE_URL;
let runningServices = null;
let launchCount = 0;

/** Runs the dev backend's action `name`; see dev/backend/features/. */
export async function runAction(name, params = {}) {
  const response = await fetch(`${consoleUrl}/actions/${name}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(params),
  });
  const { result, error } = JSON.parse(await response.text());
  if (error) throw new Error(`action ${name} failed: ${error}`);
  return result;
}

/** Creates a user whose language is English. See the createUser action for `options`. */
export function createUser(options) {
  return runAction('createUser', { language: 'en', ...options });
}

export async function getWalletBalance(user) {
  return (await runAction('getDocument', { path: `balances/${user.id}` })).walletXof;
}

export function listDocuments(collection, user) {
  return runAction('listUserDocuments', { collection, userId: user.id });
}

export async function stopApp() {
  if (!runningServices) return;
  const { firebase } = runningServices;
  runningServices = null;
  screen.unmount();
  await terminate(firebase.db);
  await deleteApp(firebase.app);
}

/**
 * Starts the app on a new phone, signed in as `user` if one is given. Returns the fake `phone` and
 * `restartApp(whileStopped?)`, which kills the app and starts it again with the same storage.
 */
export async function launchApp({ user, phoneState, durations, extraServices } = {}) {
  const { device, phone } = createFakeDevice(phoneState);
  const connection = await runAction('getConnection');
  // Firebase Auth's storage key includes the app name, so a restart keeps it.
  const name = `test-${(launchCount += 1)}`;

  function createServices() {
    const persistence = createSecurePersistence(device.secureStorage);
    const options = { host: '127.0.0.1', connection, device, persistence, name };
    const services = createDevServices({
      ...options,
      durations: { ...TEST_DURATIONS, ...durations },
    });
    runningServices = { ...services, ...extraServices };
    return runningServices;
  }

  const services = createServices();
  if (user) {
    const token = await runAction('createSessionToken', { userId: user.id });
    await startSession(services, { token, user });
  }
  render(<App services={services} />);

  async function restartApp(whileStopped) {
    await stopApp();
    whileStopped?.();
    render(<App services={createServices()} />);
  }
  return { phone, restartApp };
}

// Unless TAMA_CONSOLE_URL names a shared backend, the file gets its own.
beforeAll(async () => {
  consoleUrl ??= await (await fetch(process.env.TAMA_BACKEND_FACTORY_URL)).text();
});

// Every test also checks the controls of the screens that it leaves open, and every file its queries.
afterEach(async () => {
  const unlabeledControls = runningServices ? listUnlabeledControls() : [];
  await stopApp();
  await runAction('resetClockAndModes');
  expect(unlabeledControls).toEqual([]);
});

afterAll(async () => {
  expect(await runAction('listMissingIndexes')).toEqual([]);
});
