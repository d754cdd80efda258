import { randomBytes } from 'node:crypto';

import { createTicketRecords } from '../../domain/events.js';
import { RequestError } from '../../domain/request-error.js';
import { releaseSeats } from './seats.js';

function createQrPayload() {
  return `TAMA-TICKET:${randomBytes(16).toString('hex').toUpperCase()}`;
}

/**
 * Creates the tickets of a purchase. The Transaction also gets their `qrPayloads`, so the payment's
 * reply is enough to open them offline.
 */
export function issueTickets({ db, clock }, dbTransaction, transaction) {
  const qrPayloads = Array.from({ length: transaction.details.quantity }, createQrPayload);
  const tickets = createTicketRecords(transaction, qrPayloads);
  for (const { id, ...ticket } of tickets) {
    dbTransaction.create(db.doc(`tickets/${id}`), { ...ticket, createdAt: clock.now() });
  }
  return { ticketIds: tickets.map(({ id }) => id), qrPayloads };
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
