import { Text } from 'react-native';

import { TEXT_VARIANTS } from '../../constants/design-tokens';
import { useThemeTokens } from '../../hooks/use-theme-tokens';

// Large variants are already legible, and would not fit a small screen at twice their size.
const MAX_FONT_SCALES = { hero: 1.15, display: 1.3, heading: 1.4 };

/** `variant` is a key of TEXT_VARIANTS, and `color` the name of a colour token. */
export default function StyledText({ variant = 'body', color = 'text', align, style, ...props }) {
  const { colors } = useThemeTokens();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[TEXT_VARIANTS[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
