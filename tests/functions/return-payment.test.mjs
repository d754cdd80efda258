import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { refundPayment } from '../../functions/src/payments/gateway-steps.js';
import {
  actions,
  assertRefused,
  callAs,
  collectOutcomes,
  context,
  getDocument,
  getTransactionState,
  getWalletBalance,
  listDocuments,
  payAs,
  runReconciliation,
  setGatewayMode,
  simulator,
} from '../support/backend.mjs';
import {
  acceptRequest,
  createPaymentRequest,
  createReturnRequest,
  createSend,
  freezeWallet,
  getStoredRequestState,
  listNotificationParams,
} from '../support/money-requests.mjs';
import { callTransfer } from '../support/transfers.mjs';

test('a return request notifies the recipient', async () => {
  const { sender, recipient } = await createReturnRequest();

  assert.deepEqual(await listNotificationParams(recipient, 'return_requested'), [
    { counterparty: sender.registeredName, amountXof: 2000 },
  ]);
});

test('a return request moves no money', async () => {
  const { recipient } = await createReturnRequest();

  assert.equal(await getWalletBalance(recipient), 2000);
});

test('the send records the id of its return request', async () => {
  const { send, moneyRequest } = await createReturnRequest();

  assert.equal((await getDocument(`transactions/${send.id}`)).returnRequestId, moneyRequest.id);
});

test('a second return request does not reopen a declined one', async () => {
  const { recipient, send, moneyRequest } = await createReturnRequest();
  await callAs(recipient, 'declineMoneyRequest', { moneyRequestId: moneyRequest.id });

  const { id, state } = await actions.requestReturn({ transaction: send });

  assert.deepEqual([id, state], [moneyRequest.id, 'declined']);
});

test('a return cannot be requested after 24 hours', async () => {
  const { send } = await createSend();
  await actions.advanceClock({ minutes: 24 * 60 });

  await assertRefused(actions.requestReturn({ transaction: send }), 'RETURN_WINDOW_CLOSED');
});

test('only the sender can request a return', async () => {
  const { recipient, send } = await createSend();

  await assertRefused(
    callAs(recipient, 'requestReturn', { transactionId: send.id }),
    'TRANSACTION_NOT_FOUND',
  );
});

test('a return moves the amount back with no fee, and the send fee is kept', async () => {
  const { sender, recipient, moneyRequest } = await createReturnRequest();

  await acceptRequest(moneyRequest);

  assert.deepEqual([await getWalletBalance(sender), await getWalletBalance(recipient)], [4980, 0]);
});

test("the sender's history shows a returned send as reversed", async () => {
  const { sender, moneyRequest } = await createReturnRequest();

  await acceptRequest(moneyRequest);

  const history = await listDocuments('transactions', sender);
  assert.deepEqual(
    history.map(({ state, reversalCause }) => [state, reversalCause]),
    [['reversed', 'recipient_return']],
  );
});

test("the recipient's history shows the reversed credit and the return", async () => {
  const { recipient, moneyRequest } = await createReturnRequest();

  await acceptRequest(moneyRequest);

  const history = await listDocuments('transactions', recipient);
  assert.deepEqual(history.map(({ direction, state }) => `${direction} ${state}`).sort(), [
    'in reversed',
    'out succeeded',
  ]);
});

test('a return is refunded at the gateway', async () => {
  const { send, moneyRequest } = await createReturnRequest();

  await acceptRequest(moneyRequest);

  assert.equal(simulator.book.payments.get(send.id).state, 'reversed');
});

test('reconciliation sends the refund of a return made while the gateway was unreachable', async () => {
  const { send, moneyRequest } = await createReturnRequest();
  setGatewayMode('money', 'unreachable');
  await acceptRequest(moneyRequest);
  setGatewayMode('money', 'approve');

  await runReconciliation();

  assert.equal(simulator.book.payments.get(send.id).state, 'reversed');
});

test('getPaymentStatus finds a return by its requestId', async () => {
  const { recipient, moneyRequest } = await createReturnRequest();
  const requestId = randomUUID();
  const transaction = await acceptRequest(moneyRequest, { requestId });

  assert.deepEqual(await callAs(recipient, 'getPaymentStatus', { requestId }), { transaction });
});

test('a retry of a return gets the same Transaction, before any PIN check', async () => {
  const { moneyRequest } = await createReturnRequest();
  const requestId = randomUUID();
  const transaction = await acceptRequest(moneyRequest, { requestId });

  assert.deepEqual(await acceptRequest(moneyRequest, { requestId, pin: '1111' }), transaction);
});

test('concurrent returns debit once', async () => {
  const { recipient, moneyRequest } = await createReturnRequest();
  await actions.fundWallet({ userId: recipient.id, amountXof: 10_000 });

  await collectOutcomes([1, 2, 3].map(() => acceptRequest(moneyRequest)));

  assert.equal(await getWalletBalance(recipient), 10_000);
});

test("a return with another payment's requestId is refused", async () => {
  const { sender, recipient, moneyRequest } = await createReturnRequest();
  const requestId = randomUUID();
  await callTransfer(recipient, sender, { amountXof: 100, requestId });

  await assertRefused(acceptRequest(moneyRequest, { requestId }), 'REQUEST_ID_REUSED');
});

test('the device credential authorizes a return', async () => {
  const { recipient, send, moneyRequest } = await createReturnRequest();
  const { deviceCredential } = await callAs(recipient, 'enableBiometrics', { pin: recipient.pin });

  await acceptRequest(moneyRequest, { pin: undefined, deviceCredential });

  assert.equal(await getTransactionState(send), 'reversed');
});

for (const [description, data, reason] of [
  ['no credential', { pin: undefined }, 'PIN_REQUIRED'],
  ['a wrong PIN', { pin: '1111' }, 'WRONG_PIN'],
  ['another total', { expectedTotalXof: 2020 }, 'PRICE_CHANGED'],
]) {
  test(`a return with ${description} is refused with ${reason}`, async () => {
    const { moneyRequest } = await createReturnRequest();

    await assertRefused(acceptRequest(moneyRequest, data), reason);
  });
}

test('the sender cannot authorize the return', async () => {
  const { sender, moneyRequest } = await createReturnRequest();
  const data = { moneyRequestId: moneyRequest.id, expectedTotalXof: 2000 };

  await assertRefused(payAs(sender, 'returnPayment', data), 'MONEY_REQUEST_NOT_FOUND');
});

test('a frozen wallet cannot return a send', async () => {
  const { recipient, moneyRequest } = await createReturnRequest();
  await freezeWallet(recipient);

  await assertRefused(acceptRequest(moneyRequest), 'WALLET_FROZEN');
});

test('a recipient who spent part of the amount is told how much is missing', async () => {
  const { sender, recipient, moneyRequest } = await createReturnRequest();
  await callTransfer(recipient, sender, { amountXof: 500 });

  await assert.rejects(acceptRequest(moneyRequest), {
    reason: 'INSUFFICIENT_FUNDS',
    details: { missingXof: 505, feeXof: 0 },
  });
});

test('a return request cannot be paid as a new send', async () => {
  const { moneyRequest } = await createReturnRequest();

  await assertRefused(
    acceptRequest({ ...moneyRequest, type: 'payment' }),
    'MONEY_REQUEST_NOT_FOUND',
  );
});

test('a payment request cannot be paid as a return', async () => {
  const { moneyRequest } = await createPaymentRequest();

  await assertRefused(
    acceptRequest({ ...moneyRequest, type: 'return' }),
    'MONEY_REQUEST_NOT_FOUND',
  );
});

test("a partner's refund of the send cancels its return request", async () => {
  const { send, moneyRequest } = await createReturnRequest();

  await actions.refundPayment({ correlationId: send.id });

  assert.equal(await getStoredRequestState(moneyRequest), 'cancelled');
});

test('a return cannot be reversed', async () => {
  const { moneyRequest } = await createReturnRequest();
  const { id } = await acceptRequest(moneyRequest);

  await assertRefused(refundPayment(context, id, 'support_refund'), 'NOT_REVERSIBLE');
});
