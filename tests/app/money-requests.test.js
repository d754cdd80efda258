import { screen } from '@testing-library/react-native';

import { createUser, getWalletBalance, launchApp, listDocuments, runAction } from '../support/app';
import { network } from '../support/network';
import { enterPin, openTab, pressButton, setAirplaneMode, typeText } from '../support/user-steps';

const HOUR_MS = 3_600_000;

async function createParties() {
  const [awa, koffi] = await Promise.all([
    createUser({ name: 'Awa Koné', walletXof: 5000 }),
    createUser({ name: 'Koffi Yao' }),
  ]);
  return { awa, koffi };
}

async function openRequestList() {
  await openTab('Wallet');
  await pressButton('Receive');
  await pressButton('My requests');
}

async function submitRequest(payer, amountText) {
  await openTab('Wallet');
  await pressButton('Receive');
  await pressButton('Request money');
  await typeText('Name or number', payer.msisdn);
  await pressButton(/Use this number/);
  await typeText('Amount in francs', amountText);
  await pressButton(/^Request \d/);
}

async function launchAsPayer({ ageMs } = {}) {
  const { awa, koffi } = await createParties();
  await runAction('requestMoney', { requester: koffi, payer: awa, amountXof: 2000, ageMs });
  const { phone } = await launchApp({ user: awa });
  await openRequestList();
  await pressButton(/^Koffi Yao, Money request/);
  return { awa, koffi, phone };
}

/** Delays the calls of `functionName` until the returned function is called. */
function holdRequest(functionName) {
  let releaseRequest;
  const release = new Promise((resolve) => {
    releaseRequest = resolve;
  });
  const sendRequest = globalThis.fetch;
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, options) => {
    if (String(url).endsWith(`/${functionName}`)) await release;
    return sendRequest(url, options);
  });
  return releaseRequest;
}

afterEach(() => jest.restoreAllMocks());

describe('a request for money', () => {
  test('is sent to a number and then waits for the answer', async () => {
    const { awa, koffi } = await createParties();
    await launchApp({ user: koffi });

    await submitRequest(awa, '2000');

    expect(await screen.findByText('You asked Awa Koné for')).toBeOnTheScreen();
    expect(screen.getByText('Waiting')).toBeOnTheScreen();
  });

  test('is created once when the user retries after a lost reply', async () => {
    const { awa, koffi } = await createParties();
    await launchApp({ user: koffi });
    network.faults.requestMoney = 'dropReply';
    await submitRequest(awa, '2000');
    await screen.findByText('No connection. Check your network and try again.');

    network.faults = {};
    await pressButton('Request 2,000 F');
    await screen.findByText('You asked Awa Koné for');

    expect(await listDocuments('notifications', awa)).toHaveLength(1);
  });

  test('does not open its screen if the user went back before the reply', async () => {
    const { awa, koffi } = await createParties();
    await launchApp({ user: koffi });
    const releaseRequest = holdRequest('requestMoney');
    await submitRequest(awa, '2000');

    await pressButton('Back');
    await pressButton('Back');
    releaseRequest();
    await pressButton('My requests');
    await pressButton('Sent');

    expect(await screen.findByLabelText(/^Awa Koné, Money request/)).toBeOnTheScreen();
    expect(screen.queryByText('You asked Awa Koné for')).toBeNull();
  });

  test('is refused for the fourth time in a day to one number', async () => {
    const { awa, koffi } = await createParties();
    for (const amountXof of [100, 200, 300]) {
      await runAction('requestMoney', { requester: koffi, payer: awa, amountXof });
    }
    await launchApp({ user: koffi });

    await submitRequest(awa, '2000');

    expect(await screen.findByText(/^Too many attempts/)).toBeOnTheScreen();
  });

  test('can be cancelled by its requester from the sent list', async () => {
    const { awa, koffi } = await createParties();
    await runAction('requestMoney', { requester: koffi, payer: awa, amountXof: 2000 });
    await launchApp({ user: koffi });
    await openRequestList();

    await pressButton('Sent');
    await pressButton('Awa Koné, Money request, 2,000 F, Waiting');
    await pressButton('Cancel the request');
    await pressButton('Yes, cancel it');

    expect(await screen.findByText('This request was cancelled.')).toBeOnTheScreen();
  });

  test('is paid with the PIN and the send fee', async () => {
    const { awa } = await launchAsPayer();

    await pressButton('Pay 2,020 F');
    await enterPin(awa.pin);

    expect(await screen.findByText('Sent to Koffi Yao')).toBeOnTheScreen();
    expect(await getWalletBalance(awa)).toBe(2980);
  });

  test('can be declined by its payer', async () => {
    await launchAsPayer();

    await pressButton('Decline');
    await pressButton('Yes, decline');

    expect(await screen.findByText('This request was declined.')).toBeOnTheScreen();
  });

  test('cannot be paid after seven days', async () => {
    await launchAsPayer({ ageMs: 169 * HOUR_MS });

    expect(await screen.findByText('This request has expired.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Pay / })).toBeNull();
  });

  test('cannot be answered offline', async () => {
    const { phone } = await launchAsPayer();
    await screen.findByRole('button', { name: 'Pay 2,020 F', disabled: false });

    setAirplaneMode(phone, true);

    expect(screen.getByRole('button', { name: 'Pay 2,020 F' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Decline' })).toBeDisabled();
  });
});

describe('a send to the wrong recipient', () => {
  async function launchOnReceipt({ ageMs } = {}) {
    const { awa, koffi } = await createParties();
    const send = { sender: awa, recipient: koffi, amountXof: 2000, ageMs };
    const transaction = await runAction('sendMoney', send);
    await launchApp({ user: awa });
    await openTab('Wallet');
    await pressButton(/^Koffi Yao, Sent/);
    await screen.findByText('Sent to Koffi Yao');
    return transaction;
  }

  test('can be asked back once from its receipt', async () => {
    await launchOnReceipt({ ageMs: 23 * HOUR_MS });

    await pressButton('Wrong recipient?');
    await pressButton('Ask for 2,000 F back');

    await screen.findByRole('button', { name: 'Koffi Yao, Return request, 2,000 F, Waiting' });
    expect(screen.queryByText('Wrong recipient?')).toBeNull();
  });

  test('cannot be asked back after 24 hours', async () => {
    await launchOnReceipt({ ageMs: 25 * HOUR_MS });

    expect(screen.queryByText('Wrong recipient?')).toBeNull();
  });

  test('shows as reversed once the recipient returns it', async () => {
    const transaction = await launchOnReceipt();

    const moneyRequest = await runAction('requestReturn', { transaction });
    await runAction('acceptMoneyRequest', { moneyRequest });

    expect(await screen.findByText('Payment reversed')).toBeOnTheScreen();
    expect(await screen.findByText('Returned')).toBeOnTheScreen();
  });

  test('is returned by the recipient with the PIN and no fee', async () => {
    const { awa, koffi } = await createParties();
    const send = { sender: awa, recipient: koffi, amountXof: 2000 };
    await runAction('requestReturn', { transaction: await runAction('sendMoney', send) });
    await launchApp({ user: koffi });
    await openRequestList();

    await pressButton(/^Awa Koné, Return request/);
    await pressButton('Return 2,000 F');
    await enterPin(koffi.pin);

    expect(await screen.findByText('Returned to Awa Koné')).toBeOnTheScreen();
    expect([await getWalletBalance(koffi), await getWalletBalance(awa)]).toEqual([0, 4980]);
  });
});
