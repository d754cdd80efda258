import { t } from '@lingui/core/macro';
import Package from 'lucide-react-native/icons/package';

import { getOrdersQuery } from '../../../api/queries/shop';
import QueryList from '../../../components/query-list';
import ScreenLayout from '../../../components/ui/screen-layout';
import SkeletonCards from '../../../components/ui/skeleton-cards';
import { usePagedQuery } from '../../../hooks/use-paged-query';
import { useUserId } from '../../../hooks/use-runtime';
import OrderCard from './order-card';

export default function MyOrdersScreen({ navigation }) {
  const query = usePagedQuery(getOrdersQuery(useUserId()), { isLive: true });
  const empty = {
    icon: Package,
    title: t`No orders yet`,
    message: t`Follow your orders here, from payment to delivery.`,
    action: {
      label: t`Browse the store`,
      onPress: () => navigation.navigate('Store', {}, { pop: true }),
    },
  };
  return (
    <ScreenLayout variant="list" title={t`My orders`}>
      <QueryList
        query={query}
        skeleton={<SkeletonCards />}
        empty={empty}
        renderItem={({ item }) => <OrderCard order={item} />}
      />
    </ScreenLayout>
  );
}
