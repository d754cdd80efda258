import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  actions,
  assertRefused,
  callAs,
  getTransactionState,
  getWalletBalance,
  runReconciliation,
  setGatewayMode,
} from '../support/backend.mjs';
import { createPendingTopup, expireOpenSessions, reloadTransaction } from '../support/checkout.mjs';
import { callBuyTicket, createBuyer, importEvent } from '../support/shop.mjs';

test('the approve button settles the payment and leads to the return URL', async () => {
  const { transaction } = await createPendingTopup();
  const { url, returnUrl } = transaction.details.checkout;

  const response = await fetch(url, {
    method: 'POST',
    body: new URLSearchParams({ decision: 'approve' }),
  });

  assert.equal(response.url, returnUrl);
  assert.equal(await getTransactionState(transaction), 'succeeded');
});

test('the cancel button fails the payment as cancelled', async () => {
  const { transaction, transactionId } = await createPendingTopup();

  await actions.submitCheckoutPage({ transactionId, decision: 'cancel' });

  assert.equal((await reloadTransaction(transaction)).failureReason, 'CHECKOUT_CANCELLED');
});

test('the hosted page escapes the description', async () => {
  const event = await importEvent({ title: { fr: '<b>Fête</b>', en: '<b>Party</b>' } });
  const { details } = await callBuyTicket(await createBuyer(), event, { fundingSource: 'card' });

  const response = await fetch(details.checkout.url);

  assert.match(await response.text(), /&#60;b&#62;Fête/);
});

test('the return URL settles nothing without an authorization', async () => {
  const { user, transaction, transactionId } = await createPendingTopup();

  await fetch(transaction.details.checkout.returnUrl);

  const reply = await callAs(user, 'getPaymentStatus', { transactionId });
  assert.equal(reply.transaction.state, 'pending');
});

test('a page that fails to load leaves the payment open for a retry', async () => {
  const { transaction, transactionId } = await createPendingTopup();
  const { url } = transaction.details.checkout;
  await actions.setCheckoutPageAvailability({ transactionId, isAvailable: false });
  const failedLoad = await fetch(url);
  await actions.setCheckoutPageAvailability({ transactionId, isAvailable: true });

  await fetch(url, { method: 'POST', body: new URLSearchParams({ decision: 'approve' }) });

  assert.deepEqual([failedLoad.status, await getTransactionState(transaction)], [503, 'succeeded']);
});

test('closing the page before authorizing fails the payment', async () => {
  const { user, transactionId } = await createPendingTopup();

  const { transaction } = await callAs(user, 'closeCheckout', { transactionId });

  assert.deepEqual(
    [transaction.state, transaction.failureReason],
    ['failed', 'CHECKOUT_CANCELLED'],
  );
});

test('closing the page after authorizing credits the wallet', async () => {
  const { user, transactionId } = await createPendingTopup();
  await actions.submitCheckoutPage({ transactionId, sendsCallback: false });

  await callAs(user, 'closeCheckout', { transactionId });

  assert.equal(await getWalletBalance(user), 25_000);
});

test('closing the page while the gateway is unreachable leaves the payment pending', async () => {
  const { user, transactionId } = await createPendingTopup();
  setGatewayMode('checkout', 'unreachable');

  const { transaction } = await callAs(user, 'closeCheckout', { transactionId });

  assert.equal(transaction.state, 'pending');
});

test("a user cannot close another user's checkout", async () => {
  const { transactionId } = await createPendingTopup();
  const otherUser = await actions.createUser();

  await assertRefused(
    callAs(otherUser, 'closeCheckout', { transactionId }),
    'TRANSACTION_NOT_FOUND',
  );
});

test('reconciliation leaves a session open before its deadline', async () => {
  const { transaction } = await createPendingTopup();

  await runReconciliation();

  assert.equal(await getTransactionState(transaction), 'pending');
});

test('reconciliation expires a session after 15 minutes', async () => {
  const { transaction } = await createPendingTopup();

  await expireOpenSessions();

  assert.equal((await reloadTransaction(transaction)).failureReason, 'CHECKOUT_EXPIRED');
});

test('a session that the bank is processing can succeed after the deadline', async () => {
  const { user, transactionId } = await createPendingTopup();
  setGatewayMode('checkout', 'defer');
  await actions.submitCheckoutPage({ transactionId });
  await expireOpenSessions();

  await actions.resolvePayment({ correlationId: transactionId });

  assert.equal(await getWalletBalance(user), 25_000);
});
