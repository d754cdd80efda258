import { screen } from '@testing-library/react-native';

import { findDuplicate } from '../../src/screens/payment/find-duplicate';
import { createUser, launchApp, runAction } from '../support/app';
import { network } from '../support/network';
import { enterPin, pressButton, sendMoney, typeText } from '../support/user-steps';

const MINUTE_MS = 60_000;

describe('the review sheet', () => {
  async function createParties() {
    const user = await createUser({ walletXof: 10_000 });
    return { user, recipient: await createUser({ name: 'Koffi Yao' }) };
  }

  async function openAmountScreen(recipient) {
    await pressButton('Send');
    await typeText('Name or number', recipient.msisdn);
    await pressButton(/Use this number|^Koffi Yao, 07/);
    await typeText('Amount in francs', '2000');
  }

  async function openReview(recipient) {
    await openAmountScreen(recipient);
    await pressButton('Continue');
    await screen.findByText('Confirm the transfer');
  }

  test('repeats the first-time mark of the amount screen', async () => {
    const { user, recipient } = await createParties();
    await launchApp({ user });

    await openReview(recipient);

    expect(screen.getAllByText('First time', { includeHiddenElements: true })).toHaveLength(2);
  });

  test('follows an amount screen that marks a usual recipient', async () => {
    const { user, recipient } = await createParties();
    await runAction('sendMoney', { sender: user, recipient, amountXof: 500 });
    await launchApp({ user });

    await openAmountScreen(recipient);

    expect(await screen.findByText('Usual')).toBeOnTheScreen();
  });

  test('warns about a recent payment although the Wallet tab was never opened', async () => {
    const { user, recipient } = await createParties();
    await runAction('sendMoney', {
      sender: user,
      recipient,
      amountXof: 2000,
      ageMs: 9 * MINUTE_MS,
    });
    await launchApp({ user });

    await openReview(recipient);

    expect(await screen.findByText(/You made the same payment at \d\d:\d\d/)).toBeOnTheScreen();
  });

  test('warns about a payment that has been pending for an hour', async () => {
    const { user, recipient } = await createParties();
    await runAction('setGatewayMode', { gateway: 'money', mode: 'defer' });
    const send = { sender: user, recipient, amountXof: 2000, ageMs: 60 * MINUTE_MS };
    await runAction('sendMoney', send);
    await launchApp({ user });

    await openReview(recipient);

    expect(await screen.findByText(/The same payment is still pending/)).toBeOnTheScreen();
  });

  test('says that the retry of an unconfirmed payment is safe', async () => {
    const { user, recipient } = await createParties();
    await launchApp({ user });
    network.faults.transfer = 'dropRequest';
    await sendMoney(recipient, '2000', user.pin);
    await screen.findByText('Payment not received');

    await pressButton('Try again');

    expect(await screen.findByText(/Trying again cannot charge you twice/)).toBeOnTheScreen();
  });

  test('sends a confirmed duplicate with a single call', async () => {
    const { user, recipient } = await createParties();
    await runAction('sendMoney', { sender: user, recipient, amountXof: 2000 });
    await launchApp({ user });
    await openReview(recipient);
    await screen.findByText('Paying twice?');
    network.calledFunctions = [];

    await enterPin(user.pin);
    await screen.findByText('Sent to Koffi Yao');

    expect(network.calledFunctions).toEqual(['transfer']);
  });
});

describe('findDuplicate', () => {
  const OWN_MSISDN = '+2250700000001';
  const KOFFI_MSISDN = '+2250700000002';
  const NOW_MS = 60 * MINUTE_MS;
  const INTENT = {
    requestId: 'new',
    kind: 'send',
    amountXof: 2000,
    payload: { recipientMsisdn: KOFFI_MSISDN },
    review: { name: 'Maquis du Plateau' },
  };
  const TRANSACTION = {
    kind: 'send',
    direction: 'out',
    state: 'succeeded',
    amountXof: 2000,
    details: {},
    createdAt: NOW_MS - MINUTE_MS,
  };

  function findStatus(intent, { transactions = [], unresolvedIntents = [] }) {
    const evidence = { transactions, unresolvedIntents, ownMsisdn: OWN_MSISDN, nowMs: NOW_MS };
    return findDuplicate({ ...INTENT, ...intent }, evidence)?.status ?? null;
  }

  test.each([
    ['merchant', { shortCode: '104233' }, { counterparty: 'Maquis du Plateau' }],
    ['bill', { billerId: 'eaux-lagunes' }, { details: { billerId: 'eaux-lagunes' } }],
    ['bill', { invoiceId: 'FB1' }, { details: { invoiceId: 'FB1' } }],
    ['airtime', {}, { counterpartyMsisdn: OWN_MSISDN }],
    [
      'purchase',
      { passId: 'mix-day' },
      { counterpartyMsisdn: OWN_MSISDN, details: { pass: { id: 'mix-day' } } },
    ],
    ['purchase', { eventId: 'festival' }, { details: { eventId: 'festival' } }],
    ['purchase', { productId: 'legends' }, { details: { productId: 'legends' } }],
    ['purchase', { planId: 'tv-sport' }, { details: { planId: 'tv-sport' } }],
    ['purchase', { items: [] }, { details: { items: [] } }],
    ['bank_topup', { bankId: 'atlas' }, { direction: 'in', details: { bankId: 'atlas' } }],
  ])('matches a payment of kind %s with payload %j', (kind, payload, fields) => {
    const transactions = [{ ...TRANSACTION, kind, ...fields }];

    expect(findStatus({ kind, payload }, { transactions })).toBe('succeeded');
  });

  test.each([
    ['of another amount', { amountXof: 2001 }],
    ['to another person', { counterpartyMsisdn: '+2250700000003' }],
    ['from the same person', { direction: 'in' }],
    ['of ten minutes ago', { createdAt: NOW_MS - 10 * MINUTE_MS }],
    ['that failed', { state: 'failed' }],
    ['that was reversed', { state: 'reversed' }],
  ])('ignores a send %s', (description, fields) => {
    const transactions = [{ ...TRANSACTION, counterpartyMsisdn: KOFFI_MSISDN, ...fields }];

    expect(findStatus({}, { transactions })).toBeNull();
  });

  test('matches the payment of a request with an unconfirmed send to the requester', () => {
    const intent = { payload: { moneyRequestId: 'request' }, counterpartyMsisdn: KOFFI_MSISDN };
    const unresolvedIntents = [{ ...INTENT, requestId: 'earlier' }];

    expect(findStatus(intent, { unresolvedIntents })).toBe('unconfirmed');
  });
});
