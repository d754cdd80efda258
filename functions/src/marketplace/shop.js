import { createPaymentCallable } from '../payments/execute-payment.js';
import { buyTicketKind } from './events/buy-ticket.js';
import { eventCollection } from './events/event-catalog.js';
import { refundTickets, validateTicket } from './events/ticketing-endpoints.js';
import { cancelOrder } from './store/cancel-order.js';
import { advanceOrder, listPaidOrders } from './store/fulfillment-endpoints.js';
import { placeOrderKind } from './store/place-order.js';
import { productCollection } from './store/product-catalog.js';
import { quoteOrder } from './store/quote-order.js';

export default {
  callables: {
    buyTicket: createPaymentCallable(buyTicketKind),
    quoteOrder,
    placeOrder: createPaymentCallable(placeOrderKind),
    cancelOrder,
  },
  endpoints: { validateTicket, refundTickets, listPaidOrders, advanceOrder },
  paymentKinds: { buyTicket: buyTicketKind, placeOrder: placeOrderKind },
  catalogCollections: { events: eventCollection, products: productCollection },
};
