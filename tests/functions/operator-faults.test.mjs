import assert from 'node:assert/strict';
import { test } from 'node:test';

import { refundPayment, submitPayment } from '../../functions/src/payments/gateway-steps.js';
import {
  actions,
  assertRefused,
  context,
  getTransactionState,
  getWalletBalance,
  listDocuments,
  payAs,
  runReconciliation,
  setGatewayMode,
  simulator,
} from '../support/backend.mjs';
import { callBuyPass, createLineUser, getOperatorAirtime, importPass } from '../support/lines.mjs';

await importPass('standard');

function buyPassWithWallet(user) {
  return callBuyPass(user, { fundingSource: 'wallet' });
}

function topUpAirtime(user) {
  return payAs(user, 'topUpLine', { amountXof: 500, expectedTotalXof: 500 });
}

async function transferAirtime(user) {
  const recipientMsisdn = await actions.createMsisdn();
  const data = { recipientMsisdn, amountXof: 200, expectedTotalXof: 200 };
  return payAs(user, 'transferLineBalance', data);
}

for (const makePayment of [buyPassWithWallet, topUpAirtime]) {
  test(`${makePayment.name}: a decline returns the wallet money`, async () => {
    const user = await createLineUser({ walletXof: 2000 });
    setGatewayMode('operator', 'decline');

    const { state } = await makePayment(user);

    assert.deepEqual([state, await getWalletBalance(user)], ['failed', 2000]);
  });

  test(`${makePayment.name}: the operator's refund returns the wallet money`, async () => {
    const user = await createLineUser({ walletXof: 2000 });
    const { id } = await makePayment(user);

    await actions.refundPayment({ correlationId: id });

    assert.equal(await getWalletBalance(user), 2000);
  });

  test(`${makePayment.name}: Tama's refund cancels the payment at the operator`, async () => {
    const { id } = await makePayment(await createLineUser({ walletXof: 2000 }));

    const { refundState } = await refundPayment(context, id, 'support_refund');

    assert.deepEqual(
      [refundState, simulator.book.payments.get(id).state],
      ['succeeded', 'reversed'],
    );
  });
}

test('a hung order stays pending, then settles once', async () => {
  const user = await createLineUser({ walletXof: 2000 });
  setGatewayMode('operator', 'hang');
  const { id, state } = await buyPassWithWallet(user);
  assert.equal(state, 'pending');

  await actions.resolvePayment({ correlationId: id });
  await simulator.book.payments.get(id).notify();
  await runReconciliation();

  assert.equal((await listDocuments('subscriptions', user)).length, 1);
  assert.equal(await getWalletBalance(user), 1500);
});

for (const mode of ['drop', 'malformed']) {
  test(`reconciliation settles a top-up after operator mode ${mode}, with one credit`, async () => {
    const user = await createLineUser({ walletXof: 2000 });
    setGatewayMode('operator', mode);
    const transaction = await topUpAirtime(user);

    await runReconciliation();

    assert.equal(await getTransactionState(transaction), 'succeeded');
    assert.equal(await getOperatorAirtime(user), 500);
  });
}

test('the operator deduplicates a payment that is submitted again', async () => {
  const user = await createLineUser({ walletXof: 2000 });
  const transaction = await topUpAirtime(user);

  await submitPayment(context, transaction);

  assert.equal(await getOperatorAirtime(user), 500);
});

test('reconciliation submits a payment that the operator never received', async () => {
  const user = await createLineUser({ walletXof: 2000 });
  setGatewayMode('operator', 'defer');
  const { id } = await topUpAirtime(user);
  simulator.book.payments.delete(id);
  setGatewayMode('operator', 'approve');

  await runReconciliation();

  assert.equal(await getOperatorAirtime(user), 500);
});

test('an unreachable operator refuses the payment before any debit', async () => {
  const user = await createLineUser({ walletXof: 2000 });
  setGatewayMode('operator', 'unreachable');

  await assertRefused(topUpAirtime(user), 'PARTNER_UNAVAILABLE');
  assert.equal(await getWalletBalance(user), 2000);
});

test('a failed mirror refresh does not hide a settlement', async () => {
  const user = await createLineUser({ walletXof: 2000 });
  setGatewayMode('operator', 'defer');
  const { id } = await topUpAirtime(user);
  await actions.resolvePayment({ correlationId: id, sendsCallback: false });
  setGatewayMode('operator', 'error');

  assert.equal((await simulator.book.payments.get(id).notify()).status, 204);
});

test('a refunded pass expires its Subscription', async () => {
  const user = await createLineUser({ airtimeXof: 500 });
  const { id } = await callBuyPass(user);

  await actions.refundPayment({ correlationId: id });

  assert.equal((await listDocuments('subscriptions', user))[0].state, 'expired');
});

test('a refunded transfer returns the airtime to the sender', async () => {
  const sender = await createLineUser({ airtimeXof: 500 });
  const { id } = await transferAirtime(sender);

  await actions.refundPayment({ correlationId: id });

  assert.equal(await getOperatorAirtime(sender), 500);
});

test("Tama's refund of a transfer cancels it at the operator", async () => {
  const sender = await createLineUser({ airtimeXof: 500 });
  const { id } = await transferAirtime(sender);

  await refundPayment(context, id, 'support_refund');

  assert.equal(await getOperatorAirtime(sender), 500);
});

test('the operator refuses to cancel a top-up that was spent', async () => {
  const user = await createLineUser({ walletXof: 2000 });
  const transaction = await topUpAirtime(user);
  await actions.simulateUsage({ msisdn: user.msisdn, service: 'call', quantity: 60 });

  const outcome = await context.gateways.operator.refundPayment(transaction, {
    type: 'topupBalance',
  });

  assert.deepEqual(outcome, { state: 'failed' });
});
