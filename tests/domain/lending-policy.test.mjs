import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  findIneligibilityReason,
  getDaysUntilDue,
  getLoanDueAt,
  getLoanFee,
  getLoanLimit,
  getLoanState,
  listLoanOffers,
} from '@tama/functions/domain/lending-policy';

const NOW_MS = Date.parse('2027-01-31T10:00:00Z');
const LOAN = { state: 'active', dueAt: Date.parse('2027-01-28T23:59:59.999Z') };
const APPLICANT = { walletOpenedAt: Date.parse('2027-01-01T10:00:00Z'), paymentCount: 3 };

test('the fee is 5% in whole francs', () => {
  assert.deepEqual([5000, 25_000, 5010].map(getLoanFee), [250, 1250, 251]);
});

test('the limit grows with each on-time repayment, up to 100,000 F', () => {
  assert.deepEqual(
    [0, 1, 2, 3, 4, 40].map(getLoanLimit),
    [10_000, 25_000, 50_000, 75_000, 100_000, 100_000],
  );
});

test('offers stop at the limit', () => {
  assert.deepEqual(listLoanOffers(10_000), [
    { principalXof: 5000, feeXof: 250 },
    { principalXof: 10_000, feeXof: 500 },
  ]);
});

test('a loan is due at the end of the 30th day after its credit', () => {
  const dueAt = getLoanDueAt(Date.parse('2026-12-29T15:20:00Z'));

  assert.equal(new Date(dueAt).toISOString(), '2027-01-28T23:59:59.999Z');
});

test('getDaysUntilDue counts calendar days', () => {
  assert.equal(getDaysUntilDue(LOAN, Date.parse('2027-01-10T23:00:00Z')), 18);
});

test('a loan is active at the last instant of its due date', () => {
  assert.equal(getLoanState(LOAN, Date.parse('2027-01-28T23:59:59.999Z')), 'active');
});

test('a loan is overdue at the first instant of the next day', () => {
  assert.equal(getLoanState(LOAN, Date.parse('2027-01-29T00:00:00Z')), 'overdue');
});

test('a repaid loan never becomes overdue', () => {
  assert.equal(getLoanState({ ...LOAN, state: 'repaid' }, NOW_MS), 'repaid');
});

for (const [description, overrides, expectedReason] of [
  ['a wallet of exactly 30 days and three payments', {}, null],
  ['no wallet', { walletOpenedAt: undefined }, 'NO_WALLET'],
  ['a frozen wallet', { isFrozen: true }, 'WALLET_FROZEN'],
  [
    'a wallet 1 ms too recent',
    { walletOpenedAt: APPLICANT.walletOpenedAt + 1 },
    'WALLET_TOO_RECENT',
  ],
  ['two payments', { paymentCount: 2 }, 'TOO_FEW_PAYMENTS'],
  ['a pending application', { pendingApplicationId: 'id' }, 'LOAN_PENDING'],
  ['an active loan', { unpaidLoan: { ...LOAN, dueAt: NOW_MS } }, 'LOAN_ACTIVE'],
  ['an overdue loan', { unpaidLoan: LOAN }, 'LOAN_OVERDUE'],
]) {
  test(`the ineligibility reason for ${description} is ${expectedReason}`, () => {
    assert.equal(findIneligibilityReason({ ...APPLICANT, ...overrides }, NOW_MS), expectedReason);
  });
}
