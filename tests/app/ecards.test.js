import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import ReceiptCard from '../../src/screens/payment/receipt-card';
import { createUser, getWalletBalance, launchApp, listDocuments, runAction } from '../support/app';
import { buyGameCard, launchShopper, openMarketplaceArea } from '../support/content-steps';
import { openTab, pressButton, setAirplaneMode } from '../support/user-steps';

function readCacheEntries(phone) {
  return JSON.parse(phone.storage.getItem('cache.json')).state.entries;
}

function waitForStoredCode(phone, code) {
  return waitFor(() => {
    expect(readCacheEntries(phone).codes?.data).toContainEqual(expect.objectContaining({ code }));
  });
}

/** Gives `user` the codes CODE-1, the newest, to CODE-`codeCount`. */
function createCodes(user, codeCount) {
  const numbers = Array.from({ length: codeCount }, (_, index) => index + 1);
  const createCode = (number) =>
    runAction('setDocument', {
      path: `ecards/${user.id}_${number}`,
      data: {
        userId: user.id,
        product: 'Pixel Baobab',
        category: 'game_card',
        denominationXof: 2500,
        instructions: { fr: 'Ouvrez Compte.', en: 'Open Account.' },
        code: `CODE-${number}`,
        purchasedAt: Date.UTC(2026, 0, 1) - number,
      },
    });
  return Promise.all(numbers.map(createCode));
}

test('a category shows only its products', async () => {
  await launchShopper();
  await openMarketplaceArea('Games & e-cards');
  await screen.findByText('Savane Legends');

  fireEvent.press(screen.getByLabelText('Streaming'));

  expect(await screen.findByText('Kora Son')).toBeOnTheScreen();
  expect(screen.queryByText('Savane Legends')).toBeNull();
});

test('a denomination that is not on sale cannot be selected', async () => {
  await launchShopper();
  await openMarketplaceArea('Games & e-cards');

  await pressButton(/^Orbita Play/);

  expect(await screen.findByRole('radio', { name: /^50,000.*Sold out$/ })).toBeDisabled();
});

test('buying is disabled offline', async () => {
  const { phone } = await launchShopper();
  await openMarketplaceArea('Games & e-cards');
  await pressButton(/^Savane Legends/);

  setAirplaneMode(phone, true);

  expect(await screen.findByRole('button', { name: 'Buy · 500 F' })).toBeDisabled();
});

test('a user without a wallet is told that buying needs one', async () => {
  await launchApp({ user: await createUser({ name: null }) });
  await openMarketplaceArea('Games & e-cards');
  await pressButton(/^Savane Legends/);

  await pressButton(/^Buy · 500/);

  expect(await screen.findByText(/^You need a wallet for this/)).toBeOnTheScreen();
});

test('an approved purchase debits the denomination', async () => {
  const { user } = await launchShopper();

  await buyGameCard(user);

  expect(await screen.findByLabelText('Content: 450 gems')).toBeOnTheScreen();
  expect(await getWalletBalance(user)).toBe(18_000);
});

test('money that arrived after the balance was cached can pay', async () => {
  const user = await createUser({ walletXof: 500 });
  const { phone } = await launchApp({ user });
  await waitFor(() => expect(readCacheEntries(phone).balance?.data.walletXof).toBe(500));
  await openTab('Marketplace');
  await runAction('fundWallet', { userId: user.id, amountXof: 5000 });

  await buyGameCard(user);

  expect(await screen.findByText('Your code')).toBeOnTheScreen();
});

test('the part of the receipt that is shared has no code', async () => {
  const { user } = await launchShopper();
  await buyGameCard(user);
  await screen.findByText('Your code');

  const sharedCard = within(screen.UNSAFE_getByType(ReceiptCard));

  expect(sharedCard.queryByText('Your code')).toBeNull();
});

test('a declined purchase shows no code and charges nothing', async () => {
  const { user } = await launchShopper();
  await runAction('setGatewayMode', { gateway: 'operator', mode: 'decline' });

  await buyGameCard(user);

  expect(await screen.findByText('Payment failed')).toBeOnTheScreen();
  expect(screen.queryByText('Your code')).toBeNull();
  expect(await getWalletBalance(user)).toBe(20_000);
});

test('a hung purchase shows its code only once the operator approves it', async () => {
  const { user } = await launchShopper();
  await runAction('setGatewayMode', { gateway: 'operator', mode: 'hang' });
  await buyGameCard(user);
  await screen.findByText('Processing');
  expect(screen.queryByText('Your code')).toBeNull();

  const [transaction] = await listDocuments('transactions', user);
  await runAction('resolvePayment', { correlationId: transaction.id });

  expect(await screen.findByText('Your code')).toBeOnTheScreen();
});

test('My codes copies a code', async () => {
  const user = await createUser();
  await createCodes(user, 1);
  const { phone } = await launchApp({ user });
  await openMarketplaceArea('My codes');

  await pressButton('Copy');

  await screen.findByText('Copied');
  expect(phone.clipboardText).toBe('CODE-1');
});

test('an empty My codes leads to the e-cards', async () => {
  await launchShopper();
  await openMarketplaceArea('My codes');

  await pressButton('Browse e-cards');

  expect(await screen.findByText('Savane Legends')).toBeOnTheScreen();
});

test('codes beyond the first page are there offline, although My codes was never opened', async () => {
  const user = await createUser();
  await createCodes(user, 21);
  const { phone, restartApp } = await launchApp({ user });
  await waitForStoredCode(phone, 'CODE-1');

  setAirplaneMode(phone, true);
  await restartApp();
  await openMarketplaceArea('My codes');
  fireEvent.scroll(await screen.findByText('CODE-1'), {
    nativeEvent: {
      contentOffset: { x: 0, y: 600 },
      contentSize: { width: 360, height: 1500 },
      layoutMeasurement: { width: 360, height: 900 },
    },
  });

  expect(await screen.findByText('CODE-21')).toBeOnTheScreen();
});

test('a code that is delivered while Home is open joins the stored codes', async () => {
  const user = await createUser({ walletXof: 2000 });
  await createCodes(user, 1);
  const { phone } = await launchApp({ user });
  await waitForStoredCode(phone, 'CODE-1');

  const { details } = await runAction('buyEcard', { userId: user.id });

  await waitForStoredCode(phone, details.code);
  await waitForStoredCode(phone, 'CODE-1');
});
