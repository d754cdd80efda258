import { act, screen } from '@testing-library/react-native';
import { AppState, RefreshControl } from 'react-native';

import { setAppState } from '../support/account-steps';
import { createUser, launchApp, runAction } from '../support/app';
import { createLineUser, createOtherOperatorMsisdn, launchLineTab } from '../support/line-steps';
import { network } from '../support/network';
import { pressButton, setAirplaneMode } from '../support/user-steps';

function pullToRefresh() {
  return act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
}

async function createUserWithPass(passId, balances) {
  const user = await createLineUser(balances);
  await runAction('activatePass', { user, passId });
  return user;
}

test('the Line tab shows the airtime, data and minutes of the operator', async () => {
  await launchLineTab(await createLineUser({ airtimeXof: 3250, dataMb: 4200, minutes: 85 }));

  expect(screen.getByLabelText('Airtime: 3,250 F')).toBeOnTheScreen();
  expect(screen.getByLabelText('Data: 4.2 GB')).toBeOnTheScreen();
  expect(screen.getByText('85 min of calls')).toBeOnTheScreen();
});

test('a balance that was never read is unknown, not 0', async () => {
  const user = await createUser();
  await runAction('setGatewayMode', { gateway: 'operator', mode: 'error' });

  await launchLineTab(user);

  expect(screen.getByLabelText('Airtime: unknown')).toBeOnTheScreen();
  expect(screen.getByLabelText('Data: unknown')).toBeOnTheScreen();
});

test('the tab renders from the cache before any reply', async () => {
  const user = await createUserWithPass('internet-week', { airtimeXof: 700 });
  const { restartApp } = await launchLineTab(user);

  network.faults.refreshLine = 'hangRequest';
  await restartApp();

  expect(screen.getByLabelText('Airtime: 700 F')).toBeOnTheScreen();
  expect(screen.getByText('Weekly Internet')).toBeOnTheScreen();
});

test('a failed refreshLine shows that the app is offline', async () => {
  const user = await createUser();
  network.faults = { refreshLine: 'dropRequest', getServerTime: 'dropRequest' };

  await launchApp({ user });

  expect(await screen.findByText('You are offline.')).toBeOnTheScreen();
});

test('the last values stay, with "Couldn\'t refresh", if the operator does not answer', async () => {
  const { restartApp } = await launchLineTab(await createLineUser({ airtimeXof: 700 }));

  await runAction('setGatewayMode', { gateway: 'operator', mode: 'error' });
  await restartApp();

  expect(await screen.findByText("Couldn't refresh")).toBeOnTheScreen();
  expect(screen.getByLabelText('Airtime: 700 F')).toBeOnTheScreen();
});

test('a return to the foreground reads the balances again and keeps the unchanged passes', async () => {
  AppState.addEventListener.mockClear();
  const user = await createUserWithPass('internet-week', { airtimeXof: 700 });
  await launchLineTab(user);

  setAppState('background');
  await runAction('setLineBalances', { msisdn: user.msisdn, airtimeXof: 450 });
  setAppState('active');

  expect(await screen.findByLabelText('Airtime: 450 F')).toBeOnTheScreen();
  expect(screen.getByText('Weekly Internet')).toBeOnTheScreen();
});

test('pull-to-refresh reads the balances again', async () => {
  const user = await createLineUser({ airtimeXof: 700 });
  await launchLineTab(user);
  await runAction('setLineBalances', { msisdn: user.msisdn, airtimeXof: 450 });

  await pullToRefresh();

  expect(screen.getByLabelText('Airtime: 450 F')).toBeOnTheScreen();
});

test('pull-to-refresh in airplane mode ends without a request', async () => {
  const { phone } = await launchLineTab(await createLineUser());
  setAirplaneMode(phone, true);
  network.calledFunctions = [];

  await pullToRefresh();

  expect(network.calledFunctions).toEqual([]);
});

test('buying a pass again takes two taps', async () => {
  await launchLineTab(await createUserWithPass('internet-3-days', { airtimeXof: 500 }));

  await pressButton('Buy again: 3-Day Internet');
  await pressButton('Confirm · 500 F');

  expect(await screen.findByText('Pass activated')).toBeOnTheScreen();
});

test('a pass leaves the tab when it expires', async () => {
  const { restartApp } = await launchLineTab(await createUserWithPass('internet-day'));

  await runAction('advanceClock', { minutes: 1440 });
  await restartApp();

  expect(await screen.findByText('No active pass')).toBeOnTheScreen();
});

test('an unlimited pass replaces the data balance', async () => {
  await launchLineTab(await createUserWithPass('unlimited-data-2-days'));

  expect(screen.getByLabelText('Data: Unlimited')).toBeOnTheScreen();
});

test('a promotion slide opens its offer at the promotional price', async () => {
  await launchLineTab(await createLineUser({ airtimeXof: 4000 }));

  await pressButton(/^7\sGB for 4,000\sF instead of 5,000\sF/);

  expect(await screen.findByLabelText('Total to pay: 4,000 F')).toBeOnTheScreen();
});

test('a number of another operator gets an explanation and keeps the wallet', async () => {
  await launchLineTab(await createUser({ msisdn: await createOtherOperatorMsisdn() }));

  expect(screen.getByText('Your number is with another operator')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
});
