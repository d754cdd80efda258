import { t } from '@lingui/core/macro';
import { PIN_LENGTH } from '@tama/functions/domain/pin-policy';
import Delete from 'lucide-react-native/icons/delete';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import { useEffect, useRef, useState } from 'react';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';

import { RADIUS, SPACE, TOUCH_TARGET } from '../constants/design-tokens';
import { useRuntime } from '../hooks/use-runtime';
import { createThemedStyles, useThemeTokens } from '../hooks/use-theme-tokens';
import FlexBox from './ui/flex-box';
import PressableArea from './ui/pressable-area';
import StyledText from './ui/styled-text';
import ThemedIcon from './ui/themed-icon';

const TALL_WINDOW_HEIGHT = 700;

/** The PIN dots and keypad. It calls `onComplete(pin)` at the last digit and then clears itself. */
export default function PinPad({
  prompt,
  errorMessage,
  isBusy,
  isDisabled,
  onComplete,
  onBiometrics,
}) {
  const styles = useStyles();
  const { colors } = useThemeTokens();
  const { device } = useRuntime();
  const keyHeight = useWindowDimensions().height > TALL_WINDOW_HEIGHT ? 56 : TOUCH_TARGET;
  // Two presses can arrive before a render, so the digits are not read from state.
  const digitsRef = useRef('');
  const [digitCount, setDigitCount] = useState(0);

  useEffect(() => {
    if (errorMessage) device.haptics.signalError();
  }, [device, errorMessage]);

  function setDigits(digits) {
    const isComplete = digits.length === PIN_LENGTH;
    digitsRef.current = isComplete ? '' : digits;
    setDigitCount(digitsRef.current.length);
    if (isComplete) onComplete(digits);
  }
  const deleteDigit = () => setDigits(digitsRef.current.slice(0, -1));
  const keyProps = { isDisabled: isBusy || isDisabled, style: [styles.key, { height: keyHeight }] };

  function renderDigitKey(digit) {
    return (
      <PressableArea
        key={digit}
        label={digit}
        onPress={() => setDigits(digitsRef.current + digit)}
        {...keyProps}
      >
        <StyledText variant="heading">{digit}</StyledText>
      </PressableArea>
    );
  }

  return (
    <FlexBox gap="xs">
      <StyledText
        color={errorMessage ? 'error' : 'textSecondary'}
        align="center"
        aria-live="polite"
      >
        {errorMessage || prompt}
      </StyledText>
      <View accessible aria-label={t`${digitCount} of 4 digits entered`} style={styles.dots}>
        {isBusy ? (
          <ActivityIndicator color={colors.primary} />
        ) : (
          Array.from({ length: PIN_LENGTH }, (_, index) => (
            <View key={index} style={[styles.dot, index < digitCount && styles.filledDot]} />
          ))
        )}
      </View>
      <View style={styles.keys}>
        {[...'123456789'].map(renderDigitKey)}
        {onBiometrics ? (
          <PressableArea label={t`Use biometrics`} onPress={onBiometrics} {...keyProps}>
            <ThemedIcon icon={FingerprintPattern} size={28} />
          </PressableArea>
        ) : (
          <View style={styles.key} />
        )}
        {renderDigitKey('0')}
        <PressableArea label={t`Delete the last digit`} onPress={deleteDigit} {...keyProps}>
          <ThemedIcon icon={Delete} color="text" size={26} />
        </PressableArea>
      </View>
    </FlexBox>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dots: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.lg,
    height: 32,
  },
  dot: {
    width: 16,
    height: 16,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.inputBorder,
  },
  filledDot: { borderColor: colors.primary, backgroundColor: colors.primary },
  keys: { flexDirection: 'row', flexWrap: 'wrap' },
  key: { width: '33.33%', alignItems: 'center', justifyContent: 'center' },
}));
