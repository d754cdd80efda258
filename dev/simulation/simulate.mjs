// Usage: npm run simulate -- [--seed N] [--operations M] [--concurrency C]
// Exits with 1 on a violation and 2 on a usage error.
import { parseArgs } from 'node:util';

import { ensureEmulators } from '../backend/emulators.mjs';
import { runCommand, runScript } from '../backend/processes.mjs';
import { startBackend } from '../backend/start-backend.mjs';
import { checkSimulation } from './model/check-simulation.mjs';
import { runSimulation } from './run-simulation.mjs';

// Each injected hang lasts this long.
const GATEWAY_TIMEOUT_MS = 1000;
// The Firestore emulator's heap grows with each commit, and reached 6 GB at 8,500 operations.
const MAX_ROUND_OPERATIONS = 2500;
const PROGRESS_INTERVAL = 500;
const MAX_PRINTED_VIOLATIONS = 50;

const { values } = parseArgs({
  options: {
    seed: { type: 'string', default: '1' },
    operations: { type: 'string', default: '1000' },
    concurrency: { type: 'string', default: '12' },
  },
});
if (!Object.values(values).every((value) => /^[1-9]\d*$/.test(value))) {
  console.error('--seed, --operations and --concurrency must be positive integers.');
  process.exit(2);
}
const seed = Number(values.seed);
const operationCount = Number(values.operations);
const concurrency = Number(values.concurrency);

function printCounts(title, counts) {
  console.log(`\n${title}`);
  for (const [name, count] of Object.entries(counts).sort(([, left], [, right]) => right - left)) {
    console.log(`${String(count).padStart(7)}  ${name}`);
  }
}

function printReport({ counts }, { stateCounts, violations }) {
  printCounts('Operations', counts.operations);
  printCounts('Faults', counts.faults);
  printCounts('Crashes (last step | step that never ran)', counts.crashPoints);
  printCounts('Refusals', counts.refusals);
  console.log('\nPayments by kind and final state');
  console.table(stateCounts);
  for (const { code, operationIndex, message } of violations.slice(0, MAX_PRINTED_VIOLATIONS)) {
    console.log(`${code} seed ${seed} operation ${operationIndex ?? 'unknown'}: ${message}`);
  }
}

async function runRound(addCleanup) {
  await ensureEmulators(addCleanup);
  const backend = await startBackend({ gatewayTimeoutMs: GATEWAY_TIMEOUT_MS });
  addCleanup(() => backend.stop());

  const startedAt = Date.now();
  const getElapsedSeconds = () => Math.round((Date.now() - startedAt) / 1000);
  function onProgress(count) {
    if (count % PROGRESS_INTERVAL === 0)
      console.log(`${count} operations, ${getElapsedSeconds()} s`);
  }
  const simulation = await runSimulation(backend, {
    seed,
    operationCount,
    concurrency,
    onProgress,
  });
  const report = await checkSimulation(simulation);
  printReport(simulation, report);

  const violationCount = report.violations.length;
  console.log(
    `Seed ${seed}: ${operationCount} operations by ${simulation.users.length} users in ` +
      `${getElapsedSeconds()} s, ${violationCount} violations`,
  );
  return violationCount > 0 ? 1 : 0;
}

/** Splits a long run into rounds with consecutive seeds, each in its own process and emulators. */
async function runRounds() {
  const roundCount = Math.ceil(operationCount / MAX_ROUND_OPERATIONS);
  for (let index = 0; index < roundCount; index += 1) {
    const remainingCount = operationCount - index * MAX_ROUND_OPERATIONS;
    const exitCode = await runCommand(process.execPath, [
      process.argv[1],
      `--seed=${seed + index}`,
      `--operations=${Math.min(remainingCount, MAX_ROUND_OPERATIONS)}`,
      `--concurrency=${concurrency}`,
    ]);
    if (exitCode !== 0) return exitCode;
  }
  console.log(`${operationCount} operations in ${roundCount} rounds, 0 violations`);
  return 0;
}

await runScript(operationCount > MAX_ROUND_OPERATIONS ? runRounds : runRound);
