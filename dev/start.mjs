import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import { formatMobileNumber } from '@tama/functions/domain/mobile-number';

import { startEmulators } from './backend/emulators.mjs';
import { FEATURES } from './backend/features/index.mjs';
import { isPortFree, LOOPBACK_HOST } from './backend/ports.mjs';
import { EXPO_CLI_PATH, ROOT_DIRECTORY, runScript, SetupError } from './backend/processes.mjs';
import { UNREGISTERED_MSISDN } from './backend/simulator/sim-registry.mjs';
import { startBackend } from './backend/start-backend.mjs';
import { TEST_LOGINS, TEST_PIN } from './backend/test-logins.mjs';

const PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  pages: 4401,
  console: 4402,
  expo: 8081,
};
const TICK_INTERVAL_MS = 5000;

function findLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

async function assertPortsFree(listenHost) {
  for (const [name, port] of Object.entries(PORTS)) {
    if (!(await isPortFree(port, listenHost))) {
      throw new SetupError(`Port ${port} (${name}) is busy: stop the program that uses it.`);
    }
  }
}

function printLogins(consoleUrl) {
  console.log(`\nTest logins. The PIN is ${TEST_PIN}, and each SMS code is printed here.`);
  for (const { msisdn, name, note } of Object.values(TEST_LOGINS)) {
    console.log(`  ${formatMobileNumber(msisdn)}  ${name.padEnd(14)} ${note}`);
  }
  console.log(`  ${formatMobileNumber(UNREGISTERED_MSISDN)}  new user with an unregistered SIM`);
  console.log(`Any other mobile number is a new user.\nDev console: ${consoleUrl}\n`);
}

/** Stands in for Cloud Scheduler and for the partners' own activity, until `signal` aborts. */
async function runTicks(backend, signal) {
  while (await sleep(TICK_INTERVAL_MS, true, { signal }).catch(() => false)) {
    try {
      await backend.actions.runJobs();
      for (const feature of FEATURES) await feature.tick?.(backend);
    } catch (error) {
      if (!signal.aborted) console.error(error);
    }
  }
}

await runScript(async (addCleanup) => {
  const { values } = parseArgs({
    options: {
      localhost: { type: 'boolean' },
      'fake-billing': { type: 'boolean', default: false },
    },
  });
  const lanAddress = values.localhost ? undefined : findLanAddress();
  const listenHost = lanAddress ? '0.0.0.0' : LOOPBACK_HOST;
  await assertPortsFree(listenHost);

  console.log('Starting the Firebase emulators…');
  const { auth, firestore, functions } = PORTS;
  const functionsEmulator = await startEmulators(addCleanup, {
    hasFunctions: true,
    host: listenHost,
    fixedPorts: { auth, firestore, functions },
  });
  const backend = await startBackend({
    functionsEmulator,
    consolePort: PORTS.console,
    publicAddress: { listenHost, host: lanAddress ?? LOOPBACK_HOST, port: PORTS.pages },
    onSms: ({ msisdn, text }) => console.log(`SMS to ${formatMobileNumber(msisdn)}: ${text}`),
  });
  addCleanup(backend.stop);
  await backend.actions.seedAll();
  printLogins(backend.consoleUrl);

  const ticks = new AbortController();
  addCleanup(() => ticks.abort());
  runTicks(backend, ticks.signal);

  const hostOption = lanAddress ? '--lan' : '--localhost';
  const expo = spawn(
    process.execPath,
    [EXPO_CLI_PATH, 'start', 'dev', '--go', hostOption, '--port', PORTS.expo],
    {
      cwd: ROOT_DIRECTORY,
      stdio: 'inherit',
      env: {
        ...process.env,
        TAMA_CONNECTION: JSON.stringify(backend.connection),
        TAMA_FAKE_BILLING: String(values['fake-billing']),
      },
    },
  );
  addCleanup(() => expo.kill());
  const [exitCode] = await once(expo, 'exit');
  return exitCode;
});
