import { useState } from 'react';
import { TextInput } from 'react-native';

import { BUTTON_HEIGHT, FONTS, RADIUS, SPACE } from '../../constants/design-tokens';
import { createThemedStyles, useThemeTokens } from '../../hooks/use-theme-tokens';
import FlexBox from './flex-box';
import StyledText from './styled-text';

/** A labelled input with its `hint` or `errorMessage` below. Other props go to the TextInput. */
export default function TextField({
  label,
  isLabelHidden,
  hint,
  errorMessage,
  leading,
  trailing,
  style,
  onBlur,
  ...inputProps
}) {
  const styles = useStyles();
  const { colors } = useThemeTokens();
  const [isFocused, setIsFocused] = useState(false);
  const note = errorMessage || hint;
  return (
    <FlexBox gap="sm">
      {!isLabelHidden && <StyledText variant="bodyStrong">{label}</StyledText>}
      <FlexBox
        isRow
        gap="md"
        style={[styles.frame, isFocused && styles.focused, errorMessage && styles.invalid]}
      >
        {leading}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          maxFontSizeMultiplier={1.5}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          style={[styles.input, !inputProps.value && styles.emptyInput, style]}
          {...inputProps}
        />
        {trailing}
      </FlexBox>
      {note ? (
        <StyledText
          variant="small"
          color={errorMessage ? 'error' : 'textSecondary'}
          aria-live="polite"
        >
          {note}
        </StyledText>
      ) : null}
    </FlexBox>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: BUTTON_HEIGHT,
    padding: 0,
    fontFamily: FONTS.bold,
    fontSize: 17,
    color: colors.text,
  },
  emptyInput: { fontFamily: FONTS.medium, fontSize: 15 },
}));
