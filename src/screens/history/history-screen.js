import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { getMonthKey } from '@tama/functions/domain/months';
import FileDown from 'lucide-react-native/icons/file-down';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import DayGroupedList from '../../components/day-grouped-list';
import TransactionRow from '../../components/transaction-row';
import ChoicePills from '../../components/ui/choice-pills';
import IconButton from '../../components/ui/icon-button';
import ScreenLayout from '../../components/ui/screen-layout';
import SkeletonRows from '../../components/ui/skeleton-rows';
import { SPACE } from '../../constants/design-tokens';
import { useUser } from '../../hooks/use-account';
import { useIsOnline, useRuntime } from '../../hooks/use-runtime';
import { listHistoryFilters } from './history-filters';
import StatementSheet from './statement-sheet';
import SummaryPreview from './summary-preview';
import { useFilteredHistory } from './use-filtered-history';

// With FlashList's default of half a screen, a tall phone would read a second page on opening.
const NEXT_PAGE_THRESHOLD = 0.15;

function TransactionList({ filter, header }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const query = useFilteredHistory(filter.kinds);
  const { actionLabel, routeName, ...emptyMessage } = filter.empty;
  const action = {
    label: actionLabel,
    isDisabled: !isOnline,
    onPress: () => navigation.navigate(routeName),
  };
  return (
    <DayGroupedList
      query={query}
      header={query.data?.length > 0 && header}
      skeleton={<SkeletonRows rowCount={8} />}
      empty={{ ...emptyMessage, action }}
      onEndReachedThreshold={NEXT_PAGE_THRESHOLD}
      renderRow={(transaction) => <TransactionRow isDayShown transaction={transaction} />}
    />
  );
}

export default function HistoryScreen() {
  const { clock } = useRuntime();
  const hasWallet = useUser()?.hasWallet !== false;
  const [filterValue, setFilterValue] = useState('all');
  const [isStatementOpen, setIsStatementOpen] = useState(false);
  const filters = listHistoryFilters();
  const month = getMonthKey(clock.now());

  const statementButton = hasWallet && (
    <IconButton
      icon={FileDown}
      label={t`Get a statement`}
      onPress={() => setIsStatementOpen(true)}
    />
  );
  return (
    <ScreenLayout variant="list" title={t`History`} headerAction={statementButton}>
      <View style={styles.filters}>
        <ChoicePills options={filters} value={filterValue} onChange={setFilterValue} />
      </View>
      <TransactionList
        key={filterValue}
        filter={filters.find(({ value }) => value === filterValue)}
        header={hasWallet && filterValue === 'all' && <SummaryPreview month={month} />}
      />
      {isStatementOpen && (
        <StatementSheet initialMonth={month} onClose={() => setIsStatementOpen(false)} />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: SPACE.lg, paddingVertical: 6 },
});
