import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import {
  EXPO_CLI_PATH,
  ROOT_DIRECTORY,
  runCommand,
  runScript,
  SetupError,
} from '../dev/backend/processes.mjs';

const PLATFORMS = ['android', 'ios'];
const OUTPUT_DIRECTORY = join(ROOT_DIRECTORY, 'dist');
const FORBIDDEN_SOURCE = /^\/(?:dev|tests|scripts)\/|^\/functions\/(?!src\/domain\/)/;

function listBundledSources(platform) {
  const bundleDirectory = join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const mapName = readdirSync(bundleDirectory).find((fileName) => fileName.endsWith('.map'));
  return JSON.parse(readFileSync(join(bundleDirectory, mapName), 'utf8')).sources;
}

// Exports the production bundles to dist/, and fails if one holds dev, test or server code.
await runScript(async () => {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  // The Hermes compiler has no Linux build for Arm.
  const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';
  const exportArguments = [
    'export',
    ...platformArguments,
    '--source-maps',
    ...(hasCompiler ? [] : ['--no-bytecode']),
  ];
  const exitCode = await runCommand(process.execPath, [EXPO_CLI_PATH, ...exportArguments]);
  if (exitCode !== 0) return exitCode;

  for (const platform of PLATFORMS) {
    const sources = listBundledSources(platform);
    if (!sources.includes('/src/app.js'))
      throw new SetupError(`The ${platform} source map does not list /src/app.js.`);
    const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
    if (forbiddenSources.length > 0)
      throw new SetupError(`The ${platform} bundle holds ${forbiddenSources.join(', ')}.`);
    console.log(`${platform}: ${sources.length} modules, none from dev/, tests/ or the server`);
  }
  return 0;
});
