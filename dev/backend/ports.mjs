import { once } from 'node:events';
import { createServer } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

/** Starts `server` and resolves to its port. Port 0 selects a free one. */
export async function startListening(server, port = 0, host = LOOPBACK_HOST) {
  server.listen(port, host);
  await once(server, 'listening');
  return server.address().port;
}

function closeServer(server) {
  return new Promise((resolve) => server.close(resolve));
}

/** Returns an object that maps each of `names` to a distinct free loopback port. */
export async function findFreePorts(names) {
  const servers = names.map(() => createServer());
  const ports = await Promise.all(servers.map((server) => startListening(server)));
  await Promise.all(servers.map(closeServer));
  return Object.fromEntries(names.map((name, index) => [name, ports[index]]));
}

export async function isPortFree(port, host) {
  const server = createServer();
  try {
    await startListening(server, port, host);
  } catch (error) {
    if (error.code === 'EADDRINUSE') return false;
    throw error;
  }
  await closeServer(server);
  return true;
}
