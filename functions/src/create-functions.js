import { onCall, onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';

import { callables, endpoints, jobs } from './features.js';
import { serveCallable } from './runtime/callable.js';
import { serveEndpoint } from './runtime/endpoint.js';

// The timeout is below the app's 60 s. One CPU computes about 20 PIN hashes a second.
const REQUEST_OPTIONS = { timeoutSeconds: 55, concurrency: 16, memory: '512MiB' };
const JOB_OPTIONS = { timeoutSeconds: 540, timeZone: 'Africa/Abidjan' };

/**
 * Returns every Cloud Function by name. `loadContext` runs once, at the first invocation, because
 * secrets are not readable during deployment. `options` holds the region and the secrets.
 */
export function createFunctions(loadContext, options) {
  let context;
  const getContext = () => (context ??= loadContext());
  const requestOptions = { ...REQUEST_OPTIONS, ...options };
  const functions = {};

  for (const [name, callable] of Object.entries(callables)) {
    functions[name] = onCall(requestOptions, (request) =>
      serveCallable(getContext(), callable, request),
    );
  }
  for (const [name, endpoint] of Object.entries(endpoints)) {
    functions[name] = onRequest(requestOptions, (request, response) =>
      serveEndpoint(getContext(), endpoint, request, response),
    );
  }
  for (const [name, { schedule, run }] of Object.entries(jobs)) {
    functions[name] = onSchedule({ ...JOB_OPTIONS, ...options, schedule }, () => run(getContext()));
  }
  return functions;
}
