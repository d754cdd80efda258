import { screen, waitFor } from '@testing-library/react-native';

import {
  enterNewPin,
  getStoredUser,
  launchOnProfile,
  turnOnBiometrics,
} from '../support/account-steps';
import { createUser, runAction } from '../support/app';
import { network } from '../support/network';
import { enterPin, pressButton, setAirplaneMode, startSend, typeText } from '../support/user-steps';

function launchWithBiometrics() {
  return launchOnProfile({ userOptions: { walletXof: 5000 }, phoneState: { hasBiometrics: true } });
}

async function selectFrench() {
  await pressButton(/^Language/);
  await pressButton('Français', 'radio');
}

async function changePin(oldPin, newPin) {
  await pressButton('Change my PIN');
  await enterPin(oldPin);
  await enterNewPin(newPin);
}

describe('personal information', () => {
  test('a new name shows on Home', async () => {
    await launchOnProfile({ userOptions: { name: 'Aminata Koné' } });

    await pressButton('Personal information');
    await pressButton('Edit my name');
    await typeText('Name', ' Mimi ');
    await pressButton('Save');
    await screen.findByRole('button', { name: 'Edit my name' });
    await screen.findByText('Mimi');
    await pressButton('Back');
    await pressButton('Back');

    expect(await screen.findByText('Hello Mimi')).toBeOnTheScreen();
  });

  test('an empty name is refused', async () => {
    await launchOnProfile();

    await pressButton('Personal information');
    await pressButton('Edit my name');
    await typeText('Name', ' ');
    await pressButton('Save');

    expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
  });
});

describe('language', () => {
  test('a language applies at once while offline', async () => {
    const { phone } = await launchOnProfile();
    setAirplaneMode(phone, true);

    await selectFrench();

    expect(screen.getByText('Informations personnelles')).toBeOnTheScreen();
  });

  test('the next SMS uses the selected language', async () => {
    const { user } = await launchOnProfile();

    await selectFrench();
    await waitFor(async () => expect((await getStoredUser(user)).language).toBe('fr'));
    await runAction('startPinReset', user);

    expect((await runAction('listSms', user)).at(-1).text).toMatch(/code secret/);
  });

  test('a language selected offline reaches the server after a restart and a reconnection', async () => {
    const { user, phone, restartApp } = await launchOnProfile();
    setAirplaneMode(phone, true);
    await selectFrench();
    await restartApp();
    await screen.findByRole('button', { name: 'Profil' });

    setAirplaneMode(phone, false);

    await waitFor(async () => expect((await getStoredUser(user)).language).toBe('fr'));
  });
});

describe('biometrics', () => {
  async function payWithBiometrics() {
    await pressButton('Back');
    await startSend(await createUser({ name: 'Koffi Yao' }), '1000');
    await pressButton('Continue');
    await pressButton('Use biometrics');
  }

  test('turning them on lets a payment go without the PIN', async () => {
    const { user } = await launchWithBiometrics();
    await turnOnBiometrics(user);

    await payWithBiometrics();

    expect(await screen.findByText('Sent to Koffi Yao')).toBeOnTheScreen();
  });

  test('turning them off deletes and revokes the device credential', async () => {
    const { user, phone } = await launchWithBiometrics();
    await turnOnBiometrics(user);

    await pressButton(/^Biometrics/, 'switch');

    await waitFor(async () => expect((await getStoredUser(user)).biometricsEnabled).toBe(false));
    expect(phone.deviceCredential).toBeNull();
  });

  test('a changed enrolment falls back to the PIN', async () => {
    const { user, phone } = await launchWithBiometrics();
    await turnOnBiometrics(user);
    phone.deviceCredential = null;

    await payWithBiometrics();
    await screen.findByText('Biometrics are no longer set up. Enter your PIN.');
    await enterPin(user.pin);

    expect(await screen.findByText('Sent to Koffi Yao')).toBeOnTheScreen();
  });

  test('a phone without enrolment has an explanation instead of the switch', async () => {
    await launchOnProfile();

    await screen.findByText('No fingerprint or face is set up on this phone.');

    expect(screen.queryByRole('switch')).toBeNull();
  });
});

describe('PIN change', () => {
  test('the new PIN is accepted afterwards', async () => {
    const { user } = await launchOnProfile();

    await changePin(user.pin, '9731');
    await screen.findByText('PIN changed');

    const call = { name: 'verifyPin', userId: user.id, data: { pin: '9731' } };
    await expect(runAction('callFunction', call)).resolves.toHaveProperty('token');
  });

  test('three wrong old PINs lock the wallet', async () => {
    await launchOnProfile();

    await pressButton('Change my PIN');
    await enterPin('0000');
    await screen.findByText('Wrong PIN. 2 attempts left.');
    await enterPin('0000');
    await screen.findByText('Wrong PIN. 1 attempt left.');
    await enterPin('0000');

    expect(await screen.findByText('Wallet locked')).toBeOnTheScreen();
  });

  test('the current PIN is refused as the new one', async () => {
    const { user } = await launchOnProfile();

    await changePin(user.pin, user.pin);

    expect(await screen.findByText(/^Choose a PIN that differs/)).toBeOnTheScreen();
  });

  test('a retry after a lost reply succeeds', async () => {
    const { user } = await launchOnProfile();
    network.faults.changePin = 'dropReply';
    await changePin(user.pin, '9731');
    await screen.findByText('Change not confirmed');
    network.faults = {};

    await pressButton('Try again');

    expect(await screen.findByText('PIN changed')).toBeOnTheScreen();
  });

  test('it deletes the device credential', async () => {
    const { user, phone } = await launchWithBiometrics();
    await turnOnBiometrics(user);

    await changePin(user.pin, '9731');
    await screen.findByText('Turn biometrics back on');

    expect(phone.deviceCredential).toBeNull();
  });
});

describe('help and privacy', () => {
  test('a question opens its answer', async () => {
    await launchOnProfile();

    await pressButton('Help and support');
    await pressButton('What are the fees and limits?');

    expect(screen.getByText(/up to 1,500,000 F a day/)).toBeOnTheScreen();
  });

  test('the support link opens the group', async () => {
    const { phone } = await launchOnProfile();

    await pressButton('Help and support');
    await pressButton('Open the support group');

    expect(phone.openedUrls).toEqual(['https://chat.example/tama-assistance']);
  });

  test('the support link can be copied when no app opens it', async () => {
    const { phone } = await launchOnProfile({ phoneState: { canOpenUrls: false } });

    await pressButton('Help and support');
    await pressButton('Open the support group');
    await pressButton('Copy');

    expect(phone.clipboardText).toBe('https://chat.example/tama-assistance');
  });

  test('the privacy page says why the location is used', async () => {
    await launchOnProfile();

    await pressButton('Privacy');

    expect(screen.getByText(/^To list nearby stations and billers first/)).toBeOnTheScreen();
  });
});
