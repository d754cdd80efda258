import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createUser, getWalletBalance, launchApp, runAction } from '../support/app';
import { network } from '../support/network';
import { enterPin, pressButton, sendMoney, startSend } from '../support/user-steps';

/** Launches a wallet of 5,000 F whose calls to `transfer` meet `fault`. */
async function launchWithFault(fault, options) {
  const [user, recipient] = await Promise.all([
    createUser({ walletXof: 5000 }),
    createUser({ name: 'Koffi Yao' }),
  ]);
  network.faults.transfer = fault;
  return { user, recipient, ...(await launchApp({ user, ...options })) };
}

function readIntentIds(phone) {
  return Object.keys(JSON.parse(phone.storage.getItem('session.json')).state.intents);
}

test('a PIN entered twice before the screen updates debits once', async () => {
  const { user, recipient } = await launchWithFault(null);
  await startSend(recipient, '2000');
  await pressButton('Continue');
  await screen.findByText('Enter your PIN');
  const keys = Array.from(user.pin + user.pin, (digit) => screen.getByLabelText(digit));

  act(() => keys.forEach((key) => fireEvent.press(key)));

  await screen.findByText('Sent to Koffi Yao');
  expect(await getWalletBalance(user)).toBe(2980);
});

test('a payment with no reply before the timeout finds its receipt by polling', async () => {
  const { user, recipient } = await launchWithFault('hangReply', {
    durations: { paymentTimeoutMs: 1500 },
  });

  await sendMoney(recipient, '2000', user.pin);

  await screen.findByText('Sent to Koffi Yao');
  expect(await getWalletBalance(user)).toBe(2980);
});

test('a retry of a request that never arrived debits once', async () => {
  const { user, recipient } = await launchWithFault('dropRequest');
  await sendMoney(recipient, '2000', user.pin);
  await screen.findByText('Payment not received');
  network.faults = {};

  await pressButton('Try again');
  await enterPin(user.pin);

  await screen.findByText('Sent to Koffi Yao');
  expect(await getWalletBalance(user)).toBe(2980);
});

test('a refused retry of an unconfirmed payment does not say that nothing was charged', async () => {
  const { user, recipient } = await launchWithFault('dropRequest');
  await sendMoney(recipient, '2000', user.pin);
  await pressButton('Try again');
  network.faults = {};
  await runAction('setDocument', { path: `balances/${user.id}`, data: { isFrozen: true } });

  await enterPin(user.pin);

  await screen.findByText(/^Your account is suspended/);
  expect(screen.queryByText(/Nothing was charged/)).toBeNull();
});

test('the same payment entered again after giving up keeps its request id', async () => {
  const { user, recipient, phone } = await launchWithFault('dropRequest');
  await sendMoney(recipient, '2000', user.pin);
  await pressButton('Give up');
  const firstIds = readIntentIds(phone);

  await sendMoney(recipient, '2000', user.pin);

  await screen.findByText('Payment not received');
  expect(readIntentIds(phone)).toEqual(firstIds);
});

test('an app killed in mid-payment shows the outcome at the next start', async () => {
  const { user, recipient, restartApp } = await launchWithFault('hangReply');
  await sendMoney(recipient, '2000', user.pin);
  await waitFor(async () => expect(await getWalletBalance(recipient)).toBe(2000));

  await restartApp();

  expect(await screen.findByText('Sent to Koffi Yao')).toBeOnTheScreen();
  expect(await getWalletBalance(user)).toBe(2980);
});

test('the stored intent of a payment in flight holds no PIN', async () => {
  const { user, recipient, phone } = await launchWithFault('hangRequest');

  await sendMoney(recipient, '2000', user.pin);

  await waitFor(() => expect(readIntentIds(phone)).toHaveLength(1));
  expect(phone.storage.getItem('session.json')).not.toContain(`"${user.pin}"`);
});

test('the lock countdown survives a restart', async () => {
  const { recipient, restartApp } = await launchWithFault(null);
  await sendMoney(recipient, '2000', '0000');
  await enterPin('0000');
  await enterPin('0000');
  await screen.findByText('Wallet locked');

  await restartApp();

  expect(await screen.findByText(/^Wallet locked for 29:\d\d$/)).toBeOnTheScreen();
});
