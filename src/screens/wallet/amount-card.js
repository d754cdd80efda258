import { StyleSheet, View } from 'react-native';

import AmountText from '../../components/ui/amount-text';
import FlexBox from '../../components/ui/flex-box';
import HeroCard from '../../components/ui/hero-card';
import ProgressBar from '../../components/ui/progress-bar';
import StatusPill from '../../components/ui/status-pill';
import StyledText from '../../components/ui/styled-text';

/**
 * The navy card that states a screen's main amount. `status` holds the props of a StatusPill.
 * `progress`, from 0 to 1, adds a bar above `note` and `emphasis`.
 */
export default function AmountCard({ label, amountXof, status, progress, note, emphasis }) {
  return (
    <HeroCard gap="sm" style={styles.card}>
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
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: 20 },
  wrappingRow: { flexWrap: 'wrap' },
});
