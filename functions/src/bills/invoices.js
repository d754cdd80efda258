// The operator's remaining amount omits a payment until it has applied it, which can be hours after
// the payment succeeded. `invoicePayments/{invoiceId}` therefore maps the reference of each pending
// or succeeded Tama payment to `{ amountXof, state }`.
import { z } from 'zod';

import { parseInvoiceId } from '../domain/bill-reference.js';
import { RequestError } from '../domain/request-error.js';
import { consumeLookupLimit } from '../runtime/rate-limit.js';
import { createParserSchema } from '../runtime/schemas.js';

export const invoiceIdSchema = createParserSchema(parseInvoiceId, 'invoiceId');

export function getInvoicePaymentsReference({ db }, invoiceId) {
  return db.doc(`invoicePayments/${invoiceId}`);
}

/** Returns the `{ reference, amountXof, state }` entries of an `invoicePayments` snapshot. */
export function toInvoicePayments(snapshot) {
  return Object.entries(snapshot.data() ?? {}).map(([reference, payment]) => ({
    reference,
    ...payment,
  }));
}

function sumAmounts(payments) {
  return payments.reduce((sumXof, { amountXof }) => sumXof + amountXof, 0);
}

/** Returns what can still be paid, and what is pending, if Tama's `payments` may total `ceilingXof`. */
export function getInvoiceBalance(ceilingXof, payments) {
  return {
    dueXof: Math.max(0, ceilingXof - sumAmounts(payments)),
    pendingXof: sumAmounts(payments.filter(({ state }) => state === 'pending')),
  };
}

/**
 * Returns `{ invoice, ceilingXof, balance }`. `ceilingXof` is the most that Tama's payments may total.
 * It does not change when the operator applies one of them, so it stays valid until the reservation.
 */
export async function resolveInvoice(context, userId, invoiceId) {
  await consumeLookupLimit(context, userId);
  const invoice = await context.gateways.operatorInvoices.fetchInvoice(invoiceId);
  if (!invoice) throw new RequestError('INVOICE_NOT_FOUND', 'the operator has no such invoiceId');

  const payments = toInvoicePayments(await getInvoicePaymentsReference(context, invoiceId).get());
  const appliedPayments = payments.filter(({ reference }) =>
    invoice.appliedPaymentIds.includes(reference),
  );
  const ceilingXof = invoice.remainingXof + sumAmounts(appliedPayments);
  return { invoice, ceilingXof, balance: getInvoiceBalance(ceilingXof, payments) };
}

/** Returns the invoice with the amount that can still be paid, which is 0 if nothing is due. */
export const lookUpInvoice = {
  schema: z.object({ invoiceId: invoiceIdSchema }),

  async handle(context, { userId, input: { invoiceId } }) {
    const { invoice, balance } = await resolveInvoice(context, userId, invoiceId);
    const { remainingXof, appliedPaymentIds, ...description } = invoice;
    return { invoiceId, ...description, ...balance };
  },
};
