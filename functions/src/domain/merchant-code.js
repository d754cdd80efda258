export const MERCHANT_CODE_LENGTH = 6;

/** Parses the short code that a merchant displays beside its QR code. Spaces and dashes are ignored. */
export function parseMerchantCode(text) {
  const shortCode = text.replace(/[\s-]/g, '');
  const isValid = shortCode.length === MERCHANT_CODE_LENGTH && /^\d+$/.test(shortCode);
  return isValid ? { ok: true, shortCode } : { ok: false, reason: 'INVALID_MERCHANT_CODE' };
}
