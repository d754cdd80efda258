import { fileURLToPath } from 'node:url';

import express from 'express';

import { renderAuthorizationPage, renderStatusPage } from './render-page.mjs';
import { applyDecision, getSessionStatus, listSessions } from './sessions.mjs';

const STYLESHEET_PATH = fileURLToPath(new URL('page.css', import.meta.url));

/** Serves the hosted bank and card pages that the app opens in a web view. */
export function createCheckoutPageRouter(simulator) {
  const router = express.Router();

  router.get('/page.css', (request, response) => {
    response.sendFile(STYLESHEET_PATH, { dotfiles: 'allow' });
  });

  router.use('/:sessionId', (request, response, next) => {
    const session = listSessions(simulator).find(({ id }) => id === request.params.sessionId);
    if (!session) return response.sendStatus(404);
    if (!session.isPageAvailable) return response.sendStatus(503);
    response.locals.session = session;
    response.set('Cache-Control', 'no-store');
    return next();
  });

  router.get('/:sessionId', (request, response) => {
    const { session } = response.locals;
    const isOpen = getSessionStatus(session) === 'open';
    response.send(isOpen ? renderAuthorizationPage(session) : renderStatusPage(session));
  });

  router.post('/:sessionId', express.urlencoded(), async (request, response) => {
    const { session } = response.locals;
    if (getSessionStatus(session) === 'open') {
      await applyDecision(simulator, session, { decision: request.body?.decision });
    }
    response.redirect(303, `${request.baseUrl}/${session.id}/return`);
  });

  router.get('/:sessionId/return', (request, response) => {
    response.send(renderStatusPage(response.locals.session));
  });

  return router;
}
