import assert from 'node:assert/strict';
import { test } from 'node:test';

import { formatMobileNumber, parseMobileNumber } from '@tama/functions/domain/mobile-number';

for (const text of [
  '0544556677',
  '05.44.55.66.77',
  '+225 05 44 55 66 77',
  '00225 0544556677',
  '(225) 05-44-55-66-77',
  '\u202a+225\u00a005 44 55 66 77\u202c',
  'tel:%2B225%200544556677',
]) {
  test(`parseMobileNumber reads ${JSON.stringify(text)}`, () => {
    assert.deepEqual(parseMobileNumber(text), { ok: true, msisdn: '+2250544556677' });
  });
}

for (const [text, reason] of [
  ['44 55 66 77', 'INVALID_NUMBER_LENGTH'],
  ['05445566778', 'INVALID_NUMBER_LENGTH'],
  ['25 22 44 55 66', 'LANDLINE_NUMBER'],
  ['+223 70 11 22 33', 'FOREIGN_NUMBER'],
  ['03 44 55 66 77', 'INVALID_NUMBER'],
  ['0544556677, 0744556677', 'INVALID_NUMBER'],
]) {
  test(`parseMobileNumber refuses ${JSON.stringify(text)} with ${reason}`, () => {
    assert.deepEqual(parseMobileNumber(text), { ok: false, reason });
  });
}

for (const [text, msisdn] of [
  ['41 22 33 44', '+2250141223344'],
  ['+225 95 22 33 44', '+2250595223344'],
  ['22558223344', '+2250758223344'],
]) {
  test(`allowLegacyFormat converts ${text} to ${msisdn}`, () => {
    assert.deepEqual(parseMobileNumber(text, { allowLegacyFormat: true }), { ok: true, msisdn });
  });
}

test('allowLegacyFormat refuses a prefix that was not migrated', () => {
  assert.equal(parseMobileNumber('99 22 33 44', { allowLegacyFormat: true }).ok, false);
});

test('formatMobileNumber writes five pairs of digits', () => {
  assert.equal(formatMobileNumber('+2250544556677'), '05 44 55 66 77');
});
