import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  actions,
  assertRefused,
  callAs,
  collectOutcomes,
  getWalletBalance,
  runReconciliation,
  setGatewayMode,
} from '../support/backend.mjs';

function createPayer() {
  return actions.createUser({ walletXof: 50_000 });
}

/** Creates a payer with 50,000 F and an invoice of 25,000 F. */
function createPayerAndInvoice(invoiceFields) {
  return Promise.all([
    createPayer(),
    actions.createInvoice({ totalXof: 25_000, ...invoiceFields }),
  ]);
}

function payInvoice(user, { invoiceId }, amountXof) {
  return actions.payInvoice({ userId: user.id, invoiceId, amountXof });
}

async function getDueAmount(user, { invoiceId }) {
  return (await callAs(user, 'lookUpInvoice', { invoiceId })).dueXof;
}

test('lookUpInvoice ignores spaces, dashes and case in the ID', async () => {
  const invoice = await callAs(await createPayer(), 'lookUpInvoice', { invoiceId: 'fb-2041 9908' });

  const { invoiceId, service, holderName, totalXof, dueXof } = invoice;
  assert.deepEqual(
    [invoiceId, service, holderName, totalXof, dueXof],
    ['FB20419908', 'fiber', 'Serge Bamba', 35_000, 15_000],
  );
});

test('an unknown invoice is refused and debits nothing', async () => {
  const user = await createPayer();

  await assertRefused(payInvoice(user, { invoiceId: 'FB00000000' }, 1000), 'INVOICE_NOT_FOUND');

  assert.equal(await getWalletBalance(user), 50_000);
});

test('a settled invoice is refused and debits nothing', async () => {
  const [user, invoice] = await createPayerAndInvoice({ paidElsewhereXof: 25_000 });

  await assertRefused(payInvoice(user, invoice, 1000), 'NOTHING_DUE');

  assert.equal(await getWalletBalance(user), 50_000);
});

test('payBill names the reason for a malformed invoice ID', async () => {
  const payment = payInvoice(await createPayer(), { invoiceId: '?' }, 1000);

  await assertRefused(payment, 'INVALID_INVOICE_ID');
});

test('an operator error is not reported as an unknown invoice', async () => {
  const [user, invoice] = await createPayerAndInvoice();
  setGatewayMode('operator', 'error');

  await assertRefused(getDueAmount(user, invoice), 'PARTNER_UNAVAILABLE');
});

test('the 61st invoice lookup in an hour is refused', async () => {
  const [user, invoice] = await createPayerAndInvoice();
  for (let count = 0; count < 60; count += 1) await getDueAmount(user, invoice);

  await assertRefused(getDueAmount(user, invoice), 'RATE_LIMITED');
});

test('a full payment debits the amount due', async () => {
  const [user, invoice] = await createPayerAndInvoice();

  await payInvoice(user, invoice, 25_000);

  assert.equal(await getWalletBalance(user), 25_000);
});

test('the receipt of a partial payment has the remaining amount', async () => {
  const [user, invoice] = await createPayerAndInvoice();

  const { details } = await payInvoice(user, invoice, 10_000);

  assert.equal(details.remainingXof, 15_000);
});

test('the remainder can be paid after a partial payment', async () => {
  const [user, invoice] = await createPayerAndInvoice();
  await payInvoice(user, invoice, 10_000);

  assert.equal((await payInvoice(user, invoice, 15_000)).state, 'succeeded');
});

test('one franc more than is due is refused, naming the amount due', async () => {
  const [user, invoice] = await createPayerAndInvoice();

  await assert.rejects(payInvoice(user, invoice, 25_001), {
    reason: 'AMOUNT_EXCEEDS_DUE',
    details: { dueXof: 25_000, pendingXof: 0 },
  });
});

test('a pending partial payment lowers the amount that can be paid', async () => {
  const [user, invoice] = await createPayerAndInvoice();
  setGatewayMode('money', 'defer');
  await payInvoice(user, invoice, 10_000);

  await assert.rejects(payInvoice(user, invoice, 25_000), {
    reason: 'AMOUNT_EXCEEDS_DUE',
    details: { dueXof: 15_000, pendingXof: 10_000 },
  });
});

test('a pending full payment blocks another user', async () => {
  const [user, invoice] = await createPayerAndInvoice();
  setGatewayMode('money', 'defer');
  await payInvoice(user, invoice, 25_000);

  await assertRefused(payInvoice(await createPayer(), invoice, 1), 'INVOICE_PAYMENT_PENDING');
});

test('a pending payment that the operator has applied counts once', async () => {
  const [user, invoice] = await createPayerAndInvoice();
  setGatewayMode('money', 'drop');

  await payInvoice(user, invoice, 10_000);

  assert.equal(await getDueAmount(user, invoice), 15_000);
});

test('two of three concurrent payments of 10,000 F fit in 25,000 F', async () => {
  const invoice = await actions.createInvoice({ totalXof: 25_000 });
  const users = await Promise.all([createPayer(), createPayer(), createPayer()]);

  const outcomes = await collectOutcomes(users.map((user) => payInvoice(user, invoice, 10_000)));

  assert.deepEqual(outcomes, ['AMOUNT_EXCEEDS_DUE', 'ok', 'ok']);
});

test('a paid invoice is refused while the operator still shows it as due', async () => {
  const [user, invoice] = await createPayerAndInvoice({ isLagging: true });
  await payInvoice(user, invoice, 25_000);

  await assertRefused(payInvoice(user, invoice, 25_000), 'NOTHING_DUE');
});

test('a payment that the operator applies late counts once', async () => {
  const [user, invoice] = await createPayerAndInvoice({ isLagging: true });
  await payInvoice(user, invoice, 10_000);

  await actions.applyInvoicePayments(invoice);

  assert.equal(await getDueAmount(user, invoice), 15_000);
});

test('a declined payment leaves the whole amount due', async () => {
  const [user, invoice] = await createPayerAndInvoice();
  setGatewayMode('money', 'decline');

  await payInvoice(user, invoice, 10_000);

  assert.equal(await getDueAmount(user, invoice), 25_000);
});

test('a refunded payment is due again', async () => {
  const [user, invoice] = await createPayerAndInvoice();
  const { id } = await payInvoice(user, invoice, 10_000);

  await actions.refundPayment({ correlationId: id });

  assert.equal(await getDueAmount(user, invoice), 25_000);
});

test('a payment whose gateway hangs stays pending and settles once', async () => {
  const [user, invoice] = await createPayerAndInvoice();
  setGatewayMode('money', 'hang');
  const { id, state } = await payInvoice(user, invoice, 10_000);

  await actions.resolvePayment({ correlationId: id });
  await runReconciliation();

  assert.equal(state, 'pending');
  assert.equal(await getWalletBalance(user), 40_000);
});
