import nodemailer from 'nodemailer';

import { createUnavailableError } from './http-client.js';

const SMTP_TIMEOUT_MS = 10_000;

/** Creates the client of the operator's mail-to-SMS gateway: mail to `<digits>@<domain>` is an SMS. */
export function createSmsGateway({ sms }) {
  const transport = nodemailer.createTransport({
    url: sms.smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async sendSms(msisdn, text) {
      try {
        await transport.sendMail({ from: sms.from, to: `${msisdn.slice(1)}@${sms.domain}`, text });
      } catch (error) {
        // The SMTP error message can quote the recipient, so only its code is kept.
        throw createUnavailableError('sms', `delivery failed with ${error.code}`);
      }
    },
  };
}
