import { z } from 'zod';

import { RequestError } from '../domain/request-error.js';
import { applyOutcome, attemptStep } from '../payments/gateway-steps.js';
import { getRecord } from '../runtime/documents.js';
import { documentIdSchema } from '../runtime/schemas.js';

async function cancelSession(context, transaction) {
  const outcome = await context.gateways.checkout.expireSession(transaction, 'cancelled');
  return applyOutcome(context, transaction, outcome);
}

/**
 * The app's report that the user closed the hosted page. The gateway's answer settles the payment:
 * the user may have authorized it just before closing.
 */
export const closeCheckout = {
  schema: z.object({ transactionId: documentIdSchema }),

  async handle(context, { userId, input: { transactionId } }) {
    const transaction = await getRecord(context.db, `transactions/${transactionId}`);
    if (transaction?.userId !== userId) {
      throw new RequestError('TRANSACTION_NOT_FOUND', `caller has no transaction ${transactionId}`);
    }
    if (transaction.state !== 'pending' || !transaction.details.checkout) return { transaction };
    return { transaction: await attemptStep(context, cancelSession, transaction) };
  },
};
