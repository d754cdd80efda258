// Runs the server's real handlers, one simulated process for each invocation. `operation` is
// `{ index, random, hasFaults }`: the simulation step that makes the call.
import { randomUUID } from 'node:crypto';

import { GrpcStatus } from 'firebase-admin/firestore';

import { RequestError } from '../../functions/src/domain/request-error.js';
import { callables, endpoints } from '../../functions/src/features.js';
import { runCallable, toRequestError } from '../../functions/src/runtime/callable.js';
import { serveEndpoint } from '../../functions/src/runtime/endpoint.js';
import { computePartnerSignature } from '../../functions/src/runtime/hashes.js';
import { createCrashingContext } from './crashing-context.mjs';

const CRASH_PROBABILITY = 0.3;
const MAX_STEP_COUNT = 7;
const MAX_ENDPOINT_STEP_COUNT = 3;
const MAX_DELIVERY_ATTEMPTS = 20;

/** The `reason` of an invocation whose process died. The caller learns nothing from it. */
export const NO_REPLY = 'NO_REPLY';

// The emulator reports some transactions that lost a lock with this message instead of ABORTED.
function isContention({ code, details }) {
  return code === GrpcStatus.ABORTED || details === 'Transaction is invalid or closed.';
}

function isExpectedError(error) {
  return !error || error instanceof RequestError || isContention(error);
}

function drawStepCount({ random, hasFaults }, maxStepCount) {
  const willCrash = hasFaults && random.drawBoolean(CRASH_PROBABILITY);
  return willCrash ? random.drawInteger(0, maxStepCount) : Infinity;
}

/**
 * Runs `handle(context)` in a process that may crash. Resolves to `{ result }` or `{ reason }`.
 * An error that is neither a refusal nor contention is a violation.
 */
export async function invokeServer(simulation, operation, handle, maxStepCount = MAX_STEP_COUNT) {
  const stepCount = drawStepCount(operation, maxStepCount);
  const context = createCrashingContext(simulation.backend.context, stepCount);
  context.logger = {
    info() {},
    warn() {},
    error(message, error) {
      if (context.getCrashPoint() || isExpectedError(error)) return;
      simulation.addViolation('UNEXPECTED_ERROR', operation, `${message}: ${error.stack}`);
    },
  };

  const reply = await handle(context).then(
    (result) => ({ result }),
    (error) => ({ reason: toRequestError(context, error).reason }),
  );
  if (!context.getCrashPoint()) return reply;
  simulation.count('faults', 'crash');
  simulation.count('crashPoints', context.getCrashPoint());
  return { reason: NO_REPLY };
}

export function invokeCallable(simulation, operation, { name, user, data }) {
  const auth = { uid: user.id, token: { pinVerified: true } };
  return invokeServer(simulation, operation, (context) =>
    runCallable(context, callables[name], { auth, data, sourceAddress: 'simulation' }),
  );
}

async function serveSignedRequest(context, name, { correlationId, body }) {
  const endpoint = endpoints[name];
  const rawBody = JSON.stringify(body);
  const secret = context.settings.partnerSecrets[endpoint.partner];
  const headers = {
    'X-CorrelationID': correlationId,
    'X-Signature': computePartnerSignature(secret, correlationId, rawBody),
  };
  const reply = { status: 200, body: null };
  const response = {
    status(statusCode) {
      reply.status = statusCode;
      return response;
    },
    json(replyBody) {
      reply.body = replyBody;
    },
    end() {},
  };
  const { method } = endpoint;
  const request = { method, rawBody, body: JSON.parse(rawBody), get: (header) => headers[header] };
  await serveEndpoint(context, endpoint, request, response);
  return reply;
}

/** Sends a partner's request again until its reply is definite. Resolves to `{ status, body }`. */
export async function invokeEndpoint(simulation, operation, name, { correlationId, body }) {
  const request = { correlationId: correlationId ?? randomUUID(), body };
  for (let attempt = 0; attempt < MAX_DELIVERY_ATTEMPTS; attempt += 1) {
    const serveRequest = (context) => serveSignedRequest(context, name, request);
    const { result } = await invokeServer(
      simulation,
      operation,
      serveRequest,
      MAX_ENDPOINT_STEP_COUNT,
    );
    if (result?.status < 500) return result;
  }
  // A partner gives up in the end. The checks then show whether Tama recovered by itself.
  simulation.count('faults', 'abandoned callback');
  return { status: 503, body: null };
}
