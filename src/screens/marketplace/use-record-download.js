import { useState } from 'react';

import { useActiveEffect } from '../../hooks/use-active-effect';
import { useCacheEntry } from '../../hooks/use-query';
import { useRuntime, useUserId } from '../../hooks/use-runtime';

/**
 * Passes each record of `descriptor`, a list in order of creation, to `saveRecords(cache, records)`.
 * While the screen is active it listens to the page after a stored cursor, which each page advances.
 * With nothing new, that costs one read. Returns `{ error, refresh }`, as a query does.
 */
export function useRecordDownload(descriptor, saveRecords) {
  const { api, cache } = useRuntime();
  const userId = useUserId();
  const [error, setError] = useState(null);

  const cursorEntry = { key: `${descriptor.key}:cursor`, isPinned: true };
  const cursor = useCacheEntry(cursorEntry).data;
  const nextPageQuery = { ...descriptor, after: cursor };

  function savePage(records) {
    // A reply that arrives after a sign-out must not enter the next user's cache.
    if (cache.getState().ownerId !== userId) return;
    saveRecords(cache, records);
    if (records.length > 0) cache.setData(cursorEntry, records.at(-1));
    setError(null);
  }

  const pageKey = `${descriptor.key}/${cursor?.id}`;
  useActiveEffect(() => api.watchQuery(nextPageQuery, savePage, setError), pageKey);

  return { error, refresh: () => api.fetchQuery(nextPageQuery).then(savePage, setError) };
}
