import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import {
  actions,
  assertRefused,
  callAs,
  getDocument,
  setGatewayMode,
} from '../support/backend.mjs';
import { acceptRequest, createReturnRequest, createSend } from '../support/money-requests.mjs';

async function checkIsFirstTime(user, { msisdn }) {
  return (await callAs(user, 'lookUpRecipient', { msisdn })).isFirstTime;
}

test("the alias on a user's document resolves to that user", async () => {
  const user = await actions.createUser();
  const recipient = await actions.createUser({ name: 'Koffi Yao' });
  const { paymentAlias } = await getDocument(`users/${recipient.id}`);

  const reply = await callAs(user, 'lookUpRecipient', { alias: paymentAlias.toUpperCase() });

  assert.deepEqual(reply, { msisdn: recipient.msisdn, name: 'Koffi Yao', isFirstTime: true });
});

test('an unknown alias is refused', async () => {
  const user = await actions.createUser();

  await assertRefused(callAs(user, 'lookUpRecipient', { alias: randomUUID() }), 'ALIAS_NOT_FOUND');
});

test("the caller's own alias is refused", async () => {
  const user = await actions.createUser();

  await assertRefused(
    callAs(user, 'lookUpRecipient', { alias: user.paymentAlias }),
    'SELF_TRANSFER',
  );
});

test('a lookup with neither number nor alias is refused', async () => {
  await assertRefused(callAs(await actions.createUser(), 'lookUpRecipient', {}), 'INVALID_INPUT');
});

test('a lookup of a landline names that reason', async () => {
  const user = await actions.createUser();

  await assertRefused(callAs(user, 'lookUpRecipient', { msisdn: '2722445566' }), 'LANDLINE_NUMBER');
});

test('isFirstTime is false after a succeeded send', async () => {
  const { sender, recipient } = await createSend();

  assert.equal(await checkIsFirstTime(sender, recipient), false);
});

test('isFirstTime is true for a user who has only sent to the caller', async () => {
  const { sender, recipient } = await createSend();

  assert.equal(await checkIsFirstTime(recipient, sender), true);
});

test('isFirstTime is true after a failed send', async () => {
  setGatewayMode('money', 'decline');
  const { sender, recipient } = await createSend();

  assert.equal(await checkIsFirstTime(sender, recipient), true);
});

test('isFirstTime is true after the only send was returned', async () => {
  const { sender, recipient, moneyRequest } = await createReturnRequest();
  await acceptRequest(moneyRequest);

  assert.equal(await checkIsFirstTime(sender, recipient), true);
});
