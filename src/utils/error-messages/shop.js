import { plural, t } from '@lingui/core/macro';

export default {
  EVENT_NOT_FOUND: () => t`This event is no longer on sale.`,
  EVENT_PAST: () => t`This event has started, so ticket sales are closed.`,
  TIER_NOT_FOUND: () => t`These tickets are no longer on sale. Choose others.`,
  TIER_SOLD_OUT: () => t`These tickets have just sold out. Choose others.`,
  NOT_ENOUGH_SEATS: ({ remaining }) =>
    plural(remaining, {
      one: 'Only # seat is left. Lower the quantity.',
      other: 'Only # seats are left. Lower the quantity.',
    }),

  UNKNOWN_COMMUNE: () => t`We do not deliver to this commune. Choose another address.`,
  OUT_OF_STOCK: () => t`An item has just run out. Close this window to review your order.`,
  CART_ALREADY_ORDERED: () => t`This cart has already been ordered. See My orders.`,
  ORDER_NOT_FOUND: () => t`This order could not be found.`,
  ORDER_ALREADY_SHIPPED: () => t`This order has shipped, so it can no longer be cancelled.`,
  PAYMENT_PENDING: () => t`The payment is still being processed. Try again once it is confirmed.`,
};
