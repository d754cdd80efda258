import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { FieldValue } from 'firebase-admin/firestore';

import { checkSimulation } from '../../dev/simulation/model/check-simulation.mjs';
import { runSimulation } from '../../dev/simulation/run-simulation.mjs';
import { paymentKinds } from '../../functions/src/features.js';
import { startTestBackend } from '../support/test-backend.mjs';

const backend = await startTestBackend();
after(() => backend.stop());
const { db } = backend.context;
const simulation = await runSimulation(backend, { seed: 1, operationCount: 80, concurrency: 8 });

/** Credits the first send's payee again until the test ends, with or without a balanced posting. */
async function plantDoubleCredit(testContext, { hasPosting }) {
  const { payee, amountXof, correlationId } = simulation.intents.find(
    ({ kind }) => kind === 'transfer',
  );
  const addToWallet = (changeXof) =>
    db.doc(`balances/${payee.id}`).update({ walletXof: FieldValue.increment(changeXof) });
  const posting = db.doc(`ledger/${correlationId}_planted`);
  testContext.after(() => Promise.all([addToWallet(-amountXof), posting.delete()]));

  await addToWallet(amountXof);
  if (!hasPosting) return;
  const entries = [
    { account: 'partner:bank', amountXof: -amountXof },
    { account: `wallet:${payee.id}`, amountXof },
  ];
  await posting.create({ transactionId: correlationId, phase: 'settle', entries });
}

/** Resolves to the violations of the model itself, without those of the server's own audit. */
async function listModelViolations() {
  const { violations } = await checkSimulation(simulation);
  return violations
    .filter(({ code }) => !code.startsWith('AUDIT_'))
    .map(({ code, operationIndex }) => [code, operationIndex]);
}

test('a seeded run with faults ends without a violation', async () => {
  assert.deepEqual((await checkSimulation(simulation)).violations, []);
});

test('the run stores a Transaction of every payment kind', async () => {
  const { docs } = await db.collection('transactions').get();

  const operations = new Set(docs.map((transaction) => transaction.get('operation')));
  assert.deepEqual(operations, new Set([...Object.keys(paymentKinds), 'returnPayment']));
});

test('the run crashes the server', () => {
  assert.ok(simulation.counts.faults.crash > 0);
});

test('the model detects a double credit with a balanced posting, and names its operation', async (testContext) => {
  await plantDoubleCredit(testContext, { hasPosting: true });

  assert.deepEqual(await listModelViolations(), [
    ['WRONG_POSTING', 'warmup-transfer'],
    ['WRONG_BALANCE', undefined],
  ]);
});

test('the model detects a double credit that bypasses the ledger', async (testContext) => {
  await plantDoubleCredit(testContext, { hasPosting: false });

  assert.deepEqual(await listModelViolations(), [['WRONG_BALANCE', undefined]]);
});
