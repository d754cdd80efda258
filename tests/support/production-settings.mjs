import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { API_KEY } from '../../dev/backend/settings.mjs';

const EXAMPLE_PATH = new URL('../../functions/.env.example', import.meta.url);
const HMAC_KEY = 'k'.repeat(32);

/** A valid value for each production setting: functions/.env.example and the secrets. */
export const VALID_SETTING_VALUES = {
  ...parseEnv(readFileSync(EXAMPLE_PATH, 'utf8')),
  HASH_SECRET: HMAC_KEY,
  SMS_SMTP_URL: 'smtps://tama:password@smtp.operator.example',
  MONEY_API_KEY: API_KEY,
  OPERATOR_API_KEY: API_KEY,
  CHECKOUT_API_KEY: API_KEY,
  MONEY_SIGNING_SECRET: HMAC_KEY,
  OPERATOR_SIGNING_SECRET: HMAC_KEY,
  CHECKOUT_SIGNING_SECRET: HMAC_KEY,
  TICKETING_SIGNING_SECRET: HMAC_KEY,
  SCORES_SIGNING_SECRET: HMAC_KEY,
  FULFILLMENT_SIGNING_SECRET: HMAC_KEY,
};
