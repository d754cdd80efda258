import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getMonthInterval } from '@tama/functions/domain/months';
import { assembleStatement } from '@tama/functions/domain/statements';

test('December ends at the first instant of the next year', () => {
  assert.deepEqual(getMonthInterval('2026-12'), {
    startAt: Date.parse('2026-12-01T00:00:00Z'),
    endAt: Date.parse('2027-01-01T00:00:00Z'),
  });
});

test('assembleStatement rejects pages whose movements do not reach the closing balance', () => {
  const page = { openingXof: 100, closingXof: 500, movements: [{ amountXof: 300 }] };

  assert.deepEqual(assembleStatement([page]), { ok: false, reason: 'STATEMENT_CHANGED' });
});
