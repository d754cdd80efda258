import { getDayKey } from '../domain/time.js';

const PROFILE_SERVICES = ['call', 'sms', 'data', 'pass'];
const EMPTY_COUNTERS = { quantity: 0, includedQuantity: 0, costXof: 0 };

/** Returns the UsageRecord type of an operator's `service`. Charged data use is a value-added service. */
export function getUsageType(service) {
  return service === 'data' ? 'vas' : service;
}

function addCounters(first = EMPTY_COUNTERS, second = EMPTY_COUNTERS) {
  return {
    quantity: first.quantity + second.quantity,
    includedQuantity: first.includedQuantity + second.includedQuantity,
    costXof: first.costXof + second.costXof,
  };
}

/**
 * Adds a usage `event` to `days`, which maps a day key to `{ costs, profile, eventKeys }`.
 * `eventKeys` is one space-separated string, because Firestore indexes every element of an array.
 */
export function addEventToDays(days, { key, service, at, quantity, costXof, isRoaming }) {
  const day = (days[getDayKey(at)] ??= { costs: {}, profile: {}, eventKeys: '' });
  const type = getUsageType(service);
  day.eventKeys += `${key} `;
  day.costs[type] = (day.costs[type] ?? 0) + costXof;

  // No domestic pass replaces roaming, so the pass recommendation leaves it out.
  if (isRoaming || !PROFILE_SERVICES.includes(service)) return;
  const includedQuantity = costXof === 0 ? quantity : 0;
  day.profile[service] = addCounters(day.profile[service], { quantity, includedQuantity, costXof });
}

/** Returns the keys of the events that `days` counts. */
export function getEventKeys(days) {
  return new Set(Object.values(days).flatMap(({ eventKeys }) => eventKeys.split(' ')));
}

/** Returns a copy of `days` without the days before `periodStart`. */
export function selectDaysSince(days, periodStart) {
  const firstDayKey = getDayKey(periodStart);
  const entries = Object.entries(days).filter(([dayKey]) => dayKey >= firstDayKey);
  return structuredClone(Object.fromEntries(entries));
}

/** Returns the input of `summarizeUsage` and of `recommendPass` for `days`. */
export function getPeriodTotals(days) {
  const totals = { costsByDay: {}, profile: {} };
  for (const [dayKey, { costs }] of Object.entries(days)) totals.costsByDay[dayKey] = costs;
  for (const service of PROFILE_SERVICES) {
    totals.profile[service] = Object.values(days).reduce(
      (counters, { profile }) => addCounters(counters, profile[service]),
      EMPTY_COUNTERS,
    );
  }
  return totals;
}
