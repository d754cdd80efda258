import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import Package from 'lucide-react-native/icons/package';
import { useEffect } from 'react';

import { useRuntime } from '../../../hooks/use-runtime';
import PurchaseLink from '../purchase-link';
import { describeExpectedDelivery } from './order-labels';
import { removePaidItems } from './use-cart';

/** Links the receipt of a paid order to its tracking, and empties the cart that it came from. */
export default function OrderHighlight({ transaction: { id, details }, isNew }) {
  const navigation = useNavigation();
  const { cache } = useRuntime();
  useEffect(() => removePaidItems(cache, details), [cache, details]);
  return (
    <PurchaseLink
      imageUrl={details.items[0].imageUrl}
      icon={Package}
      title={t`Track my order`}
      subtitle={isNew ? describeExpectedDelivery(details.expectedDeliveryAt) : null}
      onPress={() => navigation.navigate('Order', { orderId: id }, { pop: true, merge: true })}
    />
  );
}
