import assert from 'node:assert/strict';
import { test } from 'node:test';

import { recommendPass } from '@tama/functions/domain/pass-recommendation';

const UNUSED = { quantity: 0, includedQuantity: 0, costXof: 0 };
const CHARGED_DATA = { quantity: 4000, includedQuantity: 0, costXof: 8000 };

function createProfile(services) {
  return { call: UNUSED, sms: UNUSED, data: UNUSED, pass: UNUSED, ...services };
}

/** Returns a pass of 7,000 MB for 30 days at 5,000 F, unless `fields` says otherwise. */
function createPass(fields) {
  const contents = { volumeMb: 7000, minutes: null, smsCount: null, unlimitedServices: [] };
  const terms = { category: 'internet', priceXof: 5000, validityHours: 720, isOnSale: true };
  return { ...contents, ...terms, ...fields };
}

test('the saving is what the covered usage cost, less the price of the pass', () => {
  const profile = createProfile({ data: CHARGED_DATA });

  assert.equal(recommendPass(profile, [createPass()]).savingXof, 3000);
});

test('the pass with the largest saving is chosen', () => {
  const passes = [createPass({ id: 'costly' }), createPass({ id: 'cheap', priceXof: 4500 })];

  assert.equal(recommendPass(createProfile({ data: CHARGED_DATA }), passes).pass.id, 'cheap');
});

test('a weekly pass is bought five times to cover 30 days', () => {
  const passes = [createPass({ priceXof: 1000, validityHours: 168 })];

  assert.equal(recommendPass(createProfile({ data: CHARGED_DATA }), passes).costXof, 5000);
});

test('a small pass is bought until it covers the volume', () => {
  const passes = [createPass({ priceXof: 1000, volumeMb: 1500 })];

  assert.equal(recommendPass(createProfile({ data: CHARGED_DATA }), passes).purchaseCount, 3);
});

test('an unlimited service covers any quantity', () => {
  const profile = createProfile({ call: { ...UNUSED, quantity: 90_000, costXof: 150_000 } });

  assert.equal(
    recommendPass(profile, [createPass({ unlimitedServices: ['call'] })]).savingXof,
    145_000,
  );
});

test('the passes that were bought count as replaced spending', () => {
  const data = { quantity: 4000, includedQuantity: 4000, costXof: 0 };
  const profile = createProfile({ data, pass: { ...UNUSED, quantity: 30, costXof: 6000 } });

  assert.equal(recommendPass(profile, [createPass()]).savingXof, 1000);
});

test('the cost of a service that the pass lacks is not a saving', () => {
  const call = { ...UNUSED, quantity: 6000, costXof: 10_000 };

  assert.equal(
    recommendPass(createProfile({ data: CHARGED_DATA, call }), [createPass()]).savingXof,
    3000,
  );
});

test('a pass that lacks a service of the bought passes is not recommended', () => {
  const call = { quantity: 6000, includedQuantity: 6000, costXof: 0 };
  const profile = createProfile({ call, pass: { ...UNUSED, quantity: 4, costXof: 6000 } });

  assert.equal(recommendPass(profile, [createPass()]), null);
});

test('nothing is recommended without usage', () => {
  assert.equal(recommendPass(createProfile(), [createPass()]), null);
});

for (const [description, fields] of [
  ['a pass that costs the same', { priceXof: 8000 }],
  ['a roaming pass', { category: 'roaming' }],
  ['a pass that is not on sale', { isOnSale: false }],
]) {
  test(`${description} is not recommended`, () => {
    assert.equal(recommendPass(createProfile({ data: CHARGED_DATA }), [createPass(fields)]), null);
  });
}
