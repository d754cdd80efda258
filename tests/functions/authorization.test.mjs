import assert from 'node:assert/strict';
import { test } from 'node:test';

import { checkPin } from '../../functions/src/auth/authorize-user.js';
import { actions, assertRefused, callAs, collectOutcomes, context } from '../support/backend.mjs';
import { callTransfer, createSenderAndRecipient } from '../support/transfers.mjs';

const WRONG_PIN = '0000';

function submitWrongPins(user, count) {
  const calls = Array.from({ length: count }, () => callAs(user, 'verifyPin', { pin: WRONG_PIN }));
  return collectOutcomes(calls);
}

async function enableBiometrics(user) {
  const { deviceCredential } = await callAs(user, 'enableBiometrics', { pin: user.pin });
  return { pin: undefined, deviceCredential };
}

test('a send without a PIN or device credential is refused', async () => {
  const [sender, recipient] = await createSenderAndRecipient();

  await assertRefused(callTransfer(sender, recipient, { pin: undefined }), 'PIN_REQUIRED');
});

test('wrong PINs count towards one limit across callables', async () => {
  const [sender, recipient] = await createSenderAndRecipient();
  await submitWrongPins(sender, 1);

  await assert.rejects(callTransfer(sender, recipient, { pin: WRONG_PIN }), {
    reason: 'WRONG_PIN',
    details: { remainingAttempts: 1 },
  });
});

test('three wrong PINs lock the wallet for 30 minutes', async () => {
  const [sender, recipient] = await createSenderAndRecipient();
  context.clock.freeze(Date.parse('2027-03-01T10:00:00Z'));
  await submitWrongPins(sender, 3);

  await assert.rejects(callTransfer(sender, recipient), {
    reason: 'WALLET_LOCKED',
    details: { lockedUntil: Date.parse('2027-03-01T10:30:00Z') },
  });
});

test('the failure count is zero after a lock expires', async () => {
  const user = await actions.createUser();
  await submitWrongPins(user, 3);
  await actions.advanceClock({ minutes: 30 });

  await assert.rejects(callAs(user, 'verifyPin', { pin: WRONG_PIN }), {
    details: { remainingAttempts: 2 },
  });
});

test('ten concurrent wrong PINs get two WRONG_PIN answers', async () => {
  const user = await actions.createUser();

  const outcomes = await submitWrongPins(user, 10);

  assert.equal(outcomes.filter((outcome) => outcome === 'WRONG_PIN').length, 2);
});

test('a correct PIN that was read before three concurrent wrong ones is refused', async () => {
  const user = await actions.createUser();
  const reference = context.db.doc(`pins/${user.id}`);
  const staleSnapshots = [await reference.get()];
  await submitWrongPins(user, 3);
  const delayedReference = {
    get: async () => staleSnapshots.pop() ?? reference.get(),
    update: (...args) => reference.update(...args),
  };

  const check = checkPin({ ...context, db: { doc: () => delayedReference } }, user.id, user.pin);

  await assertRefused(check, 'WALLET_LOCKED');
});

test('a session without the pinVerified claim cannot spend', async () => {
  const { id } = await actions.createUser({ walletXof: 5000 });

  const call = actions.makePayment({ name: 'transfer', userId: id, isPinVerified: false });

  await assertRefused(call, 'PIN_NOT_VERIFIED');
});

test('the device credential authorizes a send', async () => {
  const [sender, recipient] = await createSenderAndRecipient();

  const { state } = await callTransfer(sender, recipient, await enableBiometrics(sender));

  assert.equal(state, 'succeeded');
});

test('a revoked device credential is refused', async () => {
  const [sender, recipient] = await createSenderAndRecipient();
  const credentials = await enableBiometrics(sender);
  await callAs(sender, 'disableBiometrics');

  await assertRefused(callTransfer(sender, recipient, credentials), 'INVALID_DEVICE_CREDENTIAL');
});

test('a locked wallet refuses the device credential', async () => {
  const [sender, recipient] = await createSenderAndRecipient();
  const credentials = await enableBiometrics(sender);
  await submitWrongPins(sender, 3);

  await assertRefused(callTransfer(sender, recipient, credentials), 'WALLET_LOCKED');
});

test('a PIN stays valid after a change of pinHashCost', async () => {
  const user = await actions.createUser();
  const settings = { ...context.settings, pinHashCost: 4096 };

  await assert.doesNotReject(checkPin({ ...context, settings }, user.id, user.pin));
});
