import { useState } from 'react';
import { useStore } from 'zustand';

import { useActiveEffect } from './use-active-effect';
import { useIsOnline, useRuntime } from './use-runtime';

/** Returns the cache entry of `descriptor`, `{ data, fetchedAt }`, without reading the server. */
export function useCacheEntry(descriptor) {
  return useStore(useRuntime().cache, ({ entries }) => entries[descriptor?.key]) ?? {};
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

  function refreshIfStale() {
    const isFresh = clock.now() - fetchedAt < descriptor.maxAgeMs;
    if (!isFresh || error) refreshQuery();
  }

  useActiveEffect(() => api.watchQuery(descriptor, storeData, storeError), isLive && key);
  useActiveEffect(refreshIfStale, !isLive && isOnline && key);

  return { data, fetchedAt, error, refresh: refreshQuery };
}
