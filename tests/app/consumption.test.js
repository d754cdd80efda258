import { fireEvent, screen } from '@testing-library/react-native';

import { runAction } from '../support/app';
import { createLineUser, launchLineTab } from '../support/line-steps';
import { pressButton } from '../support/user-steps';

const SMS_RECORD = { service: 'sms', costXof: 25 };

async function openConsumption(records) {
  const user = await createLineUser();
  await runAction('addUsageRecords', { msisdn: user.msisdn, records });
  await launchLineTab(user);
  await pressButton('My usage');
}

function scrollToEnd() {
  const [list] = screen.UNSAFE_getAllByProps({ timeField: 'at' });
  fireEvent(
    list.find(({ props }) => props.onEndReached),
    'endReached',
  );
}

test('each usage type has its total', async () => {
  await openConsumption([
    { service: 'call', quantity: 72, costXof: 120 },
    SMS_RECORD,
    { service: 'vas', costXof: 200 },
    { service: 'pass', costXof: 1000 },
  ]);

  expect(await screen.findByLabelText('Calls: 120 F')).toBeOnTheScreen();
  expect(screen.getByLabelText('SMS: 25 F')).toBeOnTheScreen();
  expect(screen.getByLabelText('Services: 200 F')).toBeOnTheScreen();
  expect(screen.getByLabelText('Passes: 1,000 F')).toBeOnTheScreen();
});

test('a record shows its duration under its day', async () => {
  await openConsumption([{ service: 'call', quantity: 72, costXof: 120, ageDays: 1 }]);

  expect(await screen.findByText(/^\d\d:\d\d · 1 min 12 s$/)).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
});

test('usage older than 7 days shows only in the 30-day period', async () => {
  await openConsumption([{ ...SMS_RECORD, ageDays: 10 }]);
  await screen.findByText('No usage in this period.');

  await pressButton('30 days');

  expect(await screen.findByLabelText('SMS: 25 F')).toBeOnTheScreen();
});

test('totals cover the whole period, not the loaded page', async () => {
  await openConsumption(Array(50).fill(SMS_RECORD));

  expect(await screen.findByLabelText('SMS: 1,250 F')).toBeOnTheScreen();
});

test('the end of the list loads the next page', async () => {
  const oldestRecord = { service: 'vas', costXof: 100, label: 'Ringtone', ageDays: 2 };
  await openConsumption([...Array(20).fill(SMS_RECORD), oldestRecord]);
  await screen.findByLabelText('Services: 100 F');

  scrollToEnd();

  expect(await screen.findByText('Ringtone')).toBeOnTheScreen();
});

test('an operator that never answered is an error, not an empty period', async () => {
  await runAction('setGatewayMode', { gateway: 'operator', mode: 'error' });

  await openConsumption([SMS_RECORD]);

  expect(await screen.findByText("Couldn't load")).toBeOnTheScreen();
});

test('the recommendation gives the saving and opens the offer of its pass', async () => {
  await openConsumption([{ service: 'data', quantity: 4000, costXof: 8000 }]);

  await pressButton(/^Save 3,000\sF with /);

  expect(await screen.findByText('Confirm the purchase')).toBeOnTheScreen();
});

test('no recommendation shows if no pass would have cost less', async () => {
  await openConsumption([{ service: 'pass', passId: 'internet-day', costXof: 200 }]);

  await screen.findByText('Daily Internet');

  expect(screen.queryByText(/^Save /)).toBeNull();
});
