import { z } from 'zod';

import { findUserByMsisdn } from '../auth/accounts.js';
import { RequestError } from '../domain/request-error.js';
import { toRecord } from '../runtime/documents.js';
import { consumeLookupLimit } from '../runtime/rate-limit.js';
import { msisdnSchema } from '../runtime/schemas.js';

function assertCanReceive(recipient, userId) {
  if (recipient?.id === userId) {
    throw new RequestError('SELF_TRANSFER', 'the recipient is the caller');
  }
  if (!recipient?.hasWallet) {
    throw new RequestError('RECIPIENT_HAS_NO_WALLET', 'the recipient has no wallet');
  }
}

/** Returns the wallet holder with number `msisdn`, who must not be the user `userId`. */
export async function getRecipient(context, userId, msisdn) {
  const recipient = await findUserByMsisdn(context, msisdn);
  assertCanReceive(recipient, userId);
  return recipient;
}

async function getRecipientByAlias({ db }, userId, alias) {
  const { docs } = await db.collection('users').where('paymentAlias', '==', alias).limit(1).get();
  if (docs.length === 0) throw new RequestError('ALIAS_NOT_FOUND', 'no user has this paymentAlias');
  const recipient = toRecord(docs[0]);
  assertCanReceive(recipient, userId);
  return recipient;
}

// A reversed send does not count: its recipient was probably the wrong one.
async function hasSucceededSend({ db }, userId, recipientUserId) {
  const sends = await db
    .collection('transactions')
    .where('userId', '==', userId)
    .where('recipientUserId', '==', recipientUserId)
    .where('kind', '==', 'send')
    .where('state', '==', 'succeeded')
    .limit(1)
    .get();
  return !sends.empty;
}

/** Returns what the app shows before the PIN step, for a number or the alias of a personal code. */
export const lookUpRecipient = {
  schema: z
    .object({ msisdn: msisdnSchema.optional(), alias: z.guid().toLowerCase().optional() })
    .refine(({ msisdn, alias }) => Boolean(msisdn) !== Boolean(alias)),

  async handle(context, { userId, input }) {
    await consumeLookupLimit(context, userId);
    const recipient = input.alias
      ? await getRecipientByAlias(context, userId, input.alias)
      : await getRecipient(context, userId, input.msisdn);
    const isFirstTime = !(await hasSucceededSend(context, userId, recipient.id));
    return { msisdn: recipient.msisdn, name: recipient.registeredName, isFirstTime };
  },
};
