import { z } from 'zod';

import { parseOperatorOutcome } from '../gateways/operator-outcome.js';
import { applyOutcome } from '../payments/gateway-steps.js';
import { getCallbackTransaction } from '../payments/money-callback.js';

const textSchema = z.string().max(256);
// Tama reads only text characteristics, and a recursive schema would accept unbounded nesting.
const characteristicSchema = z.object({
  name: textSchema,
  value: textSchema.nullable().catch(null),
});
const characteristicsSchema = z.array(characteristicSchema).max(20);
const orderItemSchema = z.object({
  product: z.object({ productCharacteristic: characteristicsSchema.optional() }).optional(),
});
const orderSchema = z.object({
  id: textSchema,
  state: textSchema,
  completionDate: textSchema.optional(),
  failureCode: textSchema.optional(),
  productOrderItem: z.array(orderItemSchema).max(1),
});
const balanceActionSchema = z.object({
  id: textSchema,
  status: textSchema,
  confirmationDate: textSchema.optional(),
  failureCode: textSchema.optional(),
});

/** Receives the state change event of the order, top-up or transfer with this X-CorrelationID. */
export const operatorCallback = {
  method: 'POST',
  partner: 'operator',
  schema: z.object({
    event: z.union([
      z.object({ productOrder: orderSchema }),
      z.object({ topupBalance: balanceActionSchema }),
      z.object({ transferBalance: balanceActionSchema }),
    ]),
  }),

  async handle(context, { correlationId, input }) {
    const transaction = await getCallbackTransaction(context, 'operator', correlationId);
    const [resource] = Object.values(input.event);
    await applyOutcome(context, transaction, parseOperatorOutcome(resource));
  },
};
