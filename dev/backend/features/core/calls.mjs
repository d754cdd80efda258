import { randomUUID } from 'node:crypto';

import { callables, jobs } from '../../../../functions/src/features.js';
import { runCallable } from '../../../../functions/src/runtime/callable.js';
import { TEST_PIN } from '../../test-logins.mjs';

/** Returns the server context with a clock that is `ageMs` behind, for creating history. */
export function getPastContext({ context }, ageMs) {
  return { ...context, clock: { now: () => context.clock.now() - ageMs } };
}

/** Runs a callable's real handler in this process, as the user `userId` or as nobody. */
export function callFunction(
  backend,
  { name, userId, data = {}, isPinVerified = true, sourceAddress = 'dev', ageMs = 0 },
) {
  const auth = userId ? { uid: userId, token: { pinVerified: isPinVerified } } : undefined;
  const context = getPastContext(backend, ageMs);
  return runCallable(context, callables[name], { auth, data, sourceAddress });
}

/** Runs a payment callable with a new request id and TEST_PIN. Resolves to the Transaction. */
export async function makePayment(backend, { data, ...call }) {
  const paymentData = { requestId: randomUUID(), pin: TEST_PIN, ...data };
  const { transaction } = await callFunction(backend, { ...call, data: paymentData });
  return transaction;
}

/** Runs the scheduled job `name`, or all of them. The emulator does not fire schedules. */
export async function runJobs({ context }, { name }) {
  for (const job of name ? [jobs[name]] : Object.values(jobs)) await job.run(context);
}
