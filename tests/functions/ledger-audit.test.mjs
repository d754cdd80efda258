import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { beforeEach, test } from 'node:test';
import { fileURLToPath } from 'node:url';

import { auditLedger } from '../../functions/src/ledger/audit-ledger.js';
import { postEntries } from '../../functions/src/ledger/post-entries.js';
import { reversePayment } from '../../functions/src/payments/reverse-payment.js';
import { actions, backend, context, setGatewayMode } from '../support/backend.mjs';
import { acceptRequest, createReturnRequest, createSend } from '../support/money-requests.mjs';
import { callTransfer } from '../support/transfers.mjs';

const SCRIPT_PATH = fileURLToPath(new URL('../../scripts/audit-ledger.mjs', import.meta.url));
const { db } = context;

beforeEach(async () => {
  for (const collectionName of ['ledger', 'transactions', 'balances', 'monthlySummaries']) {
    await db.recursiveDelete(db.collection(collectionName));
  }
});

async function listViolationCodes() {
  const { violations } = await auditLedger(db, { pageSize: 2 });
  return violations.map(({ code }) => code);
}

/** Credits the payee of `transaction` a second time, with balanced entries and a matching balance. */
function postSecondCredit(transaction) {
  const entries = [
    { account: 'partner:bank', amountXof: -transaction.amountXof },
    { account: transaction.payeeAccount, amountXof: transaction.amountXof },
  ];
  return db.runTransaction(async (dbTransaction) => {
    postEntries(context, dbTransaction, { transaction, phase: 'duplicate', entries });
  });
}

function runAuditCommand(projectId = backend.connection.projectId) {
  const env = { ...process.env, GOOGLE_CLOUD_PROJECT: projectId };
  return spawnSync(process.execPath, [SCRIPT_PATH], { env, encoding: 'utf8' });
}

test('returned, failed, pending and succeeded sends cause no violation', async () => {
  const { sender, recipient, moneyRequest } = await createReturnRequest();
  await acceptRequest(moneyRequest);
  for (const mode of ['decline', 'defer', 'approve']) {
    setGatewayMode('money', mode);
    await callTransfer(sender, recipient, { amountXof: 500 });
  }

  const { readAt, ...report } = await auditLedger(db, { pageSize: 2 });

  assert.deepEqual(report, {
    postingCount: 9,
    transactionCount: 7,
    walletCount: 2,
    violations: [],
    refusedRefunds: [],
  });
});

test('a chargeback with a shortfall causes no violation', async () => {
  const { sender, recipient, send } = await createSend();
  await callTransfer(recipient, sender, { amountXof: 500 });
  await reversePayment(context, send.id, 'chargeback');

  assert.deepEqual(await listViolationCodes(), []);
});

test('a payment that commits between any two pages causes no violation', async (testContext) => {
  const { sender, recipient } = await createSend();
  const runTransaction = db.runTransaction.bind(db);
  function sendBeforeEachRead(dbTransaction) {
    return {
      async get(query) {
        await callTransfer(sender, recipient, { amountXof: 100 });
        return dbTransaction.get(query);
      },
    };
  }
  testContext.mock.method(
    db,
    'runTransaction',
    (callback, options) =>
      runTransaction((dbTransaction) => callback(sendBeforeEachRead(dbTransaction)), options),
    { times: 1 },
  );

  const { postingCount, violations } = await auditLedger(db, { pageSize: 2 });

  assert.deepEqual({ postingCount, violations }, { postingCount: 3, violations: [] });
});

test('a double credit in the ledger is detected', async () => {
  const { send } = await createSend();

  await postSecondCredit(send);

  assert.deepEqual(await listViolationCodes(), ['POSTINGS_MISMATCH']);
});

test('a double credit of the balance alone is detected', async () => {
  const { recipient } = await createSend();

  await db.doc(`balances/${recipient.id}`).update({ walletXof: 4000 });

  assert.deepEqual(await listViolationCodes(), ['BALANCE_MISMATCH']);
});

for (const [position, id] of [
  ['before', '0'],
  ['after', 'z'],
]) {
  test(`a credit without a Transaction, sorted ${position} all others, is detected`, async () => {
    const { send } = await createSend();

    await postSecondCredit({ ...send, id });

    assert.deepEqual(await listViolationCodes(), ['ORPHAN_POSTING']);
  });
}

test('a posting that does not sum to zero is detected', async () => {
  const entries = [{ account: 'fees', amountXof: 20 }];

  await db.doc('ledger/a_opening').set({ transactionId: 'a', phase: 'opening', entries });

  assert.deepEqual(await listViolationCodes(), ['UNBALANCED_POSTING']);
});

test('a negative balance is detected even if it equals its entries', async () => {
  const user = await actions.createUser();

  await actions.fundWallet({ userId: user.id, amountXof: -100 });

  assert.deepEqual(await listViolationCodes(), ['NEGATIVE_BALANCE']);
});

test('a failed Transaction whose funds stay in suspense is detected', async () => {
  setGatewayMode('money', 'defer');
  const { send } = await createSend();

  await db.doc(`transactions/${send.id}`).update({ state: 'failed' });

  assert.deepEqual(await listViolationCodes(), ['POSTINGS_MISMATCH', 'SUSPENSE_MISMATCH']);
});

test('a missing monthly summary is detected', async () => {
  await actions.createUser({ walletXof: 5000 });

  await db.recursiveDelete(db.collection('monthlySummaries'));

  assert.deepEqual(await listViolationCodes(), ['SUMMARY_MISMATCH']);
});

test('a refund that the partner refused is listed', async () => {
  const { send, moneyRequest } = await createReturnRequest();
  await acceptRequest(moneyRequest);
  await db.doc(`transactions/${send.id}`).update({ refundState: 'failed' });

  const { refusedRefunds } = await auditLedger(db);

  assert.deepEqual(refusedRefunds, [{ id: send.id, reference: send.reference, amountXof: 2000 }]);
});

test('the command exits with 0 on a consistent ledger', async () => {
  await createSend();

  assert.equal(runAuditCommand().status, 0);
});

test('the command exits with 1 on a double credit and names its Transaction', async () => {
  const { send } = await createSend();
  await postSecondCredit(send);

  const { status, stdout } = runAuditCommand();

  assert.equal(status, 1);
  assert.match(stdout, new RegExp(`POSTINGS_MISMATCH transactions/${send.id}`));
});

test('the command exits with 2 without a project id', () => {
  assert.equal(runAuditCommand('').status, 2);
});
