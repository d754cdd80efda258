import { GrpcStatus } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import { RequestError } from '../domain/request-error.js';
import { parseInput } from './schemas.js';

function assertAccess(access, auth) {
  if (access === 'public') return;
  if (!auth) throw new RequestError('UNAUTHENTICATED', 'request has no ID token');
  if (access === 'pinVerified' && auth.token.pinVerified !== true) {
    throw new RequestError('PIN_NOT_VERIFIED', 'ID token has no pinVerified claim');
  }
}

// Google's front end appends the peer address to X-Forwarded-For; the client controls earlier entries.
function getSourceAddress(rawRequest) {
  const forwardedAddresses = rawRequest.headers['x-forwarded-for'];
  return forwardedAddresses?.split(',').at(-1).trim() ?? rawRequest.socket.remoteAddress;
}

/** Converts any thrown value into a RequestError, and logs those that are not refusals. */
export function toRequestError({ logger }, error) {
  if (error instanceof RequestError) return error;
  if (error.code === GrpcStatus.ABORTED) {
    return new RequestError('BUSY', 'Firestore aborted the transaction because of contention');
  }
  logger.error('unhandled error', error);
  return new RequestError('SERVER_ERROR', 'unhandled error; see the function log');
}

/**
 * Runs `callable`, which is `{ access, schema, handle(context, { userId, input, sourceAddress }) }`.
 * `access` is 'public', 'authenticated' or, by default, 'pinVerified'.
 */
export async function runCallable(context, callable, { auth, data, sourceAddress }) {
  assertAccess(callable.access ?? 'pinVerified', auth);
  const input = parseInput(callable.schema, data);
  return callable.handle(context, { userId: auth?.uid, input, sourceAddress });
}

/** Serves one onCall request. Each reply has `serverTimeMs`, which corrects the phone's clock. */
export async function serveCallable(context, callable, { auth, data, rawRequest }) {
  try {
    const sourceAddress = getSourceAddress(rawRequest);
    const result = await runCallable(context, callable, { auth, data, sourceAddress });
    return { ...result, serverTimeMs: context.clock.now() };
  } catch (error) {
    const { reason, message, details } = toRequestError(context, error);
    const code = reason === 'SERVER_ERROR' ? 'internal' : 'failed-precondition';
    throw new HttpsError(code, message, { ...details, reason, serverTimeMs: context.clock.now() });
  }
}
