import { z } from 'zod';

import { PIN_RESET_DELAY_MS } from '../domain/pin-policy.js';
import { RequestError } from '../domain/request-error.js';
import { toRecord } from '../runtime/documents.js';
import { computeHmac } from '../runtime/hashes.js';
import { pinSchema } from '../runtime/schemas.js';
import { checkPin } from './authorize-user.js';
import { checkIdentityNumber, identityNumberSchema } from './identity-check.js';
import { assertNotSuspended, completeResetIfDue, writePendingReset } from './pending-reset.js';
import { createPinHash } from './pin-hash.js';
import { sendSecurityNotice } from './security-notices.js';
import { checkSmsCode, sendSmsCode, smsCodeSchema } from './sms-code.js';

async function readResettableAccount({ db }, userId) {
  const snapshots = await db.getAll(db.doc(`users/${userId}`), db.doc(`pins/${userId}`));
  const [user, pinRecord] = snapshots.map(toRecord);
  if (!pinRecord) throw new RequestError('PIN_NOT_SET', 'user has no PIN document');
  assertNotSuspended(pinRecord);
  return { user, pinRecord };
}

// The suspension is read again in the commit, so that a concurrent freeze leaves no reset behind.
function storePendingReset(context, userId, pendingReset) {
  const { db } = context;
  return db.runTransaction(async (dbTransaction) => {
    assertNotSuspended((await dbTransaction.get(db.doc(`pins/${userId}`))).data());
    writePendingReset(context, dbTransaction, userId, pendingReset);
  });
}

/** Sends the code that `requestPinReset` needs to the caller's own number. */
export const requestPinResetCode = {
  access: 'authenticated',
  schema: z.object({}),

  async handle(context, { userId, sourceAddress }) {
    const { msisdn, language } = (await readResettableAccount(context, userId)).user;
    await sendSmsCode(context, 'pinReset', { msisdn, language, sourceAddress });
    return {};
  },
};

/** Schedules `newPin`. It replaces a pending reset and restarts the delay, unless it is a retry. */
export const requestPinReset = {
  access: 'authenticated',
  schema: z.object({
    requestId: z.guid(),
    code: smsCodeSchema,
    identityNumber: identityNumberSchema,
    newPin: pinSchema,
  }),

  async handle(context, { userId, input: { requestId, code, identityNumber, newPin } }) {
    const { user, pinRecord } = await readResettableAccount(context, userId);
    const requestHash = computeHmac(context.settings.hashSecret, `${requestId}:${newPin}`);
    const { pendingReset } = await completeResetIfDue(context, userId, pinRecord);
    if (pendingReset?.requestHash === requestHash) {
      return { pinResetEffectiveAt: pendingReset.effectiveAt };
    }

    // The code is consumed last, so that a mistyped identityNumber does not cost another SMS.
    const { msisdn } = user;
    await checkSmsCode(context, 'pinReset', { msisdn, code, consumesCode: false });
    await checkIdentityNumber(context, user, identityNumber);
    await checkSmsCode(context, 'pinReset', { msisdn, code });

    const pinHash = await createPinHash(context, newPin);
    const effectiveAt = context.clock.now() + PIN_RESET_DELAY_MS;
    await storePendingReset(context, userId, { ...pinHash, effectiveAt, requestHash });
    await sendSecurityNotice(context, userId, 'resetRequested');
    return { pinResetEffectiveAt: effectiveAt };
  },
};

/** Checks the current PIN, which cancels a pending reset as every successful PIN check does. */
export const cancelPinReset = {
  access: 'authenticated',
  schema: z.object({ pin: pinSchema }),

  async handle(context, { userId, input }) {
    await checkPin(context, userId, input.pin);
    return {};
  },
};
