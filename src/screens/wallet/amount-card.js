import { View } from 'react-native';

import AmountText from '../../components/ui/amount-text';
import FlexBox from '../../components/ui/flex-box';
import ProgressBar from '../../components/ui/progress-bar';
import SoundRings from '../../components/ui/sound-rings';
import StatusPill from '../../components/ui/status-pill';
import StyledText from '../../components/ui/styled-text';
import { RADIUS, SPACE } from '../../constants/design-tokens';
import { createThemedStyles } from '../../hooks/use-theme-tokens';

/**
 * The navy card that states a screen's main amount. `status` holds the props of a StatusPill.
 * `progress`, from 0 to 1, adds a bar above `note` and `emphasis`.
 */
export default function AmountCard({ label, amountXof, status, progress, note, emphasis }) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <SoundRings style={styles.rings} />
      <View>
        <FlexBox isRow gap="sm" justify="space-between" style={styles.wrappingRow}>
          <StyledText variant="small" color="onHeaderSecondary">
            {label}
          </StyledText>
          <StatusPill {...status} />
        </FlexBox>
        <AmountText amountXof={amountXof} color="onHeader" />
      </View>
      {progress !== undefined && (
        <ProgressBar
          ratio={progress}
          color={status.tone === 'error' ? 'errorOnHeader' : 'accent'}
          trackColor="headerControl"
        />
      )}
      <FlexBox isRow gap="sm" justify="space-between" style={styles.wrappingRow}>
        <StyledText variant="small" color="onHeaderSecondary">
          {note}
        </StyledText>
        <StyledText variant="smallStrong" color="onHeader">
          {emphasis}
        </StyledText>
      </FlexBox>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: SPACE.sm,
    padding: 20,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
    backgroundColor: colors.header,
  },
  rings: { top: -100, right: -108 },
  wrappingRow: { flexWrap: 'wrap' },
}));
