import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { importCatalog } from '../../functions/src/catalog/import-catalog.js';
import { actions, context, getDocument } from '../support/backend.mjs';
import { createProductRecord } from '../support/catalog.mjs';

/** Returns the location and the field of each fault of an import that must fail. */
async function listFaults(catalog) {
  const { faults } = await importCatalog(context, catalog).catch((error) => error);
  return faults.map(({ location, field }) => [location, field]);
}

function createMerchantRecord(shortCode) {
  return { id: randomUUID(), name: 'Maquis du Port', shortCode, address: 'Treichville' };
}

test('an import stores each record under its id', async () => {
  await importCatalog(context, { products: [createProductRecord({ id: 'stored' })] });

  assert.equal((await getDocument('products/stored')).priceXof, 9000);
});

test('a dry run counts the records and writes nothing', async () => {
  const product = createProductRecord();

  const recordCounts = await importCatalog(context, { products: [product] }, { isDryRun: true });

  assert.deepEqual(recordCounts, { products: 1 });
  assert.equal(await getDocument(`products/${product.id}`), null);
});

test('each fault names its record and its field', async () => {
  const products = [
    createProductRecord({ id: 'a', name: { fr: 'Câble' }, stock: 3 }),
    createProductRecord({ id: 'b', priceXof: '9 000' }),
  ];

  assert.deepEqual(await listFaults({ products }), [
    ['products[0] (id "a")', 'name.en'],
    ['products[0] (id "a")', 'stock'],
    ['products[1] (id "b")', 'priceXof'],
  ]);
});

test('a fault in the last of many records prevents every write', async () => {
  const products = Array.from({ length: 120 }, () => createProductRecord());

  await listFaults({ products: [...products, null] });

  assert.equal(await getDocument(`products/${products[0].id}`), null);
});

for (const [description, catalog, location] of [
  ['a catalog that is an array', [], 'catalog'],
  ['an unknown collection', { balances: [] }, 'balances'],
  ['a collection named after an Object member', { constructor: [] }, 'constructor'],
  ['a collection that is not an array', { products: {} }, 'products'],
]) {
  test(`an import refuses ${description}`, async () => {
    assert.deepEqual(await listFaults(catalog), [[location, undefined]]);
  });
}

test('an import refuses a duplicate id', async () => {
  const product = createProductRecord({ id: 'a' });

  await assert.rejects(importCatalog(context, { products: [product, product] }), {
    message: 'products[1] (id "a"): id: duplicate of products[0]',
  });
});

test('an import refuses two merchants with one short code', async () => {
  const merchants = [createMerchantRecord('111111'), createMerchantRecord('111111')];

  await assert.rejects(importCatalog(context, { merchants }), /merchants\[1].*shortCode/);
});

test('an import refuses the short code of another stored merchant', async () => {
  await importCatalog(context, { merchants: [createMerchantRecord('222222')] });
  const merchants = [createMerchantRecord('222222')];

  await assert.rejects(importCatalog(context, { merchants }), /merchants\[0].*shortCode/);
});

test('a merchant can be imported again with its own short code', async () => {
  const merchants = [createMerchantRecord('333333')];
  await importCatalog(context, { merchants });

  assert.deepEqual(await importCatalog(context, { merchants }), { merchants: 1 });
});

test('a second import does not reset sold stock', async () => {
  const product = createProductRecord({ suppliedCount: 10 });
  const path = `products/${product.id}`;
  await importCatalog(context, { products: [product] });
  await actions.setDocument({ path, data: { soldCount: 4, stock: 6 } });

  await importCatalog(context, { products: [product] });

  assert.equal((await getDocument(path)).stock, 6);
});

test('an import writes more records than one chunk holds', async () => {
  const products = Array.from({ length: 501 }, () => createProductRecord({ sortIndex: 77 }));

  await importCatalog(context, { products });

  const query = context.db.collection('products').where('sortIndex', '==', 77);
  assert.equal((await query.count().get()).data().count, 501);
});
