import { DAY_MS, HOUR_MS } from '../../../../functions/src/domain/time.js';
import { applyLoan, makeQualifyingPayments, repayLoan } from './loans.mjs';
import { MERCHANTS, payMerchant } from './merchants.mjs';

async function seedLoan(backend, userId, ageDays) {
  await makeQualifyingPayments(backend, { userId, ageDays });
  return applyLoan(backend, { userId, ageDays });
}

async function seedRepaidLoanAndPayments(backend, userId) {
  const { id: loanId } = await seedLoan(backend, userId, 75);
  await repayLoan(backend, { userId, loanId, ageDays: 51 });
  const { shortCode } = MERCHANTS.supermarket;
  await payMerchant(backend, { userId, shortCode, amountXof: 8350, ageMs: 5 * DAY_MS });
  await payMerchant(backend, { userId, amountXof: 6500, ageMs: 26 * HOUR_MS });
}

export async function seedMerchantPaymentsAndLoans(backend, { awa, serge, aya }) {
  await Promise.all([
    seedRepaidLoanAndPayments(backend, awa.id),
    seedLoan(backend, serge.id, 12),
    seedLoan(backend, aya.id, 36),
  ]);
  await backend.actions.runJobs({ name: 'processDueLoans' });
}
