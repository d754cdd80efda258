import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { before, describe, test } from 'node:test';
import { parseEnv } from 'node:util';

import createAppConfig from '../../app.config.js';
import { EXPO_CLI_PATH, ROOT_DIRECTORY } from '../../dev/backend/processes.mjs';

const EXAMPLE_SETTINGS = parseEnv(readFileSync(`${ROOT_DIRECTORY}.env.example`, 'utf8'));
const STATIC_CONFIG = JSON.parse(readFileSync(`${ROOT_DIRECTORY}app.json`, 'utf8')).expo;

function createConfigWith(changes) {
  Object.assign(process.env, EXAMPLE_SETTINGS, changes);
  return createAppConfig({ config: STATIC_CONFIG });
}

test('the example settings give the values that the app reads', () => {
  assert.deepEqual(createConfigWith({}).extra, {
    appVersion: STATIC_CONFIG.version,
    eas: { projectId: '00000000-0000-4000-8000-000000000000' },
    firebase: { apiKey: 'example-api-key', projectId: 'example-project' },
    functionsRegion: 'europe-west1',
    passUssdCode: '#100#',
    sentry: { dsn: 'https://examplekey@sentry.example/1', environment: 'development' },
    supportPhoneNumber: '0700000000',
    supportUrl: 'https://chat.example/tama-assistance',
  });
});

for (const name of Object.keys(EXAMPLE_SETTINGS)) {
  test(`a missing ${name} is named`, () => {
    assert.throws(() => createConfigWith({ [name]: '' }), {
      message: `Invalid settings: ${name} is missing`,
    });
  });
}

for (const name of ['SENTRY_DSN', 'TAMA_REGION', 'TAMA_SUPPORT_URL']) {
  test(`an address without TLS in ${name} is named`, () => {
    assert.throws(() => createConfigWith({ [name]: 'http://host.example' }), {
      message: new RegExp(`^Invalid settings: ${name} must be `),
    });
  });
}

describe('the native configuration', () => {
  let manifest;
  let infoPlist;

  before(() => {
    const output = execFileSync(
      process.execPath,
      [EXPO_CLI_PATH, 'config', '--type', 'introspect', '--json'],
      {
        cwd: ROOT_DIRECTORY,
        env: { ...process.env, ...EXAMPLE_SETTINGS, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
      },
    );
    const { android, ios } = JSON.parse(output)._internal.modResults;
    manifest = android.manifest.manifest;
    infoPlist = ios.infoPlist;
  });

  test('requests only the Android permissions that the app uses', () => {
    const names = manifest['uses-permission']
      .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
      .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''));

    assert.deepEqual(names.sort(), [
      'ACCESS_COARSE_LOCATION',
      'CAMERA',
      'INTERNET',
      'READ_CONTACTS',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
    ]);
  });

  test('turns Android backups off', () => {
    assert.equal(manifest.application[0].$['android:allowBackup'], 'false');
  });

  for (const language of ['fr', 'en']) {
    test(`has a text in ${language} for each iOS permission`, () => {
      const keys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

      assert.deepEqual(keys.sort(), Object.keys(STATIC_CONFIG.locales[language].ios));
    });
  }
});
