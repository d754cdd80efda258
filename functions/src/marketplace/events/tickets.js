import { randomBytes } from 'node:crypto';

import { RequestError } from '../../domain/request-error.js';
import { releaseSeats } from './seats.js';

function createQrPayload() {
  return `TAMA-TICKET:${randomBytes(16).toString('hex').toUpperCase()}`;
}

/** Creates the tickets of a purchase. Each holds all that its screen shows, so it opens offline. */
export function issueTickets({ db, clock }, dbTransaction, { id, userId, reference, details }) {
  const { eventId, title, startsAt, venue, locality, imageUrl, tierName, quantity } = details;
  const ticketIds = Array.from({ length: quantity }, (value, index) => `${id}_${index + 1}`);
  for (const [index, ticketId] of ticketIds.entries()) {
    dbTransaction.create(db.doc(`tickets/${ticketId}`), {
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
      qrPayload: createQrPayload(),
      state: 'valid',
      createdAt: clock.now(),
    });
  }
  return { ticketIds };
}

/**
 * Marks the tickets of a purchase refunded and puts their seats back on sale. A used ticket blocks
 * every `cause` but 'chargeback', which cannot be refused and leaves that ticket used.
 */
export async function revokeTickets(context, dbTransaction, { details }, cause) {
  const { db, clock } = context;
  const references = details.ticketIds.map((ticketId) => db.doc(`tickets/${ticketId}`));
  const snapshots = await dbTransaction.getAll(...references);
  const validSnapshots = snapshots.filter((snapshot) => snapshot.get('state') === 'valid');
  if (validSnapshots.length < snapshots.length && cause !== 'chargeback') {
    throw new RequestError('TICKET_USED', 'a ticket of the purchase has state used');
  }

  await releaseSeats(context, dbTransaction, { ...details, quantity: validSnapshots.length });
  for (const { ref } of validSnapshots) {
    dbTransaction.update(ref, { state: 'refunded', refundedAt: clock.now() });
  }
}
