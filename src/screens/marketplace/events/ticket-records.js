import { DAY_MS } from '@tama/functions/domain/time';

/** Reports whether `ticket` is valid for an event that is ahead or began less than a day ago. */
export function isUsableTicket({ state, startsAt }, nowMs) {
  return state === 'valid' && nowMs < startsAt + DAY_MS;
}

/**
 * Returns `tickets` with `updates` applied, or `tickets` itself if nothing changes. A ticket never
 * returns to 'valid', so an older copy among `updates` is ignored.
 */
export function mergeTickets(tickets, updates) {
  const ticketsById = new Map(tickets.map((ticket) => [ticket.id, ticket]));
  const changedTickets = updates.filter(({ id, state }) => {
    const savedState = ticketsById.get(id)?.state;
    return savedState === undefined || (savedState === 'valid' && state !== 'valid');
  });
  if (changedTickets.length === 0) return tickets;
  changedTickets.forEach((ticket) => ticketsById.set(ticket.id, ticket));
  return [...ticketsById.values()];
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
