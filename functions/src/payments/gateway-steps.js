import { reversePayment } from './reverse-payment.js';
import { settlePayment } from './settle-payment.js';

function getGatewayRoute({ gateways, paymentKinds }, transaction) {
  const request = paymentKinds[transaction.operation].createGatewayRequest(transaction);
  return { gateway: gateways[request.gateway], request };
}

/**
 * Applies a gateway's `outcome` to `transaction`: `{ state, reason?, partnerReference?, details? }`.
 * A pending outcome changes only `details`. A reversal that arrives first settles, then reverses;
 * `fulfill` then gets `isReversed`, so that it can withhold what cannot be revoked.
 */
export async function applyOutcome(context, transaction, outcome) {
  if (outcome.state === 'succeeded' || outcome.state === 'failed') {
    const settled = await settlePayment(context, transaction.id, outcome);
    await context.paymentKinds[transaction.operation].afterSettle?.(context, settled);
    return settled;
  }
  if (outcome.state === 'reversed') {
    await settlePayment(context, transaction.id, {
      ...outcome,
      state: 'succeeded',
      isReversed: true,
    });
    return reversePayment(context, transaction.id, outcome.cause ?? 'partner_refund');
  }
  if (!outcome.details) return transaction;

  const { details } = outcome;
  await context.db.doc(`transactions/${transaction.id}`).set({ details }, { merge: true });
  return { ...transaction, details: { ...transaction.details, ...details } };
}

/** Sends a pending Transaction to its gateway, which deduplicates on the Transaction id. */
export async function submitPayment(context, transaction) {
  const { gateway, request } = getGatewayRoute(context, transaction);
  return applyOutcome(context, transaction, await gateway.submitPayment(transaction, request));
}

/** Asks the gateway for the outcome of a pending Transaction, and submits it again if it has none. */
export async function refreshPayment(context, transaction) {
  const { gateway, request } = getGatewayRoute(context, transaction);
  const outcome = await gateway.queryPayment(transaction, request);
  if (outcome.state === 'not_found') return submitPayment(context, transaction);
  return applyOutcome(context, transaction, outcome);
}

/** Sends the refund of a Transaction whose `refundState` is 'pending', and stores a final answer. */
export async function submitRefund(context, transaction) {
  const { gateway, request } = getGatewayRoute(context, transaction);
  const { state } = await gateway.refundPayment(transaction, request);
  if (state !== 'succeeded' && state !== 'failed') return transaction;

  if (state === 'failed') context.logger.error(`partner refused the refund of ${transaction.id}`);
  const changes = { refundState: state, nextCheckAt: null };
  await context.db.doc(`transactions/${transaction.id}`).update(changes);
  return { ...transaction, ...changes };
}

/**
 * Runs `step(context, transaction)` and returns `transaction` unchanged if it throws. The Transaction
 * is stored by then and reconciliation completes it, so an error must not reach the user as a refusal.
 */
export async function attemptStep(context, step, transaction) {
  try {
    return await step(context, transaction);
  } catch (error) {
    const level = error.reason === 'PARTNER_UNAVAILABLE' ? 'warn' : 'error';
    context.logger[level](`${step.name} did not complete for transaction ${transaction.id}`, error);
    return transaction;
  }
}

/** Reverses a Transaction on Tama's initiative, then sends the refund to its partner. */
export async function refundPayment(context, transactionId, cause) {
  const transaction = await reversePayment(context, transactionId, cause);
  if (transaction.refundState !== 'pending') return transaction;
  return attemptStep(context, submitRefund, transaction);
}
