import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { basename, join } from 'node:path';

import express from 'express';
import { chromium } from 'playwright-core';

import { ensureEmulators } from '../backend/emulators.mjs';
import { LOOPBACK_HOST, startListening } from '../backend/ports.mjs';
import {
  assertInstalled,
  EXPO_CLI_PATH,
  ROOT_DIRECTORY,
  runCommand,
  runScript,
  SetupError,
} from '../backend/processes.mjs';
import { startBackend } from '../backend/start-backend.mjs';
import { createPreviewDriver } from './preview-driver.mjs';

const SCENARIO_DIRECTORY = join(ROOT_DIRECTORY, 'dev/screenshots/scenarios');
const BROWSER_COMMAND = process.env.CHROMIUM_PATH ?? 'chromium';

async function servePreview(addCleanup) {
  const exportArguments = [EXPO_CLI_PATH, 'export', '--no-minify', '--platform', 'web'];
  const exitCode = await runCommand(process.execPath, exportArguments, {
    cwd: join(ROOT_DIRECTORY, 'dev'),
  });
  if (exitCode !== 0) throw new SetupError('The web export of dev/ failed.');
  const server = createServer(express().use(express.static(join(ROOT_DIRECTORY, 'dev/dist'))));
  addCleanup(() => server.close());
  return `http://${LOOPBACK_HOST}:${await startListening(server)}`;
}

/** Runs each exported function of one scenario file against a newly seeded backend. */
async function runScenarioFile(fileName, options) {
  const outputDirectory = join(ROOT_DIRECTORY, 'screenshots', basename(fileName, '.mjs'));
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });
  const backend = await startBackend({ gatewayTimeoutMs: 2000 });
  const users = await backend.actions.seedAll();
  const driver = createPreviewDriver({ ...options, backend, outputDirectory });

  let failureCount = 0;
  for (const [name, runScenario] of Object.entries(
    await import(join(SCENARIO_DIRECTORY, fileName)),
  )) {
    try {
      await runScenario({ ...driver, users });
    } catch (error) {
      failureCount += 1;
      console.error(`${fileName}: ${name} failed: ${error.message}`);
      // An uncaught error in the app closes the page, which leaves nothing to capture.
      await driver.saveScreenshot(`failed-${name}`).catch(() => {});
    }
    await backend.actions.resetClockAndModes();
  }
  await driver.closeApp();
  await backend.stop();
  console.log(`${outputDirectory}: ${readdirSync(outputDirectory).length} screenshots`);
  return failureCount;
}

// Arguments select the scenario files whose names start with one of them.
await runScript(async (addCleanup) => {
  assertInstalled(BROWSER_COMMAND, '--version', 'install Chromium, or set CHROMIUM_PATH');
  const prefixes = process.argv.length > 2 ? process.argv.slice(2) : [''];
  const [previewUrl] = await Promise.all([servePreview(addCleanup), ensureEmulators(addCleanup)]);
  const executablePath = execFileSync('which', [BROWSER_COMMAND], { encoding: 'utf8' }).trim();
  const browser = await chromium.launch({ executablePath });
  addCleanup(() => browser.close());

  let failureCount = 0;
  for (const fileName of readdirSync(SCENARIO_DIRECTORY)) {
    if (prefixes.some((prefix) => fileName.startsWith(prefix))) {
      failureCount += await runScenarioFile(fileName, { browser, previewUrl });
    }
  }
  return failureCount > 0 ? 1 : 0;
});
