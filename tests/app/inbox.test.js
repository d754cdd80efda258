import { i18n } from '@lingui/core';
import { screen, waitFor } from '@testing-library/react-native';

import { describeInboxItem } from '../../src/screens/inbox/describe-inbox-item';
import { createUser, launchApp, listDocuments, runAction } from '../support/app';
import { pressButton, setAirplaneMode } from '../support/user-steps';

async function sendMoneyTo(recipient) {
  const sender = await createUser({ name: 'Koffi Yao', walletXof: 5000 });
  await runAction('sendMoney', { sender, recipient, amountXof: 2000 });
}

async function launchWithReceivedMoney() {
  const user = await createUser();
  await sendMoneyTo(user);
  return { user, ...(await launchApp({ user })) };
}

async function countUnread(user) {
  return (await listDocuments('notifications', user)).filter(({ isRead }) => !isRead).length;
}

test('the bell gains its unread mark when money arrives', async () => {
  const user = await createUser();
  await launchApp({ user });
  await screen.findByRole('button', { name: 'Notifications' });

  await sendMoneyTo(user);

  expect(await screen.findByLabelText('Notifications, some unread')).toBeOnTheScreen();
});

test('an empty inbox says what it will hold', async () => {
  await launchApp({ user: await createUser() });

  await pressButton('Notifications');

  expect(await screen.findByText('No notifications yet')).toBeOnTheScreen();
});

test('an item opens its subject', async () => {
  await launchWithReceivedMoney();

  await pressButton(/^Notifications/);
  await pressButton(/^Unread, 2,000.F received, From Koffi Yao/);

  expect(await screen.findByText('Received from Koffi Yao')).toBeOnTheScreen();
});

test('opening the last unread item clears the mark of the bell', async () => {
  await launchWithReceivedMoney();
  await pressButton('Notifications, some unread');

  await pressButton(/^Unread, 2,000/);
  await pressButton('Done');
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Notifications' })).toBeOnTheScreen();
});

test('marking all as read covers the items beyond the first page', async () => {
  const user = await createUser();
  const params = { reference: 'TM-AAAA-BBBB' };
  const data = { userId: user.id, type: 'order_delivered', params, isRead: false, createdAt: 0 };
  const paths = Array.from({ length: 17 }, (_, index) => `notifications/${user.id}_${index}`);
  await Promise.all(paths.map((path) => runAction('setDocument', { path, data })));
  await launchApp({ user });

  await pressButton('Notifications, some unread');
  await pressButton('Mark all as read');

  await waitFor(async () => expect(await countUnread(user)).toBe(0));
});

test('the inbox is readable after an offline restart', async () => {
  const { phone, restartApp } = await launchWithReceivedMoney();
  await pressButton(/^Notifications/);
  await screen.findByText('2,000 F received');

  setAirplaneMode(phone, true);
  await restartApp();
  await pressButton(/^Notifications/);

  expect(await screen.findByText('2,000 F received')).toBeOnTheScreen();
});

describe('describeInboxItem', () => {
  const PARAMS = {
    kind: 'send',
    counterparty: 'Koffi Yao',
    amountXof: 500,
    dataMb: null,
    state: 'succeeded',
    reference: 'TM-1',
    passId: 'mix-day',
    name: { fr: 'Mix Jour', en: 'Daily Mix' },
    planName: { fr: 'TV Sport', en: 'Sports TV' },
    dueAt: Date.UTC(2027, 1, 3),
    endAt: Date.UTC(2027, 1, 3, 18, 30),
    renewsAt: Date.UTC(2027, 1, 3),
    expectedDeliveryAt: Date.UTC(2027, 1, 3),
  };
  const createItem = (type, params) =>
    describeInboxItem({ type, subjectId: 'subject', params: { ...PARAMS, ...params } });
  beforeEach(() => i18n.activate('en'));

  test.each([
    ['payment_received', { kind: 'airtime' }, '500 F of airtime received: From Koffi Yao'],
    ['payment_received', { kind: 'data', dataMb: 200 }, '200 MB of data received: From Koffi Yao'],
    ['payment_received', { kind: 'purchase' }, 'You were given a pass: From Koffi Yao'],
    ['payment_received', { kind: 'bank_topup' }, '500 F deposited: At Koffi Yao'],
    ['payment_settled', {}, 'Payment confirmed: Koffi Yao · 500 F'],
    ['payment_settled', { kind: 'bank_topup' }, 'Wallet credited: Koffi Yao · 500 F'],
    ['payment_settled', { state: 'failed' }, 'Payment failed: Koffi Yao · 500 F. Nothing was'],
    ['payment_reversed', {}, '500 F refunded: Your payment to Koffi Yao was reversed.'],
    ['payment_reversed', { kind: 'data', dataMb: 200 }, '500 F refunded'],
    ['payment_reversed', { kind: 'data', dataMb: 200, amountXof: 0 }, '200 MB refunded'],
    ['payment_reversed', { isRefundPending: true }, 'Refund of 500 F on its way'],
    ['payment_reversed', { kind: 'bank_topup' }, 'Credit of 500 F reversed'],
    ['late_charge_refund', {}, 'Refund of 500 F on its way'],
    ['money_requested', {}, 'Money request: Koffi Yao asks you for 500 F.'],
    ['return_requested', {}, 'Koffi Yao asks you to return 500 F sent by mistake.'],
    ['request_declined', { requestType: 'payment' }, 'Koffi Yao declined to pay 500 F.'],
    ['request_declined', { requestType: 'return' }, 'Koffi Yao declined to return 500 F.'],
    ['loan_due_soon', {}, 'Your loan is due soon: 500 F to repay by 3 February.'],
    ['loan_due_today', {}, 'Last day to repay your loan: 500 F to repay by 3 February.'],
    ['loan_overdue', {}, 'Your loan is overdue: 500 F to repay by 3 February.'],
    ['pass_expiring', {}, 'Daily Mix ends on 3 February at 18:30.'],
    ['order_shipped', {}, 'Order TM-1 should arrive by 3 February.'],
    ['order_delivered', {}, 'Order TM-1 has been delivered.'],
    ['tv_subscription_lapsed', {}, 'Sports TV ended on 3 February.'],
    ['future_type', {}, 'Update Tama to read it.'],
  ])('gives the text of %s with %j', (type, params, expectedText) => {
    const { title, text } = createItem(type, params);

    expect(`${title}: ${text}`.replace(/\u00a0/g, ' ')).toContain(expectedText);
  });

  test.each([
    ['payment_settled', ['Receipt', { transactionId: 'subject' }]],
    ['payment_reversed', ['Receipt', { transactionId: 'subject' }]],
    ['late_charge_refund', ['Receipt', { transactionId: 'subject' }]],
    ['money_requested', ['MoneyRequest', { moneyRequestId: 'subject' }]],
    ['return_requested', ['MoneyRequest', { moneyRequestId: 'subject' }]],
    ['request_declined', ['MoneyRequest', { moneyRequestId: 'subject' }]],
    ['loan_due_soon', ['Loan']],
    ['loan_due_today', ['Loan']],
    ['loan_overdue', ['Loan']],
    ['pass_expiring', ['Passes', { passId: 'mix-day' }]],
    ['order_shipped', ['Order', { orderId: 'subject' }]],
    ['order_delivered', ['Order', { orderId: 'subject' }]],
    ['tv_subscription_lapsed', ['Tv']],
  ])('gives the route of %s', (type, expectedRoute) => {
    expect(createItem(type).route).toEqual(expectedRoute);
  });
});
