import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  actions,
  assertRefused,
  callAs,
  getWalletBalance,
  listDocuments,
  setGatewayMode,
  simulator,
} from '../support/backend.mjs';
import { createBuyer, createOrder, getOrder, getStock } from '../support/shop.mjs';

async function listPaidOrderIds(page) {
  const { body } = await simulator.callEndpoint('listPaidOrders', { body: page });
  return body.orders.map(({ orderId }) => orderId);
}

test('the timeline has each state once, also after a repeated report', async () => {
  const { orderId } = await createOrder();

  for (const state of ['shipped', 'shipped', 'delivered'])
    await actions.advanceOrder({ orderId, state });

  const { timeline } = await getOrder(orderId);
  assert.deepEqual(
    timeline.map(({ state }) => state),
    ['placed', 'paid', 'shipped', 'delivered'],
  );
});

test('a late report does not move an order back', async () => {
  const { orderId } = await createOrder();
  await actions.advanceOrder({ orderId, state: 'delivered' });

  const reply = await actions.advanceOrder({ orderId, state: 'shipped' });

  assert.deepEqual(reply, { status: 200, body: { state: 'delivered' } });
});

test('the buyer is notified of shipment and delivery', async () => {
  const { user, orderId } = await createOrder();

  await actions.advanceOrder({ orderId, state: 'shipped' });
  await actions.advanceOrder({ orderId, state: 'delivered' });

  const notifications = await listDocuments('notifications', user);
  assert.deepEqual(notifications.map(({ type }) => type).sort(), [
    'order_delivered',
    'order_shipped',
  ]);
});

test('an unpaid order cannot ship', async () => {
  const { orderId } = await createOrder({ fundingSource: 'card' });

  const { body } = await actions.advanceOrder({ orderId, state: 'shipped' });

  assert.equal(body.reason, 'ORDER_NOT_PAID');
});

test('a cancelled order cannot ship', async () => {
  const { user, orderId } = await createOrder();
  await callAs(user, 'cancelOrder', { orderId });

  const { body } = await actions.advanceOrder({ orderId, state: 'shipped' });

  assert.equal(body.reason, 'ORDER_CANCELLED');
});

test('the list of paid orders omits one that has shipped', async () => {
  const [paid, shipped] = await Promise.all([createOrder(), createOrder()]);
  await actions.advanceOrder({ orderId: shipped.orderId, state: 'shipped' });

  const orderIds = await listPaidOrderIds({});

  assert.deepEqual(
    [orderIds.includes(paid.orderId), orderIds.includes(shipped.orderId)],
    [true, false],
  );
});

test('the list of paid orders continues after afterOrderId', async () => {
  await Promise.all([createOrder(), createOrder()]);
  const [firstId, secondId] = await listPaidOrderIds({});

  const orderIds = await listPaidOrderIds({ afterOrderId: firstId, limit: 1 });

  assert.deepEqual(orderIds, [secondId]);
});

test('a cancellation refunds the whole total and restocks', async () => {
  const { user, product, orderId } = await createOrder();

  const { order } = await callAs(user, 'cancelOrder', { orderId });

  assert.deepEqual(
    [order.state, await getWalletBalance(user), await getStock(product)],
    ['cancelled', 50_000, 10],
  );
});

test('two concurrent cancellations refund and restock once', async () => {
  const { user, product, orderId } = await createOrder();

  await Promise.all([
    callAs(user, 'cancelOrder', { orderId }),
    callAs(user, 'cancelOrder', { orderId }),
  ]);

  assert.deepEqual([await getWalletBalance(user), await getStock(product)], [50_000, 10]);
});

test('a cancelled card order is refunded to the card and not to the wallet', async () => {
  const { user, orderId } = await createOrder({ fundingSource: 'card' });
  await actions.submitCheckoutPage({ transactionId: orderId });

  await callAs(user, 'cancelOrder', { orderId });

  assert.equal(await actions.getCheckoutStatus({ transactionId: orderId }), 'refunded');
  assert.equal(await getWalletBalance(user), 50_000);
});

for (const [fundingSource, isRefundPending] of [
  ['wallet', false],
  ['card', true],
]) {
  test(`the notice of a cancelled ${fundingSource} order has isRefundPending ${isRefundPending}`, async () => {
    const { user, orderId } = await createOrder({ fundingSource });
    if (fundingSource === 'card') await actions.submitCheckoutPage({ transactionId: orderId });

    await callAs(user, 'cancelOrder', { orderId });

    const notifications = await listDocuments('notifications', user);
    const { params } = notifications.find(({ type }) => type === 'payment_reversed');
    assert.equal(params.isRefundPending, isRefundPending);
  });
}

test('a shipped order cannot be cancelled', async () => {
  const { user, orderId } = await createOrder();
  await actions.advanceOrder({ orderId, state: 'shipped' });

  await assertRefused(callAs(user, 'cancelOrder', { orderId }), 'ORDER_ALREADY_SHIPPED');
});

test('of a concurrent cancellation and shipment, exactly one takes effect', async () => {
  const { user, orderId } = await createOrder();

  await Promise.allSettled([
    callAs(user, 'cancelOrder', { orderId }),
    actions.advanceOrder({ orderId, state: 'shipped' }),
  ]);

  const { timeline } = await getOrder(orderId);
  assert.match(timeline.map(({ state }) => state).join(), /^placed,paid,(?:shipped|cancelled)$/);
});

test('an order whose payment is pending cannot be cancelled', async () => {
  setGatewayMode('money', 'defer');
  const { user, orderId } = await createOrder();

  await assertRefused(callAs(user, 'cancelOrder', { orderId }), 'PAYMENT_PENDING');
});

test("a user cannot cancel another user's order", async () => {
  const { orderId } = await createOrder();

  await assertRefused(callAs(await createBuyer(), 'cancelOrder', { orderId }), 'ORDER_NOT_FOUND');
});

test("a partner's refund of a shipped order does not restock it", async () => {
  const { user, product, orderId } = await createOrder();
  await actions.advanceOrder({ orderId, state: 'shipped' });

  await actions.refundPayment({ correlationId: orderId });

  assert.deepEqual([await getWalletBalance(user), await getStock(product)], [50_000, 8]);
});
