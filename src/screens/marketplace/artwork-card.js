import { StyleSheet, View } from 'react-native';

import CatalogImage from '../../components/catalog-image';
import { SPACE } from '../../constants/design-tokens';
import PressableCard from './pressable-card';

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
  return (
    <PressableCard label={label} onPress={onPress} style={style}>
      <CatalogImage imageUrl={imageUrl} icon={icon} style={{ width: '100%', aspectRatio }} />
      <View style={styles.content}>{children}</View>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 2, padding: SPACE.md },
});
