import { t } from '@lingui/core/macro';
import { checkReturnEligibility, RETURN_WINDOW_MS } from '@tama/functions/domain/money-requests';
import { useState } from 'react';

import { getMoneyRequestQuery } from '../../api/queries/money-requests';
import ConnectionNotice from '../../components/connection-notice';
import ActionButton from '../../components/ui/action-button';
import SkeletonRows from '../../components/ui/skeleton-rows';
import SurfaceCard from '../../components/ui/surface-card';
import { SPACE } from '../../constants/design-tokens';
import { useIsBefore } from '../../hooks/use-deadline';
import { useQuery } from '../../hooks/use-query';
import { useIsOnline, useRuntime } from '../../hooks/use-runtime';
import RequestRow from './request-row';
import ReturnSheet from './return-sheet';

function ReturnStatus({ moneyRequestId }) {
  const isOnline = useIsOnline();
  const query = useQuery(getMoneyRequestQuery(moneyRequestId), { isLive: true });
  if (query.data) {
    return (
      <SurfaceCard isList>
        <RequestRow moneyRequest={query.data} />
      </SurfaceCard>
    );
  }
  const isLoading = isOnline && !query.error;
  return isLoading ? <SkeletonRows rowCount={1} /> : <ConnectionNotice queries={[query]} />;
}

/** Below the receipt of a send: the offer to ask for the money back, then the state of that request. */
export default function ReturnOffer({ transaction }) {
  const { clock } = useRuntime();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isWindowOpen = useIsBefore(transaction.settledAt + RETURN_WINDOW_MS);

  const { returnRequestId } = transaction;
  if (returnRequestId) return <ReturnStatus moneyRequestId={returnRequestId} />;
  if (!isWindowOpen || !checkReturnEligibility(transaction, clock.now()).ok) return null;
  return (
    <>
      <ActionButton
        variant="link"
        label={t`Wrong recipient?`}
        onPress={() => setIsSheetOpen(true)}
        style={{ marginTop: 'auto', marginBottom: -SPACE.lg }}
      />
      {isSheetOpen && (
        <ReturnSheet transaction={transaction} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
