import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { refundPayment } from '../../functions/src/payments/gateway-steps.js';
import { cashDepositKind } from '../../functions/src/wallet/cash-deposit.js';
import {
  actions,
  context,
  getWalletBalance,
  listDocuments,
  runReconciliation,
  simulator,
} from '../support/backend.mjs';

async function createUserAndDeposit() {
  const user = await actions.createUser();
  return [user, { msisdn: user.msisdn, amountXof: 5000, transactionReference: randomUUID() }];
}

function createNotice({ msisdn, amountXof, transactionReference }, overrides) {
  return {
    transactionReference,
    transactionStatus: 'completed',
    amount: String(amountXof),
    currency: 'XOF',
    creditParty: [{ key: 'msisdn', value: msisdn }],
    senderKyc: { subjectName: { fullName: 'Point Tama Abobo' } },
    ...overrides,
  };
}

function sendNotice(deposit, overrides) {
  return simulator.callEndpoint('cashDeposit', { body: createNotice(deposit, overrides) });
}

test('a deposit credits the wallet', async () => {
  const [user, deposit] = await createUserAndDeposit();

  await sendNotice(deposit);

  assert.equal(await getWalletBalance(user), 5000);
});

test('a deposit is an incoming Transaction that names the agent', async () => {
  const [user, deposit] = await createUserAndDeposit();

  await sendNotice(deposit);

  const [{ direction, state, counterparty }] = await listDocuments('transactions', user);
  assert.deepEqual([direction, state, counterparty], ['in', 'succeeded', 'Point Tama Abobo']);
});

test('a deposit adds an inbox item', async () => {
  const [user, deposit] = await createUserAndDeposit();

  await sendNotice(deposit);

  const [{ type, params }] = await listDocuments('notifications', user);
  assert.deepEqual([type, params.amountXof], ['payment_received', 5000]);
});

test('concurrent and later repeats of a notice credit once', async () => {
  const [user, deposit] = await createUserAndDeposit();

  await Promise.all([sendNotice(deposit), sendNotice(deposit), sendNotice(deposit)]);
  const { status } = await sendNotice(deposit);

  assert.deepEqual([status, await getWalletBalance(user)], [200, 5000]);
});

test('a transactionReference that is reused for another wallet is refused', async () => {
  const [, deposit] = await createUserAndDeposit();
  const { msisdn } = await actions.createUser();
  await sendNotice(deposit);

  const { body } = await sendNotice({ ...deposit, msisdn });

  assert.equal(body.reason, 'REQUEST_ID_REUSED');
});

test('a notice with a wrong signature credits nothing', async () => {
  const [user, deposit] = await createUserAndDeposit();

  const { status } = await fetch(`${context.settings.functionsBaseUrl}/cashDeposit`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      'X-CorrelationID': randomUUID(),
      'X-Signature': '0'.repeat(64),
    },
    body: JSON.stringify(createNotice(deposit)),
  });

  assert.deepEqual([status, await getWalletBalance(user)], [401, 0]);
});

for (const overrides of [
  { amount: '0' },
  { amount: '-500' },
  { amount: '500.50' },
  { amount: '100000000' },
  { currency: 'EUR' },
  { transactionStatus: 'pending' },
]) {
  test(`a notice with ${JSON.stringify(overrides)} credits nothing`, async () => {
    const [user, deposit] = await createUserAndDeposit();

    const { status } = await sendNotice(deposit, overrides);

    assert.deepEqual([status, await getWalletBalance(user)], [400, 0]);
  });
}

test('a deposit for a user without a wallet gets status 404', async () => {
  const { msisdn } = await actions.createUser({ name: null });

  assert.equal((await actions.sendCashDeposit({ msisdn, amountXof: 5000 })).status, 404);
});

test('a deposit to a frozen wallet is refused', async () => {
  const [user, deposit] = await createUserAndDeposit();
  await actions.setDocument({ path: `balances/${user.id}`, data: { isFrozen: true } });

  assert.equal((await sendNotice(deposit)).body.reason, 'WALLET_FROZEN');
});

test('reconciliation credits a deposit whose settlement was interrupted', async (testContext) => {
  const [user, deposit] = await createUserAndDeposit();
  testContext.mock.method(context.logger, 'error', () => {});
  const throwInterruption = () => assert.fail('settlement is interrupted');
  testContext.mock.method(cashDepositKind, 'fulfill', throwInterruption, { times: 1 });
  const { status } = await sendNotice(deposit);

  await runReconciliation();

  assert.deepEqual([status, await getWalletBalance(user)], [500, 5000]);
});

test("an agent's reversal takes the deposit back", async () => {
  const [user, deposit] = await createUserAndDeposit();
  await actions.sendCashDeposit(deposit);

  await actions.refundPayment({ correlationId: deposit.transactionReference });

  assert.equal(await getWalletBalance(user), 0);
});

test('a deposit that arrives after its reversal credits nothing', async () => {
  const [user, deposit] = await createUserAndDeposit();
  await sendNotice(deposit, { transactionStatus: 'reversed' });

  const { body } = await sendNotice(deposit);

  assert.deepEqual([body.state, await getWalletBalance(user)], ['reversed', 0]);
});

test('a support refund of a deposit reaches the partner', async () => {
  const [, deposit] = await createUserAndDeposit();
  const { body } = await actions.sendCashDeposit(deposit);

  await refundPayment(context, body.transactionId, 'support_refund');

  assert.equal(simulator.book.payments.get(deposit.transactionReference).state, 'reversed');
});
