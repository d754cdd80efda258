import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';

import ArtworkCard from '../../../components/artwork-card';
import StyledText from '../../../components/ui/styled-text';
import { formatXof } from '../../../utils/format-values';
import { ECARD_CATEGORIES } from './ecard-categories';

function describePrice({ denominations }) {
  const amountsXof = denominations
    .filter(({ isAvailable }) => isAvailable)
    .map(({ denominationXof }) => denominationXof);
  if (amountsXof.length === 0) return t`Sold out`;
  const price = formatXof(Math.min(...amountsXof));
  return t`From ${price}`;
}

export default function EcardTile({ product, style }) {
  const navigation = useNavigation();
  const { icon, getLabel } = ECARD_CATEGORIES[product.category];
  const price = describePrice(product);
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
