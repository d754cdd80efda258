import { USAGE_TYPES } from '@tama/functions/domain/usage';
import { View } from 'react-native';

import FlexBox from '../../../components/ui/flex-box';
import StyledText from '../../../components/ui/styled-text';
import { SPACE } from '../../../constants/design-tokens';
import { createThemedStyles } from '../../../hooks/use-theme-tokens';
import { formatInstant } from '../../../utils/format-dates';
import { formatXof } from '../../../utils/format-values';

const CHART_HEIGHT = 104;
const MIN_BAR_HEIGHT = 3;
const WEEK_DAY_COUNT = 7;

function AxisLabel({ startAt, pattern, style }) {
  return (
    <StyledText
      variant="caption"
      color="textSecondary"
      align="center"
      maxFontSizeMultiplier={1.3}
      style={style}
    >
      {formatInstant(startAt, pattern)}
    </StyledText>
  );
}

/** One bar for each of `days`, stacked by usage type in `seriesColors`. */
export default function UsageChart({ days, seriesColors }) {
  const styles = useStyles();
  const isWeek = days.length <= WEEK_DAY_COUNT;
  const maxXof = Math.max(1, ...days.map(({ totalXof }) => totalXof));
  const labelledDays = isWeek ? days : [days[0], days[Math.floor(days.length / 2)], days.at(-1)];

  function renderBar(day) {
    const height = Math.max(MIN_BAR_HEIGHT, (day.totalXof / maxXof) * CHART_HEIGHT);
    return (
      <View
        key={day.startAt}
        accessible
        aria-label={`${formatInstant(day.startAt, 'EEEE d MMMM')}: ${formatXof(day.totalXof)}`}
        style={[styles.bar, isWeek ? styles.wideBar : styles.narrowBar, { height }]}
      >
        {USAGE_TYPES.map((type) => (
          <View key={type} style={{ flexGrow: day[type], backgroundColor: seriesColors[type] }} />
        ))}
      </View>
    );
  }

  return (
    <FlexBox gap="xs">
      <FlexBox isRow align="flex-end" justify="space-between" style={styles.plot}>
        {days.map(renderBar)}
      </FlexBox>
      <FlexBox isRow justify="space-between" aria-hidden>
        {labelledDays.map(({ startAt }) => (
          <AxisLabel
            key={startAt}
            startAt={startAt}
            pattern={isWeek ? 'EEEEE' : 'd MMM'}
            style={isWeek && styles.wideBar}
          />
        ))}
      </FlexBox>
    </FlexBox>
  );
}

const useStyles = createThemedStyles((colors) => ({
  plot: { height: CHART_HEIGHT, marginBottom: SPACE.xs / 2 },
  bar: { flexDirection: 'column-reverse', overflow: 'hidden', backgroundColor: colors.border },
  wideBar: { width: 26, borderRadius: 6 },
  narrowBar: { width: '2.3%', borderRadius: 3 },
}));
