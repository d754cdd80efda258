import { createPaymentCallable } from '../payments/execute-payment.js';
import { bankTopupKind } from './bank-topup.js';
import { bankCollection } from './banks.js';
import { checkoutCallback } from './checkout-callback.js';
import { closeCheckout } from './close-checkout.js';

export default {
  callables: { bankTopup: createPaymentCallable(bankTopupKind), closeCheckout },
  endpoints: { checkoutCallback },
  paymentKinds: { bankTopup: bankTopupKind },
  catalogCollections: { banks: bankCollection },
};
