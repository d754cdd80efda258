import { getDayKey } from '@tama/functions/domain/time';
import { View } from 'react-native';

import { RADIUS, SPACE } from '../constants/design-tokens';
import { useRuntime } from '../hooks/use-runtime';
import { createThemedStyles } from '../hooks/use-theme-tokens';
import { formatDay } from '../utils/format-dates';
import QueryList from './query-list';
import StyledText from './ui/styled-text';

/** A QueryList whose rows form one card for each day of the records' `timeField`. */
export default function DayGroupedList({
  query,
  timeField = 'createdAt',
  renderRow,
  ...listProps
}) {
  const styles = useStyles();
  const { clock } = useRuntime();
  const days = query.data?.map((record) => getDayKey(record[timeField]));

  function renderItem({ item, index }) {
    const isFirst = days[index] !== days[index - 1];
    const isLast = days[index] !== days[index + 1];
    return (
      <View>
        {isFirst && (
          <StyledText variant="smallStrong" color="textSecondary" role="heading" style={styles.day}>
            {formatDay(item[timeField], clock.now())}
          </StyledText>
        )}
        <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
          {!isFirst && <View style={styles.divider} />}
          {renderRow(item)}
        </View>
      </View>
    );
  }
  return <QueryList query={query} renderItem={renderItem} {...listProps} />;
}

const useStyles = createThemedStyles((colors) => ({
  day: { paddingTop: SPACE.xs, paddingBottom: SPACE.sm },
  row: {
    paddingHorizontal: SPACE.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastRow: {
    marginBottom: SPACE.md,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  divider: { height: 1, backgroundColor: colors.border },
}));
