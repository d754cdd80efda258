import { parseMobileNumber } from '../../../../functions/src/domain/mobile-number.js';
import { getPassPrice } from '../../../../functions/src/domain/passes.js';
import { DAY_MS } from '../../../../functions/src/domain/time.js';
import { getRecord } from '../../../../functions/src/runtime/documents.js';

function getLine({ simulator }, numberText) {
  const { msisdn = '' } = parseMobileNumber(numberText);
  const line = simulator.operator.findLine(msisdn);
  if (!line) throw new Error('msisdn must be a mobile number that starts with 07');
  return line;
}

function replaceAllowances(line, service, quantity) {
  line.removeAllowances((allowance) => allowance.service === service);
  line.addAllowance({ service, quantity });
}

/** Sets the given balances at the operator. Tama sees them at its next refresh. */
export function setLineBalances(backend, { msisdn, airtimeXof, dataMb, minutes }) {
  const line = getLine(backend, msisdn);
  if (airtimeXof !== undefined) line.airtimeXof = airtimeXof;
  if (dataMb !== undefined) replaceAllowances(line, 'data', dataMb);
  if (minutes !== undefined) replaceAllowances(line, 'call', minutes * 60);
}

/** Returns the balances that the operator holds. */
export function getLineBalances(backend, { msisdn }) {
  const line = getLine(backend, msisdn);
  const minutes = Math.floor(line.getRemaining('call') / 60);
  return { airtimeXof: line.airtimeXof, dataMb: line.getRemaining('data'), minutes };
}

/** Makes a call, sends SMS, or uses data or a value-added service, and debits the line for it. */
export function simulateUsage(backend, { msisdn, service, quantity }) {
  getLine(backend, msisdn).consumeService(service, quantity);
}

/**
 * Publishes `records` without changing a balance, `repeatCount` times over.
 * A record is `{ service, id?, quantity?, costXof?, ageDays?, label?, isRoaming? }`.
 */
export function addUsageRecords(backend, { msisdn, records, repeatCount = 1 }) {
  const line = getLine(backend, msisdn);
  const nowMs = backend.context.clock.now();
  for (const { ageDays = 0, ...fields } of Array(repeatCount).fill(records).flat()) {
    line.addUsage({ ...fields, at: nowMs - Math.round(ageDays * DAY_MS) });
  }
}

// The simulator has no past clock, so it delivers a backdated payment now.
function backdatePass(line, correlationId, ageMs) {
  for (const allowance of line.allowances) {
    if (allowance.sourceId === correlationId) allowance.endAt -= ageMs;
  }
  const usage = line.usage.find(({ id }) => id === correlationId);
  if (usage) usage.at -= ageMs;
}

/** Buys a pass for `user` through the pipeline, `ageMs` ago. The line is given the price first. */
export async function activatePass(backend, { user, passId, ageMs = 0 }) {
  const { context, actions } = backend;
  const line = getLine(backend, user.msisdn);
  const pass = await getRecord(context.db, `passes/${passId}`);
  const expectedTotalXof = getPassPrice(pass, context.clock.now() - ageMs);
  line.airtimeXof += expectedTotalXof;

  const data = { passId, fundingSource: 'airtime', expectedTotalXof };
  const transaction = await actions.makePayment({ name: 'buyPass', userId: user.id, data, ageMs });
  backdatePass(line, transaction.id, ageMs);
  return transaction;
}
