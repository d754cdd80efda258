import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  actions,
  assertRefused,
  callAs,
  collectOutcomes,
  getWalletBalance,
  listDocuments,
  payAs,
  setGatewayMode,
} from '../support/backend.mjs';
import { applyLoan, createUserWithLoan, freezeClock, getLoan } from '../support/loans.mjs';
import { acceptRequest, createReturnRequest } from '../support/money-requests.mjs';

await actions.seedCatalog();

const APPLICATION = { principalXof: 5000, expectedTotalXof: 5000, acceptedTermsVersion: 1 };

function getEligibility(user) {
  return callAs(user, 'getLoanEligibility', {});
}

test('a first-time borrower is offered up to 10,000 F', async () => {
  const { isEligible, limitXof, offers } = await getEligibility(await actions.createBorrower());

  assert.deepEqual([isEligible, limitXof, offers.length], [true, 10_000, 2]);
});

test('a recent wallet is told when it becomes eligible', async () => {
  freezeClock('2027-01-11T10:00:00Z');
  const user = await actions.createUser({ ageDays: 10 });

  const { reason, eligibleAt } = await getEligibility(user);

  assert.deepEqual([reason, eligibleAt], ['WALLET_TOO_RECENT', Date.parse('2027-01-31T10:00:00Z')]);
});

test('returning a send does not count as a payment', async () => {
  const { recipient, moneyRequest } = await createReturnRequest();

  await acceptRequest(moneyRequest);

  assert.equal((await getEligibility(recipient)).paymentCount, 0);
});

test('only succeeded wallet debits count towards the three payments', async () => {
  const user = await actions.createUser({ walletXof: 5000, ageDays: 60 });
  const sender = await actions.createUser({ walletXof: 5000 });
  await actions.sendMoney({ sender, recipient: user, amountXof: 500 });
  for (const mode of ['approve', 'approve', 'decline', 'defer']) {
    setGatewayMode('money', mode);
    await actions.payMerchant({ userId: user.id, amountXof: 500 });
  }

  const { reason, paymentCount } = await getEligibility(user);

  assert.deepEqual([reason, paymentCount], ['TOO_FEW_PAYMENTS', 2]);
});

test('applyLoan refuses an ineligible user', async () => {
  await assertRefused(applyLoan(await actions.createUser({ ageDays: 60 })), 'TOO_FEW_PAYMENTS');
});

test('applyLoan credits the whole principal', async () => {
  const user = await actions.createBorrower({ walletXof: 0 });

  await applyLoan(user, 10_000);

  assert.equal(await getWalletBalance(user), 10_000);
});

test('applyLoan creates an active Loan with its fee and due date', async () => {
  const { loanId } = await createUserWithLoan();

  const { state, principalXof, feeXof, dueAt } = await getLoan(loanId);

  assert.deepEqual(
    [state, principalXof, feeXof, dueAt],
    ['active', 10_000, 500, Date.parse('2027-01-28T23:59:59.999Z')],
  );
});

for (const [description, overrides, reason] of [
  ['a principal below 5,000 F', { principalXof: 4999 }, 'AMOUNT_BELOW_MINIMUM'],
  ['a principal above the limit', { principalXof: 10_001 }, 'LOAN_LIMIT_EXCEEDED'],
  ['no accepted terms', { acceptedTermsVersion: undefined }, 'TERMS_NOT_ACCEPTED'],
  ['a wrong PIN', { pin: '0000' }, 'WRONG_PIN'],
]) {
  test(`applyLoan refuses ${description} with ${reason}`, async () => {
    const user = await actions.createBorrower();

    await assertRefused(payAs(user, 'applyLoan', { ...APPLICATION, ...overrides }), reason);
  });
}

test('an active loan blocks another until the end of its due date', async () => {
  const { user } = await createUserWithLoan();
  freezeClock('2027-01-28T23:59:59.999Z');

  await assertRefused(applyLoan(user), 'LOAN_ACTIVE');
});

test('an overdue loan blocks another before the scheduled job has run', async () => {
  const { user } = await createUserWithLoan();
  freezeClock('2027-01-29T00:00:00Z');

  await assertRefused(applyLoan(user), 'LOAN_OVERDUE');
});

test('getLoanEligibility reports a loan as overdue before the scheduled job has run', async () => {
  const { user } = await createUserWithLoan();
  freezeClock('2027-01-29T00:00:00Z');

  assert.equal((await getEligibility(user)).loan.state, 'overdue');
});

test('a pending application blocks another', async () => {
  const user = await actions.createBorrower();
  setGatewayMode('money', 'defer');
  await applyLoan(user);

  await assertRefused(applyLoan(user), 'LOAN_PENDING');
});

test('one of three concurrent applications is accepted', async () => {
  const user = await actions.createBorrower();
  setGatewayMode('money', 'defer');

  const outcomes = await collectOutcomes([applyLoan(user), applyLoan(user), applyLoan(user)]);

  assert.deepEqual(outcomes, ['LOAN_PENDING', 'LOAN_PENDING', 'ok']);
});

test('a declined application leaves the user eligible', async () => {
  const user = await actions.createBorrower();
  setGatewayMode('money', 'decline');

  await applyLoan(user);

  assert.equal((await getEligibility(user)).isEligible, true);
});

test('the term of a late disbursement starts at the credit', async () => {
  freezeClock('2026-12-29T10:00:00Z');
  const user = await actions.createBorrower();
  setGatewayMode('money', 'defer');
  const { id } = await applyLoan(user);
  freezeClock('2026-12-31T10:00:00Z');

  await actions.resolvePayment({ correlationId: id });

  assert.equal((await getLoan(id)).dueAt, Date.parse('2027-01-30T23:59:59.999Z'));
});

test('a reversed disbursement removes its Loan', async () => {
  const { user, loanId } = await createUserWithLoan();

  await actions.refundPayment({ correlationId: loanId });

  assert.deepEqual(await listDocuments('loans', user), []);
});
