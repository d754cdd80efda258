import { screen, waitFor } from '@testing-library/react-native';

import { createUser, getWalletBalance, launchApp, listDocuments, runAction } from '../support/app';
import { submitHostedPage } from '../support/checkout-steps';
import { enterPin, openTab, pressButton, setAirplaneMode } from '../support/user-steps';

const FESTIVAL = /^Festival des Lagunes/;

function createBuyer() {
  return createUser({ walletXof: 200_000 });
}

async function openMarketplace(user) {
  const app = await launchApp({ user });
  await openTab('Marketplace');
  return app;
}

async function buyFestivalTicket(user) {
  await pressButton(FESTIVAL);
  await pressButton('Buy · 5,000 F');
  await enterPin(user.pin);
}

async function restartOffline({ phone, restartApp }) {
  setAirplaneMode(phone, true);
  await restartApp();
  await openTab('Marketplace');
}

/** Opens the ticket of a user who bought one for `eventId` earlier. */
async function openOwnTicket(eventId = 'festival-des-lagunes') {
  const user = await createBuyer();
  const transaction = await runAction('buyTickets', { userId: user.id, eventId });
  const app = await openMarketplace(user);
  await pressButton('My tickets · 1');
  await pressButton(/Valid$/);
  return { ...app, ticketId: transaction.details.ticketIds[0] };
}

async function findQrPayload(sequenceNumber) {
  const frame = await screen.findByLabelText(`QR code of ticket ${sequenceNumber}`);
  return frame.props.children.props.value;
}

describe('buying', () => {
  test('two tickets from the wallet debit twice the price', async () => {
    const user = await createBuyer();
    await openMarketplace(user);

    await pressButton(FESTIVAL);
    await pressButton('One more: Standard');
    await pressButton('Buy · 10,000 F');
    await enterPin(user.pin);

    expect(await screen.findByText('Your 2 tickets are ready')).toBeOnTheScreen();
    expect(await getWalletBalance(user)).toBe(190_000);
  });

  test('a user without a wallet pays by card', async () => {
    await openMarketplace(await createUser({ name: null }));

    await pressButton(FESTIVAL);
    await pressButton('Buy · 5,000 F');
    await pressButton('Confirm · 5,000 F');
    await submitHostedPage('approve');

    expect(await screen.findByText('Your ticket is ready')).toBeOnTheScreen();
  });

  test('a declined payment gives no ticket', async () => {
    const user = await createBuyer();
    await runAction('setGatewayMode', { gateway: 'money', mode: 'decline' });
    await openMarketplace(user);

    await buyFestivalTicket(user);

    expect(await screen.findByText('Payment failed')).toBeOnTheScreen();
    expect(screen.queryByText('See my ticket')).toBeNull();
  });

  test('the quantity stops at the remaining seats', async () => {
    await openMarketplace(await createBuyer());

    await pressButton(/^Abidjan Laughs/);
    await pressButton('One more: Balcony');
    await pressButton('One more: Balcony');

    expect(await screen.findByRole('button', { name: 'Buy · 22,500 F' })).toBeEnabled();
    expect(screen.getByRole('button', { name: 'One more: Balcony' })).toBeDisabled();
  });

  test('an event that starts while its screen is open can no longer be bought', async () => {
    await openMarketplace(await createBuyer());
    await pressButton(/^Jazz/);

    await runAction('setDocument', { path: 'events/jazz-au-plateau', data: { startsAt: 1000 } });

    expect(await screen.findByRole('button', { name: 'Sales closed' })).toBeDisabled();
  });

  test('buying is disabled offline', async () => {
    const { phone } = await openMarketplace(await createBuyer());
    await pressButton(FESTIVAL);

    setAirplaneMode(phone, true);

    expect(await screen.findByRole('button', { name: 'Buy · 5,000 F' })).toBeDisabled();
  });
});

describe('offline after a restart', () => {
  test('a ticket opens although the network ended at its receipt', async () => {
    const user = await createBuyer();
    const app = await openMarketplace(user);
    await buyFestivalTicket(user);
    await screen.findByText('Your ticket is ready');

    await restartOffline(app);
    await pressButton('My tickets · 1');
    await pressButton(/Valid$/);

    const [ticket] = await listDocuments('tickets', user);
    expect(await findQrPayload(1)).toBe(ticket.qrPayload);
  });

  test('a ticket opens although its payment hung until the app was closed', async () => {
    const user = await createBuyer();
    await runAction('setGatewayMode', { gateway: 'money', mode: 'hang' });
    const app = await openMarketplace(user);
    await buyFestivalTicket(user);
    await screen.findByText('Processing');
    await app.restartApp();
    const [transaction] = await listDocuments('transactions', user);
    await runAction('resolvePayment', { correlationId: transaction.id });
    await openTab('Marketplace');
    await screen.findByText('My tickets · 1');

    await restartOffline(app);
    await pressButton('My tickets · 1');
    await pressButton(/Valid$/);

    expect(await screen.findByLabelText('QR code of ticket 1')).toBeOnTheScreen();
  });

  test('a ticket beyond the first page opens', async () => {
    const user = await createBuyer();
    for (const quantity of [6, 6, 6]) await runAction('buyTickets', { userId: user.id, quantity });
    await runAction('buyTickets', { userId: user.id, eventId: 'nuit-du-zouglou' });
    const app = await openMarketplace(user);
    await screen.findByText('My tickets · 19');

    await restartOffline(app);
    await pressButton('My tickets · 19');
    await pressButton(/^Zouglou Night.*Valid$/);

    expect(await screen.findByLabelText('QR code of ticket 1')).toBeOnTheScreen();
  });
});

describe('a ticket', () => {
  test('has its own QR code within a purchase', async () => {
    const user = await createBuyer();
    await runAction('buyTickets', { userId: user.id, quantity: 2 });
    await openMarketplace(user);
    await pressButton('My tickets · 2');
    await pressButton(/Valid$/);

    await pressButton('Next ticket');

    const tickets = await listDocuments('tickets', user);
    const secondTicket = tickets.find(({ sequenceNumber }) => sequenceNumber === 2);
    expect(await findQrPayload(2)).toBe(secondTicket.qrPayload);
  });

  test('loses its QR code once it is scanned', async () => {
    const { ticketId } = await openOwnTicket();

    await runAction('scanTicket', { ticketId });

    expect(await screen.findByText('Ticket already scanned')).toBeOnTheScreen();
    expect(screen.queryByLabelText('QR code of ticket 1')).toBeNull();
  });

  test('stays refunded offline', async () => {
    const { ticketId, ...app } = await openOwnTicket();
    await runAction('refundTickets', { ticketId });
    await screen.findByText('Ticket refunded');

    await restartOffline(app);
    await pressButton('My tickets');

    expect(await screen.findByRole('button', { name: /Refunded$/ })).toBeOnTheScreen();
  });

  test('shows the new venue of an event that moved', async () => {
    await openOwnTicket('nuit-du-zouglou');
    await pressButton('Back');
    await runAction('setDocument', { path: 'events/nuit-du-zouglou', data: { venue: 'Stade' } });

    await pressButton(/Valid$/);

    expect(await screen.findByLabelText('Venue: Stade')).toBeOnTheScreen();
  });

  test('is listed offline with the new date of an event that was postponed', async () => {
    const user = await createBuyer();
    await runAction('buyTickets', { userId: user.id, eventId: 'nuit-du-zouglou' });
    const startsAt = Date.UTC(2040, 2, 3, 21);
    await runAction('setDocument', { path: 'events/nuit-du-zouglou', data: { startsAt } });
    const app = await openMarketplace(user);
    await pressButton('My tickets · 1');
    await screen.findByText('New date or venue');

    await restartOffline(app);
    await pressButton('My tickets · 1');

    expect(await screen.findByRole('button', { name: /Sat 3 Mar · 21:00/ })).toBeOnTheScreen();
  });

  test('can be shared as an image', async () => {
    const { phone } = await openOwnTicket();

    await pressButton('Share the ticket');

    await waitFor(() => expect(phone.sharedItems).toEqual([{ type: 'image', title: 'My ticket' }]));
  });
});
