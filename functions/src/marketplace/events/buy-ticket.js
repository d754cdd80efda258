import { z } from 'zod';

import {
  createPurchaseQuote,
  createPurchaseRequest,
  purchaseFundingSchema,
} from '../../checkout/purchase-funding.js';
import { isPastEvent, MAX_TICKET_QUANTITY } from '../../domain/events.js';
import { RequestError } from '../../domain/request-error.js';
import { getPartnerAccount } from '../../ledger/accounts.js';
import { getRecord } from '../../runtime/documents.js';
import { documentIdSchema } from '../../runtime/schemas.js';
import { getAvailableTier, releaseSeats, reserveSeats } from './seats.js';
import { issueTickets, revokeTickets } from './tickets.js';

async function getUpcomingEvent({ db, clock }, eventId) {
  const event = await getRecord(db, `events/${eventId}`);
  if (!event) throw new RequestError('EVENT_NOT_FOUND', `no event has id ${eventId}`);
  if (isPastEvent(event, clock.now())) {
    throw new RequestError('EVENT_PAST', `startsAt ${event.startsAt} has passed`);
  }
  return event;
}

export const buyTicketKind = {
  operation: 'buyTicket',
  inputFields: {
    eventId: documentIdSchema,
    tierId: documentIdSchema,
    quantity: z.int().min(1).max(MAX_TICKET_QUANTITY),
    fundingSource: purchaseFundingSchema,
  },

  async createQuote(context, { user, input }) {
    const { eventId, tierId, quantity, fundingSource } = input;
    const event = await getUpcomingEvent(context, eventId);
    const tier = getAvailableTier(event, { tierId, quantity });
    const { title, startsAt, venue, locality, imageUrl, organizerId } = event;
    return createPurchaseQuote(context, user, {
      fundingSource,
      amountXof: tier.priceXof * quantity,
      counterparty: title[user.language],
      purchaseName: title,
      payeeAccount: getPartnerAccount(`organizer:${organizerId}`),
      details: {
        eventId,
        organizerId,
        title,
        startsAt,
        venue,
        locality,
        imageUrl,
        tierId,
        tierName: tier.name,
        unitPriceXof: tier.priceXof,
        quantity,
      },
    });
  },

  createGatewayRequest: (transaction) =>
    createPurchaseRequest(transaction, transaction.details.organizerId),

  reserve: (context, dbTransaction, { details }) => reserveSeats(context, dbTransaction, details),
  release: (context, dbTransaction, { details }) => releaseSeats(context, dbTransaction, details),
  fulfill: issueTickets,
  revoke: revokeTickets,
};
