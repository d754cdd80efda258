import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { RequestError } from '../../functions/src/domain/request-error.js';
import { paymentKinds } from '../../functions/src/features.js';
import { parseCommandLine } from '../command-line.mjs';

/** Returns `{ projectId, argument, isDryRun }`, or null for a usage error. */
function parseSupportOptions() {
  try {
    const { positionals, isDryRun } = parseCommandLine();
    const projectId = process.env.GOOGLE_CLOUD_PROJECT;
    if (!projectId || positionals.length !== 1) return null;
    return { projectId, argument: positionals[0], isDryRun };
  } catch (error) {
    console.error(error.message);
    return null;
  }
}

// Support commands call no partner, so the context has no settings and no gateways.
function createSupportContext(projectId) {
  const app = initializeApp({ projectId });
  const clock = { now: () => Date.now() };
  return { db: getFirestore(app), auth: getAuth(app), clock, logger: console, paymentKinds };
}

/**
 * Runs `execute(context, argument, isDryRun)` with Application Default Credentials and prints its
 * result. The exit code is 1 for a refusal and 2 for a usage error.
 */
export async function runSupportCommand({ argumentName, execute }) {
  const options = parseSupportOptions();
  if (!options) {
    console.error(`Usage: set GOOGLE_CLOUD_PROJECT, and pass [--dry-run] <${argumentName}>`);
    process.exitCode = 2;
    return;
  }

  const { projectId, argument, isDryRun } = options;
  try {
    const summary = await execute(createSupportContext(projectId), argument, isDryRun);
    console.log(JSON.stringify({ projectId, ...summary }, null, 2));
    console.log(isDryRun ? 'Dry run: nothing was written.' : 'Done.');
  } catch (error) {
    if (!(error instanceof RequestError)) throw error;
    console.error(`${error.reason}: ${error.message}`);
    process.exitCode = 1;
  }
}
