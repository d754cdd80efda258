import { addArtworkRoutes } from '../../artwork/routes.mjs';
import * as actions from './actions.mjs';
import { EVENT_ARTWORK } from './artwork/events.mjs';
import { PRODUCT_ARTWORK } from './artwork/products.mjs';
import { createShopCatalog } from './catalog.mjs';
import { seedTicketsAndOrders } from './seed.mjs';

const TICKET_FIELD = { name: 'ticketId', label: 'Receipt reference (TM-…) or ticket id' };

export default {
  actions,
  createCatalog: createShopCatalog,
  seed: seedTicketsAndOrders,

  extendSimulator(simulator) {
    addArtworkRoutes(simulator, { ...EVENT_ARTWORK, ...PRODUCT_ARTWORK });
  },

  consoleForms: [
    { title: 'Scan a ticket at the gate', action: 'scanTicket', fields: [TICKET_FIELD] },
    { title: 'Refund tickets as the organizer', action: 'refundTickets', fields: [TICKET_FIELD] },
    {
      title: 'Advance an order',
      action: 'advanceOrder',
      fields: [
        { name: 'orderId', label: 'Order reference (TM-…) or id' },
        { name: 'state', label: 'New state', options: ['shipped', 'delivered'] },
      ],
    },
  ],
};
