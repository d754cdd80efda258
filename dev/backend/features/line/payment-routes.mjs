import { PAYMENT_RESOURCES } from '../../../../functions/src/gateways/operator-requests.js';

export const NOT_FOUND_ERROR = { code: 'notFound', reason: 'No resource has this identifier' };

/** Returns the time at which `payment` was delivered as ISO 8601, or undefined. */
export function getDeliveryDate({ deliveredAt }) {
  return deliveredAt && new Date(deliveredAt).toISOString();
}

/**
 * Serves the creation and the lookup of one operator resource `type`, deduplicated on X-CorrelationID.
 * `parseBody(body)` returns the payment's own fields, and `getStateFields(payment)` the resource's.
 * Returns the function that converts a payment into its resource.
 */
export function addPaymentRoutes(simulator, { type, parseBody, getStateFields, deliver, undo }) {
  const { book, clock, partnerApp } = simulator;
  const path = `/operator${PAYMENT_RESOURCES[type].path}`;

  function toResource(payment) {
    const { body, correlationId, declineReason: failureCode } = payment;
    return { ...body, id: correlationId, correlationId, failureCode, ...getStateFields(payment) };
  }

  partnerApp.post(path, (request, response) => {
    const { body } = request;
    const correlationId = request.get('X-CorrelationID');
    const knownPayment = book.payments.get(correlationId);
    if (knownPayment) return response.json(toResource(knownPayment));

    const payment = {
      ...parseBody(body),
      gateway: 'operator',
      correlationId,
      description: `${type} ${body.description}`,
      type,
      body,
      deliver() {
        const declineReason = deliver(payment);
        if (!declineReason) payment.deliveredAt = clock.now();
        return declineReason;
      },
      undo: () => undo(payment),
      notify: () =>
        simulator.callEndpoint('operatorCallback', {
          correlationId,
          body: { event: { [type]: toResource(payment) } },
        }),
    };
    const sendReply = () => response.status(201).json(toResource(payment));
    return book.receivePayment(payment, response, sendReply);
  });

  partnerApp.get(path, ({ query }, response) => {
    const payment = book.payments.get(query.correlationId);
    response.json(payment ? [toResource(payment)] : []);
  });

  return toResource;
}
