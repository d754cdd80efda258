import assert from 'node:assert/strict';
import { test } from 'node:test';

import { actions, context, listDocuments } from '../support/backend.mjs';

const { awa } = await actions.seedAll();

async function fetchArtwork(collectionName) {
  const { docs } = await context.db.collection(collectionName).get();
  return Promise.all(docs.map(async (record) => (await fetch(record.get('imageUrl'))).text()));
}

test('each illustrated sample record has its own SVG artwork', async () => {
  const collectionNames = ['articles', 'ecardProducts', 'tvPlans', 'events', 'products'];

  const images = (await Promise.all(collectionNames.map(fetchArtwork))).flat();

  assert.deepEqual(new Set(images.map((image) => image.slice(0, 4))), new Set(['<svg']));
  assert.equal(new Set(images).size, images.length);
});

test('the seed gives Awa an active and a lapsed TV subscription', async () => {
  const subscriptions = await listDocuments('tvSubscriptions', awa);

  assert.deepEqual(subscriptions.map(({ state }) => state).sort(), ['active', 'lapsed']);
});

test('the seed gives Awa an e-card', async () => {
  const ecards = await listDocuments('ecards', awa);

  assert.deepEqual(
    ecards.map(({ product }) => product),
    ['Ciné Lagune'],
  );
});
