import { startBackend } from './start-backend.mjs';

// A child process of one app test file. It reports its console address and ends with its parent.
const backend = await startBackend();
await backend.actions.seedCatalog();
process.send(backend.consoleUrl);
process.on('disconnect', () => process.exit());
