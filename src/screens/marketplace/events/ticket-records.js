import { DAY_MS } from '@tama/functions/domain/time';

const MAX_CLOSED_TICKET_COUNT = 30;
// An organizer can announce a new date after the original one has passed.
const RESCHEDULING_WINDOW_MS = 30 * DAY_MS;

/** Reports whether `ticket` is valid for an event that is ahead or began less than a day ago. */
export function isUsableTicket({ state, startsAt }, nowMs) {
  return state === 'valid' && nowMs < startsAt + DAY_MS;
}

/**
 * Returns `tickets` with the new tickets and the states of `updates`. A ticket never returns to
 * 'valid', so an older copy among `updates` is ignored.
 */
export function mergeTickets(tickets, updates) {
  const ticketsById = new Map(tickets.map((ticket) => [ticket.id, ticket]));
  for (const update of updates) {
    const savedTicket = ticketsById.get(update.id);
    if (!savedTicket) {
      ticketsById.set(update.id, update);
    } else if (update.state !== 'valid') {
      const { state, usedAt, refundedAt } = update;
      ticketsById.set(update.id, { ...savedTicket, state, usedAt, refundedAt });
    }
  }
  return [...ticketsById.values()];
}

/** Keeps every valid ticket, and the MAX_CLOSED_TICKET_COUNT others with the latest `startsAt`. */
export function pruneTickets(tickets) {
  const excessTickets = tickets
    .filter(({ state }) => state !== 'valid')
    .sort((a, b) => b.startsAt - a.startsAt)
    .slice(MAX_CLOSED_TICKET_COUNT);
  return tickets.filter((ticket) => !excessTickets.includes(ticket));
}

/** Returns the sorted ids of the events whose date or venue can still affect one of `tickets`. */
export function listOpenEventIds(tickets, nowMs) {
  const openTickets = tickets.filter(
    ({ state, startsAt }) => state === 'valid' && nowMs < startsAt + RESCHEDULING_WINDOW_MS,
  );
  return [...new Set(openTickets.map(({ eventId }) => eventId))].sort();
}

/**
 * Copies `startsAt` and `venue` from `events` to their `tickets`, which hold the values at purchase,
 * and sets `isRescheduled` on those that change. A deleted event is null.
 */
export function applyEventSchedules(tickets, events) {
  return tickets.map((ticket) => {
    const { startsAt, venue } = events.find((event) => event?.id === ticket.eventId) ?? ticket;
    const hasChanged = startsAt !== ticket.startsAt || venue !== ticket.venue;
    return hasChanged ? { ...ticket, startsAt, venue, isRescheduled: true } : ticket;
  });
}

/**
 * Groups `tickets` into purchases, `{ id, tickets, startsAt }`. `upcoming` have a usable ticket and
 * come soonest first; `past` come latest first.
 */
export function groupPurchases(tickets, nowMs) {
  const purchasesById = new Map();
  for (const ticket of tickets) {
    const { transactionId: id, startsAt } = ticket;
    if (!purchasesById.has(id)) purchasesById.set(id, { id, startsAt, tickets: [] });
    purchasesById.get(id).tickets.push(ticket);
  }
  const purchases = [...purchasesById.values()].sort((a, b) => a.startsAt - b.startsAt);
  const isUpcoming = (purchase) => purchase.tickets.some((ticket) => isUsableTicket(ticket, nowMs));
  return {
    upcoming: purchases.filter(isUpcoming),
    past: purchases.filter((purchase) => !isUpcoming(purchase)).reverse(),
  };
}
