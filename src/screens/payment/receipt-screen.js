import { t } from '@lingui/core/macro';

import QueryContent from '../../components/query-content';
import ScreenLayout from '../../components/ui/screen-layout';
import { useSession } from '../../hooks/use-runtime';
import PendingReceipt from './pending-receipt';
import SettledReceipt from './settled-receipt';
import UnconfirmedReceipt from './unconfirmed-receipt';
import { useReceipt } from './use-receipt';

/** Route params: one of `transaction`, `transactionId` and `requestId`, and optionally `isNew`. */
export default function ReceiptScreen({ route }) {
  const { transaction, query, isUnrecorded } = useReceipt(route.params);
  const intent = useSession(({ intents }) => intents[route.params.requestId]);

  if (transaction?.state === 'pending') return <PendingReceipt transaction={transaction} />;
  if (transaction) return <SettledReceipt transaction={transaction} isNew={route.params.isNew} />;
  if (intent) return <UnconfirmedReceipt intent={intent} isUnrecorded={isUnrecorded} />;
  return (
    <ScreenLayout title={t`Receipt`}>
      <QueryContent query={query} />
    </ScreenLayout>
  );
}
