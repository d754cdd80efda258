import { z } from 'zod';

import { MIN_TRANSFER_XOF } from '../domain/fees.js';
import { MAX_REQUEST_XOF } from '../domain/money-requests.js';
import { RequestError } from '../domain/request-error.js';
import { DAY_MS } from '../domain/time.js';
import { requestIdSchema } from '../payments/execute-payment.js';
import { assertNotFrozen } from '../payments/reserve-payment.js';
import { toRecord } from '../runtime/documents.js';
import { deriveUuid } from '../runtime/hashes.js';
import { consumeRateLimit } from '../runtime/rate-limit.js';
import { amountSchema, msisdnSchema } from '../runtime/schemas.js';
import { getRecipient } from '../wallet/recipients.js';
import { createMoneyRequest, getMoneyRequestReference, readMoneyRequest } from './money-request.js';

const REQUESTER_LIMIT = { name: 'money-request', maxCount: 20, windowMs: DAY_MS };
const REQUESTER_AND_PAYER_LIMIT = { name: 'money-request-payer', maxCount: 3, windowMs: DAY_MS };

async function admitRequest(context, { id, user, balance, input }) {
  if (!user.hasWallet) throw new RequestError('NO_WALLET', 'user.hasWallet is false');
  assertNotFrozen(balance);
  // The limits come before the lookup, because the reply discloses the payer's registered name.
  await consumeRateLimit(context, REQUESTER_AND_PAYER_LIMIT, `${user.id}:${input.payerMsisdn}`);
  await consumeRateLimit(context, REQUESTER_LIMIT, user.id);
  const payer = await getRecipient(context, user.id, input.payerMsisdn);

  return context.db.runTransaction(async (dbTransaction) => {
    const concurrentDuplicate = await readMoneyRequest(context, dbTransaction, id);
    if (concurrentDuplicate) return concurrentDuplicate;
    return createMoneyRequest(context, dbTransaction, {
      id,
      type: 'payment',
      amountXof: input.amountXof,
      requesterUserId: user.id,
      requesterName: user.registeredName,
      requesterMsisdn: user.msisdn,
      payerUserId: payer.id,
      payerName: payer.registeredName,
      payerMsisdn: payer.msisdn,
    });
  });
}

/** Asks a wallet holder for money. A retry with the same `requestId` returns the same request. */
export const requestMoney = {
  schema: z.object({
    requestId: requestIdSchema,
    payerMsisdn: msisdnSchema,
    amountXof: amountSchema
      .min(MIN_TRANSFER_XOF, 'AMOUNT_BELOW_MINIMUM')
      .max(MAX_REQUEST_XOF, 'AMOUNT_TOO_LARGE'),
  }),

  async handle(context, { userId, input }) {
    const { db } = context;
    const id = deriveUuid(`money-request:${userId}:${input.requestId}`);
    const snapshots = await db.getAll(
      getMoneyRequestReference(context, id),
      db.doc(`users/${userId}`),
      db.doc(`balances/${userId}`),
    );
    const [existingRequest, user, balance] = snapshots.map(toRecord);
    const moneyRequest =
      existingRequest ?? (await admitRequest(context, { id, user, balance, input }));

    const { payerMsisdn, amountXof } = moneyRequest;
    if (payerMsisdn !== input.payerMsisdn || amountXof !== input.amountXof) {
      throw new RequestError('REQUEST_ID_REUSED', 'requestId was used with a different payload');
    }
    return { moneyRequest };
  },
};
