import { RequestError } from '../../domain/request-error.js';
import { toRecord } from '../../runtime/documents.js';

/** Returns `tier` with `soldCount`, which includes reserved seats, and the matching `remaining`. */
export function applySoldSeatCount(tier, soldCount) {
  return { ...tier, soldCount, remaining: Math.max(0, tier.capacity - soldCount) };
}

/** Returns the tier `tierId` of `event`, provided that it has `quantity` seats. */
export function getAvailableTier(event, { tierId, quantity }) {
  const tier = event.tiers.find(({ id }) => id === tierId);
  if (!tier) throw new RequestError('TIER_NOT_FOUND', `event ${event.id} has no tier ${tierId}`);
  const { remaining } = tier;
  if (quantity > remaining) {
    const reason = remaining === 0 ? 'TIER_SOLD_OUT' : 'NOT_ENOUGH_SEATS';
    const message = `quantity ${quantity} exceeds remaining ${remaining}`;
    throw new RequestError(reason, message, { remaining });
  }
  return tier;
}

function addSoldSeats(dbTransaction, eventSnapshot, tierId, seatCount) {
  const tiers = eventSnapshot
    .get('tiers')
    .map((tier) =>
      tier.id === tierId ? applySoldSeatCount(tier, tier.soldCount + seatCount) : tier,
    );
  dbTransaction.update(eventSnapshot.ref, { tiers });
}

/** Takes `quantity` seats off sale, or throws if the tier has fewer. */
export async function reserveSeats({ db }, dbTransaction, { eventId, tierId, quantity }) {
  const eventSnapshot = await dbTransaction.get(db.doc(`events/${eventId}`));
  getAvailableTier(toRecord(eventSnapshot), { tierId, quantity });
  addSoldSeats(dbTransaction, eventSnapshot, tierId, quantity);
}

/** Puts `quantity` seats back on sale. A deleted event must not block a release or a refund. */
export async function releaseSeats({ db }, dbTransaction, { eventId, tierId, quantity }) {
  const eventSnapshot = await dbTransaction.get(db.doc(`events/${eventId}`));
  if (eventSnapshot.exists) addSoldSeats(dbTransaction, eventSnapshot, tierId, -quantity);
}
