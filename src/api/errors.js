import { RequestError } from '@tama/functions/domain/request-error';

const REASONS_BY_CODE = {
  'functions/deadline-exceeded': 'TIMEOUT',
  // The Functions SDK reports a failed fetch as 'internal'. Our own errors carry `details.reason`.
  'functions/internal': 'NETWORK_ERROR',
  'functions/unauthenticated': 'UNAUTHENTICATED',
  'auth/network-request-failed': 'NETWORK_ERROR',
  'auth/user-token-expired': 'UNAUTHENTICATED',
  unavailable: 'NETWORK_ERROR',
  'permission-denied': 'PERMISSION_DENIED',
};

/** Converts an error of any Firebase SDK into a RequestError. */
export function toRequestError(error) {
  if (error instanceof RequestError) return error;
  const reason = error.details?.reason ?? REASONS_BY_CODE[error.code] ?? 'SERVER_ERROR';
  return new RequestError(reason, error.message, error.details);
}

export function isConnectionError({ reason }) {
  return reason === 'NETWORK_ERROR' || reason === 'TIMEOUT';
}

/** Reports whether the server may have executed the request that ended with `error`. */
export function isOutcomeUnknown(error) {
  return isConnectionError(error) || error.reason === 'SERVER_ERROR';
}

/** Reports whether the request that ended with `error` can succeed if it is repeated at once. */
export function isTransientError(error) {
  return isOutcomeUnknown(error) || error.reason === 'BUSY';
}

/** Settles like `promise`, or rejects with TIMEOUT after `timeoutMs`. */
export function applyTimeout(promise, timeoutMs) {
  let timer;
  const timeout = new Promise((resolve, reject) => {
    const error = new RequestError('TIMEOUT', `no reply within ${timeoutMs} ms`);
    timer = setTimeout(() => reject(error), timeoutMs);
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}
