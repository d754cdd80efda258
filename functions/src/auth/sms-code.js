import { randomInt } from 'node:crypto';

import { z } from 'zod';

import { RequestError } from '../domain/request-error.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../domain/time.js';
import { updateAtomically } from '../runtime/documents.js';
import { computeHmac, isSameSecret } from '../runtime/hashes.js';
import { consumeRateLimit } from '../runtime/rate-limit.js';

const CODE_LIFETIME_MS = 5 * MINUTE_MS;
const MAX_CODE_ATTEMPTS = 3;
const NUMBER_AND_SOURCE_LIMIT = { name: 'code-source', maxCount: 5, windowMs: HOUR_MS };
const NUMBER_LIMIT = { name: 'code-number', maxCount: 20, windowMs: DAY_MS };

// By purpose. A number has one code and one pair of rate limits for each purpose.
const CODE_MESSAGES = {
  signIn: {
    fr: (code) => `${code} est votre code Tama. Valable 5 minutes. Ne le donnez à personne.`,
    en: (code) => `${code} is your Tama code. Valid for 5 minutes. Do not share it with anyone.`,
  },
  pinReset: {
    fr: (code) =>
      `${code} est votre code pour réinitialiser votre code secret Tama. Valable 5 minutes. Ne le donnez à personne.`,
    en: (code) =>
      `${code} is your code to reset your Tama PIN. Valid for 5 minutes. Do not share it with anyone.`,
  },
};

export const smsCodeSchema = z.string().regex(/^\d{6}$/, 'INVALID_CODE');

function getCodeReference({ db, settings }, purpose, msisdn) {
  return db.doc(`signInCodes/${computeHmac(settings.hashSecret, `${purpose}:${msisdn}`)}`);
}

function computeCodeHash({ settings }, msisdn, code) {
  return computeHmac(settings.hashSecret, `${msisdn}:${code}`);
}

function createInvalidCodeError() {
  return new RequestError('INVALID_CODE', 'code is incorrect, expired or out of attempts');
}

/** Replaces the code of `msisdn` for `purpose` and sends it by SMS. Only its hash is stored. */
export async function sendSmsCode(context, purpose, { msisdn, language, sourceAddress }) {
  await consumeRateLimit(context, NUMBER_AND_SOURCE_LIMIT, `${purpose}:${msisdn}:${sourceAddress}`);
  await consumeRateLimit(context, NUMBER_LIMIT, `${purpose}:${msisdn}`);

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const expiresAt = context.clock.now() + CODE_LIFETIME_MS;
  await getCodeReference(context, purpose, msisdn).set({
    hash: computeCodeHash(context, msisdn, code),
    remainingAttempts: MAX_CODE_ATTEMPTS,
    expiresAt,
    deleteAt: new Date(expiresAt),
  });
  await context.gateways.sms.sendSms(msisdn, CODE_MESSAGES[purpose][language](code));
}

/**
 * Checks `code`, or throws INVALID_CODE. A correct code is consumed unless `consumesCode` is false.
 * Each check writes, for the reason given in checkPinAttempt.
 */
export async function checkSmsCode(context, purpose, { msisdn, code, consumesCode = true }) {
  let isCorrect;
  await updateAtomically(getCodeReference(context, purpose, msisdn), (codeRecord) => {
    const isUsable =
      codeRecord?.remainingAttempts > 0 && context.clock.now() < codeRecord.expiresAt;
    if (!isUsable) throw createInvalidCodeError();
    isCorrect = isSameSecret(computeCodeHash(context, msisdn, code), codeRecord.hash);
    if (!isCorrect) return { remainingAttempts: codeRecord.remainingAttempts - 1 };
    return { remainingAttempts: consumesCode ? 0 : codeRecord.remainingAttempts };
  });
  if (!isCorrect) throw createInvalidCodeError();
}
