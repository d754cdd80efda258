import { StyleSheet } from 'react-native';

import CatalogImage from '../../../components/catalog-image';
import FlexBox from '../../../components/ui/flex-box';
import StatusPill from '../../../components/ui/status-pill';
import StyledText from '../../../components/ui/styled-text';
import { SPACE } from '../../../constants/design-tokens';
import { localizeText } from '../../../utils/format-values';

const LONG_TITLE_LENGTH = 30;

/** The artwork of an event or a ticket, with its title between an optional `badge` and `caption`. */
export default function EventPoster({
  event,
  badge,
  caption,
  titleVariant = 'heading',
  style,
  children,
}) {
  const title = localizeText(event.title);
  return (
    <CatalogImage imageUrl={event.imageUrl} contentPosition="left" style={style}>
      {children}
      <FlexBox align="flex-start" gap="xs" style={styles.text}>
        {badge && <StatusPill tone="warning" label={badge} />}
        <StyledText
          variant={title.length > LONG_TITLE_LENGTH ? 'title' : titleVariant}
          color="onHeader"
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </StyledText>
        {caption && (
          <StyledText variant="small" color="onHeader">
            {caption}
          </StyledText>
        )}
      </FlexBox>
    </CatalogImage>
  );
}

const styles = StyleSheet.create({
  // The artwork's motif takes the right side.
  text: { width: '50%', marginTop: 'auto', padding: SPACE.lg, paddingRight: 0 },
});
