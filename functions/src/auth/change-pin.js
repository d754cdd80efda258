import { z } from 'zod';

import { pinSchema } from '../runtime/schemas.js';
import { checkPinAttempt } from './authorize-user.js';
import { writeDeviceCredentialHash } from './device-credential.js';
import { createPinHash, matchesPinHash } from './pin-hash.js';
import { sendSecurityNotice } from './security-notices.js';

/**
 * Replaces the PIN and revokes the device credential. A request whose `oldPin` is the previous PIN
 * is a retry after a lost reply, and succeeds if `newPin` is the current PIN. Either way, a request
 * tests one value against the current PIN, under the shared failure counter.
 */
export const changePin = {
  schema: z
    .object({ oldPin: pinSchema, newPin: pinSchema })
    .refine(({ oldPin, newPin }) => oldPin !== newPin, {
      message: 'PIN_UNCHANGED',
      path: ['newPin'],
    }),

  async handle(context, { userId, input: { oldPin, newPin } }) {
    let isRetry;
    let oldPinHash;
    await checkPinAttempt(context, userId, async ({ salt, cost, hash, previousPin }) => {
      oldPinHash = { salt, cost, hash };
      isRetry = Boolean(previousPin) && (await matchesPinHash(context, oldPin, previousPin));
      return matchesPinHash(context, isRetry ? newPin : oldPin, oldPinHash);
    });
    if (isRetry) return {};

    const changes = { ...(await createPinHash(context, newPin)), previousPin: oldPinHash };
    const batch = context.db.batch().update(context.db.doc(`pins/${userId}`), changes);
    writeDeviceCredentialHash(context, batch, userId, null);
    await batch.commit();
    await sendSecurityNotice(context, userId, 'pinChanged');
    return {};
  },
};
