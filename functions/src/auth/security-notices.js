import { setTimeout as delay } from 'node:timers/promises';

import { SECOND_MS } from '../domain/time.js';
import { getRecord } from '../runtime/documents.js';

// The app abandons a sign-in after 15 s, and each SMTP step can take 10 s.
const NOTICE_TIMEOUT_MS = 3 * SECOND_MS;

// Each text fits one SMS: at most 160 characters of the GSM 7-bit alphabet.
const NOTICE_TEXTS = {
  signIn: {
    fr: "Tama : nouvelle connexion à votre compte. Si ce n'est pas vous, contactez l'assistance sans attendre.",
    en: 'Tama: new sign-in to your account. If this was not you, contact support right away.',
  },
  pinChanged: {
    fr: "Tama : votre code secret a été modifié. Si ce n'est pas vous, contactez l'assistance sans attendre.",
    en: 'Tama: your PIN was changed. If this was not you, contact support right away.',
  },
  resetRequested: {
    fr: "Tama : votre nouveau code secret sera actif dans 24 h. Si ce n'est pas vous, annulez dans Tama avec votre code actuel ou contactez l'assistance.",
    en: 'Tama: your new PIN takes effect in 24 hours. If this was not you, cancel in Tama with your current PIN or contact support.',
  },
  resetCancelled: {
    fr: 'Tama : la réinitialisation de votre code secret est annulée, car votre code actuel a été saisi.',
    en: 'Tama: your PIN reset is cancelled because your current PIN was entered.',
  },
  resetCompleted: {
    fr: "Tama : votre nouveau code secret est actif. Reconnectez-vous pour l'utiliser.",
    en: 'Tama: your new PIN is now active. Sign in again to use it.',
  },
};

async function deliverNotice({ db, gateways, logger }, userId, noticeType) {
  try {
    const { msisdn, language } = await getRecord(db, `users/${userId}`);
    await gateways.sms.sendSms(msisdn, NOTICE_TEXTS[noticeType][language]);
  } catch (error) {
    logger.warn(`${noticeType} notice was not delivered to user ${userId}`, error);
  }
}

/** Sends a notice in the user's language. It never throws and waits at most NOTICE_TIMEOUT_MS. */
export async function sendSecurityNotice(context, userId, noticeType) {
  await Promise.race([
    deliverNotice(context, userId, noticeType),
    delay(NOTICE_TIMEOUT_MS, undefined, { ref: false }),
  ]);
}
