import { OPERATOR_BILLER_ID } from '../../../../functions/src/bills/pay-invoice.js';
import { DAY_MS, HOUR_MS } from '../../../../functions/src/domain/time.js';
import { CUSTOMER_BILL_PATH } from '../../../../functions/src/gateways/operator-invoices.js';
import { getBillerAccountName, issueMeterTokens } from './biller-simulator.mjs';
import { BILLER_ACCOUNTS, BILLERS } from './catalog.mjs';
import { createInvoiceRegistry, SAMPLE_INVOICES } from './invoice-simulator.mjs';

function isInvoicePayment({ creditParty }) {
  return creditParty.serviceprovider === OPERATOR_BILLER_ID;
}

function extendSimulator(simulator) {
  const invoiceRegistry = createInvoiceRegistry(simulator.clock);
  for (const invoice of SAMPLE_INVOICES) invoiceRegistry.addInvoice(invoice);
  simulator.invoiceRegistry = invoiceRegistry;

  simulator.partnerApp.get(`/operator${CUSTOMER_BILL_PATH}`, ({ query }, response) => {
    response.json(invoiceRegistry.listCustomerBills(query.billNo));
  });
  simulator.money.nameResolvers.push(getBillerAccountName);
  simulator.money.effects.billpay = {
    deliver(payment) {
      if (isInvoicePayment(payment)) invoiceRegistry.addPayment(payment);
      else issueMeterTokens(payment);
    },
    undo(payment) {
      if (isInvoicePayment(payment)) invoiceRegistry.removePayment(payment);
    },
  };
}

function payBill({ actions }, billType, { userId, ageMs, ...fields }) {
  const data = { billType, expectedTotalXof: fields.amountXof, ...fields };
  return actions.makePayment({ name: 'payBill', userId, data, ageMs });
}

async function seedBills({ actions }, { awa }) {
  const userId = awa.id;
  const waterAccount = { billerId: 'eaux-lagunes', reference: '310045872' };
  const meterAccount = { billerId: 'eburnie-prepaid', reference: '24000000017' };
  await actions.payBiller({ userId, ...waterAccount, amountXof: 7420, ageMs: 16 * DAY_MS });
  await actions.payBiller({ userId, ...meterAccount, amountXof: 10_000, ageMs: 22 * HOUR_MS });
}

export default {
  extendSimulator,
  actions: {
    payBiller: (backend, params) => payBill(backend, 'biller', params),
    payInvoice: (backend, params) => payBill(backend, 'invoice', params),
    createInvoice: ({ simulator }, params) => simulator.invoiceRegistry.addInvoice(params),
    applyInvoicePayments: ({ simulator }, { invoiceId }) =>
      simulator.invoiceRegistry.applyPayments(invoiceId),

    listSampleInvoices: ({ simulator: { invoiceRegistry } }) =>
      [...invoiceRegistry.invoices.keys()]
        .flatMap(invoiceRegistry.listCustomerBills)
        .map((bill) => `${bill.billNo}: ${bill.category}, ${bill.remainingAmount.value} F due`),

    listSampleBillerReferences: () =>
      BILLER_ACCOUNTS.map(({ billerId, reference, holderName }) => {
        const { name } = BILLERS.find(({ id }) => id === billerId);
        return `${name}: ${reference} (${holderName})`;
      }),
  },
  createCatalog: () => ({ billers: BILLERS }),
  seed: seedBills,
  consoleForms: [
    { title: 'List sample invoice IDs', action: 'listSampleInvoices', fields: [] },
    { title: 'List sample biller references', action: 'listSampleBillerReferences', fields: [] },
    {
      title: 'Issue an operator invoice',
      action: 'createInvoice',
      fields: [
        { name: 'service', label: 'Service', options: ['fiber', 'landline'] },
        { name: 'totalXof', label: 'Amount (F)', type: 'number', value: 25_000 },
      ],
    },
  ],
};
