import assert from 'node:assert/strict';
import { test } from 'node:test';

import { summarizeUsage } from '@tama/functions/domain/usage';

const NOW_MS = Date.parse('2027-01-10T09:00:00Z');
const COSTS_BY_DAY = {
  '2027-01-03': { call: 1000 },
  '2027-01-04': { call: 120, sms: 25 },
  '2027-01-10': { pass: 500, vas: 200 },
};

test('7 days cover today and the 6 days before', () => {
  const { totals } = summarizeUsage(COSTS_BY_DAY, 7, NOW_MS);

  assert.deepEqual(totals, { totalXof: 845, pass: 500, call: 120, sms: 25, vas: 200 });
});

test('30 days include what 7 days leave out', () => {
  assert.equal(summarizeUsage(COSTS_BY_DAY, 30, NOW_MS).totals.call, 1120);
});

test('the chart has one entry a day, oldest first, with or without usage', () => {
  const { days } = summarizeUsage(COSTS_BY_DAY, 7, NOW_MS);

  assert.deepEqual(
    days.map(({ totalXof }) => totalXof),
    [145, 0, 0, 0, 0, 0, 700],
  );
});
