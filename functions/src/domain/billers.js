import { matchesSearchQuery, normalizeSearchText } from './search-text.js';

export const BILLER_CATEGORIES = [
  'water',
  'electricity',
  'tv',
  'school',
  'health',
  'fuel',
  'tickets',
];

const EARTH_RADIUS_KM = 6371;

function toRadians(degrees) {
  return (degrees * Math.PI) / 180;
}

/** Returns the great-circle distance between two `{ latitude, longitude }` points. */
export function getDistanceKm(origin, destination) {
  const haversine =
    Math.sin(toRadians(destination.latitude - origin.latitude) / 2) ** 2 +
    Math.cos(toRadians(origin.latitude)) *
      Math.cos(toRadians(destination.latitude)) *
      Math.sin(toRadians(destination.longitude - origin.longitude) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

function compareByName(left, right) {
  return normalizeSearchText(left.name).localeCompare(normalizeSearchText(right.name));
}

/**
 * Returns `billers` in alphabetical order. With a `position`, those that have a `location` come
 * first, nearest first. It runs on the phone, so that `position` is never sent.
 */
export function sortBillers(billers, position = null) {
  const billersByName = [...billers].sort(compareByName);
  if (!position) return billersByName;

  const compareByDistance = (left, right) =>
    getDistanceKm(position, left.location) - getDistanceKm(position, right.location);
  return [
    ...billersByName.filter(({ location }) => location).sort(compareByDistance),
    ...billersByName.filter(({ location }) => !location),
  ];
}

/** Returns the billers whose name, keywords or address contain every word of `query`. */
export function searchBillers(billers, query) {
  return billers.filter(({ name, keywords, location }) =>
    matchesSearchQuery([name, ...keywords, location?.address].join(' '), query),
  );
}
