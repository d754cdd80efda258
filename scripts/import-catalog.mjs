import { readFileSync } from 'node:fs';

import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { CatalogError } from '../functions/src/catalog/catalog-error.js';
import { importCatalog } from '../functions/src/catalog/import-catalog.js';
import { parseCommandLine } from './command-line.mjs';

const USAGE = 'Usage: GOOGLE_CLOUD_PROJECT=<project id> npm run catalog:import -- FILE [--dry-run]';

function readCatalogFile(filePath) {
  const bytes = readFileSync(filePath);
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (error) {
    const message = `expected a JSON file saved as UTF-8: ${error.message}`;
    throw new CatalogError([{ location: filePath, message }]);
  }
}

async function main() {
  const { positionals, isDryRun } = parseCommandLine();
  const projectId = process.env.GOOGLE_CLOUD_PROJECT;
  const emulatorHost = process.env.FIRESTORE_EMULATOR_HOST;
  if (positionals.length !== 1 || !projectId) throw new Error(USAGE);

  const catalog = readCatalogFile(positionals[0]);
  console.log(`Project: ${projectId}${emulatorHost ? ` (emulator at ${emulatorHost})` : ''}`);

  const db = getFirestore(initializeApp({ projectId }));
  const recordCounts = await importCatalog({ db }, catalog, { isDryRun, requiresTls: true });
  for (const [name, count] of Object.entries(recordCounts)) console.log(`${name}: ${count}`);
  console.log(isDryRun ? 'Dry run: the file is valid. Nothing was written.' : 'Import complete.');
}

try {
  await main();
} catch (error) {
  console.error(error.message);
  if (error instanceof CatalogError) console.error('Nothing was written.');
  process.exitCode = 1;
}
