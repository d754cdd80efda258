import { createPaymentCallable } from '../payments/execute-payment.js';
import { lookUpRecipient } from './recipients.js';
import { transferKind } from './transfer.js';

export default {
  callables: { lookUpRecipient, transfer: createPaymentCallable(transferKind) },
  paymentKinds: { transfer: transferKind },
};
