import FlexBox from '../../../components/ui/flex-box';
import StatusPill from '../../../components/ui/status-pill';
import StyledText from '../../../components/ui/styled-text';
import { SPACE } from '../../../constants/design-tokens';
import { ARTICLE_KINDS } from './article-kinds';

/** The kind and the length of `article`. */
export default function ArticleLabel({ article }) {
  const { tone, getLabel, describeLength } = ARTICLE_KINDS[article.kind];
  return (
    <FlexBox isRow style={{ flexWrap: 'wrap', columnGap: SPACE.sm }}>
      <StatusPill tone={tone} label={getLabel()} />
      <StyledText variant="caption" color="textSecondary">
        {describeLength(article)}
      </StyledText>
    </FlexBox>
  );
}
