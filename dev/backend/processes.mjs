import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

export const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
export const EXPO_CLI_PATH = `${ROOT_DIRECTORY}node_modules/expo/bin/cli`;

/** A problem with the developer's machine. It is printed as one line, without a stack trace. */
export class SetupError extends Error {}

/** Throws a SetupError with `hint` if `command` cannot be run. */
export function assertInstalled(command, versionFlag, hint) {
  if (spawnSync(command, [versionFlag], { stdio: 'ignore' }).status !== 0) {
    throw new SetupError(`${command} was not found on PATH: ${hint}.`);
  }
}

/** Runs a command with inherited output, and resolves to its exit code. */
export async function runCommand(command, args, { environment, cwd = ROOT_DIRECTORY } = {}) {
  const child = spawn(command, args, {
    cwd,
    stdio: 'inherit',
    env: { ...process.env, ...environment },
  });
  const [exitCode] = await once(child, 'exit');
  return exitCode ?? 1;
}

/**
 * Runs `main(addCleanup)` and exits with the code that it returns. The functions passed to
 * `addCleanup` run in reverse order when `main` ends and on SIGINT, SIGTERM or SIGHUP.
 */
export async function runScript(main) {
  const cleanupFunctions = [];
  const interruption = new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve(130));
  });

  let exitCode = 1;
  try {
    exitCode = await Promise.race([
      main((cleanup) => cleanupFunctions.push(cleanup)),
      interruption,
    ]);
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
  }
  for (const cleanup of cleanupFunctions.reverse()) await cleanup();
  process.exit(exitCode ?? 0);
}
