import { getRemainingDailyCap, getTotalXof } from '@tama/functions/domain/fees';

/**
 * Returns the refusal, `{ reason, details }`, that the cached `balance` predicts for `payment`, or
 * null. It saves a PIN entry and a round trip; the server repeats each check.
 */
export function findFundingError(payment, balance, nowMs) {
  if (!balance) return null;
  const totalXof = getTotalXof(payment);

  if (payment.fundingSource === 'airtime' && balance.airtimeXof !== null) {
    const missingXof = totalXof - balance.airtimeXof;
    if (missingXof > 0) return { reason: 'INSUFFICIENT_AIRTIME', details: { missingXof } };
  }
  if (payment.fundingSource === 'wallet') {
    const missingXof = totalXof - balance.walletXof;
    if (missingXof > 0) {
      return { reason: 'INSUFFICIENT_FUNDS', details: { missingXof, feeXof: payment.feeXof } };
    }
    const remainingXof = getRemainingDailyCap(balance, nowMs);
    if (totalXof > remainingXof) return { reason: 'DAILY_CAP_EXCEEDED', details: { remainingXof } };
  }
  return null;
}
