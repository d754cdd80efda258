import { useThemeTokens } from '../../hooks/use-theme-tokens';

/** Draws the Lucide component `icon` in the colour token `color`. */
export default function ThemedIcon({ icon: Icon, color = 'primary', size = 22, strokeWidth = 2 }) {
  const { colors } = useThemeTokens();
  return (
    <Icon color={colors[color]} size={size} strokeWidth={strokeWidth} style={{ flexShrink: 0 }} />
  );
}
