import { useNavigation } from '@react-navigation/native';

import PressableArea from '../../../components/ui/pressable-area';
import StyledText from '../../../components/ui/styled-text';
import { SPACE } from '../../../constants/design-tokens';
import { localizeText } from '../../../utils/format-values';
import ProductImage from './product-image';
import { describeProduct, describeStock } from './product-labels';
import ProductPrice from './product-price';

export default function ProductCard({ product, style }) {
  const navigation = useNavigation();
  const stock = describeStock(product);
  return (
    <PressableArea
      label={describeProduct(product)}
      onPress={() => navigation.navigate('Product', { product })}
      style={style}
    >
      <ProductImage product={product} style={{ marginBottom: SPACE.sm }} />
      <StyledText variant="small" numberOfLines={2}>
        {localizeText(product.name)}
      </StyledText>
      <ProductPrice product={product} />
      {stock.isScarce && (
        <StyledText variant="captionStrong" color={stock.tone}>
          {stock.label}
        </StyledText>
      )}
    </PressableArea>
  );
}
