import { screen } from '@testing-library/react-native';

import { createUser, getWalletBalance, launchApp, runAction } from '../support/app';
import { enterPin, pressButton, typeText } from '../support/user-steps';
import { launchFundedApp, lookUpInvoice } from '../support/wallet-steps';

/** Starts the app and issues a fiber invoice of 25,000 F. */
async function launchWithInvoice() {
  const { invoiceId } = await runAction('createInvoice', { service: 'fiber', totalXof: 25_000 });
  const { user } = await launchFundedApp();
  const payElsewhere = (amountXof) =>
    runAction('payInvoice', { userId: user.id, invoiceId, amountXof });
  return { user, invoiceId, payElsewhere };
}

test('spaces, dashes and letter case in the ID do not matter', async () => {
  await launchFundedApp();

  await lookUpInvoice('fb-2036 5512');

  expect(await screen.findByLabelText('Invoice ID: FB20365512')).toBeOnTheScreen();
});

test('a full payment debits the amount due and opens the receipt', async () => {
  const { user, invoiceId } = await launchWithInvoice();

  await lookUpInvoice(invoiceId);
  await pressButton(/^Pay 25,000/);
  await enterPin(user.pin);

  await screen.findByText('Invoice paid');
  expect(await getWalletBalance(user)).toBe(25_000);
});

test('the receipt of a partial payment shows what is left', async () => {
  const { user, invoiceId } = await launchWithInvoice();

  await lookUpInvoice(invoiceId);
  await pressButton('Pay part of it');
  await typeText('Amount in francs', '10000');
  await pressButton('Continue');
  await enterPin(user.pin);

  await screen.findByText('Invoice partly paid');
  expect(screen.getByLabelText('Left to pay: 15,000 F')).toBeOnTheScreen();
});

test('an amount above what is due cannot be submitted', async () => {
  const { invoiceId } = await launchWithInvoice();

  await lookUpInvoice(invoiceId);
  await pressButton('Pay part of it');
  await typeText('Amount in francs', '25001');

  expect(screen.getByText('Only 25,000 F is left to pay on this invoice.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('a payment made since the lookup is reported, and nothing more is charged', async () => {
  const { user, invoiceId, payElsewhere } = await launchWithInvoice();
  await lookUpInvoice(invoiceId);
  await pressButton(/^Pay 25,000/);

  await payElsewhere(20_000);
  await enterPin(user.pin);

  expect(await screen.findByText('Only 5,000 F is left to pay on this invoice.')).toBeOnTheScreen();
  expect(await getWalletBalance(user)).toBe(30_000);
});

test('a paid invoice shows "Nothing due" and no payment', async () => {
  await launchFundedApp();

  await lookUpInvoice('FB20365512');

  expect(await screen.findByText('Nothing due')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Pay / })).toBeNull();
});

test('an invoice whose payment is pending cannot be paid again', async () => {
  const { invoiceId, payElsewhere } = await launchWithInvoice();
  await runAction('setGatewayMode', { gateway: 'money', mode: 'defer' });
  await payElsewhere(25_000);

  await lookUpInvoice(invoiceId);

  expect(await screen.findByText('Payment in progress')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Pay / })).toBeNull();
});

test('a user with no wallet is told how to open one', async () => {
  await launchApp({ user: await createUser({ name: null }) });

  await pressButton('Home bills');

  expect(await screen.findByText('Register your SIM card')).toBeOnTheScreen();
});
