import { z } from 'zod';

import { RequestError } from '../../domain/request-error.js';
import { refundPayment } from '../../payments/gateway-steps.js';
import { toRecord, updateAtomically } from '../../runtime/documents.js';
import { documentIdSchema } from '../../runtime/schemas.js';

async function getTicketByField({ db }, eventId, field, value) {
  const { docs } = await db
    .collection('tickets')
    .where('eventId', '==', eventId)
    .where(field, '==', value)
    .limit(1)
    .get();
  if (docs.length === 0) {
    throw new RequestError('TICKET_NOT_FOUND', `no ticket of event ${eventId} has this ${field}`);
  }
  return toRecord(docs[0]);
}

/** Marks a ticket used, once. A retry with the X-CorrelationID of the accepted scan succeeds. */
export const validateTicket = {
  method: 'POST',
  partner: 'ticketing',
  schema: z.object({ eventId: documentIdSchema, qrPayload: z.string().min(1).max(256) }),

  async handle(context, { correlationId: scanId, input }) {
    const ticket = await getTicketByField(context, input.eventId, 'qrPayload', input.qrPayload);
    const changes = await updateAtomically(context.db.doc(`tickets/${ticket.id}`), (stored) => {
      const { state, usedAt = context.clock.now() } = stored;
      if (state === 'refunded') throw new RequestError('TICKET_REFUNDED', 'state is refunded');
      if (state === 'used' && stored.scanId !== scanId) {
        throw new RequestError('TICKET_USED', 'state is used', { usedAt });
      }
      return { state: 'used', usedAt, scanId };
    });
    return { ticketId: ticket.id, tier: ticket.tier, usedAt: changes.usedAt };
  },
};

/** Refunds every ticket of the purchase whose receipt shows `reference`. */
export const refundTickets = {
  method: 'POST',
  partner: 'ticketing',
  schema: z.object({ eventId: documentIdSchema, reference: z.string().min(1).max(32) }),

  async handle(context, { input }) {
    const ticket = await getTicketByField(context, input.eventId, 'reference', input.reference);
    const { amountXof } = await refundPayment(context, ticket.transactionId, 'organizer_refund');
    return { amountXof };
  },
};
