import { COMMUNES } from './delivery.js';
import { parseMobileNumber } from './mobile-number.js';

export const MAX_NEIGHBORHOOD_LENGTH = 60;
export const MAX_LANDMARK_LENGTH = 160;

function normalizeWhitespace(text) {
  return text.replace(/\s+/g, ' ').trim();
}

function getLengthError(text, minLength, maxLength) {
  if (text.length < minLength) return 'TEXT_TOO_SHORT';
  return text.length > maxLength ? 'TEXT_TOO_LONG' : null;
}

// Most streets in Abidjan have no number, so a courier needs a landmark and a number to call.
const FIELD_VALIDATORS = {
  commune: (text) => (COMMUNES.includes(text) ? null : 'UNKNOWN_COMMUNE'),
  neighborhood: (text) => getLengthError(text, 2, MAX_NEIGHBORHOOD_LENGTH),
  landmark: (text) => getLengthError(text, 5, MAX_LANDMARK_LENGTH),
  phone: (text) => parseMobileNumber(text).reason ?? null,
};

/** Returns the reason why `text` is invalid for the address field named `field`, or null. */
export function getAddressFieldError(field, text = '') {
  const normalizedText = normalizeWhitespace(text);
  return normalizedText === '' ? 'FIELD_REQUIRED' : FIELD_VALIDATORS[field](normalizedText);
}

/**
 * Parses the form values `{ commune, neighborhood, landmark, phone }` into `{ ok: true, address }`,
 * with `phone` in E.164. A failure names the first invalid `field`.
 */
export function parseDeliveryAddress(values) {
  const address = {};
  for (const field of Object.keys(FIELD_VALIDATORS)) {
    const reason = getAddressFieldError(field, values[field]);
    if (reason) return { ok: false, reason, field };
    address[field] = normalizeWhitespace(values[field]);
  }
  return { ok: true, address: { ...address, phone: parseMobileNumber(address.phone).msisdn } };
}

/** Formats a parsed address on one line, without the phone number. */
export function formatDeliveryAddress({ commune, neighborhood, landmark }) {
  return `${commune}, ${neighborhood}, ${landmark}`;
}
