import { FieldPath } from 'firebase-admin/firestore';
import { z } from 'zod';

import { RequestError } from '../../domain/request-error.js';
import { ORDER_PROGRESS_STATES } from '../../domain/store.js';
import { toRecord } from '../../runtime/documents.js';
import { documentIdSchema } from '../../runtime/schemas.js';
import { createOrderNotification, setOrderState } from './orders.js';

const MAX_PAGE_SIZE = 100;

function toShipment({ id, reference, items, recipientName, delivery, expectedDeliveryAt }) {
  return {
    orderId: id,
    reference,
    items: items.map(({ productId, qty }) => ({ productId, qty })),
    recipientName,
    delivery,
    expectedDeliveryAt,
  };
}

/** Returns one page of the orders to ship, by order id. */
export const listPaidOrders = {
  method: 'POST',
  partner: 'fulfillment',
  schema: z.object({
    afterOrderId: documentIdSchema.optional(),
    limit: z.int().min(1).max(MAX_PAGE_SIZE).default(MAX_PAGE_SIZE),
  }),

  async handle({ db }, { input: { afterOrderId, limit } }) {
    const query = db
      .collection('orders')
      .where('state', '==', 'paid')
      .orderBy(FieldPath.documentId())
      .limit(limit);
    const { docs } = await (afterOrderId ? query.startAfter(afterOrderId) : query).get();
    return { orders: docs.map(toRecord).map(toShipment) };
  },
};

function assertShippable(order, orderId) {
  if (!order) throw new RequestError('ORDER_NOT_FOUND', `no order has id ${orderId}`);
  if (order.state === 'cancelled') throw new RequestError('ORDER_CANCELLED', 'state is cancelled');
  if (order.state === 'placed') throw new RequestError('ORDER_NOT_PAID', 'state is placed');
}

/** Moves a paid order forward. Reports may repeat or arrive out of order; none moves it back. */
export const advanceOrder = {
  method: 'POST',
  partner: 'fulfillment',
  schema: z.object({ orderId: documentIdSchema, state: z.enum(['shipped', 'delivered']) }),

  handle(context, { input: { orderId, state } }) {
    const { db } = context;
    return db.runTransaction(async (dbTransaction) => {
      const order = toRecord(await dbTransaction.get(db.doc(`orders/${orderId}`)));
      assertShippable(order, orderId);
      if (ORDER_PROGRESS_STATES.indexOf(state) <= ORDER_PROGRESS_STATES.indexOf(order.state)) {
        return { state: order.state };
      }
      setOrderState(context, dbTransaction, orderId, { state });
      createOrderNotification(context, dbTransaction, order, state);
      return { state };
    });
  },
};
