import { t } from '@lingui/core/macro';
import MapPin from 'lucide-react-native/icons/map-pin';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import ScreenLayout from '../../../components/ui/screen-layout';
import StateMessage from '../../../components/ui/state-message';
import { useIsOnline, useStatus } from '../../../hooks/use-runtime';
import CartScreen from './cart-screen';
import OrderQuote from './order-quote';
import { useCart } from './use-cart';
import { useDeliveryAddress } from './use-delivery-address';

/** The last step before paying. It asks for a quote once the cart, address and network allow one. */
export default function OrderReviewScreen({ navigation }) {
  const cart = useCart();
  const address = useDeliveryAddress();
  const isOnline = useIsOnline();
  const isPaymentSheetOpen = useStatus(({ paymentPrompt }) => paymentPrompt !== null);

  // The payment on the open sheet is this screen's own, so it does not replace the quote.
  const isAwaitingPayment = cart.pendingPayment && !isPaymentSheetOpen;
  if (cart.items.length === 0 || isAwaitingPayment) return <CartScreen navigation={navigation} />;
  if (address && isOnline) return <OrderQuote cart={cart} address={address} />;
  return (
    <ScreenLayout title={t`Your order`}>
      {address ? (
        <StateMessage
          icon={WifiOff}
          tone="neutral"
          title={t`You are offline.`}
          message={t`Your cart is saved. You can pay when your connection returns.`}
        />
      ) : (
        <StateMessage
          icon={MapPin}
          title={t`Your address is incomplete`}
          action={{
            label: t`Complete the address`,
            onPress: () => navigation.navigate('DeliveryAddress'),
          }}
        />
      )}
    </ScreenLayout>
  );
}
