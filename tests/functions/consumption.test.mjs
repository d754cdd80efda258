import assert from 'node:assert/strict';
import { test } from 'node:test';

import { summarizeUsage } from '@tama/functions/domain/usage';
import { Query } from 'firebase-admin/firestore';

import { actions, callAs, context, setGatewayMode } from '../support/backend.mjs';
import {
  callBuyPass,
  createLineUser,
  createOtherOperatorUser,
  importPass,
} from '../support/lines.mjs';

const SMS = { service: 'sms', costXof: 25 };

await importPass('standard');

function addUsage({ msisdn }, records, repeatCount) {
  return actions.addUsageRecords({ msisdn, records, repeatCount });
}

async function createUserWithUsage(records, repeatCount) {
  const user = await createLineUser();
  await addUsage(user, records, repeatCount);
  return user;
}

async function getTotals(user) {
  const { costsByDay } = await callAs(user, 'getConsumption');
  return summarizeUsage(costsByDay, 30, context.clock.now()).totals;
}

/** Resolves to the number of documents that the server reads during `operation`. */
async function countReads({ mock }, operation) {
  const documentReads = mock.method(context.db, 'getAll');
  const queries = mock.method(Query.prototype, 'get');
  await operation();
  const snapshots = await Promise.all(queries.mock.calls.map(({ result }) => result));
  const documents = await Promise.all(documentReads.mock.calls.map(({ result }) => result));
  return documents.flat().length + snapshots.reduce((sum, { size }) => sum + size, 0);
}

test('the totals separate calls, SMS, services and passes', async () => {
  const user = await createLineUser({ airtimeXof: 1000 });
  await actions.simulateUsage({ msisdn: user.msisdn, service: 'call', quantity: 72 });
  await actions.simulateUsage({ msisdn: user.msisdn, service: 'sms', quantity: 2 });
  await actions.simulateUsage({ msisdn: user.msisdn, service: 'vas', quantity: 1 });
  await callBuyPass(user);

  assert.deepEqual(await getTotals(user), {
    totalXof: 770,
    call: 120,
    sms: 50,
    vas: 100,
    pass: 500,
  });
});

test('the first page holds the newest 20 records', async () => {
  const user = await createUserWithUsage([{ ...SMS, ageDays: 2 }], 25);
  await addUsage(user, [{ service: 'call', ageDays: 1 }]);

  const { records } = await callAs(user, 'getConsumption');

  assert.deepEqual([records.length, records[0].type], [20, 'call']);
});

test('a record that one reply holds twice counts once', async () => {
  const user = await createUserWithUsage([{ ...SMS, id: 'duplicate' }], 2);

  assert.equal((await getTotals(user)).sms, 25);
});

test('a record that is delivered again days later counts once', async () => {
  const user = await createUserWithUsage([{ ...SMS, id: 'duplicate' }]);
  await getTotals(user);
  await actions.advanceClock({ minutes: 3 * 1440 });
  await addUsage(user, [{ ...SMS, id: 'duplicate', ageDays: 3 }]);

  assert.equal((await getTotals(user)).sms, 25);
});

test('a late record counts on the day of its use', async () => {
  context.clock.freeze(Date.parse('2040-05-20T12:00:00Z'));
  const user = await createUserWithUsage([SMS]);
  await getTotals(user);
  await addUsage(user, [{ service: 'call', costXof: 120, ageDays: 10 }]);

  const { costsByDay } = await callAs(user, 'getConsumption');

  assert.deepEqual(costsByDay, { '2040-05-10': { call: 120 }, '2040-05-20': { sms: 25 } });
});

test('concurrent calls count each record once', async () => {
  const user = await createUserWithUsage([SMS], 4);

  await Promise.all([getTotals(user), getTotals(user), getTotals(user)]);

  assert.equal((await getTotals(user)).sms, 100);
});

test('a day leaves the reply when it leaves the period', async () => {
  const user = await createUserWithUsage([{ ...SMS, ageDays: 29 }]);
  await getTotals(user);
  await actions.advanceClock({ minutes: 1440 });

  const { costsByDay, records } = await callAs(user, 'getConsumption');

  assert.deepEqual([costsByDay, records], [{}, []]);
});

test('data is listed as a service only when it is charged', async () => {
  const user = await createUserWithUsage([
    { service: 'data', quantity: 50 },
    { service: 'data', quantity: 20, costXof: 40 },
  ]);

  const { records } = await callAs(user, 'getConsumption');

  assert.deepEqual(
    records.map(({ type, quantity }) => [type, quantity]),
    [['vas', 20]],
  );
});

test('the profile sums domestic usage and leaves roaming out', async () => {
  const user = await createUserWithUsage([
    { service: 'data', quantity: 50, ageDays: 5 },
    { service: 'data', quantity: 20, costXof: 40 },
    { service: 'data', quantity: 10, costXof: 900, isRoaming: true },
  ]);

  const { profile } = await callAs(user, 'getConsumption');

  assert.deepEqual(profile.data, { quantity: 70, includedQuantity: 50, costXof: 40 });
});

test('the stored totals are returned as stale when the operator is unreachable', async () => {
  const user = await createUserWithUsage([SMS]);
  await getTotals(user);
  setGatewayMode('operator', 'unreachable');

  const { costsByDay, isStale } = await callAs(user, 'getConsumption');

  assert.deepEqual([Object.values(costsByDay), isStale], [[{ sms: 25 }], true]);
});

test("another operator's number has no usage", async () => {
  assert.equal((await getTotals(await createOtherOperatorUser())).totalXof, 0);
});

for (const [recordCount, expectedTotalXof] of [
  [100, 2500],
  [10_000, 250_000],
]) {
  test(`the first opening totals ${recordCount} records in 22 reads`, async (testContext) => {
    const records = Array.from({ length: 25 }, (_, ageDays) => ({ ...SMS, ageDays }));
    const user = await createUserWithUsage(records, recordCount / 25);

    assert.equal(await countReads(testContext, () => getTotals(user)), 22);
    assert.equal((await getTotals(user)).totalXof, expectedTotalXof);
  });
}
