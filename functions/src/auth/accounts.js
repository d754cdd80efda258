import { randomUUID } from 'node:crypto';

import { getRecord, toRecord } from '../runtime/documents.js';

/** Returns the user whose number is `msisdn`, or null. */
export async function findUserByMsisdn({ db }, msisdn) {
  const { docs } = await db.collection('users').where('msisdn', '==', msisdn).limit(1).get();
  return docs.length > 0 ? toRecord(docs[0]) : null;
}

// Firebase Auth keeps phone numbers unique, so concurrent sign-ins resolve to one user id.
async function getOrCreateUserId({ auth }, msisdn) {
  try {
    return (await auth.createUser({ phoneNumber: msisdn })).uid;
  } catch (error) {
    if (error.code !== 'auth/phone-number-already-exists') throw error;
    return (await auth.getUserByPhoneNumber(msisdn)).uid;
  }
}

/** Returns the user of `msisdn`. A first sign-in creates the user and an empty Balance. */
export async function getOrCreateUser(context, { msisdn, language }) {
  const { db, clock } = context;
  const existingUser = await findUserByMsisdn(context, msisdn);
  if (existingUser) return existingUser;

  const userId = await getOrCreateUserId(context, msisdn);
  const user = {
    msisdn,
    displayName: '',
    registeredName: null,
    language,
    hasWallet: false,
    biometricsEnabled: false,
    pinResetEffectiveAt: null,
    createdAt: clock.now(),
  };
  // The line fields are null until the operator has been read.
  const balance = { userId, walletXof: 0, airtimeXof: null, dataMb: null, fetchedAt: null };
  await db
    .batch()
    .create(db.doc(`users/${userId}`), user)
    .create(db.doc(`balances/${userId}`), balance)
    .commit();
  return { id: userId, ...user };
}

/** Opens the wallet if the SIM has a registered name, and returns the user either way. */
export async function openWalletIfRegistered({ db, clock, gateways }, userId) {
  const user = await getRecord(db, `users/${userId}`);
  if (user.hasWallet) return user;
  const registeredName = await gateways.money.fetchAccountName({ msisdn: user.msisdn });
  if (!registeredName) return user;

  const changes = {
    hasWallet: true,
    registeredName,
    displayName: user.displayName || registeredName,
    walletOpenedAt: clock.now(),
    paymentAlias: randomUUID(),
  };
  await db.doc(`users/${userId}`).update(changes);
  return { ...user, ...changes };
}
