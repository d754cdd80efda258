import { z } from 'zod';

import { getRecord } from '../runtime/documents.js';
import { languageSchema, msisdnSchema } from '../runtime/schemas.js';
import { getOrCreateUser } from './accounts.js';
import { toPinStatus } from './pin.js';
import { sendSecurityNotice } from './security-notices.js';
import { checkSmsCode, sendSmsCode, smsCodeSchema } from './sms-code.js';

const NUMBER_FIELDS = { msisdn: msisdnSchema, language: languageSchema.default('fr') };

export const requestCode = {
  access: 'public',
  schema: z.object(NUMBER_FIELDS),

  async handle(context, { input, sourceAddress }) {
    await sendSmsCode(context, 'signIn', { ...input, sourceAddress });
    return {};
  },
};

/** Returns a custom token without the `pinVerified` claim: it gives access to no private data. */
export const verifyCode = {
  access: 'public',
  schema: z.object({ ...NUMBER_FIELDS, code: smsCodeSchema }),

  async handle(context, { input }) {
    await checkSmsCode(context, 'signIn', input);
    const user = await getOrCreateUser(context, input);
    const [token, pinRecord] = await Promise.all([
      context.auth.createCustomToken(user.id),
      getRecord(context.db, `pins/${user.id}`),
    ]);
    if (pinRecord) await sendSecurityNotice(context, user.id, 'signIn');
    return { token, ...toPinStatus(pinRecord) };
  },
};
