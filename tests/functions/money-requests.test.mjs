import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import {
  actions,
  assertRefused,
  callAs,
  collectOutcomes,
  getDocument,
  getWalletBalance,
  payAs,
  setGatewayMode,
} from '../support/backend.mjs';
import {
  acceptRequest,
  createPaymentRequest,
  freezeWallet,
  getStoredRequestState,
  listNotificationParams,
} from '../support/money-requests.mjs';
import { createSenderAndRecipient } from '../support/transfers.mjs';

const WEEK_MINUTES = 7 * 24 * 60;

function callRequestMoney(requester, payer, data) {
  const defaults = { requestId: randomUUID(), payerMsisdn: payer.msisdn, amountXof: 2000 };
  return callAs(requester, 'requestMoney', { ...defaults, ...data });
}

function declineRequest(user, { id }) {
  return callAs(user, 'declineMoneyRequest', { moneyRequestId: id });
}

function cancelRequest(user, { id }) {
  return callAs(user, 'cancelMoneyRequest', { moneyRequestId: id });
}

function assertNotOpen(promise, state) {
  return assert.rejects(promise, { reason: 'MONEY_REQUEST_NOT_OPEN', details: { state } });
}

async function startPendingPayment(moneyRequest) {
  setGatewayMode('money', 'defer');
  const transaction = await acceptRequest(moneyRequest);
  setGatewayMode('money', 'approve');
  return transaction;
}

test("the payer's inbox names the requester and the amount", async () => {
  const requester = await actions.createUser({ name: 'Koffi Yao' });
  const payer = await actions.createUser();

  await callRequestMoney(requester, payer);

  assert.deepEqual(await listNotificationParams(payer, 'money_requested'), [
    { counterparty: 'Koffi Yao', amountXof: 2000 },
  ]);
});

test('a retry with the same requestId returns the same request', async () => {
  const [payer, requester] = await createSenderAndRecipient();
  const data = { requestId: randomUUID() };
  const firstReply = await callRequestMoney(requester, payer, data);

  assert.deepEqual(await callRequestMoney(requester, payer, data), firstReply);
});

test('a requestId with another amount is refused', async () => {
  const [payer, requester] = await createSenderAndRecipient();
  const requestId = randomUUID();
  await callRequestMoney(requester, payer, { requestId });

  await assertRefused(
    callRequestMoney(requester, payer, { requestId, amountXof: 3000 }),
    'REQUEST_ID_REUSED',
  );
});

for (const [amountXof, reason] of [
  [99, 'AMOUNT_BELOW_MINIMUM'],
  [1_485_150, 'AMOUNT_TOO_LARGE'],
]) {
  test(`a request for ${amountXof} is refused with ${reason}`, async () => {
    const [payer, requester] = await createSenderAndRecipient();

    await assertRefused(callRequestMoney(requester, payer, { amountXof }), reason);
  });
}

test('a request to oneself is refused', async () => {
  const user = await actions.createUser();

  await assertRefused(callRequestMoney(user, user), 'SELF_TRANSFER');
});

test('a user without a wallet cannot request money', async () => {
  const requester = await actions.createUser({ name: null });

  await assertRefused(callRequestMoney(requester, await actions.createUser()), 'NO_WALLET');
});

test('a frozen wallet cannot request money', async () => {
  const [payer, requester] = await createSenderAndRecipient();
  await freezeWallet(requester);

  await assertRefused(callRequestMoney(requester, payer), 'WALLET_FROZEN');
});

test('the fourth request to one payer in a day is refused', async () => {
  const [payer, requester] = await createSenderAndRecipient();
  for (let count = 0; count < 3; count += 1) await callRequestMoney(requester, payer);

  await assertRefused(callRequestMoney(requester, payer), 'RATE_LIMITED');
});

test('the 21st request in a day is refused, numbers without a wallet included', async () => {
  const [payer, requester] = await createSenderAndRecipient();
  for (let count = 0; count < 20; count += 1) {
    const msisdn = await actions.createMsisdn();
    await assertRefused(callRequestMoney(requester, { msisdn }), 'RECIPIENT_HAS_NO_WALLET');
  }

  await assertRefused(callRequestMoney(requester, payer), 'RATE_LIMITED');
});

test('paying a request sends its amount with the send fee', async () => {
  const { requester, payer, moneyRequest } = await createPaymentRequest();

  await acceptRequest(moneyRequest);

  assert.deepEqual(
    [await getWalletBalance(payer), await getWalletBalance(requester)],
    [2980, 2000],
  );
});

test("a paid request links to each party's own Transaction", async () => {
  const { requester, payer, moneyRequest } = await createPaymentRequest();

  await acceptRequest(moneyRequest);

  const paidRequest = await getDocument(`moneyRequests/${moneyRequest.id}`);
  const sent = await getDocument(`transactions/${paidRequest.payerTransactionId}`);
  const received = await getDocument(`transactions/${paidRequest.requesterTransactionId}`);
  assert.deepEqual([sent.userId, received.userId], [payer.id, requester.id]);
});

test('paying a request needs the PIN', async () => {
  const { moneyRequest } = await createPaymentRequest();

  await assertRefused(acceptRequest(moneyRequest, { pin: '1111' }), 'WRONG_PIN');
});

test('only the payer can pay a request', async () => {
  const { moneyRequest } = await createPaymentRequest();
  const otherUser = await actions.createUser({ walletXof: 5000 });
  const data = { moneyRequestId: moneyRequest.id, expectedTotalXof: 2020 };

  await assertRefused(payAs(otherUser, 'payMoneyRequest', data), 'MONEY_REQUEST_NOT_FOUND');
});

test('a paid request cannot be paid again', async () => {
  const { moneyRequest } = await createPaymentRequest();
  await acceptRequest(moneyRequest);

  await assertNotOpen(acceptRequest(moneyRequest), 'paid');
});

test('concurrent payments of one request debit once', async () => {
  const { payer, moneyRequest } = await createPaymentRequest();

  await collectOutcomes([1, 2, 3].map(() => acceptRequest(moneyRequest)));

  assert.equal(await getWalletBalance(payer), 2980);
});

test('of a concurrent payment and cancellation, exactly one takes effect', async () => {
  const { requester, moneyRequest } = await createPaymentRequest();

  const outcomes = await collectOutcomes([
    acceptRequest(moneyRequest),
    cancelRequest(requester, moneyRequest),
  ]);

  assert.deepEqual(outcomes, ['MONEY_REQUEST_NOT_OPEN', 'ok']);
});

test('a request with a pending payment cannot be paid again', async () => {
  const { moneyRequest } = await createPaymentRequest();
  await startPendingPayment(moneyRequest);

  await assertNotOpen(acceptRequest(moneyRequest), 'paying');
});

test('a request with a pending payment cannot be cancelled', async () => {
  const { requester, moneyRequest } = await createPaymentRequest();
  await startPendingPayment(moneyRequest);

  await assertNotOpen(cancelRequest(requester, moneyRequest), 'paying');
});

test('a payment that succeeds after the expiry marks the request paid', async () => {
  const { moneyRequest } = await createPaymentRequest();
  const { id } = await startPendingPayment(moneyRequest);
  await actions.advanceClock({ minutes: WEEK_MINUTES });

  await actions.resolvePayment({ correlationId: id });

  assert.equal(await getStoredRequestState(moneyRequest), 'paid');
});

test('a failed payment reopens the request', async () => {
  const { moneyRequest } = await createPaymentRequest();
  const { id } = await startPendingPayment(moneyRequest);

  await actions.resolvePayment({ correlationId: id, isApproved: false });

  assert.equal((await acceptRequest(moneyRequest)).state, 'succeeded');
});

test('a request cannot be paid after seven days', async () => {
  const { moneyRequest } = await createPaymentRequest();
  await actions.advanceClock({ minutes: WEEK_MINUTES });

  await assertNotOpen(acceptRequest(moneyRequest), 'expired');
});

test('a declined request cannot be paid', async () => {
  const { payer, moneyRequest } = await createPaymentRequest();
  await declineRequest(payer, moneyRequest);

  await assertNotOpen(acceptRequest(moneyRequest), 'declined');
});

test('a cancelled request cannot be paid', async () => {
  const { requester, moneyRequest } = await createPaymentRequest();
  await cancelRequest(requester, moneyRequest);

  await assertNotOpen(acceptRequest(moneyRequest), 'cancelled');
});

test('declining twice notifies the requester once', async () => {
  const { requester, payer, moneyRequest } = await createPaymentRequest();

  await declineRequest(payer, moneyRequest);
  await declineRequest(payer, moneyRequest);

  assert.deepEqual(await listNotificationParams(requester, 'request_declined'), [
    { requestType: 'payment', counterparty: payer.registeredName, amountXof: 2000 },
  ]);
});

test('the requester cannot decline', async () => {
  const { requester, moneyRequest } = await createPaymentRequest();

  await assertRefused(declineRequest(requester, moneyRequest), 'MONEY_REQUEST_NOT_FOUND');
});

test('the payer cannot cancel', async () => {
  const { payer, moneyRequest } = await createPaymentRequest();

  await assertRefused(cancelRequest(payer, moneyRequest), 'MONEY_REQUEST_NOT_FOUND');
});
