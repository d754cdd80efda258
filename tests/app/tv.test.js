import { render, screen } from '@testing-library/react-native';

import { createFakeBilling } from '../../dev/billing.fake';
import FakeBillingSwitch from '../../dev/fake-billing-switch';
import { createUser, getWalletBalance, launchApp, runAction } from '../support/app';
import { launchShopper, openMarketplaceArea } from '../support/content-steps';
import { enterPin, pressButton, setAirplaneMode } from '../support/user-steps';

/** Opens TV and VOD for a user who bought 30 days of Tama TV Essential `ageDays` ago. */
async function openTvAsSubscriber(ageDays) {
  const user = await createUser({ walletXof: 20_000 });
  await runAction('subscribeTv', { userId: user.id, ageDays });
  const app = await launchApp({ user });
  await openMarketplaceArea('TV & VOD');
  return { user, ...app };
}

async function subscribeToSport() {
  await openMarketplaceArea('TV & VOD');
  await pressButton(/^Tama TV Sport/);
  await pressButton(/^Subscribe · 2,000/);
}

test('TV and VOD offers the TV service, VOD plans and streaming e-cards', async () => {
  await launchShopper();

  await openMarketplaceArea('TV & VOD');

  expect(await screen.findByLabelText('Tama TV Family, 7,500 F, 30 days')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Series Night, 300 F, 1 day')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Kora Son, From 1,500 F')).toBeOnTheScreen();
});

test('subscribing pays from the wallet and shows the active subscription', async () => {
  const { user } = await launchShopper();

  await subscribeToSport();
  await enterPin(user.pin);
  await pressButton('See TV & VOD');

  expect(await screen.findByText('7 days left')).toBeOnTheScreen();
  expect(await getWalletBalance(user)).toBe(18_000);
});

test('an early renewal adds to the days left', async () => {
  const { user } = await openTvAsSubscriber(12);

  await pressButton('Renew Tama TV Essential');
  await pressButton(/^Renew · 3,000/);
  await enterPin(user.pin);
  await pressButton('See TV & VOD');

  expect(await screen.findByText('48 days left')).toBeOnTheScreen();
});

test('a subscription past its end date shows as lapsed', async () => {
  await openTvAsSubscriber(40);

  expect(await screen.findByText('Lapsed')).toBeOnTheScreen();
});

test('restoring finds a subscription that was bought on another phone', async () => {
  const { user } = await launchShopper();
  await openMarketplaceArea('TV & VOD');
  await screen.findByText('Live TV');
  await runAction('subscribeTv', { userId: user.id });

  await pressButton('Restore my subscriptions');

  expect(await screen.findByText('1 active subscription restored.')).toBeOnTheScreen();
  expect(screen.getByText('30 days left')).toBeOnTheScreen();
});

test('offline after a restart, a subscription is readable and cannot be renewed', async () => {
  const { phone, restartApp } = await openTvAsSubscriber(12);
  await screen.findByRole('button', { name: 'Renew Tama TV Essential' });

  setAirplaneMode(phone, true);
  await restartApp();
  await openMarketplaceArea('TV & VOD');
  expect(await screen.findByText('18 days left')).toBeOnTheScreen();
  await pressButton('Renew Tama TV Essential');

  expect(await screen.findByRole('button', { name: 'Renew · 3,000 F' })).toBeDisabled();
});

test.each([
  ['approve', 'Subscription confirmed'],
  ['decline', 'The payment was declined.'],
  ['hang', 'No need to start again.'],
])('with the fake Billing in mode %s, the plan says "%s"', async (mode, expectedText) => {
  const { createBilling, setMode } = createFakeBilling();
  setMode(mode);
  await launchShopper({ extraServices: { createBilling }, durations: { paymentTimeoutMs: 50 } });

  await subscribeToSport();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('the on-screen switch selects the next mode of the fake Billing', async () => {
  const fakeBilling = createFakeBilling();
  render(<FakeBillingSwitch fakeBilling={fakeBilling} />);

  await pressButton('Billing: approve');

  expect(fakeBilling.modeStore.getState().mode).toBe('decline');
});
