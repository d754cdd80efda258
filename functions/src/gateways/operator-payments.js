import { deriveUuid } from '../runtime/hashes.js';
import { createUnavailableError } from './http-client.js';
import { parseOperatorOutcome } from './operator-outcome.js';
import {
  createCancellationBody,
  ORDERING_API_PATH,
  PAYMENT_RESOURCES,
} from './operator-requests.js';

const CANCELLATION_STATES = new Map([
  ['done', 'succeeded'],
  ['terminatedWithError', 'failed'],
]);

/**
 * Creates the payment operations of the operator gateway. A `request` is `{ type, msisdn }`, where
 * `msisdn` is the receiving line. Type 'productOrder' adds `offeringId` and optional `characteristics`.
 */
export function createOperatorPayments(sendRequest) {
  async function cancelOrder({ id, partnerReference }) {
    const { body } = await sendRequest('POST', `${ORDERING_API_PATH}/cancelProductOrder`, {
      headers: { 'X-CorrelationID': deriveUuid(`refund:${id}`) },
      body: { productOrder: { id: partnerReference }, cancellationReason: 'refund' },
    });
    return { state: CANCELLATION_STATES.get(body.state) ?? 'pending' };
  }

  async function cancelBalanceAction(transaction, request) {
    const resourceId = encodeURIComponent(transaction.partnerReference);
    const path = `${PAYMENT_RESOURCES[request.type].path}/${resourceId}`;
    const { status, body } = await sendRequest('PATCH', path, {
      body: createCancellationBody(transaction, request),
    });
    if (status === 409) return { state: 'failed' };
    return { state: body.status === 'cancelled' ? 'succeeded' : 'pending' };
  }

  return {
    async submitPayment(transaction, request) {
      const { path, createBody } = PAYMENT_RESOURCES[request.type];
      const { status, body } = await sendRequest('POST', path, {
        headers: { 'X-CorrelationID': transaction.id },
        body: createBody(transaction, request),
      });
      if (status === 400) return { state: 'failed' };
      if (status >= 300) throw createUnavailableError('operator', `POST returned status ${status}`);
      return parseOperatorOutcome(body);
    },

    async queryPayment({ id }, { type }) {
      const path = `${PAYMENT_RESOURCES[type].path}?correlationId=${id}`;
      const { status, body } = await sendRequest('GET', path);
      if (!Array.isArray(body) || body.some(({ correlationId }) => correlationId !== id)) {
        throw createUnavailableError('operator', `lookup has no filtered list, status ${status}`);
      }
      return body.length === 0 ? { state: 'not_found' } : parseOperatorOutcome(body[0]);
    },

    refundPayment(transaction, request) {
      const cancel = request.type === 'productOrder' ? cancelOrder : cancelBalanceAction;
      return cancel(transaction, request);
    },
  };
}
