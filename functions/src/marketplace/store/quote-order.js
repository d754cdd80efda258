import { z } from 'zod';

import { COMMUNES, getDeliveryFee, getExpectedDeliveryDay } from '../../domain/delivery.js';
import {
  getProductPrice,
  getSubtotalXof,
  MAX_ITEM_QUANTITY,
  MAX_ORDER_ITEM_COUNT,
} from '../../domain/store.js';
import { documentIdSchema } from '../../runtime/schemas.js';
import { readProducts } from './stock.js';

export const orderItemsSchema = z
  .array(z.object({ productId: documentIdSchema, qty: z.int().min(1).max(MAX_ITEM_QUANTITY) }))
  .min(1)
  .max(MAX_ORDER_ITEM_COUNT)
  .refine((items) => new Set(items.map(({ productId }) => productId)).size === items.length);

/** Returns an order item: `qty` units of the product in `productSnapshot`, at its current price. */
export function createOrderItem(productSnapshot, qty) {
  const product = productSnapshot.data();
  const { name, imageUrl } = product;
  const unitPriceXof = getProductPrice(product);
  return { productId: productSnapshot.id, qty, name, imageUrl, unitPriceXof };
}

/** Returns the totals and the expected delivery day of priced `items` for `commune`. */
export function getOrderTerms({ clock }, items, commune) {
  const subtotalXof = getSubtotalXof(items);
  const deliveryFeeXof = items.length > 0 ? getDeliveryFee(commune, subtotalXof) : 0;
  return {
    subtotalXof,
    deliveryFeeXof,
    totalXof: subtotalXof + deliveryFeeXof,
    expectedDeliveryAt: getExpectedDeliveryDay(commune, clock.now()),
  };
}

/** Prices the part of a cart that is in stock, and lists the rest in `shortages`. It reserves nothing. */
export const quoteOrder = {
  schema: z.object({ items: orderItemsSchema, commune: z.enum(COMMUNES, 'UNKNOWN_COMMUNE') }),

  async handle(context, { input }) {
    const snapshots = await readProducts(context, context.db, input.items);
    const items = [];
    const shortages = [];
    for (const [index, { productId, qty }] of input.items.entries()) {
      const stock = snapshots[index].get('stock') ?? 0;
      if (stock > 0) items.push(createOrderItem(snapshots[index], Math.min(qty, stock)));
      if (stock < qty) shortages.push({ productId, stock });
    }
    return { items, shortages, ...getOrderTerms(context, items, input.commune) };
  },
};
