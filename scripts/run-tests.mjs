import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';

import { startEmulators } from '../dev/backend/emulators.mjs';
import { ROOT_DIRECTORY, runCommand, runScript, SetupError } from '../dev/backend/processes.mjs';
import { startBackend } from '../dev/backend/start-backend.mjs';
import { startBackendFactory } from '../tests/support/backend-factory.mjs';

const JEST_PATH = 'node_modules/jest/bin/jest.js';
// A worker often waits for the emulators, so one more than the cores keeps them busy.
const WORKER_COUNT = Math.min(availableParallelism() + 1, 4);

function getSuiteName(prefix) {
  return prefix.split('/')[1];
}

function listTestFiles(prefix) {
  const directory = `tests/${getSuiteName(prefix)}`;
  return readdirSync(`${ROOT_DIRECTORY}${directory}`)
    .map((fileName) => `${directory}/${fileName}`)
    .filter((path) => path.startsWith(prefix) && path.includes('.test.'));
}

function runNodeTests(prefixes) {
  const options = [
    '--test-reporter=spec',
    '--test-force-exit',
    `--test-concurrency=${WORKER_COUNT}`,
  ];
  return runCommand(process.execPath, ['--test', ...options, ...prefixes.flatMap(listTestFiles)]);
}

/** The acceptance checks share one backend, whose functions run in the Functions emulator. */
async function runAcceptanceTests(prefixes, functionsEmulator) {
  const backend = await startBackend({ functionsEmulator });
  await backend.actions.seedCatalog();
  const jestArguments = [JEST_PATH, '--runInBand', '--verbose', ...prefixes];
  const exitCode = await runCommand(process.execPath, jestArguments, {
    environment: { TAMA_CONSOLE_URL: backend.consoleUrl },
  });
  await backend.stop();
  return exitCode;
}

async function runAppTests(prefixes) {
  return runCommand(process.execPath, [JEST_PATH, `--maxWorkers=${WORKER_COUNT}`, ...prefixes], {
    environment: { TAMA_BACKEND_FACTORY_URL: await startBackendFactory() },
  });
}

// Acceptance fills Jest's transform cache, so that the app's workers do not each compile the same files.
const SUITES = {
  domain: runNodeTests,
  rules: runNodeTests,
  functions: runNodeTests,
  acceptance: runAcceptanceTests,
  app: runAppTests,
};

// An argument is a suite's name, or the start of a path below tests/ such as app/send.
await runScript(async (addCleanup) => {
  const selectors = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(SUITES);
  const prefixes = selectors.map((selector) => `tests/${selector}`);
  const unknownPrefix = prefixes.find(
    (prefix) => !(getSuiteName(prefix) in SUITES) || listTestFiles(prefix).length === 0,
  );
  if (unknownPrefix)
    throw new SetupError(`No suite has a test file that starts with ${unknownPrefix}.`);

  const selectPrefixes = (name) => prefixes.filter((prefix) => getSuiteName(prefix) === name);
  const suiteNames = Object.keys(SUITES).filter((name) => selectPrefixes(name).length > 0);
  const hasFunctions = suiteNames.includes('acceptance');
  const emulators = await startEmulators(addCleanup, { hasFunctions });
  const failedSuites = [];
  for (const name of suiteNames) {
    const exitCode = await SUITES[name](selectPrefixes(name), emulators);
    if (exitCode !== 0) failedSuites.push(name);
  }
  console.log(
    failedSuites.length > 0 ? `Failed suites: ${failedSuites.join(', ')}` : 'All suites passed.',
  );
  return failedSuites.length > 0 ? 1 : 0;
});
