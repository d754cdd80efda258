import { RequestError } from '../domain/request-error.js';
import { applyReversal, reversePayment } from '../payments/reverse-payment.js';
import { toRecord } from '../runtime/documents.js';
import { documentIdSchema, parseInput } from '../runtime/schemas.js';

const REVERSAL_CAUSE = 'support_refund';
const REFERENCE_PATTERN = /^TM-/i;
const MAX_REFERENCE_MATCHES = 10;

async function findMatches({ db }, idOrReference) {
  const transactions = db.collection('transactions');
  if (!REFERENCE_PATTERN.test(idOrReference)) {
    const transaction = toRecord(await transactions.doc(idOrReference).get());
    return transaction ? [transaction] : [];
  }
  const { docs } = await transactions
    .where('reference', '==', idOrReference.toUpperCase())
    .limit(MAX_REFERENCE_MATCHES)
    .get();
  // A recipient's record has the payer's reference and no payloadHash.
  return docs.map(toRecord).filter(({ payloadHash }) => payloadHash);
}

async function getTransaction(context, idOrReference) {
  const matches = await findMatches(context, parseInput(documentIdSchema, idOrReference));
  if (matches.length === 0) {
    throw new RequestError('TRANSACTION_NOT_FOUND', `no transaction matches ${idOrReference}`);
  }
  if (matches.length > 1) {
    const ids = matches.map(({ id }) => id).join(', ');
    throw new RequestError('AMBIGUOUS_REFERENCE', `${idOrReference} matches the ids ${ids}`);
  }
  return matches[0];
}

/** Runs the reversal and rolls it back, so that a dry run is refused whenever a real run would be. */
async function simulateReversal(context, transaction) {
  const rollback = new Error('dry run rollback');
  try {
    await context.db.runTransaction(async (dbTransaction) => {
      await applyReversal(context, dbTransaction, transaction, REVERSAL_CAUSE);
      throw rollback;
    });
  } catch (error) {
    if (error !== rollback) throw error;
  }
}

/**
 * Reverses a Transaction and returns a summary of its previous state. Reconciliation then sends the
 * refund to the partner, so the caller needs no partner credential. A second call changes nothing.
 */
export async function refundTransaction(context, { idOrReference, isDryRun = false }) {
  const transaction = await getTransaction(context, idOrReference);
  const { id, reference, userId, operation, counterparty, amountXof, state } = transaction;
  if (state !== 'reversed') {
    if (isDryRun) await simulateReversal(context, transaction);
    else await reversePayment(context, id, REVERSAL_CAUSE);
  }
  return { id, reference, userId, operation, counterparty, amountXof, previousState: state };
}
