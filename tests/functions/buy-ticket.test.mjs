import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  actions,
  assertRefused,
  collectOutcomes,
  getWalletBalance,
  setGatewayMode,
} from '../support/backend.mjs';
import { expireOpenSessions } from '../support/checkout.mjs';
import {
  callBuyTicket,
  createBuyer,
  createTicketPurchase,
  getRemainingSeats,
  getTicketStates,
  importEvent,
} from '../support/shop.mjs';

test('a wallet purchase debits the price of each ticket', async () => {
  const { user } = await createTicketPurchase();

  assert.equal(await getWalletBalance(user), 40_000);
});

test('a purchase takes its seats off sale', async () => {
  const { event } = await createTicketPurchase();

  assert.equal(await getRemainingSeats(event), 8);
});

test('each ticket has its own QR payload of 128 random bits', async () => {
  const { tickets } = await createTicketPurchase();

  assert.match(tickets[0].qrPayload, /^TAMA-TICKET:[0-9A-F]{32}$/);
  assert.notEqual(tickets[0].qrPayload, tickets[1].qrPayload);
});

test('a ticket holds what its screen shows offline', async () => {
  const { tickets } = await createTicketPurchase();

  const { title, venue, tierName, sequenceNumber, quantity, state } = tickets[1];
  assert.deepEqual(
    [title.fr, venue, tierName.fr, sequenceNumber, quantity, state],
    ['Festival des Lagunes', 'Esplanade des Lagunes', 'Standard', 2, 2, 'valid'],
  );
});

test('a wallet purchase needs the PIN', async () => {
  await assertRefused(
    callBuyTicket(await createBuyer(), await importEvent(), { pin: undefined }),
    'PIN_REQUIRED',
  );
});

test('a declined purchase returns the money and the seats, and issues no ticket', async () => {
  const [user, event] = await Promise.all([createBuyer(), importEvent()]);
  setGatewayMode('money', 'decline');

  await callBuyTicket(user, event);

  assert.equal(await getWalletBalance(user), 50_000);
  assert.equal(await getRemainingSeats(event), 10);
  assert.deepEqual(await getTicketStates(user), []);
});

test('a hung purchase issues its tickets only when the gateway confirms', async () => {
  const [user, event] = await Promise.all([createBuyer(), importEvent()]);
  setGatewayMode('money', 'hang');
  const { id } = await callBuyTicket(user, event);
  const statesWhilePending = await getTicketStates(user);

  await actions.resolvePayment({ correlationId: id });

  assert.deepEqual([statesWhilePending, await getTicketStates(user)], [[], ['valid', 'valid']]);
});

test('a sold-out tier is refused', async () => {
  await assertRefused(
    callBuyTicket(await createBuyer(), await importEvent({ capacity: 0 })),
    'TIER_SOLD_OUT',
  );
});

test('a quantity above the remaining seats is refused, naming them', async () => {
  const [user, event] = await Promise.all([createBuyer(), importEvent({ capacity: 1 })]);

  await assert.rejects(callBuyTicket(user, event), {
    reason: 'NOT_ENOUGH_SEATS',
    details: { remaining: 1 },
  });
});

test('a past event is refused', async () => {
  const event = await importEvent({ startsAt: '2020-02-13T18:00:00Z' });

  await assertRefused(callBuyTicket(await createBuyer(), event), 'EVENT_PAST');
});

test('five concurrent buyers of two seats get two tickets', async () => {
  const event = await importEvent({ capacity: 2 });
  const users = await Promise.all(Array.from({ length: 5 }, createBuyer));

  await collectOutcomes(users.map((user) => callBuyTicket(user, event, { quantity: 1 })));

  const ticketStates = await Promise.all(users.map(getTicketStates));
  assert.deepEqual([ticketStates.flat().length, await getRemainingSeats(event)], [2, 0]);
});

test('a card purchase issues tickets and leaves the wallet unchanged', async () => {
  const { user } = await createTicketPurchase('card');

  assert.deepEqual(await getTicketStates(user), ['valid', 'valid']);
  assert.equal(await getWalletBalance(user), 50_000);
});

test('a user without a wallet can pay by card', async () => {
  const [user, event] = await Promise.all([actions.createUser({ name: null }), importEvent()]);

  const { state } = await actions.buyTickets({
    userId: user.id,
    eventId: event.id,
    fundingSource: 'card',
  });

  assert.equal(state, 'succeeded');
});

test('a declined card releases the seats', async () => {
  const event = await importEvent();
  const { id } = await callBuyTicket(await createBuyer(), event, { fundingSource: 'card' });

  await actions.submitCheckoutPage({ transactionId: id, decision: 'decline' });

  assert.equal(await getRemainingSeats(event), 10);
});

test('an abandoned checkout holds its seats until it expires', async () => {
  const event = await importEvent();
  await callBuyTicket(await createBuyer(), event, { fundingSource: 'card' });
  const remainingWhileOpen = await getRemainingSeats(event);

  await expireOpenSessions();

  assert.deepEqual([remainingWhileOpen, await getRemainingSeats(event)], [8, 10]);
});

test('a card payment confirmed after expiry is refunded and issues no ticket', async () => {
  const [user, event] = await Promise.all([createBuyer(), importEvent()]);
  const { id: transactionId } = await callBuyTicket(user, event, { fundingSource: 'card' });
  await expireOpenSessions();

  await actions.confirmLateCharge({ transactionId });

  assert.equal(await actions.getCheckoutStatus({ transactionId }), 'refunded');
  assert.deepEqual(await getTicketStates(user), []);
});

for (const [data, reason] of [
  [{ eventId: 'unknown' }, 'EVENT_NOT_FOUND'],
  [{ tierId: 'unknown' }, 'TIER_NOT_FOUND'],
  [{ quantity: 7 }, 'INVALID_INPUT'],
  [{ expectedTotalXof: 9000 }, 'PRICE_CHANGED'],
]) {
  test(`a purchase with ${JSON.stringify(data)} is refused with ${reason}`, async () => {
    await assertRefused(callBuyTicket(await createBuyer(), await importEvent(), data), reason);
  });
}
