import { t } from '@lingui/core/macro';
import Zap from 'lucide-react-native/icons/zap';
import { useState } from 'react';

import { getEcardProductQuery } from '../../../api/queries/content';
import ConnectionNotice from '../../../components/connection-notice';
import ActionButton from '../../../components/ui/action-button';
import FlexBox from '../../../components/ui/flex-box';
import IconBadge from '../../../components/ui/icon-badge';
import ListRow from '../../../components/ui/list-row';
import ScreenLayout from '../../../components/ui/screen-layout';
import SectionTitle from '../../../components/ui/section-title';
import StyledText from '../../../components/ui/styled-text';
import { useQuery } from '../../../hooks/use-query';
import { useIsOnline, useRuntime } from '../../../hooks/use-runtime';
import { formatXof, localizeText } from '../../../utils/format-values';
import ArtworkHero from '../artwork-hero';
import PriceOption from '../price-option';
import { ECARD_CATEGORIES } from './ecard-categories';

function getDenominationName({ denominationXof, label }) {
  const amount = formatXof(denominationXof);
  return label ? localizeText(label) : t`${amount} card`;
}

function createEcardIntent(product, { denominationXof, label }) {
  return {
    callable: 'buyEcard',
    payload: { productId: product.id, denominationXof },
    kind: 'purchase',
    amountXof: denominationXof,
    review: {
      title: t`Confirm the purchase`,
      name: product.name,
      subtitle: label ? localizeText(label) : t`E-card`,
      warnings: [t`A delivered code cannot be refunded.`],
    },
  };
}

/** Route params: `product`, shown until the server's copy says what is still on sale. */
export default function EcardProductScreen({ route }) {
  const { payments } = useRuntime();
  const isOnline = useIsOnline();
  const query = useQuery(getEcardProductQuery(route.params.product.id), { isLive: true });
  const [selectedXof, setSelectedXof] = useState(null);

  const product = query.data ?? route.params.product;
  const isOnSale = query.data !== null && product.isAvailable;
  const denominations = product.denominations.map((denomination) => ({
    ...denomination,
    isAvailable: isOnSale && denomination.isAvailable,
  }));
  const availableDenominations = denominations.filter(({ isAvailable }) => isAvailable);
  const selection =
    availableDenominations.find(({ denominationXof }) => denominationXof === selectedXof) ??
    availableDenominations[0];

  const price = selection && formatXof(selection.denominationXof);
  const footer = (
    <ActionButton
      label={selection ? t`Buy · ${price}` : t`Sold out`}
      isDisabled={!selection || !isOnline}
      onPress={() => payments.requestPayment(createEcardIntent(product, selection))}
    />
  );
  const { icon } = ECARD_CATEGORIES[product.category];

  return (
    <ScreenLayout
      title={product.name}
      hero={<ArtworkHero imageUrl={product.imageUrl} icon={icon} />}
      footer={footer}
    >
      <ConnectionNotice queries={[query]} />
      <FlexBox gap="xs">
        <StyledText variant="display" role="heading">
          {product.name}
        </StyledText>
        <StyledText color="textSecondary">{localizeText(product.description)}</StyledText>
      </FlexBox>
      <SectionTitle title={t`Choose your card`} />
      <FlexBox gap="sm" role="radiogroup">
        {denominations.map((denomination) => (
          <PriceOption
            key={denomination.denominationXof}
            name={getDenominationName(denomination)}
            priceXof={denomination.denominationXof}
            availability={denomination.isAvailable ? null : t`Sold out`}
            isDisabled={!denomination.isAvailable}
            isSelected={denomination === selection}
            onSelect={() => setSelectedXof(denomination.denominationXof)}
          />
        ))}
      </FlexBox>
      <FlexBox>
        <ListRow
          leading={<IconBadge icon={Zap} />}
          title={t`Instant code`}
          subtitle={t`It shows once you have paid, and stays in My codes.`}
        />
        <ListRow
          leading={<IconBadge icon={icon} />}
          title={t`How to use it`}
          subtitle={localizeText(product.instructions)}
        />
      </FlexBox>
    </ScreenLayout>
  );
}
