import { randomInt } from 'node:crypto';

import { DAY_MS } from '../../../../functions/src/domain/time.js';

export const SAMPLE_INVOICES = [
  { invoiceId: 'FB20481735', service: 'fiber', holderName: 'Awa Koné', totalXof: 25_000 },
  { invoiceId: 'FX10937264', service: 'landline', holderName: 'Koffi Yao', totalXof: 4500 },
  {
    invoiceId: 'FB20365512',
    service: 'fiber',
    holderName: 'Awa Koné',
    totalXof: 25_000,
    paidElsewhereXof: 25_000,
    dueInDays: -18,
  },
  {
    invoiceId: 'FB20419908',
    service: 'fiber',
    holderName: 'Serge Bamba',
    totalXof: 35_000,
    paidElsewhereXof: 20_000,
    dueInDays: -4,
  },
];

function toMoney(value) {
  return { unit: 'XOF', value };
}

function toCustomerBill(invoice) {
  const { invoiceId, service, holderName, totalXof, paidElsewhereXof, dueAt } = invoice;
  const appliedPayments = [...invoice.payments].filter(([, { isApplied }]) => isApplied);
  const paidXof = appliedPayments.reduce(
    (sumXof, [, { amountXof }]) => sumXof + amountXof,
    paidElsewhereXof,
  );
  const unsettledState = paidXof > 0 ? 'partiallyPaid' : 'sent';
  const formatDaysBeforeDue = (dayCount) => new Date(dueAt - dayCount * DAY_MS).toISOString();
  return {
    id: invoiceId,
    billNo: invoiceId,
    category: service,
    state: paidXof >= totalXof ? 'settled' : unsettledState,
    amountDue: toMoney(totalXof),
    remainingAmount: toMoney(totalXof - paidXof),
    paymentDueDate: formatDaysBeforeDue(0),
    billingPeriod: { startDateTime: formatDaysBeforeDue(50), endDateTime: formatDaysBeforeDue(20) },
    relatedParty: [{ id: `customer-${invoiceId}`, role: 'customer', name: holderName }],
    appliedPayment: appliedPayments.map(([id, { amountXof }]) => ({
      appliedAmount: toMoney(amountXof),
      payment: { id },
    })),
  };
}

/** Creates the operator's invoices. It accepts an overpayment, so that only Tama can prevent one. */
export function createInvoiceRegistry(clock) {
  const invoices = new Map();
  const getPayments = ({ creditParty }) => invoices.get(creditParty.consumerno).payments;
  const getPaymentId = ({ body }) => body.requestingOrganisationTransactionReference;

  return {
    invoices,

    /** An invoice with `isLagging` shows a payment only after `applyPayments`. */
    addInvoice({
      invoiceId = `FB${randomInt(30_000_000, 100_000_000)}`,
      service = 'fiber',
      holderName = 'Awa Koné',
      totalXof = 25_000,
      paidElsewhereXof = 0,
      dueInDays = 12,
      isLagging = false,
    }) {
      const dueAt = clock.now() + dueInDays * DAY_MS;
      const invoice = { invoiceId, service, holderName, totalXof, paidElsewhereXof, dueAt };
      invoices.set(invoiceId, { ...invoice, isLagging, payments: new Map() });
      return invoice;
    },

    applyPayments(invoiceId) {
      for (const payment of invoices.get(invoiceId).payments.values()) payment.isApplied = true;
    },

    addPayment(payment) {
      const isApplied = !invoices.get(payment.creditParty.consumerno).isLagging;
      getPayments(payment).set(getPaymentId(payment), { amountXof: payment.amountXof, isApplied });
    },

    removePayment(payment) {
      getPayments(payment).delete(getPaymentId(payment));
    },

    listCustomerBills: (billNo) =>
      invoices.has(billNo) ? [toCustomerBill(invoices.get(billNo))] : [],
  };
}
