import { randomInt, randomUUID } from 'node:crypto';

import { getOrCreateUser } from '../../../../functions/src/auth/accounts.js';
import { DAY_MS } from '../../../../functions/src/domain/time.js';
import { getPartnerAccount, getWalletAccount } from '../../../../functions/src/ledger/accounts.js';
import { postEntries } from '../../../../functions/src/ledger/post-entries.js';
import { TEST_LOGINS, TEST_PIN } from '../../test-logins.mjs';
import { callFunction, getPastContext } from './calls.mjs';

/** Returns a random number of the operator that is not a test login. */
export function createMsisdn() {
  return `+22507${randomInt(10_000_000, 100_000_000)}`;
}

/** Credits a wallet with an opening balance: ledger entries without a Transaction in the history. */
export function fundWallet(backend, { userId, amountXof, ageMs = 0 }) {
  const context = getPastContext(backend, ageMs);
  const transaction = { id: randomUUID(), kind: 'bank_topup', createdAt: context.clock.now() };
  const entries = [
    { account: getPartnerAccount('opening'), amountXof: -amountXof },
    { account: getWalletAccount(userId), amountXof },
  ];
  return context.db.runTransaction(async (dbTransaction) => {
    postEntries(context, dbTransaction, { transaction, phase: 'opening', entries });
  });
}

/** Creates a user with TEST_PIN. `name: null` gives an unregistered SIM, and so no wallet. */
export async function createUser(
  backend,
  { msisdn = createMsisdn(), name, walletXof = 0, language = 'fr', ageDays = 0 },
) {
  const ageMs = ageDays * DAY_MS;
  if (name !== undefined) backend.simulator.simRegistry.setName(msisdn, name);
  const { id: userId } = await getOrCreateUser(getPastContext(backend, ageMs), {
    msisdn,
    language,
  });
  const data = { pin: TEST_PIN };
  const { user } = await callFunction(backend, { name: 'setPin', userId, data, ageMs });
  if (walletXof > 0) await fundWallet(backend, { userId, amountXof: walletXof, ageMs });
  return { ...user, pin: TEST_PIN };
}

export async function createTestLogins(backend) {
  const users = {};
  for (const [loginName, login] of Object.entries(TEST_LOGINS)) {
    users[loginName] = await createUser(backend, login);
  }
  return users;
}

/** Returns the custom token that a PIN check would give the user. */
export function createSessionToken({ context }, { userId }) {
  return context.auth.createCustomToken(userId, { pinVerified: true });
}
