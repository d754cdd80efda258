import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { findFreePorts, LOOPBACK_HOST } from './ports.mjs';
import { assertInstalled, ROOT_DIRECTORY, SetupError } from './processes.mjs';
import { PROJECT_ID } from './settings.mjs';

const PUBLIC_EMULATORS = ['auth', 'firestore', 'functions'];
const INTERNAL_EMULATORS = ['hub', 'logging', 'eventarc', 'tasks'];
const READY_MESSAGE = 'All emulators ready';

// The CLI reads hosts and ports only from a configuration file in the directory that holds the rules.
function writeConfiguration(host, ports) {
  const emulators = { ui: { enabled: false }, singleProjectMode: false };
  for (const name of PUBLIC_EMULATORS) emulators[name] = { host, port: ports[name] };
  for (const name of INTERNAL_EMULATORS) {
    emulators[name] = { host: LOOPBACK_HOST, port: ports[name] };
  }
  emulators.firestore.websocketPort = ports.websocket;

  const configuration = {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'dev/functions' },
    emulators,
  };
  const configurationPath = join(ROOT_DIRECTORY, `firebase.emulators-${process.pid}.json`);
  writeFileSync(configurationPath, JSON.stringify(configuration));
  return configurationPath;
}

function waitUntilReady(child) {
  let output = '';
  return new Promise((resolve, reject) => {
    function appendOutput(chunk) {
      output = (output + chunk).slice(-4000);
      if (output.includes(READY_MESSAGE)) resolve();
    }
    child.stdout.on('data', appendOutput);
    child.stderr.on('data', appendOutput);
    child.on('exit', () => reject(new SetupError(`The Firebase emulators exited:\n${output}`)));
  });
}

/**
 * Starts the Auth and Firestore emulators, and the Functions emulator if `hasFunctions` is true, and
 * points this process and its children at them. Ports missing from `fixedPorts` are free ones.
 */
export async function startEmulators(
  addCleanup,
  { hasFunctions = false, host = LOOPBACK_HOST, fixedPorts = {} } = {},
) {
  assertInstalled('java', '-version', 'install Java 17 or later');
  assertInstalled('firebase', '--version', 'run "npm install --global firebase-tools@14"');

  const freePorts = await findFreePorts([...PUBLIC_EMULATORS, ...INTERNAL_EMULATORS, 'websocket']);
  const ports = { ...freePorts, ...fixedPorts };
  const configurationPath = writeConfiguration(host, ports);
  const stateDirectory = mkdtempSync(join(tmpdir(), 'tama-'));
  const only = hasFunctions ? 'auth,firestore,functions' : 'auth,firestore';
  const child = spawn(
    'firebase',
    ['emulators:start', '--only', only, '--project', PROJECT_ID, '--config', configurationPath],
    {
      cwd: ROOT_DIRECTORY,
      // Its own process group receives one SIGINT, from the cleanup; a second one would orphan Java.
      detached: true,
      stdio: ['ignore', 'pipe', 'pipe'],
      env: {
        ...process.env,
        // The CLI keeps one hub locator file a project in TMPDIR, which concurrent runs would share.
        TMPDIR: stateDirectory,
        METADATA_SERVER_DETECTION: 'none',
        FUNCTIONS_DISCOVERY_TIMEOUT: '60',
        TAMA_STATE_DIRECTORY: stateDirectory,
      },
    },
  );
  const exit = once(child, 'exit');
  addCleanup(async () => {
    child.kill('SIGINT');
    await exit;
    rmSync(configurationPath);
    rmSync(stateDirectory, { recursive: true });
  });
  await waitUntilReady(child);

  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.auth}`;
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.firestore}`;
  return { functionsPort: ports.functions, stateDirectory };
}

/** Starts the Auth and Firestore emulators unless the environment already points at running ones. */
export async function ensureEmulators(addCleanup) {
  if (!process.env.FIRESTORE_EMULATOR_HOST) await startEmulators(addCleanup);
}
