import { z } from 'zod';

import { checkReturnEligibility } from '../domain/money-requests.js';
import { RequestError } from '../domain/request-error.js';
import { assertNotFrozen } from '../payments/reserve-payment.js';
import { toRecord } from '../runtime/documents.js';
import { documentIdSchema } from '../runtime/schemas.js';
import { createMoneyRequest, readMoneyRequest, updateMoneyRequest } from './money-request.js';

/** The `reversalCause` of a send that its recipient returned. */
export const RETURN_CAUSE = 'recipient_return';

function getReturnRequestFields(send) {
  return {
    id: `return_${send.id}`,
    type: 'return',
    amountXof: send.amountXof,
    requesterUserId: send.userId,
    requesterName: send.userName,
    requesterMsisdn: send.userMsisdn,
    requesterTransactionId: send.id,
    payerUserId: send.recipientUserId,
    payerName: send.counterparty,
    payerMsisdn: send.counterpartyMsisdn,
    sendReference: send.reference,
    sentAt: send.settledAt,
  };
}

/** Asks the recipient of a send to return it. A later call returns the same request, in any state. */
export const requestReturn = {
  schema: z.object({ transactionId: documentIdSchema }),

  handle(context, { userId, input }) {
    const { db, clock } = context;
    const sendDocument = db.doc(`transactions/${input.transactionId}`);

    return db.runTransaction(async (dbTransaction) => {
      const snapshots = await dbTransaction.getAll(sendDocument, db.doc(`balances/${userId}`));
      const [send, balance] = snapshots.map(toRecord);
      if (send?.userId !== userId) {
        throw new RequestError('TRANSACTION_NOT_FOUND', 'the caller has no such transactionId');
      }
      if (send.returnRequestId) {
        return {
          moneyRequest: await readMoneyRequest(context, dbTransaction, send.returnRequestId),
        };
      }
      assertNotFrozen(balance);
      const { ok, reason } = checkReturnEligibility(send, clock.now());
      if (!ok)
        throw new RequestError(reason, `transaction ${send.id} is not eligible for a return`);

      const moneyRequest = createMoneyRequest(context, dbTransaction, getReturnRequestFields(send));
      dbTransaction.update(sendDocument, { returnRequestId: moneyRequest.id });
      return { moneyRequest };
    });
  },
};

/** Cancels the open return request of a `send` that support or the partner is reversing. */
export async function cancelReturnRequest(context, dbTransaction, send, cause) {
  if (!send.returnRequestId || cause === RETURN_CAUSE) return;
  const { id, state } = await readMoneyRequest(context, dbTransaction, send.returnRequestId);
  if (state === 'open') updateMoneyRequest(context, dbTransaction, id, { state: 'cancelled' });
}
