import { createUser, launchApp, runAction } from './app';
import { enterPin, openTab, pressButton, typeText } from './user-steps';

export const EARBUDS = /^Balafon Air earbuds/;
const EARBUDS_ORDER = [{ productId: 'balafon-air', qty: 1 }];

export async function openMarketplace() {
  const user = await createUser({ walletXof: 200_000 });
  const app = await launchApp({ user });
  await openTab('Marketplace');
  return { user, ...app };
}

/** From the Marketplace tab, adds the offer named `productName` and opens the cart. */
export async function fillCart(productName = EARBUDS) {
  await pressButton(productName);
  await pressButton('Add to cart');
  await pressButton('See my cart');
}

/** From the cart, enters an address in Cocody and continues to the review. */
export async function openReview() {
  await pressButton('Place my order');
  await pressButton(/^Commune/);
  await pressButton(/^Cocody/, 'radio');
  await typeText('Neighbourhood', 'Angré');
  await typeText('Landmark', 'Behind the market');
  await pressButton('Deliver to this address');
}

export async function orderEarbuds(user) {
  await fillCart();
  await openReview();
  await pressButton('Pay 13,000 F');
  await enterPin(user.pin);
}

export async function openCart() {
  await openTab('Marketplace');
  await pressButton('Store');
  await pressButton(/^Cart/);
}

/** Opens the order of a user who paid for earbuds earlier. */
export async function openOwnOrder() {
  const app = await openMarketplace();
  const { id } = await runAction('buyProducts', { userId: app.user.id, items: EARBUDS_ORDER });
  await pressButton('My orders');
  await pressButton(/Being prepared$/);
  return { ...app, orderId: id };
}
