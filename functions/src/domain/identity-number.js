export const MAX_IDENTITY_TEXT_LENGTH = 40;

/** Returns an identity document number in upper case, without the separators printed on a card. */
export function normalizeIdentityNumber(text) {
  return text.replace(/[\s./-]/g, '').toUpperCase();
}

/** Reports whether `text` has the form of an identity document number. */
export function isValidIdentityNumber(text) {
  return /^[A-Z\d]{5,30}$/.test(normalizeIdentityNumber(text));
}
