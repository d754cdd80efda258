import { parsePaymentQr } from '@tama/functions/domain/payment-qr';
import { screen } from '@testing-library/react-native';

import QrCode from '../../src/components/qr-code';
import { createUser, launchApp } from '../support/app';
import { openTab, pressButton, setAirplaneMode, typeText } from '../support/user-steps';

async function openReceive() {
  await openTab('Wallet');
  await pressButton('Receive');
  await screen.findByLabelText('My personal QR code');
}

function parseShownCode() {
  return parsePaymentQr(screen.UNSAFE_getByType(QrCode).props.value);
}

async function setCodeAmount(amountText) {
  await pressButton('Add an amount');
  await typeText('Amount in francs', amountText);
  await pressButton('Show the code');
}

test('the personal code is shown after an offline restart', async () => {
  const user = await createUser();
  const { phone, restartApp } = await launchApp({ user });
  await openReceive();

  setAirplaneMode(phone, true);
  await restartApp();
  await openReceive();

  expect(parseShownCode()).toMatchObject({
    payeeType: 'person',
    payeeId: user.paymentAlias,
    amountXof: null,
  });
});

test('the personal code carries the amount that the user adds', async () => {
  await launchApp({ user: await createUser() });
  await openReceive();

  await setCodeAmount('7500');
  await screen.findByRole('button', { name: 'Change the amount' });

  expect(parseShownCode().amountXof).toBe(7500);
});

test('the personal code refuses an amount below the minimum', async () => {
  await launchApp({ user: await createUser() });
  await openReceive();

  await setCodeAmount('99');

  expect(await screen.findByText('The minimum is 100 F.')).toBeOnTheScreen();
});

test('the personal code is shared as an image', async () => {
  const { phone } = await launchApp({ user: await createUser() });
  await openReceive();

  await pressButton('Share my code');

  expect(phone.sharedItems).toEqual([{ type: 'image', title: 'My Tama code' }]);
});

test('a user without a wallet is told how to open one', async () => {
  await launchApp({ user: await createUser({ name: null }) });

  await pressButton('Search');
  await typeText('Service, bill, pass or name', 'receive');
  await pressButton('My QR code');

  expect(await screen.findByText('Register your SIM card')).toBeOnTheScreen();
});
