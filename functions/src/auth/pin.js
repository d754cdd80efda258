import { z } from 'zod';

import { RequestError } from '../domain/request-error.js';
import { getRecord, updateAtomically } from '../runtime/documents.js';
import { pinSchema } from '../runtime/schemas.js';
import { openWalletIfRegistered } from './accounts.js';
import { checkPin } from './authorize-user.js';
import { createPinHash } from './pin-hash.js';

// The claim is on this token only. setCustomUserClaims would grant it to every sign-in of the user.
async function createVerifiedSession({ auth }, user) {
  return { token: await auth.createCustomToken(user.id, { pinVerified: true }), user };
}

/** Sets the first PIN and opens the wallet. It never replaces a PIN. */
export const setPin = {
  access: 'authenticated',
  schema: z.object({ pin: pinSchema }),

  async handle(context, { userId, input }) {
    const balance = await getRecord(context.db, `balances/${userId}`);
    if (balance.isFrozen) throw new RequestError('WALLET_FROZEN', 'balance.isFrozen is true');

    const [user, pinHash] = await Promise.all([
      openWalletIfRegistered(context, userId),
      createPinHash(context, input.pin),
    ]);
    await updateAtomically(context.db.doc(`pins/${userId}`), (pinRecord) => {
      if (pinRecord) throw new RequestError('PIN_ALREADY_SET', 'user has a PIN document');
      return { ...pinHash, failureCount: 0, checkCount: 0, lockedUntil: 0 };
    });
    return createVerifiedSession(context, user);
  },
};

export const verifyPin = {
  access: 'authenticated',
  schema: z.object({ pin: pinSchema }),

  async handle(context, { userId, input }) {
    await checkPin(context, userId, input.pin);
    return createVerifiedSession(context, await getRecord(context.db, `users/${userId}`));
  },
};

/** Returns what a PIN screen shows before the PIN is entered. `pinRecord` is null without a PIN. */
export function toPinStatus(pinRecord) {
  return {
    hasPin: pinRecord !== null,
    lockedUntil: pinRecord?.lockedUntil ?? 0,
    pinResetEffectiveAt: pinRecord?.pendingReset?.effectiveAt ?? null,
    isSuspended: pinRecord?.isSuspended ?? false,
  };
}

export const getPinStatus = {
  access: 'authenticated',
  schema: z.object({}),

  async handle({ db }, { userId }) {
    return toPinStatus(await getRecord(db, `pins/${userId}`));
  },
};

/** Opens the wallet of a user who registered the SIM after setting a PIN. */
export const openWallet = {
  schema: z.object({}),

  async handle(context, { userId }) {
    const user = await openWalletIfRegistered(context, userId);
    if (!user.hasWallet) throw new RequestError('SIM_NOT_REGISTERED', 'msisdn has no account name');
    return { user };
  },
};
