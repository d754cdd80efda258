import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '../../constants/design-tokens';
import IconBadge from './icon-badge';
import PressableArea from './pressable-area';
import StyledText from './styled-text';

/** A grid of `tiles`, each `{ icon, label, onPress, isDisabled? }`. */
export default function TileGrid({ tiles, columnCount = 4 }) {
  return (
    <View style={styles.grid}>
      {tiles.map(({ icon, label, onPress, isDisabled }) => (
        <PressableArea
          key={label}
          label={label}
          onPress={onPress}
          isDisabled={isDisabled}
          style={[styles.tile, { width: `${100 / columnCount}%` }]}
        >
          <IconBadge icon={icon} size={52} radius={RADIUS.card} />
          <StyledText variant="captionStrong" align="center" maxFontSizeMultiplier={1.3}>
            {label}
          </StyledText>
        </PressableArea>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.md, marginHorizontal: -SPACE.xs },
  tile: { alignItems: 'center', gap: 6 },
});
