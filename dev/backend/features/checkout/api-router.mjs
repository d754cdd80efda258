import express from 'express';

import { BANKS } from './banks.mjs';
import { failSession, getSessionStatus, openSession, toSessionStatusBody } from './sessions.mjs';

/** Serves the checkout operations that Tama calls. See docs/partners/checkout.md. */
export function createCheckoutApiRouter(simulator) {
  const { book, modes, publicOrigin } = simulator;
  const router = express.Router();

  function toSessionBody(session) {
    const url = `${publicOrigin}/checkout/${session.id}`;
    const page = { url, returnUrl: `${url}/return`, allowedOrigins: [publicOrigin] };
    return { ...toSessionStatusBody(session), ...page };
  }

  router.put('/sessions/:correlationId', ({ params: { correlationId }, body }, response) => {
    if (body.method === 'bank' && !BANKS.some(({ id }) => id === body.bankId)) {
      response.status(422).json({ errorCode: 'sessionRejected' });
      return;
    }
    const session = book.payments.get(correlationId) ?? openSession(simulator, correlationId, body);
    if (modes.checkout === 'drop') response.destroy();
    else if (modes.checkout === 'malformed') response.send('<html>Bad gateway');
    else if (modes.checkout !== 'hang') response.json(toSessionBody(session));
  });

  router.use('/sessions/:correlationId', (request, response, next) => {
    response.locals.session = book.payments.get(request.params.correlationId);
    if (response.locals.session) next();
    else response.status(404).json({ errorCode: 'sessionNotFound' });
  });

  router.get('/sessions/:correlationId', (request, response) => {
    response.json(toSessionBody(response.locals.session));
  });

  router.post('/sessions/:correlationId/expire', (request, response) => {
    const { session } = response.locals;
    if (getSessionStatus(session) === 'open') failSession(session, request.body.reason);
    response.json(toSessionBody(session));
  });

  router.post('/sessions/:correlationId/refund', (request, response) => {
    const { session } = response.locals;
    if (session.state === 'succeeded') {
      session.reversalStatus = 'refunded';
      book.reversePayment(session.correlationId);
    }
    if (session.state === 'reversed') response.json(toSessionBody(session));
    else response.status(422).json({ errorCode: 'refundRejected' });
  });

  return router;
}
