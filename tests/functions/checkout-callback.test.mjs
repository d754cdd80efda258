import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  actions,
  callAs,
  getDocument,
  getTransactionState,
  getWalletBalance,
  runReconciliation,
  setGatewayMode,
  simulator,
} from '../support/backend.mjs';
import { createPendingTopup, expireOpenSessions, reloadTransaction } from '../support/checkout.mjs';
import { callTransfer } from '../support/transfers.mjs';

function postCallback(correlationId, fields) {
  const body = { id: 'session-1', status: 'paid', amount: 25_000, currency: 'XOF', ...fields };
  return simulator.callEndpoint('checkoutCallback', { correlationId, body });
}

test('a repeated callback credits once', async () => {
  const { user, transactionId } = await createPendingTopup();
  await actions.submitCheckoutPage({ transactionId });

  const { status } = await actions.sendCheckoutCallback({ transactionId });

  assert.deepEqual([status, await getWalletBalance(user)], [204, 25_000]);
});

test('a callback that arrives after the status query credits nothing more', async () => {
  const { user, transactionId } = await createPendingTopup();
  await actions.submitCheckoutPage({ transactionId, sendsCallback: false });
  await callAs(user, 'getPaymentStatus', { transactionId });

  await actions.sendCheckoutCallback({ transactionId });

  assert.equal(await getWalletBalance(user), 25_000);
});

test('a charge confirmed after expiry goes back to the bank and not to the wallet', async () => {
  const { user, transactionId } = await createPendingTopup();
  await expireOpenSessions();

  await actions.confirmLateCharge({ transactionId });

  assert.equal(await actions.getCheckoutStatus({ transactionId }), 'refunded');
  assert.equal(await getWalletBalance(user), 0);
});

test('the user is notified of the refund of a late charge', async () => {
  const { user, transactionId } = await createPendingTopup();
  await callAs(user, 'closeCheckout', { transactionId });

  await actions.confirmLateCharge({ transactionId });

  const notification = await getDocument(`notifications/late_charge_refund_${transactionId}`);
  assert.equal(notification.params.amountXof, 25_000);
});

test("reconciliation sends a late charge's refund that the gateway missed", async () => {
  const { user, transaction, transactionId } = await createPendingTopup();
  await callAs(user, 'closeCheckout', { transactionId });
  setGatewayMode('checkout', 'unreachable');
  await actions.confirmLateCharge({ transactionId });
  setGatewayMode('checkout', 'approve');

  await runReconciliation();

  const { state, refundState } = await reloadTransaction(transaction);
  assert.deepEqual([state, refundState], ['failed', 'succeeded']);
});

test("the callback for a late charge's refund is acknowledged", async () => {
  const { user, transactionId } = await createPendingTopup();
  await callAs(user, 'closeCheckout', { transactionId });
  await actions.confirmLateCharge({ transactionId });

  const { status } = await actions.sendCheckoutCallback({ transactionId });

  assert.equal(status, 204);
});

test('a chargeback that arrives before its payment leaves the wallet unchanged', async () => {
  const { user, transaction, transactionId } = await createPendingTopup();

  await postCallback(transactionId, { status: 'charged_back' });
  await postCallback(transactionId, { status: 'paid' });

  assert.deepEqual(
    [await getTransactionState(transaction), await getWalletBalance(user)],
    ['reversed', 0],
  );
});

test('a callback with another amount is refused', async () => {
  const { user, transactionId } = await createPendingTopup();

  const { body } = await postCallback(transactionId, { amount: 100 });

  assert.deepEqual([body.reason, await getWalletBalance(user)], ['AMOUNT_MISMATCH', 0]);
});

test('a callback for a payment of another gateway is refused', async () => {
  const sender = await actions.createUser({ walletXof: 5000 });
  const { id } = await callTransfer(sender, await actions.createUser());

  const { status } = await postCallback(id, { amount: 2020 });

  assert.equal(status, 404);
});
