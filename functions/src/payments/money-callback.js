import { z } from 'zod';

import { RequestError } from '../domain/request-error.js';
import { parseMoneyOutcome } from '../gateways/money-outcome.js';
import { getRecord } from '../runtime/documents.js';
import { applyOutcome } from './gateway-steps.js';

const textSchema = z.string().max(256);

/** Returns the Transaction that a callback names, provided that it was sent to `gatewayName`. */
export async function getCallbackTransaction({ db, paymentKinds }, gatewayName, transactionId) {
  const transaction = await getRecord(db, `transactions/${transactionId}`);
  const request = paymentKinds[transaction?.operation]?.createGatewayRequest(transaction);
  if (request?.gateway !== gatewayName) {
    throw new RequestError('TRANSACTION_NOT_FOUND', `no ${gatewayName} payment ${transactionId}`);
  }
  return transaction;
}

/** Receives the GSMA transaction or error object for the request with this X-CorrelationID. */
export const moneyCallback = {
  method: 'PUT',
  partner: 'money',
  schema: z.union([
    z.object({
      transactionReference: textSchema,
      transactionStatus: textSchema,
      metadata: z
        .array(z.object({ key: textSchema, value: textSchema }))
        .max(20)
        .optional(),
    }),
    z.object({ errorCategory: textSchema, errorCode: textSchema }),
  ]),

  async handle(context, { correlationId, input }) {
    const transaction = await getCallbackTransaction(context, 'money', correlationId);
    await applyOutcome(context, transaction, parseMoneyOutcome(input));
  },
};
