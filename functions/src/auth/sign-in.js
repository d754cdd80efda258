import { z } from 'zod';

import { getRecord } from '../runtime/documents.js';
import { languageSchema, msisdnSchema } from '../runtime/schemas.js';
import { getOrCreateUser } from './accounts.js';
import { consumeSignInCode, sendSignInCode } from './sign-in-code.js';

const NUMBER_FIELDS = { msisdn: msisdnSchema, language: languageSchema.default('fr') };

export const requestCode = {
  access: 'public',
  schema: z.object(NUMBER_FIELDS),

  async handle(context, { input, sourceAddress }) {
    await sendSignInCode(context, { ...input, sourceAddress });
    return {};
  },
};

/** Returns a custom token without the `pinVerified` claim: it gives access to no private data. */
export const verifyCode = {
  access: 'public',
  schema: z.object({ ...NUMBER_FIELDS, code: z.string().regex(/^\d{6}$/, 'INVALID_CODE') }),

  async handle(context, { input }) {
    await consumeSignInCode(context, input.msisdn, input.code);
    const user = await getOrCreateUser(context, input);
    const [token, pinRecord] = await Promise.all([
      context.auth.createCustomToken(user.id),
      getRecord(context.db, `pins/${user.id}`),
    ]);
    return { token, hasPin: pinRecord !== null };
  },
};
