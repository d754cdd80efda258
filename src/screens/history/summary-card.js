import { t } from '@lingui/core/macro';
import { StyleSheet } from 'react-native';

import FlexBox from '../../components/ui/flex-box';
import SoundRings from '../../components/ui/sound-rings';
import StyledText from '../../components/ui/styled-text';
import { RADIUS, SPACE } from '../../constants/design-tokens';
import { useThemeTokens } from '../../hooks/use-theme-tokens';
import { formatXof } from '../../utils/format-values';

/** Returns the three totals of `summary`, each `{ label, value, color }`. */
export function listSummaryTotals({ moneyInXof, moneyOutXof, feesXof }) {
  return [
    { label: t`Money in`, value: formatXof(moneyInXof), color: 'successOnHeader' },
    { label: t`Money out`, value: formatXof(moneyOutXof), color: 'onHeader' },
    { label: t`Fees`, value: formatXof(feesXof), color: 'accent' },
  ];
}

/** A navy card with `children` above the month's money in, money out and fees. */
export default function SummaryCard({ summary, children }) {
  const { colors } = useThemeTokens();
  return (
    <FlexBox gap="md" style={[styles.card, { backgroundColor: colors.header }]}>
      <SoundRings style={styles.rings} />
      {children}
      <FlexBox isRow gap="sm" justify="space-between" style={styles.totals}>
        {listSummaryTotals(summary).map(({ label, value, color }) => (
          <FlexBox key={label} accessible aria-label={`${label}: ${value}`}>
            <StyledText variant="small" color="onHeaderSecondary">
              {label}
            </StyledText>
            <StyledText variant="title" color={color}>
              {value}
            </StyledText>
          </FlexBox>
        ))}
      </FlexBox>
    </FlexBox>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.lg, borderRadius: RADIUS.card, overflow: 'hidden' },
  rings: { top: -110, right: -110 },
  totals: { flexWrap: 'wrap' },
});
