import { getRecord, toRecord } from '../../../../functions/src/runtime/documents.js';

const SAMPLE_ADDRESS = {
  commune: 'Cocody',
  neighborhood: 'Riviera Palmeraie',
  landmark: 'Portail bleu, en face de la pharmacie du rond-point',
  phone: '07 00 00 00 01',
};

/** Returns the documents of `collectionName` whose id or receipt reference is `idOrReference`. */
async function findPurchasedRecords({ context: { db } }, collectionName, idOrReference) {
  const record = await getRecord(db, `${collectionName}/${idOrReference}`);
  if (record) return [record];
  const reference = idOrReference.trim().toUpperCase();
  const { docs } = await db.collection(collectionName).where('reference', '==', reference).get();
  if (docs.length === 0) throw new Error(`no ${collectionName} match "${idOrReference}"`);
  return docs.map(toRecord);
}

/** Buys tickets at their current price, approving the card page. Resolves to the Transaction. */
export async function buyTickets(backend, { userId, ageMs, ...choices }) {
  const data = {
    eventId: 'festival-des-lagunes',
    tierId: 'standard',
    quantity: 1,
    fundingSource: 'wallet',
    ...choices,
  };
  const { tiers } = await getRecord(backend.context.db, `events/${data.eventId}`);
  data.expectedTotalXof = tiers.find(({ id }) => id === data.tierId).priceXof * data.quantity;
  return backend.actions.makeApprovedPayment({ name: 'buyTicket', userId, data, ageMs });
}

/** Places an order at its current price, approving the card page. Resolves to the Transaction. */
export async function buyProducts(
  { actions },
  { userId, items, address = SAMPLE_ADDRESS, fundingSource = 'wallet', ageMs },
) {
  const cart = { items, commune: address.commune };
  const { totalXof } = await actions.callFunction({ name: 'quoteOrder', userId, data: cart });
  const data = { items, address, fundingSource, expectedTotalXof: totalXof };
  return actions.makeApprovedPayment({ name: 'placeOrder', userId, data, ageMs });
}

/** Scans a ticket by its id, or the next valid ticket of a purchase by its receipt reference. */
export async function scanTicket(backend, { ticketId }) {
  const tickets = await findPurchasedRecords(backend, 'tickets', ticketId);
  const { eventId, qrPayload } = tickets.find(({ state }) => state === 'valid') ?? tickets[0];
  return backend.simulator.callEndpoint('validateTicket', { body: { eventId, qrPayload } });
}

/** Refunds a purchase as its organizer, by a ticket id or the receipt reference. */
export async function refundTickets(backend, { ticketId }) {
  const [{ eventId, reference }] = await findPurchasedRecords(backend, 'tickets', ticketId);
  return backend.simulator.callEndpoint('refundTickets', { body: { eventId, reference } });
}

/** Reports an order as 'shipped' or 'delivered', by its id or its reference. */
export async function advanceOrder(backend, { orderId, state }) {
  const [order] = await findPurchasedRecords(backend, 'orders', orderId);
  return backend.simulator.callEndpoint('advanceOrder', { body: { orderId: order.id, state } });
}
