import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '../../constants/design-tokens';
import { useThemeTokens } from '../../hooks/use-theme-tokens';
import StyledText from './styled-text';

export default function StatusPill({ label, tone = 'success', style }) {
  const { colors } = useThemeTokens();
  return (
    <View style={[styles.pill, { backgroundColor: colors[`${tone}Surface`] }, style]}>
      <StyledText variant="captionStrong" color={tone}>
        {label}
      </StyledText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: SPACE.sm, paddingVertical: 3, borderRadius: RADIUS.pill },
});
