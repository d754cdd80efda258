import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  actions,
  callAs,
  context,
  listDocuments,
  runReconciliation,
  setGatewayMode,
} from '../support/backend.mjs';
import { callBuyPass, createLineUser, importPass } from '../support/lines.mjs';

const PURCHASE_TIME = '2040-05-01T12:00:00Z';
const REMINDER_TIME = '2040-05-07T12:00:00Z';
const END_TIME = '2040-05-08T12:00:00Z';

await importPass('standard', { validityHours: 168 });
await importPass('daily', { validityHours: 24 });

async function createSubscriber(passId = 'standard') {
  const user = await createLineUser({ airtimeXof: 1000 });
  context.clock.freeze(Date.parse(PURCHASE_TIME));
  await callBuyPass(user, { passId });
  return user;
}

function runJobAt(instant) {
  context.clock.freeze(Date.parse(instant));
  return actions.runJobs({ name: 'checkSubscriptions' });
}

for (const [instant, expectedState] of [
  ['2040-05-08T11:59:59.999Z', 'active'],
  [END_TIME, 'expired'],
]) {
  test(`a Subscription that ends at ${END_TIME} is ${expectedState} at ${instant}`, async () => {
    const user = await createSubscriber();
    await runJobAt(REMINDER_TIME);

    await runJobAt(instant);

    assert.equal((await listDocuments('subscriptions', user))[0].state, expectedState);
  });
}

test('refreshLine omits a Subscription at endAt, before the job has run', async () => {
  const user = await createSubscriber();
  context.clock.freeze(Date.parse(END_TIME));

  assert.deepEqual((await callAs(user, 'refreshLine')).offers.subscriptions, []);
});

test('a late settlement starts the Subscription at the activation', async () => {
  const user = await createLineUser({ airtimeXof: 500 });
  context.clock.freeze(Date.parse(PURCHASE_TIME));
  setGatewayMode('operator', 'drop');
  await callBuyPass(user);

  await runReconciliation();

  assert.equal((await listDocuments('subscriptions', user))[0].startAt, Date.parse(PURCHASE_TIME));
});

for (const [passId, instant, expectedTypes] of [
  ['standard', '2040-05-07T11:59:59.999Z', []],
  ['standard', REMINDER_TIME, ['pass_expiring']],
  ['standard', END_TIME, []],
  ['daily', '2040-05-02T05:59:59.999Z', []],
  ['daily', '2040-05-02T06:00:00.000Z', ['pass_expiring']],
]) {
  test(`a first check of the ${passId} pass at ${instant} notifies [${expectedTypes}]`, async () => {
    const user = await createSubscriber(passId);

    await runJobAt(instant);

    const notifications = await listDocuments('notifications', user);
    assert.deepEqual(
      notifications.map(({ type }) => type),
      expectedTypes,
    );
  });
}

test('the reminder is sent once', async () => {
  const user = await createSubscriber();
  await runJobAt(REMINDER_TIME);

  await runJobAt('2040-05-07T18:00:00Z');

  const notifications = await listDocuments('notifications', user);
  assert.deepEqual(
    notifications.map(({ createdAt }) => createdAt),
    [Date.parse(REMINDER_TIME)],
  );
});

test('a pass that was bought again gets no reminder', async () => {
  const user = await createSubscriber();
  await actions.advanceClock({ minutes: 5 * 1440 });
  await callBuyPass(user);

  await runJobAt(REMINDER_TIME);

  assert.deepEqual(await listDocuments('notifications', user), []);
});
