// The model imports no server code. It derives what must be stored from the payers' intents and the
// partners' records, and compares that with Firestore.
import { checkDeliveries } from './deliveries.mjs';
import { checkInventory, checkInvoices } from './inventory.mjs';
import {
  checkAirtime,
  checkBalances,
  checkDailyCap,
  checkHistory,
  checkPostings,
} from './money.mjs';
import { checkExclusivity, checkStates, checkUnknownRecords } from './states.mjs';

const COLLECTION_NAMES = [
  'balances',
  'ecards',
  'events',
  'ledger',
  'loans',
  'moneyRequests',
  'orders',
  'products',
  'subscriptions',
  'tickets',
  'transactions',
  'tvSubscriptions',
];
const CHECKS = [
  checkStates,
  checkUnknownRecords,
  checkExclusivity,
  checkPostings,
  checkBalances,
  checkHistory,
  checkDailyCap,
  checkAirtime,
  checkDeliveries,
  checkInventory,
  checkInvoices,
];

/** Returns each collection as a Map from id to data. `commitTime` orders documents by creation. */
async function readCollections(db) {
  const stored = {};
  for (const name of COLLECTION_NAMES) {
    stored[name] = new Map();
    for await (const snapshot of db.collection(name).stream()) {
      const { id, createTime } = snapshot;
      stored[name].set(id, { ...snapshot.data(), id, commitTime: createTime.valueOf() });
    }
  }
  return stored;
}

/** Returns each intent with its `transaction`, `partnerPayment` and final `state`. */
function listPayments(simulation, { transactions }) {
  const deposits = [...transactions.values()].filter(
    ({ operation }) => operation === 'cashDeposit',
  );
  const depositsByReference = new Map(deposits.map((record) => [record.partnerReference, record]));
  return simulation.intents.map((intent) => {
    const { correlationId } = intent;
    const transaction = transactions.get(correlationId) ?? depositsByReference.get(correlationId);
    const partnerPayment = simulation.findPartnerPayment(intent);
    return { ...intent, transaction, partnerPayment, state: transaction?.state ?? 'not stored' };
  });
}

function countStates(payments) {
  const stateCounts = {};
  for (const { kind, source, state } of payments) {
    const label = source ? `${kind} (${source})` : kind;
    stateCounts[label] ??= { succeeded: 0, failed: 0, reversed: 0, pending: 0, 'not stored': 0 };
    stateCounts[label][state] += 1;
  }
  return stateCounts;
}

/**
 * Resolves to `{ violations, stateCounts }` for a simulation that has recovered. Each check yields
 * `[code, message, payment]`; `payment` is absent if no single payment is at fault.
 */
export async function checkSimulation(simulation) {
  const stored = await readCollections(simulation.backend.context.db);
  const payments = listPayments(simulation, stored);
  const violations = [...simulation.violations];
  for (const check of CHECKS) {
    for (const [code, message, payment] of check({ simulation, stored, payments })) {
      const subject = payment ? `${payment.kind} ${payment.correlationId}: ` : '';
      violations.push({
        code,
        operationIndex: payment?.operationIndex,
        message: subject + message,
      });
    }
  }
  const audit = await simulation.backend.actions.auditLedger();
  for (const { code, path, message } of audit.violations) {
    violations.push({ code: `AUDIT_${code}`, message: `${path}: ${message}` });
  }
  return { violations, stateCounts: countStates(payments) };
}
