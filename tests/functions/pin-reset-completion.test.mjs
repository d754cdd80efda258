import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  callWithoutPin,
  createDeviceCredentialFields,
  fetchIdToken,
  getLastSmsText,
  trackRevocations,
} from '../support/accounts.mjs';
import {
  actions,
  assertRefused,
  collectOutcomes,
  context,
  getDocument,
} from '../support/backend.mjs';
import { callTransfer, createSenderAndRecipient } from '../support/transfers.mjs';

const NEW_PIN = '1397';
const DAY_MINUTES = 24 * 60;

function startReset({ msisdn }) {
  return actions.startPinReset({ msisdn, newPin: NEW_PIN });
}

async function createUserWithReset(elapsedMinutes = 0) {
  context.clock.freeze(Date.parse('2027-03-01T10:00:00Z'));
  const user = await actions.createUser({ language: 'en' });
  await startReset(user);
  await actions.advanceClock({ minutes: elapsedMinutes });
  return user;
}

function verifyPin(user, pin) {
  return callWithoutPin(user, 'verifyPin', { pin });
}

async function getResetTime(user) {
  return (await getDocument(`users/${user.id}`)).pinResetEffectiveAt;
}

test('the new PIN is refused one minute before the delay ends', async () => {
  const user = await createUserWithReset(DAY_MINUTES - 1);

  await assertRefused(verifyPin(user, NEW_PIN), 'WRONG_PIN');
});

test('the new PIN gives a valid session when the delay ends, before the job runs', async () => {
  const user = await createUserWithReset(DAY_MINUTES);

  const { token } = await verifyPin(user, NEW_PIN);

  const claims = await context.auth.verifyIdToken(await fetchIdToken(token), true);
  assert.equal(claims.pinVerified, true);
});

test('the old PIN is refused when the delay ends', async () => {
  const user = await createUserWithReset(DAY_MINUTES);

  await assert.rejects(verifyPin(user, user.pin), {
    reason: 'WRONG_PIN',
    details: { remainingAttempts: 2 },
  });
});

test('the device credential is refused when the delay ends', async () => {
  const [sender, recipient] = await createSenderAndRecipient();
  const credentials = await createDeviceCredentialFields(sender);
  await startReset(sender);
  await actions.advanceClock({ minutes: DAY_MINUTES });

  await assertRefused(callTransfer(sender, recipient, credentials), 'INVALID_DEVICE_CREDENTIAL');
});

test('the job revokes the sessions of a due reset', async (testContext) => {
  const user = await createUserWithReset(DAY_MINUTES);
  const listRevokedUserIds = trackRevocations(testContext);

  await actions.runJobs({ name: 'completePinResets' });

  assert.ok(listRevokedUserIds().includes(user.id));
});

test('the job leaves a reset that is not due', async () => {
  const user = await createUserWithReset(DAY_MINUTES - 1);

  await actions.runJobs({ name: 'completePinResets' });

  assert.equal(await getResetTime(user), Date.parse('2027-03-02T10:00:00Z'));
});

test('two runs of the job send one completion notice', async () => {
  const user = await createUserWithReset(DAY_MINUTES);

  await actions.runJobs({ name: 'completePinResets' });
  await actions.runJobs({ name: 'completePinResets' });

  const messages = await actions.listSms(user);
  assert.equal(messages.filter(({ text }) => text.includes('PIN is now active')).length, 1);
});

test('a completed reset does not shorten a lockout', async () => {
  const user = await createUserWithReset(DAY_MINUTES - 10);
  await collectOutcomes([1, 2, 3].map(() => verifyPin(user, '0000')));
  await actions.advanceClock({ minutes: 10 });

  await assert.rejects(verifyPin(user, NEW_PIN), {
    reason: 'WALLET_LOCKED',
    details: { lockedUntil: Date.parse('2027-03-02T10:20:00Z') },
  });
});

test('a reset that is requested during a lockout does not end it', async () => {
  const user = await actions.createUser();
  await collectOutcomes([1, 2, 3].map(() => verifyPin(user, '0000')));

  await startReset(user);

  await assertRefused(verifyPin(user, user.pin), 'WALLET_LOCKED');
});

test('the new PIN of a cancelled reset never takes effect', async () => {
  const user = await createUserWithReset();

  await callWithoutPin(user, 'cancelPinReset', { pin: user.pin });
  await actions.advanceClock({ minutes: DAY_MINUTES });

  await assertRefused(verifyPin(user, NEW_PIN), 'WRONG_PIN');
});

test('a cancellation sends a notice', async () => {
  const user = await createUserWithReset();

  await callWithoutPin(user, 'cancelPinReset', { pin: user.pin });

  assert.match(await getLastSmsText(user), /PIN reset is cancelled/);
});

test('a wrong PIN does not cancel a reset', async () => {
  const user = await createUserWithReset();

  await assertRefused(callWithoutPin(user, 'cancelPinReset', { pin: '0000' }), 'WRONG_PIN');

  assert.equal(await getResetTime(user), Date.parse('2027-03-02T10:00:00Z'));
});

test('a payment with the old PIN cancels a reset', async () => {
  const [sender, recipient] = await createSenderAndRecipient();
  await startReset(sender);

  await callTransfer(sender, recipient);

  assert.equal(await getResetTime(sender), null);
});

test('a payment with the device credential leaves a reset pending', async () => {
  const [sender, recipient] = await createSenderAndRecipient();
  const credentials = await createDeviceCredentialFields(sender);
  const { pinResetEffectiveAt } = await startReset(sender);

  await callTransfer(sender, recipient, credentials);

  assert.equal(await getResetTime(sender), pinResetEffectiveAt);
});
