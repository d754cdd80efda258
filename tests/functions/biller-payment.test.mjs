import assert from 'node:assert/strict';
import { test } from 'node:test';

import { parseMeterTokens } from '../../functions/src/bills/meter-tokens.js';
import {
  actions,
  assertRefused,
  callAs,
  getDocument,
  getTransactionState,
  getWalletBalance,
  listDocuments,
  runReconciliation,
  setGatewayMode,
  simulator,
} from '../support/backend.mjs';

await actions.seedCatalog();

const WATER_ACCOUNT = { billerId: 'eaux-lagunes', reference: '310045872' };
const METER = { billerId: 'eburnie-prepaid', reference: '24000000017' };
const THREE_TOKEN_METER = { ...METER, reference: '24000000033' };

function createPayer() {
  return actions.createUser({ walletXof: 30_000 });
}

function payBiller(user, account, amountXof = 10_000) {
  return actions.payBiller({ userId: user.id, ...account, amountXof });
}

function listIssuedTokens({ id }) {
  const { metadata } = simulator.book.payments.get(id);
  return metadata.filter(({ key }) => key.startsWith('token')).map(({ value }) => value);
}

async function listStoredTokens({ id }) {
  return (await getDocument(`transactions/${id}`)).details.meterTokens;
}

test('lookUpBillerAccount returns the holder of a reference typed with spaces', async () => {
  const data = { ...METER, reference: '2400 000 0017' };

  const account = await callAs(await createPayer(), 'lookUpBillerAccount', data);

  assert.deepEqual(account, { reference: '24000000017', holderName: 'Awa Koné' });
});

test('a biller without an account lookup has no holder name', async () => {
  const payment = await payBiller(await createPayer(), {
    billerId: 'ivoluz-cocody',
    reference: '4',
  });

  assert.deepEqual([payment.state, payment.details.holderName], ['succeeded', null]);
});

for (const [description, account, reason] of [
  ['an unknown biller', { ...METER, billerId: 'unknown' }, 'BILLER_NOT_FOUND'],
  ['a reference of the wrong length', { ...METER, reference: '2400' }, 'INVALID_REFERENCE'],
  ['a mistyped meter', { ...METER, reference: '24000000071' }, 'BILLER_ACCOUNT_NOT_FOUND'],
]) {
  test(`a payment to ${description} is refused with ${reason}`, async () => {
    await assertRefused(payBiller(await createPayer(), account), reason);
  });
}

test('an unreachable gateway is not reported as an unknown account', async () => {
  const user = await createPayer();
  setGatewayMode('money', 'unreachable');

  await assertRefused(callAs(user, 'lookUpBillerAccount', METER), 'PARTNER_UNAVAILABLE');
});

test("an amount below the biller's minimum is refused, naming the minimum", async () => {
  await assert.rejects(payBiller(await createPayer(), METER, 999), {
    reason: 'AMOUNT_BELOW_MINIMUM',
    details: { minXof: 1000 },
  });
});

test("a payment of the biller's minimum debits that amount and no fee", async () => {
  const user = await createPayer();

  await payBiller(user, WATER_ACCOUNT, 500);

  assert.equal(await getWalletBalance(user), 29_500);
});

test('a declined bill payment returns the money', async () => {
  const user = await createPayer();
  setGatewayMode('money', 'decline');

  await payBiller(user, METER);

  assert.equal(await getWalletBalance(user), 30_000);
});

test('a reference that was paid twice is saved once, with the last amount', async () => {
  const user = await createPayer();
  await payBiller(user, WATER_ACCOUNT, 4000);
  await payBiller(user, { ...WATER_ACCOUNT, reference: '310 045 872' }, 6000);

  const accounts = await listDocuments('billerAccounts', user);

  assert.deepEqual(
    accounts.map(({ reference, lastAmountXof }) => [reference, lastAmountXof]),
    [['310045872', 6000]],
  );
});

test('pump and booking numbers are not saved for another payment', async () => {
  const user = await createPayer();
  await payBiller(user, { billerId: 'ivoluz-cocody', reference: '3' });
  await payBiller(user, { billerId: 'scene-ebene', reference: 'R5555' });

  assert.deepEqual(await listDocuments('billerAccounts', user), []);
});

test('a prepaid meter payment returns a 20-digit token and its energy', async () => {
  const { details } = await payBiller(await createPayer(), METER, 10_000);

  assert.match(details.meterTokens.join(), /^\d{20}$/);
  assert.equal(details.energyKwh, 114.9);
});

test('three tokens that arrive by callback are stored in entry order', async () => {
  const user = await createPayer();
  setGatewayMode('money', 'defer');
  const payment = await payBiller(user, THREE_TOKEN_METER);

  await actions.resolvePayment({ correlationId: payment.id });

  assert.deepEqual(await listStoredTokens(payment), listIssuedTokens(payment));
});

test('reconciliation recovers the token of a dropped reply', async () => {
  const user = await createPayer();
  setGatewayMode('money', 'drop');
  const payment = await payBiller(user, METER);

  await runReconciliation();

  assert.deepEqual(await listStoredTokens(payment), listIssuedTokens(payment));
});

test('a payment that delivered a token cannot be refunded', async () => {
  const { id } = await payBiller(await createPayer(), METER);

  const { body } = await actions.refundPayment({ correlationId: id });

  assert.equal(body.reason, 'CODE_DELIVERED');
});

test('a water payment can be refunded', async () => {
  const payment = await payBiller(await createPayer(), WATER_ACCOUNT);

  await actions.refundPayment({ correlationId: payment.id });

  assert.equal(await getTransactionState(payment), 'reversed');
});

test('tokens are ordered by the number in their key', () => {
  const { meterTokens } = parseMeterTokens([
    { key: 'token10', value: '22222222222222222222' },
    { key: 'token2', value: '0111 1111 1111 1111 1111' },
  ]);

  assert.deepEqual(meterTokens, ['01111111111111111111', '22222222222222222222']);
});

test('malformed metadata gives no token and does not throw', () => {
  assert.deepEqual(parseMeterTokens('token1'), { meterTokens: [], energyKwh: null });
});
