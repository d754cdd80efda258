import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getLastSmsText } from '../support/accounts.mjs';
import { actions, context, setGatewayMode } from '../support/backend.mjs';

/** Requests a code for `msisdn` and returns a function that submits it. */
async function prepareSignIn({ msisdn }) {
  await actions.callFunction({ name: 'requestCode', data: { msisdn } });
  const code = await actions.getLatestSmsCode({ msisdn });
  return () => actions.callFunction({ name: 'verifyCode', data: { msisdn, code } });
}

test('a sign-in to an existing account sends a notice', async () => {
  const user = await actions.createUser();
  const submitCode = await prepareSignIn(user);

  await submitCode();

  assert.match(await getLastSmsText(user), /^Tama : nouvelle connexion à votre compte/);
});

test('the notice follows a change of language', async () => {
  const user = await actions.createUser({ language: 'fr' });
  await actions.setDocument({ path: `users/${user.id}`, data: { language: 'en' } });
  const submitCode = await prepareSignIn(user);

  await submitCode();

  assert.match(await getLastSmsText(user), /^Tama: new sign-in to your account/);
});

test('a first sign-in sends only the code', async () => {
  const msisdn = await actions.createMsisdn();
  const submitCode = await prepareSignIn({ msisdn });

  await submitCode();

  assert.equal((await actions.listSms({ msisdn })).length, 1);
});

test('a refused notice does not block the sign-in', async () => {
  const submitCode = await prepareSignIn(await actions.createUser());
  setGatewayMode('sms', 'unreachable');

  assert.equal((await submitCode()).hasPin, true);
});

test('an SMS gateway that never replies does not block the sign-in', async (testContext) => {
  const submitCode = await prepareSignIn(await actions.createUser());
  testContext.mock.method(context.gateways.sms, 'sendSms', () => new Promise(() => {}));

  assert.equal((await submitCode()).hasPin, true);
});

test('a sign-in reports a pending PIN reset', async () => {
  context.clock.freeze(Date.parse('2027-03-01T10:00:00Z'));
  const user = await actions.createUser();
  await actions.startPinReset(user);
  const submitCode = await prepareSignIn(user);

  const { pinResetEffectiveAt } = await submitCode();

  assert.equal(pinResetEffectiveAt, Date.parse('2027-03-02T10:00:00Z'));
});
