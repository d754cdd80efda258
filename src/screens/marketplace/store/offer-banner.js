import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';

import FlexBox from '../../../components/ui/flex-box';
import PressableArea from '../../../components/ui/pressable-area';
import SoundRings from '../../../components/ui/sound-rings';
import StyledText from '../../../components/ui/styled-text';
import { RADIUS, SPACE } from '../../../constants/design-tokens';
import { createThemedStyles } from '../../../hooks/use-theme-tokens';
import { localizeText } from '../../../utils/format-values';
import ProductImage from './product-image';
import { describeProduct } from './product-labels';
import ProductPrice from './product-price';

/** A product on offer, in the row at the top of the store. */
export default function OfferBanner({ product }) {
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <PressableArea
      label={`${t`Exclusive offer`}, ${describeProduct(product)}`}
      onPress={() => navigation.navigate('Product', { product })}
      style={styles.banner}
    >
      <SoundRings size={220} style={styles.rings} />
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
    </PressableArea>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    width: 284,
    padding: SPACE.md,
    paddingLeft: SPACE.lg,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: colors.header,
  },
  rings: { top: -40, right: -40 },
  image: { width: 120, borderRadius: SPACE.md },
}));
