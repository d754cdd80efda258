import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';

import { useIsOnline, useRuntime, useStatus } from './use-runtime';

/** Returns the cache entry of `descriptor`, `{ data, fetchedAt }`, without reading the server. */
export function useCacheEntry(descriptor) {
  return useStore(useRuntime().cache, ({ entries }) => entries[descriptor?.key]) ?? {};
}

/** Reports whether the calling screen is focused and the app is in the foreground. */
export function useIsScreenActive() {
  const isFocused = useIsFocused();
  return useStatus((status) => status.isForeground) && isFocused;
}

/**
 * Returns the cached data of `descriptor` at once, and reads the server whenever the screen becomes
 * active or the connection returns. `isLive` listens instead. `descriptor.maxAgeMs` skips the read
 * while the cache is younger. `data` is undefined until a first read. A null descriptor reads nothing.
 */
export function useQuery(descriptor, { isLive = false } = {}) {
  const { api, cache, clock } = useRuntime();
  const key = descriptor?.key;
  const { data, fetchedAt } = useCacheEntry(descriptor);
  const isActive = useIsScreenActive() && Boolean(key);
  const isOnline = useIsOnline();
  const [failure, setFailure] = useState(null);
  const error = failure?.key === key ? failure?.error : undefined;

  // A reply that arrives after a sign-out must not enter the next user's cache.
  const ownerId = useStore(cache, (state) => state.ownerId);
  function storeData(nextData, sequence) {
    if (cache.getState().ownerId === ownerId) cache.setData(descriptor, nextData, sequence);
    setFailure(null);
  }
  const storeError = (nextError) => setFailure({ key, error: nextError });

  async function refreshQuery() {
    if (!descriptor) return;
    const sequence = cache.getNextSequence();
    await api.fetchQuery(descriptor).then((nextData) => storeData(nextData, sequence), storeError);
  }

  const startListening = useEffectEvent(() => api.watchQuery(descriptor, storeData, storeError));
  useEffect(() => (isLive && isActive ? startListening() : undefined), [isLive, isActive, key]);

  const refreshIfStale = useEffectEvent(() => {
    const isFresh = clock.now() - fetchedAt < descriptor.maxAgeMs;
    if (!isFresh || error) refreshQuery();
  });
  useEffect(() => {
    if (!isLive && isActive && isOnline) refreshIfStale();
  }, [isLive, isActive, isOnline, key]);

  return { data, fetchedAt, error, refresh: refreshQuery };
}
