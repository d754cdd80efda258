import { z } from 'zod';

import { RequestError } from '../../domain/request-error.js';
import { refundPayment } from '../../payments/gateway-steps.js';
import { getRecord } from '../../runtime/documents.js';
import { documentIdSchema } from '../../runtime/schemas.js';
import { BUYER_CANCELLATION_CAUSE } from './place-order.js';

/** Refunds and restocks an order that has not shipped. A cancelled order is returned as is. */
export const cancelOrder = {
  schema: z.object({ orderId: documentIdSchema }),

  async handle(context, { userId, input: { orderId } }) {
    const orderPath = `orders/${orderId}`;
    const order = await getRecord(context.db, orderPath);
    if (order?.userId !== userId) {
      throw new RequestError('ORDER_NOT_FOUND', `caller has no order ${orderId}`);
    }
    if (order.state === 'cancelled') return { order };
    if (order.state === 'placed') {
      throw new RequestError('PAYMENT_PENDING', `transaction ${order.transactionId} is pending`);
    }
    await refundPayment(context, order.transactionId, BUYER_CANCELLATION_CAUSE);
    return { order: await getRecord(context.db, orderPath) };
  },
};
