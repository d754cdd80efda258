import { getRecipientTransactionId } from '../payments/transaction-record.js';
import { toRecord } from '../runtime/documents.js';
import { documentIdSchema } from '../runtime/schemas.js';
import { transferKind } from '../wallet/transfer.js';
import {
  assertRequestMatches,
  assertRequestOpen,
  getMoneyRequestReference,
  readMoneyRequest,
  updateMoneyRequest,
} from './money-request.js';

/** A send to the requester. The state 'paying' locks the request while its payment is pending. */
export const payMoneyRequestKind = {
  operation: 'payMoneyRequest',
  inputFields: { moneyRequestId: documentIdSchema },

  async createQuote(context, { user, input: { moneyRequestId } }) {
    const moneyRequest = toRecord(await getMoneyRequestReference(context, moneyRequestId).get());
    assertRequestMatches(moneyRequest, { payerUserId: user.id, type: 'payment' });
    assertRequestOpen(context, moneyRequest);

    const { requesterMsisdn, amountXof } = moneyRequest;
    const input = { recipientMsisdn: requesterMsisdn, amountXof };
    const quote = await transferKind.createQuote(context, { user, input });
    return { ...quote, details: { moneyRequestId } };
  },

  createGatewayRequest: transferKind.createGatewayRequest,

  async reserve(context, dbTransaction, { id, details: { moneyRequestId } }) {
    assertRequestOpen(context, await readMoneyRequest(context, dbTransaction, moneyRequestId));
    updateMoneyRequest(context, dbTransaction, moneyRequestId, {
      state: 'paying',
      payerTransactionId: id,
    });
  },

  fulfill(context, dbTransaction, { id, details: { moneyRequestId } }) {
    updateMoneyRequest(context, dbTransaction, moneyRequestId, {
      state: 'paid',
      requesterTransactionId: getRecipientTransactionId(id),
    });
  },

  release(context, dbTransaction, { details: { moneyRequestId } }) {
    updateMoneyRequest(context, dbTransaction, moneyRequestId, {
      state: 'open',
      payerTransactionId: null,
    });
  },
};
