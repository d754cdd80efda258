// Child process that serves the package in functions/ on a free port, which it sends to its parent.
// It is a separate process because Node reads NODE_EXTRA_CA_CERTS only at startup.
import { createServer } from 'node:http';
import { createRequire } from 'node:module';

import express from 'express';

import { startListening } from '../../dev/backend/ports.mjs';

const functions = createRequire(import.meta.url)('../../functions');
const app = express()
  .use(express.json())
  .post('/:name', (request, response) => functions[request.params.name](request, response));

process.on('disconnect', () => process.exit());
process.send({
  port: await startListening(createServer(app)),
  functionNames: Object.keys(functions),
});
