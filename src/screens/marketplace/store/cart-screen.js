import { t } from '@lingui/core/macro';
import { FREE_DELIVERY_MIN_XOF } from '@tama/functions/domain/delivery';
import { getSubtotalXof } from '@tama/functions/domain/store';
import Clock from 'lucide-react-native/icons/clock';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import Truck from 'lucide-react-native/icons/truck';

import ConnectionNotice from '../../../components/connection-notice';
import ActionButton from '../../../components/ui/action-button';
import DetailRow from '../../../components/ui/detail-row';
import FlexBox from '../../../components/ui/flex-box';
import IconBadge from '../../../components/ui/icon-badge';
import NoticeBanner from '../../../components/ui/notice-banner';
import ProgressBar from '../../../components/ui/progress-bar';
import ScreenLayout from '../../../components/ui/screen-layout';
import StateMessage from '../../../components/ui/state-message';
import StyledText from '../../../components/ui/styled-text';
import SurfaceCard from '../../../components/ui/surface-card';
import { useIsOnline } from '../../../hooks/use-runtime';
import { formatXof } from '../../../utils/format-values';
import CartItemRow from './cart-item-row';
import { describeItemCount } from './order-labels';
import { useCart } from './use-cart';
import { useDeliveryAddress } from './use-delivery-address';

function FreeDeliveryProgress({ subtotalXof }) {
  const isFree = subtotalXof >= FREE_DELIVERY_MIN_XOF;
  const missing = formatXof(FREE_DELIVERY_MIN_XOF - subtotalXof);
  const tone = isFree ? 'success' : 'primary';
  return (
    <SurfaceCard>
      <FlexBox isRow gap="md">
        <IconBadge icon={Truck} tone={tone} />
        <FlexBox isFlexible gap="sm">
          <StyledText variant="smallStrong">
            {isFree ? t`Your delivery is free` : t`${missing} more for free delivery`}
          </StyledText>
          <ProgressBar ratio={subtotalXof / FREE_DELIVERY_MIN_XOF} color={tone} />
        </FlexBox>
      </FlexBox>
    </SurfaceCard>
  );
}

export default function CartScreen({ navigation }) {
  const isOnline = useIsOnline();
  const { items, pendingPayment, setQuantity } = useCart();
  const hasAddress = useDeliveryAddress() !== null;
  const subtotalXof = getSubtotalXof(items);

  if (items.length === 0) {
    const openStore = () => navigation.navigate('Store', {}, { pop: true });
    return (
      <ScreenLayout title={t`Cart`}>
        <StateMessage
          icon={ShoppingCart}
          title={t`Your cart is empty`}
          message={t`Phones, tablets and accessories, delivered across Abidjan.`}
          action={{ label: t`Browse the store`, onPress: openStore }}
        />
      </ScreenLayout>
    );
  }

  const footer = pendingPayment ? (
    <ActionButton
      label={t`See the payment`}
      onPress={() => navigation.navigate('Receipt', { ...pendingPayment, isNew: true })}
    />
  ) : (
    <>
      <DetailRow isTotal label={describeItemCount(items)} value={formatXof(subtotalXof)} />
      <ActionButton
        label={t`Place my order`}
        isDisabled={!isOnline}
        onPress={() => navigation.navigate(hasAddress ? 'OrderReview' : 'DeliveryAddress')}
      />
    </>
  );
  return (
    <ScreenLayout title={t`Cart`} footer={footer}>
      <ConnectionNotice />
      {pendingPayment && (
        <NoticeBanner tone="warning" icon={Clock} title={t`Payment in progress for this cart.`}>
          {t`No need to start again.`}
        </NoticeBanner>
      )}
      <SurfaceCard isList>
        {items.map((item) => (
          <CartItemRow
            key={item.productId}
            item={item}
            isLocked={Boolean(pendingPayment)}
            onChangeQuantity={(qty) => setQuantity(item.productId, qty)}
          />
        ))}
      </SurfaceCard>
      {!pendingPayment && <FreeDeliveryProgress subtotalXof={subtotalXof} />}
    </ScreenLayout>
  );
}
