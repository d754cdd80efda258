import { isPromotionActive, isSubscriptionActive } from '@tama/functions/domain/passes';

import { getLineQuery } from '../../../api/queries/line';
import { useBalanceQuery } from '../../../hooks/use-account';
import { useQuery } from '../../../hooks/use-query';
import { useRuntime } from '../../../hooks/use-runtime';
import { getRefreshError } from '../refresh-error';
import { useCurrentTime } from '../use-current-time';

/** The Balance arrives both by its listener and in the reply of refreshLine, in either order. */
function selectNewestBalance(...balances) {
  return balances.filter(Boolean).sort((a, b) => b.fetchedAt - a.fetchedAt)[0];
}

function listActivePasses({ subscriptions, renewablePasses }, nowMs) {
  return subscriptions
    .filter((subscription) => isSubscriptionActive(subscription, nowMs))
    .map((subscription) => ({
      subscription,
      pass: renewablePasses.find(({ id }) => id === subscription.passId),
    }));
}

/**
 * Returns what the Line tab shows, from the cache first. `activePasses` is a query result whose data
 * is `{ subscription, pass }` items; `pass` is undefined if it is no longer on sale.
 */
export function useLineOverview() {
  const nowMs = useCurrentTime();
  const balanceQuery = useBalanceQuery();
  const lineQuery = useQuery(getLineQuery(useRuntime()));
  const { balance, offers, confirmedAt } = lineQuery.data ?? {};
  const line = { ...lineQuery, error: getRefreshError(lineQuery), fetchedAt: confirmedAt };

  return {
    balance: selectNewestBalance(balanceQuery.data, balance),
    promotions: offers?.promotions.filter((pass) => isPromotionActive(pass, nowMs)) ?? [],
    activePasses: { ...line, data: offers && listActivePasses(offers, nowMs) },
    // The first query dates the offline banner.
    queries: confirmedAt ? [line, balanceQuery] : [balanceQuery, line],
    refresh: lineQuery.refresh,
  };
}
