import { importCatalog } from '../../functions/src/catalog/import-catalog.js';
import { BANKS } from '../../dev/backend/features/checkout/banks.mjs';
import { actions, context, getDocument, payAs } from './backend.mjs';

await importCatalog(context, { banks: BANKS });

/** Starts a top-up of 25,000 F, without a PIN, unless `data` says otherwise. */
export function callBankTopup(user, { amountXof = 25_000, ...data } = {}) {
  const defaults = { bankId: 'banque-des-lagunes', expectedTotalXof: amountXof, pin: undefined };
  return payAs(user, 'bankTopup', { ...defaults, amountXof, ...data });
}

/** Creates a user with an empty wallet and a pending top-up of 25,000 F. */
export async function createPendingTopup() {
  const user = await actions.createUser();
  const transaction = await callBankTopup(user);
  return { user, transaction, transactionId: transaction.id };
}

export function reloadTransaction({ id }) {
  return getDocument(`transactions/${id}`);
}

/** Runs reconciliation after every open checkout session is past its deadline. */
export async function expireOpenSessions() {
  await actions.advanceClock({ minutes: 15 });
  await actions.runJobs({ name: 'reconcilePayments' });
}
