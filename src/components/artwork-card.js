import { View } from 'react-native';

import { RADIUS, SPACE } from '../constants/design-tokens';
import { createThemedStyles } from '../hooks/use-theme-tokens';
import CatalogImage from './catalog-image';
import PressableArea from './ui/pressable-area';

/** A pressable card with artwork above `children`. */
export default function ArtworkCard({
  label,
  imageUrl,
  icon,
  aspectRatio = 1.6,
  onPress,
  style,
  children,
}) {
  const styles = useStyles();
  return (
    <PressableArea label={label} onPress={onPress} style={[styles.card, style]}>
      <CatalogImage imageUrl={imageUrl} icon={icon} style={{ width: '100%', aspectRatio }} />
      <View style={styles.content}>{children}</View>
    </PressableArea>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  content: { flexGrow: 1, gap: 2, padding: SPACE.md },
}));
