import { MAX_TICKET_QUANTITY } from '@tama/functions/domain/events';
import { ORDER_PROGRESS_STATES } from '@tama/functions/domain/store';
import { MINUTE_MS } from '@tama/functions/domain/time';

import { getOrderRevision } from '../record-revisions';

const CATALOG_MAX_AGE_MS = 10 * MINUTE_MS;

// Entries that only the phone writes. The cache keeps them across restarts and deletes them at sign-out.
export const CART_ENTRY = { key: 'cart', isPinned: true };
export const DELIVERY_ADDRESS_ENTRY = { key: 'deliveryAddress', isPinned: true };
export const SAVED_TICKETS_ENTRY = { key: 'savedTickets', isPinned: true };

function getCategoryFilter(category) {
  return category ? [['category', '==', category]] : [];
}

/** The events that start after `nowMs`, soonest first, in `category` if one is given. */
export function getEventsQuery(nowMs, category) {
  return {
    key: `events:${category ?? 'all'}`,
    collection: 'events',
    where: [...getCategoryFilter(category), ['startsAt', '>', nowMs]],
    orderBy: ['startsAt', 'asc'],
    limit: 5,
    maxAgeMs: CATALOG_MAX_AGE_MS,
  };
}

export function getFeaturedEventQuery(nowMs) {
  const eventsQuery = getEventsQuery(nowMs);
  const where = [['isFeatured', '==', true], ...eventsQuery.where];
  return { ...eventsQuery, key: 'events:featured', where, limit: 1 };
}

export function getEventQuery(eventId) {
  return { key: `event:${eventId}`, path: `events/${eventId}` };
}

export function getTicketsQuery(userId) {
  return {
    key: 'tickets',
    collection: 'tickets',
    where: [['userId', '==', userId]],
    orderBy: ['startsAt', 'desc'],
    limit: 15,
  };
}

/** The valid tickets in order of issue. */
export function getIssuedTicketsQuery(userId) {
  return {
    key: 'issuedTickets',
    collection: 'tickets',
    where: [
      ['userId', '==', userId],
      ['state', '==', 'valid'],
    ],
    orderBy: ['createdAt', 'asc'],
    limit: 6,
  };
}

export function getPurchaseTicketsQuery(userId, transactionId) {
  return {
    key: `tickets:${transactionId}`,
    collection: 'tickets',
    where: [
      ['userId', '==', userId],
      ['transactionId', '==', transactionId],
    ],
    limit: MAX_TICKET_QUANTITY,
  };
}

export function getProductsQuery(category) {
  return {
    key: `products:${category ?? 'all'}`,
    collection: 'products',
    where: getCategoryFilter(category),
    orderBy: ['sortIndex', 'asc'],
    limit: 10,
    maxAgeMs: CATALOG_MAX_AGE_MS,
  };
}

export function getOffersQuery() {
  return {
    key: 'products:offers',
    collection: 'products',
    where: [['offerPriceXof', '>', 0]],
    orderBy: ['offerPriceXof', 'desc'],
    limit: 6,
    maxAgeMs: CATALOG_MAX_AGE_MS,
  };
}

export function getProductQuery(productId) {
  return { key: `product:${productId}`, path: `products/${productId}` };
}

export function getOrdersQuery(userId) {
  return {
    key: 'orders',
    collection: 'orders',
    where: [['userId', '==', userId]],
    orderBy: ['createdAt', 'desc'],
    limit: 10,
    isPinned: true,
  };
}

export function getOrderQuery(orderId) {
  return { key: `order:${orderId}`, path: `orders/${orderId}`, getRevision: getOrderRevision };
}

/** The pending or paid order of the cart `cartId`. The server allows at most one. */
export function getCartOrderQuery(userId, cartId) {
  return {
    key: `cartOrder:${cartId}`,
    collection: 'orders',
    where: [
      ['userId', '==', userId],
      ['cartId', '==', cartId],
      ['state', 'in', ORDER_PROGRESS_STATES],
    ],
    limit: 1,
  };
}
