import { screen, waitFor } from '@testing-library/react-native';

import { createUser, launchApp, runAction } from '../support/app';
import { network } from '../support/network';
import { openTab, pressButton, setAirplaneMode } from '../support/user-steps';

/** Launches a wallet of 5,000 F and waits until its balance is cached. */
async function launchWithCachedBalance() {
  const user = await createUser({ walletXof: 5000 });
  const app = await launchApp({ user });
  await pressButton('Show the wallet balance');
  await screen.findByText('5,000 F');
  return { user, ...app };
}

test('the wallet balance is hidden again after a restart', async () => {
  const { restartApp } = await launchWithCachedBalance();

  await restartApp();

  await screen.findByRole('button', { name: 'Show the wallet balance' });
  expect(screen.queryByText('5,000 F')).not.toBeOnTheScreen();
});

test('a connected phone that cannot reach the server is offline', async () => {
  const { restartApp } = await launchWithCachedBalance();
  network.isReachable = false;

  await restartApp();

  expect(await screen.findByText('You are offline.')).toBeOnTheScreen();
});

test('Send is enabled again when the server becomes reachable', async () => {
  const { restartApp } = await launchWithCachedBalance();
  network.isReachable = false;
  await restartApp();
  await screen.findByText('You are offline.');

  network.isReachable = true;

  await waitFor(() => expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled());
});

test('a credit received in airplane mode shows when the connection returns', async () => {
  const { user, phone, restartApp } = await launchWithCachedBalance();
  setAirplaneMode(phone, true);
  await restartApp();
  await pressButton('Show the wallet balance');
  await runAction('fundWallet', { userId: user.id, amountXof: 1000 });

  setAirplaneMode(phone, false);

  expect(await screen.findByText('6,000 F')).toBeOnTheScreen();
});

test('a balance that was never read shows as unknown, not as 0', async () => {
  const { phone, restartApp } = await launchWithCachedBalance();
  setAirplaneMode(phone, true);
  await restartApp(() => phone.storage.removeItem('cache.json'));

  await pressButton('Show the wallet balance');

  expect(
    screen.getByRole('button', { name: 'Wallet balance: unknown. Hide it' }),
  ).toBeOnTheScreen();
});

test('a damaged cache file is replaced from the server', async () => {
  const { phone, restartApp } = await launchWithCachedBalance();

  await restartApp(() => phone.storage.setItem('cache.json', '{"state":{"entr'));

  await pressButton('Show the wallet balance');
  expect(await screen.findByText('5,000 F')).toBeOnTheScreen();
});

test('a refused read keeps the cached balance and says "Couldn\'t refresh"', async () => {
  const { restartApp } = await launchWithCachedBalance();
  await runAction('setReadsDenied', { isDenied: true });

  await restartApp();
  await openTab('Wallet');
  await pressButton('Show the wallet balance');

  expect(await screen.findByText("Couldn't refresh")).toBeOnTheScreen();
  expect(screen.getByText('5,000 F')).toBeOnTheScreen();
  await runAction('setReadsDenied', { isDenied: false });
});
