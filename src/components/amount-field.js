import { t } from '@lingui/core/macro';
import { parseAmountXof } from '@tama/functions/domain/amount';
import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { SPACE, TEXT_VARIANTS } from '../constants/design-tokens';
import { createThemedStyles, useThemeTokens } from '../hooks/use-theme-tokens';
import { getErrorMessage } from '../utils/error-messages';
import { formatInteger } from '../utils/format-values';
import FlexBox from './ui/flex-box';
import StyledText from './ui/styled-text';

const countNonDigits = (text) => text.replace(/\d/g, '').length;

/** Reads an edit of `previousText`. One keystroke misplaces separators, so only its digits count. */
function parseEdit(text, previousText) {
  const isKeystroke =
    Math.abs(text.length - previousText.length) === 1 &&
    countNonDigits(text) <= countNonDigits(previousText);
  const amountText = isKeystroke ? text.replace(/\D/g, '') : text;
  return /^0*$/.test(amountText) ? { ok: true, amountXof: null } : parseAmountXof(amountText);
}

/**
 * A large input of whole francs, or of another `unit`: `{ symbol, label, invalidMessage? }`.
 * `value` is a number or null. `children` show when there is no error.
 */
export default function AmountField({
  value,
  onChange,
  unit = { symbol: 'F', label: t`Amount in francs` },
  errorMessage,
  autoFocus = true,
  children,
}) {
  const styles = useStyles();
  const { colors } = useThemeTokens();
  const [rejection, setRejection] = useState(null);
  const text = value ? formatInteger(value) : '';

  function handleChangeText(nextText) {
    const result = parseEdit(nextText, text);
    setRejection(result.ok ? null : { ...result, value });
    if (result.ok) onChange(result.amountXof);
  }

  const message =
    rejection?.value === value ? (unit.invalidMessage ?? getErrorMessage(rejection)) : errorMessage;
  return (
    <FlexBox align="center" justify="center" gap="xs" style={styles.frame}>
      <FlexBox isRow>
        <View>
          {/* The hidden copy gives the input the width of its text. */}
          <StyledText aria-hidden allowFontScaling={false} style={[styles.amount, styles.sizer]}>
            {text || '0'}
          </StyledText>
          <TextInput
            aria-label={unit.label}
            value={text}
            onChangeText={handleChangeText}
            placeholder="0"
            placeholderTextColor={colors.inputBorder}
            keyboardType="number-pad"
            autoFocus={autoFocus}
            allowFontScaling={false}
            style={[styles.amount, styles.input]}
          />
        </View>
        <StyledText variant="display" color="textSecondary" style={styles.currency}>
          {unit.symbol}
        </StyledText>
      </FlexBox>
      {message ? (
        <StyledText variant="smallStrong" color="error" align="center" aria-live="polite">
          {message}
        </StyledText>
      ) : (
        children
      )}
    </FlexBox>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { flexGrow: 1, minHeight: 96 },
  amount: { fontFamily: TEXT_VARIANTS.hero.fontFamily, fontSize: 46, color: colors.text },
  sizer: { lineHeight: 60, paddingHorizontal: SPACE.sm, opacity: 0 },
  input: { position: 'absolute', width: '100%', height: '100%', padding: 0, textAlign: 'center' },
  currency: { marginTop: SPACE.md },
}));
