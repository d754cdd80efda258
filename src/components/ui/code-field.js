import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { RADIUS } from '../../constants/design-tokens';
import { createThemedStyles } from '../../hooks/use-theme-tokens';
import FlexBox from './flex-box';
import StyledText from './styled-text';

/** A labelled input of `digitCount` digits, one in each cell. Other props go to the TextInput. */
export default function CodeField({ label, value, digitCount, errorMessage, ...inputProps }) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  function renderCell(_, index) {
    const isActive = isFocused && index === value.length;
    return (
      <View
        key={index}
        style={[styles.cell, isActive && styles.activeCell, errorMessage && styles.invalidCell]}
      >
        <StyledText variant="display">{value[index]}</StyledText>
      </View>
    );
  }
  return (
    <FlexBox gap="sm">
      <StyledText variant="bodyStrong">{label}</StyledText>
      <View>
        <FlexBox isRow gap="sm" aria-hidden>
          {Array.from({ length: digitCount }, renderCell)}
        </FlexBox>
        <TextInput
          aria-label={label}
          value={value}
          keyboardType="number-pad"
          caretHidden
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
          {...inputProps}
        />
      </View>
      {errorMessage ? (
        <StyledText variant="small" color="error" aria-live="polite">
          {errorMessage}
        </StyledText>
      ) : null}
    </FlexBox>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    height: 56,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
  activeCell: { borderColor: colors.primary, backgroundColor: colors.primarySurface },
  invalidCell: { borderColor: colors.error },
  // The input covers the cells to receive taps and pastes, which iOS ignores below opacity 0.01.
  input: { position: 'absolute', inset: 0, opacity: 0.02, fontSize: 1 },
}));
