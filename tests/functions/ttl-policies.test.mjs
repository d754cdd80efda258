import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { actions, context } from '../support/backend.mjs';

test('the collections whose documents have deleteAt are those with a TTL policy', async () => {
  const { awa } = await actions.seedAll();
  await actions.callFunction({ name: 'requestCode', data: { msisdn: awa.msisdn } });
  await actions.callFunction({ name: 'getConsumption', userId: awa.id });
  const { fieldOverrides } = JSON.parse(readFileSync('firestore.indexes.json', 'utf8'));

  const expiringNames = [];
  for (const collection of await context.db.listCollections()) {
    const { empty } = await collection.orderBy('deleteAt').limit(1).get();
    if (!empty) expiringNames.push(collection.id);
  }

  const ttlNames = fieldOverrides.filter(({ ttl }) => ttl).map((policy) => policy.collectionGroup);
  assert.deepEqual(expiringNames.sort(), ttlNames.sort());
});
