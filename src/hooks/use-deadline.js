import { useEffect, useReducer } from 'react';

import { useRuntime, useSession, useStatus } from './use-runtime';

/** Reports whether the server's time is before `deadlineMs`, and renders again when that changes. */
export function useIsBefore(deadlineMs) {
  const { clock } = useRuntime();
  const [renderCount, requestRender] = useReducer((count) => count + 1, 0);
  const clockOffsetMs = useSession((session) => session.clockOffsetMs);
  const isForeground = useStatus((status) => status.isForeground);
  const isBefore = clock.now() < deadlineMs;

  useEffect(() => {
    if (!isBefore) return undefined;
    const timer = setTimeout(requestRender, deadlineMs - clock.now());
    return () => clearTimeout(timer);
  }, [clock, deadlineMs, isBefore, clockOffsetMs, isForeground, renderCount]);
  return isBefore;
}

/** Returns the end of the wallet's PIN lock, or null if it is not locked. */
export function useLockedUntil() {
  const lockedUntil = useSession((session) => session.lockedUntil);
  return useIsBefore(lockedUntil) ? lockedUntil : null;
}
