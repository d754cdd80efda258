import { t } from '@lingui/core/macro';
import { useEffect, useEffectEvent } from 'react';

import QueryContent from '../../components/query-content';
import ScreenLayout from '../../components/ui/screen-layout';
import SkeletonDetails from '../../components/ui/skeleton-details';
import { useIsBefore } from '../../hooks/use-deadline';
import { useSession } from '../../hooks/use-runtime';
import { getOpenCheckout } from '../checkout/checkout-session';
import AuthorizationReceipt from './authorization-receipt';
import PendingReceipt from './pending-receipt';
import SettledReceipt from './settled-receipt';
import UnconfirmedReceipt from './unconfirmed-receipt';
import { useReceipt } from './use-receipt';

/**
 * Route params: one of `transaction`, `transactionId` and `requestId`, and optionally `isNew`.
 * `isAfterCheckout` means that the user has just left the payment's hosted page. `submittedIntent`
 * lets the user repeat a payment that has failed.
 */
export default function ReceiptScreen({ navigation, route }) {
  const { isNew, isAfterCheckout, submittedIntent } = route.params;
  const { transaction, query, hasPolled, isUnrecorded } = useReceipt(route.params);
  const intent = useSession(({ intents }) => intents[route.params.requestId]);

  // A new payment's hosted page can arrive with a later poll. It opens by itself only once.
  const isCheckoutOpen = useIsBefore(getOpenCheckout(transaction)?.expiresAt ?? 0);
  const shouldOpenCheckout = isCheckoutOpen && isNew && !isAfterCheckout;
  const openCheckout = useEffectEvent(() => navigation.replace('Checkout', { transaction }));
  useEffect(() => {
    if (shouldOpenCheckout) openCheckout();
  }, [shouldOpenCheckout]);

  // After the hosted page, only a poll shows whether the authorization is still missing.
  const needsAuthorization = isCheckoutOpen && (isAfterCheckout ? hasPolled : !isNew);
  if (needsAuthorization) return <AuthorizationReceipt transaction={transaction} />;
  if (transaction?.state === 'pending') return <PendingReceipt transaction={transaction} />;
  if (transaction) {
    return (
      <SettledReceipt transaction={transaction} isNew={isNew} submittedIntent={submittedIntent} />
    );
  }
  if (intent) return <UnconfirmedReceipt intent={intent} isUnrecorded={isUnrecorded} />;
  return (
    <ScreenLayout title={t`Receipt`}>
      <QueryContent query={query} skeleton={<SkeletonDetails />} />
    </ScreenLayout>
  );
}
