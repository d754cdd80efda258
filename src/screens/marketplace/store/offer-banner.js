import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import FlexBox from '../../../components/ui/flex-box';
import HeroCard from '../../../components/ui/hero-card';
import PressableArea from '../../../components/ui/pressable-area';
import StyledText from '../../../components/ui/styled-text';
import { SPACE } from '../../../constants/design-tokens';
import { localizeText } from '../../../utils/format-values';
import ProductImage from './product-image';
import { describeProduct } from './product-labels';
import ProductPrice from './product-price';

/** A product on offer, in the row at the top of the store. */
export default function OfferBanner({ product }) {
  const navigation = useNavigation();
  return (
    <PressableArea
      label={`${t`Exclusive offer`}, ${describeProduct(product)}`}
      onPress={() => navigation.navigate('Product', { product })}
    >
      <HeroCard isRow gap="sm" style={styles.banner}>
        <FlexBox isFlexible gap="xs">
          <StyledText variant="captionStrong" color="onHeaderSecondary">
            {t`Exclusive offer`}
          </StyledText>
          <StyledText variant="title" color="onHeader" numberOfLines={2}>
            {localizeText(product.name)}
          </StyledText>
          <ProductPrice isOnHeader product={product} variant="heading" />
        </FlexBox>
        <ProductImage product={product} style={styles.image} />
      </HeroCard>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  banner: { flexGrow: 1, width: 284, padding: SPACE.md, paddingLeft: SPACE.lg },
  image: { width: 120, borderRadius: SPACE.md },
});
