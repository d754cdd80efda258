import { defineSecret, defineString } from 'firebase-functions/params';

import { PIN_HASH_COST } from './auth/pin-hash.js';
import { SECOND_MS } from './domain/time.js';

const GATEWAY_TIMEOUT_MS = 15 * SECOND_MS;
const MIN_KEY_LENGTH = 32;

// A format is `{ requirement, accepts(value) }`. `requirement` completes an error message.
const NON_EMPTY = { requirement: 'must not be blank', accepts: (value) => value.trim() !== '' };
const HMAC_KEY = {
  requirement: `must have at least ${MIN_KEY_LENGTH} characters`,
  accepts: (value) => value.length >= MIN_KEY_LENGTH,
};
const HTTPS_URL = {
  requirement: 'must be an https:// URL without a trailing slash',
  accepts: (value) => URL.parse(value)?.protocol === 'https:' && !value.endsWith('/'),
};
// Nodemailer reads transport options from the query, where other options can disable TLS checks.
const SMTP_TLS_URL = {
  requirement: 'must be smtps://host with no query, or smtp://host?requireTLS=true',
  accepts(value) {
    const url = URL.parse(value);
    if (url?.protocol === 'smtps:') return url.search === '';
    return url?.protocol === 'smtp:' && url.search === '?requireTLS=true';
  },
};

const STRING_FORMATS = {
  CALLBACK_BASE_URL: HTTPS_URL,
  SMS_FROM_ADDRESS: NON_EMPTY,
  SMS_DOMAIN: NON_EMPTY,
  MONEY_BASE_URL: HTTPS_URL,
  OPERATOR_BASE_URL: HTTPS_URL,
  CHECKOUT_BASE_URL: HTTPS_URL,
};
const SECRET_FORMATS = {
  HASH_SECRET: HMAC_KEY,
  SMS_SMTP_URL: SMTP_TLS_URL,
  MONEY_API_KEY: NON_EMPTY,
  OPERATOR_API_KEY: NON_EMPTY,
  CHECKOUT_API_KEY: NON_EMPTY,
  MONEY_SIGNING_SECRET: HMAC_KEY,
  OPERATOR_SIGNING_SECRET: HMAC_KEY,
  CHECKOUT_SIGNING_SECRET: HMAC_KEY,
  TICKETING_SIGNING_SECRET: HMAC_KEY,
  SCORES_SIGNING_SECRET: HMAC_KEY,
  FULFILLMENT_SIGNING_SECRET: HMAC_KEY,
};

const stringParams = Object.keys(STRING_FORMATS).map((name) => defineString(name));
export const secretParams = Object.keys(SECRET_FORMATS).map((name) => defineSecret(name));
export const regionParam = defineString('TAMA_REGION', { default: 'europe-west1' });

// The message names settings and never quotes a value, because a value can be a secret.
function assertValidValues(values) {
  const problems = [];
  for (const [name, format] of Object.entries({ ...STRING_FORMATS, ...SECRET_FORMATS })) {
    if (!values[name]) problems.push(`${name} is missing`);
    else if (!format.accepts(values[name])) problems.push(`${name} ${format.requirement}`);
  }
  if (problems.length > 0) throw new Error(`Invalid settings: ${problems.join('; ')}`);
}

/** Returns `context.settings` for `values` by setting name, or throws and names each invalid one. */
export function createSettings(values) {
  assertValidValues(values);
  return {
    hashSecret: values.HASH_SECRET,
    pinHashCost: PIN_HASH_COST,
    functionsBaseUrl: values.CALLBACK_BASE_URL,
    gatewayTimeoutMs: GATEWAY_TIMEOUT_MS,
    sms: { smtpUrl: values.SMS_SMTP_URL, from: values.SMS_FROM_ADDRESS, domain: values.SMS_DOMAIN },
    money: { baseUrl: values.MONEY_BASE_URL, apiKey: values.MONEY_API_KEY },
    operator: { baseUrl: values.OPERATOR_BASE_URL, apiKey: values.OPERATOR_API_KEY },
    checkout: { baseUrl: values.CHECKOUT_BASE_URL, apiKey: values.CHECKOUT_API_KEY },
    partnerSecrets: {
      money: values.MONEY_SIGNING_SECRET,
      operator: values.OPERATOR_SIGNING_SECRET,
      checkout: values.CHECKOUT_SIGNING_SECRET,
      ticketing: values.TICKETING_SIGNING_SECRET,
      scores: values.SCORES_SIGNING_SECRET,
      fulfillment: values.FULFILLMENT_SIGNING_SECRET,
    },
  };
}

/** Reads the deployed parameters. They have values only during an invocation. */
export function loadSettings() {
  const params = [...stringParams, ...secretParams];
  return createSettings(Object.fromEntries(params.map((param) => [param.name, param.value()])));
}
