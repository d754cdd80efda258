import { screen, waitFor } from '@testing-library/react-native';

import {
  getStoredUser,
  launchOnProfile,
  setAppState,
  signOut,
  turnOnBiometrics,
} from '../support/account-steps';
import { createUser, launchApp, runAction } from '../support/app';
import {
  enterPin,
  enterSmsCode,
  openTab,
  pressButton,
  setAirplaneMode,
  typeText,
} from '../support/user-steps';

async function launchWithDeviceCredential() {
  const app = await launchOnProfile({ phoneState: { hasBiometrics: true } });
  await turnOnBiometrics(app.user);
  return app;
}

function readStoredText(phone) {
  return [...phone.storage.items.values(), ...phone.secureItems.values()].join('\n');
}

async function launchWithVisibleBalance() {
  const user = await createUser({ walletXof: 5000 });
  const app = await launchApp({ user });
  await pressButton('Show the wallet balance');
  await screen.findByText('5,000 F');
  return { user, ...app };
}

// Firebase Auth revokes only the sessions that began in an earlier second.
async function revokeSessions(user) {
  const startSecond = Math.floor(Date.now() / 1000);
  await waitFor(() => expect(Math.floor(Date.now() / 1000)).toBeGreaterThan(startSecond));
  await runAction('revokeSessions', { userId: user.id });
}

describe('sign-out', () => {
  test.each([
    ['online', false],
    ['offline', true],
  ])('%s, it deletes the session, the cache and the device credential', async (_, isOffline) => {
    const { user, phone } = await launchWithDeviceCredential();
    expect(readStoredText(phone)).toContain(user.id);
    setAirplaneMode(phone, isOffline);

    await signOut();

    await waitFor(() => expect(phone.secureItems.size).toBe(0));
    expect(phone.deviceCredential).toBeNull();
    expect(readStoredText(phone)).not.toContain(user.id);
    expect(readStoredText(phone)).not.toContain(user.msisdn);
  });

  test('online, it revokes the device credential on the server', async () => {
    const { user } = await launchWithDeviceCredential();

    await signOut();

    expect((await getStoredUser(user)).biometricsEnabled).toBe(false);
  });

  test('it deletes the cart', async () => {
    const { phone } = await launchApp({ user: await createUser() });
    await openTab('Marketplace');
    await pressButton('Store');
    await pressButton(/Kora X5 5G/);
    await pressButton('Add to cart');
    expect(readStoredText(phone)).toContain('"cart"');
    await pressButton('Back');
    await pressButton('Back');
    await pressButton('Profile');

    await signOut();

    expect(readStoredText(phone)).not.toContain('"cart"');
  });

  test('the next user of the phone sees nothing of the first', async () => {
    const firstUser = await createUser({ name: 'Aminata Koné', walletXof: 5000 });
    const recipient = await createUser({ name: 'Koffi Yao' });
    await runAction('sendMoney', { sender: firstUser, recipient, amountXof: 1000 });
    const secondUser = await createUser({ name: 'Serge Bamba' });
    const { phone } = await launchApp({ user: firstUser });
    await openTab('Wallet');
    await screen.findByText('Koffi Yao');
    await pressButton('Show the wallet balance');
    await pressButton('Profile');
    await signOut();

    await typeText('Your mobile number', secondUser.msisdn);
    await pressButton('Get the code');
    await enterSmsCode(secondUser.msisdn);
    await enterPin(secondUser.pin);
    await openTab('Wallet');

    expect(screen.queryByText(/Aminata|Koffi|3,990/, { includeHiddenElements: true })).toBeNull();
    expect(await screen.findByText('No transactions yet')).toBeOnTheScreen();
    expect(readStoredText(phone)).not.toMatch(/Aminata|Koffi/);
  });
});

describe('a revoked session', () => {
  test('returns to sign-in at the next request', async () => {
    const { user } = await launchOnProfile();
    await pressButton('Change my PIN');
    await revokeSessions(user);

    await enterPin(user.pin);

    expect(await screen.findByLabelText('Your mobile number')).toBeOnTheScreen();
    expect(screen.getByText('Your session has ended. Sign in again.')).toBeOnTheScreen();
  });

  test('returns to sign-in when the app comes to the foreground', async () => {
    const { user } = await launchWithVisibleBalance();
    setAppState('background');
    await revokeSessions(user);

    setAppState('active');

    expect(await screen.findByLabelText('Your mobile number')).toBeOnTheScreen();
  });

  test('loses its cache at the next start', async () => {
    const { user, phone, restartApp } = await launchWithVisibleBalance();
    await revokeSessions(user);

    await restartApp();
    await screen.findByLabelText('Your mobile number');

    expect(phone.storage.getItem('cache.json')).toBeNull();
  });
});

test.each(['background', 'inactive'])(
  'the wallet balance hides when the app is %s',
  async (appState) => {
    await launchWithVisibleBalance();

    setAppState(appState);

    expect(screen.queryByText('5,000 F')).toBeNull();
    expect(screen.getByRole('button', { name: 'Show the wallet balance' })).toBeOnTheScreen();
  },
);
