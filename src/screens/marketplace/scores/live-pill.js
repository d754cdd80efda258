import { StyleSheet, View } from 'react-native';

import FlexBox from '../../../components/ui/flex-box';
import StyledText from '../../../components/ui/styled-text';
import { RADIUS, SPACE } from '../../../constants/design-tokens';
import { useIsOnline } from '../../../hooks/use-runtime';
import { useThemeTokens } from '../../../hooks/use-theme-tokens';
import { formatMatchStatus } from './match-labels';

/** The minute of a live match. Offline it loses its dot and colour, because the minute is stale. */
export default function LivePill({ match }) {
  const { colors } = useThemeTokens();
  const isOnline = useIsOnline();
  const tone = isOnline ? 'error' : 'neutral';
  return (
    <FlexBox isRow gap="xs" style={[styles.pill, { backgroundColor: colors[`${tone}Surface`] }]}>
      {isOnline && <View style={[styles.dot, { backgroundColor: colors.error }]} />}
      <StyledText variant="captionStrong" color={tone}>
        {formatMatchStatus(match)}
      </StyledText>
    </FlexBox>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: SPACE.sm, paddingVertical: 3, borderRadius: RADIUS.pill },
  dot: { width: 6, height: 6, borderRadius: RADIUS.pill },
});
