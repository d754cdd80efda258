// The payer's side of a payment: what the app does, on a network that loses and repeats requests.
import { randomUUID } from 'node:crypto';

import { getTransactionId } from '../../functions/src/payments/transaction-record.js';
import { getSessionStatus } from '../backend/features/checkout/sessions.mjs';
import { INTENT_CREATORS } from './intents.mjs';
import { invokeCallable, NO_REPLY } from './invocations.mjs';
import { drawGatewayMode } from './partner-faults.mjs';

const INDEFINITE_REASONS = [NO_REPLY, 'BUSY', 'SERVER_ERROR'];
const SUBMISSION_WEIGHTS = { single: 88, duplicate: 5, competing: 7 };
const PAGE_ACTION_WEIGHTS = { approve: 70, decline: 8, cancel: 5, close: 7, abandon: 10 };
const AUTHORIZATION_MODE_WEIGHTS = { approve: 75, decline: 10, defer: 15 };
const COMPETITOR_COUNT = 3;

function registerIntent(simulation, operation, fields) {
  const requestId = randomUUID();
  const isDeposit = fields.kind === 'cashDeposit';
  const intent = {
    source: 'wallet',
    feeXof: 0,
    ...fields,
    requestId,
    correlationId: isDeposit ? requestId : getTransactionId(fields.user.id, requestId),
    operationIndex: operation.index,
    // What the payer was told. With neither, every attempt was refused and nothing may be stored.
    reportedStates: new Set(),
    hasUnknownOutcome: false,
  };
  simulation.intents.push(intent);
  return intent;
}

async function sendDeposit(simulation, { user, amountXof, requestId }) {
  const deposit = { msisdn: user.msisdn, amountXof, transactionReference: requestId };
  const { status, body } = await simulation.backend.actions.sendCashDeposit(deposit);
  if (status === 200)
    return { result: { transaction: { id: body.transactionId, state: body.state } } };
  return { reason: body?.reason ?? NO_REPLY };
}

function sendPaymentRequest(simulation, operation, intent) {
  const { kind, callable = kind, user, requestId, amountXof, feeXof } = intent;
  const { pin, deviceCredential } = user;
  const credential = operation.random.drawBoolean(0.1) ? { pin } : { deviceCredential };
  const data = { ...intent.data, ...credential, requestId, expectedTotalXof: amountXof + feeXof };
  return invokeCallable(simulation, operation, { name: callable, user, data });
}

/** Sends `intent` once and records the reply. Resolves to whether the reply was definite. */
export async function sendIntent(simulation, operation, intent) {
  const wasAccepted = intent.reportedStates.size > 0;
  const { result, reason } = await (intent.kind === 'cashDeposit'
    ? sendDeposit(simulation, intent)
    : sendPaymentRequest(simulation, operation, intent));

  if (INDEFINITE_REASONS.includes(reason)) {
    intent.hasUnknownOutcome = true;
    return false;
  }
  if (result) {
    intent.transactionId = result.transaction.id;
    intent.reportedStates.add(result.transaction.state);
  } else {
    simulation.count('refusals', reason);
  }
  if (reason && (wasAccepted || reason === 'PRICE_CHANGED' || reason === 'INVALID_INPUT')) {
    simulation.addViolation(
      'WRONG_REFUSAL',
      operation,
      `${intent.kind} was refused with ${reason}`,
    );
  }
  return true;
}

/** Polls the status of `intent`, as the app does while it shows "processing". */
export async function pollIntent(simulation, operation, intent) {
  const data = { requestId: intent.requestId };
  const call = { name: 'getPaymentStatus', user: intent.user, data };
  const { result } = await invokeCallable(simulation, operation, call);
  if (result?.transaction) intent.reportedStates.add(result.transaction.state);
}

/** Acts on the hosted page of `intent`, if it has an open one. */
export async function actOnCheckoutPage(simulation, operation, intent) {
  const session = simulation.findPartnerPayment(intent);
  if (session?.gateway !== 'checkout' || getSessionStatus(session) !== 'open') return;
  const { random, hasFaults } = operation;
  const decision = hasFaults ? random.drawKey(PAGE_ACTION_WEIGHTS) : 'approve';
  const data = { transactionId: intent.correlationId };
  if (decision === 'close') {
    await invokeCallable(simulation, operation, { name: 'closeCheckout', user: intent.user, data });
  } else if (decision !== 'abandon') {
    if (decision === 'approve') {
      drawGatewayMode(simulation, random, 'checkout', AUTHORIZATION_MODE_WEIGHTS);
    }
    await simulation.backend.actions.submitCheckoutPage({ ...data, decision });
  }
}

async function completeIntent(simulation, operation, intent) {
  const { random } = operation;
  // Some payers give up after a request that had no reply.
  while (!(await sendIntent(simulation, operation, intent)) && random.drawBoolean(0.8)) {
    simulation.count('faults', 'client retry');
  }
  await actOnCheckoutPage(simulation, operation, intent);
  if (intent.reportedStates.has('pending') && random.drawBoolean(0.4)) {
    await pollIntent(simulation, operation, intent);
  }
}

/**
 * Makes a payment of `kind`. It may be sent twice at once with one request id, or several times at
 * once with distinct ones, which then compete for the same funds, cap, seats, loan or invoice.
 */
export async function makePayment(simulation, operation, kind, user) {
  const createdFields = await INTENT_CREATORS[kind](simulation, operation, user);
  if (!createdFields) return;
  const createIntent = () =>
    registerIntent(simulation, operation, { kind, user, ...createdFields });
  const intents = [createIntent()];

  const submission = operation.hasFaults ? operation.random.drawKey(SUBMISSION_WEIGHTS) : 'single';
  if (submission !== 'single') simulation.count('faults', `concurrent ${submission} requests`);
  if (submission === 'duplicate') intents.push(intents[0]);
  while (submission === 'competing' && intents.length < COMPETITOR_COUNT) {
    intents.push(createIntent());
  }
  await Promise.all(intents.map((intent) => completeIntent(simulation, operation, intent)));
}
