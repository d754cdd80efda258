import { t } from '@lingui/core/macro';

import { getOrderQuery } from '../../../api/queries/shop';
import { getOrderRevision, selectLatestCopy } from '../../../api/record-revisions';
import ConnectionNotice from '../../../components/connection-notice';
import QueryContent from '../../../components/query-content';
import ScreenLayout from '../../../components/ui/screen-layout';
import SkeletonDetails from '../../../components/ui/skeleton-details';
import { useQuery } from '../../../hooks/use-query';
import OrderDetails from './order-details';

/** Route params: `orderId`, and optionally `order`, the list's copy, so that it opens offline. */
export default function OrderScreen({ route }) {
  const query = useQuery(getOrderQuery(route.params.orderId), { isLive: true });
  const order = selectLatestCopy([query.data, route.params.order], getOrderRevision);
  return (
    <ScreenLayout title={t`My order`} onRefresh={query.refresh}>
      {order && <ConnectionNotice queries={[query]} />}
      <QueryContent query={{ ...query, data: order }} skeleton={<SkeletonDetails />}>
        {() => <OrderDetails order={order} />}
      </QueryContent>
    </ScreenLayout>
  );
}
