import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { callWithoutPin, getLastSmsText } from '../support/accounts.mjs';
import {
  actions,
  assertRefused,
  callAs,
  collectOutcomes,
  context,
  getDocument,
  setGatewayMode,
  simulator,
} from '../support/backend.mjs';

const REQUESTED_AT = Date.parse('2027-03-01T10:00:00Z');
const EFFECTIVE_AT = Date.parse('2027-03-02T10:00:00Z');
const WRONG_IDENTITY = { identityNumber: 'CI999999' };

/** Requests a reset code and returns a valid input for requestPinReset. */
async function createResetInput(user) {
  await callWithoutPin(user, 'requestPinResetCode');
  return {
    requestId: randomUUID(),
    code: await actions.getLatestSmsCode(user),
    identityNumber: await actions.getIdentityNumber(user),
    newPin: '1397',
  };
}

async function prepareReset(userFields) {
  context.clock.freeze(REQUESTED_AT);
  const user = await actions.createUser(userFields);
  const input = await createResetInput(user);
  const requestReset = (changes) =>
    callWithoutPin(user, 'requestPinReset', { ...input, ...changes });
  return { user, input, requestReset };
}

test('a session without the pinVerified claim schedules a reset for 24 hours later', async () => {
  const { requestReset } = await prepareReset();

  assert.deepEqual(await requestReset(), { pinResetEffectiveAt: EFFECTIVE_AT });
});

test('a verified session schedules a reset', async () => {
  const { user, input } = await prepareReset();

  const reply = await callAs(user, 'requestPinReset', input);

  assert.deepEqual(reply, { pinResetEffectiveAt: EFFECTIVE_AT });
});

test('getPinStatus gives the countdown to a session without the pinVerified claim', async () => {
  const { user, requestReset } = await prepareReset();
  await requestReset();

  assert.deepEqual(await callWithoutPin(user, 'getPinStatus'), {
    hasPin: true,
    lockedUntil: 0,
    pinResetEffectiveAt: EFFECTIVE_AT,
    isSuspended: false,
  });
});

test('the user document shows the pending reset to a signed-in phone', async () => {
  const { user, requestReset } = await prepareReset();

  await requestReset();

  assert.equal((await getDocument(`users/${user.id}`)).pinResetEffectiveAt, EFFECTIVE_AT);
});

test('a reset request sends a notice', async () => {
  const { user, requestReset } = await prepareReset();

  await requestReset();

  assert.match(await getLastSmsText(user), /nouveau code secret sera actif dans 24 h/);
});

test('a sign-in code does not authorize a reset', async () => {
  const user = await actions.createUser();
  await actions.callFunction({ name: 'requestCode', data: { msisdn: user.msisdn } });

  const request = callWithoutPin(user, 'requestPinReset', {
    requestId: randomUUID(),
    code: await actions.getLatestSmsCode(user),
    identityNumber: await actions.getIdentityNumber(user),
    newPin: '1397',
  });

  await assertRefused(request, 'INVALID_CODE');
});

test('a reset code expires after five minutes', async () => {
  const { requestReset } = await prepareReset();
  await actions.advanceClock({ minutes: 5 });

  await assertRefused(requestReset(), 'INVALID_CODE');
});

test('a reset code schedules one reset', async () => {
  const { requestReset } = await prepareReset();
  await requestReset();

  await assertRefused(requestReset({ newPin: '4444' }), 'INVALID_CODE');
});

test('a retry after a lost reply returns the same countdown', async () => {
  const { requestReset } = await prepareReset();
  await requestReset();
  await actions.advanceClock({ minutes: 10 });

  assert.deepEqual(await requestReset(), { pinResetEffectiveAt: EFFECTIVE_AT });
});

test('a second reset restarts the delay', async () => {
  const { user, requestReset } = await prepareReset();
  await requestReset();
  await actions.advanceClock({ minutes: 60 });

  const reply = await requestReset(await createResetInput(user));

  assert.deepEqual(reply, { pinResetEffectiveAt: Date.parse('2027-03-02T11:00:00Z') });
});

test('the identity number is accepted in lower case with spaces', async () => {
  const { input, requestReset } = await prepareReset();

  const identityNumber = input.identityNumber.replace('CI', 'ci ');

  await assert.doesNotReject(requestReset({ identityNumber }));
});

test('a wrong identity number reports the remaining attempts', async () => {
  const { requestReset } = await prepareReset();

  await assert.rejects(requestReset(WRONG_IDENTITY), {
    reason: 'IDENTITY_MISMATCH',
    details: { remainingAttempts: 2 },
  });
});

test('a wrong identity number does not consume the code', async () => {
  const { requestReset } = await prepareReset();
  await assertRefused(requestReset(WRONG_IDENTITY), 'IDENTITY_MISMATCH');

  await assert.doesNotReject(requestReset());
});

test('three wrong identity numbers block the correct one for a day', async () => {
  const { requestReset } = await prepareReset();
  await collectOutcomes([1, 2, 3].map(() => requestReset(WRONG_IDENTITY)));

  await assert.rejects(requestReset(), {
    reason: 'RATE_LIMITED',
    details: { retryAt: EFFECTIVE_AT },
  });
});

test('five concurrent identity numbers get three comparisons', async () => {
  const { requestReset } = await prepareReset();

  const outcomes = await collectOutcomes([1, 2, 3, 4, 5].map(() => requestReset(WRONG_IDENTITY)));

  assert.equal(outcomes.filter((outcome) => outcome === 'IDENTITY_MISMATCH').length, 3);
});

test('a gateway outage costs no identity attempt', async () => {
  const { requestReset } = await prepareReset();
  setGatewayMode('money', 'error');
  await assertRefused(requestReset(), 'PARTNER_UNAVAILABLE');
  setGatewayMode('money', 'approve');

  await assert.rejects(requestReset(WRONG_IDENTITY), { details: { remainingAttempts: 2 } });
});

test('an unregistered SIM cannot reset its PIN', async () => {
  const { requestReset } = await prepareReset({ name: null });

  await assertRefused(requestReset(), 'SIM_NOT_REGISTERED');
});

test('the new holder of a reassigned number cannot reset the PIN', async () => {
  const { user, requestReset } = await prepareReset({ name: 'Awa Koné' });
  simulator.simRegistry.setName(user.msisdn, 'Brou Tanoh');

  await assertRefused(requestReset(), 'SIM_HOLDER_CHANGED');
});
