import { FieldValue } from 'firebase-admin/firestore';

import { RequestError } from '../domain/request-error.js';
import { getPartnerAccount } from '../ledger/accounts.js';
import { amountSchema } from '../runtime/schemas.js';
import { getBillerParty } from './billers.js';
import {
  getInvoiceBalance,
  getInvoicePaymentsReference,
  invoiceIdSchema,
  resolveInvoice,
  toInvoicePayments,
} from './invoices.js';

/** The operator's GSMA `serviceprovider` identifier. */
export const OPERATOR_BILLER_ID = 'operator';
const OPERATOR_NAME = 'Telecom';

function assertPayable(amountXof, balance) {
  const { dueXof, pendingXof } = balance;
  if (amountXof <= dueXof) return;
  const message = `amountXof ${amountXof} exceeds dueXof ${dueXof}`;
  if (dueXof > 0) throw new RequestError('AMOUNT_EXCEEDS_DUE', message, balance);
  if (pendingXof > 0) throw new RequestError('INVOICE_PAYMENT_PENDING', message, balance);
  throw new RequestError('NOTHING_DUE', message, balance);
}

function writeInvoicePayment(context, dbTransaction, { reference, details }, payment) {
  const paymentsReference = getInvoicePaymentsReference(context, details.invoiceId);
  dbTransaction.set(paymentsReference, { [reference]: payment }, { merge: true });
}

function deleteInvoicePayment(context, dbTransaction, transaction) {
  writeInvoicePayment(context, dbTransaction, transaction, FieldValue.delete());
}

export const payInvoiceKind = {
  operation: 'payInvoice',
  inputFields: { invoiceId: invoiceIdSchema, amountXof: amountSchema },

  async createQuote(context, { user, input: { invoiceId, amountXof } }) {
    const { invoice, ceilingXof, balance } = await resolveInvoice(context, user.id, invoiceId);
    assertPayable(amountXof, balance);
    return {
      kind: 'bill',
      fundingSource: 'wallet',
      amountXof,
      counterparty: OPERATOR_NAME,
      payeeAccount: getPartnerAccount('operator'),
      details: { invoiceId, service: invoice.service, holderName: invoice.holderName, ceilingXof },
    };
  },

  createGatewayRequest: ({ userMsisdn, details }) => ({
    gateway: 'money',
    type: 'billpay',
    debitParty: { msisdn: userMsisdn },
    creditParty: getBillerParty(OPERATOR_BILLER_ID, details.invoiceId),
  }),

  async reserve(context, dbTransaction, transaction) {
    const { amountXof, details } = transaction;
    const paymentsReference = getInvoicePaymentsReference(context, details.invoiceId);
    const payments = toInvoicePayments(await dbTransaction.get(paymentsReference));
    assertPayable(amountXof, getInvoiceBalance(details.ceilingXof, payments));
    writeInvoicePayment(context, dbTransaction, transaction, { amountXof, state: 'pending' });
  },

  async fulfill(context, dbTransaction, transaction) {
    const { invoiceId, ceilingXof } = transaction.details;
    const snapshot = await dbTransaction.get(getInvoicePaymentsReference(context, invoiceId));
    writeInvoicePayment(context, dbTransaction, transaction, { state: 'succeeded' });
    return { remainingXof: getInvoiceBalance(ceilingXof, toInvoicePayments(snapshot)).dueXof };
  },

  release: deleteInvoicePayment,
  revoke: deleteInvoicePayment,
};
