import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';

import { ROOT_DIRECTORY } from '../../dev/backend/processes.mjs';
import { backend, getDocument } from '../support/backend.mjs';
import { createProductRecord } from '../support/catalog.mjs';

const inputDirectory = mkdtempSync(join(tmpdir(), 'tama-catalog-'));
after(() => rmSync(inputDirectory, { recursive: true }));

function formatCatalog(productFields) {
  return JSON.stringify({ products: [createProductRecord(productFields)] }, null, 2);
}

function runCommand(fileContent, { options = [], variables } = {}) {
  const filePath = join(inputDirectory, 'catalog.json');
  writeFileSync(filePath, fileContent);
  return spawnSync(process.execPath, ['scripts/import-catalog.mjs', filePath, ...options], {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
    env: { ...process.env, GOOGLE_CLOUD_PROJECT: backend.connection.projectId, ...variables },
  });
}

test('the command imports a file with a byte order mark and CRLF line ends', async () => {
  runCommand(`\ufeff${formatCatalog({ id: 'windows' }).replaceAll('\n', '\r\n')}`);

  assert.equal((await getDocument('products/windows')).name.fr, 'Écouteurs');
});

for (const [description, invocation] of [
  ['--dry-run', { options: ['--dry-run'] }],
  ['a --dry-run that npm consumed', { variables: { npm_config_dry_run: 'true' } }],
]) {
  test(`the command writes nothing with ${description}`, async () => {
    const { status } = runCommand(formatCatalog({ id: 'dry-run' }), invocation);

    assert.equal(status, 0);
    assert.equal(await getDocument('products/dry-run'), null);
  });
}

test('the command refuses an image URL without TLS', () => {
  const { status, stderr } = runCommand(
    formatCatalog({ id: 'a', imageUrl: 'HTTP://example.com/a.png' }),
  );

  assert.equal(status, 1);
  assert.match(stderr, /products\[0] \(id "a"\): imageUrl: URL must use https/);
});

test('the command refuses a file that is not UTF-8', () => {
  const { stderr } = runCommand(Buffer.from(formatCatalog(), 'latin1'));

  assert.match(stderr, /catalog\.json: expected a JSON file saved as UTF-8/);
});

test('the command prints its usage when no project is set', () => {
  const { stderr } = runCommand(formatCatalog(), { variables: { GOOGLE_CLOUD_PROJECT: '' } });

  assert.match(stderr, /Usage: GOOGLE_CLOUD_PROJECT=/);
});
