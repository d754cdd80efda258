// The steps of a run. Each takes `(simulation, operation)`, and returns false if it found no subject.
import { DAY_MS, MINUTE_MS } from '../../functions/src/domain/time.js';
import { jobs } from '../../functions/src/features.js';
import { refundTransaction } from '../../functions/src/support/refund-transaction.js';
import { makePayment, pollIntent, sendIntent, actOnCheckoutPage } from './client.mjs';
import { INTENT_CREATORS } from './intents.mjs';
import { invokeCallable, invokeEndpoint, invokeServer } from './invocations.mjs';
import { deliverCallback } from './partner-faults.mjs';
import { drawRecentItem } from './create-simulation.mjs';

const KIND_WEIGHTS = {
  ...Object.fromEntries(Object.keys(INTENT_CREATORS).map((kind) => [kind, 1])),
  transfer: 3,
};
const RESOLUTION_WEIGHTS = { approve: 65, decline: 25, approveAndRefund: 10 };
const MAX_JOB_STEP_COUNT = 60;

/** Returns an operation that runs `run(simulation, operation, intent)` on a recent matching intent. */
function createIntentOperation(matches, run) {
  return (simulation, operation) => {
    const intent = drawRecentItem(operation.random, simulation.intents, (candidate) =>
      matches(candidate, simulation.findPartnerPayment(candidate)),
    );
    return intent ? run(simulation, operation, intent) : false;
  };
}

function createPaidMatcher(kind) {
  return (intent, payment) => payment?.state === 'succeeded' && (!kind || intent.kind === kind);
}

function makeRandomPayment(simulation, operation) {
  const { random } = operation;
  return makePayment(
    simulation,
    operation,
    random.drawKey(KIND_WEIGHTS),
    random.drawItem(simulation.users),
  );
}

async function resolveAtPartner(simulation, operation, intent) {
  const { book } = simulation.backend.simulator;
  const { correlationId } = intent;
  const payment = simulation.findPartnerPayment(intent);
  if (payment.gateway === 'checkout' && !payment.isAuthorized) {
    return actOnCheckoutPage(simulation, operation, intent);
  }
  const resolution = operation.random.drawKey(RESOLUTION_WEIGHTS);
  const isRefunded = resolution === 'approveAndRefund';
  const sendsCallback = !isRefunded && operation.random.drawBoolean(0.75);
  if (!sendsCallback) simulation.count('faults', 'lost callback');
  const isApproved = resolution !== 'decline';
  const completion = book.resolvePayment({ correlationId, isApproved, sendsCallback });
  // In the same tick, so that only a query reveals the refund and Tama never sees the success.
  if (isRefunded && payment.state === 'succeeded') {
    book.reversePayment(correlationId);
    simulation.count('faults', 'refund before settlement');
  }
  return completion;
}

async function refundAtPartner(simulation, { random }, intent) {
  const payment = simulation.findPartnerPayment(intent);
  const isChargeback =
    intent.source === 'bank' || (intent.source === 'card' && random.drawBoolean(0.5));
  if (payment.gateway === 'checkout') {
    payment.reversalStatus = isChargeback ? 'charged_back' : 'refunded';
  }
  const { status } = await simulation.backend.simulator.book.refundPayment(intent);
  const faultName = isChargeback ? 'chargeback' : 'partner refund';
  simulation.count('faults', status < 300 ? faultName : `${faultName}, refused by Tama`);
}

async function refundBySupport(simulation, operation, intent) {
  const idOrReference = intent.transactionId ?? intent.correlationId;
  const runRefund = (context) => refundTransaction(context, { idOrReference });
  const { result } = await invokeServer(simulation, operation, runRefund);
  if (result) simulation.count('faults', 'support refund');
}

function confirmLateCharge(simulation, operation, intent) {
  intent.hasLateCharge = true;
  simulation.count('faults', 'charge after the session ended');
  return simulation.backend.actions.confirmLateCharge({ transactionId: intent.correlationId });
}

async function scanOrRefundTickets(simulation, operation, { correlationId }) {
  const ticket = await simulation.backend.actions.getDocument({
    path: `tickets/${correlationId}_1`,
  });
  if (!ticket) return false;
  const { eventId, qrPayload, reference } = ticket;
  const name = operation.random.drawItem(['validateTicket', 'refundTickets']);
  const body = { eventId, qrPayload, reference };
  const { status } = await invokeEndpoint(simulation, operation, name, { body });
  if (name === 'refundTickets' && status < 300) simulation.count('faults', 'organizer refund');
  return true;
}

async function shipOrCancelOrder(simulation, operation, { user, correlationId: orderId }) {
  if (operation.random.drawBoolean(0.5)) {
    const body = { orderId, state: operation.random.drawItem(['shipped', 'delivered']) };
    await invokeEndpoint(simulation, operation, 'advanceOrder', { body });
    return;
  }
  const call = { name: 'cancelOrder', user, data: { orderId } };
  const { result } = await invokeCallable(simulation, operation, call);
  if (result) simulation.count('faults', 'order cancellation');
}

function retryIntent(simulation, operation, intent) {
  simulation.count('faults', 'client retry');
  return sendIntent(simulation, operation, intent).then(() => true);
}

/** Delivers one of the delayed callbacks, in no particular order. */
export function deliverDelayedCallback(simulation, operation) {
  const { delayedCallbacks } = simulation;
  if (delayedCallbacks.length === 0) return false;
  const index = operation.random.drawInteger(0, delayedCallbacks.length - 1);
  return deliverCallback(simulation, operation, delayedCallbacks.splice(index, 1)[0]);
}

function repeatCallback(simulation, operation) {
  const callback = drawRecentItem(operation.random, simulation.acceptedCallbacks);
  if (!callback) return false;
  simulation.count('faults', 'repeated callback');
  return invokeEndpoint(simulation, operation, callback.name, callback.request);
}

export function runReconciliation(simulation, operation) {
  simulation.backend.context.clock.advance(MINUTE_MS);
  return invokeServer(simulation, operation, jobs.reconcilePayments.run, MAX_JOB_STEP_COUNT);
}

async function changeDay(simulation, operation) {
  const { clock } = simulation.backend.context;
  // It stops shortly before midnight, so that the next operations straddle the change.
  const stopAt = (Math.floor((clock.now() + MINUTE_MS) / DAY_MS) + 1) * DAY_MS - MINUTE_MS / 2;
  clock.advance(stopAt - clock.now());
  simulation.count('faults', 'day change');
  for (const job of Object.values(jobs)) {
    await invokeServer(simulation, operation, job.run, MAX_JOB_STEP_COUNT);
  }
}

const isPendingAtPartner = (intent, payment) => payment?.state === 'pending';
const isEndedSession = (intent, payment) =>
  payment?.gateway === 'checkout' && payment.state === 'failed';
const wasReportedPending = ({ reportedStates }) => reportedStates.has('pending');

/** Each operation's relative frequency and function, by name. */
export const OPERATIONS = {
  payment: [660, makeRandomPayment],
  retry: [25, createIntentOperation(() => true, retryIntent)],
  poll: [25, createIntentOperation(wasReportedPending, pollIntent)],
  partnerOutcome: [100, createIntentOperation(isPendingAtPartner, resolveAtPartner)],
  delayedCallback: [45, deliverDelayedCallback],
  repeatedCallback: [35, repeatCallback],
  partnerRefund: [35, createIntentOperation(createPaidMatcher(), refundAtPartner)],
  supportRefund: [20, createIntentOperation(createPaidMatcher(), refundBySupport)],
  lateCharge: [7, createIntentOperation(isEndedSession, confirmLateCharge)],
  ticketUpdate: [12, createIntentOperation(createPaidMatcher('buyTicket'), scanOrRefundTickets)],
  orderUpdate: [12, createIntentOperation(createPaidMatcher('placeOrder'), shipOrCancelOrder)],
  reconciliation: [18, runReconciliation],
  dayChange: [6, changeDay],
};
