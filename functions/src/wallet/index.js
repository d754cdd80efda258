import { createPaymentCallable } from '../payments/execute-payment.js';
import { cashDeposit, cashDepositKind } from './cash-deposit.js';
import { lookUpMerchant, merchantSchema } from './merchants.js';
import { payMerchantKind } from './pay-merchant.js';
import { lookUpRecipient } from './recipients.js';
import { transferKind } from './transfer.js';

export default {
  callables: {
    lookUpRecipient,
    transfer: createPaymentCallable(transferKind),
    lookUpMerchant,
    payMerchant: createPaymentCallable(payMerchantKind),
  },
  endpoints: { cashDeposit },
  paymentKinds: {
    transfer: transferKind,
    payMerchant: payMerchantKind,
    cashDeposit: cashDepositKind,
  },
  catalogCollections: { merchants: { schema: merchantSchema } },
};
