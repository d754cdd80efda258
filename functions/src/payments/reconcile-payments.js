import { DAY_MS, HOUR_MS, SECOND_MS } from '../domain/time.js';
import { processDueRecords, updateIfDue } from '../runtime/jobs.js';
import { attemptStep, refreshPayment, submitRefund } from './gateway-steps.js';

// Below the job's period, so that a recent payment is checked on every run.
const MIN_CHECK_DELAY_MS = 30 * SECOND_MS;
const MAX_CHECK_DELAY_MS = HOUR_MS;
const ALERT_AGE_MS = DAY_MS;

/** Returns how long the payment, or else its refund, has been pending. */
function getPendingDuration({ clock }, { createdAt, settledAt, reversedAt }) {
  return clock.now() - (reversedAt ?? settledAt ?? createdAt);
}

/**
 * Postpones the next check by a tenth of the time spent pending, so that stuck payments queue behind
 * newer ones and concurrent runs do not repeat a check. Resolves to null if it is no longer due.
 */
function claimCheck(context, transactionId) {
  const target = { path: `transactions/${transactionId}`, dueField: 'nextCheckAt' };
  return updateIfDue(context, target, (dbTransaction, reference, transaction) => {
    const backoffMs = Math.round(getPendingDuration(context, transaction) / 10);
    const delayMs = Math.min(Math.max(backoffMs, MIN_CHECK_DELAY_MS), MAX_CHECK_DELAY_MS);
    dbTransaction.update(reference, { nextCheckAt: context.clock.now() + delayMs });
    return transaction;
  });
}

async function reconcileTransaction(context, { id }) {
  const transaction = await claimCheck(context, id);
  if (!transaction) return;
  const step = transaction.state === 'pending' ? refreshPayment : submitRefund;
  const result = await attemptStep(context, step, transaction);
  if (result.nextCheckAt && getPendingDuration(context, result) >= ALERT_AGE_MS) {
    context.logger.error(`transaction ${id} is unresolved after ${ALERT_AGE_MS / HOUR_MS} hours`);
  }
}

/** Completes each pending payment and each pending refund whose `nextCheckAt` has passed. */
export const reconcilePayments = {
  schedule: 'every 1 minutes',

  run(context) {
    const query = context.db.collection('transactions');
    return processDueRecords(context, { query, dueField: 'nextCheckAt' }, reconcileTransaction);
  },
};
