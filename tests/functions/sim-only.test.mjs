// What a person who holds only the SIM of an existing account can do, with a real SMS-only session.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { callables } from '../../functions/src/features.js';
import { createOwnedDocument, PRIVATE_COLLECTIONS } from '../rules/collections.mjs';
import { fetchIdToken } from '../support/accounts.mjs';
import { actions, backend, context } from '../support/backend.mjs';

// The callables that do not require the pinVerified claim.
const SMS_ONLY_CALLABLES = [
  'cancelPinReset',
  'getPinStatus',
  'getServerTime',
  'requestCode',
  'requestPinReset',
  'requestPinResetCode',
  'setPin',
  'verifyCode',
  'verifyPin',
];
const DOCUMENTS_URL = `http://${process.env.FIRESTORE_EMULATOR_HOST}/v1/projects/${backend.connection.projectId}/databases/(default)/documents`;

async function signInWithSimOnly() {
  const user = await actions.createUser({ walletXof: 5000 });
  const { msisdn } = user;
  await actions.callFunction({ name: 'requestCode', data: { msisdn } });
  const code = await actions.getLatestSmsCode(user);
  const reply = await actions.callFunction({ name: 'verifyCode', data: { msisdn, code } });
  return { user, reply, idToken: await fetchIdToken(reply.token) };
}

/** Calls a function over HTTP. Resolves to the refusal reason, or to undefined on success. */
async function fetchRefusalReason({ idToken }, name, data = {}) {
  const response = await fetch(`${context.settings.functionsBaseUrl}/${name}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${idToken}` },
    body: JSON.stringify({ data }),
  });
  return (await response.json()).error?.details.reason;
}

async function fetchReadStatus(idToken, path) {
  const headers = { Authorization: `Bearer ${idToken}` };
  return (await fetch(`${DOCUMENTS_URL}/${path}`, { headers })).status;
}

const session = await signInWithSimOnly();
const verifiedIdToken = await fetchIdToken(
  await actions.createSessionToken({ userId: session.user.id }),
);

test('verifyCode returns only a token and the PIN status', () => {
  const { token, ...status } = session.reply;

  assert.deepEqual(status, {
    hasPin: true,
    lockedUntil: 0,
    pinResetEffectiveAt: null,
    isSuspended: false,
  });
});

for (const name of Object.keys(callables).filter((name) => !SMS_ONLY_CALLABLES.includes(name))) {
  test(`${name} refuses the session`, async () => {
    assert.equal(await fetchRefusalReason(session, name), 'PIN_NOT_VERIFIED');
  });
}

for (const collection of PRIVATE_COLLECTIONS) {
  test(`${collection.name} is readable only after the PIN`, async () => {
    const { path, data } = createOwnedDocument(collection, session.user.id);
    await actions.setDocument({ path, data });

    const statuses = [
      await fetchReadStatus(session.idToken, path),
      await fetchReadStatus(verifiedIdToken, path),
    ];

    assert.deepEqual(statuses, [403, 200]);
  });
}

for (const [name, expectedReason] of [
  ['setPin', 'PIN_ALREADY_SET'],
  ['verifyPin', 'WRONG_PIN'],
  ['cancelPinReset', 'WRONG_PIN'],
]) {
  test(`${name} refuses a PIN that the SIM holder chose`, async () => {
    const reason = await fetchRefusalReason(await signInWithSimOnly(), name, { pin: '1397' });

    assert.equal(reason, expectedReason);
  });
}

test('the SMS code without the identity document starts no PIN reset', async () => {
  await fetchRefusalReason(session, 'requestPinResetCode');
  const code = await actions.getLatestSmsCode(session.user);
  const data = { requestId: randomUUID(), code, identityNumber: 'CI999999', newPin: '1397' };

  assert.equal(await fetchRefusalReason(session, 'requestPinReset', data), 'IDENTITY_MISMATCH');
});
