import assert from 'node:assert/strict';
import { test } from 'node:test';

import { actions, callAs, context, setGatewayMode } from '../support/backend.mjs';
import {
  callBuyPass,
  createLineUser,
  createOtherOperatorUser,
  getMirroredBalance,
  importPass,
} from '../support/lines.mjs';

await importPass('standard');

function importPromotedPass(id, promoStartAt, promoEndAt) {
  return importPass(id, { promoPriceXof: 400, promoStartAt, promoEndAt });
}

test('refreshLine mirrors airtime, data and minutes', async () => {
  const user = await createLineUser({ airtimeXof: 3250, dataMb: 4200, minutes: 85 });

  await callAs(user, 'refreshLine');

  const { airtimeXof, dataMb, minutes } = await getMirroredBalance(user);
  assert.deepEqual([airtimeXof, dataMb, minutes], [3250, 4200, 85]);
});

test('data use lowers dataMb and keeps dataTotalMb', async () => {
  const user = await createLineUser({ dataMb: 1000 });
  await actions.simulateUsage({ msisdn: user.msisdn, service: 'data', quantity: 400 });

  const { balance } = await callAs(user, 'refreshLine');

  assert.deepEqual([balance.dataMb, balance.dataTotalMb], [600, 1000]);
});

test('the data of an expired pass leaves the balance', async () => {
  const user = await createLineUser({ airtimeXof: 500 });
  await callBuyPass(user);
  await actions.advanceClock({ minutes: 72 * 60 });

  assert.equal((await callAs(user, 'refreshLine')).balance.dataMb, 0);
});

test("another operator's number has a wallet balance and no line balance", async () => {
  const user = await createOtherOperatorUser({ walletXof: 700 });

  const { balance } = await callAs(user, 'refreshLine');

  assert.deepEqual(
    [balance.isOperatorLine, balance.airtimeXof, balance.walletXof],
    [false, null, 700],
  );
});

for (const mode of ['error', 'unreachable']) {
  test(`the last values are returned as stale in operator mode ${mode}`, async () => {
    const user = await createLineUser({ airtimeXof: 1000 });
    await callAs(user, 'refreshLine');
    setGatewayMode('operator', mode);

    const { balance, isStale } = await callAs(user, 'refreshLine');

    assert.deepEqual([balance.airtimeXof, isStale], [1000, true]);
  });
}

test('a balance that was never read stays null when the operator is unreachable', async () => {
  const user = await createLineUser({ airtimeXof: 1000 });
  setGatewayMode('operator', 'unreachable');

  assert.equal((await callAs(user, 'refreshLine')).balance.airtimeXof, null);
});

test('an unchanged balance is not written again', async () => {
  const user = await createLineUser({ airtimeXof: 1000 });
  context.clock.freeze(1_800_000_000_000);
  await callAs(user, 'refreshLine');
  await actions.advanceClock({ minutes: 1 });

  await callAs(user, 'refreshLine');

  assert.equal((await getMirroredBalance(user)).fetchedAt, 1_800_000_000_000);
});

test('a slow operator answer does not replace a newer one', async (testContext) => {
  const user = await createLineUser({ airtimeXof: 1000 });
  const fetchMock = testContext.mock.method(context.gateways.operator, 'fetchLineBalances');
  fetchMock.mock.mockImplementationOnce(async () => {
    await actions.setLineBalances({ msisdn: user.msisdn, airtimeXof: 400 });
    await callAs(user, 'refreshLine');
    return { airtimeXof: 1000, dataMb: 0, dataTotalMb: 0, minutes: 0 };
  });

  await callAs(user, 'refreshLine');

  assert.equal((await getMirroredBalance(user)).airtimeXof, 400);
});

test('a slow operator answer has the fetchedAt of its request', async (testContext) => {
  const user = await createLineUser();
  context.clock.freeze(1_800_000_000_000);
  testContext.mock.method(context.gateways.operator, 'fetchLineBalances', async () => {
    await actions.advanceClock({ minutes: 1 });
    return { airtimeXof: 1000, dataMb: 0, dataTotalMb: 0, minutes: 0 };
  });

  const { balance } = await callAs(user, 'refreshLine');

  assert.equal(balance.fetchedAt, 1_800_000_000_000);
});

test('offers that the app already holds are not sent again', async () => {
  const user = await createLineUser();
  const { offersVersion } = await callAs(user, 'refreshLine');

  assert.equal((await callAs(user, 'refreshLine', { offersVersion })).offers, null);
});

test('a new Subscription is sent with the pass that renews it', async () => {
  const user = await createLineUser({ airtimeXof: 500 });
  const { offersVersion } = await callAs(user, 'refreshLine');
  await callBuyPass(user);

  const { offers } = await callAs(user, 'refreshLine', { offersVersion });

  assert.deepEqual(
    [offers.subscriptions[0].passId, offers.renewablePasses[0].id],
    ['standard', 'standard'],
  );
});

test('only the promotions inside their window are offered', async () => {
  const user = await createLineUser();
  await importPromotedPass('ended', '2040-01-01T00:00:00Z', '2040-02-01T00:00:00Z');
  await importPromotedPass('current', '2040-02-01T00:00:00Z', '2040-03-01T00:00:00Z');
  await importPromotedPass('future', '2040-03-01T00:00:00Z', '2040-04-01T00:00:00Z');
  context.clock.freeze(Date.parse('2040-02-01T00:00:00Z'));

  const { offers } = await callAs(user, 'refreshLine');

  assert.deepEqual(
    offers.promotions.map(({ id }) => id),
    ['current'],
  );
});
