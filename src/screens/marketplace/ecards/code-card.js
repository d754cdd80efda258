import { t } from '@lingui/core/macro';
import { StyleSheet } from 'react-native';

import CatalogImage from '../../../components/catalog-image';
import CodePanel from '../../../components/code-panel';
import FlexBox from '../../../components/ui/flex-box';
import StyledText from '../../../components/ui/styled-text';
import SurfaceCard from '../../../components/ui/surface-card';
import { RADIUS } from '../../../constants/design-tokens';
import { localizeText } from '../../../utils/format-values';
import { ECARD_CATEGORIES } from './ecard-categories';

/** A bought e-card. `ecard` has its `code`, `instructions`, `category` and `imageUrl`. */
export default function CodeCard({ ecard, title, subtitle, style }) {
  return (
    <SurfaceCard style={style}>
      <FlexBox isRow gap="md">
        <CatalogImage
          imageUrl={ecard.imageUrl}
          icon={ECARD_CATEGORIES[ecard.category].icon}
          style={styles.artwork}
        />
        <FlexBox isFlexible>
          <StyledText variant="bodyStrong">{title}</StyledText>
          <StyledText variant="small" color="textSecondary">
            {subtitle}
          </StyledText>
        </FlexBox>
      </FlexBox>
      <CodePanel label={t`Your code`} code={ecard.code} />
      <StyledText variant="small" color="textSecondary">
        {localizeText(ecard.instructions)}
      </StyledText>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  artwork: { width: 72, height: 52, borderRadius: RADIUS.control },
});
