import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { actions, context, getDocument, simulator } from '../support/backend.mjs';

function createUpdate(fields) {
  return {
    id: randomUUID(),
    sequence: 1,
    leagueId: 'cup',
    league: { fr: 'Coupe', en: 'Cup' },
    home: 'US Cacao',
    away: 'Calaos FC',
    startsAt: '2030-03-01T16:00:00Z',
    state: 'live',
    scoreHome: 0,
    scoreAway: 0,
    minute: 12,
    ...fields,
  };
}

function sendUpdates(...matches) {
  return simulator.callEndpoint('scoresFeed', { body: { matches } });
}

async function getHomeScore({ id }) {
  return (await getDocument(`matches/${id}`)).scoreHome;
}

async function listSimulatedMatches() {
  const { docs } = await context.db.collection('matches').where('leagueId', '!=', 'cup').get();
  return docs;
}

test('the feed stores a new match', async () => {
  const update = createUpdate();

  await sendUpdates(update);

  const { home, state, minute, startsAt } = await getDocument(`matches/${update.id}`);
  assert.deepEqual([home, state, minute, startsAt], ['US Cacao', 'live', 12, 1_898_611_200_000]);
});

test('a higher sequence replaces the match, even with a lower score', async () => {
  const update = createUpdate({ scoreHome: 1 });
  await sendUpdates(update);

  await sendUpdates({ ...update, sequence: 2, scoreHome: 0 });

  assert.equal(await getHomeScore(update), 0);
});

test('a lower sequence is ignored', async () => {
  const update = createUpdate({ sequence: 5, scoreHome: 2 });
  await sendUpdates(update);

  await sendUpdates({ ...update, sequence: 4, scoreHome: 1 });

  assert.equal(await getHomeScore(update), 2);
});

test('the reply counts a repeated update as ignored', async () => {
  const update = createUpdate();
  await sendUpdates(update);

  const { body } = await sendUpdates(update, createUpdate());

  assert.deepEqual(body, { appliedCount: 1, ignoredCount: 1 });
});

test('the highest sequence wins within one request', async () => {
  const update = createUpdate({ sequence: 3, scoreHome: 3 });

  await sendUpdates(update, { ...update, sequence: 2, scoreHome: 2 });

  assert.equal(await getHomeScore(update), 3);
});

test('the highest sequence wins among concurrent requests', async () => {
  const update = createUpdate();

  await Promise.all(
    [2, 3, 1].map((sequence) => sendUpdates({ ...update, sequence, scoreHome: sequence })),
  );

  assert.equal(await getHomeScore(update), 3);
});

test('a live match with no minute rejects the whole request', async () => {
  const validUpdate = createUpdate();

  const { status, body } = await sendUpdates(validUpdate, createUpdate({ minute: null }));

  assert.deepEqual([status, body.field], [400, 'matches.1.minute']);
  assert.equal(await getDocument(`matches/${validUpdate.id}`), null);
});

test('the feed refuses an unsigned request', async () => {
  const response = await fetch(`${context.settings.functionsBaseUrl}/scoresFeed`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ matches: [createUpdate()] }),
  });

  assert.equal(response.status, 401);
});

test('the simulator publishes matches in every state', async () => {
  await actions.playMatches();

  const states = (await listSimulatedMatches()).map((match) => match.get('state'));
  assert.deepEqual(new Set(states), new Set(['finished', 'live', 'scheduled']));
});

test('the simulator finishes a live match after a clock jump', async () => {
  await actions.playMatches();
  const { id } = (await listSimulatedMatches()).find((match) => match.get('state') === 'live');
  await actions.advanceClock({ minutes: 3000 });

  await actions.playMatches();

  assert.equal((await getDocument(`matches/${id}`)).state, 'finished');
});
