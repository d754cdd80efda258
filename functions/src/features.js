import auth from './auth/index.js';
import bills from './bills/index.js';
import checkout from './checkout/index.js';
import line from './line/index.js';
import loans from './loans/index.js';
import content from './marketplace/content.js';
import shop from './marketplace/shop.js';
import payments from './payments/index.js';
import requests from './requests/index.js';
import statements from './statements/index.js';
import wallet from './wallet/index.js';

const FEATURES = [
  auth,
  payments,
  line,
  wallet,
  loans,
  bills,
  checkout,
  shop,
  content,
  requests,
  statements,
];

function mergeSection(sectionName) {
  return Object.assign({}, ...FEATURES.map((feature) => feature[sectionName]));
}

/** Functions that the app calls, by name. See runtime/callable.js. */
export const callables = mergeSection('callables');
/** Functions that partners call, by name. See runtime/endpoint.js. */
export const endpoints = mergeSection('endpoints');
/** Scheduled functions, by name: `{ schedule, run(context) }`. */
export const jobs = mergeSection('jobs');
/** Payment kinds, by the `operation` field of a Transaction. See docs/architecture.md. */
export const paymentKinds = mergeSection('paymentKinds');
/** Importable collections, by name. See catalog/import-catalog.js. */
export const catalogCollections = mergeSection('catalogCollections');
