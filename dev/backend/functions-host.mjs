import express from 'express';

import { createFunctions } from '../../functions/src/create-functions.js';
import { REGION } from './settings.mjs';

function storeRawBody(request, response, buffer) {
  request.rawBody = buffer;
}

/**
 * Serves the Cloud Functions in this process, at the Functions emulator's paths. It starts in
 * milliseconds, so each test file has its own. `callLog` receives the name of each called function.
 */
export function createFunctionsHost(context, callLog) {
  const functions = createFunctions(() => context, { region: REGION });
  return express()
    .use(express.json({ limit: '10mb', verify: storeRawBody }))
    .all('/:projectId/:region/:name', (request, response) => {
      if (request.method !== 'OPTIONS') callLog.push(request.params.name);
      return functions[request.params.name](request, response);
    });
}
