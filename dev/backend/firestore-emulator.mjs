import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { ROOT_DIRECTORY } from './processes.mjs';

export const DENY_ALL_RULES = `rules_version = '2';
service cloud.firestore { match /databases/{database}/documents { match /{path=**} { allow read: if false; } } }`;

function readProjectFile(fileName) {
  return readFileSync(join(ROOT_DIRECTORY, fileName), 'utf8');
}

async function callEmulator(projectId, operation, options) {
  const origin = `http://${process.env.FIRESTORE_EMULATOR_HOST}`;
  const response = await fetch(`${origin}/emulator/v1/projects/${projectId}:${operation}`, options);
  if (!response.ok) throw new Error(`${operation} failed: ${await response.text()}`);
  return response.json();
}

export async function uploadRules(projectId, content = readProjectFile('firestore.rules')) {
  const body = JSON.stringify({ rules: { files: [{ content }] } });
  await callEmulator(projectId, 'securityRules', { method: 'PUT', body });
}

function describeIndex(collectionName, fields) {
  const fieldTexts = fields
    .filter(({ fieldPath }) => fieldPath !== '__name__')
    .map(({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`);
  return `${collectionName}: ${fieldTexts.join(', ')}`;
}

/**
 * Returns the composite indexes that the project's queries have used so far and that
 * firestore.indexes.json lacks. The emulator reports them but does not enforce them.
 */
export async function listMissingIndexes(projectId) {
  const operation = `indexUsage?database=projects/${projectId}/databases/(default)`;
  const { reports = [] } = await callEmulator(projectId, operation);
  const declaredIndexes = JSON.parse(readProjectFile('firestore.indexes.json')).indexes.map(
    ({ collectionGroup, fields }) => describeIndex(collectionGroup, fields),
  );
  return reports
    .map(({ index }) => describeIndex(index.name.split('/').at(-3), index.fields))
    .filter((description) => !declaredIndexes.includes(description));
}
