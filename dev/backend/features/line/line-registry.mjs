import { randomUUID } from 'node:crypto';

const OPERATOR_PREFIX = '+22507';
const UNIT_PRICES_XOF = { call: 100 / 60, sms: 25, data: 2, vas: 100 };

/**
 * Creates one prepaid line. An allowance is `{ service, initial, remaining, endAt, sourceId }`, in
 * seconds, messages or megabytes; an unlimited one has Infinity. `sourceId` is the payment that added it.
 */
function createLine(clock) {
  const line = {
    airtimeXof: 0,
    allowances: [],
    usage: [],

    /** Returns the usable allowances of `service`, the first to expire first. */
    listAllowances(service) {
      return line.allowances
        .filter((allowance) => allowance.service === service)
        .filter(({ remaining, endAt }) => remaining > 0 && clock.now() < endAt)
        .sort((first, second) => first.endAt - second.endAt);
    },

    /** Returns the allowances of `service` that form a balance, which unlimited ones do not. */
    listMeteredAllowances(service) {
      return line.listAllowances(service).filter(({ initial }) => initial !== Infinity);
    },

    getRemaining(service) {
      return line.listMeteredAllowances(service).reduce((sum, { remaining }) => sum + remaining, 0);
    },

    addAllowance({ service, quantity, endAt = Number.MAX_SAFE_INTEGER, sourceId }) {
      line.allowances.push({ service, initial: quantity, remaining: quantity, endAt, sourceId });
    },

    removeAllowances(predicate) {
      line.allowances = line.allowances.filter((allowance) => !predicate(allowance));
    },

    /** Takes up to `quantity` from the metered allowances of `service`. */
    debitAllowances(service, quantity) {
      let missingQuantity = quantity;
      for (const allowance of line.listMeteredAllowances(service)) {
        const debitedQuantity = Math.min(allowance.remaining, missingQuantity);
        allowance.remaining -= debitedQuantity;
        missingQuantity -= debitedQuantity;
      }
    },

    /** Publishes a usage record without changing a balance. Repeating an `id` delivers it twice. */
    addUsage({ id = randomUUID(), at = clock.now(), quantity = 1, costXof = 0, ...fields }) {
      line.usage.push({ ...fields, id, at, quantity, costXof, ratedAt: clock.now() });
    },

    /** Uses `quantity` of `service` from the allowances, and charges airtime if they do not cover it. */
    consumeService(service, quantity) {
      const isUnlimited = line.listAllowances(service).some(({ initial }) => initial === Infinity);
      const isIncluded = isUnlimited || quantity <= line.getRemaining(service);
      const costXof = isIncluded ? 0 : Math.round(quantity * UNIT_PRICES_XOF[service]);
      if (costXof > line.airtimeXof) {
        throw new Error(`costXof ${costXof} exceeds airtimeXof ${line.airtimeXof}`);
      }
      if (isIncluded && !isUnlimited) line.debitAllowances(service, quantity);
      line.airtimeXof -= costXof;
      line.addUsage({ service, quantity, costXof });
    },
  };
  return line;
}

/** Returns `findLine(msisdn)`. Each 07 number has a line that starts empty; any other gives null. */
export function createLineFinder(clock) {
  const lines = new Map();
  return function findLine(msisdn) {
    if (!msisdn.startsWith(OPERATOR_PREFIX)) return null;
    if (!lines.has(msisdn)) lines.set(msisdn, createLine(clock));
    return lines.get(msisdn);
  };
}
