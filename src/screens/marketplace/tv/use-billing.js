import { HOUR_MS } from '@tama/functions/domain/time';

import { TV_PLANS_QUERY } from '../../../api/queries/content';
import { useQuery } from '../../../hooks/use-query';
import { useRuntime } from '../../../hooks/use-runtime';

// Each hook caches one method of Billing, so that the TV screens stay readable offline.

export function useTvPlans() {
  const { billing } = useRuntime();
  const { key } = TV_PLANS_QUERY;
  return useQuery({ key, loadData: billing.listPlans, maxAgeMs: HOUR_MS, isPinned: true });
}

/** The active and the lapsed subscriptions. */
export function useTvSubscriptions() {
  const { billing } = useRuntime();
  return useQuery({ key: 'tvSubscriptions', loadData: billing.restore, isPinned: true });
}
