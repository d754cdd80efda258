import { z } from 'zod';

import { createPaymentSchema, executePayment } from '../payments/execute-payment.js';
import { billerSchema, lookUpBillerAccount } from './billers.js';
import { lookUpInvoice } from './invoices.js';
import { payBillerKind } from './pay-biller.js';
import { payInvoiceKind } from './pay-invoice.js';

const KINDS_BY_BILL_TYPE = { biller: payBillerKind, invoice: payInvoiceKind };

const payBill = {
  schema: z.discriminatedUnion(
    'billType',
    Object.entries(KINDS_BY_BILL_TYPE).map(([billType, { inputFields }]) =>
      createPaymentSchema({ billType: z.literal(billType), ...inputFields }),
    ),
  ),
  handle: (context, request) =>
    executePayment(context, KINDS_BY_BILL_TYPE[request.input.billType].operation, request),
};

export default {
  callables: { lookUpBillerAccount, lookUpInvoice, payBill },
  paymentKinds: { payBiller: payBillerKind, payInvoice: payInvoiceKind },
  catalogCollections: { billers: { schema: billerSchema } },
};
