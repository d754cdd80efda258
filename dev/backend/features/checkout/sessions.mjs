import { randomUUID } from 'node:crypto';

/** Returns the protocol status of a session, which is a payment in the simulator's book. */
export function getSessionStatus({ state, isAuthorized, declineReason, reversalStatus }) {
  if (state === 'pending') return isAuthorized ? 'processing' : 'open';
  if (state === 'failed') return declineReason;
  return state === 'reversed' ? reversalStatus : 'paid';
}

/** Returns the fields of a callback, which a reply has too. */
export function toSessionStatusBody(session) {
  const { id, amountXof } = session;
  return { id, status: getSessionStatus(session), amount: amountXof, currency: 'XOF' };
}

export function listSessions({ book }) {
  return [...book.payments.values()].filter(({ gateway }) => gateway === 'checkout');
}

/** Records an open session. The gateway mode applies later, when the payer authorizes it. */
export function openSession(simulator, correlationId, body) {
  const session = {
    gateway: 'checkout',
    correlationId,
    description: `${body.method} ${body.reference}`,
    amountXof: body.amount,
    state: 'pending',
    id: randomUUID(),
    body,
    isAuthorized: false,
    isPageAvailable: true,
    // What a reversal on the gateway's own initiative is reported as.
    reversalStatus: body.method === 'bank' ? 'charged_back' : 'refunded',
    notify: () =>
      simulator.callEndpoint('checkoutCallback', {
        correlationId,
        body: toSessionStatusBody(session),
      }),
  };
  simulator.book.payments.set(correlationId, session);
  return session;
}

/** Fails an open session with `reason`: 'declined', 'cancelled' or 'expired'. */
export function failSession(session, reason) {
  Object.assign(session, { state: 'failed', declineReason: reason });
}

/**
 * Applies the payer's `decision` on the hosted page: 'approve', 'decline' or 'cancel'. An approval
 * is declined in mode 'decline', and stays 'processing' in modes 'hang' and 'defer'.
 */
export async function applyDecision(simulator, session, { decision, sendsCallback = true }) {
  const mode = simulator.modes.checkout;
  if (decision === 'approve') {
    session.isAuthorized = true;
    if (mode === 'hang' || mode === 'defer') return;
    const { correlationId } = session;
    const isApproved = mode !== 'decline';
    await simulator.book.resolvePayment({ correlationId, isApproved, sendsCallback });
    return;
  }
  failSession(session, decision === 'decline' ? 'declined' : 'cancelled');
  if (sendsCallback) await session.notify();
}
