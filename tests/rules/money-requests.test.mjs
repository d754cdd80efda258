import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { assertFails, initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { getMonthKey } from '@tama/functions/domain/months';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  limit,
  or,
  orderBy,
  query,
  setDoc,
  setLogLevel,
  updateDoc,
  where,
} from 'firebase/firestore';

import { backend } from '../support/backend.mjs';
import { createPaymentRequest } from '../support/money-requests.mjs';

let environment;
let fixture;

before(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({ projectId: backend.connection.projectId });
  fixture = { ...(await createPaymentRequest()), otherUser: { id: 'other-user' } };
});
after(() => environment.cleanup());

function connectAs(role, claims = { pinVerified: true }) {
  return environment.authenticatedContext(fixture[role].id, claims).firestore();
}

function getRequestReference(db) {
  return doc(db, 'moneyRequests', fixture.moneyRequest.id);
}

function listRequests(db, { id }) {
  const isParty = or(where('requesterUserId', '==', id), where('payerUserId', '==', id));
  return getDocs(
    query(collection(db, 'moneyRequests'), isParty, orderBy('createdAt', 'desc'), limit(20)),
  );
}

function listSummaries(db, { id }) {
  return getDocs(
    query(
      collection(db, 'monthlySummaries'),
      where('userId', '==', id),
      where('month', '==', getMonthKey(Date.now())),
    ),
  );
}

for (const role of ['requester', 'payer']) {
  test(`the ${role} reads the request`, async () => {
    assert.equal((await getDoc(getRequestReference(connectAs(role)))).get('amountXof'), 2000);
  });

  test(`the ${role} lists the request`, async () => {
    assert.equal((await listRequests(connectAs(role), fixture[role])).size, 1);
  });

  test(`the ${role} cannot create, update or delete a request`, async () => {
    const db = connectAs(role);

    await assertFails(setDoc(doc(db, 'moneyRequests/new'), fixture.moneyRequest));
    await assertFails(updateDoc(getRequestReference(db), { state: 'paid' }));
    await assertFails(deleteDoc(getRequestReference(db)));
  });
}

test('another user cannot read or list the request', async () => {
  const db = connectAs('otherUser');

  await assertFails(getDoc(getRequestReference(db)));
  await assertFails(listRequests(db, fixture.payer));
});

test('a payer whose PIN is not verified cannot read the request', async () => {
  await assertFails(getDoc(getRequestReference(connectAs('payer', {}))));
});

test('a signed-out client cannot read the request', async () => {
  await assertFails(getDoc(getRequestReference(environment.unauthenticatedContext().firestore())));
});

test('the owner lists their monthly summaries', async () => {
  assert.equal((await listSummaries(connectAs('payer'), fixture.payer)).size, 1);
});

test("another user cannot list the owner's monthly summaries", async () => {
  await assertFails(listSummaries(connectAs('otherUser'), fixture.payer));
});

test('the owner cannot change a monthly summary', async () => {
  const [summary] = (await listSummaries(connectAs('payer'), fixture.payer)).docs;

  await assertFails(updateDoc(summary.ref, { netXof: 1_000_000 }));
});
