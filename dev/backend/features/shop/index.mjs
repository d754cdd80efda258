import * as actions from './actions.mjs';
import { createArtworkRouter } from './artwork/router.mjs';
import { createShopCatalog } from './catalog.mjs';
import { seedTicketsAndOrders } from './seed.mjs';

const TICKET_FIELD = { name: 'ticketId', label: 'Receipt reference (TM-…) or ticket id' };

export default {
  actions,
  createCatalog: createShopCatalog,
  seed: seedTicketsAndOrders,

  extendSimulator(simulator) {
    simulator.publicApp.use(createArtworkRouter());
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
