import {
  getLoanLimit,
  getRepaymentXof,
  LOAN_TERMS_VERSION,
  MIN_LOAN_XOF,
} from '../../../../functions/src/domain/lending-policy.js';
import { DAY_MS } from '../../../../functions/src/domain/time.js';
import { MERCHANTS } from './merchants.mjs';

// Merchant, amountXof and days before the first loan. The total is 5,000 F.
const QUALIFYING_PAYMENTS = [
  [MERCHANTS.supermarket, 2750, 12],
  [MERCHANTS.bakery, 750, 7],
  [MERCHANTS.restaurant, 1500, 2],
];
const QUALIFYING_TOTAL_XOF = QUALIFYING_PAYMENTS.reduce((sum, [, amountXof]) => sum + amountXof, 0);

/** Makes the payments that the lending policy requires, before the instant `ageDays` ago. */
export async function makeQualifyingPayments({ actions }, { userId, ageDays }) {
  for (const [{ shortCode }, amountXof, dayCount] of QUALIFYING_PAYMENTS) {
    const ageMs = (ageDays + dayCount) * DAY_MS;
    await actions.payMerchant({ userId, shortCode, amountXof, ageMs });
  }
}

/** Borrows `principalXof` through the pipeline. Resolves to the Transaction, whose id is the Loan's. */
export function applyLoan({ actions }, { userId, principalXof = getLoanLimit(0), ageDays = 0 }) {
  const acceptedTermsVersion = LOAN_TERMS_VERSION;
  const data = { principalXof, acceptedTermsVersion, expectedTotalXof: principalXof };
  return actions.makePayment({ name: 'applyLoan', userId, data, ageMs: ageDays * DAY_MS });
}

/** Repays a loan through the pipeline. Resolves to the Transaction. */
export async function repayLoan({ actions }, { userId, loanId, ageDays = 0 }) {
  const loan = await actions.getDocument({ path: `loans/${loanId}` });
  const data = { loanId, expectedTotalXof: getRepaymentXof(loan) };
  return actions.makePayment({ name: 'repayLoan', userId, data, ageMs: ageDays * DAY_MS });
}

/** Creates a user who is eligible for a loan, holds `walletXof` and has repaid loans on time. */
export async function createBorrower(backend, { walletXof = 0, repaidLoanCount = 0, ...profile }) {
  const { actions } = backend;
  const user = await actions.createUser({ ...profile, walletXof, ageDays: 400 });
  const userId = user.id;
  const firstLoanAgeDays = 40 * (repaidLoanCount + 1);
  const fundWallet = (amountXof) => actions.fundWallet({ userId, amountXof, ageMs: 400 * DAY_MS });
  await fundWallet(QUALIFYING_TOTAL_XOF);
  await makeQualifyingPayments(backend, { userId, ageDays: firstLoanAgeDays });

  for (let loanIndex = 0; loanIndex < repaidLoanCount; loanIndex += 1) {
    const ageDays = firstLoanAgeDays - 40 * loanIndex;
    const credit = await applyLoan(backend, { userId, principalXof: MIN_LOAN_XOF, ageDays });
    await fundWallet(credit.details.loanFeeXof);
    await repayLoan(backend, { userId, loanId: credit.id, ageDays: ageDays - 20 });
  }
  return user;
}
