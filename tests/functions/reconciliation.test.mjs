import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  actions,
  callAs,
  context,
  getDocument,
  getTransactionState,
  getWalletBalance,
  payAs,
  runReconciliation,
  setGatewayMode,
  simulator,
} from '../support/backend.mjs';
import { acceptRequest, createReturnRequest } from '../support/money-requests.mjs';
import { callTransfer, createSenderAndRecipient } from '../support/transfers.mjs';

await actions.seedCatalog();

const METER = { billerId: 'eburnie-prepaid', reference: '24000000017', amountXof: 2000 };
const ECARD = { productId: 'savane-legends', denominationXof: 2000, expectedTotalXof: 2000 };

/** Makes a payment of 2,000 F out of 5,000 F, which its partner completes without telling Tama. */
async function createUnreportedPayment(makePayment) {
  const user = await actions.createUser({ walletXof: 5000 });
  setGatewayMode('money', 'defer');
  setGatewayMode('operator', 'defer');
  const transaction = await makePayment(user);
  await actions.resolvePayment({ correlationId: transaction.id, sendsCallback: false });
  return { user, transaction, partnerPayment: simulator.book.payments.get(transaction.id) };
}

const payMeter = (user) => actions.payBiller({ userId: user.id, ...METER });
const buyEcard = (user) => payAs(user, 'buyEcard', ECARD);
const payMerchant = (user) => actions.payMerchant({ userId: user.id, amountXof: 2000 });

async function createPendingSend() {
  const [sender, recipient] = await createSenderAndRecipient(5000);
  setGatewayMode('money', 'defer');
  return { sender, recipient, send: await callTransfer(sender, recipient) };
}

async function reconcileAfter(minutes) {
  await actions.advanceClock({ minutes });
  await actions.runJobs({ name: 'reconcilePayments' });
}

/** Returns a function that lists the logged error messages that name `transaction`. */
function trackErrors(testContext, { id }) {
  const { mock } = testContext.mock.method(context.logger, 'error', () => {});
  return () => mock.calls.map((call) => call.arguments[0]).filter((text) => text.includes(id));
}

for (const [description, makePayment] of [
  ['an e-card without a code', buyEcard],
  ['a meter payment without a token', payMeter],
]) {
  test(`${description} is refunded after 30 minutes, at the partner too`, async () => {
    const { user, partnerPayment } = await createUnreportedPayment(makePayment);
    Object.assign(partnerPayment, { characteristics: {}, metadata: [] });

    await reconcileAfter(30);

    assert.deepEqual([await getWalletBalance(user), partnerPayment.state], [5000, 'reversed']);
  });
}

test('a callback without the meter token does not lose the token', async () => {
  const { transaction } = await createUnreportedPayment(payMeter);
  const body = { transactionReference: transaction.id, transactionStatus: 'completed' };
  await simulator.callEndpoint('moneyCallback', { correlationId: transaction.id, body });

  await runReconciliation();

  const { details } = await getDocument(`transactions/${transaction.id}`);
  assert.equal(details.meterTokens.length, 1);
});

test('a meter payment that the partner refunded before it settled delivers no token', async () => {
  const { transaction } = await createUnreportedPayment(payMeter);
  simulator.book.reversePayment(transaction.id);

  await runReconciliation();

  const { state, details } = await getDocument(`transactions/${transaction.id}`);
  assert.deepEqual([state, details.meterTokens], ['reversed', undefined]);
});

test('a refund that precedes the settlement takes one commit, so no crash can split it', async (testContext) => {
  const { user, transaction } = await createUnreportedPayment(payMerchant);
  simulator.book.reversePayment(transaction.id);
  const { mock } = testContext.mock.method(context.db, 'runTransaction');

  await callAs(user, 'getPaymentStatus', { transactionId: transaction.id });

  assert.deepEqual([await getWalletBalance(user), mock.callCount()], [5000, 1]);
});

test('a payment that is pending for 100 minutes is next checked 10 minutes later', async () => {
  context.clock.freeze(Date.now());
  const { send } = await createPendingSend();

  await reconcileAfter(100);

  const { nextCheckAt, createdAt } = await getDocument(`transactions/${send.id}`);
  assert.equal((nextCheckAt - createdAt) / 60_000, 110);
});

test('a second run does not repeat the check of a stuck payment', async (testContext) => {
  await createPendingSend();
  await runReconciliation();
  const { mock } = testContext.mock.method(context.gateways.money, 'queryPayment');

  await actions.runJobs({ name: 'reconcilePayments' });

  assert.equal(mock.callCount(), 0);
});

test('a payment that is unresolved after a day is logged as an error', async (testContext) => {
  const { send } = await createPendingSend();
  const listErrors = trackErrors(testContext, send);

  await reconcileAfter(1440);

  assert.deepEqual(listErrors(), [`transaction ${send.id} is unresolved after 24 hours`]);
});

test('a payment whose fulfilment throws is completed by a later run', async (testContext) => {
  const { transaction } = await createUnreportedPayment(payMerchant);
  trackErrors(testContext, transaction);
  const throwError = () => Promise.reject(new Error('defect in fulfill'));
  testContext.mock.method(context.paymentKinds.payMerchant, 'fulfill', throwError, { times: 1 });
  await runReconciliation();
  const stateAfterError = await getTransactionState(transaction);

  await runReconciliation();

  assert.deepEqual(
    [stateAfterError, await getTransactionState(transaction)],
    ['pending', 'succeeded'],
  );
});

test('a success callback for a failed payment is logged as an error', async (testContext) => {
  const { send } = await createPendingSend();
  await actions.resolvePayment({ correlationId: send.id, isApproved: false });
  const listErrors = trackErrors(testContext, send);

  const body = { transactionReference: send.id, transactionStatus: 'completed' };
  await simulator.callEndpoint('moneyCallback', { correlationId: send.id, body });

  assert.deepEqual(listErrors(), [`partner completed transaction ${send.id} after it had failed`]);
});

test("a callback that names a return's receipt is refused as unknown", async () => {
  const receipt = await acceptRequest((await createReturnRequest()).moneyRequest);
  const body = { transactionReference: receipt.id, transactionStatus: 'completed' };

  const reply = await simulator.callEndpoint('moneyCallback', { correlationId: receipt.id, body });

  assert.equal(reply.body.reason, 'TRANSACTION_NOT_FOUND');
});
