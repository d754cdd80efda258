import { HOUR_MS, SECOND_MS } from '../../functions/src/domain/time.js';
import { makePayment } from './client.mjs';
import { INTENT_CREATORS } from './intents.mjs';
import { deliverDelayedCallback, OPERATIONS, runReconciliation } from './operations.mjs';
import { injectPartnerFaults, operationStorage } from './partner-faults.mjs';
import { createRandom } from './random.mjs';
import { createWorld } from './world.mjs';

/** The gateway timeout of a backend for simulations. Each injected hang lasts this long. */
export const GATEWAY_TIMEOUT_MS = SECOND_MS;

const OPERATION_INTERVAL_MS = 5 * SECOND_MS;
const RECOVERY_ROUND_COUNT = 4;
const OPERATION_WEIGHTS = Object.fromEntries(
  Object.entries(OPERATIONS).map(([name, [weight]]) => [name, weight]),
);

function runOperation(world, index, run) {
  const operation = world.createOperation(index);
  world.backend.context.clock.advance(OPERATION_INTERVAL_MS);
  return operationStorage.run(operation, () => run(world, operation));
}

async function runRandomOperation(world, operation) {
  for (;;) {
    const name = operation.random.drawKey(OPERATION_WEIGHTS);
    const [, run] = OPERATIONS[name];
    if ((await run(world, operation)) !== false) return world.count('operations', name);
  }
}

/** Makes one payment of each kind without faults, so that later operations find their subjects. */
async function runWarmUp(world) {
  for (const kind of Object.keys(INTENT_CREATORS)) {
    await runOperation(world, `warmup-${kind}`, (_, operation) =>
      makePayment(world, operation, kind, world.users[0]),
    );
  }
}

/** Lets the partners answer every open payment, and then only the server's own job acts. */
async function runRecovery(world, operation) {
  const { simulator, context } = world.backend;
  for (const { state, gateway, isAuthorized, correlationId } of simulator.book.payments.values()) {
    // An abandoned checkout session stays open, because the server must expire it.
    if (state !== 'pending' || (gateway === 'checkout' && !isAuthorized)) continue;
    const isApproved = operation.random.drawBoolean(0.7);
    await simulator.book.resolvePayment({ correlationId, isApproved, sendsCallback: false });
  }
  while (world.delayedCallbacks.length > 0) await deliverDelayedCallback(world, operation);
  for (let round = 0; round < RECOVERY_ROUND_COUNT; round += 1) {
    context.clock.advance(HOUR_MS);
    await runReconciliation(world, operation);
  }
}

/**
 * Runs `operationCount` random operations with faults, `concurrency` at a time, then lets the server
 * recover. Resolves to the world that `checkWorld` examines. `seed` fixes each operation's random
 * draws; the interleaving of concurrent operations, and so their subjects, varies between runs.
 */
export async function runSimulation(backend, { seed, operationCount, concurrency, onProgress }) {
  const world = await createWorld(backend, { seed, operationCount });
  injectPartnerFaults(world, createRandom(`${seed}:partners`));
  await runWarmUp(world);

  world.hasFaults = true;
  let startedCount = 0;
  async function runWorker() {
    while (startedCount < operationCount) {
      startedCount += 1;
      onProgress?.(startedCount);
      await runOperation(world, startedCount, runRandomOperation);
    }
  }
  await Promise.all(Array.from({ length: concurrency }, runWorker));

  world.hasFaults = false;
  await runOperation(world, 'recovery', runRecovery);
  return world;
}
