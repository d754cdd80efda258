import { useEffect, useEffectEvent } from 'react';

import { usePagedQuery } from '../../../hooks/use-paged-query';
import { useIsScreenActive } from '../../../hooks/use-query';
import { useIsOnline, useRuntime } from '../../../hooks/use-runtime';

/** Listens to the matches of `descriptor` and reads them at an interval, while the screen is active. */
export function useMatches(descriptor) {
  const { scoreRefreshIntervalMs } = useRuntime().durations;
  const query = usePagedQuery(descriptor, { isLive: true });
  const isActive = useIsScreenActive();
  const isOnline = useIsOnline();

  const refreshMatches = useEffectEvent(() => query.refresh());
  useEffect(() => {
    if (!isActive || !isOnline) return undefined;
    const timer = setInterval(() => refreshMatches(), scoreRefreshIntervalMs);
    return () => clearInterval(timer);
  }, [isActive, isOnline, scoreRefreshIntervalMs]);
  return query;
}
