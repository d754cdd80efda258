import CatalogImage from '../../../components/catalog-image';
import StyledText from '../../../components/ui/styled-text';
import { RADIUS, SPACE } from '../../../constants/design-tokens';
import { createThemedStyles } from '../../../hooks/use-theme-tokens';
import { CATEGORY_DETAILS, describeDiscount } from './product-labels';

/** The artwork of `product`, with its discount in a corner. */
export default function ProductImage({ product, style }) {
  const styles = useStyles();
  const discount = describeDiscount(product);
  return (
    <CatalogImage
      imageUrl={product.imageUrl}
      icon={CATEGORY_DETAILS[product.category].icon}
      style={[styles.image, style]}
    >
      {discount && (
        <StyledText variant="captionStrong" color="accent" style={styles.discount}>
          {discount}
        </StyledText>
      )}
    </CatalogImage>
  );
}

const useStyles = createThemedStyles((colors) => ({
  image: { aspectRatio: 1, alignItems: 'flex-start', borderRadius: RADIUS.card },
  discount: {
    margin: SPACE.sm,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 3,
    overflow: 'hidden',
    borderRadius: 11,
    backgroundColor: colors.header,
  },
}));
