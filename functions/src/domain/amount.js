export const MAX_AMOUNT_XOF = 99_999_999;

const WHITESPACE_AND_FORMAT_CHARACTERS = /[\s\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;
const CURRENCY_LABEL = /^(?:F?CFA|XOF)|(?:F?CFA|XOF|FRANCS?(?:CFA)?|FRS?|F)$/i;
const AMOUNT_PATTERN = /^(\d+|[1-9]\d{0,2}(?:[.,]\d{3})+)(?:[.,](\d{1,2}))?$/;

/**
 * Parses typed or pasted `text` into whole francs. A dot or comma is a group separator before three
 * digits and a decimal separator before one or two.
 */
export function parseAmountXof(text) {
  const compactText = text
    .normalize('NFKC')
    .replace(WHITESPACE_AND_FORMAT_CHARACTERS, '')
    .replace(CURRENCY_LABEL, '');
  const match = AMOUNT_PATTERN.exec(compactText);
  if (!match) return { ok: false, reason: 'INVALID_AMOUNT' };

  const [, integerPart, fractionPart = '0'] = match;
  if (Number(fractionPart) !== 0) return { ok: false, reason: 'FRACTIONAL_AMOUNT' };

  const amountXof = Number(integerPart.replace(/[.,]/g, ''));
  if (amountXof === 0) return { ok: false, reason: 'INVALID_AMOUNT' };
  if (amountXof > MAX_AMOUNT_XOF) return { ok: false, reason: 'AMOUNT_TOO_LARGE' };
  return { ok: true, amountXof };
}
