import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { refundPayment } from '../../functions/src/payments/gateway-steps.js';
import {
  actions,
  assertRefused,
  context,
  getWalletBalance,
  listDocuments,
  payAs,
  setGatewayMode,
  simulator,
} from '../support/backend.mjs';

await actions.seedCatalog();

function setDay(day) {
  context.clock.freeze(Date.parse(day));
}

beforeEach(() => setDay('2030-03-01'));

function createViewer() {
  return actions.createUser({ walletXof: 10_000 });
}

/** Buys 30 days for 3,000 F, unless `data` says otherwise. */
function callSubscribeTv(user, data) {
  return payAs(user, 'subscribeTv', { planId: 'tv-essential', expectedTotalXof: 3000, ...data });
}

async function createSubscriber() {
  const user = await createViewer();
  return { user, transaction: await callSubscribeTv(user) };
}

/** Returns the state and the renewal day of each subscription of `user`. */
async function describeSubscriptions(user) {
  const subscriptions = await listDocuments('tvSubscriptions', user);
  return subscriptions.map(
    ({ state, renewsAt }) => `${state} ${new Date(renewsAt).toISOString().slice(0, 10)}`,
  );
}

function runLapseJob() {
  return actions.runJobs({ name: 'lapseTvSubscriptions' });
}

test("subscribeTv debits the plan's price", async () => {
  const { user } = await createSubscriber();

  assert.equal(await getWalletBalance(user), 7000);
});

test('subscribeTv activates the plan for one period', async () => {
  const { user } = await createSubscriber();

  assert.deepEqual(await describeSubscriptions(user), ['active 2030-03-31']);
});

test('an early renewal extends from renewsAt', async () => {
  const { user } = await createSubscriber();
  setDay('2030-03-20');

  await callSubscribeTv(user);

  assert.deepEqual(await describeSubscriptions(user), ['active 2030-04-30']);
});

test('a renewal after a lapse starts on the day of payment', async () => {
  const { user } = await createSubscriber();
  setDay('2030-05-01');
  await runLapseJob();

  await callSubscribeTv(user);

  assert.deepEqual(await describeSubscriptions(user), ['active 2030-05-31']);
});

test('two concurrent purchases each add a period', async () => {
  const user = await createViewer();

  await Promise.all([callSubscribeTv(user), callSubscribeTv(user)]);

  assert.deepEqual(await describeSubscriptions(user), ['active 2030-04-30']);
});

test('a declined purchase returns the money and activates nothing', async () => {
  setGatewayMode('operator', 'decline');

  const { user } = await createSubscriber();

  assert.equal(await getWalletBalance(user), 10_000);
  assert.deepEqual(await describeSubscriptions(user), []);
});

test('a purchase whose gateway hangs stays pending and activates nothing', async (testContext) => {
  setGatewayMode('operator', 'hang');

  const { user, transaction } = await createSubscriber();
  // Left pending, it would be logged as unresolved by a later test's reconciliation.
  testContext.after(() => actions.resolvePayment({ correlationId: transaction.id }));

  assert.equal(transaction.state, 'pending');
  assert.deepEqual(await describeSubscriptions(user), []);
});

test('the period of a late success starts when it settles', async () => {
  setGatewayMode('operator', 'defer');
  const { user, transaction } = await createSubscriber();
  await actions.resolvePayment({ correlationId: transaction.id, sendsCallback: false });
  setDay('2030-03-02');

  await actions.runJobs({ name: 'reconcilePayments' });

  assert.deepEqual(await describeSubscriptions(user), ['active 2030-04-01']);
});

test('the job leaves a subscription active before renewsAt', async () => {
  const { user } = await createSubscriber();
  setDay('2030-03-30');

  await runLapseJob();

  assert.deepEqual(await describeSubscriptions(user), ['active 2030-03-31']);
});

test('the job lapses a subscription at renewsAt', async () => {
  const { user } = await createSubscriber();
  setDay('2030-03-31');

  await runLapseJob();

  assert.deepEqual(await describeSubscriptions(user), ['lapsed 2030-03-31']);
});

test('a lapse is notified once, at the first job run', async () => {
  const { user } = await createSubscriber();
  setDay('2030-03-31');
  await runLapseJob();
  setDay('2030-04-01');

  await runLapseJob();

  const notifications = await listDocuments('notifications', user);
  assert.deepEqual(
    notifications.map(({ type, createdAt }) => [type, createdAt]),
    [['tv_subscription_lapsed', Date.parse('2030-03-31')]],
  );
});

test('a refund returns the money and ends the subscription', async () => {
  const { user, transaction } = await createSubscriber();
  setDay('2030-03-05');

  await refundPayment(context, transaction.id, 'support_refund');

  assert.equal(await getWalletBalance(user), 10_000);
  assert.deepEqual(await describeSubscriptions(user), ['lapsed 2030-03-05']);
});

test("a refund cancels the operator's order", async () => {
  const { transaction } = await createSubscriber();

  await refundPayment(context, transaction.id, 'support_refund');

  assert.equal(simulator.book.payments.get(transaction.id).state, 'reversed');
});

test('the refund of a renewal keeps the earlier period', async () => {
  const { user } = await createSubscriber();
  const renewal = await callSubscribeTv(user);

  await refundPayment(context, renewal.id, 'support_refund');

  assert.deepEqual(await describeSubscriptions(user), ['active 2030-03-31']);
});

test('the refund of an expired period keeps a later one', async () => {
  const { user, transaction } = await createSubscriber();
  setDay('2030-05-01');
  await callSubscribeTv(user);

  await refundPayment(context, transaction.id, 'support_refund');

  assert.deepEqual(await describeSubscriptions(user), ['active 2030-05-31']);
});

test('subscribeTv refuses a renewal more than 365 days before renewsAt', async () => {
  const { user } = await createSubscriber();
  const data = { renewsAt: Date.parse('2031-03-02') };
  await actions.setDocument({ path: `tvSubscriptions/${user.id}_tv-essential`, data });

  await assertRefused(callSubscribeTv(user), 'TV_RENEWAL_TOO_EARLY');
});

test("subscribeTv refuses a total that is not the plan's price", async () => {
  const user = await createViewer();

  await assertRefused(callSubscribeTv(user, { expectedTotalXof: 2500 }), 'PRICE_CHANGED');
});

test('subscribeTv refuses a withdrawn plan', async () => {
  const user = await createViewer();
  await actions.setDocument({ path: 'tvPlans/tv-sport', data: { isAvailable: false } });

  await assertRefused(callSubscribeTv(user, { planId: 'tv-sport' }), 'TV_PLAN_UNAVAILABLE');
});
