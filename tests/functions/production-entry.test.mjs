import assert from 'node:assert/strict';
import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { after, test } from 'node:test';

import { getFirestore } from 'firebase-admin/firestore';

import { fundWallet } from '../../dev/backend/features/core/users.mjs';
import { LOOPBACK_HOST } from '../../dev/backend/ports.mjs';
import { PROJECT_ID } from '../../dev/backend/settings.mjs';
import { callables, endpoints, jobs } from '../../functions/src/features.js';
import { fetchIdToken } from '../support/accounts.mjs';
import { actions, context } from '../support/backend.mjs';
import { VALID_SETTING_VALUES } from '../support/production-settings.mjs';
import { createCertificate, startTlsProxy } from '../support/tls-proxy.mjs';

const PIN = '2580';

const certificateDirectory = mkdtempSync(join(tmpdir(), 'tama-tls-'));
const certificate = createCertificate(certificateDirectory);
const partnerProxy = await startTlsProxy(certificate, context.settings.money.baseUrl);
const smtpProxy = await startTlsProxy(certificate, context.settings.sms.smtpUrl);

after(() => {
  partnerProxy.server.close();
  smtpProxy.server.close();
  rmSync(certificateDirectory, { recursive: true });
});

/** Loads the production entry in a child process whose gateways are the TLS proxies. */
async function startProductionEntry(testContext, environment) {
  const child = fork(new URL('../support/production-host.mjs', import.meta.url), {
    stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
    env: {
      ...process.env,
      ...VALID_SETTING_VALUES,
      GCLOUD_PROJECT: PROJECT_ID,
      NODE_EXTRA_CA_CERTS: certificate.certificatePath,
      SMS_SMTP_URL: `smtps://${smtpProxy.host}`,
      MONEY_BASE_URL: `https://${partnerProxy.host}/money`,
      OPERATOR_BASE_URL: `https://${partnerProxy.host}/operator`,
      CHECKOUT_BASE_URL: `https://${partnerProxy.host}/checkout`,
      ...environment,
    },
  });
  testContext.after(() => child.kill());
  const errorLog = text(child.stderr);
  const [{ port, functionNames }] = await Promise.race([
    once(child, 'message'),
    errorLog.then((log) => assert.fail(`the production entry exited: ${log}`)),
  ]);

  return {
    functionNames,

    async callFunction(name, data, idToken) {
      const authorization = idToken && { Authorization: `Bearer ${idToken}` };
      const response = await fetch(`http://${LOOPBACK_HOST}:${port}/${name}`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json', ...authorization },
        body: JSON.stringify({ data }),
      });
      const { result, error } = await response.json();
      if (error) throw Object.assign(new Error(error.message), error.details);
      return result;
    },

    stopAndReadLog() {
      child.disconnect();
      return errorLog;
    },
  };
}

async function signUp({ callFunction }) {
  const msisdn = await actions.createMsisdn();
  await callFunction('requestCode', { msisdn });
  const code = await actions.getLatestSmsCode({ msisdn });
  const smsSession = await callFunction('verifyCode', { msisdn, code });
  const smsIdToken = await fetchIdToken(smsSession.token);
  const { token, user } = await callFunction('setPin', { pin: PIN }, smsIdToken);
  return { ...user, idToken: await fetchIdToken(token) };
}

test('the production entry completes a sign-in and a send over TLS', async (testContext) => {
  const entry = await startProductionEntry(testContext);
  const [sender, recipient] = await Promise.all([signUp(entry), signUp(entry)]);
  const db = getFirestore();
  await fundWallet({ context: { ...context, db } }, { userId: sender.id, amountXof: 5000 });

  const payment = { recipientMsisdn: recipient.msisdn, amountXof: 2000, expectedTotalXof: 2020 };
  const data = { ...payment, requestId: randomUUID(), pin: PIN };
  const { transaction } = await entry.callFunction('transfer', data, sender.idToken);

  const balance = await db.doc(`balances/${sender.id}`).get();
  assert.deepEqual([transaction.state, balance.get('walletXof')], ['succeeded', 2980]);
});

test('a gateway with an untrusted certificate is not used', async (testContext) => {
  const entry = await startProductionEntry(testContext, { NODE_EXTRA_CA_CERTS: undefined });

  const request = entry.callFunction('requestCode', { msisdn: await actions.createMsisdn() });

  await assert.rejects(request, { reason: 'PARTNER_UNAVAILABLE' });
});

test('the entry exports every function while its secrets are unset', async (testContext) => {
  const { functionNames } = await startProductionEntry(testContext, { HASH_SECRET: undefined });

  assert.deepEqual(functionNames, Object.keys({ ...callables, ...endpoints, ...jobs }));
});

test('a non-TLS setting fails the first invocation and is named in the log', async (testContext) => {
  const { baseUrl } = context.settings.money;
  const entry = await startProductionEntry(testContext, { MONEY_BASE_URL: baseUrl });

  await assert.rejects(entry.callFunction('getServerTime', {}), { message: 'INTERNAL' });

  assert.match(await entry.stopAndReadLog(), /MONEY_BASE_URL must be an https/);
});
