import { t } from '@lingui/core/macro';

import DashedDivider from '../../../components/ui/dashed-divider';
import DetailRow from '../../../components/ui/detail-row';
import ListRow from '../../../components/ui/list-row';
import StyledText from '../../../components/ui/styled-text';
import SurfaceCard from '../../../components/ui/surface-card';
import { formatXof, localizeText } from '../../../utils/format-values';
import ItemImage from './item-image';
import { formatDeliveryFee } from './order-labels';

/** The items and amounts of `order`, an Order or a quote. */
export default function OrderSummary({ order }) {
  const { items, subtotalXof, deliveryFeeXof, totalXof } = order;
  return (
    <SurfaceCard>
      {items.map((item) => (
        <ListRow
          key={item.productId}
          leading={<ItemImage item={item} />}
          title={localizeText(item.name)}
          subtitle={`${item.qty} × ${formatXof(item.unitPriceXof)}`}
          trailing={
            <StyledText variant="bodyStrong">{formatXof(item.qty * item.unitPriceXof)}</StyledText>
          }
          style={{ minHeight: 0, paddingVertical: 0 }}
        />
      ))}
      <DashedDivider />
      <DetailRow label={t`Subtotal`} value={formatXof(subtotalXof)} />
      <DetailRow label={t`Delivery`} value={formatDeliveryFee(deliveryFeeXof)} />
      <DetailRow isTotal label={t`Total`} value={formatXof(totalXof)} />
    </SurfaceCard>
  );
}
