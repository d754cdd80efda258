import { act, screen } from '@testing-library/react-native';

import { createUser, getWalletBalance, launchApp, listDocuments, runAction } from '../support/app';
import { findHostedPage, navigateHostedPage, submitHostedPage } from '../support/checkout-steps';
import { network } from '../support/network';
import { openTab, pressButton, typeText } from '../support/user-steps';

async function openFinancialServices() {
  const user = await createUser();
  const app = await launchApp({ user });
  await openTab('Wallet');
  await pressButton('Bank');
  return { user, ...app };
}

async function startTopup() {
  const app = await openFinancialServices();
  await pressButton(/^Banque Akwaba/);
  await typeText('Amount in francs', '5000');
  await pressButton(/^Deposit 5,000/);
  await pressButton(/^Confirm/);
  return app;
}

describe('financial services', () => {
  test("an amount above the bank's maximum cannot be submitted", async () => {
    await openFinancialServices();
    await pressButton(/^Épargne Nimba/);

    await typeText('Amount in francs', '300001');

    expect(await screen.findByText('The maximum is 300,000 F.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Deposit 300,001/ })).toBeDisabled();
  });

  test('a cash deposit opens its receipt while the instructions are on screen', async () => {
    const { user } = await openFinancialServices();
    await pressButton(/^Deposit cash/);
    await screen.findByText('Number to give the agent');

    await runAction('sendCashDeposit', { msisdn: user.msisdn, amountXof: 15_000 });

    expect(await screen.findByText('Cash deposited')).toBeOnTheScreen();
    expect(screen.getByLabelText('Agent: Point Tama Adjamé')).toBeOnTheScreen();
  });
});

describe('outcomes', () => {
  test('an authorized top-up credits the wallet and opens its receipt', async () => {
    const { user } = await startTopup();

    await submitHostedPage('approve');

    expect(await screen.findByText('Wallet topped up')).toBeOnTheScreen();
    expect(await getWalletBalance(user)).toBe(5000);
  });

  test('a declined top-up shows the refusal, and Done does not return to the page', async () => {
    await startTopup();
    await submitHostedPage('decline');
    await screen.findByText('The payment was declined.');

    await pressButton('Done');

    expect(await screen.findByRole('tab', { name: 'Wallet' })).toBeOnTheScreen();
    expect(screen.queryByTestId('web-view', { includeHiddenElements: true })).toBeNull();
  });

  test('an authorized top-up stays pending until a late callback confirms it', async () => {
    await runAction('setGatewayMode', { gateway: 'checkout', mode: 'defer' });
    const { user } = await startTopup();
    await submitHostedPage('approve');
    await screen.findByText('Waiting for confirmation');

    const [transaction] = await listDocuments('transactions', user);
    await runAction('resolvePayment', { correlationId: transaction.id });

    expect(await screen.findByText('Wallet topped up')).toBeOnTheScreen();
  });

  test('a page that is left open expires', async () => {
    await startTopup();
    await findHostedPage();

    await runAction('advanceClock', { minutes: 16 });
    await runAction('runJobs', { name: 'reconcilePayments' });

    expect(await screen.findByText('The payment was not authorised in time.')).toBeOnTheScreen();
  });

  test('a page that only a later poll returns opens by itself', async () => {
    await runAction('setGatewayMode', { gateway: 'checkout', mode: 'unreachable' });
    await startTopup();
    await screen.findByText('Waiting for confirmation');

    await runAction('setGatewayMode', { gateway: 'checkout', mode: 'approve' });

    expect(await screen.findByTestId('web-view')).toBeOnTheScreen();
  });
});

describe('leaving the page', () => {
  test('going back cancels the top-up on the server', async () => {
    const { user } = await startTopup();
    await findHostedPage();

    await pressButton('Back');

    expect(await screen.findByText('You cancelled this payment.')).toBeOnTheScreen();
    const [transaction] = await listDocuments('transactions', user);
    expect(transaction.failureReason).toBe('CHECKOUT_CANCELLED');
  });

  test('going back just after an authorization shows the success', async () => {
    await startTopup();
    await findHostedPage();
    await runAction('submitCheckoutPage', { decision: 'approve', sendsCallback: false });

    await pressButton('Back');

    expect(await screen.findByText('Wallet topped up')).toBeOnTheScreen();
  });

  test('a cancellation that did not reach the server can be repeated from the receipt', async () => {
    await startTopup();
    await findHostedPage();
    network.faults.closeCheckout = 'dropRequest';
    await pressButton('Back');
    await screen.findByText('Authorisation needed');
    network.faults = {};

    await pressButton('Cancel the payment');

    expect(await screen.findByText('You cancelled this payment.')).toBeOnTheScreen();
  });

  test('the return URL without an authorization leaves the top-up pending', async () => {
    const { user } = await startTopup();
    const page = await findHostedPage();

    navigateHostedPage(page, `${page.url}/return?status=paid`);

    expect(await screen.findByText('Authorisation needed')).toBeOnTheScreen();
    expect(await getWalletBalance(user)).toBe(0);
  });

  test('a pending top-up continues from History after a restart', async () => {
    const { restartApp } = await startTopup();
    await findHostedPage();
    await restartApp();
    await openTab('Wallet');
    await pressButton('See all');

    await pressButton(/^Banque Akwaba.*Pending$/);
    await pressButton('Continue the payment');
    await submitHostedPage('approve');

    expect(await screen.findByText('Wallet topped up')).toBeOnTheScreen();
  });
});

describe('page errors', () => {
  test('a page that failed to load can be loaded again', async () => {
    await startTopup();
    const page = await findHostedPage();
    act(() => page.onError());
    await screen.findByText('The page did not load');

    await pressButton('Try again');

    expect(await screen.findByTestId('web-view')).toHaveProp('url', page.url);
  });

  test('a link to another origin is refused with a notice', async () => {
    await startTopup();
    const page = await findHostedPage();

    const isAllowed = navigateHostedPage(page, 'https://other.example/offer');

    expect(isAllowed).toBe(false);
    expect(await screen.findByText(/links that leave this page are blocked/)).toBeOnTheScreen();
  });

  test('a page that reached another origin unchecked is removed', async () => {
    await startTopup();
    const page = await findHostedPage();

    act(() => page.onUrlChange('https://other.example/offer'));

    expect(await screen.findByText('The page did not load')).toBeOnTheScreen();
    expect(screen.queryByTestId('web-view')).toBeNull();
  });
});
