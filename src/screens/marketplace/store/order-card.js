import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import FlexBox from '../../../components/ui/flex-box';
import PressableArea from '../../../components/ui/pressable-area';
import StatusPill from '../../../components/ui/status-pill';
import StyledText from '../../../components/ui/styled-text';
import SurfaceCard from '../../../components/ui/surface-card';
import { SPACE } from '../../../constants/design-tokens';
import { formatDate } from '../../../utils/format-dates';
import { formatXof, localizeText } from '../../../utils/format-values';
import ItemImage from './item-image';
import { describeExpectedDelivery, describeItemCount, ORDER_STATES } from './order-labels';

/** An order in My orders. */
export default function OrderCard({ order }) {
  const navigation = useNavigation();
  const { id, items, state, totalXof, createdAt, expectedDeliveryAt } = order;
  const { tone, getLabel } = ORDER_STATES[state];
  const names = items.map(({ name }) => localizeText(name)).join(', ');
  const total = formatXof(totalXof);
  const isAwaited = state === 'paid' || state === 'shipped';
  return (
    <PressableArea
      label={[names, total, getLabel()].join(', ')}
      onPress={() => navigation.navigate('Order', { orderId: id, order })}
    >
      <SurfaceCard style={styles.card}>
        <FlexBox isRow gap="sm" justify="space-between">
          <StatusPill tone={tone} label={getLabel()} />
          <StyledText variant="small" color="textSecondary">
            {formatDate(createdAt)}
          </StyledText>
        </FlexBox>
        <FlexBox isRow gap="md">
          <ItemImage item={items[0]} size={64} />
          <FlexBox isFlexible>
            <StyledText variant="bodyStrong" numberOfLines={2}>
              {names}
            </StyledText>
            <StyledText variant="small" color="textSecondary">
              {`${describeItemCount(items)} · ${total}`}
            </StyledText>
            {isAwaited && (
              <StyledText variant="smallStrong" color="primary">
                {describeExpectedDelivery(expectedDeliveryAt)}
              </StyledText>
            )}
          </FlexBox>
        </FlexBox>
      </SurfaceCard>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACE.md, paddingHorizontal: SPACE.md, paddingVertical: SPACE.md },
});
