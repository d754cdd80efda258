import { MINUTE_MS } from '../domain/time.js';
import { reversePayment, reversePendingPayment } from './reverse-payment.js';
import { settlePayment } from './settle-payment.js';

// How long a payer waits for the code or token of a payment that the partner has completed.
const DELIVERY_TIMEOUT_MS = 30 * MINUTE_MS;

function getGatewayRoute({ gateways, paymentKinds }, transaction) {
  const request = paymentKinds[transaction.operation].createGatewayRequest(transaction);
  return { gateway: gateways[request.gateway], request };
}

/** Reports whether `outcome` is a success that lacks what the payment bought, such as its code. */
function isUndeliverable({ paymentKinds }, transaction, outcome) {
  const { canFulfill } = paymentKinds[transaction.operation];
  return outcome.state === 'succeeded' && canFulfill?.(transaction, outcome) === false;
}

async function applySettlement(context, { id, operation }, outcome) {
  const settled = await settlePayment(context, id, outcome);
  if (settled.state === 'failed' && outcome.state === 'succeeded') {
    context.logger.error(`partner completed transaction ${id} after it had failed`);
  }
  await context.paymentKinds[operation].afterSettle?.(context, settled);
  return settled;
}

async function applyPartnerReversal(
  context,
  { id },
  { cause = 'partner_refund', partnerReference },
) {
  const transaction = await reversePendingPayment(context, id, { cause, partnerReference });
  return transaction.state === 'reversed' ? transaction : reversePayment(context, id, cause);
}

/**
 * Applies a gateway's `outcome` to `transaction`: `{ state, reason?, partnerReference?, details? }`.
 * A pending outcome changes only `details`. A success that cannot be fulfilled changes nothing.
 */
export async function applyOutcome(context, transaction, outcome) {
  if (isUndeliverable(context, transaction, outcome)) return transaction;
  if (outcome.state === 'succeeded' || outcome.state === 'failed') {
    return applySettlement(context, transaction, outcome);
  }
  if (outcome.state === 'reversed') return applyPartnerReversal(context, transaction, outcome);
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

/**
 * Asks the gateway for the outcome of a pending Transaction, and submits it again if it has none.
 * A success that still cannot be fulfilled after DELIVERY_TIMEOUT_MS is refunded.
 */
export async function refreshPayment(context, transaction) {
  const { gateway, request } = getGatewayRoute(context, transaction);
  const outcome = await gateway.queryPayment(transaction, request);
  if (outcome.state === 'not_found') return submitPayment(context, transaction);

  const isOverdue = context.clock.now() - transaction.createdAt >= DELIVERY_TIMEOUT_MS;
  if (isOverdue && isUndeliverable(context, transaction, outcome)) {
    const reversal = { cause: 'not_delivered', partnerReference: outcome.partnerReference };
    return attemptRefund(context, await reversePendingPayment(context, transaction.id, reversal));
  }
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

/** Sends the refund of `transaction` if it has a pending one. Reconciliation repeats a lost one. */
export async function attemptRefund(context, transaction) {
  if (transaction.refundState !== 'pending') return transaction;
  return attemptStep(context, submitRefund, transaction);
}

/** Reverses a Transaction on Tama's initiative, then sends the refund to its partner. */
export async function refundPayment(context, transactionId, cause) {
  return attemptRefund(context, await reversePayment(context, transactionId, cause));
}
