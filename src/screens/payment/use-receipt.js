import { useEffect, useEffectEvent, useState } from 'react';

import { getTransactionQuery } from '../../api/queries/account';
import { getTransactionRevision, selectLatestCopy } from '../../api/record-revisions';
import { useActiveEffect } from '../../hooks/use-active-effect';
import { useQuery } from '../../hooks/use-query';
import { useIsOnline, useRuntime } from '../../hooks/use-runtime';

/**
 * Follows one payment, given as `transaction`, `transactionId` or an unresolved `requestId`.
 * It listens to the document, and polls until the payment is settled. `isUnrecorded` is true while
 * the server answers that it has not received the request.
 */
export function useReceipt({
  transaction: initialTransaction,
  transactionId,
  requestId,
  isNew,
  isAfterCheckout,
}) {
  const { durations, payments } = useRuntime();
  const isOnline = useIsOnline();
  const [polledTransaction, setPolledTransaction] = useState(undefined);

  const id = initialTransaction?.id ?? transactionId ?? polledTransaction?.id;
  const query = useQuery(id ? getTransactionQuery(id) : null, { isLive: true });
  const copies = [query.data, polledTransaction, initialTransaction];
  const transaction = selectLatestCopy(copies, getTransactionRevision);
  const isUnsettled = !id || transaction?.state === 'pending';
  const hasFreshState = id && isNew && !isAfterCheckout;
  const firstPollDelayMs = hasFreshState ? durations.pollIntervalMs : 0;

  function startPolling() {
    let isStopped = false;
    let timer = setTimeout(pollStatus, firstPollDelayMs);

    async function pollStatus() {
      // A failed poll says nothing about the payment, and the next one follows.
      await payments
        .fetchPaymentStatus(id ? { transactionId: id } : { requestId })
        .then(setPolledTransaction, () => {});
      if (!isStopped) timer = setTimeout(pollStatus, durations.pollIntervalMs);
    }
    return () => {
      isStopped = true;
      clearTimeout(timer);
    };
  }
  useActiveEffect(startPolling, isUnsettled && isOnline && (id ?? requestId));

  useEffect(() => {
    if (requestId && id) payments.forgetIntent(requestId);
  }, [payments, requestId, id]);

  const storeTransaction = useEffectEvent(() => payments.storeTransaction(transaction));
  const state = transaction?.state;
  useEffect(() => {
    if (state) storeTransaction();
  }, [state]);

  return {
    transaction,
    query,
    hasPolled: polledTransaction !== undefined,
    isUnrecorded: polledTransaction === null,
  };
}
