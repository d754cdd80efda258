import { DAY_MS, getDayStart, HOUR_MS } from './time.js';

export const FREE_DELIVERY_MIN_XOF = 100_000;

const DISPATCH_CUTOFF_MS = 15 * HOUR_MS;
const SUNDAY_INDEX = 0;

const CITY_ZONE = { feeXof: 1500, workingDayCount: 1 };
const SUBURB_ZONE = { feeXof: 2500, workingDayCount: 2 };

const ZONES_BY_COMMUNE = {
  Abobo: CITY_ZONE,
  Adjamé: CITY_ZONE,
  Anyama: SUBURB_ZONE,
  Attécoubé: CITY_ZONE,
  Bingerville: SUBURB_ZONE,
  Cocody: CITY_ZONE,
  Koumassi: CITY_ZONE,
  Marcory: CITY_ZONE,
  Plateau: CITY_ZONE,
  'Port-Bouët': CITY_ZONE,
  Songon: SUBURB_ZONE,
  Treichville: CITY_ZONE,
  Yopougon: CITY_ZONE,
};

/** The communes of the Abidjan district, in alphabetical order. */
export const COMMUNES = Object.keys(ZONES_BY_COMMUNE);

/** Returns the fee for delivering items worth `subtotalXof` to `commune`. */
export function getDeliveryFee(commune, subtotalXof) {
  return subtotalXof >= FREE_DELIVERY_MIN_XOF ? 0 : ZONES_BY_COMMUNE[commune].feeXof;
}

function getNextWorkingDay(dayStartMs) {
  const nextDayMs = dayStartMs + DAY_MS;
  return new Date(nextDayMs).getUTCDay() === SUNDAY_INDEX ? nextDayMs + DAY_MS : nextDayMs;
}

/**
 * Returns the first instant of the day on which an order paid at `nowMs` reaches `commune`.
 * Working days are Monday to Saturday. An order from 15:00 or on a Sunday leaves on the next one.
 */
export function getExpectedDeliveryDay(commune, nowMs) {
  const todayMs = getDayStart(nowMs);
  const isDispatchedToday =
    new Date(nowMs).getUTCDay() !== SUNDAY_INDEX && nowMs - todayMs < DISPATCH_CUTOFF_MS;
  let dayMs = isDispatchedToday ? todayMs : getNextWorkingDay(todayMs);
  for (let index = 0; index < ZONES_BY_COMMUNE[commune].workingDayCount; index += 1) {
    dayMs = getNextWorkingDay(dayMs);
  }
  return dayMs;
}
