// The steps of a run. Each takes `(world, operation)`, and returns false if it found no subject.
import { DAY_MS, MINUTE_MS } from '../../functions/src/domain/time.js';
import { jobs } from '../../functions/src/features.js';
import { refundTransaction } from '../../functions/src/support/refund-transaction.js';
import { makePayment, pollIntent, sendIntent, actOnCheckoutPage } from './client.mjs';
import { INTENT_CREATORS } from './intents.mjs';
import { invokeCallable, invokeEndpoint, invokeServer } from './invocations.mjs';
import { deliverCallback } from './partner-faults.mjs';
import { drawRecentItem } from './world.mjs';

const KIND_WEIGHTS = {
  ...Object.fromEntries(Object.keys(INTENT_CREATORS).map((kind) => [kind, 1])),
  transfer: 3,
};
const RESOLUTION_WEIGHTS = { approve: 65, decline: 25, approveAndRefund: 10 };
const MAX_JOB_STEP_COUNT = 60;

/** Returns an operation that runs `run(world, operation, intent)` on a recent matching intent. */
function createIntentOperation(matches, run) {
  return (world, operation) => {
    const intent = drawRecentItem(operation.random, world.intents, (candidate) =>
      matches(candidate, world.findPartnerPayment(candidate)),
    );
    return intent ? run(world, operation, intent) : false;
  };
}

function createPaidMatcher(kind) {
  return (intent, payment) => payment?.state === 'succeeded' && (!kind || intent.kind === kind);
}

function makeRandomPayment(world, operation) {
  const { random } = operation;
  return makePayment(world, operation, random.drawKey(KIND_WEIGHTS), random.drawItem(world.users));
}

async function resolveAtPartner(world, operation, intent) {
  const { book } = world.backend.simulator;
  const { correlationId } = intent;
  const payment = world.findPartnerPayment(intent);
  if (payment.gateway === 'checkout' && !payment.isAuthorized) {
    return actOnCheckoutPage(world, operation, intent);
  }
  const resolution = operation.random.drawKey(RESOLUTION_WEIGHTS);
  const isRefunded = resolution === 'approveAndRefund';
  const sendsCallback = !isRefunded && operation.random.drawBoolean(0.75);
  if (!sendsCallback) world.count('faults', 'lost callback');
  const isApproved = resolution !== 'decline';
  const completion = book.resolvePayment({ correlationId, isApproved, sendsCallback });
  // In the same tick, so that only a query reveals the refund and Tama never sees the success.
  if (isRefunded && payment.state === 'succeeded') {
    book.reversePayment(correlationId);
    world.count('faults', 'refund before settlement');
  }
  return completion;
}

async function refundAtPartner(world, { random }, intent) {
  const payment = world.findPartnerPayment(intent);
  const isChargeback =
    intent.source === 'bank' || (intent.source === 'card' && random.drawBoolean(0.5));
  if (payment.gateway === 'checkout') {
    payment.reversalStatus = isChargeback ? 'charged_back' : 'refunded';
  }
  const { status } = await world.backend.simulator.book.refundPayment(intent);
  const faultName = isChargeback ? 'chargeback' : 'partner refund';
  world.count('faults', status < 300 ? faultName : `${faultName}, refused by Tama`);
}

async function refundBySupport(world, operation, intent) {
  const idOrReference = intent.transactionId ?? intent.correlationId;
  const refund = (context) => refundTransaction(context, { idOrReference });
  const { result } = await invokeServer(world, operation, refund);
  if (result) world.count('faults', 'support refund');
}

function confirmLateCharge(world, operation, intent) {
  intent.hasLateCharge = true;
  world.count('faults', 'charge after the session ended');
  return world.backend.actions.confirmLateCharge({ transactionId: intent.correlationId });
}

async function scanOrRefundTickets(world, operation, { correlationId }) {
  const ticket = await world.backend.actions.getDocument({ path: `tickets/${correlationId}_1` });
  if (!ticket) return false;
  const { eventId, qrPayload, reference } = ticket;
  const name = operation.random.drawItem(['validateTicket', 'refundTickets']);
  const body = { eventId, qrPayload, reference };
  const { status } = await invokeEndpoint(world, operation, name, { body });
  if (name === 'refundTickets' && status < 300) world.count('faults', 'organizer refund');
  return true;
}

async function shipOrCancelOrder(world, operation, { user, correlationId: orderId }) {
  if (operation.random.drawBoolean(0.5)) {
    const body = { orderId, state: operation.random.drawItem(['shipped', 'delivered']) };
    await invokeEndpoint(world, operation, 'advanceOrder', { body });
    return;
  }
  const call = { name: 'cancelOrder', user, data: { orderId } };
  const { result } = await invokeCallable(world, operation, call);
  if (result) world.count('faults', 'order cancellation');
}

function retryIntent(world, operation, intent) {
  world.count('faults', 'client retry');
  return sendIntent(world, operation, intent).then(() => true);
}

/** Delivers one of the delayed callbacks, in no particular order. */
export function deliverDelayedCallback(world, operation) {
  const { delayedCallbacks } = world;
  if (delayedCallbacks.length === 0) return false;
  const index = operation.random.drawInteger(0, delayedCallbacks.length - 1);
  return deliverCallback(world, operation, delayedCallbacks.splice(index, 1)[0]);
}

function repeatCallback(world, operation) {
  const callback = drawRecentItem(operation.random, world.acceptedCallbacks);
  if (!callback) return false;
  world.count('faults', 'repeated callback');
  return invokeEndpoint(world, operation, callback.name, callback.request);
}

export function runReconciliation(world, operation) {
  world.backend.context.clock.advance(MINUTE_MS);
  return invokeServer(world, operation, jobs.reconcilePayments.run, MAX_JOB_STEP_COUNT);
}

async function changeDay(world, operation) {
  const { clock } = world.backend.context;
  // It stops shortly before midnight, so that the next operations straddle the change.
  const stopAt = (Math.floor((clock.now() + MINUTE_MS) / DAY_MS) + 1) * DAY_MS - MINUTE_MS / 2;
  clock.advance(stopAt - clock.now());
  world.count('faults', 'day change');
  for (const job of Object.values(jobs)) {
    await invokeServer(world, operation, job.run, MAX_JOB_STEP_COUNT);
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
