import { screen, waitFor } from '@testing-library/react-native';
import Zap from 'lucide-react-native/icons/zap';

import { createFakeDevice } from '../../dev/fakes/device';
import { HISTORY_PAGE_SIZE } from '../../src/api/queries/account';
import { METER_PAYMENTS_ENTRY } from '../../src/api/queries/billers';
import { saveMeterPayments } from '../../src/screens/wallet/billers/use-meter-payments';
import { createCacheStore } from '../../src/stores/cache-store';
import { getTransactionIcon } from '../../src/utils/transaction-labels';
import { setAppState } from '../support/account-steps';
import { listDocuments, runAction } from '../support/app';
import { enterPin, openTab, pressButton, setAirplaneMode, typeText } from '../support/user-steps';
import { launchFundedApp } from '../support/wallet-steps';

const METER = { billerId: 'eburnie-prepaid', reference: '24000000017' };
const WATER_ACCOUNT = { billerId: 'eaux-lagunes', reference: '310045872' };
const YOPOUGON_POSITION = { latitude: 5.35, longitude: -4.07 };

async function launchBillers(phoneState) {
  const app = await launchFundedApp(phoneState);
  await openTab('Wallet');
  await pressButton('Bills');
  return app;
}

// FlashList recycles its cells, so their `index` gives the screen order and the tree does not.
function getCellIndex(element) {
  return element.props.index ?? getCellIndex(element.parent);
}

function listRowLabels(pattern) {
  return screen
    .getAllByLabelText(pattern)
    .sort((first, second) => getCellIndex(first) - getCellIndex(second))
    .map(({ props }) => props.accessibilityLabel);
}

async function submitMeterNumber(meterNumber) {
  await typeText('Search for a biller', 'prépayé');
  await pressButton('Éburnie Énergie Prépayé, Electricity');
  await typeText('Meter number', meterNumber);
  await pressButton('Continue');
}

async function submitAmount(amountText) {
  await typeText('Amount in francs', amountText);
  await pressButton('Continue');
}

async function buyElectricity(user, meterNumber) {
  await submitMeterNumber(meterNumber);
  await submitAmount('10000');
  await enterPin(user.pin);
  await screen.findByText('Electricity topped up');
  const [{ details }] = await listDocuments('transactions', user);
  return details.meterTokens;
}

function listShownTokens() {
  return screen
    .getAllByText(/^\d{4}( \d{4}){4}$/)
    .map(({ props }) => props.children.replaceAll(' ', ''));
}

/** Stores a page of water bills that are later than the user's only Transaction. */
async function fillHistoryPage(user) {
  const [transaction] = await listDocuments('transactions', user);
  const bills = Array.from({ length: HISTORY_PAGE_SIZE }, (_, index) => ({
    ...transaction,
    id: `${transaction.id}-${index}`,
    createdAt: transaction.createdAt + 1,
    details: { billerId: WATER_ACCOUNT.billerId },
  }));
  await Promise.all(
    bills.map((data) => runAction('setDocument', { path: `transactions/${data.id}`, data })),
  );
}

function listCachedBillerIds(phone) {
  const { history } = JSON.parse(phone.storage.getItem('cache.json')).state.entries;
  return history.data.map(({ details }) => details.billerId);
}

test('search ignores accents and case', async () => {
  await launchBillers();
  await screen.findByText('Baobab TV');

  await typeText('Search for a biller', 'SCENE ebene');

  expect(screen.getByText('Scène Ébène')).toBeOnTheScreen();
  expect(screen.queryByText('Baobab TV')).toBeNull();
});

test('with location denied, a category is in alphabetical order with É beside E', async () => {
  await launchBillers({ acceptsLocationPrompt: false });
  await pressButton('School');

  await pressButton('Sort by distance');

  await screen.findByText('Without your location, the list is in alphabetical order.');
  expect(listRowLabels(/, (Abidjan|Yamoussoukro)$/)).toEqual([
    'École Les Flamboyants, Cocody Riviera, Abidjan',
    'Institut Supérieur Akwaba, Le Plateau, Abidjan',
    'Lycée Privé du Bélier, Habitat, Yamoussoukro',
  ]);
});

test('with location allowed, the nearest station is first', async () => {
  await launchBillers({ position: YOPOUGON_POSITION });
  await pressButton('Fuel');

  await pressButton('Sort by distance');

  await screen.findByText('0.6 km');
  expect(listRowLabels(/^Station/)[0]).toBe('Station Ivoluz Yopougon, Siporex, Abidjan, 0.6 km');
});

test('a location permission granted in Settings sorts the list on return', async () => {
  const { phone } = await launchBillers({ acceptsLocationPrompt: false });
  await pressButton('Sort by distance');
  await pressButton('Settings');

  setAppState('background');
  phone.hasLocationPermission = true;
  setAppState('active');

  expect(await screen.findByText(/^Nearest first/)).toBeOnTheScreen();
});

test('a location service that is off is explained', async () => {
  await launchBillers({ position: null });

  await pressButton('Sort by distance');

  expect(await screen.findByText(/^Your position was not found/)).toBeOnTheScreen();
});

test('a mistyped meter number is refused before the amount', async () => {
  await launchBillers();

  await submitMeterNumber('24000000099');

  expect(await screen.findByText(/^No account has this number/)).toBeOnTheScreen();
});

test('the account holder’s name is shown before the PIN', async () => {
  await launchBillers();

  await submitMeterNumber('2400 000 0033');
  await submitAmount('5000');

  expect(await screen.findByLabelText('Account holder: Mariam Traoré')).toBeOnTheScreen();
});

test('an amount below the biller’s minimum is refused', async () => {
  await launchBillers();

  await submitMeterNumber('24000000017');
  await submitAmount('999');

  expect(await screen.findByText('The minimum is 1,000 F.')).toBeOnTheScreen();
});

test('a biller without an account lookup is paid by reference alone', async () => {
  const { user } = await launchBillers();
  await pressButton('Fuel');
  await pressButton(/^Station Ivoluz Cocody/);

  await typeText('Pump number', '4');
  await pressButton('Continue');
  await submitAmount('5000');
  await enterPin(user.pin);

  expect(await screen.findByText('Paid to Station Ivoluz Cocody')).toBeOnTheScreen();
});

test('an earlier reference is offered again with its last amount', async () => {
  const { user } = await launchBillers();
  await runAction('payBiller', { userId: user.id, ...WATER_ACCOUNT, amountXof: 7420 });
  await pressButton('Water');
  await pressButton('Eaux des Lagunes, Water');

  await pressButton('Eaux des Lagunes, 310045872 · Awa Koné');

  expect(await screen.findByRole('button', { name: '7,420' })).toBeOnTheScreen();
});

test('several meter tokens are shown in entry order', async () => {
  const { user } = await launchBillers();

  const meterTokens = await buyElectricity(user, '24000000033');

  expect(screen.getByText('Code 3 of 3')).toBeOnTheScreen();
  expect(listShownTokens()).toEqual(meterTokens);
});

test('a meter token is copied without its spaces', async () => {
  const { user, phone } = await launchBillers();
  const [meterToken] = await buyElectricity(user, '24000000017');

  await pressButton('Copy');

  await screen.findByText('Copied');
  expect(phone.clipboardText).toBe(meterToken);
});

test('a meter token is readable offline after it has left the history page', async () => {
  const { user, phone, restartApp } = await launchBillers();
  const meterTokens = await buyElectricity(user, '24000000017');
  await pressButton('Done');
  await fillHistoryPage(user);
  await waitFor(() => expect(listCachedBillerIds(phone)).not.toContain('eburnie-prepaid'));

  setAirplaneMode(phone, true);
  await restartApp();
  await openTab('Wallet');
  await pressButton('My meter codes');

  await screen.findByText('Code to enter on the meter');
  expect(listShownTokens()).toEqual(meterTokens);
});

test('a meter token is saved from the history without its receipt being opened', async () => {
  const { user, phone } = await launchFundedApp();
  await runAction('payBiller', { userId: user.id, ...METER, amountXof: 5000 });
  await openTab('Wallet');
  await screen.findByText('My meter codes');

  setAirplaneMode(phone, true);
  await pressButton('My meter codes');

  expect(await screen.findByText('Code to enter on the meter')).toBeOnTheScreen();
});

test('only the ten latest meter payments are saved', () => {
  const cache = createCacheStore({ files: createFakeDevice().device.files, clock: Date });
  cache.assignOwner('user-1');
  const details = { meterTokens: ['01111111111111111111'] };

  for (let id = 1; id <= 12; id += 1) {
    saveMeterPayments(cache, [{ id, userId: 'user-1', createdAt: id, details }]);
  }

  const savedIds = cache.getData(METER_PAYMENTS_ENTRY).map(({ id }) => id);
  expect(savedIds).toEqual([12, 11, 10, 9, 8, 7, 6, 5, 4, 3]);
});

test('the receipt of a meter payment whose token never arrives shows the refund', async () => {
  const { user } = await launchBillers();
  await submitMeterNumber('24000000041');
  await submitAmount('5000');
  await enterPin(user.pin);
  await screen.findByText('5,000 F reserved');

  await runAction('advanceClock', { minutes: 30 });

  expect(
    await screen.findByText('5,000 F was refunded to you. Your purchase could not be delivered.'),
  ).toBeOnTheScreen();
});

test('a bill has the icon of its category', () => {
  expect(getTransactionIcon({ kind: 'bill', details: { category: 'electricity' } })).toBe(Zap);
});
