import { EMPTY_MONTHLY_SUMMARY } from '@tama/functions/domain/statements';

import { getMonthlySummaryQuery } from '../../api/queries/history';
import { useQuery } from '../../hooks/use-query';
import { useUserId } from '../../hooks/use-runtime';

/** Listens to the totals of `month`, with one read. `data` is null for a month without movement. */
export function useMonthlySummary(month) {
  const query = useQuery(getMonthlySummaryQuery(useUserId(), month), { isLive: true });
  if (!query.data) return query;
  const [summary] = query.data;
  return { ...query, data: summary ? { ...EMPTY_MONTHLY_SUMMARY, ...summary } : null };
}
