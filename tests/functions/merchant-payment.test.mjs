import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createPaymentQr } from '@tama/functions/domain/payment-qr';

import { MERCHANTS } from '../../dev/backend/features/wallet/merchants.mjs';
import {
  actions,
  assertRefused,
  callAs,
  collectOutcomes,
  context,
  getWalletBalance,
  payAs,
  setGatewayMode,
  simulator,
} from '../support/backend.mjs';

await actions.seedCatalog();
const SAMPLE_PAYLOADS = await actions.getSampleQrPayloads();

function createPayer(walletXof = 5000) {
  return actions.createUser({ walletXof });
}

function createDynamicQr(params) {
  return actions.createMerchantQr({ amountXof: 1500, isDynamic: true, ...params });
}

function payQr(user, qrPayload, amountXof = 1500) {
  return payAs(user, 'payMerchant', { qrPayload, amountXof, expectedTotalXof: amountXof });
}

test('lookUpMerchant returns the registered merchant and the amount of a code', async () => {
  const qrPayload = SAMPLE_PAYLOADS.withAmount;

  const { name, amountXof } = await callAs(await createPayer(), 'lookUpMerchant', { qrPayload });

  assert.deepEqual([name, amountXof], ['Maquis du Plateau', 1500]);
});

test('lookUpMerchant finds a short code typed with a space', async () => {
  const { name } = await callAs(await createPayer(), 'lookUpMerchant', { shortCode: '100 202' });

  assert.equal(name, 'Supérette Belle Lagune');
});

test('lookUpMerchant treats a null field as absent', async () => {
  const data = { qrPayload: null, shortCode: '100201' };

  const { name } = await callAs(await createPayer(), 'lookUpMerchant', data);

  assert.equal(name, 'Maquis du Plateau');
});

for (const [description, data, reason] of [
  ['a damaged code', { qrPayload: SAMPLE_PAYLOADS.damaged }, 'CRC_MISMATCH'],
  ['another currency', { qrPayload: SAMPLE_PAYLOADS.otherCurrency }, 'UNSUPPORTED_CURRENCY'],
  ['a URL', { qrPayload: SAMPLE_PAYLOADS.url }, 'NOT_EMV'],
  ['an unknown alias', { qrPayload: SAMPLE_PAYLOADS.unknownMerchant }, 'MERCHANT_NOT_FOUND'],
  [
    'an alias that is not a UUID',
    { qrPayload: createPaymentQr({ payeeType: 'merchant', payeeId: 'a/b' }) },
    'MERCHANT_NOT_FOUND',
  ],
  [
    'a personal code',
    { qrPayload: createPaymentQr({ payeeType: 'person', payeeId: MERCHANTS.restaurant.id }) },
    'NOT_A_MERCHANT_QR',
  ],
  ['an unknown short code', { shortCode: '999999' }, 'MERCHANT_NOT_FOUND'],
  ['a five-digit short code', { shortCode: '10020' }, 'INVALID_MERCHANT_CODE'],
  ['a request with no code', {}, 'INVALID_INPUT'],
]) {
  test(`lookUpMerchant refuses ${description} with ${reason}`, async () => {
    await assertRefused(callAs(await createPayer(), 'lookUpMerchant', data), reason);
  });
}

test('a short code that two merchants share finds neither', async () => {
  for (const id of ['first', 'second']) {
    await actions.setDocument({ path: `merchants/${id}`, data: { name: id, shortCode: '555555' } });
  }

  const lookup = callAs(await createPayer(), 'lookUpMerchant', { shortCode: '555555' });

  await assertRefused(lookup, 'MERCHANT_NOT_FOUND');
});

test('the 61st merchant lookup in an hour is refused', async () => {
  const user = await createPayer();
  const lookUpMerchant = () => callAs(user, 'lookUpMerchant', { shortCode: '100201' });
  for (let count = 0; count < 60; count += 1) await lookUpMerchant();

  await assertRefused(lookUpMerchant(), 'RATE_LIMITED');
});

test('a merchant payment debits the amount and no fee', async () => {
  const user = await createPayer(5000);

  await payQr(user, SAMPLE_PAYLOADS.withAmount);

  assert.equal(await getWalletBalance(user), 3500);
});

test('a code without an amount is paid with the typed amount', async () => {
  const payment = await payQr(await createPayer(), SAMPLE_PAYLOADS.withoutAmount, 725);

  assert.deepEqual(
    [payment.kind, payment.state, payment.amountXof],
    ['merchant', 'succeeded', 725],
  );
});

test('a code with an amount cannot be paid with another amount', async () => {
  await assertRefused(payQr(await createPayer(), SAMPLE_PAYLOADS.withAmount, 100), 'PRICE_CHANGED');
});

test('a merchant payment above the balance is refused', async () => {
  const user = await createPayer(1499);

  await assertRefused(payQr(user, SAMPLE_PAYLOADS.withAmount), 'INSUFFICIENT_FUNDS');
});

test('a merchant payment above the daily cap is refused', async () => {
  const user = await createPayer(2_000_000);

  await assertRefused(payQr(user, SAMPLE_PAYLOADS.withoutAmount, 1_500_001), 'DAILY_CAP_EXCEEDED');
});

test('the gateway receives the sale reference', async () => {
  const { id } = await payQr(await createPayer(), await createDynamicQr({ reference: 'T-41' }));

  const { metadata } = simulator.book.payments.get(id).body;
  assert.deepEqual(metadata, [{ key: 'saleReference', value: 'T-41' }]);
});

test('a static code with an amount can be paid twice', async () => {
  const user = await createPayer();
  await payQr(user, SAMPLE_PAYLOADS.withAmount);

  assert.equal((await payQr(user, SAMPLE_PAYLOADS.withAmount)).state, 'succeeded');
});

test('a paid dynamic code is refused for another user, without its Transaction id', async () => {
  const qrPayload = await createDynamicQr();
  await payQr(await createPayer(), qrPayload);

  await assert.rejects(payQr(await createPayer(), qrPayload), {
    reason: 'QR_ALREADY_PAID',
    details: { transactionId: null },
  });
});

test('the lookup of a paid dynamic code gives its payer the Transaction id', async () => {
  const [user, qrPayload] = await Promise.all([createPayer(), createDynamicQr()]);
  const { id } = await payQr(user, qrPayload);

  await assert.rejects(callAs(user, 'lookUpMerchant', { qrPayload }), {
    reason: 'QR_ALREADY_PAID',
    details: { transactionId: id },
  });
});

test('a dynamic code with a pending payment is refused', async () => {
  const [user, qrPayload] = await Promise.all([createPayer(), createDynamicQr()]);
  setGatewayMode('money', 'defer');
  await payQr(user, qrPayload);

  await assertRefused(payQr(user, qrPayload), 'QR_PAYMENT_PENDING');
});

test('a dynamic code can be paid after a decline', async () => {
  const [user, qrPayload] = await Promise.all([createPayer(), createDynamicQr()]);
  setGatewayMode('money', 'decline');
  await payQr(user, qrPayload);
  setGatewayMode('money', 'approve');

  assert.equal((await payQr(user, qrPayload)).state, 'succeeded');
});

test('a dynamic code can be paid after a refund', async () => {
  const [user, qrPayload] = await Promise.all([createPayer(), createDynamicQr()]);
  const { id } = await payQr(user, qrPayload);
  await actions.refundPayment({ correlationId: id });

  assert.equal((await payQr(user, qrPayload)).state, 'succeeded');
});

test('two merchants may use the same sale reference', async () => {
  const user = await createPayer();
  await payQr(user, await createDynamicQr({ reference: '1' }));
  const qrPayload = await createDynamicQr({ reference: '1', merchantId: MERCHANTS.bakery.id });

  assert.equal((await payQr(user, qrPayload)).state, 'succeeded');
});

test('one of three concurrent payers of a dynamic code pays', async () => {
  const users = await Promise.all([createPayer(), createPayer(), createPayer()]);
  const qrPayload = await createDynamicQr();
  setGatewayMode('money', 'defer');

  const outcomes = await collectOutcomes(users.map((user) => payQr(user, qrPayload)));

  assert.deepEqual(outcomes, ['QR_PAYMENT_PENDING', 'QR_PAYMENT_PENDING', 'ok']);
});

/** Resolves to the update time of every document in the database, by path. */
async function readUpdateTimes() {
  const collections = await context.db.listCollections();
  const snapshots = await Promise.all(collections.map((collection) => collection.select().get()));
  const documents = snapshots.flatMap(({ docs }) => docs);
  return new Map(documents.map(({ ref, updateTime }) => [ref.path, updateTime.valueOf()]));
}

async function listPathsWrittenByPayment(user) {
  const timesBefore = await readUpdateTimes();
  await payQr(user, await createDynamicQr());
  const timesAfter = await readUpdateTimes();
  return [...timesAfter.keys()].filter((path) => timesAfter.get(path) !== timesBefore.get(path));
}

test('two payers of one merchant write no common document', async () => {
  const firstPaths = await listPathsWrittenByPayment(await createPayer());
  const secondPaths = await listPathsWrittenByPayment(await createPayer());

  assert.notEqual(firstPaths.length, 0);
  assert.deepEqual(
    firstPaths.filter((path) => secondPaths.includes(path)),
    [],
  );
});

test('50 users pay one merchant concurrently', async () => {
  const users = await Promise.all(Array.from({ length: 50 }, () => createPayer()));

  const outcomes = await collectOutcomes(
    users.map((user) => payQr(user, SAMPLE_PAYLOADS.withAmount)),
  );

  assert.deepEqual(outcomes, Array(50).fill('ok'));
});
