import { t } from '@lingui/core/macro';

import { getMoneyRequestQuery } from '../../api/queries/money-requests';
import { getMoneyRequestRevision, selectLatestCopy } from '../../api/record-revisions';
import ConnectionNotice from '../../components/connection-notice';
import QueryContent from '../../components/query-content';
import ScreenLayout from '../../components/ui/screen-layout';
import SkeletonDetails from '../../components/ui/skeleton-details';
import { useIsBefore } from '../../hooks/use-deadline';
import { useQuery } from '../../hooks/use-query';
import { useRuntime, useUserId } from '../../hooks/use-runtime';
import RequestActions from './request-actions';
import RequestCard from './request-card';
import RequestHero from './request-hero';
import { describeMoneyRequest } from './request-labels';
import RequestNotice from './request-notice';

function RequestDetails({ moneyRequest, query }) {
  const { clock } = useRuntime();
  // Renders again at the instant of expiry, which no server write announces.
  useIsBefore(moneyRequest.expiresAt);
  const description = describeMoneyRequest(moneyRequest, useUserId(), clock.now());
  return (
    <ScreenLayout
      hero={<RequestHero description={description} amountXof={moneyRequest.amountXof} />}
      footer={<RequestActions moneyRequest={moneyRequest} description={description} />}
    >
      <RequestCard moneyRequest={moneyRequest} description={description} />
      <ConnectionNotice queries={[query]} />
      <RequestNotice description={description} />
    </ScreenLayout>
  );
}

/** Route params: `moneyRequestId`, and optionally the `moneyRequest` to show until it is read. */
export default function RequestScreen({ route }) {
  const query = useQuery(getMoneyRequestQuery(route.params.moneyRequestId), { isLive: true });
  const copies = [query.data, route.params.moneyRequest];
  const moneyRequest = selectLatestCopy(copies, getMoneyRequestRevision);
  if (moneyRequest) return <RequestDetails moneyRequest={moneyRequest} query={query} />;
  return (
    <ScreenLayout title={t`Money request`}>
      <QueryContent query={query} skeleton={<SkeletonDetails />} />
    </ScreenLayout>
  );
}
