import { screen } from '@testing-library/react-native';

import { createUser, launchApp, runAction } from '../support/app';
import { network } from '../support/network';
import {
  enterPin,
  enterSmsCode,
  openTab,
  pressButton,
  requestSignInCode,
  typeText,
} from '../support/user-steps';

/** Starts a new install and passes the SMS step for `msisdn`, or for a new number. */
async function launchAtPinStep({ msisdn, ...options } = {}) {
  const number = msisdn ?? (await runAction('createMsisdn'));
  const app = await launchApp(options);
  await requestSignInCode(number);
  await enterSmsCode(number);
  return app;
}

test('a new install is in French', async () => {
  await launchApp();

  expect(await screen.findByText('Votre numéro de mobile')).toBeOnTheScreen();
});

test('a pasted international number is shown in the national format', async () => {
  await launchApp();

  await typeText('Votre numéro de mobile', '+225 0544556677');

  expect(screen.getByDisplayValue('05 44 55 66 77')).toBeOnTheScreen();
});

test('a number with an extra digit is refused instead of being truncated', async () => {
  await launchApp();

  await requestSignInCode('05445566778');

  expect(await screen.findByText('A mobile number has 10 digits.')).toBeOnTheScreen();
});

test('a wrong code shows "Code incorrect or expired"', async () => {
  await launchApp();
  await requestSignInCode(await runAction('createMsisdn'));
  await screen.findByLabelText('SMS code');
  await runAction('advanceClock', { minutes: 5 });

  await typeText('SMS code', '123456');

  expect(await screen.findByText('Code incorrect or expired')).toBeOnTheScreen();
});

test('a code request with no reply offers "Try again" after the timeout', async () => {
  network.faults.requestCode = 'hangRequest';
  await launchApp({ durations: { requestTimeoutMs: 200 } });

  await requestSignInCode(await runAction('createMsisdn'));

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('a code check whose reply is lost signs nothing in', async () => {
  network.faults.verifyCode = 'dropReply';
  const { restartApp } = await launchAtPinStep();
  await screen.findByRole('button', { name: 'Try again' });

  await restartApp();

  expect(await screen.findByText('Your mobile number')).toBeOnTheScreen();
});

test('a new code can be requested after the countdown', async () => {
  const msisdn = await runAction('createMsisdn');
  await launchApp({ durations: { resendDelayMs: 1000 } });
  await requestSignInCode(msisdn);

  await pressButton('Send a new code');

  await screen.findByText(/^New code available in/);
  expect(await runAction('listSms', { msisdn })).toHaveLength(2);
});

test('a rate-limited code request says when to retry', async () => {
  const msisdn = await runAction('createMsisdn');
  const call = { name: 'requestCode', data: { msisdn }, sourceAddress: '127.0.0.1' };
  for (let count = 0; count < 5; count += 1) await runAction('callFunction', call);
  await launchApp();

  await requestSignInCode(msisdn);

  expect(
    await screen.findByText(/^Too many attempts\. Try again after .*\d\d:\d\d\.$/),
  ).toBeOnTheScreen();
});

test('a confirmation that differs from the new PIN starts again', async () => {
  await launchAtPinStep();

  await enterPin('1357');
  await enterPin('1358');

  expect(await screen.findByText('The two PINs are different. Start again.')).toBeOnTheScreen();
});

test('a new PIN whose reply was lost signs in at the next attempt', async () => {
  await launchAtPinStep();
  network.faults.setPin = 'dropReply';
  await enterPin('1357');
  await enterPin('1357');
  await screen.findByText('No connection. Check your network and try again.');
  network.faults = {};

  await enterPin('1357');
  await enterPin('1357');

  expect(await screen.findByRole('tab', { name: 'Wallet' })).toBeOnTheScreen();
});

test('a returning user is asked for the existing PIN, also after a restart', async () => {
  const { msisdn } = await createUser();
  const { restartApp } = await launchAtPinStep({ msisdn });
  await screen.findByText('Welcome back');

  await restartApp();

  expect(await screen.findByText('Welcome back')).toBeOnTheScreen();
});

test('the session reads private data after a restart', async () => {
  const user = await createUser();
  const { restartApp } = await launchApp({ user });
  await runAction('fundWallet', { userId: user.id, amountXof: 750 });

  await restartApp();

  await pressButton('Show the wallet balance');
  expect(await screen.findByText('750 F')).toBeOnTheScreen();
});

test('accepting the biometrics offer stores a device credential', async () => {
  const { msisdn, pin } = await createUser();
  const { phone } = await launchAtPinStep({ msisdn, phoneState: { hasBiometrics: true } });
  await enterPin(pin);

  await pressButton('Turn on biometrics');

  await screen.findByRole('tab', { name: 'Wallet' });
  expect(phone.deviceCredential).toMatch(/^[0-9a-f]{64}$/);
});

test('a user with an unregistered SIM is told how to get a wallet', async () => {
  await launchApp({ user: await createUser({ name: null }) });

  await openTab('Wallet');

  expect(await screen.findByText('Register your SIM card')).toBeOnTheScreen();
});
