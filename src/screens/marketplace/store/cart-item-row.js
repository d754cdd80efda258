import { MAX_ITEM_QUANTITY } from '@tama/functions/domain/store';
import { StyleSheet } from 'react-native';

import FlexBox from '../../../components/ui/flex-box';
import QuantityStepper from '../../../components/ui/quantity-stepper';
import StyledText from '../../../components/ui/styled-text';
import { SPACE } from '../../../constants/design-tokens';
import { formatXof, localizeText } from '../../../utils/format-values';
import ItemImage from './item-image';

/** An item of the cart. `isLocked` shows its quantity without the controls. */
export default function CartItemRow({ item, isLocked, onChangeQuantity }) {
  const name = localizeText(item.name);
  return (
    <FlexBox isRow gap="md" style={styles.row}>
      <ItemImage item={item} size={72} />
      <FlexBox isFlexible gap="xs">
        <StyledText variant="bodyStrong" numberOfLines={2}>
          {name}
        </StyledText>
        <FlexBox isRow gap="xs" justify="space-between" style={styles.controls}>
          <StyledText variant="title">{formatXof(item.unitPriceXof * item.qty)}</StyledText>
          {isLocked ? (
            <StyledText color="textSecondary">{`× ${item.qty}`}</StyledText>
          ) : (
            <QuantityStepper
              isRemovable
              name={name}
              value={item.qty}
              maxValue={MAX_ITEM_QUANTITY}
              onChange={onChangeQuantity}
            />
          )}
        </FlexBox>
      </FlexBox>
    </FlexBox>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACE.md },
  controls: { flexWrap: 'wrap' },
});
