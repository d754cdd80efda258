import assert from 'node:assert/strict';
import { after, afterEach } from 'node:test';

import { startTestBackend } from './test-backend.mjs';

/** This test file's own simulator, clock and Firestore project. */
export const backend = await startTestBackend();
export const { actions, context, simulator } = backend;

afterEach(() => actions.resetClockAndModes());
after(async () => {
  await backend.stop();
  assert.deepEqual(await actions.listMissingIndexes(), [], 'firestore.indexes.json lacks an index');
});

/** Calls the callable `name` as `user`, whose PIN is verified. */
export function callAs(user, name, data) {
  return actions.callFunction({ name, userId: user.id, data });
}

/** Calls the payment callable `name` with a new request id and the correct PIN, unless `data` has them. */
export function payAs(user, name, data) {
  return actions.makePayment({ name, userId: user.id, data });
}

export function getDocument(path) {
  return actions.getDocument({ path });
}

export function listDocuments(collection, user) {
  return actions.listUserDocuments({ collection, userId: user.id });
}

export async function getWalletBalance(user) {
  return (await getDocument(`balances/${user.id}`)).walletXof;
}

export async function getTransactionState(transaction) {
  return (await getDocument(`transactions/${transaction.id}`)).state;
}

export function setGatewayMode(gateway, mode) {
  simulator.modes[gateway] = mode;
}

/** Runs reconciliation at a time when each pending payment is due for a check. */
export async function runReconciliation() {
  await actions.advanceClock({ minutes: 2 });
  await actions.runJobs({ name: 'reconcilePayments' });
}

export function assertRefused(promise, reason) {
  return assert.rejects(promise, { reason });
}

/** Resolves to the sorted results of concurrent calls: 'ok', or the reason of each refusal. */
export async function collectOutcomes(promises) {
  const results = await Promise.allSettled(promises);
  return results.map((result) => (result.reason ? result.reason.reason : 'ok')).sort();
}
