import { paymentKinds } from './features.js';
import { createCashDepositGateway } from './gateways/cash-deposits.js';
import { createCheckoutGateway } from './gateways/checkout.js';
import { createMoneyGateway } from './gateways/money.js';
import { createOperatorInvoiceGateway } from './gateways/operator-invoices.js';
import { createOperatorGateway } from './gateways/operator.js';
import { createSmsGateway } from './gateways/sms.js';

/** Returns the first argument of every handler. `clock` is `{ now() }` in epoch milliseconds. */
export function createContext({ db, auth, clock, logger, settings }) {
  const gateways = {
    sms: createSmsGateway(settings),
    money: createMoneyGateway(settings),
    cashDeposits: createCashDepositGateway(settings),
    operatorInvoices: createOperatorInvoiceGateway(settings),
    operator: createOperatorGateway(settings),
    checkout: createCheckoutGateway(settings, clock),
  };
  return { db, auth, clock, logger, settings, gateways, paymentKinds };
}
