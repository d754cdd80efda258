export const EVENT_CATEGORIES = ['festival', 'concert', 'show'];
export const MAX_TICKET_QUANTITY = 6;

const LOW_SEAT_COUNT = 20;

/** Reports whether `event` has started at `nowMs`, which ends its ticket sales. */
export function isPastEvent(event, nowMs) {
  return nowMs >= event.startsAt;
}

/** Returns 'sold_out', 'low' or 'available'. */
export function getTierAvailability({ remaining }) {
  if (remaining === 0) return 'sold_out';
  return remaining <= LOW_SEAT_COUNT ? 'low' : 'available';
}

/** Returns the lowest price among the tiers with seats, or null if `event` is sold out. */
export function getLowestTicketPrice(event) {
  const prices = event.tiers.filter((tier) => tier.remaining > 0).map((tier) => tier.priceXof);
  return prices.length > 0 ? Math.min(...prices) : null;
}

/** Returns one valid ticket of `transaction` for each of `qrPayloads`, with all that its screen shows. */
export function createTicketRecords({ id, userId, reference, details }, qrPayloads) {
  const { eventId, title, startsAt, venue, locality, imageUrl, tierName, quantity } = details;
  return qrPayloads.map((qrPayload, index) => ({
    id: `${id}_${index + 1}`,
    userId,
    transactionId: id,
    reference,
    eventId,
    title,
    startsAt,
    venue,
    locality,
    imageUrl,
    tier: details.tierId,
    tierName,
    priceXof: details.unitPriceXof,
    sequenceNumber: index + 1,
    quantity,
    qrPayload,
    state: 'valid',
  }));
}
