import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  actions,
  assertRefused,
  callAs,
  collectOutcomes,
  getWalletBalance,
  setGatewayMode,
} from '../support/backend.mjs';
import {
  applyLoan,
  createUserWithLoan,
  freezeClock,
  getLoan,
  repayLoan,
} from '../support/loans.mjs';

await actions.seedCatalog();

async function getNextLoanTerms(user) {
  const { reason, limitXof } = await callAs(user, 'getLoanEligibility', {});
  return { reason, limitXof };
}

test('repayLoan debits the principal and the fee', async () => {
  const { user, loanId } = await createUserWithLoan();

  await repayLoan(user, loanId);

  assert.equal(await getWalletBalance(user), 19_500);
});

test('repayLoan marks the Loan repaid', async () => {
  const { user, loanId } = await createUserWithLoan();

  await repayLoan(user, loanId);

  assert.equal((await getLoan(loanId)).state, 'repaid');
});

test('a wallet that lacks the fee cannot repay', async () => {
  const { user, loanId } = await createUserWithLoan({ walletXof: 499 });

  await assertRefused(repayLoan(user, loanId), 'INSUFFICIENT_FUNDS');
});

test("another user's loan is not found", async () => {
  const { loanId } = await createUserWithLoan();

  await assertRefused(repayLoan(await actions.createUser(), loanId), 'LOAN_NOT_FOUND');
});

test('a second repayment is refused, naming the first', async () => {
  const { user, loanId } = await createUserWithLoan();
  const { id } = await repayLoan(user, loanId);

  await assert.rejects(repayLoan(user, loanId), {
    reason: 'LOAN_ALREADY_REPAID',
    details: { transactionId: id },
  });
});

test('two concurrent repayments debit once', async () => {
  const { user, loanId } = await createUserWithLoan();
  setGatewayMode('money', 'defer');

  const outcomes = await collectOutcomes([repayLoan(user, loanId), repayLoan(user, loanId)]);

  assert.deepEqual(outcomes, ['REPAYMENT_PENDING', 'ok']);
  assert.equal(await getWalletBalance(user), 19_500);
});

test('a loan can be repaid after a declined repayment', async () => {
  const { user, loanId } = await createUserWithLoan();
  setGatewayMode('money', 'decline');
  await repayLoan(user, loanId);
  setGatewayMode('money', 'approve');

  assert.equal((await repayLoan(user, loanId)).state, 'succeeded');
});

test('a repayment authorized on the due date raises the limit, even if it settles later', async () => {
  const { user, loanId } = await createUserWithLoan();
  freezeClock('2027-01-28T23:59:59.999Z');
  setGatewayMode('money', 'defer');
  const { id } = await repayLoan(user, loanId);
  freezeClock('2027-01-29T08:00:00Z');

  await actions.resolvePayment({ correlationId: id });

  assert.deepEqual(await getNextLoanTerms(user), { reason: null, limitXof: 25_000 });
});

test('a late repayment allows a new loan with the same limit', async () => {
  const { user, loanId } = await createUserWithLoan();
  freezeClock('2027-01-29T00:00:00Z');

  await repayLoan(user, loanId);

  assert.deepEqual(await getNextLoanTerms(user), { reason: null, limitXof: 10_000 });
});

test('two on-time repayments allow a loan of 50,000 F', async () => {
  const user = await actions.createBorrower({ repaidLoanCount: 2 });

  await applyLoan(user, 50_000);

  assert.equal(await getWalletBalance(user), 50_000);
});

test('a refunded repayment reopens the loan and restores the earlier limit', async () => {
  const { user, loanId } = await createUserWithLoan();
  const { id } = await repayLoan(user, loanId);

  await actions.refundPayment({ correlationId: id });

  assert.deepEqual(await getNextLoanTerms(user), { reason: 'LOAN_ACTIVE', limitXof: 10_000 });
});

test('a repayment cannot be refunded once the user has a new loan', async () => {
  const { user, loanId } = await createUserWithLoan();
  const { id } = await repayLoan(user, loanId);
  await applyLoan(user);

  const { body } = await actions.refundPayment({ correlationId: id });

  assert.equal(body.reason, 'NOT_REVERSIBLE');
});

test('the disbursement of a repaid loan cannot be reversed', async () => {
  const { user, loanId } = await createUserWithLoan();
  await repayLoan(user, loanId);

  const { body } = await actions.refundPayment({ correlationId: loanId });

  assert.equal(body.reason, 'NOT_REVERSIBLE');
});
