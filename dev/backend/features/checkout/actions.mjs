import { applyDecision, getSessionStatus, listSessions } from './sessions.mjs';

/** Returns the session of `transactionId`, or the latest one, if it has `expectedStatus`. */
function getSession({ simulator }, transactionId, expectedStatus) {
  const session = listSessions(simulator).findLast(
    ({ correlationId }) => !transactionId || correlationId === transactionId,
  );
  if (!session) throw new Error(`no checkout session for transactionId "${transactionId ?? ''}"`);
  const status = getSessionStatus(session);
  if (expectedStatus && status !== expectedStatus) {
    throw new Error(`checkout session is ${status}, expected ${expectedStatus}`);
  }
  return session;
}

/** Does what a button of the hosted page does. `decision` is 'approve', 'decline' or 'cancel'. */
export function submitCheckoutPage(
  backend,
  { transactionId, decision = 'approve', sendsCallback },
) {
  const session = getSession(backend, transactionId, 'open');
  return applyDecision(backend.simulator, session, { decision, sendsCallback });
}

/** Makes the hosted page answer 503, or restores it. */
export function setCheckoutPageAvailability(backend, { transactionId, isAvailable }) {
  getSession(backend, transactionId).isPageAvailable = isAvailable;
}

export function getCheckoutStatus(backend, { transactionId }) {
  return getSessionStatus(getSession(backend, transactionId));
}

/** Sends, or sends again, the callback for the session's current status. */
export function sendCheckoutCallback(backend, { transactionId }) {
  return getSession(backend, transactionId).notify();
}

/** Confirms a charge that was in flight when its session ended. */
export function confirmLateCharge(backend, { transactionId }) {
  const session = getSession(backend, transactionId);
  if (session.state !== 'failed') throw new Error(`session is ${session.state}, expected failed`);
  session.state = 'succeeded';
  return session.notify();
}

/** Recalls a paid session on the bank's initiative. */
export function sendChargeback(backend, { transactionId }) {
  const session = getSession(backend, transactionId, 'paid');
  session.reversalStatus = 'charged_back';
  return backend.simulator.book.refundPayment({ correlationId: session.correlationId });
}

/** Like makePayment, then approves the hosted page, if there is one. Resolves to the Transaction. */
export async function makeApprovedPayment(backend, payment) {
  const transaction = await backend.actions.makePayment(payment);
  if (!transaction.details.checkout) return transaction;

  // A callback would settle it at the present time, and not `ageMs` ago.
  const data = { transactionId: transaction.id };
  await submitCheckoutPage(backend, { ...data, sendsCallback: false });
  const reply = await backend.actions.callFunction({ ...payment, name: 'getPaymentStatus', data });
  return reply.transaction;
}
