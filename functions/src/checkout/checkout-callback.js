import { parseCheckoutOutcome, sessionStatusSchema } from '../gateways/checkout-outcome.js';
import { applyOutcome, attemptRefund } from '../payments/gateway-steps.js';
import { getCallbackTransaction } from '../payments/money-callback.js';
import { getPendingRefundFields } from '../payments/reverse-payment.js';
import { createPaymentNotification, readTransaction } from '../payments/settle-payment.js';

/** Refunds a charge whose Transaction has failed, because its inventory may be sold again. */
async function refundLateCharge(context, transactionId, partnerReference) {
  const { db } = context;
  const transaction = await db.runTransaction(async (dbTransaction) => {
    const stored = await readTransaction(context, dbTransaction, transactionId);
    if (stored.refundState) return stored;

    const changes = { partnerReference, ...getPendingRefundFields(context) };
    dbTransaction.update(db.doc(`transactions/${transactionId}`), changes);
    createPaymentNotification(context, dbTransaction, 'late_charge_refund', stored);
    return { ...stored, ...changes };
  });
  await attemptRefund(context, transaction);
}

/** Receives the session of the Transaction whose id is this X-CorrelationID. */
export const checkoutCallback = {
  method: 'POST',
  partner: 'checkout',
  schema: sessionStatusSchema,

  async handle(context, { correlationId, input }) {
    const stored = await getCallbackTransaction(context, 'checkout', correlationId);
    const outcome = parseCheckoutOutcome(input, stored);
    const transaction =
      stored.state === 'failed' ? stored : await applyOutcome(context, stored, outcome);
    if (transaction.state === 'failed' && outcome.state === 'succeeded') {
      await refundLateCharge(context, transaction.id, outcome.partnerReference);
    }
  },
};
