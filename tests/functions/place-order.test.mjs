import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  actions,
  assertRefused,
  callAs,
  collectOutcomes,
  context,
  getWalletBalance,
  setGatewayMode,
} from '../support/backend.mjs';
import { expireOpenSessions } from '../support/checkout.mjs';
import {
  ADDRESS,
  callPlaceOrder,
  createBuyer,
  createOrder,
  getOrder,
  getStock,
  importProduct,
} from '../support/shop.mjs';

async function callQuoteOrder(product, qty = 2) {
  const items = [{ productId: product.id, qty }];
  return callAs(await createBuyer(), 'quoteOrder', { items, commune: 'Cocody' });
}

test('a quote uses the offer price and adds the delivery fee', async () => {
  const quote = await callQuoteOrder(await importProduct({ offerPriceXof: 6000 }));

  assert.deepEqual(
    [quote.subtotalXof, quote.deliveryFeeXof, quote.totalXof],
    [12_000, 1500, 13_500],
  );
});

test('a quote gives the expected delivery day', async () => {
  context.clock.freeze(Date.parse('2027-01-11T10:00Z'));

  const quote = await callQuoteOrder(await importProduct());

  assert.equal(quote.expectedDeliveryAt, Date.parse('2027-01-12T00:00Z'));
});

test('a quote prices only the units in stock and reports the shortage', async () => {
  const product = await importProduct({ suppliedCount: 1 });

  const quote = await callQuoteOrder(product, 3);

  assert.deepEqual([quote.items[0].qty, quote.subtotalXof], [1, 8000]);
  assert.deepEqual(quote.shortages, [{ productId: product.id, stock: 1 }]);
});

test('a quote reports an unknown product as out of stock', async () => {
  const quote = await callQuoteOrder({ id: 'unknown' });

  assert.deepEqual([quote.shortages, quote.totalXof], [[{ productId: 'unknown', stock: 0 }], 0]);
});

test('a wallet order debits the items and the delivery fee', async () => {
  const { user } = await createOrder();

  assert.equal(await getWalletBalance(user), 32_500);
});

test('an order takes its units out of stock', async () => {
  const { product } = await createOrder();

  assert.equal(await getStock(product), 8);
});

test('a paid order has its total, address and phone number', async () => {
  const { orderId } = await createOrder();

  const { state, totalXof, address, delivery } = await getOrder(orderId);
  assert.deepEqual(
    [state, totalXof, address, delivery.phone],
    ['paid', 17_500, 'Cocody, Angré, Derrière le marché', '+2250700000001'],
  );
});

test('a declined order is cancelled, and returns the money and the stock', async () => {
  setGatewayMode('money', 'decline');

  const { user, product, orderId } = await createOrder();

  assert.equal((await getOrder(orderId)).cancelCause, 'payment_failed');
  assert.deepEqual([await getWalletBalance(user), await getStock(product)], [50_000, 10]);
});

test('a hung order stays placed until the gateway confirms', async () => {
  setGatewayMode('money', 'hang');
  const { orderId } = await createOrder();
  const pendingOrder = await getOrder(orderId);

  await actions.resolvePayment({ correlationId: orderId });

  assert.deepEqual([pendingOrder.state, (await getOrder(orderId)).state], ['placed', 'paid']);
});

test('a card order is paid once the page is approved', async () => {
  const { orderId } = await createOrder({ fundingSource: 'card' });

  await actions.submitCheckoutPage({ transactionId: orderId });

  assert.equal((await getOrder(orderId)).state, 'paid');
});

test('an abandoned card order is restocked', async () => {
  const { product } = await createOrder({ fundingSource: 'card' });

  await expireOpenSessions();

  assert.equal(await getStock(product), 10);
});

test('a price that changed since the quote is refused', async () => {
  await assertRefused(
    callPlaceOrder(await createBuyer(), await importProduct({ priceXof: 9000 })),
    'PRICE_CHANGED',
  );
});

test('a quantity above the stock is refused, naming the product', async () => {
  const product = await importProduct({ suppliedCount: 1 });

  await assert.rejects(callPlaceOrder(await createBuyer(), product), {
    reason: 'OUT_OF_STOCK',
    details: { productId: product.id, stock: 1 },
  });
});

test('a product that is listed twice is refused', async () => {
  const item = { productId: 'kora-x5', qty: 1 };

  await assertRefused(createOrder({ items: [item, item] }), 'INVALID_INPUT');
});

test('an invalid address is refused, naming the field', async () => {
  await assert.rejects(createOrder({ address: { ...ADDRESS, landmark: ' ' } }), {
    reason: 'FIELD_REQUIRED',
    details: { field: 'address.landmark' },
  });
});

test('one of three concurrent buyers gets the last units', async () => {
  const product = await importProduct({ suppliedCount: 2 });
  const users = await Promise.all(Array.from({ length: 3 }, createBuyer));

  const outcomes = await collectOutcomes(users.map((user) => callPlaceOrder(user, product)));

  assert.deepEqual(outcomes, ['OUT_OF_STOCK', 'OUT_OF_STOCK', 'ok']);
});

test('a cart whose order is pending cannot be ordered again', async () => {
  setGatewayMode('money', 'defer');
  const { user, product } = await createOrder({ cartId: 'cart-1' });

  await assertRefused(callPlaceOrder(user, product, { cartId: 'cart-1' }), 'CART_ALREADY_ORDERED');
});

test('two concurrent payments of one cart make one order', async () => {
  const [user, product] = await Promise.all([createBuyer(), importProduct()]);
  const placeOrder = () => callPlaceOrder(user, product, { cartId: 'cart-1' });

  const outcomes = await collectOutcomes([placeOrder(), placeOrder()]);

  assert.deepEqual(outcomes, ['CART_ALREADY_ORDERED', 'ok']);
});

test('a cart whose payment failed can be ordered again', async () => {
  setGatewayMode('money', 'decline');
  const { user, product } = await createOrder({ cartId: 'cart-1' });
  setGatewayMode('money', 'approve');

  const transaction = await callPlaceOrder(user, product, { cartId: 'cart-1' });

  assert.equal(transaction.state, 'succeeded');
});
