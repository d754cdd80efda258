import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { FREE_DELIVERY_MIN_XOF } from '@tama/functions/domain/delivery';
import { MAX_ITEM_QUANTITY, MAX_ORDER_ITEM_COUNT } from '@tama/functions/domain/store';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import Truck from 'lucide-react-native/icons/truck';
import { StyleSheet } from 'react-native';

import { getProductQuery } from '../../../api/queries/shop';
import ConnectionNotice from '../../../components/connection-notice';
import ActionButton from '../../../components/ui/action-button';
import FlexBox from '../../../components/ui/flex-box';
import IconBadge from '../../../components/ui/icon-badge';
import ListRow from '../../../components/ui/list-row';
import NoticeBanner from '../../../components/ui/notice-banner';
import QuantityStepper from '../../../components/ui/quantity-stepper';
import ScreenLayout from '../../../components/ui/screen-layout';
import StatusPill from '../../../components/ui/status-pill';
import StyledText from '../../../components/ui/styled-text';
import SurfaceCard from '../../../components/ui/surface-card';
import { RADIUS } from '../../../constants/design-tokens';
import { useQuery } from '../../../hooks/use-query';
import { formatXof, localizeText } from '../../../utils/format-values';
import HighlightList from '../highlight-list';
import CartButton from './cart-button';
import ProductImage from './product-image';
import { CATEGORY_DETAILS, describeStock } from './product-labels';
import ProductPrice from './product-price';
import { useCart } from './use-cart';

function CartControls({ product, cart }) {
  const navigation = useNavigation();
  const item = cart.items.find(({ productId }) => productId === product.id);
  const openCart = () => navigation.navigate('Cart');

  if (item) {
    return (
      <FlexBox isRow gap="sm" align="stretch">
        {!cart.pendingPayment && (
          <QuantityStepper
            isRemovable
            name={localizeText(product.name)}
            value={item.qty}
            maxValue={Math.min(MAX_ITEM_QUANTITY, product.stock)}
            onChange={(qty) => cart.setQuantity(product.id, qty)}
          />
        )}
        <ActionButton label={t`See my cart`} onPress={openCart} style={styles.fill} />
      </FlexBox>
    );
  }
  if (product.stock === 0) return <ActionButton isDisabled label={t`Out of stock`} />;
  if (cart.items.length >= MAX_ORDER_ITEM_COUNT) {
    return (
      <NoticeBanner tone="warning" action={{ label: t`See my cart`, onPress: openCart }}>
        {t`A cart holds up to ${MAX_ORDER_ITEM_COUNT} different products.`}
      </NoticeBanner>
    );
  }
  return (
    <ActionButton
      icon={ShoppingCart}
      label={t`Add to cart`}
      onPress={() => cart.addProduct(product)}
    />
  );
}

/** Route params: `product`, the list's copy, which shows until the current document arrives. */
export default function ProductScreen({ route }) {
  const cart = useCart();
  const listedProduct = route.params.product;
  const query = useQuery(getProductQuery(listedProduct.id));
  const isDeleted = query.data === null;
  const product = isDeleted ? { ...listedProduct, stock: 0 } : (query.data ?? listedProduct);

  const { name, description, highlights, warrantyMonths, category } = product;
  const stock = describeStock(product);
  const freeDeliveryMinimum = formatXof(FREE_DELIVERY_MIN_XOF);
  return (
    <ScreenLayout
      title={CATEGORY_DETAILS[category].getLabel()}
      headerAction={<CartButton items={cart.items} />}
      footer={<CartControls product={product} cart={cart} />}
    >
      <ConnectionNotice queries={[query]} />
      <ProductImage product={product} style={styles.image} />
      <FlexBox gap="xs">
        <FlexBox isRow gap="md">
          <StyledText variant="heading" role="heading" style={styles.fill}>
            {localizeText(name)}
          </StyledText>
          <StatusPill tone={stock.tone} label={stock.label} />
        </FlexBox>
        <ProductPrice product={product} variant="display" />
        <StyledText color="textSecondary">{localizeText(description)}</StyledText>
      </FlexBox>
      <HighlightList highlights={highlights} />
      <SurfaceCard isList>
        <ListRow
          leading={<IconBadge icon={Truck} />}
          title={t`Delivered across Abidjan`}
          subtitle={t`Free from ${freeDeliveryMinimum}`}
        />
        {warrantyMonths > 0 && (
          <ListRow
            leading={<IconBadge icon={ShieldCheck} />}
            title={t`${warrantyMonths}-month warranty`}
          />
        )}
      </SurfaceCard>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  image: { aspectRatio: 1.15, borderRadius: RADIUS.sheet },
});
