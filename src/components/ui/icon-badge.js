import { View } from 'react-native';

import { RADIUS } from '../../constants/design-tokens';
import { useThemeTokens } from '../../hooks/use-theme-tokens';
import ThemedIcon from './themed-icon';

/** `icon` or `children` on a disc. A `tone` selects a colour token and its surface token. */
export default function IconBadge({
  icon,
  tone = 'primary',
  color = tone,
  background = `${tone}Surface`,
  size = 40,
  radius = RADIUS.pill,
  children,
}) {
  const { colors } = useThemeTokens();
  const style = {
    width: size,
    height: size,
    borderRadius: radius,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors[background],
  };
  return (
    <View aria-hidden style={style}>
      {icon ? <ThemedIcon icon={icon} color={color} size={Math.round(size * 0.48)} /> : children}
    </View>
  );
}
