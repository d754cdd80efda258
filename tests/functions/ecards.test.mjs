import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { refundPayment } from '../../functions/src/payments/gateway-steps.js';
import {
  actions,
  assertRefused,
  callAs,
  context,
  getWalletBalance,
  listDocuments,
  payAs,
  runReconciliation,
  setGatewayMode,
  simulator,
} from '../support/backend.mjs';

await actions.seedCatalog();

function createBuyer() {
  return actions.createUser({ walletXof: 5000 });
}

function callBuyEcard(user, { denominationXof = 2000, ...data } = {}) {
  const input = { productId: 'savane-legends', denominationXof, expectedTotalXof: denominationXof };
  return payAs(user, 'buyEcard', { ...input, ...data });
}

async function pollTransaction(user, transactionId) {
  return (await callAs(user, 'getPaymentStatus', { transactionId })).transaction;
}

/** Returns a purchase that is pending in Tama, and its `order`, which the operator has completed. */
async function createUnreportedOrder() {
  const user = await createBuyer();
  setGatewayMode('operator', 'defer');
  const { id } = await callBuyEcard(user);
  await actions.resolvePayment({ correlationId: id, sendsCallback: false });
  return { user, id, order: simulator.book.payments.get(id) };
}

test('buyEcard debits the denomination', async () => {
  const user = await createBuyer();

  await callBuyEcard(user);

  assert.equal(await getWalletBalance(user), 3000);
});

test("buyEcard replies with the operator's code", async () => {
  const { id, details } = await callBuyEcard(await createBuyer());

  assert.match(details.code, /^\w{4}(-\w{4}){3}$/);
  assert.equal(details.code, simulator.content.ecardCodes.get(id));
});

test('buyEcard saves the code with its product and denomination', async () => {
  const user = await createBuyer();

  const { details } = await callBuyEcard(user);

  const [{ product, denominationXof, code }] = await listDocuments('ecards', user);
  assert.deepEqual([product, denominationXof, code], ['Savane Legends', 2000, details.code]);
});

test('a repeated request returns the same code and debits once', async () => {
  const user = await createBuyer();
  const requestId = randomUUID();
  const first = await callBuyEcard(user, { requestId });

  const second = await callBuyEcard(user, { requestId });

  assert.equal(second.details.code, first.details.code);
  assert.equal(await getWalletBalance(user), 3000);
});

test('a declined purchase returns the money and saves no code', async () => {
  const user = await createBuyer();
  setGatewayMode('operator', 'decline');

  const { state } = await callBuyEcard(user);

  assert.equal(state, 'failed');
  assert.equal(await getWalletBalance(user), 5000);
  assert.deepEqual(await listDocuments('ecards', user), []);
});

test('a purchase whose gateway hangs stays pending with no readable code', async () => {
  const user = await createBuyer();
  setGatewayMode('operator', 'hang');

  const { state, details } = await callBuyEcard(user);

  assert.deepEqual([state, details.code], ['pending', undefined]);
  assert.deepEqual(await listDocuments('ecards', user), []);
});

test('a code that the operator attaches to a pending order is not stored', async () => {
  const user = await createBuyer();
  setGatewayMode('operator', 'defer');
  const { id } = await callBuyEcard(user);
  simulator.book.payments.get(id).characteristics = { code: 'EARLY-CODE' };

  await pollTransaction(user, id);

  assert.doesNotMatch(JSON.stringify(await listDocuments('transactions', user)), /EARLY-CODE/);
});

test('the poll delivers the code of a late success', async () => {
  const { user, id, order } = await createUnreportedOrder();
  order.characteristics = { code: 'LATE-CODE' };

  const { state, details } = await pollTransaction(user, id);

  assert.deepEqual([state, details.code], ['succeeded', 'LATE-CODE']);
});

test('a completed order with no code does not settle', async () => {
  const { user, id, order } = await createUnreportedOrder();
  order.characteristics = {};

  const { state } = await pollTransaction(user, id);

  assert.equal(state, 'pending');
});

test('reconciliation settles an order once its missing code appears', async () => {
  const { user, id, order } = await createUnreportedOrder();
  order.characteristics = { code: ' ' };
  await pollTransaction(user, id);
  order.characteristics = { code: 'LATE-CODE' };

  await runReconciliation();

  assert.equal((await listDocuments('ecards', user))[0].code, 'LATE-CODE');
});

test('an order that is cancelled before its code is delivered is refunded', async () => {
  const { user, id } = await createUnreportedOrder();
  simulator.book.reversePayment(id);

  const { state, details } = await pollTransaction(user, id);

  assert.deepEqual([state, details.code], ['reversed', undefined]);
  assert.equal(await getWalletBalance(user), 5000);
});

test('a delivered code blocks a refund', async () => {
  const { id } = await callBuyEcard(await createBuyer());

  await assertRefused(refundPayment(context, id, 'support_refund'), 'CODE_DELIVERED');
});

for (const [description, data] of [
  ['an unknown product', { productId: 'unknown' }],
  ['a denomination that the product lacks', { denominationXof: 1999 }],
  ['an unavailable denomination', { productId: 'orbita-play', denominationXof: 50_000 }],
]) {
  test(`buyEcard refuses ${description}`, async () => {
    await assertRefused(callBuyEcard(await createBuyer(), data), 'ECARD_UNAVAILABLE');
  });
}

test('buyEcard refuses a withdrawn product', async () => {
  await actions.setDocument({ path: 'ecardProducts/kora-son', data: { isAvailable: false } });
  const data = { productId: 'kora-son', denominationXof: 1500 };

  await assertRefused(callBuyEcard(await createBuyer(), data), 'ECARD_UNAVAILABLE');
});
