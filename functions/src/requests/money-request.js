import { getMoneyRequestState, MONEY_REQUEST_LIFETIME_MS } from '../domain/money-requests.js';
import { RequestError } from '../domain/request-error.js';
import { createNotification } from '../notifications/create-notification.js';
import { toRecord } from '../runtime/documents.js';

const NOTIFICATION_TYPES = { payment: 'money_requested', return: 'return_requested' };

export function getMoneyRequestReference({ db }, moneyRequestId) {
  return db.doc(`moneyRequests/${moneyRequestId}`);
}

/** Reads a money request inside `dbTransaction`. Returns null if it does not exist. */
export async function readMoneyRequest(context, dbTransaction, moneyRequestId) {
  return toRecord(await dbTransaction.get(getMoneyRequestReference(context, moneyRequestId)));
}

export function updateMoneyRequest(context, dbTransaction, moneyRequestId, changes) {
  dbTransaction.update(getMoneyRequestReference(context, moneyRequestId), changes);
}

/** Stores an open money request with `fields`, notifies its payer, and returns it. */
export function createMoneyRequest(context, dbTransaction, fields) {
  const createdAt = context.clock.now();
  const expiresAt = createdAt + MONEY_REQUEST_LIFETIME_MS;
  const moneyRequest = { ...fields, state: 'open', createdAt, expiresAt };
  dbTransaction.create(getMoneyRequestReference(context, fields.id), moneyRequest);
  createNotification(context, dbTransaction, {
    userId: fields.payerUserId,
    type: NOTIFICATION_TYPES[fields.type],
    subjectId: fields.id,
    params: { counterparty: fields.requesterName, amountXof: fields.amountXof },
  });
  return moneyRequest;
}

/** Throws unless `moneyRequest` has `expectedFields`. Another user's request appears not to exist. */
export function assertRequestMatches(moneyRequest, expectedFields) {
  for (const [field, expectedValue] of Object.entries(expectedFields)) {
    if (moneyRequest?.[field] !== expectedValue) {
      throw new RequestError('MONEY_REQUEST_NOT_FOUND', 'moneyRequestId matches no request');
    }
  }
}

export function assertRequestOpen({ clock }, moneyRequest) {
  const state = getMoneyRequestState(moneyRequest, clock.now());
  if (state !== 'open') {
    throw new RequestError('MONEY_REQUEST_NOT_OPEN', `state is ${state}`, { state });
  }
}
