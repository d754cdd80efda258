import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getOrCreateUser } from '../../functions/src/auth/accounts.js';
import {
  callWithoutPin,
  createDeviceCredentialFields,
  trackRevocations,
} from '../support/accounts.mjs';
import {
  actions,
  assertRefused,
  context,
  getDocument,
  getWalletBalance,
} from '../support/backend.mjs';
import { callTransfer, createSenderAndRecipient } from '../support/transfers.mjs';

test('a frozen wallet cannot send', async () => {
  const [sender, recipient] = await createSenderAndRecipient();

  await actions.freezeWallet(sender);

  await assertRefused(callTransfer(sender, recipient), 'WALLET_FROZEN');
});

test('a frozen wallet receives money', async () => {
  const [sender, recipient] = await createSenderAndRecipient();
  await actions.freezeWallet(recipient);

  await callTransfer(sender, recipient);

  assert.equal(await getWalletBalance(recipient), 2000);
});

for (const [description, pin] of [
  ['the correct', '2580'],
  ['a wrong', '0000'],
]) {
  test(`a frozen account answers ${description} PIN with WALLET_FROZEN`, async () => {
    const user = await actions.createUser();
    await actions.freezeWallet(user);

    await assertRefused(callWithoutPin(user, 'verifyPin', { pin }), 'WALLET_FROZEN');
  });
}

test('a frozen account cannot start a PIN reset', async () => {
  const user = await actions.createUser();
  await actions.freezeWallet(user);

  await assertRefused(actions.startPinReset(user), 'WALLET_FROZEN');
});

test('a frozen account without a PIN cannot set one', async () => {
  const msisdn = await actions.createMsisdn();
  const user = await getOrCreateUser(context, { msisdn, language: 'fr' });
  await actions.freezeWallet(user);

  await assertRefused(callWithoutPin(user, 'setPin', { pin: '1397' }), 'WALLET_FROZEN');
});

test('a wallet that only a chargeback froze accepts its PIN', async () => {
  const user = await actions.createUser();
  await actions.setDocument({ path: `balances/${user.id}`, data: { isFrozen: true } });

  await assert.doesNotReject(callWithoutPin(user, 'verifyPin', { pin: user.pin }));
});

for (const actionName of ['freezeWallet', 'unfreezeWallet']) {
  test(`${actionName} revokes the sessions`, async (testContext) => {
    const user = await actions.createUser();
    const listRevokedUserIds = trackRevocations(testContext);

    await actions[actionName](user);

    assert.deepEqual(listRevokedUserIds(), [user.id]);
  });

  test(`${actionName} cancels a pending reset`, async () => {
    const user = await actions.createUser();
    await actions.startPinReset(user);

    await actions[actionName](user);

    assert.equal((await callWithoutPin(user, 'getPinStatus')).pinResetEffectiveAt, null);
  });
}

test('an unfrozen wallet sends with its PIN', async () => {
  const [sender, recipient] = await createSenderAndRecipient();
  await actions.freezeWallet(sender);

  await actions.unfreezeWallet(sender);

  assert.equal((await callTransfer(sender, recipient)).state, 'succeeded');
});

test('the device credential stays revoked after an unfreeze', async () => {
  const [sender, recipient] = await createSenderAndRecipient();
  const credentials = await createDeviceCredentialFields(sender);
  await actions.freezeWallet(sender);
  await actions.unfreezeWallet(sender);

  await assertRefused(callTransfer(sender, recipient, credentials), 'INVALID_DEVICE_CREDENTIAL');
});

test('a dry run changes no document and revokes no session', async (testContext) => {
  const user = await actions.createUser();
  await actions.startPinReset(user);
  const readAccount = () =>
    Promise.all(['users', 'balances', 'pins'].map((name) => getDocument(`${name}/${user.id}`)));
  const expectedDocuments = await readAccount();
  const listRevokedUserIds = trackRevocations(testContext);

  await actions.freezeWallet({ msisdn: user.msisdn, isDryRun: true });

  assert.deepEqual([await readAccount(), listRevokedUserIds()], [expectedDocuments, []]);
});

test('an unknown number is refused', async () => {
  await assertRefused(actions.freezeWallet({ msisdn: '07 00 00 00 98' }), 'USER_NOT_FOUND');
});
