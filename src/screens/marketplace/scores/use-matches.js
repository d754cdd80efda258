import { useActiveEffect } from '../../../hooks/use-active-effect';
import { usePagedQuery } from '../../../hooks/use-paged-query';
import { useIsOnline, useRuntime } from '../../../hooks/use-runtime';

/** Listens to the matches of `descriptor` and reads them at an interval, while the screen is active. */
export function useMatches(descriptor) {
  const { scoreRefreshIntervalMs } = useRuntime().durations;
  const query = usePagedQuery(descriptor, { isLive: true });
  const isOnline = useIsOnline();

  function startRefreshing() {
    const timer = setInterval(query.refresh, scoreRefreshIntervalMs);
    return () => clearInterval(timer);
  }
  useActiveEffect(startRefreshing, isOnline && descriptor.key);
  return query;
}
