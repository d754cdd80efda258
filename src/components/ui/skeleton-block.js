import { View } from 'react-native';

import { useThemeTokens } from '../../hooks/use-theme-tokens';

/** One shape of a loading state. `color` is a token name. */
export default function SkeletonBlock({
  width = '100%',
  height = 12,
  radius = 6,
  color = 'neutralSurface',
}) {
  const { colors } = useThemeTokens();
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors[color] }} />;
}
