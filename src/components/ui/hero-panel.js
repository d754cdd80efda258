import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACE } from '../../constants/design-tokens';
import { createThemedStyles } from '../../hooks/use-theme-tokens';
import SoundRings from './sound-rings';

/**
 * The navy panel for ScreenLayout's `hero`. The first card below covers `overlap` points of it.
 * `isCentered` centres its children and its rings.
 */
export default function HeroPanel({ isRounded, isCentered, overlap = 0, children }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const spacing = {
    paddingTop: top + SPACE.sm,
    paddingBottom: SPACE.lg + overlap,
    marginBottom: overlap > 0 ? -overlap - SPACE.lg : 0,
  };
  const ringPosition = isCentered ? { top: top - 84 } : { top: top - 72, right: -96 };
  return (
    <View
      style={[styles.panel, isRounded && styles.rounded, isCentered && styles.centered, spacing]}
    >
      <SoundRings style={ringPosition} />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    overflow: 'hidden',
    backgroundColor: colors.header,
  },
  rounded: { borderBottomLeftRadius: RADIUS.sheet, borderBottomRightRadius: RADIUS.sheet },
  centered: { alignItems: 'center' },
}));
