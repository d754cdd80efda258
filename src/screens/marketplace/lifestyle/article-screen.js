import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import ContactAvatar from '../../../components/ui/contact-avatar';
import FlexBox from '../../../components/ui/flex-box';
import ListRow from '../../../components/ui/list-row';
import ScreenLayout from '../../../components/ui/screen-layout';
import StyledText from '../../../components/ui/styled-text';
import { useRuntime } from '../../../hooks/use-runtime';
import { formatDate } from '../../../utils/format-dates';
import { localizeText } from '../../../utils/format-values';
import ArtworkHero from '../artwork-hero';
import { ARTICLE_KINDS } from './article-kinds';
import ArticleLabel from './article-label';
import RecipeGuide from './recipe-guide';
import { saveOpenedArticle } from './save-opened-article';
import TrackList from './track-list';

/** The reader. Route params: `article`, which is stored so that it opens again offline. */
export default function ArticleScreen({ route }) {
  const { article } = route.params;
  const { cache } = useRuntime();
  useEffect(() => saveOpenedArticle(cache, article), [cache, article]);

  const { icon, tone } = ARTICLE_KINDS[article.kind];
  const paragraphs = localizeText(article.body).split('\n\n');
  return (
    <ScreenLayout
      background="surface"
      title={localizeText(article.title)}
      hero={<ArtworkHero imageUrl={article.imageUrl} icon={icon} />}
    >
      <FlexBox gap="sm">
        <ArticleLabel article={article} />
        <StyledText variant="display" role="heading">
          {localizeText(article.title)}
        </StyledText>
        <StyledText color="textSecondary">{localizeText(article.summary)}</StyledText>
        <ListRow
          leading={<ContactAvatar name={article.author} tone={tone} />}
          title={article.author}
          subtitle={formatDate(article.publishedAt)}
          style={styles.byline}
        />
      </FlexBox>
      {paragraphs.map((paragraph, index) => (
        <StyledText key={index} selectable style={styles.paragraph}>
          {paragraph}
        </StyledText>
      ))}
      {article.kind === 'music' && <TrackList tracks={article.tracks} />}
      {article.kind === 'recipe' && <RecipeGuide recipe={article} />}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  byline: { minHeight: 0, paddingBottom: 0 },
  paragraph: { fontSize: 17, lineHeight: 27 },
});
