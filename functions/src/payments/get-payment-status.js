import { z } from 'zod';

import { getRecord } from '../runtime/documents.js';
import { documentIdSchema } from '../runtime/schemas.js';
import { requestIdSchema } from './execute-payment.js';
import { attemptStep, refreshPayment } from './gateway-steps.js';
import { getTransactionId } from './transaction-record.js';

/** The app's poll. Returns `transaction: null` if the server has not received the request. */
export const getPaymentStatus = {
  schema: z.union([
    z.object({ requestId: requestIdSchema }),
    z.object({ transactionId: documentIdSchema }),
  ]),

  async handle(context, { userId, input }) {
    const transactionId = input.transactionId ?? getTransactionId(userId, input.requestId);
    const transaction = await getRecord(context.db, `transactions/${transactionId}`);
    if (transaction?.userId !== userId) return { transaction: null };
    if (transaction.state !== 'pending') return { transaction };
    return { transaction: await attemptStep(context, refreshPayment, transaction) };
  },
};
