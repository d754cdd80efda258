import { createHttpClient } from './http-client.js';
import { createOperatorBalances } from './operator-balances.js';
import { createOperatorPayments } from './operator-payments.js';
import { createOperatorUsage } from './operator-usage.js';

/** Creates the client of the operator's TM Forum APIs. See docs/partners/operator.md. */
export function createOperatorGateway({ operator, gatewayTimeoutMs }) {
  const sendRequest = createHttpClient('operator', operator, gatewayTimeoutMs);
  return {
    ...createOperatorBalances(sendRequest),
    ...createOperatorPayments(sendRequest),
    ...createOperatorUsage(sendRequest),
  };
}
