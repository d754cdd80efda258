import { PROJECT_ID } from '../../dev/backend/settings.mjs';
import { actions, callAs, context } from './backend.mjs';

const AUTH_ORIGIN = `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}`;

/** Calls the callable `name` as `user`, from a session that has passed only the SMS code. */
export function callWithoutPin(user, name, data) {
  return actions.callFunction({ name, userId: user.id, isPinVerified: false, data });
}

export async function getLastSmsText({ msisdn }) {
  return (await actions.listSms({ msisdn })).at(-1).text;
}

/** Enables biometrics and returns the payment fields that authorize with the device credential. */
export async function createDeviceCredentialFields(user) {
  const { deviceCredential } = await callAs(user, 'enableBiometrics', { pin: user.pin });
  return { pin: undefined, deviceCredential };
}

/** Exchanges a custom token for an ID token of the Auth emulator's project, as the app does. */
export async function fetchIdToken(customToken) {
  const url = `${AUTH_ORIGIN}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken`;
  const response = await fetch(`${url}?key=${PROJECT_ID}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ token: customToken, returnSecureToken: true }),
  });
  return (await response.json()).idToken;
}

/** Records revocations for the duration of a test. Returns a function that lists their user ids. */
export function trackRevocations(testContext) {
  const { mock } = testContext.mock.method(context.auth, 'revokeRefreshTokens');
  return () => mock.calls.map((call) => call.arguments[0]);
}
