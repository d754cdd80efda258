import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';

import { startEmulators } from '../dev/backend/emulators.mjs';
import { ROOT_DIRECTORY, runCommand, runScript, SetupError } from '../dev/backend/processes.mjs';
import { startBackend } from '../dev/backend/start-backend.mjs';

const JEST_PATH = 'node_modules/jest/bin/jest.js';
// Each worker also runs a backend, and shares the cores with the emulators.
const WORKER_COUNT = availableParallelism() > 2 ? 3 : 2;

function runNodeTests(suiteName) {
  const paths = readdirSync(`${ROOT_DIRECTORY}tests/${suiteName}`)
    .filter((fileName) => fileName.endsWith('.test.mjs'))
    .map((fileName) => `tests/${suiteName}/${fileName}`);
  return runCommand(process.execPath, [
    '--test',
    '--test-reporter=spec',
    '--test-force-exit',
    `--test-concurrency=${WORKER_COUNT + 1}`,
    ...paths,
  ]);
}

/** The acceptance checks share one backend, whose functions run in the Functions emulator. */
async function runAcceptanceTests(functionsEmulator) {
  const backend = await startBackend({ functionsEmulator });
  await backend.actions.seedCatalog();
  const jestArguments = [JEST_PATH, 'tests/acceptance', '--runInBand', '--verbose'];
  const exitCode = await runCommand(process.execPath, jestArguments, {
    environment: { TAMA_CONSOLE_URL: backend.consoleUrl },
  });
  await backend.stop();
  return exitCode;
}

const SUITES = {
  domain: () => runNodeTests('domain'),
  rules: () => runNodeTests('rules'),
  functions: () => runNodeTests('functions'),
  app: () => runCommand(process.execPath, [JEST_PATH, 'tests/app', `--maxWorkers=${WORKER_COUNT}`]),
  acceptance: runAcceptanceTests,
};

await runScript(async (addCleanup) => {
  const suiteNames = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(SUITES);
  const unknownName = suiteNames.find((name) => !(name in SUITES));
  if (unknownName)
    throw new SetupError(`Suite "${unknownName}" is not one of ${Object.keys(SUITES).join(', ')}.`);

  const hasFunctions = suiteNames.includes('acceptance');
  const emulators = await startEmulators(addCleanup, { hasFunctions });
  const failedSuites = [];
  for (const name of suiteNames) {
    if ((await SUITES[name](emulators)) !== 0) failedSuites.push(name);
  }
  console.log(
    failedSuites.length > 0 ? `Failed suites: ${failedSuites.join(', ')}` : 'All suites passed.',
  );
  return failedSuites.length > 0 ? 1 : 0;
});
