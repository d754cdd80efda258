import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  actions,
  assertRefused,
  getWalletBalance,
  listDocuments,
  payAs,
} from '../support/backend.mjs';
import {
  createLineUser,
  getMirroredBalance,
  getOperatorAirtime,
  OTHER_OPERATOR_MSISDN,
} from '../support/lines.mjs';

await actions.seedCatalog();

function createSenderAndRecipient(senderBalances) {
  return Promise.all([createLineUser(senderBalances), createLineUser()]);
}

function callLineTransfer(sender, { msisdn }, data) {
  const expectedTotalXof = data.amountXof ?? 0;
  return payAs(sender, 'transferLineBalance', {
    recipientMsisdn: msisdn,
    expectedTotalXof,
    pin: undefined,
    ...data,
  });
}

function callTopUp(user, data) {
  return payAs(user, 'topUpLine', { expectedTotalXof: data.amountXof ?? 0, ...data });
}

async function getMirroredValues(users, fieldName) {
  const balances = await Promise.all(users.map(getMirroredBalance));
  return balances.map((balance) => balance[fieldName]);
}

test('an airtime transfer refreshes the mirror of both parties', async () => {
  const [sender, recipient] = await createSenderAndRecipient({ airtimeXof: 1000 });

  await callLineTransfer(sender, recipient, { amountXof: 300 });

  assert.deepEqual(await getMirroredValues([sender, recipient], 'airtimeXof'), [700, 300]);
});

test('a data transfer can move the whole balance', async () => {
  const [sender, recipient] = await createSenderAndRecipient({ dataMb: 500 });

  await callLineTransfer(sender, recipient, { dataMb: 500 });

  assert.deepEqual(await getMirroredValues([sender, recipient], 'dataMb'), [0, 500]);
});

test('the recipient sees a data transfer in their history', async () => {
  const [sender, recipient] = await createSenderAndRecipient({ dataMb: 500 });

  await callLineTransfer(sender, recipient, { dataMb: 200 });

  const [{ kind, direction, dataMb }] = await listDocuments('transactions', recipient);
  assert.deepEqual([kind, direction, dataMb], ['data', 'in', 200]);
});

for (const [data, reason, details] of [
  [{ amountXof: 1001 }, 'INSUFFICIENT_AIRTIME', { missingXof: 1 }],
  [{ dataMb: 501 }, 'INSUFFICIENT_DATA', { missingMb: 1 }],
  [{ amountXof: 99 }, 'AMOUNT_BELOW_MINIMUM', { field: 'amountXof' }],
  [{ dataMb: 9 }, 'DATA_BELOW_MINIMUM', { field: 'dataMb' }],
  [{ amountXof: 100, dataMb: 100 }, 'INVALID_INPUT', {}],
  [{}, 'INVALID_INPUT', {}],
  [{ amountXof: 100, recipientMsisdn: OTHER_OPERATOR_MSISDN }, 'RECIPIENT_NOT_OPERATOR_NUMBER', {}],
]) {
  test(`a transfer of ${JSON.stringify(data)} gives ${reason} and no Transaction`, async () => {
    const sender = await createLineUser({ airtimeXof: 1000, dataMb: 500 });
    const recipient = { msisdn: await actions.createMsisdn() };

    await assert.rejects(callLineTransfer(sender, recipient, data), { reason, details });
    assert.deepEqual(await listDocuments('transactions', sender), []);
  });
}

test("a transfer to the sender's own line is refused", async () => {
  const user = await createLineUser({ airtimeXof: 1000 });

  await assertRefused(callLineTransfer(user, user, { amountXof: 100 }), 'SELF_TRANSFER');
});

test('concurrent transfers cannot exceed the airtime together', async () => {
  const [sender, recipient] = await createSenderAndRecipient({ airtimeXof: 1000 });

  await Promise.allSettled(
    [600, 600].map((amountXof) => callLineTransfer(sender, recipient, { amountXof })),
  );

  assert.equal(await getOperatorAirtime(recipient), 600);
});

test('a top-up moves wallet money to airtime without a fee', async () => {
  const user = await createLineUser({ walletXof: 5000, airtimeXof: 150 });

  await callTopUp(user, { amountXof: 350 });

  const { walletXof, airtimeXof } = await getMirroredBalance(user);
  assert.deepEqual([walletXof, airtimeXof], [4650, 500]);
});

test('a data top-up delivers the catalog volume at the catalog price', async () => {
  const user = await createLineUser({ walletXof: 5000 });

  await callTopUp(user, { volumeId: 'data-1000', expectedTotalXof: 900 });

  const { walletXof, dataMb } = await getMirroredBalance(user);
  assert.deepEqual([walletXof, dataMb], [4100, 1000]);
});

test("a top-up for a contact credits the contact's line and not their wallet", async () => {
  const [sender, recipient] = await createSenderAndRecipient({ walletXof: 5000 });

  await callTopUp(sender, { amountXof: 1000, recipientMsisdn: recipient.msisdn });

  const { walletXof, airtimeXof } = await getMirroredBalance(recipient);
  assert.deepEqual([walletXof, airtimeXof], [0, 1000]);
});

for (const [data, reason] of [
  [{ amountXof: 500, pin: '0000' }, 'WRONG_PIN'],
  [{ amountXof: 99 }, 'AMOUNT_BELOW_MINIMUM'],
  [{ amountXof: 5001 }, 'INSUFFICIENT_FUNDS'],
  [{ volumeId: 'unknown' }, 'OFFER_NOT_FOUND'],
  [{ volumeId: 'data-1000', expectedTotalXof: 1 }, 'PRICE_CHANGED'],
  [{ volumeId: 'data-1000', amountXof: 100 }, 'INVALID_INPUT'],
]) {
  test(`a top-up with ${JSON.stringify(data)} gives ${reason} and no debit`, async () => {
    const user = await createLineUser({ walletXof: 5000 });

    await assertRefused(callTopUp(user, data), reason);
    assert.equal(await getWalletBalance(user), 5000);
  });
}
