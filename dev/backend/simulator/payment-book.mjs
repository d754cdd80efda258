/** How a gateway treats each new payment. The last two also fail every lookup. */
export const GATEWAY_MODES = {
  approve: 'Approve',
  decline: 'Decline',
  hang: 'Hang: record it as pending and never reply',
  defer: 'Defer: reply that it is pending',
  drop: 'Approve, then drop the reply',
  malformed: 'Approve, then reply with invalid JSON',
  error: 'Reply 503 to everything',
  unreachable: 'Close every connection',
};

/**
 * Creates the partners' record of payments, by correlation id. A protocol router adds a payment with
 * `{ gateway, correlationId, description, amountXof }` and these optional functions:
 * `deliver()` applies the effect and returns a decline reason or nothing, `undo()` takes it back,
 * and `notify()` sends the callback for the payment's current `state`.
 */
export function createPaymentBook(getMode) {
  const payments = new Map();

  function getPayment(correlationId, expectedState) {
    const payment = payments.get(correlationId);
    if (payment?.state !== expectedState) {
      throw new Error(`payment ${correlationId} is ${payment?.state}, expected ${expectedState}`);
    }
    return payment;
  }

  function completePayment(payment, isApproved) {
    payment.declineReason = isApproved ? payment.deliver?.() : 'declined';
    payment.state = payment.declineReason ? 'failed' : 'succeeded';
  }

  function reversePayment(correlationId) {
    const payment = getPayment(correlationId, 'succeeded');
    payment.undo?.();
    payment.state = 'reversed';
    return payment;
  }

  return {
    payments,
    reversePayment,

    /** Records a new `payment`, applies its gateway's mode, and calls `sendReply` if the mode replies. */
    receivePayment(payment, response, sendReply) {
      const mode = getMode(payment.gateway);
      payment.state = 'pending';
      payments.set(payment.correlationId, payment);
      if (mode !== 'hang' && mode !== 'defer') completePayment(payment, mode !== 'decline');

      if (mode === 'drop') response.destroy();
      else if (mode === 'malformed') response.status(201).send('<html>Bad gateway');
      else if (mode !== 'hang') sendReply();
    },

    /** Completes a pending payment, then sends its callback unless `sendsCallback` is false. */
    async resolvePayment({ correlationId, isApproved = true, sendsCallback = true }) {
      const payment = getPayment(correlationId, 'pending');
      completePayment(payment, isApproved);
      if (sendsCallback) await payment.notify?.();
    },

    /** Refunds a payment on the partner's initiative. It stays succeeded if Tama refuses the refund. */
    async refundPayment({ correlationId }) {
      const payment = getPayment(correlationId, 'succeeded');
      if (!payment.notify) throw new Error(`the ${payment.gateway} gateway sends no refunds`);
      payment.state = 'reversed';
      const reply = await payment.notify();
      if (reply.status >= 400 && reply.status < 500) payment.state = 'succeeded';
      else payment.undo?.();
      return reply;
    },
  };
}
