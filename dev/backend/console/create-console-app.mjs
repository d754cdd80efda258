import { fileURLToPath } from 'node:url';

import express from 'express';

import { formatMobileNumber } from '../../../functions/src/domain/mobile-number.js';
import { FEATURES } from '../features/index.mjs';
import { LOOPBACK_HOST } from '../ports.mjs';
import { GATEWAY_MODES } from '../simulator/payment-book.mjs';
import { TEST_LOGINS, TEST_PIN } from '../test-logins.mjs';

const PAGE_DIRECTORY = fileURLToPath(new URL('page', import.meta.url));
const LIST_LENGTH = 20;

/** Returns the parts of the page that do not change while the backend runs. */
function getConsoleLayout() {
  return {
    forms: FEATURES.flatMap((feature) => feature.consoleForms ?? []),
    modeLabels: GATEWAY_MODES,
    pin: TEST_PIN,
    logins: Object.values(TEST_LOGINS).map(({ msisdn, name, note }) => ({
      title: `${formatMobileNumber(msisdn)} · ${name}`,
      text: note,
    })),
  };
}

function getConsoleState({ simulator, context }) {
  const payments = [...simulator.book.payments.values()].slice(-LIST_LENGTH).reverse();
  const messages = simulator.smsInbox.slice(-LIST_LENGTH).reverse();
  return {
    nowMs: context.clock.now(),
    modes: simulator.modes,
    smsInbox: messages.map(({ msisdn, text }) => ({ title: formatMobileNumber(msisdn), text })),
    payments: payments.map(({ correlationId, gateway, description, amountXof, state }) => ({
      correlationId,
      gateway,
      description,
      amountXof,
      state,
    })),
  };
}

// A page on another origin can reach loopback through DNS rebinding, with its own Host header.
function rejectForeignHost(request, response, next) {
  if ([LOOPBACK_HOST, 'localhost'].includes(request.hostname)) next();
  else response.sendStatus(403);
}

/** Serves the console page, and each backend action at `POST /actions/<name>`. */
export function createConsoleApp(backend) {
  return express()
    .use(rejectForeignHost)
    .use(express.static(PAGE_DIRECTORY))
    .get('/layout', (request, response) => response.json(getConsoleLayout()))
    .get('/state', (request, response) => response.json(getConsoleState(backend)))
    .post('/actions/:name', express.json({ limit: '5mb' }), async ({ params, body }, response) => {
      if (!body) return response.status(415).json({ error: 'body must be application/json' });
      try {
        return response.json({ result: (await backend.actions[params.name](body)) ?? null });
      } catch (error) {
        return response.status(400).json({ error: error.message, reason: error.reason });
      }
    });
}
