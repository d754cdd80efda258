import { updateAtomically } from '../runtime/documents.js';

const FOREIGN_LINE_FIELDS = { airtimeXof: null, dataMb: null, dataTotalMb: null, minutes: null };

/**
 * Copies the operator's balances of `user` into the Balance document, and returns that Balance.
 * The operator is asked inside the compare-and-swap, so an older answer cannot replace a newer one.
 * An unchanged answer is not written; the returned `fetchedAt` is the time of this call either way.
 */
export async function refreshBalanceMirror({ db, clock, gateways }, user) {
  let balance;
  await updateAtomically(db.doc(`balances/${user.id}`), async (storedBalance) => {
    // Read before the request, so that the app ranks a slow answer below one that was asked later.
    const fetchedAt = clock.now();
    const lineBalances = await gateways.operator.fetchLineBalances(user.msisdn);
    const fields = { ...FOREIGN_LINE_FIELDS, ...lineBalances, isOperatorLine: !!lineBalances };
    const changes = { ...fields, fetchedAt };
    balance = { id: user.id, ...storedBalance, ...changes };

    const hasChanged = Object.keys(fields).some((name) => fields[name] !== storedBalance[name]);
    return hasChanged ? changes : null;
  });
  return balance;
}
