import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { connect } from 'node:net';
import { join } from 'node:path';
import { pipeline } from 'node:stream';
import { createServer } from 'node:tls';

import { LOOPBACK_HOST, startListening } from '../../dev/backend/ports.mjs';
import { assertInstalled } from '../../dev/backend/processes.mjs';

/** Writes a self-signed certificate for the loopback address into `outputDirectory`. */
export function createCertificate(outputDirectory) {
  assertInstalled('openssl', 'version', 'install OpenSSL 1.1.1 or later');
  const keyPath = join(outputDirectory, 'key.pem');
  const certificatePath = join(outputDirectory, 'certificate.pem');
  const args = [
    ...['req', '-x509', '-newkey', 'rsa:2048', '-nodes', '-days', '1'],
    ...['-subj', '/CN=tama-test', '-addext', `subjectAltName=IP:${LOOPBACK_HOST}`],
    ...['-keyout', keyPath, '-out', certificatePath],
  ];
  execFileSync('openssl', args, { stdio: 'pipe' });
  return { keyPath, certificatePath };
}

/** Terminates TLS in front of the loopback port of `targetUrl`. Resolves to the server and its host. */
export async function startTlsProxy({ keyPath, certificatePath }, targetUrl) {
  const options = { key: readFileSync(keyPath), cert: readFileSync(certificatePath) };
  const server = createServer(options, (socket) => {
    // pipeline closes both sockets on an error, which the client then reports.
    pipeline(socket, connect(new URL(targetUrl).port, LOOPBACK_HOST), socket, () => {});
  });
  return { server, host: `${LOOPBACK_HOST}:${await startListening(server)}` };
}
