import { z } from 'zod';

import { authorizeUser, CREDENTIAL_FIELDS } from '../auth/authorize-user.js';
import { getTotalXof } from '../domain/fees.js';
import { requiresAuthorization } from '../domain/pin-policy.js';
import { RequestError } from '../domain/request-error.js';
import { getWalletAccount } from '../ledger/accounts.js';
import { getRecord, toRecord } from '../runtime/documents.js';
import { computeSha256 } from '../runtime/hashes.js';
import { attemptStep, submitPayment } from './gateway-steps.js';
import { reservePayment } from './reserve-payment.js';
import { createPendingTransaction, getTransactionId } from './transaction-record.js';

export const requestIdSchema = z.guid();

const COMMON_FIELDS = {
  requestId: requestIdSchema,
  expectedTotalXof: z.int().min(0),
  ...CREDENTIAL_FIELDS,
};

function assertSamePayload(transaction, payloadHash) {
  if (transaction.payloadHash !== payloadHash) {
    throw new RequestError('REQUEST_ID_REUSED', 'requestId was used with a different payload');
  }
}

export function assertConfirmedTotal(transaction, expectedTotalXof) {
  const totalXof = getTotalXof(transaction);
  if (totalXof !== expectedTotalXof) {
    throw new RequestError(
      'PRICE_CHANGED',
      `totalXof ${totalXof} differs from expectedTotalXof ${expectedTotalXof}`,
      { amountXof: transaction.amountXof, feeXof: transaction.feeXof },
    );
  }
}

function assertWalletExists(user, { fundingSource, payeeAccount }) {
  const usesWallet = fundingSource === 'wallet' || payeeAccount === getWalletAccount(user.id);
  if (usesWallet && !user.hasWallet) throw new RequestError('NO_WALLET', 'user.hasWallet is false');
}

async function admitPayment(context, { id, operation, payloadHash, user, input }) {
  const quote = await context.paymentKinds[operation].createQuote(context, { user, input });
  const nowMs = context.clock.now();
  const draft = createPendingTransaction({ id, operation, payloadHash, user, quote, nowMs });
  assertWalletExists(user, draft);
  assertConfirmedTotal(draft, input.expectedTotalXof);
  await context.paymentKinds[operation].precheck?.(context, draft);
  if (requiresAuthorization(draft.fundingSource)) await authorizeUser(context, user.id, input);
  return reservePayment(context, draft);
}

/** A concurrent duplicate may have consumed what this request needs; its Transaction is the answer. */
async function admitOrFindPayment(context, request) {
  try {
    return await admitPayment(context, request);
  } catch (error) {
    const transaction = await getRecord(context.db, `transactions/${request.id}`);
    if (!transaction) throw error;
    return { transaction, isNew: false };
  }
}

/** Runs the pipeline: deduplicate, price, authorize, reserve, submit, settle. */
export async function executePayment(context, operation, { userId, input }) {
  const { db } = context;
  const { requestId, expectedTotalXof, pin, deviceCredential, ...payload } = input;
  const id = getTransactionId(userId, requestId);
  const payloadHash = computeSha256(JSON.stringify([operation, payload])).slice(0, 32);

  const snapshots = await db.getAll(db.doc(`transactions/${id}`), db.doc(`users/${userId}`));
  const [existingTransaction, user] = snapshots.map(toRecord);
  const { transaction, isNew } = existingTransaction
    ? { transaction: existingTransaction, isNew: false }
    : await admitOrFindPayment(context, { id, operation, payloadHash, user, input });

  assertSamePayload(transaction, payloadHash);
  if (!isNew) return { transaction };
  return { transaction: await attemptStep(context, submitPayment, transaction) };
}

/** Returns the schema of a payment request: the kind's `inputFields` and the pipeline's own. */
export function createPaymentSchema(inputFields) {
  return z.object({ ...inputFields, ...COMMON_FIELDS });
}

/** Returns the callable that runs the pipeline for `paymentKind`. */
export function createPaymentCallable(paymentKind) {
  return {
    schema: createPaymentSchema(paymentKind.inputFields),
    handle: (context, request) => executePayment(context, paymentKind.operation, request),
  };
}
