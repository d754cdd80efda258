import { z } from 'zod';

import { createNotification } from '../notifications/create-notification.js';
import { documentIdSchema } from '../runtime/schemas.js';
import {
  assertRequestMatches,
  assertRequestOpen,
  readMoneyRequest,
  updateMoneyRequest,
} from './money-request.js';

/** Returns an idempotent callable with which the user in `partyField` moves a request to `state`. */
function createCloseCallable({ partyField, state, onClose }) {
  return {
    schema: z.object({ moneyRequestId: documentIdSchema }),

    handle: (context, { userId, input }) =>
      context.db.runTransaction(async (dbTransaction) => {
        const moneyRequest = await readMoneyRequest(context, dbTransaction, input.moneyRequestId);
        assertRequestMatches(moneyRequest, { [partyField]: userId });
        if (moneyRequest.state === state) return { moneyRequest };

        assertRequestOpen(context, moneyRequest);
        updateMoneyRequest(context, dbTransaction, moneyRequest.id, { state });
        onClose?.(context, dbTransaction, moneyRequest);
        return { moneyRequest: { ...moneyRequest, state } };
      }),
  };
}

function createDeclineNotification(context, dbTransaction, moneyRequest) {
  const { id, type, requesterUserId, payerName, amountXof } = moneyRequest;
  createNotification(context, dbTransaction, {
    userId: requesterUserId,
    type: 'request_declined',
    subjectId: id,
    params: { requestType: type, counterparty: payerName, amountXof },
  });
}

export const declineMoneyRequest = createCloseCallable({
  partyField: 'payerUserId',
  state: 'declined',
  onClose: createDeclineNotification,
});

export const cancelMoneyRequest = createCloseCallable({
  partyField: 'requesterUserId',
  state: 'cancelled',
});
