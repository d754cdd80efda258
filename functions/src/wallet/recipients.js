import { z } from 'zod';

import { findUserByMsisdn } from '../auth/accounts.js';
import { RequestError } from '../domain/request-error.js';
import { consumeLookupLimit } from '../runtime/rate-limit.js';
import { msisdnSchema } from '../runtime/schemas.js';

/** Returns the wallet holder with number `msisdn`, who must not be the user `userId`. */
export async function getRecipient(context, userId, msisdn) {
  const recipient = await findUserByMsisdn(context, msisdn);
  if (recipient?.id === userId) {
    throw new RequestError('SELF_TRANSFER', 'recipientMsisdn belongs to the caller');
  }
  if (!recipient?.hasWallet) {
    throw new RequestError('RECIPIENT_HAS_NO_WALLET', 'recipientMsisdn has no wallet');
  }
  return recipient;
}

/** Returns the registered name that the app shows before the PIN step. */
export const lookUpRecipient = {
  schema: z.object({ msisdn: msisdnSchema }),

  async handle(context, { userId, input }) {
    await consumeLookupLimit(context, userId);
    const recipient = await getRecipient(context, userId, input.msisdn);
    return { msisdn: recipient.msisdn, name: recipient.registeredName };
  },
};
