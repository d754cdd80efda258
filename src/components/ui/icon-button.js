import { StyleSheet, View } from 'react-native';

import { RADIUS, TOUCH_TARGET } from '../../constants/design-tokens';
import { useThemeTokens } from '../../hooks/use-theme-tokens';
import PressableArea from './pressable-area';
import ThemedIcon from './themed-icon';

/** A 48-point control that shows only `icon`. `color` and `background` are token names. */
export default function IconButton({
  icon,
  color = 'text',
  background = 'transparent',
  children,
  ...props
}) {
  const { colors } = useThemeTokens();
  return (
    <PressableArea style={styles.target} {...props}>
      <View style={[styles.circle, { backgroundColor: colors[background] }]}>
        <ThemedIcon icon={icon} color={color} />
      </View>
      {children}
    </PressableArea>
  );
}

const CENTERED = { alignItems: 'center', justifyContent: 'center' };
const styles = StyleSheet.create({
  target: { ...CENTERED, width: TOUCH_TARGET, height: TOUCH_TARGET },
  circle: { ...CENTERED, width: 40, height: 40, borderRadius: RADIUS.pill },
});
