export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Returns the calendar day of `timeMs` in Africa/Abidjan, which is UTC all year, as `YYYY-MM-DD`. */
export function getDayKey(timeMs) {
  return new Date(timeMs).toISOString().slice(0, 10);
}

/** Returns the first instant of the Abidjan calendar day that contains `timeMs`. */
export function getDayStart(timeMs) {
  return timeMs - (timeMs % DAY_MS);
}
