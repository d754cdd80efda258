import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import {
  actions,
  assertRefused,
  context,
  getWalletBalance,
  listDocuments,
  setGatewayMode,
} from '../support/backend.mjs';
import {
  callBuyPass,
  createLineUser,
  createOtherOperatorUser,
  getMirroredBalance,
  getOperatorAirtime,
  importPass,
  OTHER_OPERATOR_MSISDN,
} from '../support/lines.mjs';

const PROMOTION = {
  promoPriceXof: 400,
  promoStartAt: '2040-02-01T00:00:00Z',
  promoEndAt: '2040-03-01T00:00:00Z',
};

await importPass('standard');
await importPass('promoted', PROMOTION);
await importPass('withdrawn', { isOnSale: false });

test('a 500 F pass bought with 1,000 F of airtime leaves 500 F and adds its data', async () => {
  const user = await createLineUser({ airtimeXof: 1000 });

  await callBuyPass(user);

  const { airtimeXof, dataMb } = await getMirroredBalance(user);
  assert.deepEqual([airtimeXof, dataMb], [500, 750]);
});

test('a pass creates an active Subscription for its validity', async () => {
  const user = await createLineUser({ airtimeXof: 1000 });

  await callBuyPass(user);

  const [{ state, paidWith, startAt, endAt }] = await listDocuments('subscriptions', user);
  assert.deepEqual([state, paidWith, endAt - startAt], ['active', 'airtime', 259_200_000]);
});

test('paying with airtime needs neither a PIN nor a wallet', async () => {
  const user = await createLineUser({ airtimeXof: 500, name: null });

  assert.equal((await callBuyPass(user, { pin: undefined })).state, 'succeeded');
});

test('paying with the wallet debits the wallet and not the airtime', async () => {
  const user = await createLineUser({ airtimeXof: 1000, walletXof: 2000 });

  await callBuyPass(user, { fundingSource: 'wallet' });

  assert.deepEqual([await getWalletBalance(user), await getOperatorAirtime(user)], [1500, 1000]);
});

test('paying with the wallet needs the correct PIN', async () => {
  const user = await createLineUser({ walletXof: 2000 });

  await assertRefused(callBuyPass(user, { fundingSource: 'wallet', pin: '0000' }), 'WRONG_PIN');
});

test('insufficient airtime is refused with the missing amount, before any Transaction', async () => {
  const user = await createLineUser({ airtimeXof: 150 });

  await assert.rejects(callBuyPass(user), {
    reason: 'INSUFFICIENT_AIRTIME',
    details: { missingXof: 350 },
  });
  assert.deepEqual(await listDocuments('transactions', user), []);
});

test('airtime that is spent while the order is pending fails it with that reason', async () => {
  const user = await createLineUser({ airtimeXof: 500 });
  setGatewayMode('operator', 'defer');
  const { id } = await callBuyPass(user);
  await actions.setLineBalances({ msisdn: user.msisdn, airtimeXof: 0 });

  await actions.resolvePayment({ correlationId: id });

  const [{ failureReason }] = await listDocuments('transactions', user);
  assert.equal(failureReason, 'INSUFFICIENT_AIRTIME');
});

test('a repeated request is not refused for the airtime that it spent', async () => {
  const user = await createLineUser({ airtimeXof: 500 });
  const requestId = randomUUID();
  await callBuyPass(user, { requestId });

  assert.equal((await callBuyPass(user, { requestId })).state, 'succeeded');
});

for (const [instant, expectedTotalXof] of [
  ['2040-01-31T23:59:59.999Z', 500],
  ['2040-02-01T00:00:00.000Z', 400],
  ['2040-02-29T23:59:59.999Z', 400],
  ['2040-03-01T00:00:00.000Z', 500],
]) {
  test(`a pass promoted in February costs ${expectedTotalXof} at ${instant}`, async () => {
    const user = await createLineUser({ airtimeXof: 1000 });
    context.clock.freeze(Date.parse(instant));

    await callBuyPass(user, { passId: 'promoted', expectedTotalXof });

    assert.equal(await getOperatorAirtime(user), 1000 - expectedTotalXof);
  });
}

test('an ended promotion reports the new price, even if airtime is short of it', async () => {
  const user = await createLineUser({ airtimeXof: 400 });
  context.clock.freeze(Date.parse(PROMOTION.promoEndAt));

  await assert.rejects(callBuyPass(user, { passId: 'promoted', expectedTotalXof: 400 }), {
    reason: 'PRICE_CHANGED',
    details: { amountXof: 500, feeXof: 0 },
  });
});

test('the confirmed price holds if the promotion ends while the order is pending', async () => {
  const user = await createLineUser({ airtimeXof: 1000 });
  context.clock.freeze(Date.parse(PROMOTION.promoEndAt) - 1);
  setGatewayMode('operator', 'defer');
  const { id } = await callBuyPass(user, { passId: 'promoted', expectedTotalXof: 400 });
  await actions.advanceClock({ minutes: 5 });

  await actions.resolvePayment({ correlationId: id });

  assert.equal(await getOperatorAirtime(user), 600);
});

test('a gift gives the Subscription to the recipient only', async () => {
  const [buyer, recipient] = [await createLineUser({ airtimeXof: 500 }), await createLineUser()];

  await callBuyPass(buyer, { recipientMsisdn: recipient.msisdn });

  assert.equal((await listDocuments('subscriptions', buyer)).length, 0);
  assert.equal((await listDocuments('subscriptions', recipient)).length, 1);
});

test('a gift reaches a line that has no Tama account', async () => {
  const buyer = await createLineUser({ airtimeXof: 500 });
  const msisdn = await actions.createMsisdn();

  await callBuyPass(buyer, { recipientMsisdn: msisdn });

  assert.equal((await actions.getLineBalances({ msisdn })).dataMb, 750);
});

test("another operator's user can gift a pass from the wallet", async () => {
  const buyer = await createOtherOperatorUser({ walletXof: 500 });
  const data = { fundingSource: 'wallet', recipientMsisdn: await actions.createMsisdn() };

  assert.equal((await callBuyPass(buyer, data)).state, 'succeeded');
});

test("another operator's user cannot buy a pass for their own number", async () => {
  const user = await createOtherOperatorUser({ walletXof: 500 });

  await assertRefused(callBuyPass(user, { fundingSource: 'wallet' }), 'NOT_OPERATOR_NUMBER');
});

for (const [data, reason] of [
  [{ recipientMsisdn: OTHER_OPERATOR_MSISDN }, 'RECIPIENT_NOT_OPERATOR_NUMBER'],
  [{ passId: 'unknown' }, 'OFFER_NOT_FOUND'],
  [{ passId: 'withdrawn' }, 'OFFER_NOT_FOUND'],
  [{ fundingSource: 'wallet' }, 'INSUFFICIENT_FUNDS'],
  [{ fundingSource: 'card' }, 'INVALID_INPUT'],
]) {
  test(`buyPass with ${JSON.stringify(data)} is refused with ${reason}`, async () => {
    await assertRefused(callBuyPass(await createLineUser({ airtimeXof: 500 }), data), reason);
  });
}

for (const [description, fields] of [
  ['has no window', { promoPriceXof: 400 }],
  ['is not below the price', { ...PROMOTION, promoPriceXof: 500 }],
  ['ends at its start', { ...PROMOTION, promoEndAt: PROMOTION.promoStartAt }],
]) {
  test(`the catalog rejects a promotion that ${description}`, async () => {
    await assert.rejects(importPass('invalid', fields), /a promotion needs/);
  });
}
