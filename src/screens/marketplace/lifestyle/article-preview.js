import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import CatalogImage from '../../../components/catalog-image';
import FlexBox from '../../../components/ui/flex-box';
import PressableArea from '../../../components/ui/pressable-area';
import StyledText from '../../../components/ui/styled-text';
import { RADIUS, SPACE } from '../../../constants/design-tokens';
import { localizeText } from '../../../utils/format-values';
import ArtworkCard from '../artwork-card';
import { ARTICLE_KINDS } from './article-kinds';
import ArticleLabel from './article-label';

/** A list item that opens `article`: a large card if `isFeatured`, and otherwise a row. */
export default function ArticlePreview({ article, isFeatured }) {
  const navigation = useNavigation();
  const { icon } = ARTICLE_KINDS[article.kind];
  const title = localizeText(article.title);
  const openArticle = () => navigation.navigate('Article', { article });

  if (isFeatured) {
    return (
      <ArtworkCard
        label={title}
        imageUrl={article.imageUrl}
        icon={icon}
        aspectRatio={1.8}
        onPress={openArticle}
        style={styles.card}
      >
        <FlexBox gap="xs">
          <ArticleLabel article={article} />
          <StyledText variant="heading">{title}</StyledText>
          <StyledText color="textSecondary">{localizeText(article.summary)}</StyledText>
        </FlexBox>
      </ArtworkCard>
    );
  }
  return (
    <PressableArea label={title} onPress={openArticle} style={styles.row}>
      <CatalogImage imageUrl={article.imageUrl} icon={icon} style={styles.thumbnail} />
      <FlexBox isFlexible gap="xs">
        <ArticleLabel article={article} />
        <StyledText variant="bodyStrong" numberOfLines={3}>
          {title}
        </StyledText>
      </FlexBox>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACE.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.sm },
  thumbnail: { width: 112, height: 88, borderRadius: RADIUS.control },
});
