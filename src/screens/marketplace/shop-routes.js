import EventScreen from './events/event-screen';
import EventsScreen from './events/events-screen';
import MyTicketsScreen from './events/my-tickets-screen';
import TicketScreen from './events/ticket-screen';
import AddressScreen from './store/address-screen';
import CartScreen from './store/cart-screen';
import MyOrdersScreen from './store/my-orders-screen';
import OrderReviewScreen from './store/order-review-screen';
import OrderScreen from './store/order-screen';
import ProductScreen from './store/product-screen';
import StoreScreen from './store/store-screen';

export default {
  Events: EventsScreen,
  Event: EventScreen,
  MyTickets: MyTicketsScreen,
  Ticket: TicketScreen,
  Store: StoreScreen,
  Product: ProductScreen,
  Cart: CartScreen,
  DeliveryAddress: AddressScreen,
  OrderReview: OrderReviewScreen,
  MyOrders: MyOrdersScreen,
  Order: OrderScreen,
};
