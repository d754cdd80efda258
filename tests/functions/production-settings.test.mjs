import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createDevSettings } from '../../dev/backend/settings.mjs';
import { createSettings } from '../../functions/src/settings.js';
import { VALID_SETTING_VALUES } from '../support/production-settings.mjs';

const REQUIRED_NAMES = Object.keys(VALID_SETTING_VALUES).filter((name) => name !== 'TAMA_REGION');

function createSettingsWith(changes) {
  return createSettings({ ...VALID_SETTING_VALUES, ...changes });
}

function listKeyPaths(settings) {
  return Object.entries(settings)
    .flatMap(([key, value]) =>
      typeof value === 'object' ? listKeyPaths(value).map((path) => `${key}.${path}`) : key,
    )
    .sort();
}

test('production settings have the keys of the dev settings', () => {
  assert.deepEqual(listKeyPaths(createSettingsWith({})), listKeyPaths(createDevSettings({})));
});

for (const name of REQUIRED_NAMES) {
  test(`a missing ${name} is named`, () => {
    assert.throws(() => createSettingsWith({ [name]: '' }), {
      message: `Invalid settings: ${name} is missing`,
    });
  });
}

for (const [name, value] of [
  ['CALLBACK_BASE_URL', 'http://functions.example'],
  ['MONEY_BASE_URL', 'http://money.example'],
  ['MONEY_BASE_URL', 'money.example'],
  ['MONEY_BASE_URL', 'https://money.example/'],
  ['OPERATOR_BASE_URL', 'http://operator.example'],
  ['CHECKOUT_BASE_URL', 'http://checkout.example'],
  ['SMS_SMTP_URL', 'smtp://smtp.example:587'],
  ['SMS_SMTP_URL', 'smtp://smtp.example?requireTLS=true&ignoreTLS=true'],
  ['SMS_SMTP_URL', 'smtps://smtp.example?tls.rejectUnauthorized=false'],
  ['HASH_SECRET', 'short'],
]) {
  test(`${name}=${value} is refused by name`, () => {
    assert.throws(() => createSettingsWith({ [name]: value }), new RegExp(`${name} must`));
  });
}

test('SMTP with mandatory STARTTLS is accepted', () => {
  const { sms } = createSettingsWith({ SMS_SMTP_URL: 'smtp://smtp.example:587?requireTLS=true' });

  assert.equal(sms.smtpUrl, 'smtp://smtp.example:587?requireTLS=true');
});

test('one error names each invalid setting and quotes no value', () => {
  assert.throws(() => createSettingsWith({ SMS_DOMAIN: '', HASH_SECRET: 'private' }), {
    message:
      'Invalid settings: SMS_DOMAIN is missing; HASH_SECRET must have at least 32 characters',
  });
});
