import { t } from '@lingui/core/macro';
import BookOpen from 'lucide-react-native/icons/book-open';

import { OPENED_ARTICLES_ENTRY } from '../../../api/queries/content';
import QueryList from '../../../components/query-list';
import ScreenLayout from '../../../components/ui/screen-layout';
import { useCacheEntry } from '../../../hooks/use-query';
import ArticlePreview from './article-preview';

export default function OpenedArticlesScreen({ navigation }) {
  const { data = [], fetchedAt } = useCacheEntry(OPENED_ARTICLES_ENTRY);
  const empty = {
    icon: BookOpen,
    title: t`Nothing opened yet`,
    message: t`What you open stays here, to read again without a connection.`,
    action: { label: t`Find something to read`, onPress: navigation.goBack },
  };
  return (
    <ScreenLayout variant="list" title={t`Recently read`}>
      <QueryList
        query={{ data, fetchedAt }}
        refreshControl={undefined}
        empty={empty}
        renderItem={({ item }) => <ArticlePreview article={item} />}
      />
    </ScreenLayout>
  );
}
