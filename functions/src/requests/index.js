import { createPaymentCallable } from '../payments/execute-payment.js';
import { cancelMoneyRequest, declineMoneyRequest } from './close-request.js';
import { payMoneyRequestKind } from './pay-request.js';
import { requestMoney } from './request-money.js';
import { requestReturn } from './request-return.js';
import { returnPayment } from './return-payment.js';

export default {
  callables: {
    requestMoney,
    declineMoneyRequest,
    cancelMoneyRequest,
    payMoneyRequest: createPaymentCallable(payMoneyRequestKind),
    requestReturn,
    returnPayment,
  },
  paymentKinds: { payMoneyRequest: payMoneyRequestKind },
};
