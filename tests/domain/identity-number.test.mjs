import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  isValidIdentityNumber,
  normalizeIdentityNumber,
} from '@tama/functions/domain/identity-number';

test('normalization removes separators and converts to upper case', () => {
  assert.equal(normalizeIdentityNumber(' ci 001-234.567/8 '), 'CI0012345678');
});

for (const [text, expected] of [
  ['CI 001 234 567', true],
  ['20AB1', true],
  ['1234', false],
  ['-- -- --', false],
  ['CI#0012345', false],
  ['1'.repeat(31), false],
]) {
  test(`isValidIdentityNumber("${text}") is ${expected}`, () => {
    assert.equal(isValidIdentityNumber(text), expected);
  });
}
