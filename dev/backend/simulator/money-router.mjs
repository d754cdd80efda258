import { randomUUID } from 'node:crypto';

import express from 'express';

const TRANSACTION_STATUSES = {
  pending: 'pending',
  succeeded: 'completed',
  failed: 'failed',
  reversed: 'reversed',
};
const NOT_FOUND_ERROR = { errorCategory: 'identification', errorCode: 'identifierError' };
const DUPLICATE_ERROR = { errorCategory: 'businessRule', errorCode: 'duplicateRequest' };
const DECLINE_ERROR = { errorCategory: 'businessRule', errorCode: 'genericError' };

function toIdentifiers(party) {
  return Object.fromEntries(party.map(({ key, value }) => [key, value]));
}

function toTransactionObject({ body, type, correlationId, state, metadata }) {
  const transactionStatus = TRANSACTION_STATUSES[state];
  return { ...body, type, transactionReference: correlationId, transactionStatus, metadata };
}

function sendPaymentReply(response, payment) {
  if (payment.state === 'failed') return response.status(400).json(DECLINE_ERROR);
  if (payment.state === 'succeeded') return response.status(201).json(toTransactionObject(payment));
  const requestState = { status: 'pending', notificationMethod: 'callback' };
  return response.status(202).json({ serverCorrelationId: randomUUID(), ...requestState });
}

/**
 * Serves the GSMA Mobile Money operations that Tama calls. Features extend it through
 * `simulator.money`: `nameResolvers` holds functions from account identifiers to a name or null, and
 * `effects[type]` is `{ deliver(payment), undo(payment) }` for a GSMA transaction type.
 */
export function createMoneyRouter(simulator) {
  const { book, money } = simulator;
  const reversals = new Map();
  const findRequest = (id) => book.payments.get(id) ?? reversals.get(id);
  const router = express.Router();

  router.post('/*path', (request, response, next) => {
    if (findRequest(request.get('X-CorrelationID'))) response.status(400).json(DUPLICATE_ERROR);
    else next();
  });

  router.post('/transactions/type/:type', (request, response) => {
    const { body, params } = request;
    const payment = {
      gateway: 'money',
      correlationId: request.get('X-CorrelationID'),
      description: `${params.type} ${body.requestingOrganisationTransactionReference}`,
      amountXof: Number(body.amount),
      type: params.type,
      body,
      debitParty: toIdentifiers(body.debitParty),
      creditParty: toIdentifiers(body.creditParty),
      deliver: () => money.effects[params.type]?.deliver(payment),
      undo: () => money.effects[params.type]?.undo?.(payment),
      notify: () =>
        simulator.callEndpoint('moneyCallback', {
          correlationId: payment.correlationId,
          body: payment.state === 'failed' ? DECLINE_ERROR : toTransactionObject(payment),
        }),
    };
    book.receivePayment(payment, response, () => sendPaymentReply(response, payment));
  });

  router.post('/transactions/:reference/reversals', (request, response) => {
    const original = book.payments.get(request.params.reference);
    if (!original) return response.status(404).json(NOT_FOUND_ERROR);
    if (original.state !== 'reversed') book.reversePayment(original.correlationId);

    const correlationId = request.get('X-CorrelationID');
    const reversal = { correlationId, type: 'reversal', state: 'succeeded', body: original.body };
    reversals.set(correlationId, reversal);
    return sendPaymentReply(response, reversal);
  });

  router.get('/responses/:correlationId', ({ params }, response) => {
    if (!findRequest(params.correlationId)) return response.status(404).json(NOT_FOUND_ERROR);
    return response.json({ link: `/transactions/${params.correlationId}` });
  });

  router.get('/transactions/:reference', ({ params }, response) => {
    const payment = findRequest(params.reference);
    if (!payment) return response.status(404).json(NOT_FOUND_ERROR);
    return response.json(toTransactionObject(payment));
  });

  router.get('/accounts/:accountId/accountname', ({ params }, response) => {
    const identifiers = Object.fromEntries(params.accountId.split('$').map((id) => id.split('@')));
    const fullName = money.nameResolvers
      .map((resolveName) => resolveName(identifiers))
      .find(Boolean);
    if (!fullName) return response.status(404).json(NOT_FOUND_ERROR);
    return response.json({ name: { fullName } });
  });

  return router;
}
