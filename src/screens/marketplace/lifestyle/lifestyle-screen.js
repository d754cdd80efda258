import { t } from '@lingui/core/macro';
import BookOpen from 'lucide-react-native/icons/book-open';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { useState } from 'react';

import { getArticlesQuery } from '../../../api/queries/content';
import QueryList from '../../../components/query-list';
import ChoicePills from '../../../components/ui/choice-pills';
import ScreenLayout from '../../../components/ui/screen-layout';
import { usePagedQuery } from '../../../hooks/use-paged-query';
import { useRuntime } from '../../../hooks/use-runtime';
import CardSkeleton from '../card-skeleton';
import HeaderLink from '../header-link';
import { ARTICLE_KINDS } from './article-kinds';
import ArticlePreview from './article-preview';

export default function LifestyleScreen() {
  const { clock } = useRuntime();
  const [kind, setKind] = useState(null);
  const query = usePagedQuery(getArticlesQuery(kind, clock.now()));

  const options = [
    { value: null, label: t`All` },
    ...Object.entries(ARTICLE_KINDS).map(([value, { getLabel }]) => ({ value, label: getLabel() })),
  ];
  const empty = {
    icon: kind ? ARTICLE_KINDS[kind].icon : Newspaper,
    title: t`Nothing published yet`,
    message: t`News, playlists and recipes appear here as they come out.`,
    action: kind
      ? { label: t`See all`, onPress: () => setKind(null) }
      : { label: t`Try again`, onPress: query.refresh },
  };
  const openedArticlesLink = (
    <HeaderLink icon={BookOpen} label={t`Recently read`} routeName="OpenedArticles" />
  );

  return (
    <ScreenLayout variant="list" title={t`Lifestyle`} headerAction={openedArticlesLink}>
      <QueryList
        query={query}
        header={<ChoicePills options={options} value={kind} onChange={setKind} />}
        skeleton={<CardSkeleton rowCount={2} imageHeight={180} />}
        empty={empty}
        getItemType={(item, index) => (index === 0 ? 'featured' : 'row')}
        renderItem={({ item, index }) => <ArticlePreview article={item} isFeatured={index === 0} />}
      />
    </ScreenLayout>
  );
}
