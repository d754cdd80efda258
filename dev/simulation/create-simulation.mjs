import { importCatalog } from '../../functions/src/catalog/import-catalog.js';
import { createShopCatalog } from '../backend/features/shop/catalog.mjs';
import { createRandom } from './random.mjs';

const START_AT = Date.parse('2027-01-30T08:00:00Z');
// The first user is the richest, because they make one payment of each kind.
const OPENING_WALLETS_XOF = [6_000_000, 3000, 60_000, 400_000, 2_500_000];
const OPENING_AIRTIME_XOF = 1_000_000;
const OPENING_DATA_MB = 500_000;
const RECENT_ITEM_COUNT = 30;

async function createUser({ actions }, userIndex) {
  const msisdn = `+2250720${String(userIndex).padStart(6, '0')}`;
  const walletXof = OPENING_WALLETS_XOF[userIndex % OPENING_WALLETS_XOF.length];
  const { id, pin } = await actions.createUser({ msisdn, walletXof, ageDays: 60 });
  const call = { name: 'enableBiometrics', userId: id, data: { pin } };
  const { deviceCredential } = await actions.callFunction(call);
  const airtimeXof = OPENING_AIRTIME_XOF;
  await actions.setLineBalances({ msisdn, airtimeXof, dataMb: OPENING_DATA_MB });
  return { id, msisdn, pin, deviceCredential, opening: { walletXof, airtimeXof } };
}

/** Imports the sample shop with `unitCount` seats a tier and units a product, and no past event. */
async function importScarceInventory(backend, unitCount) {
  const sample = createShopCatalog(backend);
  const inventory = {
    events: sample.events.map((event) => ({
      ...event,
      startsAt: '2099-01-01T20:00:00Z',
      tiers: event.tiers.map((tier) => ({ ...tier, capacity: unitCount })),
    })),
    products: sample.products.map((product) => ({ ...product, suppliedCount: unitCount })),
  };
  await importCatalog(backend.context, inventory);
  return { ...inventory, unitCount };
}

/** Returns one of the latest `items` that satisfy `predicate`, or undefined. */
export function drawRecentItem(random, items, predicate = () => true) {
  return random.drawItem(items.filter(predicate).slice(-RECENT_ITEM_COUNT));
}

/** Creates the users and the catalog of a run, and the record of what its clients ask and see. */
export async function createSimulation(backend, { seed, operationCount }) {
  backend.context.clock.freeze(START_AT);
  await backend.actions.seedCatalog();
  // Inventory grows more slowly than demand, so that tiers and products sell out.
  const inventory = await importScarceInventory(backend, 3 + Math.floor(operationCount / 600));
  const userCount = Math.min(100, 10 + Math.floor(operationCount / 50));
  const users = [];
  while (users.length < userCount) users.push(await createUser(backend, users.length));

  const simulation = {
    backend,
    users,
    inventory,
    hasFaults: false,
    intents: [],
    invoices: [],
    delayedCallbacks: [],
    acceptedCallbacks: [],
    violations: [],
    counts: { operations: {}, faults: {}, crashPoints: {}, refusals: {} },

    createOperation: (index) => ({
      index,
      random: createRandom(`${seed}:${index}`),
      hasFaults: simulation.hasFaults,
    }),
    count(section, name) {
      simulation.counts[section][name] = (simulation.counts[section][name] ?? 0) + 1;
    },
    addViolation(code, operation, message) {
      simulation.violations.push({ code, operationIndex: operation.index, message });
    },
    /** Returns the partner's record of `intent`, if it has one. */
    findPartnerPayment: (intent) => backend.simulator.book.payments.get(intent.correlationId),
    isPaidAtPartner: (intent) => simulation.findPartnerPayment(intent)?.state === 'succeeded',
  };
  return simulation;
}
