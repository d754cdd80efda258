import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createDeviceCredentialFields } from '../support/accounts.mjs';
import {
  actions,
  assertRefused,
  callAs,
  collectOutcomes,
  getDocument,
} from '../support/backend.mjs';
import { callTransfer, createSenderAndRecipient } from '../support/transfers.mjs';

const NEW_PIN = '1397';

function changePin(user, data) {
  return callAs(user, 'changePin', { oldPin: user.pin, newPin: NEW_PIN, ...data });
}

test('the new PIN authorizes a send', async () => {
  const [sender, recipient] = await createSenderAndRecipient();
  await changePin(sender);

  const { state } = await callTransfer(sender, recipient, { pin: NEW_PIN });

  assert.equal(state, 'succeeded');
});

test('the old PIN is refused after a change', async () => {
  const user = await actions.createUser();
  await changePin(user);

  await assertRefused(callAs(user, 'verifyPin', { pin: user.pin }), 'WRONG_PIN');
});

test('the new PIN must differ from the old one', async () => {
  const user = await actions.createUser();

  await assertRefused(changePin(user, { newPin: user.pin }), 'PIN_UNCHANGED');
});

test('three wrong old PINs lock the wallet', async () => {
  const [sender, recipient] = await createSenderAndRecipient();
  await collectOutcomes([1, 2, 3].map(() => changePin(sender, { oldPin: '0000' })));

  await assertRefused(callTransfer(sender, recipient), 'WALLET_LOCKED');
});

test('a change revokes the device credential', async () => {
  const [sender, recipient] = await createSenderAndRecipient();
  const credentials = await createDeviceCredentialFields(sender);
  await changePin(sender);

  await assertRefused(callTransfer(sender, recipient, credentials), 'INVALID_DEVICE_CREDENTIAL');
});

test('a change turns the biometrics setting off', async () => {
  const user = await actions.createUser();
  await createDeviceCredentialFields(user);

  await changePin(user);

  assert.equal((await getDocument(`users/${user.id}`)).biometricsEnabled, false);
});

test('retries after a lost reply succeed', async () => {
  const user = await actions.createUser();
  await changePin(user);

  const outcomes = await collectOutcomes([1, 2, 3].map(() => changePin(user)));

  assert.deepEqual(outcomes, ['ok', 'ok', 'ok']);
});

test('a retry that overlaps the first request succeeds', async () => {
  const user = await actions.createUser();

  const outcomes = await collectOutcomes([changePin(user), changePin(user)]);

  assert.deepEqual(outcomes, ['ok', 'ok']);
});

test('a change and its retry send one notice', async () => {
  const user = await actions.createUser({ language: 'en' });
  await changePin(user);
  await changePin(user);

  const messages = await actions.listSms(user);

  assert.deepEqual(
    messages.map(({ text }) => text),
    ['Tama: your PIN was changed. If this was not you, contact support right away.'],
  );
});

test('the previous PIN cannot set another PIN, and counts as a failure', async () => {
  const user = await actions.createUser();
  await changePin(user);

  await assert.rejects(changePin(user, { newPin: '4444' }), {
    reason: 'WRONG_PIN',
    details: { remainingAttempts: 2 },
  });
});

test('a wrong old PIN is refused even if newPin is the current PIN', async () => {
  const user = await actions.createUser();
  await changePin(user);

  await assertRefused(changePin(user, { oldPin: '0000' }), 'WRONG_PIN');
});

test('a user can change back to the previous PIN', async () => {
  const user = await actions.createUser();
  await changePin(user);

  await changePin(user, { oldPin: NEW_PIN, newPin: user.pin });

  await assert.doesNotReject(callAs(user, 'verifyPin', { pin: user.pin }));
});
