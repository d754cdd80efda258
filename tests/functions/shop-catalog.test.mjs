import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createShopCatalog } from '../../dev/backend/features/shop/catalog.mjs';
import { backend } from '../support/backend.mjs';
import {
  createOrder,
  createTicketPurchase,
  getRemainingSeats,
  getStock,
  importEvent,
  importProduct,
} from '../support/shop.mjs';

test('a re-import keeps the seats that were sold', async () => {
  const { event } = await createTicketPurchase();

  await importEvent({ id: event.id, capacity: 10 });

  assert.equal(await getRemainingSeats(event), 8);
});

test('a capacity below the sales does not lose their count', async () => {
  const { event } = await createTicketPurchase();
  await importEvent({ id: event.id, capacity: 1 });

  await importEvent({ id: event.id, capacity: 5 });

  assert.equal(await getRemainingSeats(event), 3);
});

test('an omitted tier with sales stays, sold out', async () => {
  const { event } = await createTicketPurchase();

  await importEvent({ id: event.id, tiers: [{ ...event.tiers[0], id: 'vip' }] });

  assert.equal(await getRemainingSeats(event), 0);
});

test('a re-import adds supplied units and keeps those that were sold', async () => {
  const { product } = await createOrder();

  await importProduct({ id: product.id, suppliedCount: 15 });

  assert.equal(await getStock(product), 13);
});

test('an offer that is not below the price is refused', async () => {
  await assert.rejects(importProduct({ offerPriceXof: 8000 }), /offerPriceXof/);
});

test('each sample event and product has its own artwork', async () => {
  const { events, products } = createShopCatalog(backend);

  const responses = await Promise.all(
    [...events, ...products].map(({ imageUrl }) => fetch(imageUrl)),
  );

  const bodies = await Promise.all(responses.map((response) => response.text()));
  assert.equal(new Set(bodies.filter((body) => body.startsWith('<svg'))).size, 19);
});
