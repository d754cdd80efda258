import { FlashList } from '@shopify/flash-list';
import { DAY_MS } from '@tama/functions/domain/time';
import { fireEvent, screen } from '@testing-library/react-native';

import * as firestoreQuery from '../../src/api/firestore-query';
import { createUser, launchApp, runAction } from '../support/app';
import { openTab, pressButton, setAirplaneMode } from '../support/user-steps';

// The list area of a phone, which is shorter than one page of rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 360, height: 640 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 360, height: 640 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 360, height: 62 }),
}));

afterEach(() => jest.restoreAllMocks());

function payMerchant(user, amountXof, options) {
  return runAction('payMerchant', { userId: user.id, amountXof, ...options });
}

function depositCash(user, amountXof) {
  return runAction('sendCashDeposit', { msisdn: user.msisdn, amountXof });
}

async function openHistory(user) {
  const app = await launchApp({ user });
  await openTab('Wallet');
  await pressButton('See all');
  await screen.findByRole('button', { name: 'All' });
  return app;
}

async function createUserWithPaymentAndDeposit() {
  const user = await createUser();
  await depositCash(user, 9000);
  await payMerchant(user, 1500);
  return user;
}

test('rows are grouped under their day', async () => {
  const user = await createUser({ walletXof: 9000, ageDays: 2 });
  await payMerchant(user, 700, { ageMs: DAY_MS });
  await payMerchant(user, 1500);

  await openHistory(user);

  expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
});

test('pending, failed and reversed rows each name their state', async () => {
  const user = await createUser({ walletXof: 9000 });
  const refunded = await payMerchant(user, 100);
  await runAction('refundPayment', { correlationId: refunded.id });
  await runAction('setGatewayMode', { gateway: 'money', mode: 'decline' });
  await payMerchant(user, 200);
  await runAction('setGatewayMode', { gateway: 'money', mode: 'defer' });
  await payMerchant(user, 300);

  await openHistory(user);

  expect(await screen.findByLabelText(/−100 F, Reversed$/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/−200 F, Failed$/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/−300 F, Pending$/)).toBeOnTheScreen();
});

test('a purchase by card says so on its row', async () => {
  const user = await createUser();
  await runAction('buyTickets', { userId: user.id, fundingSource: 'card' });

  await openHistory(user);

  expect(await screen.findByLabelText(/^Festival des Lagunes, By card · /)).toBeOnTheScreen();
});

test('a pass bought with airtime says so on its row', async () => {
  const user = await createUser();
  await runAction('activatePass', { user, passId: 'internet-day' });

  await openHistory(user);

  expect(await screen.findByLabelText(/^Daily Internet, With airtime · /)).toBeOnTheScreen();
});

test('purchases made in French are named in the current language', async () => {
  const user = await createUser({ language: 'fr', walletXof: 20_000 });
  const items = [{ productId: 'balafon-air', qty: 1 }];
  await runAction('activatePass', { user, passId: 'internet-day' });
  await runAction('buyTickets', { userId: user.id, eventId: 'nuit-du-zouglou' });
  await runAction('buyProducts', { userId: user.id, items });
  await runAction('setDocument', { path: `users/${user.id}`, data: { language: 'en' } });

  await openHistory({ ...user, language: 'en' });

  expect(await screen.findByText('Daily Internet')).toBeOnTheScreen();
  expect(screen.getByText('Zouglou Night')).toBeOnTheScreen();
  expect(screen.getByText('Tama Store')).toBeOnTheScreen();
});

test('a filter lists only its kinds', async () => {
  await openHistory(await createUserWithPaymentAndDeposit());

  await pressButton('Deposits');

  expect(await screen.findByText(/^Cash deposit · /)).toBeOnTheScreen();
  expect(screen.queryByText('Maquis du Plateau')).toBeNull();
});

test('each filter has its own empty state', async () => {
  const titlesByFilter = {
    All: 'No transactions yet',
    Transfers: 'No transfers yet',
    Payments: 'No shop payments yet',
    Bills: 'No bills paid yet',
    'Airtime and data': 'No airtime or data yet',
    Deposits: 'No deposits yet',
    Loans: 'No loans yet',
    'Passes and purchases': 'No passes or purchases yet',
  };
  await openHistory(await createUser());

  for (const [filter, title] of Object.entries(titlesByFilter)) {
    await pressButton(filter);
    expect(await screen.findByText(title)).toBeOnTheScreen();
  }
});

test('offline, a filter that was never read shows its part of the cached history', async () => {
  const { phone } = await openHistory(await createUserWithPaymentAndDeposit());
  await screen.findByText('Maquis du Plateau');
  setAirplaneMode(phone, true);

  await pressButton('Payments');

  expect(await screen.findByText('Maquis du Plateau')).toBeOnTheScreen();
  expect(screen.queryByText(/^Cash deposit · /)).toBeNull();
});

test('a cached row opens its receipt offline after a restart', async () => {
  const { phone, restartApp } = await openHistory(await createUserWithPaymentAndDeposit());
  await screen.findByText('Maquis du Plateau');
  setAirplaneMode(phone, true);
  await restartApp();
  await openTab('Wallet');
  await pressButton('See all');

  await pressButton(/^Maquis du Plateau/);

  expect(await screen.findByLabelText('Amount: 1,500 F')).toBeOnTheScreen();
});

describe('with 32 transactions', () => {
  let user;
  beforeAll(async () => {
    user = await createUser();
    for (let index = 1; index <= 32; index += 1) await depositCash(user, index);
  });

  test('History opens with one page and one summary document', async () => {
    await launchApp({ user });
    await openTab('Wallet');
    await screen.findByText('+32 F');
    const readSnapshot = jest.spyOn(firestoreQuery, 'readSnapshot');

    await pressButton('See all');
    await screen.findByText('See the summary');

    const lists = readSnapshot.mock.results.map(({ value }) => value).filter(Array.isArray);
    expect(new Set(lists.flat().map(({ id }) => id)).size).toBeLessThanOrEqual(16);
  });

  test('scrolling to the end loads the next page', async () => {
    await openHistory(user);
    await screen.findByText('+32 F');

    fireEvent.scroll(screen.UNSAFE_getByType(FlashList).findByType('RCTScrollView'), {
      nativeEvent: {
        contentOffset: { x: 0, y: 400 },
        contentSize: { width: 360, height: 1040 },
        layoutMeasurement: { width: 360, height: 640 },
      },
    });

    expect(await screen.findByText('+17 F')).toBeOnTheScreen();
  });
});
