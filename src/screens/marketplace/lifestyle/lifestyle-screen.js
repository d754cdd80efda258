import { t } from '@lingui/core/macro';
import BookOpen from 'lucide-react-native/icons/book-open';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { useState } from 'react';

import { getArticlesQuery, OPENED_ARTICLES_ENTRY } from '../../../api/queries/content';
import QueryList from '../../../components/query-list';
import ChoicePills from '../../../components/ui/choice-pills';
import ScreenLayout from '../../../components/ui/screen-layout';
import { usePagedQuery } from '../../../hooks/use-paged-query';
import { useCacheEntry } from '../../../hooks/use-query';
import { useRuntime } from '../../../hooks/use-runtime';
import CardSkeleton from '../card-skeleton';
import { ARTICLE_KINDS } from './article-kinds';
import ArticlePreview from './article-preview';

function PublishedArticles({ kind, header, onShowAll }) {
  const { clock } = useRuntime();
  const query = usePagedQuery(getArticlesQuery(kind, clock.now()));
  const empty = {
    icon: kind ? ARTICLE_KINDS[kind].icon : Newspaper,
    title: t`Nothing published yet`,
    message: t`News, playlists and recipes appear here as they come out.`,
    action: kind
      ? { label: t`See all`, onPress: onShowAll }
      : { label: t`Try again`, onPress: query.refresh },
  };
  return (
    <QueryList
      query={query}
      header={header}
      skeleton={<CardSkeleton rowCount={2} imageHeight={180} />}
      empty={empty}
      getItemType={(item, index) => (index === 0 ? 'featured' : 'row')}
      renderItem={({ item, index }) => <ArticlePreview article={item} isFeatured={index === 0} />}
    />
  );
}

function OpenedArticles({ header, onShowAll }) {
  const articles = useCacheEntry(OPENED_ARTICLES_ENTRY).data ?? [];
  const empty = {
    icon: BookOpen,
    title: t`Nothing opened yet`,
    message: t`What you open stays here, to read again without a connection.`,
    action: { label: t`See all`, onPress: onShowAll },
  };
  return (
    <QueryList
      query={{ data: articles }}
      refreshControl={undefined}
      header={header}
      empty={empty}
      renderItem={({ item }) => <ArticlePreview article={item} />}
    />
  );
}

export default function LifestyleScreen() {
  const [filter, setFilter] = useState(null);
  const options = [
    { value: null, label: t`All` },
    ...Object.entries(ARTICLE_KINDS).map(([value, { getLabel }]) => ({ value, label: getLabel() })),
    { value: 'opened', label: t`Opened` },
  ];
  const listProps = {
    header: <ChoicePills options={options} value={filter} onChange={setFilter} />,
    onShowAll: () => setFilter(null),
  };
  return (
    <ScreenLayout variant="list" title={t`Lifestyle`}>
      {filter === 'opened' ? (
        <OpenedArticles {...listProps} />
      ) : (
        <PublishedArticles kind={filter} {...listProps} />
      )}
    </ScreenLayout>
  );
}
