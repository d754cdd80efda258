import { importCatalog } from '../../../functions/src/catalog/import-catalog.js';
import account from './account/index.mjs';
import bills from './bills/index.mjs';
import checkout from './checkout/index.mjs';
import content from './content/index.mjs';
import core from './core/index.mjs';
import line from './line/index.mjs';
import requests from './requests/index.mjs';
import shop from './shop/index.mjs';
import wallet from './wallet/index.mjs';

/**
 * The dev side of each feature. Every member is optional:
 * - `extendSimulator(simulator)` adds partner routes and state.
 * - `actions` maps names to `(backend, params)` functions, for tests, screenshots and the console.
 * - `consoleForms` lists `{ title, action, fields: [{ name, label, type?, value?, options? }] }`.
 * - `createCatalog(backend)` returns sample records by collection, in the catalog import format.
 * - `seed(backend, users)` gives the test logins their history.
 * - `tick(backend)` runs every few seconds under `npm run dev`.
 */
export const FEATURES = [core, account, line, wallet, bills, checkout, shop, content, requests];

const SEED_ACTIONS = {
  seedCatalog(backend) {
    const catalogs = FEATURES.map((feature) => feature.createCatalog?.(backend));
    return importCatalog(backend.context, Object.assign({}, ...catalogs));
  },

  /** Imports the sample catalog and creates the test logins. Resolves to the users by login name. */
  async seedAll(backend) {
    await backend.actions.seedCatalog();
    const users = await backend.actions.createTestLogins();
    for (const feature of FEATURES) await feature.seed?.(backend, users);
    return users;
  },
};

/** Returns every action as a function of its parameters. */
export function bindActions(backend) {
  const actions = Object.assign({}, SEED_ACTIONS, ...FEATURES.map((feature) => feature.actions));
  return Object.fromEntries(
    Object.entries(actions).map(([name, action]) => [
      name,
      async (params = {}) => action(backend, params),
    ]),
  );
}
