import { z } from 'zod';

import {
  createPurchaseQuote,
  createPurchaseRequest,
  purchaseFundingSchema,
} from '../../checkout/purchase-funding.js';
import { formatDeliveryAddress, parseDeliveryAddress } from '../../domain/delivery-address.js';
import { RequestError } from '../../domain/request-error.js';
import { isOrderCancellable, ORDER_PROGRESS_STATES } from '../../domain/store.js';
import { getPartnerAccount } from '../../ledger/accounts.js';
import { toRecord } from '../../runtime/documents.js';
import { documentIdSchema } from '../../runtime/schemas.js';
import { setOrderState } from './orders.js';
import { createOrderItem, getOrderTerms, orderItemsSchema } from './quote-order.js';
import { assertInStock, readProducts, releaseStock, reserveStock } from './stock.js';

export const BUYER_CANCELLATION_CAUSE = 'order_cancelled';

const STORE_SELLER_ID = 'tama-store';
const STORE_NAMES = { fr: 'Boutique Tama', en: 'Tama Store' };

const addressSchema = z
  .partialRecord(z.enum(['commune', 'neighborhood', 'landmark', 'phone']), z.string().max(500))
  .transform((values, refinementContext) => {
    const { ok, address, reason, field } = parseDeliveryAddress(values);
    if (!ok) refinementContext.addIssue({ code: 'custom', message: reason, path: [field] });
    return address;
  });

function createOrderRecord(transaction) {
  const { id, userId, userName, reference, fundingSource, amountXof, createdAt } = transaction;
  const { items, subtotalXof, deliveryFeeXof, delivery, expectedDeliveryAt } = transaction.details;
  return {
    userId,
    transactionId: id,
    cartId: transaction.details.cartId,
    reference,
    fundingSource,
    items,
    subtotalXof,
    deliveryFeeXof,
    totalXof: amountXof,
    address: formatDeliveryAddress(delivery),
    delivery,
    recipientName: userName,
    expectedDeliveryAt,
    state: 'placed',
    timeline: [{ state: 'placed', at: createdAt }],
    createdAt,
  };
}

/** Throws if the cart `cartId` of `userId` has an order that is pending or paid. */
async function assertCartNotOrdered({ db }, { userId, cartId }, dbTransaction = null) {
  if (!cartId) return;
  const query = db
    .collection('orders')
    .where('userId', '==', userId)
    .where('cartId', '==', cartId)
    .where('state', 'in', ORDER_PROGRESS_STATES)
    .limit(1);
  const { empty } = await (dbTransaction ? dbTransaction.get(query) : query.get());
  if (!empty) throw new RequestError('CART_ALREADY_ORDERED', `cartId ${cartId} has an order`);
}

/** An order has the id of its Transaction. It is 'placed' while that Transaction is pending. */
export const placeOrderKind = {
  operation: 'placeOrder',
  inputFields: {
    cartId: documentIdSchema.optional(),
    items: orderItemsSchema,
    address: addressSchema,
    fundingSource: purchaseFundingSchema,
  },

  async createQuote(context, { user, input }) {
    const { cartId = null } = input;
    await assertCartNotOrdered(context, { userId: user.id, cartId });
    const snapshots = await readProducts(context, context.db, input.items);
    assertInStock(input.items, snapshots);
    const items = input.items.map(({ qty }, index) => createOrderItem(snapshots[index], qty));
    const { totalXof, ...terms } = getOrderTerms(context, items, input.address.commune);
    // The delivery fee is part of amountXof, because a reversal keeps feeXof.
    return createPurchaseQuote(context, user, {
      fundingSource: input.fundingSource,
      amountXof: totalXof,
      counterparty: STORE_NAMES[user.language],
      purchaseName: STORE_NAMES,
      payeeAccount: getPartnerAccount(STORE_SELLER_ID),
      details: { cartId, items, ...terms, delivery: input.address },
    });
  },

  createGatewayRequest: (transaction) => createPurchaseRequest(transaction, STORE_SELLER_ID),

  async reserve(context, dbTransaction, transaction) {
    const { userId, details } = transaction;
    await assertCartNotOrdered(context, { userId, cartId: details.cartId }, dbTransaction);
    await reserveStock(context, dbTransaction, details.items);
    dbTransaction.create(
      context.db.doc(`orders/${transaction.id}`),
      createOrderRecord(transaction),
    );
  },

  fulfill(context, dbTransaction, { id }) {
    setOrderState(context, dbTransaction, id, { state: 'paid' });
  },

  async release(context, dbTransaction, { id, details }, cause = 'payment_failed') {
    await releaseStock(context, dbTransaction, details.items);
    setOrderState(context, dbTransaction, id, { state: 'cancelled', cancelCause: cause });
  },

  /** A partner can reverse an order that has shipped. Its units have left, so they are not restocked. */
  async revoke(context, dbTransaction, { id }, cause) {
    const order = toRecord(await dbTransaction.get(context.db.doc(`orders/${id}`)));
    if (isOrderCancellable(order)) {
      await releaseStock(context, dbTransaction, order.items);
    } else if (cause === BUYER_CANCELLATION_CAUSE) {
      throw new RequestError('ORDER_ALREADY_SHIPPED', `order state is ${order.state}`);
    }
    setOrderState(context, dbTransaction, id, { state: 'cancelled', cancelCause: cause });
  },
};
