import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';

import { startEmulators } from '../dev/backend/emulators.mjs';
import { ROOT_DIRECTORY, runCommand, runScript, SetupError } from '../dev/backend/processes.mjs';
import { startBackend } from '../dev/backend/start-backend.mjs';
import { startBackendFactory } from '../tests/support/backend-factory.mjs';

const JEST_PATH = 'node_modules/jest/bin/jest.js';
// A worker often waits for the emulators, so one more than the cores keeps them busy.
const WORKER_COUNT = Math.min(availableParallelism() + 1, 4);

function runNodeTests(paths) {
  const options = [
    '--test-reporter=spec',
    '--test-force-exit',
    `--test-concurrency=${WORKER_COUNT}`,
  ];
  return runCommand(process.execPath, ['--test', ...options, ...paths]);
}

/** The acceptance checks share one backend, whose functions run in the Functions emulator. */
async function runAcceptanceTests(paths, functionsEmulator) {
  const backend = await startBackend({ functionsEmulator });
  await backend.actions.seedCatalog();
  const jestArguments = [JEST_PATH, '--runInBand', '--verbose', ...paths];
  const exitCode = await runCommand(process.execPath, jestArguments, {
    environment: { TAMA_CONSOLE_URL: backend.consoleUrl },
  });
  await backend.stop();
  return exitCode;
}

async function runAppTests(paths) {
  return runCommand(process.execPath, [JEST_PATH, `--maxWorkers=${WORKER_COUNT}`, ...paths], {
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

/** Returns the test files of `suiteName` whose path below tests/ starts with one of `prefixes`. */
function listTestFiles(suiteName, prefixes) {
  return readdirSync(`${ROOT_DIRECTORY}tests/${suiteName}`)
    .filter((fileName) => fileName.includes('.test.'))
    .map((fileName) => `tests/${suiteName}/${fileName}`)
    .filter((path) => prefixes.some((prefix) => path.startsWith(`tests/${prefix}`)));
}

await runScript(async (addCleanup) => {
  const prefixes = process.argv.length > 2 ? process.argv.slice(2) : [''];
  const listSuiteNames = (somePrefixes) =>
    Object.keys(SUITES).filter((name) => listTestFiles(name, somePrefixes).length > 0);
  const unknownPrefix = prefixes.find((prefix) => listSuiteNames([prefix]).length === 0);
  if (unknownPrefix) throw new SetupError(`No test file starts with tests/${unknownPrefix}.`);

  const suiteNames = listSuiteNames(prefixes);
  const hasFunctions = suiteNames.includes('acceptance');
  const emulators = await startEmulators(addCleanup, { hasFunctions });
  const failedSuites = [];
  for (const name of suiteNames) {
    const exitCode = await SUITES[name](listTestFiles(name, prefixes), emulators);
    if (exitCode !== 0) failedSuites.push(name);
  }
  console.log(
    failedSuites.length > 0 ? `Failed suites: ${failedSuites.join(', ')}` : 'All suites passed.',
  );
  return failedSuites.length > 0 ? 1 : 0;
});
