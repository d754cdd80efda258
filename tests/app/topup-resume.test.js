import { screen } from '@testing-library/react-native';

import { createUser, getWalletBalance, launchApp } from '../support/app';
import { submitHostedPage } from '../support/checkout-steps';
import { enterPin, openTab, pressButton } from '../support/user-steps';

/** Starts buying a 5,000 F ticket with 3,000 F, and accepts the offer to top up. */
async function suspendTicketPurchase() {
  const user = await createUser({ walletXof: 3000 });
  await launchApp({ user });
  await openTab('Marketplace');
  await pressButton(/^Events/);
  await pressButton(/Lagunes|Lagoon/);
  await pressButton(/^Buy · 5,000/);
  await pressButton(/^Top up 2,000/);
  await screen.findByText('Add 2,000 F to finish your payment.');
  return user;
}

async function topUpSuggestedAmount(decision) {
  await pressButton(/^Banque Akwaba/);
  await pressButton(/^Deposit 2,000/);
  await pressButton(/^Confirm/);
  await submitHostedPage(decision);
}

test('the receipt of a top-up resumes the purchase that was short', async () => {
  const user = await suspendTicketPurchase();
  await topUpSuggestedAmount('approve');

  await pressButton(/^Continue with/);
  await enterPin(user.pin);

  await screen.findByLabelText('Amount: 5,000 F');
  expect(await getWalletBalance(user)).toBe(0);
});

test('the purchase still waits after a declined top-up is tried again', async () => {
  await suspendTicketPurchase();
  await topUpSuggestedAmount('decline');

  await pressButton('Try again');
  await topUpSuggestedAmount('approve');

  expect(await screen.findByRole('button', { name: /^Continue with/ })).toBeOnTheScreen();
});

test('a purchase that is paid by card instead is not offered again', async () => {
  await suspendTicketPurchase();
  await pressButton('Back');

  await pressButton(/^Buy · 5,000/);
  await pressButton('Card');
  await pressButton(/^Confirm/);
  await submitHostedPage('approve');

  await screen.findByText('Succeeded');
  expect(screen.queryByRole('button', { name: /^Continue with/ })).toBeNull();
});
