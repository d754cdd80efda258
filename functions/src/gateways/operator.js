import { createHttpClient } from './http-client.js';
import { createOperatorPayments } from './operator-payments.js';

/** Creates the client of the operator's TM Forum APIs. See docs/partners/operator.md. */
export function createOperatorGateway({ operator, gatewayTimeoutMs }) {
  const sendRequest = createHttpClient('operator', operator, gatewayTimeoutMs);
  return {
    ...createOperatorPayments(sendRequest),
  };
}
