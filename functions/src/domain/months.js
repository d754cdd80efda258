import { getDayKey } from './time.js';

/** Returns the calendar month of `timeMs` in Africa/Abidjan, as `YYYY-MM`. */
export function getMonthKey(timeMs) {
  return getDayKey(timeMs).slice(0, 7);
}

/** Returns the interval [startAt, endAt) of the month `monthKey`, in epoch milliseconds. */
export function getMonthInterval(monthKey) {
  const [year, month] = monthKey.split('-').map(Number);
  return { startAt: Date.UTC(year, month - 1), endAt: Date.UTC(year, month) };
}
