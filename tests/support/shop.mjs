import { randomUUID } from 'node:crypto';

import { createShopCatalog } from '../../dev/backend/features/shop/catalog.mjs';
import { importCatalog } from '../../functions/src/catalog/import-catalog.js';
import { actions, backend, context, getDocument, listDocuments, payAs } from './backend.mjs';

export const ADDRESS = {
  commune: 'Cocody',
  neighborhood: 'Angré',
  landmark: 'Derrière le marché',
  phone: '07 00 00 00 01',
};

export function createBuyer() {
  return actions.createUser({ walletXof: 50_000 });
}

/** Imports a future event whose one tier, 'standard', has `capacity` seats at 5,000 F. */
export async function importEvent({ capacity = 10, ...fields } = {}) {
  const name = { fr: 'Standard', en: 'Standard' };
  const tiers = [{ id: 'standard', name, priceXof: 5000, capacity }];
  const event = { ...createShopCatalog(backend).events[0], id: randomUUID(), tiers, ...fields };
  await importCatalog(context, { events: [event] });
  return event;
}

export async function getRemainingSeats(event) {
  const { tiers } = await getDocument(`events/${event.id}`);
  return tiers.find(({ id }) => id === 'standard').remaining;
}

/** Buys two standard tickets from the wallet, unless `data` says otherwise. */
export function callBuyTicket(user, event, { quantity = 2, ...data } = {}) {
  const defaults = { eventId: event.id, tierId: 'standard', fundingSource: 'wallet' };
  return payAs(user, 'buyTicket', {
    ...defaults,
    quantity,
    expectedTotalXof: quantity * 5000,
    ...data,
  });
}

/** Creates an event of 10 seats, and a buyer who has paid for two of them. */
export async function createTicketPurchase(fundingSource = 'wallet') {
  const [user, event] = await Promise.all([createBuyer(), importEvent()]);
  const purchase = { userId: user.id, eventId: event.id, quantity: 2, fundingSource };
  const transaction = await actions.buyTickets(purchase);
  return { user, event, transaction, tickets: await listDocuments('tickets', user) };
}

export async function getTicketStates(user) {
  return (await listDocuments('tickets', user)).map(({ state }) => state);
}

/** Imports a product with 10 units at 8,000 F and no offer, unless `fields` say otherwise. */
export async function importProduct(fields) {
  const defaults = { id: randomUUID(), priceXof: 8000, offerPriceXof: null, suppliedCount: 10 };
  const product = { ...createShopCatalog(backend).products[0], ...defaults, ...fields };
  await importCatalog(context, { products: [product] });
  return product;
}

export async function getStock(product) {
  return (await getDocument(`products/${product.id}`)).stock;
}

/** Orders two units for ADDRESS from the wallet, 17,500 F in all, unless `data` says otherwise. */
export function callPlaceOrder(user, product, data) {
  const items = [{ productId: product.id, qty: 2 }];
  const defaults = { items, address: ADDRESS, fundingSource: 'wallet', expectedTotalXof: 17_500 };
  return payAs(user, 'placeOrder', { ...defaults, ...data });
}

/** Creates a product with 10 units, and a buyer who has called placeOrder for two of them. */
export async function createOrder(data) {
  const [user, product] = await Promise.all([createBuyer(), importProduct()]);
  const transaction = await callPlaceOrder(user, product, data);
  return { user, product, transaction, orderId: transaction.id };
}

export function getOrder(orderId) {
  return getDocument(`orders/${orderId}`);
}
