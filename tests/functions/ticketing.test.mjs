import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { actions, getWalletBalance, simulator } from '../support/backend.mjs';
import { createTicketPurchase, getRemainingSeats, getTicketStates } from '../support/shop.mjs';

function postScan({ eventId, qrPayload }, correlationId) {
  return simulator.callEndpoint('validateTicket', { correlationId, body: { eventId, qrPayload } });
}

test('a scan marks only its ticket used', async () => {
  const { user, tickets } = await createTicketPurchase();

  await postScan(tickets[0]);

  assert.deepEqual(await getTicketStates(user), ['used', 'valid']);
});

test('one of three concurrent scans of a ticket is accepted', async () => {
  const {
    tickets: [ticket],
  } = await createTicketPurchase();

  const replies = await Promise.all([postScan(ticket), postScan(ticket), postScan(ticket)]);

  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409, 409]);
});

test('a retry of the accepted scan gets the same reply', async () => {
  const { tickets } = await createTicketPurchase();
  const correlationId = randomUUID();
  const firstReply = await postScan(tickets[0], correlationId);

  const secondReply = await postScan(tickets[0], correlationId);

  assert.deepEqual(secondReply, { status: 200, body: firstReply.body });
});

test('a ticket of another event is not found', async () => {
  const { tickets } = await createTicketPurchase();

  const { body } = await postScan({ ...tickets[0], eventId: 'other-event' });

  assert.equal(body.reason, 'TICKET_NOT_FOUND');
});

test('a refunded ticket is refused at the gate', async () => {
  const { tickets } = await createTicketPurchase();
  await actions.refundTickets({ ticketId: tickets[0].id });

  const { body } = await postScan(tickets[0]);

  assert.equal(body.reason, 'TICKET_REFUNDED');
});

test("a partner's refund marks the tickets refunded and frees their seats", async () => {
  const { user, event, transaction } = await createTicketPurchase();

  await actions.refundPayment({ correlationId: transaction.id });

  assert.deepEqual(await getTicketStates(user), ['refunded', 'refunded']);
  assert.equal(await getRemainingSeats(event), 10);
});

test("an organizer's repeated refund credits the wallet once", async () => {
  const { user, transaction } = await createTicketPurchase();

  await actions.refundTickets({ ticketId: transaction.reference });
  await actions.refundTickets({ ticketId: transaction.reference });

  assert.equal(await getWalletBalance(user), 50_000);
});

test("an organizer's refund of a card purchase goes back to the card", async () => {
  const { transaction, tickets } = await createTicketPurchase('card');

  await actions.refundTickets({ ticketId: tickets[0].id });

  assert.equal(await actions.getCheckoutStatus({ transactionId: transaction.id }), 'refunded');
});

test('a used ticket blocks the refund of its purchase', async () => {
  const { user, tickets } = await createTicketPurchase();
  await actions.scanTicket({ ticketId: tickets[0].id });

  const { body } = await actions.refundTickets({ ticketId: tickets[1].id });

  assert.deepEqual([body.reason, await getWalletBalance(user)], ['TICKET_USED', 40_000]);
});

test('a chargeback revokes the tickets that are not used', async () => {
  const { user, transaction, tickets } = await createTicketPurchase('card');
  await postScan(tickets[0]);

  await actions.sendChargeback({ transactionId: transaction.id });

  assert.deepEqual(await getTicketStates(user), ['used', 'refunded']);
});
