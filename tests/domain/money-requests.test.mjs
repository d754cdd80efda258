import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  checkReturnEligibility,
  getMoneyRequestState,
} from '@tama/functions/domain/money-requests';

const SEND = { operation: 'transfer', direction: 'out', state: 'succeeded', settledAt: 0 };

for (const [state, nowMs, expectedState] of [
  ['open', 999, 'open'],
  ['open', 1000, 'expired'],
  ['paying', 1000, 'paying'],
]) {
  test(`a request stored as ${state} with expiresAt 1000 is ${expectedState} at ${nowMs}`, () => {
    assert.equal(getMoneyRequestState({ state, expiresAt: 1000 }, nowMs), expectedState);
  });
}

test('a send is eligible for a return in the last millisecond of its 24 hours', () => {
  assert.deepEqual(checkReturnEligibility(SEND, 86_399_999), { ok: true });
});

test('the return window closes 24 hours after the settlement', () => {
  assert.equal(checkReturnEligibility(SEND, 86_400_000).reason, 'RETURN_WINDOW_CLOSED');
});

for (const [changes, reason] of [
  [{ returnRequestId: 'return_1' }, 'RETURN_ALREADY_REQUESTED'],
  [{ state: 'pending' }, 'NOT_RETURNABLE'],
  [{ state: 'reversed' }, 'NOT_RETURNABLE'],
  [{ direction: 'in' }, 'NOT_RETURNABLE'],
  [{ operation: 'payMoneyRequest' }, 'NOT_RETURNABLE'],
]) {
  test(`a Transaction with ${JSON.stringify(changes)} gives ${reason}`, () => {
    assert.deepEqual(checkReturnEligibility({ ...SEND, ...changes }, 0), { ok: false, reason });
  });
}
