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

export async function fetchIndexUsage(projectId) {
  return callEmulator(projectId, `indexUsage?database=projects/${projectId}/databases/(default)`);
}
