import { t } from '@lingui/core/macro';
import { getProductPrice } from '@tama/functions/domain/store';
import { StyleSheet } from 'react-native';

import FlexBox from '../../../components/ui/flex-box';
import StyledText from '../../../components/ui/styled-text';
import { SPACE } from '../../../constants/design-tokens';
import { formatXof } from '../../../utils/format-values';

/** The price of `product`, followed by the regular price if it has an offer. */
export default function ProductPrice({ product, variant = 'title', isOnHeader }) {
  const regularPrice = formatXof(product.priceXof);
  return (
    <FlexBox isRow align="baseline" style={styles.row}>
      <StyledText variant={variant} color={isOnHeader ? 'accent' : 'text'}>
        {formatXof(getProductPrice(product))}
      </StyledText>
      {product.offerPriceXof ? (
        <StyledText
          variant={variant === 'display' ? 'body' : 'caption'}
          color={isOnHeader ? 'onHeaderSecondary' : 'textSecondary'}
          aria-label={t`Instead of ${regularPrice}`}
          style={styles.regularPrice}
        >
          {regularPrice}
        </StyledText>
      ) : null}
    </FlexBox>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', columnGap: SPACE.sm },
  regularPrice: { textDecorationLine: 'line-through' },
});
