import { screen } from '@testing-library/react-native';

import { createUser, getWalletBalance, launchApp, listDocuments } from '../support/app';
import { findHostedPage, navigateHostedPage, submitHostedPage } from '../support/checkout-steps';
import { openTab, pressButton, typeText } from '../support/user-steps';

async function openFinancialServices() {
  const user = await createUser();
  await launchApp({ user });
  await openTab('Wallet');
  await pressButton('Bank');
  return user;
}

async function startTopup() {
  const user = await openFinancialServices();
  await pressButton(/^Banque Akwaba/);
  await typeText('Amount in francs', '5000');
  await pressButton(/^Deposit 5,000/);
  await pressButton(/^Confirm/);
  return user;
}

test('an authorized top-up credits the wallet and opens its receipt', async () => {
  const user = await startTopup();

  await submitHostedPage('approve');

  expect(await screen.findByText('Wallet topped up')).toBeOnTheScreen();
  expect(await getWalletBalance(user)).toBe(5000);
});

test('going back from the page cancels the top-up on the server', async () => {
  const user = await startTopup();
  await findHostedPage();

  await pressButton('Back');

  expect(await screen.findByText('You cancelled this payment.')).toBeOnTheScreen();
  const [transaction] = await listDocuments('transactions', user);
  expect(transaction.failureReason).toBe('CHECKOUT_CANCELLED');
});

test('the return URL without an authorization leaves the top-up pending', async () => {
  const user = await startTopup();
  const page = await findHostedPage();

  navigateHostedPage(page, `${page.url}/return?status=paid`);

  expect(await screen.findByText('Authorisation needed')).toBeOnTheScreen();
  expect(await getWalletBalance(user)).toBe(0);
});
