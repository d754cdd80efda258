import { t } from '@lingui/core/macro';
import { PRODUCT_CATEGORIES } from '@tama/functions/domain/store';
import Package from 'lucide-react-native/icons/package';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { getOffersQuery, getProductsQuery } from '../../../api/queries/shop';
import QueryList from '../../../components/query-list';
import ChoicePills from '../../../components/ui/choice-pills';
import IconButton from '../../../components/ui/icon-button';
import ScreenLayout from '../../../components/ui/screen-layout';
import StyledText from '../../../components/ui/styled-text';
import { SPACE } from '../../../constants/design-tokens';
import { usePagedQuery } from '../../../hooks/use-paged-query';
import { useQuery } from '../../../hooks/use-query';
import CardRow from '../card-row';
import CardSkeleton from '../card-skeleton';
import CartButton from './cart-button';
import OfferBanner from './offer-banner';
import ProductCard from './product-card';
import { CATEGORY_DETAILS } from './product-labels';
import { useCart } from './use-cart';

function OfferRow() {
  const offers = useQuery(getOffersQuery()).data?.filter(({ stock }) => stock > 0);
  if (!offers?.length) return null;
  return (
    <>
      <CardRow>
        {offers.map((product) => (
          <OfferBanner key={product.id} product={product} />
        ))}
      </CardRow>
      <StyledText
        variant="title"
        role="heading"
        style={styles.gridTitle}
      >{t`All products`}</StyledText>
    </>
  );
}

function renderProduct({ item, index }) {
  return (
    <ProductCard product={item} style={index % 2 === 0 ? styles.leftCard : styles.rightCard} />
  );
}

/** Route params: optionally `filter`, a product category or 'offers'. */
export default function StoreScreen({ navigation, route }) {
  const cart = useCart();
  const [filter, setFilter] = useState(route.params?.filter ?? null);
  const query = usePagedQuery(filter === 'offers' ? getOffersQuery() : getProductsQuery(filter));

  const options = [
    { value: null, label: t`All` },
    { value: 'offers', label: t`Offers` },
    ...PRODUCT_CATEGORIES.map((value) => ({ value, label: CATEGORY_DETAILS[value].getLabel() })),
  ];
  const empty = {
    icon: ShoppingBag,
    title: t`No products for now`,
    message: t`New arrivals appear here as soon as they are in stock.`,
    action: filter
      ? { label: t`See all products`, onPress: () => setFilter(null) }
      : { label: t`Back to the marketplace`, onPress: navigation.goBack },
  };
  const headerActions = (
    <>
      <IconButton
        icon={Package}
        label={t`My orders`}
        onPress={() => navigation.navigate('MyOrders')}
      />
      <CartButton items={cart.items} />
    </>
  );
  const header = (
    <>
      <ChoicePills options={options} value={filter} onChange={setFilter} />
      {!filter && <OfferRow />}
    </>
  );
  return (
    <ScreenLayout variant="list" title={t`Store`} headerAction={headerActions}>
      <QueryList
        query={query}
        numColumns={2}
        header={header}
        skeleton={<CardSkeleton rowCount={3} columnCount={2} imageHeight={158} />}
        empty={empty}
        renderItem={renderProduct}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  gridTitle: { marginTop: SPACE.xs },
  leftCard: { marginRight: SPACE.md / 2, marginBottom: SPACE.lg },
  rightCard: { marginLeft: SPACE.md / 2, marginBottom: SPACE.lg },
});
