import { randomInt } from 'node:crypto';

import { RequestError } from '../domain/request-error.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../domain/time.js';
import { updateAtomically } from '../runtime/documents.js';
import { computeHmac, isSameSecret } from '../runtime/hashes.js';
import { consumeRateLimit } from '../runtime/rate-limit.js';

const CODE_LIFETIME_MS = 5 * MINUTE_MS;
const MAX_CODE_ATTEMPTS = 3;
const NUMBER_AND_SOURCE_LIMIT = { name: 'code-source', maxCount: 5, windowMs: HOUR_MS };
const NUMBER_LIMIT = { name: 'code-number', maxCount: 20, windowMs: DAY_MS };

const CODE_MESSAGES = {
  fr: (code) => `${code} est votre code Tama. Valable 5 minutes. Ne le donnez à personne.`,
  en: (code) => `${code} is your Tama code. Valid for 5 minutes. Do not share it with anyone.`,
};

function getCodeReference({ db, settings }, msisdn) {
  return db.doc(`signInCodes/${computeHmac(settings.hashSecret, msisdn)}`);
}

function computeCodeHash({ settings }, msisdn, code) {
  return computeHmac(settings.hashSecret, `${msisdn}:${code}`);
}

function createInvalidCodeError() {
  return new RequestError('INVALID_CODE', 'code is incorrect, expired or out of attempts');
}

/** Replaces the code of `msisdn` with a new one and sends it by SMS. Only its hash is stored. */
export async function sendSignInCode(context, { msisdn, language, sourceAddress }) {
  await consumeRateLimit(context, NUMBER_AND_SOURCE_LIMIT, `${msisdn}:${sourceAddress}`);
  await consumeRateLimit(context, NUMBER_LIMIT, msisdn);

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const expiresAt = context.clock.now() + CODE_LIFETIME_MS;
  await getCodeReference(context, msisdn).set({
    hash: computeCodeHash(context, msisdn, code),
    remainingAttempts: MAX_CODE_ATTEMPTS,
    expiresAt,
    deleteAt: new Date(expiresAt),
  });
  await context.gateways.sms.sendSms(msisdn, CODE_MESSAGES[language](code));
}

/** Consumes `code`, or throws INVALID_CODE. Each check writes, for the reason given in checkPin. */
export async function consumeSignInCode(context, msisdn, code) {
  let isCorrect;
  await updateAtomically(getCodeReference(context, msisdn), (codeRecord) => {
    const isUsable =
      codeRecord?.remainingAttempts > 0 && context.clock.now() < codeRecord.expiresAt;
    if (!isUsable) throw createInvalidCodeError();
    isCorrect = isSameSecret(computeCodeHash(context, msisdn, code), codeRecord.hash);
    return { remainingAttempts: isCorrect ? 0 : codeRecord.remainingAttempts - 1 };
  });
  if (!isCorrect) throw createInvalidCodeError();
}
