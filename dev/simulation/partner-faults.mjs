import { AsyncLocalStorage } from 'node:async_hooks';

import { invokeEndpoint } from './invocations.mjs';

const LOOKUP_MODE_WEIGHTS = { approve: 94, error: 3, unreachable: 3 };
const SESSION_MODE_WEIGHTS = {
  approve: 70,
  hang: 3,
  drop: 7,
  malformed: 7,
  error: 7,
  unreachable: 6,
};
const PAYMENT_MODE_WEIGHTS = { ...SESSION_MODE_WEIGHTS, approve: 50, decline: 8, defer: 12 };
const FAULT_NAMES = {
  decline: 'decline',
  defer: 'deferred outcome',
  hang: 'hang',
  drop: 'lost reply',
  malformed: 'malformed reply',
  error: '5xx reply',
  unreachable: 'connection closed',
};
const PAYMENT_PATH_PATTERN = /\/(type\/\w+|productOrder|topupBalance|transferBalance)$/;
const MISSING_CODE_PROBABILITY = 0.1;
const CALLBACK_DELAY_PROBABILITY = 0.4;

/** Holds the running operation, for the callbacks that the simulator sends during it. */
export const operationStorage = new AsyncLocalStorage();

function getModeWeights({ book }, request) {
  if (request.method === 'PUT') return SESSION_MODE_WEIGHTS;
  const isNewPayment =
    request.method === 'POST' &&
    PAYMENT_PATH_PATTERN.test(request.path) &&
    !book.payments.has(request.get('X-CorrelationID'));
  return isNewPayment ? PAYMENT_MODE_WEIGHTS : LOOKUP_MODE_WEIGHTS;
}

/** Sets the mode of `gateway` to a random key of `weights`, and counts it if it is a fault. */
export function drawGatewayMode(simulation, random, gateway, weights) {
  const mode = simulation.hasFaults ? random.drawKey(weights) : 'approve';
  simulation.backend.simulator.modes[gateway] = mode;
  if (mode !== 'approve') simulation.count('faults', FAULT_NAMES[mode]);
}

function injectMissingCodes(simulation, random) {
  const { book } = simulation.backend.simulator;
  const { receivePayment } = book;
  book.receivePayment = (payment, ...args) => {
    const { deliver } = payment;
    payment.deliver = () => {
      const declineReason = deliver();
      const hasCode = payment.metadata || payment.characteristics?.code;
      if (hasCode && simulation.hasFaults && random.drawBoolean(MISSING_CODE_PROBABILITY)) {
        Object.assign(payment, { metadata: undefined, characteristics: {} });
        simulation.count('faults', 'success without a code or token');
      }
      return declineReason;
    };
    receivePayment(payment, ...args);
  };
}

/** Delivers a partner's request. One that Tama accepts is kept, so that it can be repeated. */
export async function deliverCallback(simulation, operation, callback) {
  const reply = await invokeEndpoint(simulation, operation, callback.name, callback.request);
  if (reply.status < 300) simulation.acceptedCallbacks.push(callback);
  return reply;
}

function injectCallbackDelays(simulation) {
  const { simulator } = simulation.backend;
  simulator.callEndpoint = async (name, request) => {
    const operation = operationStorage.getStore();
    const callback = { name, request: structuredClone(request) };
    // A partner waits for the reply to a deposit or a refund, because Tama can refuse them.
    const payment = simulator.book.payments.get(request.correlationId);
    const canDelay = operation.hasFaults && payment && payment.state !== 'reversed';
    if (!canDelay || !operation.random.drawBoolean(CALLBACK_DELAY_PROBABILITY)) {
      return deliverCallback(simulation, operation, callback);
    }
    simulation.count('faults', 'delayed and reordered callback');
    simulation.delayedCallbacks.push(callback);
    return { status: 204, body: null };
  };
}

/** Makes the partner simulator draw a fault for each request, delivery and callback. */
export function injectPartnerFaults(simulation, random) {
  const { simulator } = simulation.backend;
  simulator.onGatewayRequest = (request) =>
    drawGatewayMode(simulation, random, request.params.gateway, getModeWeights(simulator, request));
  injectMissingCodes(simulation, random);
  injectCallbackDelays(simulation);
}
