import { t } from '@lingui/core/macro';
import { USAGE_TYPES } from '@tama/functions/domain/usage';
import { StyleSheet, View } from 'react-native';

import AmountText from '../../../components/ui/amount-text';
import FlexBox from '../../../components/ui/flex-box';
import StyledText from '../../../components/ui/styled-text';
import SurfaceCard from '../../../components/ui/surface-card';
import { SPACE } from '../../../constants/design-tokens';
import { DARK_USAGE_COLORS, LIGHT_USAGE_COLORS } from '../../../constants/line-colors';
import { useThemeTokens } from '../../../hooks/use-theme-tokens';
import { formatInstant } from '../../../utils/format-dates';
import { formatXof } from '../../../utils/format-values';
import UsageChart from './usage-chart';

const TYPE_LABELS = {
  pass: () => t`Passes`,
  call: () => t`Calls`,
  sms: () => t`SMS`,
  vas: () => t`Services`,
};

function LegendItem({ label, color, costXof }) {
  const cost = formatXof(costXof);
  return (
    <FlexBox isRow accessible aria-label={`${label}: ${cost}`} style={styles.legendItem}>
      <View style={[styles.swatch, { backgroundColor: color }]} />
      <StyledText variant="small" color="textSecondary">
        {label}
      </StyledText>
      <StyledText variant="smallStrong" style={styles.cost}>
        {cost}
      </StyledText>
    </FlexBox>
  );
}

/** The total, daily chart and totals by type of a `summary` from summarizeUsage. */
export default function UsageSummaryCard({ summary: { days, totals } }) {
  const seriesColors = useThemeTokens().isDark ? DARK_USAGE_COLORS : LIGHT_USAGE_COLORS;
  const firstDay = formatInstant(days[0].startAt, 'd MMM');
  const lastDay = formatInstant(days.at(-1).startAt, 'd MMM');
  const period = t`From ${firstDay} to ${lastDay}`;

  return (
    <SurfaceCard>
      <View accessible aria-label={`${period}: ${formatXof(totals.totalXof)}`}>
        <StyledText variant="small" color="textSecondary">
          {period}
        </StyledText>
        <AmountText amountXof={totals.totalXof} variant="display" />
      </View>
      <UsageChart days={days} seriesColors={seriesColors} />
      <View style={styles.legend}>
        {USAGE_TYPES.map((type) => (
          <LegendItem
            key={type}
            label={TYPE_LABELS[type]()}
            color={seriesColors[type]}
            costXof={totals[type]}
          />
        ))}
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.lg, rowGap: SPACE.sm },
  legendItem: { flexGrow: 1, flexBasis: 132, flexWrap: 'wrap', columnGap: 6 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
  cost: { marginLeft: 'auto' },
});
