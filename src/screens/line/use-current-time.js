import { MINUTE_MS } from '@tama/functions/domain/time';
import { useEffect, useReducer } from 'react';

import { useIsScreenActive } from '../../hooks/use-query';
import { useRuntime } from '../../hooks/use-runtime';

/** Returns the server's time, and renders again each minute so that passes and promotions expire. */
export function useCurrentTime() {
  const { clock } = useRuntime();
  const isActive = useIsScreenActive();
  const [, requestRender] = useReducer((count) => count + 1, 0);
  useEffect(() => {
    if (!isActive) return undefined;
    const timer = setInterval(requestRender, MINUTE_MS);
    return () => clearInterval(timer);
  }, [isActive]);
  return clock.now();
}
