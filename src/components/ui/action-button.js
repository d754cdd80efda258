import { ActivityIndicator, StyleSheet } from 'react-native';

import { BUTTON_HEIGHT, RADIUS, SPACE, TOUCH_TARGET } from '../../constants/design-tokens';
import { useThemeTokens } from '../../hooks/use-theme-tokens';
import PressableArea from './pressable-area';
import StyledText from './styled-text';
import ThemedIcon from './themed-icon';

const VARIANTS = {
  primary: { background: 'primary', color: 'onPrimary' },
  secondary: { background: 'primarySurface', color: 'primary' },
  accent: { background: 'accent', color: 'onAccent' },
  onHeader: { background: 'headerControl', color: 'onHeader' },
  danger: { background: 'errorSurface', color: 'error' },
  link: { background: 'transparent', color: 'primary' },
};

// A disabled main button can state its reason, such as "Sold out", so its label stays legible.
const DISABLED_PRIMARY = {
  background: 'neutralSurface',
  color: 'textSecondary',
  disabledOpacity: 1,
};

export default function ActionButton({
  label,
  accessibilityLabel = label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = variant === 'link',
  isDisabled,
  isLoading = false,
  style,
}) {
  const { colors } = useThemeTokens();
  const { background, color, disabledOpacity } =
    isDisabled && variant === 'primary' ? DISABLED_PRIMARY : VARIANTS[variant];
  return (
    <PressableArea
      label={accessibilityLabel}
      aria-busy={isLoading}
      isDisabled={isDisabled}
      disabledOpacity={disabledOpacity}
      onPress={() => !isLoading && onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        variant === 'link' && styles.link,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[color]} />}
      {icon && !isLoading && <ThemedIcon icon={icon} color={color} size={isCompact ? 16 : 20} />}
      <StyledText
        variant={isCompact ? 'smallStrong' : 'bodyStrong'}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </StyledText>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
  },
  compact: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, paddingHorizontal: SPACE.md, gap: 6 },
  link: { paddingHorizontal: 0 },
  label: { flexShrink: 1 },
});
