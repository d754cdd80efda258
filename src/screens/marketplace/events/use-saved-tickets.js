import { useEffect, useEffectEvent } from 'react';

import {
  getIssuedTicketsQuery,
  SAVED_TICKETS_ENTRY,
  TICKET_CURSOR_ENTRY,
} from '../../../api/queries/shop';
import { useAction } from '../../../hooks/use-action';
import { useCacheEntry, useIsScreenActive } from '../../../hooks/use-query';
import { useIsOnline, useRuntime, useUserId } from '../../../hooks/use-runtime';
import { mergeTickets } from './ticket-records';

function saveTickets(cache, tickets) {
  const savedTickets = cache.getData(SAVED_TICKETS_ENTRY) ?? [];
  const ownTickets = tickets.filter(({ userId }) => userId === cache.getState().ownerId);
  const mergedTickets = mergeTickets(savedTickets, ownTickets);
  if (mergedTickets !== savedTickets) cache.setData(SAVED_TICKETS_ENTRY, mergedTickets);
}

/** Saves every valid ticket that was issued after the stored cursor, one page at a time. */
async function downloadNewTickets({ api, cache }, userId) {
  let hasNextPage = true;
  while (hasNextPage) {
    const descriptor = getIssuedTicketsQuery(userId, cache.getData(TICKET_CURSOR_ENTRY));
    const page = await api.fetchQuery(descriptor);
    if (page.length === 0 || cache.getState().ownerId !== userId) return;
    saveTickets(cache, page);
    const { id, createdAt } = page.at(-1);
    cache.setData(TICKET_CURSOR_ENTRY, { id, createdAt });
    hasNextPage = page.length === descriptor.limit;
  }
}

/** Saves `receivedTickets` for offline use, and returns them with the other tickets on this phone. */
export function useSavedTickets(receivedTickets = []) {
  const { cache } = useRuntime();
  const savedTickets = useCacheEntry(SAVED_TICKETS_ENTRY).data ?? [];
  useEffect(() => saveTickets(cache, receivedTickets), [cache, receivedTickets]);
  return mergeTickets(savedTickets, receivedTickets);
}

/**
 * Downloads new tickets whenever the calling screen is active and online. With none to download,
 * that costs one read. Returns `{ error, refresh }`, as a query does.
 */
export function useTicketDownload() {
  const runtime = useRuntime();
  const userId = useUserId();
  const isActive = useIsScreenActive();
  const isOnline = useIsOnline();
  const download = useAction(() => downloadNewTickets(runtime, userId));

  const startDownload = useEffectEvent(() => download.run());
  useEffect(() => {
    if (isActive && isOnline) startDownload();
  }, [isActive, isOnline]);
  return { error: download.error, refresh: download.run };
}
