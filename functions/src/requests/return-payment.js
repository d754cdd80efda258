import { authorizeUser } from '../auth/authorize-user.js';
import { RequestError } from '../domain/request-error.js';
import { assertConfirmedTotal, createPaymentSchema } from '../payments/execute-payment.js';
import { attemptStep, submitRefund } from '../payments/gateway-steps.js';
import { assertNotFrozen, assertSufficientFunds } from '../payments/reserve-payment.js';
import { applyReversal } from '../payments/reverse-payment.js';
import { readTransaction } from '../payments/settle-payment.js';
import { getTransactionId } from '../payments/transaction-record.js';
import { toRecord } from '../runtime/documents.js';
import { documentIdSchema } from '../runtime/schemas.js';
import {
  assertRequestMatches,
  assertRequestOpen,
  getMoneyRequestReference,
  updateMoneyRequest,
} from './money-request.js';
import { RETURN_CAUSE } from './request-return.js';

const OPERATION = 'returnPayment';

/**
 * Returns the receipt of the user who returns a send. Like a recipient's record, it has no
 * `payloadHash`: its ledger entries belong to the send, and it cannot be reversed.
 */
function createReturnRecord(id, moneyRequest, nowMs) {
  return {
    id,
    userId: moneyRequest.payerUserId,
    kind: 'send',
    operation: OPERATION,
    fundingSource: 'wallet',
    direction: 'out',
    amountXof: moneyRequest.amountXof,
    feeXof: 0,
    counterparty: moneyRequest.requesterName,
    counterpartyMsisdn: moneyRequest.requesterMsisdn,
    reference: moneyRequest.sendReference,
    details: { moneyRequestId: moneyRequest.id },
    state: 'succeeded',
    createdAt: nowMs,
    settledAt: nowMs,
  };
}

/**
 * Returns `{ transaction }` for a known `requestId`. Otherwise checks the money request and returns it
 * with the `draft` of its receipt. `reader` is the database or a Firestore transaction.
 */
async function prepareReturn(context, reader, { userId, input }) {
  const { db, clock } = context;
  const id = getTransactionId(userId, input.requestId);
  const snapshots = await reader.getAll(
    db.doc(`transactions/${id}`),
    getMoneyRequestReference(context, input.moneyRequestId),
  );
  const [transaction, moneyRequest] = snapshots.map(toRecord);
  if (transaction) {
    const { operation, details } = transaction;
    if (operation !== OPERATION || details.moneyRequestId !== input.moneyRequestId) {
      throw new RequestError('REQUEST_ID_REUSED', 'requestId was used with a different payload');
    }
    return { transaction };
  }

  assertRequestMatches(moneyRequest, { payerUserId: userId, type: 'return' });
  assertRequestOpen(context, moneyRequest);
  const draft = createReturnRecord(id, moneyRequest, clock.now());
  assertConfirmedTotal(draft, input.expectedTotalXof);
  return { moneyRequest, draft };
}

function commitReturn(context, request) {
  const { db } = context;
  return db.runTransaction(async (dbTransaction) => {
    const { transaction, moneyRequest, draft } = await prepareReturn(
      context,
      dbTransaction,
      request,
    );
    if (transaction) return { transaction };

    const balance = toRecord(await dbTransaction.get(db.doc(`balances/${request.userId}`)));
    assertNotFrozen(balance);
    assertSufficientFunds(balance, draft);

    const send = await readTransaction(context, dbTransaction, moneyRequest.requesterTransactionId);
    const reversedSend = await applyReversal(context, dbTransaction, send, RETURN_CAUSE);
    dbTransaction.create(db.doc(`transactions/${draft.id}`), draft);
    updateMoneyRequest(context, dbTransaction, moneyRequest.id, {
      state: 'paid',
      payerTransactionId: draft.id,
    });
    return { transaction: draft, reversedSend };
  });
}

/**
 * Reverses a send with its recipient's authorization, and has the request and reply of any payment.
 * The money can only go back to its source, so there is no fee and the daily cap does not apply.
 */
export const returnPayment = {
  schema: createPaymentSchema({ moneyRequestId: documentIdSchema }),

  async handle(context, request) {
    const { transaction: existingTransaction } = await prepareReturn(context, context.db, request);
    if (existingTransaction) return { transaction: existingTransaction };

    await authorizeUser(context, request.userId, request.input);
    const { transaction, reversedSend } = await commitReturn(context, request);
    if (reversedSend) await attemptStep(context, submitRefund, reversedSend);
    return { transaction };
  },
};
