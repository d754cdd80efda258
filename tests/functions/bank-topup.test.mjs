import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import {
  actions,
  assertRefused,
  callAs,
  context,
  getDocument,
  getTransactionState,
  getWalletBalance,
  setGatewayMode,
} from '../support/backend.mjs';
import { callBankTopup, createPendingTopup, reloadTransaction } from '../support/checkout.mjs';
import { callTransfer } from '../support/transfers.mjs';

test('a top-up starts pending, with the page that the app opens', async () => {
  context.clock.freeze(1_800_000_000_000);

  const { transaction } = await createPendingTopup();

  const { url, allowedOrigins, expiresAt } = transaction.details.checkout;
  assert.equal(transaction.state, 'pending');
  assert.deepEqual(allowedOrigins, [new URL(url).origin]);
  assert.equal(expiresAt, 1_800_000_900_000);
});

test('an approved top-up credits the wallet through the callback', async () => {
  const { user, transactionId } = await createPendingTopup();

  await actions.submitCheckoutPage({ transactionId });

  assert.equal(await getWalletBalance(user), 25_000);
});

test('a refused top-up fails and credits nothing', async () => {
  const { user, transaction, transactionId } = await createPendingTopup();

  await actions.submitCheckoutPage({ transactionId, decision: 'decline' });

  assert.equal((await reloadTransaction(transaction)).failureReason, 'DECLINED');
  assert.equal(await getWalletBalance(user), 0);
});

test('a top-up that the user authorizes and the bank declines fails', async () => {
  const { transaction, transactionId } = await createPendingTopup();
  setGatewayMode('checkout', 'decline');

  await actions.submitCheckoutPage({ transactionId });

  assert.equal(await getTransactionState(transaction), 'failed');
});

test('the status query settles a top-up whose callback is missing', async () => {
  const { user, transactionId } = await createPendingTopup();
  await actions.submitCheckoutPage({ transactionId, sendsCallback: false });

  const { transaction } = await callAs(user, 'getPaymentStatus', { transactionId });

  assert.equal(transaction.state, 'succeeded');
});

test('a top-up that the bank is processing stays pending, without a page', async () => {
  const { user, transactionId } = await createPendingTopup();
  setGatewayMode('checkout', 'defer');
  await actions.submitCheckoutPage({ transactionId });

  const { transaction } = await callAs(user, 'getPaymentStatus', { transactionId });

  assert.deepEqual([transaction.state, transaction.details.checkout], ['pending', null]);
});

test('a repeated requestId returns the same page', async () => {
  const user = await actions.createUser();
  const requestId = randomUUID();
  const first = await callBankTopup(user, { requestId });

  const second = await callBankTopup(user, { requestId });

  assert.equal(second.details.checkout.url, first.details.checkout.url);
});

test('a top-up at a bank that the gateway rejects fails', async () => {
  const bank = { name: 'Banque Fermée', minXof: 1000, maxXof: 50_000 };
  await actions.setDocument({ path: 'banks/closed-bank', data: bank });

  const transaction = await callBankTopup(await actions.createUser(), { bankId: 'closed-bank' });

  assert.equal(transaction.state, 'failed');
});

test('a user without a wallet cannot top up', async () => {
  await assertRefused(callBankTopup(await actions.createUser({ name: null })), 'NO_WALLET');
});

test('a thirteenth checkout within an hour is refused', async () => {
  const user = await actions.createUser();
  for (let count = 0; count < 12; count += 1) await callBankTopup(user);

  await assertRefused(callBankTopup(user), 'RATE_LIMITED');
});

test('a chargeback takes the top-up back', async () => {
  const { user, transaction, transactionId } = await createPendingTopup();
  await actions.submitCheckoutPage({ transactionId });

  await actions.sendChargeback({ transactionId });

  assert.equal((await reloadTransaction(transaction)).reversalCause, 'chargeback');
  assert.equal(await getWalletBalance(user), 0);
});

test('a chargeback of money that was spent freezes the wallet', async () => {
  const { user, transactionId } = await createPendingTopup();
  await actions.submitCheckoutPage({ transactionId });
  await callTransfer(user, await actions.createUser());

  await actions.sendChargeback({ transactionId });

  const { walletXof, isFrozen } = await getDocument(`balances/${user.id}`);
  assert.deepEqual([walletXof, isFrozen], [0, true]);
});

for (const [data, reason] of [
  [{ amountXof: 999 }, 'AMOUNT_BELOW_MINIMUM'],
  [{ amountXof: 1_000_001 }, 'AMOUNT_ABOVE_MAXIMUM'],
  [{ bankId: 'unknown' }, 'BANK_NOT_FOUND'],
]) {
  test(`a top-up with ${JSON.stringify(data)} is refused with ${reason}`, async () => {
    await assertRefused(callBankTopup(await actions.createUser(), data), reason);
  });
}

for (const mode of ['hang', 'drop', 'malformed', 'error', 'unreachable']) {
  test(`the status poll gets the page after a session request in mode ${mode}`, async () => {
    setGatewayMode('checkout', mode);
    const { user, transactionId } = await createPendingTopup();
    setGatewayMode('checkout', 'approve');

    const { transaction } = await callAs(user, 'getPaymentStatus', { transactionId });

    assert.equal((await fetch(transaction.details.checkout.url)).status, 200);
  });
}
