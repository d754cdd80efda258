import { screen } from '@testing-library/react-native';

import {
  enterNewPin,
  getStoredUser,
  launchOnProfile,
  launchOnSignInPin,
  requestPinReset,
  submitIdentityNumber,
} from '../support/account-steps';
import { createUser, launchApp, runAction } from '../support/app';
import { network } from '../support/network';
import {
  enterPin,
  enterSmsCode,
  pressButton,
  sendMoney,
  setAirplaneMode,
  typeText,
} from '../support/user-steps';

const COUNTDOWN_NOTICE = /^New PIN active in (24:00:0\d|23:59:\d\d)\.$/;

async function submitWrongPins(user, count) {
  const call = { name: 'verifyPin', userId: user.id, data: { pin: '0000' } };
  for (let index = 0; index < count; index += 1) {
    await expect(runAction('callFunction', call)).rejects.toThrow();
  }
}

async function launchAfterIdentityMismatch() {
  const { user } = await launchOnProfile();
  await requestPinReset(user, { newPin: '9731', identityNumber: 'CI999999990' });
  await screen.findByText(/registered to your SIM card\. 2 attempts left\.$/);
  return user;
}

describe('a reset request', () => {
  test('from sign-in ends with a 24-hour countdown', async () => {
    const user = await createUser();
    await launchOnSignInPin(user);

    await requestPinReset(user, { newPin: '9731' });

    expect(await screen.findByText('Reset requested')).toBeOnTheScreen();
    expect(screen.getByText(/^(24:00:0\d|23:59:\d\d)$/)).toBeOnTheScreen();
  });

  test('gives a PIN that signs in after 24 hours', async () => {
    const user = await createUser({ name: 'Aminata Koné' });
    await launchOnSignInPin(user);
    await requestPinReset(user, { newPin: '9731' });
    await pressButton('Done');

    await runAction('advanceClock', { minutes: 1440 });
    await enterPin('9731');

    expect(await screen.findByText('Hello Aminata')).toBeOnTheScreen();
  });

  test('from the locked screen keeps the lock', async () => {
    const user = await createUser({ walletXof: 5000 });
    await submitWrongPins(user, 2);
    await launchApp({ user });
    await sendMoney(await createUser(), '1000', '0000');

    await requestPinReset(user, { newPin: '9731' });
    await pressButton('Done');

    expect(await screen.findByText('Wallet locked')).toBeOnTheScreen();
  });

  test('refuses a malformed document number', async () => {
    await launchOnProfile();

    await pressButton('Forgot your PIN?');
    await submitIdentityNumber('12');

    expect(await screen.findByText(/^Enter the letters and digits/)).toBeOnTheScreen();
  });

  test('refuses a wrong SMS code', async () => {
    await launchOnProfile();
    await pressButton('Forgot your PIN?');
    await submitIdentityNumber('CI123456789');
    await enterNewPin('9731');

    await typeText('SMS code', '000000');

    expect(await screen.findByText('Code incorrect or expired')).toBeOnTheScreen();
  });

  test('keeps the document number when the user goes back', async () => {
    await launchOnProfile();
    await pressButton('Forgot your PIN?');
    await submitIdentityNumber('CI123456789');
    await screen.findByText('Choose 4 digits');

    await pressButton('Back');

    expect(await screen.findByDisplayValue('CI123456789')).toBeOnTheScreen();
  });

  test('accepts a corrected document number without another SMS', async () => {
    const user = await launchAfterIdentityMismatch();

    await submitIdentityNumber(await runAction('getIdentityNumber', user));

    expect(await screen.findByText('Reset requested')).toBeOnTheScreen();
    expect(network.calledFunctions.filter((name) => name === 'requestPinResetCode')).toHaveLength(
      1,
    );
  });

  test('sends a new code if the first expired during the correction', async () => {
    const user = await launchAfterIdentityMismatch();
    await runAction('advanceClock', { minutes: 6 });

    await submitIdentityNumber(await runAction('getIdentityNumber', user));
    await enterSmsCode(user.msisdn);

    expect(await screen.findByText('Reset requested')).toBeOnTheScreen();
  });

  test('ends after three wrong document numbers', async () => {
    await launchAfterIdentityMismatch();

    await submitIdentityNumber('CI999999991');
    await screen.findByText(/1 attempt left\.$/);
    await submitIdentityNumber('CI999999992');

    expect(await screen.findByText(/^Three wrong document numbers/)).toBeOnTheScreen();
  });

  test('succeeds when retried after a lost reply', async () => {
    const { user } = await launchOnProfile();
    network.faults.requestPinReset = 'dropReply';
    await requestPinReset(user, { newPin: '9731' });
    await screen.findByText(/^No connection/);
    network.faults = {};

    await pressButton('Try again');

    expect(await screen.findByText('Reset requested')).toBeOnTheScreen();
  });

  test('cannot start offline', async () => {
    const { phone } = await launchOnProfile();
    setAirplaneMode(phone, true);

    await pressButton('Forgot your PIN?');

    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });
});

describe('a pending reset', () => {
  test('shows its countdown at sign-in', async () => {
    const user = await createUser();
    await runAction('startPinReset', user);

    await launchOnSignInPin(user);

    expect(await screen.findByText(COUNTDOWN_NOTICE)).toBeOnTheScreen();
  });

  test('that started after the SMS code shows after a restart', async () => {
    const user = await createUser();
    const { restartApp } = await launchOnSignInPin(user);
    await screen.findByText('Welcome back');
    await runAction('startPinReset', user);

    await restartApp();

    expect(await screen.findByText(COUNTDOWN_NOTICE)).toBeOnTheScreen();
  });

  test('from another phone shows on Home', async () => {
    const user = await createUser();
    await launchApp({ user });

    await runAction('startPinReset', user);

    expect(await screen.findByText(COUNTDOWN_NOTICE)).toBeOnTheScreen();
  });

  test('is cancelled from Home with the old PIN', async () => {
    const user = await createUser();
    await runAction('startPinReset', user);
    await launchApp({ user });

    await pressButton('Cancel it');
    await enterPin(user.pin);
    await pressButton('Done');

    expect(screen.queryByText(COUNTDOWN_NOTICE)).toBeNull();
    expect((await getStoredUser(user)).pinResetEffectiveAt).toBeNull();
  });
});

describe('after the SMS code', () => {
  test('a lock shows before any PIN is entered', async () => {
    const user = await createUser();
    await submitWrongPins(user, 3);

    await launchOnSignInPin(user);

    expect(await screen.findByText('Wallet locked')).toBeOnTheScreen();
  });

  test('a suspended account is explained', async () => {
    const user = await createUser();
    await runAction('freezeWallet', { msisdn: user.msisdn });

    await launchOnSignInPin(user);

    expect(await screen.findByText('Account suspended')).toBeOnTheScreen();
  });
});
