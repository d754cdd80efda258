import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  actions,
  assertRefused,
  callAs,
  context,
  getDocument,
  setGatewayMode,
} from '../support/backend.mjs';

async function requestCode(msisdn, sourceAddress) {
  await actions.callFunction({ name: 'requestCode', data: { msisdn }, sourceAddress });
  const messages = await actions.listSms({ msisdn });
  return messages.at(-1).text.match(/\d{6}/)[0];
}

function verifyCode(msisdn, code) {
  return actions.callFunction({ name: 'verifyCode', data: { msisdn, code } });
}

function decodeToken(token) {
  return JSON.parse(Buffer.from(token.split('.')[1], 'base64url'));
}

test('the SMS code of a new number gives a token without the pinVerified claim', async () => {
  const msisdn = await actions.createMsisdn();

  const { token, hasPin } = await verifyCode(msisdn, await requestCode(msisdn));

  assert.deepEqual([hasPin, decodeToken(token).claims], [false, undefined]);
});

test('verifyCode reports that a returning user has a PIN', async () => {
  const { msisdn } = await actions.createUser();

  const { hasPin } = await verifyCode(msisdn, await requestCode(msisdn));

  assert.equal(hasPin, true);
});

test('a code works once', async () => {
  const msisdn = await actions.createMsisdn();
  const code = await requestCode(msisdn);
  await verifyCode(msisdn, code);

  await assertRefused(verifyCode(msisdn, code), 'INVALID_CODE');
});

test('a code expires after five minutes', async () => {
  const msisdn = await actions.createMsisdn();
  const code = await requestCode(msisdn);
  await actions.advanceClock({ minutes: 5 });

  await assertRefused(verifyCode(msisdn, code), 'INVALID_CODE');
});

test('three wrong codes invalidate the correct one', async () => {
  const msisdn = await actions.createMsisdn();
  const code = await requestCode(msisdn);
  const wrongCode = code === '000000' ? '111111' : '000000';
  await Promise.allSettled([1, 2, 3].map(() => verifyCode(msisdn, wrongCode)));

  await assertRefused(verifyCode(msisdn, code), 'INVALID_CODE');
});

test('the sixth code request from one source says when to retry', async () => {
  const msisdn = await actions.createMsisdn();
  context.clock.freeze(Date.parse('2027-03-01T10:00:00Z'));
  for (let count = 0; count < 5; count += 1) await requestCode(msisdn);

  await assert.rejects(requestCode(msisdn), {
    reason: 'RATE_LIMITED',
    details: { retryAt: Date.parse('2027-03-01T11:00:00Z') },
  });
});

test('a source that reached its limit does not block another source', async () => {
  const msisdn = await actions.createMsisdn();
  for (let count = 0; count < 5; count += 1) await requestCode(msisdn, 'stranger');

  assert.match(await requestCode(msisdn, 'owner'), /^\d{6}$/);
});

test('a number gets 20 codes a day from all sources', async () => {
  const msisdn = await actions.createMsisdn();
  for (let count = 0; count < 20; count += 1) await requestCode(msisdn, `source-${count}`);

  await assertRefused(requestCode(msisdn, 'source-20'), 'RATE_LIMITED');
});

test('an SMS gateway failure is reported', async () => {
  setGatewayMode('sms', 'unreachable');

  await assertRefused(requestCode(await actions.createMsisdn()), 'PARTNER_UNAVAILABLE');
});

test('setPin opens the wallet under the registered name', async () => {
  const { id } = await actions.createUser({ name: 'Awa Koné' });

  const { hasWallet, registeredName } = await getDocument(`users/${id}`);

  assert.deepEqual([hasWallet, registeredName], [true, 'Awa Koné']);
});

test('an unregistered SIM gets no wallet', async () => {
  const user = await actions.createUser({ name: null });

  await assertRefused(callAs(user, 'openWallet'), 'SIM_NOT_REGISTERED');
});

test('setPin does not replace an existing PIN', async () => {
  const user = await actions.createUser();

  await assertRefused(callAs(user, 'setPin', { pin: '1111' }), 'PIN_ALREADY_SET');
});

test('verifyPin returns a token with the pinVerified claim', async () => {
  const user = await actions.createUser();

  const { token } = await callAs(user, 'verifyPin', { pin: user.pin });

  assert.deepEqual(decodeToken(token).claims, { pinVerified: true });
});
