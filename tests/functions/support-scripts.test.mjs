import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { test } from 'node:test';
import { promisify } from 'node:util';

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';

import { ROOT_DIRECTORY } from '../../dev/backend/processes.mjs';
import { actions, backend, getDocument, getTransactionState } from '../support/backend.mjs';
import { callTransfer, createSenderAndRecipient } from '../support/transfers.mjs';

const { projectId } = backend.connection;
const projectAuth = getAuth(initializeApp({ projectId }, 'support-scripts'));

function runCommand(command, args) {
  const env = { ...process.env, GOOGLE_CLOUD_PROJECT: projectId };
  return promisify(execFile)(command, args, { cwd: ROOT_DIRECTORY, env });
}

function runSupportScript(name, ...args) {
  return runCommand(process.execPath, [`scripts/support/${name}.mjs`, ...args]);
}

// A script uses one project for Firestore and Auth; the test backend keeps its users in another.
async function createProjectUser() {
  const user = await actions.createUser();
  await projectAuth.createUser({ uid: user.id });
  return user;
}

async function getFrozenFlag(user) {
  return (await getDocument(`balances/${user.id}`)).isFrozen;
}

test('freeze-wallet freezes the wallet of a national number', async () => {
  const user = await createProjectUser();

  await runSupportScript('freeze-wallet', user.msisdn.slice(4));

  assert.equal(await getFrozenFlag(user), true);
});

test('unfreeze-wallet unfreezes the wallet', async () => {
  const user = await createProjectUser();
  await actions.freezeWallet(user);

  await runSupportScript('unfreeze-wallet', user.msisdn);

  assert.equal(await getFrozenFlag(user), false);
});

test('refund-transaction reverses the Transaction', async () => {
  const transaction = await callTransfer(...(await createSenderAndRecipient()));

  await runSupportScript('refund-transaction', transaction.reference);

  assert.equal(await getTransactionState(transaction), 'reversed');
});

test('--dry-run leaves the Transaction succeeded', async () => {
  const transaction = await callTransfer(...(await createSenderAndRecipient()));

  await runSupportScript('refund-transaction', '--dry-run', transaction.reference);

  assert.equal(await getTransactionState(transaction), 'succeeded');
});

test('--dry-run writes nothing when npm consumes the option', async () => {
  const transaction = await callTransfer(...(await createSenderAndRecipient()));

  await runCommand('npm', ['run', 'support:refund', transaction.reference, '--dry-run']);

  assert.equal(await getTransactionState(transaction), 'succeeded');
});

test('a refusal prints its reason and exits with code 1', async () => {
  await assert.rejects(runSupportScript('freeze-wallet', '0700000098'), {
    code: 1,
    stderr: /USER_NOT_FOUND/,
  });
});

test('a misspelled option prints the usage and exits with code 2', async () => {
  await assert.rejects(runSupportScript('freeze-wallet', '--dryrun', '0700000098'), {
    code: 2,
    stderr: /Usage: /,
  });
});
