import { DAY_MS, getDayKey, getDayStart } from './time.js';

export const USAGE_TYPES = ['pass', 'call', 'sms', 'vas'];
export const USAGE_PERIOD_DAYS = 30;
export const USAGE_PAGE_SIZE = 20;

/** Returns the first instant of the period of `dayCount` calendar days that ends on the day of `nowMs`. */
export function getUsagePeriodStart(dayCount, nowMs) {
  return getDayStart(nowMs) - (dayCount - 1) * DAY_MS;
}

function sumCosts(costRows) {
  const costs = { totalXof: 0 };
  for (const type of USAGE_TYPES) {
    costs[type] = costRows.reduce((sum, row) => sum + (row[type] ?? 0), 0);
    costs.totalXof += costs[type];
  }
  return costs;
}

/**
 * Returns the `totals` of a period and its `days`, oldest first and including those without usage.
 * `costsByDay` maps a day key to francs by usage type.
 */
export function summarizeUsage(costsByDay, dayCount, nowMs) {
  const periodStart = getUsagePeriodStart(dayCount, nowMs);
  const days = Array.from({ length: dayCount }, (_, dayIndex) => {
    const startAt = periodStart + dayIndex * DAY_MS;
    return { startAt, ...sumCosts([costsByDay[getDayKey(startAt)] ?? {}]) };
  });
  return { days, totals: sumCosts(days) };
}
