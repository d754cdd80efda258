const SEPARATORS = /[\s./\u200b-\u200f\u2010-\u2015\u202a-\u202e\u2066-\u2069-]/g;
const INVOICE_ID_PATTERN = /^[A-Z0-9]{4,30}$/;

function normalizeReference(text) {
  return text.normalize('NFKC').replace(SEPARATORS, '').toUpperCase();
}

/** Parses the ID printed on a landline or fiber invoice. Separators and letter case are ignored. */
export function parseInvoiceId(text) {
  const invoiceId = normalizeReference(text);
  if (!INVOICE_ID_PATTERN.test(invoiceId)) return { ok: false, reason: 'INVALID_INVOICE_ID' };
  return { ok: true, invoiceId };
}

/** Parses a customer reference against a biller's `referenceFormat`, ignoring separators and case. */
export function parseBillerReference(text, { isNumeric, minLength, maxLength }) {
  const reference = normalizeReference(text);
  const hasValidCharacters = (isNumeric ? /^\d+$/ : /^[A-Z0-9]+$/).test(reference);
  if (!hasValidCharacters || reference.length < minLength || reference.length > maxLength) {
    return { ok: false, reason: 'INVALID_REFERENCE' };
  }
  return { ok: true, reference };
}
