import { createServer } from 'node:http';

import { LOOPBACK_HOST, startListening } from '../../dev/backend/ports.mjs';
import { startTestBackend } from './test-backend.mjs';

/**
 * Serves the app's test files. Each request starts a backend with the sample catalog in this process,
 * which loads the server's code once, and gets its console URL. Resolves to the factory's URL.
 */
export async function startBackendFactory() {
  const server = createServer(async (request, response) => {
    const backend = await startTestBackend();
    await backend.actions.seedCatalog();
    response.end(backend.consoleUrl);
  });
  return `http://${LOOPBACK_HOST}:${await startListening(server)}`;
}
