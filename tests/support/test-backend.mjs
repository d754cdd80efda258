import { startBackend } from '../../dev/backend/start-backend.mjs';

// The suites hash thousands of PINs. production-entry.test.mjs runs with the production cost.
const TEST_PIN_HASH_COST = 256;

export function startTestBackend(options) {
  return startBackend({ pinHashCost: TEST_PIN_HASH_COST, ...options });
}
