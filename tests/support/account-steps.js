import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createUser, launchApp, runAction } from './app';
import { enterPin, enterSmsCode, pressButton, requestSignInCode, typeText } from './user-steps';

/** Starts the app as a new user, created with `userOptions`, and opens Profile. */
export async function launchOnProfile({ userOptions, phoneState } = {}) {
  const user = await createUser(userOptions);
  const app = await launchApp({ user, phoneState });
  await pressButton('Profile');
  return { user, ...app };
}

/** Starts the app on a new phone and signs `user` in with the SMS code, without the PIN. */
export async function launchOnSignInPin(user) {
  const app = await launchApp();
  await requestSignInCode(user.msisdn);
  await enterSmsCode(user.msisdn);
  return app;
}

export function getStoredUser(user) {
  return runAction('getDocument', { path: `users/${user.id}` });
}

export async function enterNewPin(pin) {
  await screen.findByText('Choose 4 digits');
  await enterPin(pin);
  await enterPin(pin);
}

/** From Profile, turns biometrics on and returns to Profile. */
export async function turnOnBiometrics(user) {
  await pressButton(/^Biometrics/, 'switch');
  await enterPin(user.pin);
  await screen.findByRole('switch', { checked: true });
}

/** From Profile, signs out and waits for the sign-in screen. */
export async function signOut() {
  await pressButton('Sign out');
  await pressButton('Sign out of this phone');
  await screen.findByLabelText('Your mobile number');
}

/** Sends `appState` to the listeners of jest's AppState mock. */
export function setAppState(appState) {
  const listeners = AppState.addEventListener.mock.calls.filter(([type]) => type === 'change');
  act(() => listeners.forEach(([, listener]) => listener(appState)));
}

export async function submitIdentityNumber(identityNumber) {
  await typeText('Identity document number', identityNumber);
  await pressButton('Continue');
}

/** Goes through the three steps of a PIN reset, by default with the user's own identity document. */
export async function requestPinReset(user, { newPin, identityNumber }) {
  await pressButton('Forgot your PIN?');
  await submitIdentityNumber(identityNumber ?? (await runAction('getIdentityNumber', user)));
  await enterNewPin(newPin);
  await enterSmsCode(user.msisdn);
}
