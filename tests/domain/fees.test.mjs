import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getMaxSendAmount, getSendFee } from '@tama/functions/domain/fees';
import * as fc from 'fast-check';

for (const [amountXof, feeXof] of [
  [149, 1],
  [150, 2],
  [2000, 20],
]) {
  test(`the send fee of ${amountXof} is ${feeXof}`, () => {
    assert.equal(getSendFee(amountXof), feeXof);
  });
}

test('getMaxSendAmount returns the largest amount that fits with its fee', () => {
  const getTotal = (amountXof) => amountXof + getSendFee(amountXof);
  fc.assert(
    fc.property(fc.nat(2_000_000), (availableXof) => {
      const amountXof = getMaxSendAmount(availableXof);
      assert.ok(getTotal(amountXof) <= availableXof && getTotal(amountXof + 1) > availableXof);
    }),
    { seed: 1, numRuns: 5000 },
  );
});
