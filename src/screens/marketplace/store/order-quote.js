import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import PackageX from 'lucide-react-native/icons/package-x';
import Pencil from 'lucide-react-native/icons/pencil';
import Truck from 'lucide-react-native/icons/truck';

import QueryContent from '../../../components/query-content';
import ActionButton from '../../../components/ui/action-button';
import IconBadge from '../../../components/ui/icon-badge';
import ListRow from '../../../components/ui/list-row';
import NoticeBanner from '../../../components/ui/notice-banner';
import ScreenLayout from '../../../components/ui/screen-layout';
import SkeletonDetails from '../../../components/ui/skeleton-details';
import StateMessage from '../../../components/ui/state-message';
import SurfaceCard from '../../../components/ui/surface-card';
import ThemedIcon from '../../../components/ui/themed-icon';
import { useLookup } from '../../../hooks/use-lookup';
import { useRuntime } from '../../../hooks/use-runtime';
import { formatXof, localizeText } from '../../../utils/format-values';
import { useFundingSources } from '../use-funding-sources';
import AddressRow from './address-row';
import { describeExpectedDelivery, describeItemCount } from './order-labels';
import OrderSummary from './order-summary';

function toRequestItems(items) {
  return items.map(({ productId, qty }) => ({ productId, qty }));
}

/** Returns a message for each difference in stock or price between `cartItems` and `quote`. */
function describeChanges(cartItems, quote) {
  return cartItems.flatMap((item) => {
    const name = localizeText(item.name);
    const quotedItem = quote.items.find(({ productId }) => productId === item.productId);
    if (!quotedItem) return t`${name} is out of stock and is left out of this order.`;
    const { qty, unitPriceXof } = quotedItem;
    const [oldPrice, newPrice] = [item.unitPriceXof, unitPriceXof].map(formatXof);
    return [
      qty < item.qty && t`${name}: only ${qty} left, so the quantity was lowered.`,
      newPrice !== oldPrice && t`${name} now costs ${newPrice} instead of ${oldPrice}.`,
    ].filter(Boolean);
  });
}

/** The server's terms for delivering `cart` to `address`, and the button that pays them. */
export default function OrderQuote({ cart, address }) {
  const navigation = useNavigation();
  const { payments } = useRuntime();
  const fundingSources = useFundingSources();
  const { commune, neighborhood } = address;
  const lookup = useLookup('quoteOrder', { items: toRequestItems(cart.items), commune });
  const quote = lookup.data;

  async function payOrder() {
    const cartId = cart.startCheckout(quote.items);
    const transaction = await payments.requestPayment({
      callable: 'placeOrder',
      payload: { cartId, items: toRequestItems(quote.items), address },
      kind: 'purchase',
      amountXof: quote.totalXof,
      fundingSources,
      review: {
        title: t`Confirm the order`,
        name: t`Tama Store`,
        subtitle: `${describeItemCount(quote.items)} · ${commune}, ${neighborhood}`,
      },
    });
    // The user may have closed the sheet after a refusal about stock or price.
    if (!transaction) lookup.refresh();
  }

  function renderQuote() {
    if (quote.items.length === 0) {
      return (
        <StateMessage
          icon={PackageX}
          tone="warning"
          title={t`Out of stock`}
          message={t`Nothing in your cart is in stock any more. Nothing was charged.`}
          action={{ label: t`Edit my cart`, onPress: () => navigation.popTo('Cart') }}
        />
      );
    }
    return (
      <>
        {describeChanges(cart.items, quote).map((message) => (
          <NoticeBanner key={message} tone="warning">
            {message}
          </NoticeBanner>
        ))}
        <SurfaceCard isList>
          <AddressRow
            address={address}
            label={t`Change the address: ${commune}, ${neighborhood}`}
            trailing={<ThemedIcon icon={Pencil} size={18} />}
            onPress={() => navigation.navigate('DeliveryAddress')}
          />
          <ListRow
            leading={<IconBadge icon={Truck} />}
            title={describeExpectedDelivery(quote.expectedDeliveryAt)}
            subtitle={t`You can cancel until it ships.`}
          />
        </SurfaceCard>
        <OrderSummary order={quote} />
      </>
    );
  }

  const total = quote?.items.length > 0 && formatXof(quote.totalXof);
  return (
    <ScreenLayout
      title={t`Your order`}
      footer={total && <ActionButton label={t`Pay ${total}`} onPress={payOrder} />}
    >
      <QueryContent query={lookup} skeleton={<SkeletonDetails />}>
        {renderQuote}
      </QueryContent>
    </ScreenLayout>
  );
}
