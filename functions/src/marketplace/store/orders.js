import { FieldValue } from 'firebase-admin/firestore';

import { createNotification } from '../../notifications/create-notification.js';

/** Moves an order to `state`, with any other `changes`, and appends the step to its timeline. */
export function setOrderState({ db, clock }, dbTransaction, orderId, { state, ...changes }) {
  dbTransaction.update(db.doc(`orders/${orderId}`), {
    ...changes,
    state,
    timeline: FieldValue.arrayUnion({ state, at: clock.now() }),
  });
}

/** Tells the buyer of `order` that it has reached `state`. */
export function createOrderNotification(context, dbTransaction, order, state) {
  const { id, userId, reference, expectedDeliveryAt } = order;
  createNotification(context, dbTransaction, {
    userId,
    type: `order_${state}`,
    subjectId: id,
    params: { reference, expectedDeliveryAt },
  });
}
