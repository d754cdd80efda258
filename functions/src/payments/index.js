import { getPaymentStatus } from './get-payment-status.js';
import { getServerTime } from './get-server-time.js';
import { moneyCallback } from './money-callback.js';
import { reconcilePayments } from './reconcile-payments.js';

export default {
  callables: { getPaymentStatus, getServerTime },
  endpoints: { moneyCallback },
  jobs: { reconcilePayments },
};
