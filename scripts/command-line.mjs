import { parseArgs } from 'node:util';

/** Returns `{ positionals, isDryRun }` for a data script. Throws on any option but --dry-run. */
export function parseCommandLine() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { 'dry-run': { type: 'boolean' } },
  });
  // Without the `--` separator, npm consumes --dry-run and passes it on only as this variable.
  return { positionals, isDryRun: values['dry-run'] || process.env.npm_config_dry_run === 'true' };
}
