import { t } from '@lingui/core/macro';
import { useEffect, useState } from 'react';

import { getHistoryQuery } from '../../api/queries/account';
import {
  getPendingTransactionsQuery,
  getRecentTransactionsQuery,
} from '../../api/queries/duplicates';
import NoticeBanner from '../../components/ui/notice-banner';
import { useRuntime, useSession, useUserId } from '../../hooks/use-runtime';
import { formatTime } from '../../utils/format-dates';
import { DUPLICATE_WINDOW_MS, findDuplicate } from './find-duplicate';

/**
 * Returns the cached history, then the server's recent and pending Transactions. They are read while
 * the user reviews the payment, and the submission never waits for them.
 */
function useEarlierTransactions({ requestId, amountXof }) {
  const { api, cache, clock, sessionStore } = useRuntime();
  const userId = useUserId();
  const [transactions, setTransactions] = useState(cache.getData(getHistoryQuery(userId)) ?? []);

  useEffect(() => {
    const descriptors = [
      getRecentTransactionsQuery(userId, clock.now() - DUPLICATE_WINDOW_MS),
      getPendingTransactionsQuery(userId, amountXof),
    ];
    function storePages(pages) {
      // A reply that arrives after the submission can contain this very payment.
      const isSubmitted = requestId in sessionStore.getState().intents;
      if (!isSubmitted) setTransactions(pages.flat());
    }
    // After a failed read, the cached history remains the best evidence.
    Promise.all(descriptors.map(api.fetchQuery)).then(storePages, () => {});
  }, [api, clock, sessionStore, userId, requestId, amountXof]);
  return transactions;
}

const MESSAGES = {
  retry: () => ({
    title: t`Your last attempt is not confirmed.`,
    text: t`Trying again cannot charge you twice.`,
  }),
  unconfirmed: () => ({
    title: t`Paying twice?`,
    text: t`The same payment is not confirmed yet.`,
  }),
  pending: () => ({ title: t`Paying twice?`, text: t`The same payment is still pending.` }),
  succeeded({ createdAt }) {
    const time = formatTime(createdAt);
    return { title: t`Paying twice?`, text: t`You made the same payment at ${time}.` };
  },
};

/** Warns that `payment` repeats a recent, pending or unconfirmed one. It never blocks the payment. */
export default function DuplicateWarning({ payment }) {
  const { clock, payments } = useRuntime();
  const ownMsisdn = useSession((session) => session.msisdn);
  const transactions = useEarlierTransactions(payment);
  // Read once, because submitting `payment` adds it to this list.
  const [unresolvedIntents] = useState(payments.listIntents);

  const nowMs = clock.now();
  const duplicate = findDuplicate(payment, { transactions, unresolvedIntents, ownMsisdn, nowMs });
  if (!duplicate) return null;
  const { title, text } = MESSAGES[duplicate.status](duplicate);
  return (
    <NoticeBanner tone="warning" title={title}>
      {text}
    </NoticeBanner>
  );
}
