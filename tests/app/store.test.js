import { screen } from '@testing-library/react-native';

import { getWalletBalance, listDocuments, runAction } from '../support/app';
import { submitHostedPage } from '../support/checkout-steps';
import { network } from '../support/network';
import {
  EARBUDS,
  fillCart,
  openCart,
  openMarketplace,
  openOwnOrder,
  openReview,
  orderEarbuds,
} from '../support/store-steps';
import { pressButton, setAirplaneMode } from '../support/user-steps';

describe('browsing', () => {
  test('a category lists only its products', async () => {
    await openMarketplace();
    await pressButton('Store');

    await pressButton('Tablets');

    expect(await screen.findByRole('button', { name: /^Kora Tab/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: EARBUDS })).toBeNull();
  });

  test('a product without stock cannot be added', async () => {
    await openMarketplace();
    await pressButton('Store');
    await pressButton('Tablets');

    await pressButton(/, Out of stock$/);

    expect(await screen.findByRole('button', { name: 'Out of stock' })).toBeDisabled();
  });
});

describe('the cart', () => {
  test('is empty once its last item is removed', async () => {
    await openMarketplace();
    await fillCart();

    await pressButton('Remove Balafon Air earbuds');

    expect(await screen.findByText('Your cart is empty')).toBeOnTheScreen();
  });

  test('survives a restart, with the address', async () => {
    const { restartApp } = await openMarketplace();
    await fillCart();
    await openReview();

    await restartApp();
    await openCart();
    await pressButton('Place my order');

    expect(await screen.findByText('Cocody, Angré')).toBeOnTheScreen();
    expect(screen.getByLabelText('Total: 13,000 F')).toBeOnTheScreen();
  });

  test('is deleted at sign-out, with the address', async () => {
    const { phone } = await openMarketplace();
    await fillCart();
    await openReview();
    await screen.findByText('Cocody, Angré');
    for (let step = 0; step < 3; step += 1) await pressButton('Back');

    await pressButton('Profile');
    await pressButton('Sign out');
    await pressButton('Sign out of this phone');

    await screen.findByLabelText('Your mobile number');
    expect([...phone.storage.items.values()].join()).not.toMatch(/balafon-air|Angré/);
  });

  test('cannot be ordered offline', async () => {
    const { phone } = await openMarketplace();
    await fillCart();

    setAirplaneMode(phone, true);

    expect(await screen.findByRole('button', { name: 'Place my order' })).toBeDisabled();
  });

  test('empties when its order is paid', async () => {
    const { user } = await openMarketplace();

    await orderEarbuds(user);
    await pressButton('Done');
    await openCart();

    expect(await screen.findByText('Your cart is empty')).toBeOnTheScreen();
  });

  test('keeps its items when an older receipt is opened', async () => {
    const { user } = await openMarketplace();
    await orderEarbuds(user);
    await pressButton('Done');
    await fillCart();
    await pressButton('Back');
    await pressButton('Back');

    await pressButton('My orders');
    await pressButton(/Being prepared$/);
    await pressButton(/^See the receipt/);
    await screen.findByText('Order confirmed');
    await pressButton('Done');
    await pressButton('Back');
    await pressButton('Back');
    await pressButton('Store');

    expect(await screen.findByRole('button', { name: 'Cart, 1 item' })).toBeOnTheScreen();
  });

  test('keeps its items when the payment is declined', async () => {
    const { user } = await openMarketplace();
    await runAction('setGatewayMode', { gateway: 'money', mode: 'decline' });

    await orderEarbuds(user);
    await pressButton('Back to my cart');

    expect(await screen.findByRole('button', { name: 'Place my order' })).toBeEnabled();
  });

  test('cannot be paid again while its payment hangs', async () => {
    const { user } = await openMarketplace();
    await runAction('setGatewayMode', { gateway: 'money', mode: 'hang' });

    await orderEarbuds(user);
    await pressButton('Back to home');
    await openCart();

    expect(await screen.findByRole('button', { name: 'See the payment' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Place my order' })).toBeNull();
  });

  test('cannot be paid again while the outcome of its payment is unknown', async () => {
    const { user } = await openMarketplace();
    network.faults = { placeOrder: 'dropRequest', getPaymentStatus: 'hangRequest' };

    await orderEarbuds(user);
    await pressButton('Back to home');
    await openCart();

    expect(await screen.findByRole('button', { name: 'See the payment' })).toBeOnTheScreen();
  });

  test('empties when its payment settled while the app was closed', async () => {
    const { user, restartApp } = await openMarketplace();
    await runAction('setGatewayMode', { gateway: 'money', mode: 'defer' });
    await orderEarbuds(user);
    await screen.findByText('Processing');

    await restartApp();
    const [order] = await listDocuments('orders', user);
    await runAction('resolvePayment', { correlationId: order.id });
    await openCart();

    expect(await screen.findByText('Your cart is empty')).toBeOnTheScreen();
  });
});

describe('checkout', () => {
  test('an incomplete address shows what each field needs', async () => {
    await openMarketplace();
    await fillCart();
    await pressButton('Place my order');

    await pressButton('Deliver to this address');

    expect(await screen.findByText('Choose your commune.')).toBeOnTheScreen();
    expect(screen.getByText('Enter the name of your neighbourhood.')).toBeOnTheScreen();
    expect(screen.getByText('Describe in a few words how to find you.')).toBeOnTheScreen();
  });

  test('the review shows the delivery fee and the expected day', async () => {
    await openMarketplace();
    await fillCart();

    await openReview();

    expect(await screen.findByLabelText('Delivery: 1,500 F')).toBeOnTheScreen();
    expect(screen.getByText(/^Expected on \w+day \d+ \w+$/)).toBeOnTheScreen();
  });

  test('the review reports a price that changed', async () => {
    await openMarketplace();
    await fillCart(/^Kora X5/);
    await runAction('setDocument', { path: 'products/kora-x5', data: { offerPriceXof: 169_000 } });

    await openReview();

    const notice = 'Kora X5 5G now costs 169,000 F instead of 159,000 F.';
    expect(await screen.findByText(notice)).toBeOnTheScreen();
  });

  test('the review lowers a quantity that exceeds the stock', async () => {
    await openMarketplace();
    await fillCart(/^Sanza Go/);
    for (let step = 0; step < 3; step += 1) await pressButton(/^One more/);

    await openReview();

    expect(await screen.findByText(/only 3 left, so the quantity was lowered/)).toBeOnTheScreen();
  });

  test('the wallet pays for the items and the delivery', async () => {
    const { user } = await openMarketplace();

    await orderEarbuds(user);

    expect(await screen.findByText('Order confirmed')).toBeOnTheScreen();
    expect(await getWalletBalance(user)).toBe(187_000);
  });

  test('a card payment leaves the wallet untouched', async () => {
    const { user } = await openMarketplace();
    await fillCart();
    await openReview();

    await pressButton('Pay 13,000 F');
    await pressButton('Card');
    await pressButton('Confirm · 13,000 F');
    await submitHostedPage('approve');

    expect(await screen.findByText('Order confirmed')).toBeOnTheScreen();
    expect(await getWalletBalance(user)).toBe(200_000);
  });
});

describe('an order', () => {
  test('shows its shipment and can then no longer be cancelled', async () => {
    const { orderId } = await openOwnOrder();

    await runAction('advanceOrder', { orderId, state: 'shipped' });

    expect(await screen.findByLabelText(/^Handed to the courier: \d/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Cancel the order' })).toBeNull();
  });

  test('is refunded when the buyer cancels it', async () => {
    const { user } = await openOwnOrder();

    await pressButton('Cancel the order');
    await pressButton('Yes, cancel the order');

    expect(await screen.findByText('13,000 F refunded to your wallet.')).toBeOnTheScreen();
    expect(await getWalletBalance(user)).toBe(200_000);
  });

  test('explains a cancellation that comes after the shipment', async () => {
    const { orderId } = await openOwnOrder();
    await pressButton('Cancel the order');
    await runAction('advanceOrder', { orderId, state: 'shipped' });

    await pressButton('Yes, cancel the order');

    const message = 'This order has shipped, so it can no longer be cancelled.';
    expect(await screen.findByText(message)).toBeOnTheScreen();
  });
});
