import { z } from 'zod';

import { createHttpClient, createUnavailableError } from './http-client.js';

export const CUSTOMER_BILL_PATH = '/customerBillManagement/v4/customerBill';

const moneySchema = z.object({ unit: z.literal('XOF'), value: z.int() });
const dateTimeSchema = z.iso.datetime({ offset: true }).transform(Date.parse).optional();

const customerBillsSchema = z.array(
  z.object({
    billNo: z.string(),
    category: z.string().optional(),
    state: z.string().optional(),
    amountDue: moneySchema,
    remainingAmount: moneySchema,
    paymentDueDate: dateTimeSchema,
    billingPeriod: z
      .object({ startDateTime: dateTimeSchema, endDateTime: dateTimeSchema })
      .optional(),
    relatedParty: z
      .array(z.object({ role: z.string().optional(), name: z.string().max(256).optional() }))
      .default([]),
    appliedPayment: z.array(z.object({ payment: z.object({ id: z.string() }) })).default([]),
  }),
);

function toInvoice(bill) {
  return {
    service: ['landline', 'fiber'].includes(bill.category) ? bill.category : null,
    holderName: bill.relatedParty.find(({ role }) => role === 'customer')?.name ?? null,
    totalXof: bill.amountDue.value,
    remainingXof: bill.state === 'settled' ? 0 : bill.remainingAmount.value,
    dueAt: bill.paymentDueDate ?? null,
    periodStartAt: bill.billingPeriod?.startDateTime ?? null,
    periodEndAt: bill.billingPeriod?.endDateTime ?? null,
    appliedPaymentIds: bill.appliedPayment.map(({ payment }) => payment.id),
  };
}

/** Creates the TMF678 Customer Bill Management client. See docs/partners/money.md. */
export function createOperatorInvoiceGateway({ operator, gatewayTimeoutMs }) {
  const sendRequest = createHttpClient('operator', operator, gatewayTimeoutMs);

  return {
    /** Returns the invoice whose `billNo` is `invoiceId`, or null if there is none. */
    async fetchInvoice(invoiceId) {
      const query = new URLSearchParams({ billNo: invoiceId, limit: 1 });
      const { status, body } = await sendRequest('GET', `${CUSTOMER_BILL_PATH}?${query}`);
      const bills = customerBillsSchema.safeParse(body);
      if (!bills.success) {
        throw createUnavailableError('operator', `customerBill is invalid, status ${status}`);
      }
      const bill = bills.data.find(({ billNo }) => billNo === invoiceId);
      return bill ? toInvoice(bill) : null;
    },
  };
}
