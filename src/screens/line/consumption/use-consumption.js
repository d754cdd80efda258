import {
  getUsagePeriodStart,
  summarizeUsage,
  USAGE_PERIOD_DAYS,
} from '@tama/functions/domain/usage';

import { getConsumptionQuery, getUsageQuery } from '../../../api/queries/line';
import { useLaterPages } from '../../../hooks/use-paged-query';
import { useQuery } from '../../../hooks/use-query';
import { useRuntime, useUserId } from '../../../hooks/use-runtime';
import { getRefreshError } from '../refresh-error';

/**
 * Returns the usage of the last `dayCount` days: its `summary`, the 30-day `profile`, and
 * `records`, a paged query result. One reply serves every period.
 */
export function useConsumption(dayCount) {
  const nowMs = useRuntime().clock.now();
  const query = useQuery(getConsumptionQuery());
  const { costsByDay, profile, records, isStale } = query.data ?? {};
  const usageQuery = getUsageQuery(useUserId(), getUsagePeriodStart(USAGE_PERIOD_DAYS, nowMs));
  const pages = useLaterPages(usageQuery, records);

  const periodStart = getUsagePeriodStart(dayCount, nowMs);
  const isInPeriod = ({ at }) => at >= periodStart;
  // An empty mirror that the operator did not confirm does not show that there was no usage.
  const isKnown = records && !(isStale && records.length === 0);

  return {
    profile,
    summary: costsByDay && summarizeUsage(costsByDay, dayCount, nowMs),
    records: {
      ...query,
      ...pages,
      data: isKnown ? pages.data.filter(isInPeriod) : undefined,
      error: getRefreshError(query),
      fetchedAt: isStale ? undefined : query.fetchedAt,
      loadNextPage: () => pages.data?.every(isInPeriod) && pages.loadNextPage(),
    },
  };
}
