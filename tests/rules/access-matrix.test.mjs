import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';

import {
  CATALOG_COLLECTIONS,
  createOwnedDocument,
  PRIVATE_COLLECTIONS,
  SERVER_ONLY_COLLECTIONS,
} from './collections.mjs';
import { listAllowedClients, OWNER_ID, RULES_SOURCE, storeDocument } from './environment.mjs';

/** Declares one test for each operation. An operation missing from `allowedClients` allows nobody. */
function describeCollection(title, collection, allowedClients) {
  const { name, ownerField = 'userId' } = collection;
  const { path, data } = createOwnedDocument(collection, OWNER_ID);
  const operations = {
    get: (db) => db.doc(path).get(),
    listOwned: (db) => db.collection(name).where(ownerField, '==', OWNER_ID).get(),
    listAll: (db) => db.collection(name).get(),
    create: (db) => db.collection(name).add(data),
    update: (db) => db.doc(path).update({ amountXof: 1_000_000 }),
    async delete(db) {
      await storeDocument({ path, data });
      await db.doc(path).delete();
    },
  };

  describe(title, () => {
    before(() => storeDocument({ path, data }));

    for (const [operationName, runOperation] of Object.entries(operations)) {
      const expectedClients = allowedClients[operationName] ?? [];
      test(`${operationName} is allowed to ${expectedClients.join(' and ') || 'nobody'}`, async () => {
        assert.deepEqual(await listAllowedClients(runOperation), expectedClients);
      });
    }
  });
}

test('collections.mjs lists each collection of firestore.rules', () => {
  const blockPaths = Array.from(RULES_SOURCE.matchAll(/\bmatch\s+\/(\S+)/g), (match) => match[1]);
  const actualNames = blockPaths
    .filter((blockPath) => blockPath !== 'databases/{database}/documents')
    .map((blockPath) => blockPath.replace(/\/\{\w+\}$/, ''));
  const expectedNames = [...PRIVATE_COLLECTIONS.map(({ name }) => name), ...CATALOG_COLLECTIONS];

  assert.deepEqual(new Set(actualNames), new Set(expectedNames));
});

for (const collection of PRIVATE_COLLECTIONS) {
  const { name, ownerField, isDeletable } = collection;
  describeCollection(`${name}, owned by ${ownerField ?? 'document id'}`, collection, {
    get: ['owner'],
    listOwned: ownerField ? ['owner'] : [],
    delete: isDeletable ? ['owner'] : [],
  });
}

for (const name of CATALOG_COLLECTIONS) {
  const readers = ['owner', 'otherUser'];
  const allowedClients = { get: readers, listOwned: readers, listAll: readers };
  describeCollection(`${name}, catalog`, { name }, allowedClients);
}

for (const name of [...SERVER_ONLY_COLLECTIONS, 'unlistedCollection']) {
  describeCollection(`${name}, server only`, { name }, {});
}
