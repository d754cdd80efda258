export const PRODUCT_CATEGORIES = ['smartphone', 'tablet', 'fiber_box', 'accessory', 'landline'];
export const MAX_ORDER_ITEM_COUNT = 10;
export const MAX_ITEM_QUANTITY = 5;

/** The states of an order that is not cancelled, in chronological order. */
export const ORDER_PROGRESS_STATES = ['placed', 'paid', 'shipped', 'delivered'];

/** Returns the price that a buyer pays for one unit of `product`. */
export function getProductPrice(product) {
  return product.offerPriceXof ?? product.priceXof;
}

/** Returns the sum of `items`, each `{ unitPriceXof, qty }`. */
export function getSubtotalXof(items) {
  return items.reduce((sum, { unitPriceXof, qty }) => sum + unitPriceXof * qty, 0);
}

/** Reports whether the buyer can cancel `order`: it is paid and has not shipped. */
export function isOrderCancellable(order) {
  return order.state === 'paid';
}
