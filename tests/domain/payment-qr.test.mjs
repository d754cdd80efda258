import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  appendQrCrc,
  createPaymentQr,
  encodeQrFields,
  isDynamicPaymentQr,
  parsePaymentQr,
} from '@tama/functions/domain/payment-qr';
import * as fc from 'fast-check';

const PROPERTY_OPTIONS = { seed: 952, numRuns: 2000 };
const ALIAS = '6f1d2c3b-8a47-4e59-b0c1-2d3e4f5a6b7c';
const BASE_FIELDS = { 36: `0012int.bceao.pi0136${ALIAS}`, 53: '952', 59: 'X', 62: '1103000' };

function createPayload(fieldOverrides) {
  const pairs = Object.entries({ ...BASE_FIELDS, ...fieldOverrides });
  return appendQrCrc(`000201${encodeQrFields(pairs)}`);
}

test('a static code has no name, amount or reference', () => {
  assert.deepEqual(parsePaymentQr(createPayload()), {
    ok: true,
    payeeType: 'merchant',
    payeeId: ALIAS,
    payeeName: null,
    amountXof: null,
    reference: null,
  });
});

test('the CRC is CCITT-FALSE over UTF-8 bytes', () => {
  assert.equal(appendQrCrc('0002015902Dé'), '0002015902Dé6304564D');
});

test('a PI-SPI code may have its CRC over the low bytes of its code units', () => {
  const payload = '00020136210012int.bceao.pi0101a53039525902Dé6304C631';

  assert.equal(parsePaymentQr(payload).payeeName, 'Dé');
});

test('a length counts code points', () => {
  assert.equal(parsePaymentQr(createPayload({ 59: 'Chez Zoé 𝄞' })).payeeName, 'Chez Zoé 𝄞');
});

test('surrounding whitespace is ignored', () => {
  assert.equal(parsePaymentQr(` ${createPayload()}\r\n`).ok, true);
});

test('an amount with zero decimals is whole francs', () => {
  assert.equal(parsePaymentQr(createPayload({ 54: '750.00' })).amountXof, 750);
});

for (const [description, payload, reason] of [
  ['a URL', 'https://shop.example/pay', 'NOT_EMV'],
  ['a value that is not a string', null, 'NOT_EMV'],
  ['a truncated code', createPayload().slice(0, 40), 'MALFORMED'],
  ['a repeated tag', appendQrCrc(`${createPayload({ 54: '1' }).slice(0, -8)}54019`), 'MALFORMED'],
  ['a code with no alias', createPayload({ 36: '0012int.bceao.pi' }), 'MALFORMED'],
  ['a dynamic code with no reference', createPayload({ 62: '1103400' }), 'MALFORMED'],
  ['a changed amount', createPayload({ 54: '7777' }).replace('7777', '7778'), 'CRC_MISMATCH'],
  ['a code in euros', createPayload({ 53: '978' }), 'UNSUPPORTED_CURRENCY'],
  ['another scheme', createPayload({ 36: '0007example01011' }), 'UNSUPPORTED_SCHEME'],
  ['a tip prompt', createPayload({ 55: '01' }), 'UNSUPPORTED_FEE'],
  ['a fraction of a franc', createPayload({ 54: '10.5' }), 'INVALID_AMOUNT'],
  ['an amount of zero', createPayload({ 54: '0' }), 'INVALID_AMOUNT'],
  ['an amount above the maximum', createPayload({ 54: '100000000' }), 'INVALID_AMOUNT'],
]) {
  test(`${description} is refused with ${reason}`, () => {
    assert.deepEqual(parsePaymentQr(payload), { ok: false, reason });
  });
}

for (const [description, fieldOverrides, expected] of [
  ['channel 400', { 62: '0502T11103400' }, true],
  ['initiation method 12', { '01': '12', 62: '0502T1' }, true],
  ['channel 000 and an amount', { 54: '500', 62: '0502T11103000' }, false],
]) {
  test(`isDynamicPaymentQr is ${expected} for a code with ${description}`, () => {
    assert.equal(isDynamicPaymentQr(createPayload(fieldOverrides)), expected);
  });
}

test('parsePaymentQr returns the values given to createPaymentQr', () => {
  const valuesArbitrary = fc.record({
    payeeType: fc.constantFrom('merchant', 'person'),
    payeeId: fc.uuid(),
    amountXof: fc.option(fc.integer({ min: 1, max: 99_999_999 })),
    reference: fc.option(fc.string({ unit: 'binary', minLength: 1, maxLength: 25 })),
  });
  const property = fc.property(valuesArbitrary, (values) => {
    const expected = { ok: true, payeeName: null, ...values };
    assert.deepEqual(parsePaymentQr(createPaymentQr(values)), expected);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('parsePaymentQr never throws', () => {
  const textArbitrary = fc.string({ unit: 'binary', maxLength: 40 });
  const tagArbitrary = fc.constantFrom('01', '36', '53', '54', '55', '59', '62', '63');
  const validPayload = createPayload({ 54: '2500' });
  const payloadArbitrary = fc.oneof(
    fc.anything(),
    fc.dictionary(tagArbitrary, textArbitrary).map(createPayload),
    fc
      .tuple(fc.nat(validPayload.length), textArbitrary)
      .map(([index, text]) => validPayload.slice(0, index) + text + validPayload.slice(index + 1)),
  );
  const property = fc.property(payloadArbitrary, (payload) => {
    assert.equal(typeof parsePaymentQr(payload).ok, 'boolean');
  });

  fc.assert(property, PROPERTY_OPTIONS);
});
