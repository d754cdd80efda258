import { MINUTE_MS } from '@tama/functions/domain/time';
import { useReducer } from 'react';

import { useActiveEffect } from '../../hooks/use-active-effect';
import { useRuntime } from '../../hooks/use-runtime';

/** Returns the server's time, and renders again each minute so that passes and promotions expire. */
export function useCurrentTime() {
  const { clock } = useRuntime();
  const [, requestRender] = useReducer((count) => count + 1, 0);
  useActiveEffect(() => {
    const timer = setInterval(requestRender, MINUTE_MS);
    return () => clearInterval(timer);
  }, true);
  return clock.now();
}
