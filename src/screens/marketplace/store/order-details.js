import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { isOrderCancellable } from '@tama/functions/domain/store';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';

import SupportButton from '../../../components/support-button';
import ActionButton from '../../../components/ui/action-button';
import DashedDivider from '../../../components/ui/dashed-divider';
import FlexBox from '../../../components/ui/flex-box';
import IconBadge from '../../../components/ui/icon-badge';
import ListRow from '../../../components/ui/list-row';
import StyledText from '../../../components/ui/styled-text';
import SurfaceCard from '../../../components/ui/surface-card';
import { useIsOnline } from '../../../hooks/use-runtime';
import { formatXof } from '../../../utils/format-values';
import AddressRow from './address-row';
import CancelOrderSheet from './cancel-order-sheet';
import { describeExpectedDelivery, ORDER_STATES } from './order-labels';
import OrderSummary from './order-summary';
import OrderTimeline from './order-timeline';

/** Returns what happens next to `order`, or where its money went. */
function describeOutlook({ state, cancelCause, fundingSource, totalXof, expectedDeliveryAt }) {
  if (state === 'placed') return t`Your items are reserved. No need to pay again.`;
  if (state === 'delivered') return t`Thank you for your order.`;
  if (state !== 'cancelled') return describeExpectedDelivery(expectedDeliveryAt);
  if (cancelCause === 'payment_failed') return t`The payment failed. Nothing was charged.`;
  const total = formatXof(totalXof);
  return fundingSource === 'card'
    ? t`The receipt tracks the refund of ${total} to your card.`
    : t`${total} refunded to your wallet.`;
}

export default function OrderDetails({ order }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [isCancelSheetShown, setIsCancelSheetShown] = useState(false);
  const { state, transactionId, reference } = order;
  const { tone, icon, getLabel } = ORDER_STATES[state];
  return (
    <>
      <SurfaceCard>
        <FlexBox isRow gap="md">
          <IconBadge icon={icon} tone={tone} size={52} />
          <FlexBox isFlexible>
            <StyledText variant="heading" role="heading" aria-live="polite">
              {getLabel()}
            </StyledText>
            <StyledText variant="small" color="textSecondary">
              {describeOutlook(order)}
            </StyledText>
          </FlexBox>
        </FlexBox>
        <DashedDivider />
        <OrderTimeline order={order} />
      </SurfaceCard>
      <OrderSummary order={order} />
      <SurfaceCard isList>
        <AddressRow address={order.delivery} />
        <ListRow
          leading={<IconBadge icon={ReceiptText} />}
          title={state === 'placed' ? t`See the payment` : t`See the receipt`}
          subtitle={reference}
          onPress={() => navigation.navigate('Receipt', { transactionId })}
        />
      </SurfaceCard>
      <FlexBox gap="sm">
        <SupportButton />
        {isOrderCancellable(order) && (
          <ActionButton
            variant="danger"
            label={t`Cancel the order`}
            isDisabled={!isOnline}
            onPress={() => setIsCancelSheetShown(true)}
          />
        )}
      </FlexBox>
      {isCancelSheetShown && (
        <CancelOrderSheet order={order} onClose={() => setIsCancelSheetShown(false)} />
      )}
    </>
  );
}
