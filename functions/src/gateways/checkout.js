import { z } from 'zod';

import { getTotalXof } from '../domain/fees.js';
import { MINUTE_MS } from '../domain/time.js';
import { parseCheckoutOutcome, sessionStatusSchema } from './checkout-outcome.js';
import { createHttpClient, createUnavailableError } from './http-client.js';

const SESSION_DURATION_MS = 15 * MINUTE_MS;

function getExpiryTime(transaction) {
  return transaction.createdAt + SESSION_DURATION_MS;
}

// A gateway that is reached over TLS must not send the phone to a page without TLS.
function createSessionSchema(baseUrl) {
  const protocol = baseUrl.startsWith('https:') ? /^https$/ : /^https?$/;
  const urlSchema = z.url({ protocol }).max(2000);
  return sessionStatusSchema.extend({
    url: urlSchema,
    returnUrl: urlSchema,
    allowedOrigins: z.array(urlSchema).min(1).max(10),
  });
}

/** Returns the change to `details`, if any: `checkout` is set only while the payer must act. */
function getDetailsChange(session, transaction) {
  const isOpen = session.status === 'open';
  if (isOpen === Boolean(transaction.details.checkout)) return undefined;
  if (!isOpen) return { checkout: null };
  const { url, allowedOrigins, returnUrl } = session;
  return { checkout: { url, allowedOrigins, returnUrl, expiresAt: getExpiryTime(transaction) } };
}

function hasErrorCode(reply, status, errorCode) {
  return reply.status === status && reply.body.errorCode === errorCode;
}

/** Creates the hosted checkout client. See docs/partners/checkout.md for the contract. */
export function createCheckoutGateway({ checkout, gatewayTimeoutMs, functionsBaseUrl }, clock) {
  const sendRequest = createHttpClient('checkout', checkout, gatewayTimeoutMs);
  const sessionSchema = createSessionSchema(checkout.baseUrl);

  function parseReply(reply, transaction) {
    if (hasErrorCode(reply, 404, 'sessionNotFound')) return { state: 'not_found' };
    const { success, data: session } = sessionSchema.safeParse(reply.body);
    if (!success) {
      throw createUnavailableError('checkout', `reply has no session, status ${reply.status}`);
    }
    const details = getDetailsChange(session, transaction);
    return { ...parseCheckoutOutcome(session, transaction), details };
  }

  /** Ends an open session with `reason`, 'cancelled' or 'expired'. Any other keeps its status. */
  async function expireSession(transaction, reason) {
    const path = `/sessions/${transaction.id}/expire`;
    return parseReply(await sendRequest('POST', path, { body: { reason } }), transaction);
  }

  return {
    expireSession,

    /** `request` is `{ method: 'card' }` or `{ method: 'bank', bankId }`. */
    async submitPayment(transaction, { method, bankId }) {
      const reply = await sendRequest('PUT', `/sessions/${transaction.id}`, {
        body: {
          method,
          bankId,
          amount: getTotalXof(transaction),
          currency: 'XOF',
          reference: transaction.reference,
          description: transaction.counterparty,
          language: transaction.details.language,
          callbackUrl: `${functionsBaseUrl}/checkoutCallback`,
        },
      });
      if (hasErrorCode(reply, 422, 'sessionRejected')) return { state: 'failed' };
      return parseReply(reply, transaction);
    },

    async queryPayment(transaction) {
      if (clock.now() >= getExpiryTime(transaction)) return expireSession(transaction, 'expired');
      return parseReply(await sendRequest('GET', `/sessions/${transaction.id}`), transaction);
    },

    async refundPayment(transaction) {
      const reply = await sendRequest('POST', `/sessions/${transaction.id}/refund`);
      if (hasErrorCode(reply, 422, 'refundRejected')) return { state: 'failed' };
      const isRefunded = parseReply(reply, transaction).state === 'reversed';
      return { state: isRefunded ? 'succeeded' : 'pending' };
    },
  };
}
