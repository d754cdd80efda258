import { View } from 'react-native';

import { RADIUS } from '../../constants/design-tokens';
import { useThemeTokens } from '../../hooks/use-theme-tokens';

/** A bar filled to `ratio`, from 0 to 1. Text beside it must give the same information. */
export default function ProgressBar({ ratio, color = 'primary', trackColor = 'border' }) {
  const { colors } = useThemeTokens();
  const bar = { height: 6, borderRadius: RADIUS.pill };
  const width = `${Math.min(1, Math.max(0, ratio)) * 100}%`;
  return (
    <View aria-hidden style={[bar, { backgroundColor: colors[trackColor] }]}>
      <View style={[bar, { width, backgroundColor: colors[color] }]} />
    </View>
  );
}
