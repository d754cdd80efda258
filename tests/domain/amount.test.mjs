import assert from 'node:assert/strict';
import { test } from 'node:test';

import { parseAmountXof } from '@tama/functions/domain/amount';

for (const [text, amountXof] of [
  ['750', 750],
  ['12 500', 12_500],
  ['12.500', 12_500],
  ['1,250,000', 1_250_000],
  ['3\u202f000\u00a0F CFA', 3000],
  ['300 frs', 300],
  ['XOF 900', 900],
  ['4.200,00', 4200],
]) {
  test(`parseAmountXof reads ${JSON.stringify(text)} as ${amountXof}`, () => {
    assert.deepEqual(parseAmountXof(text), { ok: true, amountXof });
  });
}

for (const [text, reason] of [
  ['99,5', 'FRACTIONAL_AMOUNT'],
  ['-100', 'INVALID_AMOUNT'],
  ['000', 'INVALID_AMOUNT'],
  ['2e4', 'INVALID_AMOUNT'],
  ['4200.000', 'INVALID_AMOUNT'],
  [' ', 'INVALID_AMOUNT'],
  ['100000000', 'AMOUNT_TOO_LARGE'],
]) {
  test(`parseAmountXof refuses ${JSON.stringify(text)} with ${reason}`, () => {
    assert.deepEqual(parseAmountXof(text), { ok: false, reason });
  });
}
