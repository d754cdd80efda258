import { stripNumberFormatting } from '@tama/functions/domain/mobile-number';
import { formatWithMask } from 'react-native-mask-input';

const DIGIT_PAIR = [/\d/, /\d/];
const NATIONAL_MASK = [1, 2, 3, 4].reduce((mask) => [...mask, ' ', ...DIGIT_PAIR], DIGIT_PAIR);

/**
 * Groups a typed or pasted national number in pairs. Any other text is returned unchanged, because a
 * mask would truncate it into a different, valid-looking number.
 */
export function maskMobileNumber(text) {
  const digits = stripNumberFormatting(text);
  if (!/^0\d{0,9}$/.test(digits)) return text;
  return formatWithMask({ text: digits, mask: NATIONAL_MASK }).masked;
}
