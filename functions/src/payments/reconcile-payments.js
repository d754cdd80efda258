import { iterateRecords } from '../runtime/documents.js';
import { attemptStep, refreshPayment, submitRefund } from './gateway-steps.js';

// Concurrent steps keep one unresponsive gateway from delaying the payments of the others.
const WORKER_COUNT = 10;

/** Completes each pending payment and each pending refund whose `nextCheckAt` has passed. */
export const reconcilePayments = {
  schedule: 'every 1 minutes',

  async run(context) {
    const dueTransactions = iterateRecords(
      context.db
        .collection('transactions')
        .where('nextCheckAt', '<=', context.clock.now())
        .orderBy('nextCheckAt'),
    );

    async function processDueTransactions() {
      for await (const transaction of dueTransactions) {
        const step = transaction.state === 'pending' ? refreshPayment : submitRefund;
        await attemptStep(context, step, transaction);
      }
    }
    await Promise.all(Array.from({ length: WORKER_COUNT }, processDueTransactions));
  },
};
