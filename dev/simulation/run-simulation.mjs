import { HOUR_MS, SECOND_MS } from '../../functions/src/domain/time.js';
import { makePayment } from './client.mjs';
import { INTENT_CREATORS } from './intents.mjs';
import { deliverDelayedCallback, OPERATIONS, runReconciliation } from './operations.mjs';
import { injectPartnerFaults, operationStorage } from './partner-faults.mjs';
import { createRandom } from './random.mjs';
import { createSimulation } from './create-simulation.mjs';

const OPERATION_INTERVAL_MS = 5 * SECOND_MS;
const RECOVERY_ROUND_COUNT = 4;
const OPERATION_WEIGHTS = Object.fromEntries(
  Object.entries(OPERATIONS).map(([name, [weight]]) => [name, weight]),
);

function runOperation(simulation, index, run) {
  const operation = simulation.createOperation(index);
  simulation.backend.context.clock.advance(OPERATION_INTERVAL_MS);
  return operationStorage.run(operation, () => run(simulation, operation));
}

async function runRandomOperation(simulation, operation) {
  for (;;) {
    const name = operation.random.drawKey(OPERATION_WEIGHTS);
    const [, run] = OPERATIONS[name];
    if ((await run(simulation, operation)) !== false) return simulation.count('operations', name);
  }
}

/** Makes one payment of each kind without faults, so that later operations find their subjects. */
async function runWarmUp(simulation) {
  for (const kind of Object.keys(INTENT_CREATORS)) {
    await runOperation(simulation, `warmup-${kind}`, (_, operation) =>
      makePayment(simulation, operation, kind, simulation.users[0]),
    );
  }
}

/** Lets the partners answer every open payment, and then only the server's own job acts. */
async function runRecovery(simulation, operation) {
  const { simulator, context } = simulation.backend;
  for (const { state, gateway, isAuthorized, correlationId } of simulator.book.payments.values()) {
    // An abandoned checkout session stays open, because the server must expire it.
    if (state !== 'pending' || (gateway === 'checkout' && !isAuthorized)) continue;
    const isApproved = operation.random.drawBoolean(0.7);
    await simulator.book.resolvePayment({ correlationId, isApproved, sendsCallback: false });
  }
  while (simulation.delayedCallbacks.length > 0)
    await deliverDelayedCallback(simulation, operation);
  for (let round = 0; round < RECOVERY_ROUND_COUNT; round += 1) {
    context.clock.advance(HOUR_MS);
    await runReconciliation(simulation, operation);
  }
}

/**
 * Runs `operationCount` random operations with faults, `concurrency` at a time, then lets the server
 * recover. Resolves to the simulation that `checkSimulation` examines. `seed` fixes each operation's random
 * draws; the interleaving of concurrent operations, and so their subjects, varies between runs.
 */
export async function runSimulation(backend, { seed, operationCount, concurrency, onProgress }) {
  const simulation = await createSimulation(backend, { seed, operationCount });
  injectPartnerFaults(simulation, createRandom(`${seed}:partners`));
  await runWarmUp(simulation);

  simulation.hasFaults = true;
  let startedCount = 0;
  async function runWorker() {
    while (startedCount < operationCount) {
      startedCount += 1;
      onProgress?.(startedCount);
      await runOperation(simulation, startedCount, runRandomOperation);
    }
  }
  await Promise.all(Array.from({ length: concurrency }, runWorker));

  simulation.hasFaults = false;
  await runOperation(simulation, 'recovery', runRecovery);
  return simulation;
}
