const CALLING_CODE = '+225';
const SEPARATORS = /[\s().\u200b-\u200f\u2010-\u2015\u202a-\u202e\u2066-\u2069-]/g;
const CALLING_CODE_PREFIX = /^(?:\+(?:00)?225|00225|225(?=\d{8,}$))/;

// The 2021 migration prepended the key to 8-digit numbers that start with one of its prefixes.
// Source: ARTCI communication of 13 July 2020, in ITU Operational Bulletin 1201.
const LEGACY_PREFIXES = {
  '01': /^(?:0[1-3]|[457][0-3])/,
  '05': /^[04-9][4-6]/,
  '07': /^(?:[04-8][7-9]|9[78])/,
};

function migrateLegacyNumber(digits) {
  const prefix = Object.keys(LEGACY_PREFIXES).find((key) => LEGACY_PREFIXES[key].test(digits));
  return prefix ? prefix + digits : digits;
}

/** Removes separators, a `tel:` scheme and the Ivorian calling code. Other characters are kept. */
export function stripNumberFormatting(text) {
  return text
    .normalize('NFKC')
    .replace(/%20/g, '')
    .replace(/%2B/gi, '+')
    .replace(SEPARATORS, '')
    .replace(/^tel:/i, '')
    .replace(CALLING_CODE_PREFIX, '');
}

/**
 * Parses an Ivorian mobile number into E.164. `allowLegacyFormat` converts 8-digit numbers; set it
 * only for address book entries, because 8 typed digits are usually an incomplete number.
 */
export function parseMobileNumber(text, { allowLegacyFormat = false } = {}) {
  const strippedText = stripNumberFormatting(text);
  if (/^(?:\+|00)[1-9]\d{6,}$/.test(strippedText)) return { ok: false, reason: 'FOREIGN_NUMBER' };
  if (!/^\d*$/.test(strippedText)) return { ok: false, reason: 'INVALID_NUMBER' };

  const isLegacyNumber = allowLegacyFormat && strippedText.length === 8;
  const digits = isLegacyNumber ? migrateLegacyNumber(strippedText) : strippedText;
  if (digits.length !== 10) return { ok: false, reason: 'INVALID_NUMBER_LENGTH' };
  if (/^2[157]/.test(digits)) return { ok: false, reason: 'LANDLINE_NUMBER' };
  if (!/^0[157]/.test(digits)) return { ok: false, reason: 'INVALID_NUMBER' };
  return { ok: true, msisdn: CALLING_CODE + digits };
}

/** Formats an E.164 `msisdn` as `07 00 00 00 01`. */
export function formatMobileNumber(msisdn) {
  return msisdn.slice(CALLING_CODE.length).replace(/\d{2}(?=\d)/g, '$& ');
}
