import { t } from '@lingui/core/macro';
import { FlashList } from '@shopify/flash-list';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACE } from '../constants/design-tokens';
import { useThemeTokens } from '../hooks/use-theme-tokens';
import ConnectionNotice from './connection-notice';
import ErrorNotice from './error-notice';
import QueryContent from './query-content';
import PullToRefresh from './ui/pull-to-refresh';

function PageFooter({ query }) {
  const { colors } = useThemeTokens();
  return (
    <View style={styles.footer}>
      {query.isLoadingNextPage && (
        <ActivityIndicator color={colors.primary} aria-label={t`Loading`} />
      )}
      <ErrorNotice
        error={query.nextPageError}
        action={{ label: t`Try again`, onPress: query.loadNextPage }}
      />
    </View>
  );
}

/**
 * A FlashList of a useQuery or usePagedQuery result, with every state, for ScreenLayout's 'list'
 * variant. `items` replaces `query.data` when the screen filters or groups it.
 */
export default function QueryList({
  query,
  items = query.data,
  header,
  skeleton,
  empty,
  ...listProps
}) {
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      refreshControl={<PullToRefresh onRefresh={query.refresh} />}
      onEndReached={query.loadNextPage}
      ListHeaderComponent={
        <View style={styles.header}>
          {query.data && <ConnectionNotice queries={[query]} />}
          {header}
        </View>
      }
      ListEmptyComponent={
        <QueryContent query={{ ...query, data: items }} skeleton={skeleton} empty={empty} />
      }
      ListFooterComponent={<PageFooter query={query} />}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACE.lg },
  header: { gap: SPACE.md, paddingTop: 6, paddingBottom: SPACE.md },
  footer: { paddingVertical: SPACE.lg },
});
