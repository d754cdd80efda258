import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { after } from 'node:test';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

export const RULES_SOURCE = readFileSync(new URL('../../firestore.rules', import.meta.url), 'utf8');
export const OWNER_ID = 'owner';

// The SDK logs each denied write, and most of these tests expect a denial.
setLogLevel('silent');

const environment = await initializeTestEnvironment({
  projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
  firestore: { rules: RULES_SOURCE },
});
after(() => environment.cleanup());

/** One Firestore client for each kind of caller. `smsOnly` is the owner without `pinVerified`. */
export const clients = {
  owner: environment.authenticatedContext(OWNER_ID, { pinVerified: true }).firestore(),
  otherUser: environment.authenticatedContext('other-user', { pinVerified: true }).firestore(),
  smsOnly: environment.authenticatedContext(OWNER_ID).firestore(),
  signedOut: environment.unauthenticatedContext().firestore(),
};

/** Writes a document as the server does, without the rules. */
export function storeDocument({ path, data }) {
  return environment.withSecurityRulesDisabled((admin) => admin.firestore().doc(path).set(data));
}

/** Resolves to the names of the clients for which the rules allow `runOperation(db)`. */
export async function listAllowedClients(runOperation) {
  const clientNames = [];
  for (const [clientName, db] of Object.entries(clients)) {
    try {
      await runOperation(db);
      clientNames.push(clientName);
    } catch (error) {
      if (error.code !== 'permission-denied') throw error;
    }
  }
  return clientNames;
}
