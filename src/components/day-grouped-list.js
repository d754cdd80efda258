import { getDayKey } from '@tama/functions/domain/time';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../constants/design-tokens';
import { useRuntime } from '../hooks/use-runtime';
import { formatDay } from '../utils/format-dates';
import QueryList from './query-list';
import CardSegment from './ui/card-segment';
import StyledText from './ui/styled-text';

/** A QueryList whose rows form one card for each day of the records' `timeField`. */
export default function DayGroupedList({
  query,
  timeField = 'createdAt',
  renderRow,
  ...listProps
}) {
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
        <CardSegment isFirst={isFirst} isLast={isLast}>
          {renderRow(item)}
        </CardSegment>
      </View>
    );
  }
  return <QueryList query={query} renderItem={renderItem} {...listProps} />;
}

const styles = StyleSheet.create({
  day: { paddingTop: SPACE.xs, paddingBottom: SPACE.sm },
});
