import { randomUUID } from 'node:crypto';

import express from 'express';

import { endpoints } from '../../../functions/src/features.js';
import { computePartnerSignature } from '../../../functions/src/runtime/hashes.js';
import { API_KEY } from '../settings.mjs';
import { createMoneyRouter } from './money-router.mjs';
import { createPaymentBook } from './payment-book.mjs';
import { createSimRegistry } from './sim-registry.mjs';

export const DEFAULT_MODES = {
  sms: 'approve',
  money: 'approve',
  operator: 'approve',
  checkout: 'approve',
};

function createGatewayGuard(simulator) {
  return (request, response, next) => {
    simulator.onGatewayRequest?.(request);
    const mode = simulator.modes[request.params.gateway];
    if (mode === 'unreachable') return response.destroy();
    if (mode === 'error') return response.status(503).json({ errorCode: 'genericError' });
    if (request.get('X-API-Key') === API_KEY) return next();
    const error = { errorCategory: 'authorisation', errorCode: 'clientAuthorisationError' };
    return response.status(401).json(error);
  };
}

/**
 * Creates the partner simulator. `partnerApp` serves the gateway APIs under `/<gateway>`, and
 * `publicApp` serves what a phone opens, such as hosted pages and artwork, at `publicOrigin`.
 * An optional `onGatewayRequest(request)` member runs before each API request, and can set its mode.
 */
export function createSimulator({ clock, settings, publicOrigin }) {
  const modes = { ...DEFAULT_MODES };
  const simRegistry = createSimRegistry();

  /** Sends a signed request to one of Tama's partner endpoints. Resolves to `{ status, body }`. */
  async function callEndpoint(name, { correlationId = randomUUID(), body }) {
    const { method, partner } = endpoints[name];
    const rawBody = JSON.stringify(body);
    const secret = settings.partnerSecrets[partner];
    const response = await fetch(`${settings.functionsBaseUrl}/${name}`, {
      method,
      headers: {
        'Content-Type': 'application/json',
        'X-CorrelationID': correlationId,
        'X-Signature': computePartnerSignature(secret, correlationId, rawBody),
      },
      body: rawBody,
    });
    return {
      status: response.status,
      body: response.status === 204 ? null : await response.json(),
    };
  }

  const simulator = {
    clock,
    modes,
    simRegistry,
    publicOrigin,
    callEndpoint,
    smsInbox: [],
    book: createPaymentBook((gateway) => modes[gateway]),
    money: { nameResolvers: [({ msisdn }) => msisdn && simRegistry.getName(msisdn)], effects: {} },
    partnerApp: express().use(express.json()),
    publicApp: express(),
  };
  simulator.partnerApp.use('/:gateway', createGatewayGuard(simulator));
  simulator.partnerApp.use('/money', createMoneyRouter(simulator));
  return simulator;
}
