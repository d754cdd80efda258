import { useEffect } from 'react';

import {
  getEventQuery,
  getIssuedTicketsQuery,
  SAVED_TICKETS_ENTRY,
} from '../../../api/queries/shop';
import { useCacheEntry, useQuery } from '../../../hooks/use-query';
import { useRuntime, useUserId } from '../../../hooks/use-runtime';
import { useRecordDownload } from '../use-record-download';
import {
  applyEventSchedules,
  listOpenEventIds,
  mergeTickets,
  pruneTickets,
} from './ticket-records';

function updateSavedTickets(cache, updateTickets) {
  const savedTickets = cache.getData(SAVED_TICKETS_ENTRY) ?? [];
  const tickets = pruneTickets(updateTickets(savedTickets));
  // A write renders useSavedTickets again, which would repeat an unconditional write forever.
  const hasChanged = JSON.stringify(tickets) !== JSON.stringify(savedTickets);
  if (hasChanged) cache.setData(SAVED_TICKETS_ENTRY, tickets);
}

function saveTickets(cache, tickets) {
  const ownTickets = tickets.filter(({ userId }) => userId === cache.getState().ownerId);
  if (ownTickets.length === 0) return;
  updateSavedTickets(cache, (savedTickets) => mergeTickets(savedTickets, ownTickets));
}

/** Saves `receivedTickets` for offline use, and returns them with the other tickets on this phone. */
export function useSavedTickets(receivedTickets = []) {
  const { cache } = useRuntime();
  const savedTickets = useCacheEntry(SAVED_TICKETS_ENTRY).data ?? [];
  useEffect(() => saveTickets(cache, receivedTickets), [cache, receivedTickets]);
  return mergeTickets(savedTickets, receivedTickets);
}

/** Saves the user's new valid tickets while the calling screen is active. */
export function useTicketDownload() {
  return useRecordDownload(getIssuedTicketsQuery(useUserId()), saveTickets);
}

/** Reads the events of `tickets` while the screen is active, and saves any new date or venue. */
export function useScheduleUpdate(tickets) {
  const { api, cache, clock } = useRuntime();
  const eventIds = listOpenEventIds(tickets, clock.now());

  async function updateSchedules() {
    const events = await Promise.all(eventIds.map((id) => api.fetchQuery(getEventQuery(id))));
    updateSavedTickets(cache, (savedTickets) => applyEventSchedules(savedTickets, events));
    return eventIds;
  }
  useQuery(
    eventIds.length > 0 ? { key: `schedules:${eventIds}`, loadData: updateSchedules } : null,
  );
}
