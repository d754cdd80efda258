import { z } from 'zod';

import { RequestError } from '../domain/request-error.js';
import { toRequestError } from './callable.js';
import { computePartnerSignature, isSameSecret } from './hashes.js';
import { parseInput } from './schemas.js';

const MAX_BODY_BYTES = 64 * 1024;
const HEADER_SCHEMA = z.object({ correlationId: z.guid() });
const STATUS_BY_REASON = {
  INVALID_INPUT: 400,
  INVALID_SIGNATURE: 401,
  METHOD_NOT_ALLOWED: 405,
  BODY_TOO_LARGE: 413,
  SERVER_ERROR: 500,
  BUSY: 503,
  PARTNER_UNAVAILABLE: 503,
};

function getStatusCode(reason) {
  return STATUS_BY_REASON[reason] ?? (reason.endsWith('NOT_FOUND') ? 404 : 409);
}

function runEndpoint(context, endpoint, request) {
  if (request.method !== endpoint.method) {
    throw new RequestError('METHOD_NOT_ALLOWED', `method must be ${endpoint.method}`);
  }
  const rawBody = request.rawBody ?? '';
  if (rawBody.length > MAX_BODY_BYTES) {
    throw new RequestError('BODY_TOO_LARGE', `body exceeds ${MAX_BODY_BYTES} bytes`);
  }
  const correlationId = request.get('X-CorrelationID') ?? '';
  const secret = context.settings.partnerSecrets[endpoint.partner];
  const expectedSignature = computePartnerSignature(secret, correlationId, rawBody);
  if (!isSameSecret(request.get('X-Signature') ?? '', expectedSignature)) {
    throw new RequestError('INVALID_SIGNATURE', 'X-Signature does not match the request');
  }
  parseInput(HEADER_SCHEMA, { correlationId });
  const input = parseInput(endpoint.schema, request.body);
  return endpoint.handle(context, { correlationId, input });
}

/**
 * Serves one signed partner request. `endpoint` is
 * `{ method, partner, schema, handle(context, { correlationId, input }) }` and must be idempotent.
 */
export async function serveEndpoint(context, endpoint, request, response) {
  try {
    const result = await runEndpoint(context, endpoint, request);
    if (result) response.json(result);
    else response.status(204).end();
  } catch (error) {
    const { reason, message, details } = toRequestError(context, error);
    response.status(getStatusCode(reason)).json({ ...details, reason, message });
  }
}
