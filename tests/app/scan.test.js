import { createPaymentQr } from '@tama/functions/domain/payment-qr';
import { act, screen } from '@testing-library/react-native';

import { setAppState } from '../support/account-steps';
import { createUser, getWalletBalance, runAction } from '../support/app';
import { network } from '../support/network';
import { enterPin, pressButton, typeText } from '../support/user-steps';
import { launchScanner, scanCode, waitForCamera } from '../support/wallet-steps';

let payloads;
beforeEach(async () => {
  payloads = await runAction('getSampleQrPayloads');
});

function countLookups() {
  return network.calledFunctions.filter((name) => name === 'lookUpMerchant').length;
}

test('five scan events at once open one payment', async () => {
  const { phone } = await launchScanner();
  await waitForCamera(phone);

  act(() => Array(5).fill(payloads.withAmount).forEach(phone.scanner.onScan));

  expect(await screen.findAllByText('Confirm the payment')).toHaveLength(1);
  expect(countLookups()).toBe(1);
});

test('a code without an amount asks for one', async () => {
  const { user, phone } = await launchScanner();

  await scanCode(phone, payloads.withoutAmount);
  await typeText('Amount in francs', '75');
  await pressButton('Continue');
  await enterPin(user.pin);

  await screen.findByText('Paid to Supérette Belle Lagune');
  expect(await getWalletBalance(user)).toBe(49_925);
});

test.each([
  ['damaged', 'This QR code is damaged. Ask for the merchant code instead.'],
  ['otherCurrency', 'This QR code is not in CFA francs.'],
  ['url', 'This is not a payment QR code.'],
  ['unknownMerchant', 'No Tama merchant has this code. Check it with the merchant.'],
])('the %s code gets its own message, and scanning resumes', async (name, message) => {
  const { phone } = await launchScanner();

  await scanCode(phone, payloads[name]);
  await screen.findByText(message);
  await scanCode(phone, payloads.withAmount);

  expect(await screen.findByText('Maquis du Plateau')).toBeOnTheScreen();
});

test('a code that stays in view does not reopen the sheet that the user closed', async () => {
  const { phone } = await launchScanner();
  await scanCode(phone, payloads.withAmount);
  await pressButton('Close');
  await screen.findByText('You have not paid Maquis du Plateau.');

  await scanCode(phone, payloads.withAmount);

  expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
  expect(countLookups()).toBe(1);
});

test('a lookup that the network lost can be tried again', async () => {
  const { phone } = await launchScanner();
  network.faults.lookUpMerchant = 'dropRequest';
  await scanCode(phone, payloads.withAmount);
  await screen.findByText('No connection. Check your network and try again.');

  network.faults = {};
  await pressButton('Try again');

  expect(await screen.findByText('Maquis du Plateau')).toBeOnTheScreen();
});

test('a dynamic code that the user has paid offers its receipt instead of a payment', async () => {
  const { user, phone } = await launchScanner();
  const data = { qrPayload: payloads.dynamic, amountXof: 2500, expectedTotalXof: 2500 };
  await runAction('makePayment', { name: 'payMerchant', userId: user.id, data });

  await scanCode(phone, payloads.dynamic);
  await screen.findByText('This QR code has already been paid.');
  await pressButton('Receipt');

  expect(await screen.findByText('Paid to Maquis du Plateau')).toBeOnTheScreen();
});

test('a code above the balance offers a top-up instead of the PIN', async () => {
  const { phone } = await launchScanner();

  await scanCode(phone, await runAction('createMerchantQr', { amountXof: 52_000 }));

  expect(await screen.findByText('Top up 2,000 F')).toBeOnTheScreen();
  expect(screen.queryByText('Enter your PIN')).toBeNull();
});

test('a personal code opens a send with its amount', async () => {
  const { paymentAlias } = await createUser({ name: 'Koffi Yao' });
  const { phone } = await launchScanner();

  const code = { payeeType: 'person', payeeId: paymentAlias, amountXof: 2000 };
  await scanCode(phone, createPaymentQr(code));

  expect(await screen.findByText('Koffi Yao')).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount in francs')).toHaveDisplayValue('2,000');
});

test('the typed merchant code pays the merchant', async () => {
  const { user } = await launchScanner();

  await pressButton('Enter the merchant code');
  await typeText('Merchant code', '100 203');
  await pressButton('Continue');
  await typeText('Amount in francs', '750');
  await pressButton('Continue');
  await enterPin(user.pin);

  expect(await screen.findByText('Paid to Boulangerie L’Épi d’Éburnie')).toBeOnTheScreen();
});

test('the torch button lights the torch', async () => {
  const { phone } = await launchScanner();
  await waitForCamera(phone);

  await pressButton('Turn the torch on');

  expect(phone.scanner.isTorchOn).toBe(true);
});

test.each([
  ['the review sheet', (phone) => scanCode(phone, payloads.withAmount), 'Enter your PIN'],
  ['another screen', () => pressButton('Enter the merchant code'), 'Pay a merchant'],
])('the camera stops behind %s', async (_, coverScanner, expectedText) => {
  const { phone } = await launchScanner();
  await waitForCamera(phone);

  await coverScanner(phone);
  await screen.findByText(expectedText);

  expect(phone.scanner).toBeNull();
});

test('a permission granted in Settings starts the camera on return', async () => {
  const { phone } = await launchScanner({ acceptsCameraPrompt: false });
  await pressButton('Settings');
  expect(phone.openedUrls).toEqual(['app-settings:']);

  setAppState('background');
  phone.hasCameraPermission = true;
  setAppState('active');

  expect(await screen.findByText('Point at the merchant’s QR code')).toBeOnTheScreen();
});

test('a camera that does not start leaves the merchant code field', async () => {
  const { phone } = await launchScanner();
  await waitForCamera(phone);

  act(() => phone.scanner.onError());

  expect(await screen.findByLabelText('Merchant code')).toBeOnTheScreen();
});
