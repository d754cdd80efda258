import { getProductPrice } from '@tama/functions/domain/store';
import { useEffect } from 'react';

import { CART_ENTRY, getCartOrderQuery } from '../../../api/queries/shop';
import { useCacheEntry, useQuery } from '../../../hooks/use-query';
import { useRuntime, useSession, useUserId } from '../../../hooks/use-runtime';

/**
 * `items` have the shape of an order's items. A cart gets its `id` when the user first goes to pay,
 * and its order carries that id, so the two are matched even after a lost reply or a restart.
 */
const EMPTY_CART = { id: null, items: [] };

function readCart(cache) {
  return cache.getData(CART_ENTRY) ?? EMPTY_CART;
}

/** Removes the paid `items` from the cart, if it is still the cart `cartId`. Later additions stay. */
export function removePaidItems(cache, { cartId, items: paidItems }) {
  const cart = readCart(cache);
  if (!cart.id || cart.id !== cartId) return;
  const getPaidQuantity = ({ productId }) =>
    paidItems.find((item) => item.productId === productId)?.qty ?? 0;
  const items = cart.items
    .map((item) => ({ ...item, qty: item.qty - getPaidQuantity(item) }))
    .filter(({ qty }) => qty > 0);
  cache.setData(CART_ENTRY, { ...EMPTY_CART, items });
}

/** Follows the order of the cart `cartId`. Returns the Receipt params of its unsettled payment, or null. */
function useCartPayment(cartId) {
  const { cache } = useRuntime();
  const userId = useUserId();
  const query = useQuery(cartId ? getCartOrderQuery(userId, cartId) : null, { isLive: true });
  const order = query.data?.[0];
  const intents = useSession((session) => session.intents);

  useEffect(() => {
    if (order && order.state !== 'placed') removePaidItems(cache, order);
  }, [cache, order]);

  if (order) return { transactionId: order.transactionId };
  const intent = Object.values(intents).find(
    ({ payload, dismissedAt }) => payload.cartId === cartId && !dismissedAt,
  );
  return intent ? { requestId: intent.requestId } : null;
}

/** Returns the cart's `items`, its `pendingPayment` and the functions that change it. */
export function useCart() {
  const { cache, device } = useRuntime();
  const cart = useCacheEntry(CART_ENTRY).data ?? EMPTY_CART;
  const pendingPayment = useCartPayment(cart.id);
  const saveItems = (items) => cache.setData(CART_ENTRY, { ...readCart(cache), items });

  return {
    items: cart.items,
    pendingPayment,

    addProduct(product) {
      const { id: productId, name, imageUrl } = product;
      const otherItems = readCart(cache).items.filter((item) => item.productId !== productId);
      const unitPriceXof = getProductPrice(product);
      saveItems([...otherItems, { productId, qty: 1, name, imageUrl, unitPriceXof }]);
    },

    /** A `qty` of 0 removes the product. */
    setQuantity(productId, qty) {
      const items = readCart(cache).items.map((item) =>
        item.productId === productId ? { ...item, qty } : item,
      );
      saveItems(items.filter((item) => item.qty > 0));
    },

    /** Replaces the items with the `quotedItems` that the user accepted. Returns the cart's id. */
    startCheckout(quotedItems) {
      const id = readCart(cache).id ?? device.createUuid();
      cache.setData(CART_ENTRY, { id, items: quotedItems });
      return id;
    },
  };
}
