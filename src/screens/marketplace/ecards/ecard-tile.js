import { useNavigation } from '@react-navigation/native';

import StyledText from '../../../components/ui/styled-text';
import ArtworkCard from '../artwork-card';
import { formatLowestPrice } from '../price-labels';
import { ECARD_CATEGORIES } from './ecard-categories';

function getLowestPrice({ denominations }) {
  const amountsXof = denominations
    .filter(({ isAvailable }) => isAvailable)
    .map(({ denominationXof }) => denominationXof);
  return amountsXof.length > 0 ? Math.min(...amountsXof) : null;
}

export default function EcardTile({ product, style }) {
  const navigation = useNavigation();
  const { icon, getLabel } = ECARD_CATEGORIES[product.category];
  const price = formatLowestPrice(getLowestPrice(product));
  return (
    <ArtworkCard
      label={`${product.name}, ${price}`}
      imageUrl={product.imageUrl}
      icon={icon}
      aspectRatio={1.35}
      onPress={() => navigation.navigate('EcardProduct', { product })}
      style={style}
    >
      <StyledText variant="caption" color="textSecondary">
        {getLabel()}
      </StyledText>
      <StyledText variant="bodyStrong" numberOfLines={2}>
        {product.name}
      </StyledText>
      <StyledText variant="smallStrong" color="primary">
        {price}
      </StyledText>
    </ArtworkCard>
  );
}
