import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { assertFails } from '@firebase/rules-unit-testing';

import { clients, listAllowedClients, OWNER_ID, storeDocument } from './environment.mjs';

const USER_PATH = `users/${OWNER_ID}`;
const BALANCE_PATH = `balances/${OWNER_ID}`;
const NOTIFICATION_PATH = 'notifications/first';
const CONTACT = { userId: OWNER_ID, name: 'Maman', msisdn: '+2250500000003' };
const CONTACT_PATH = `contacts/${OWNER_ID}_${CONTACT.msisdn}`;

const STORED_DOCUMENTS = {
  [USER_PATH]: {
    msisdn: '+2250700000001',
    displayName: 'Awa',
    registeredName: 'Awa Koné',
    language: 'fr',
    hasWallet: false,
    biometricsEnabled: false,
    pinResetEffectiveAt: 1000,
  },
  [BALANCE_PATH]: { userId: OWNER_ID, walletXof: 0, outflowXof: 500, isFrozen: true },
  [NOTIFICATION_PATH]: { userId: OWNER_ID, isRead: false },
  [CONTACT_PATH]: CONTACT,
};

beforeEach(() =>
  Promise.all(
    Object.entries(STORED_DOCUMENTS).map(([path, data]) => storeDocument({ path, data })),
  ),
);

for (const [description, path, changes] of [
  ['change the display name', USER_PATH, { displayName: 'Awa K.' }],
  ['change the language', USER_PATH, { language: 'en' }],
  ['mark a notification as read', NOTIFICATION_PATH, { isRead: true }],
  ['rename a contact', CONTACT_PATH, { name: 'Mariam' }],
]) {
  test(`only the owner can ${description}`, async () => {
    assert.deepEqual(await listAllowedClients((db) => db.doc(path).update(changes)), ['owner']);
  });
}

test('only the owner can save a contact', async () => {
  const msisdn = '+2250100000004';
  const saveContact = (db) => db.doc(`contacts/${OWNER_ID}_${msisdn}`).set({ ...CONTACT, msisdn });

  assert.deepEqual(await listAllowedClients(saveContact), ['owner']);
});

test("another user cannot take over the owner's contact", async () => {
  await assertFails(clients.otherUser.doc(CONTACT_PATH).update({ userId: 'other-user' }));
});

for (const [description, path, data] of [
  ['credit the wallet', BALANCE_PATH, { walletXof: 1_000_000 }],
  ['credit airtime', BALANCE_PATH, { airtimeXof: 10_000 }],
  ['reset the daily cap', BALANCE_PATH, { outflowXof: 0 }],
  ['unfreeze the wallet', BALANCE_PATH, { isFrozen: false }],
  ['take a role', USER_PATH, { role: 'admin' }],
  ['take a role along with an allowed field', USER_PATH, { language: 'en', isAdmin: true }],
  ['open a wallet', USER_PATH, { hasWallet: true }],
  ['change the number', USER_PATH, { msisdn: '+2250700000002' }],
  ['change the registered name', USER_PATH, { registeredName: 'Koffi Yao' }],
  ['enable biometrics', USER_PATH, { biometricsEnabled: true }],
  ['hide a pending PIN reset', USER_PATH, { pinResetEffectiveAt: null }],
  ['grant a pass', 'subscriptions/new', { userId: OWNER_ID, state: 'active' }],
  ['grant a ticket', 'tickets/new', { userId: OWNER_ID, state: 'valid' }],
  ['grant an e-card', 'ecards/new', { userId: OWNER_ID, code: 'CODE' }],
  ['grant a TV plan', 'tvSubscriptions/new', { userId: OWNER_ID, state: 'active' }],
  ['create a paid order', 'orders/new', { userId: OWNER_ID, state: 'paid' }],
  ['set an unknown language', USER_PATH, { language: 'de' }],
  ['set a display name of 61 characters', USER_PATH, { displayName: 'a'.repeat(61) }],
  ['set a display name that is not a string', USER_PATH, { displayName: 7 }],
  ['give a notification to another user', NOTIFICATION_PATH, { isRead: true, userId: 'other' }],
  ['save a contact without a name', CONTACT_PATH, { name: '' }],
  ['save a contact with an extra field', CONTACT_PATH, { note: 'text' }],
  ['save a contact under another id', 'contacts/other-id', CONTACT],
  [
    'save a foreign number',
    `contacts/${OWNER_ID}_+33600000000`,
    { ...CONTACT, msisdn: '+33600000000' },
  ],
]) {
  test(`the owner cannot ${description}`, async () => {
    await assertFails(clients.owner.doc(path).set(data, { merge: true }));
  });
}
