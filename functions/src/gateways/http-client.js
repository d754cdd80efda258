import { RequestError } from '../domain/request-error.js';

/** Returns the error for a partner reply that proves neither success nor failure. */
export function createUnavailableError(partnerName, cause) {
  return new RequestError('PARTNER_UNAVAILABLE', `${partnerName} gateway: ${cause}`);
}

/**
 * Returns `sendRequest(method, path, { headers, body })`, which resolves to `{ status, body, headers }`.
 * A timeout, a connection error, a 5xx status or a body that is not JSON throws PARTNER_UNAVAILABLE.
 * The error omits `path`, which can hold a mobile number.
 */
export function createHttpClient(partnerName, { baseUrl, apiKey }, timeoutMs) {
  return async function sendRequest(method, path, { headers, body } = {}) {
    let reply;
    try {
      const response = await fetch(baseUrl + path, {
        method,
        headers: { 'Content-Type': 'application/json', 'X-API-Key': apiKey, ...headers },
        body: body && JSON.stringify(body),
        redirect: 'error',
        signal: AbortSignal.timeout(timeoutMs),
      });
      reply = { status: response.status, headers: response.headers, body: await response.json() };
    } catch (error) {
      throw createUnavailableError(partnerName, `${method} failed with ${error.name}`);
    }
    if (reply.status >= 500 || reply.body === null) {
      throw createUnavailableError(partnerName, `${method} returned status ${reply.status}`);
    }
    return reply;
  };
}
