import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createUser, getWalletBalance, launchApp, listDocuments, runAction } from '../support/app';
import { network } from '../support/network';
import {
  enterPin,
  openTab,
  pressButton,
  sendMoney,
  startSend,
  typeText,
} from '../support/user-steps';

async function launchWithRecipient({ walletXof = 5000, ...options } = {}) {
  const [user, recipient] = await Promise.all([
    createUser({ walletXof }),
    createUser({ name: 'Koffi Yao' }),
  ]);
  return { user, recipient, ...(await launchApp({ user, ...options })) };
}

async function pickContact(numbers) {
  const contactResult = { status: 'picked', name: 'Tonton Ibrahim', numbers };
  await launchApp({ user: await createUser(), phoneState: { contactResult } });
  await pressButton('Send');
  await pressButton('Open contacts');
}

test('a recent recipient is paid in three taps, the amount and the PIN', async () => {
  const { user, recipient } = await launchWithRecipient();
  await runAction('sendMoney', { sender: user, recipient, amountXof: 100 });

  await pressButton('Send');
  await pressButton(/^Koffi Yao/);
  await typeText('Amount in francs', '2000');
  await pressButton('Continue');
  await enterPin(user.pin);

  expect(await screen.findByText('Sent to Koffi Yao')).toBeOnTheScreen();
});

test('the receipt follows the PIN after one call', async () => {
  const { user, recipient } = await launchWithRecipient();
  await startSend(recipient, '2000');
  await pressButton('Continue');
  await screen.findByText('Enter your PIN');
  network.calledFunctions = [];

  await enterPin(user.pin);

  await screen.findByText('Sent to Koffi Yao');
  expect(network.calledFunctions).toEqual(['transfer']);
});

test('the receipt is shared as an image', async () => {
  const { user, recipient, phone } = await launchWithRecipient();
  await sendMoney(recipient, '2000', user.pin);

  await pressButton('Share the receipt');

  await waitFor(() =>
    expect(phone.sharedItems).toEqual([{ type: 'image', title: 'Tama receipt' }]),
  );
});

test('a pasted amount with a dot and a currency is read as whole francs', async () => {
  const { recipient } = await launchWithRecipient();

  await startSend(recipient, '1.500 FCFA');

  expect(await screen.findByText('Fee 15 F · Total 1,515 F')).toBeOnTheScreen();
});

test('deleting the last digit of 2,000 gives 200', async () => {
  const { recipient } = await launchWithRecipient();
  await startSend(recipient, '2000');

  await typeText('Amount in francs', '2,00');

  expect(screen.getByDisplayValue('200')).toBeOnTheScreen();
});

test('a pasted fraction is refused with its cause', async () => {
  const { recipient } = await launchWithRecipient();

  await startSend(recipient, '2000,50');

  expect(await screen.findByText('Enter whole francs, with no decimals.')).toBeOnTheScreen();
});

test('99 F is refused, naming the minimum', async () => {
  const { recipient } = await launchWithRecipient();
  await startSend(recipient, '99');

  await pressButton('Continue');

  expect(await screen.findByText('The minimum is 100 F.')).toBeOnTheScreen();
});

test('sending the whole balance is refused, naming the fee', async () => {
  const { recipient } = await launchWithRecipient({ walletXof: 2000 });

  await startSend(recipient, '2000');

  expect(
    await screen.findByText('With the 20 F fee, your wallet is 20 F short.'),
  ).toBeOnTheScreen();
});

test('Max picks the largest amount that fits with its fee', async () => {
  const { recipient } = await launchWithRecipient({ walletXof: 2000 });
  await startSend(recipient, '');

  await pressButton('Max');

  expect(await screen.findByText('Fee 20 F · Total 2,000 F')).toBeOnTheScreen();
});

test.each([
  ['a landline', () => '27 22 44 55 66', 'This is a landline. Enter a mobile number.'],
  ['eight typed digits', () => '48 12 34 56', 'A mobile number has 10 digits.'],
  ['the own number', (user) => user.msisdn, 'This is your own number. Choose someone else.'],
  ['a number with no wallet', () => '01 99 88 77 66', 'This number has no Tama wallet yet.'],
])('%s is refused as a recipient', async (description, getNumber, message) => {
  const user = await createUser();
  await launchApp({ user });
  await pressButton('Send');

  await typeText('Name or number', getNumber(user));
  fireEvent(screen.getByLabelText('Name or number'), 'submitEditing');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('an 8-digit number from contacts is converted and shown for confirmation', async () => {
  await pickContact(['48 12 34 56']);

  expect(
    await screen.findByRole('button', { name: '07 48 12 34 56, New format of 48 12 34 56' }),
  ).toBeOnTheScreen();
});

test('a contact with two mobile numbers asks which one', async () => {
  await pickContact(['0544556677', '0744556677', '27 22 44 55 66']);

  await screen.findByText('Which number?');

  expect(screen.getAllByRole('button', { name: /44 55 66/ })).toHaveLength(2);
});

test('the number chosen among those of a contact becomes the recipient', async () => {
  const { msisdn } = await createUser({ name: 'Ibrahim Diallo' });
  await pickContact(['0544556677', msisdn]);

  await pressButton(/^07.*, Tonton Ibrahim$/);

  expect(await screen.findByText('Ibrahim Diallo')).toBeOnTheScreen();
});

test('a refused contacts permission leaves typing', async () => {
  await launchApp({
    user: await createUser(),
    phoneState: { contactResult: { status: 'denied' } },
  });
  await pressButton('Send');

  await pressButton('Open contacts');

  expect(await screen.findByText(/You can still type the number/)).toBeOnTheScreen();
});

test('a saved favourite is offered in Send', async () => {
  await launchApp({ user: await createUser() });
  await pressButton('Send');
  await pressButton('Add');
  await pressButton('Add a favourite');
  await typeText('Mobile number', '0544556677');
  await typeText('Name', ' Maman ');
  await pressButton('Save');
  await screen.findByText('05 44 55 66 77');

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Maman' })).toBeOnTheScreen();
});

test("the recipient's history and balance update live", async () => {
  const sender = await createUser({ name: 'Awa Koné', walletXof: 5000 });
  const recipient = await createUser();
  await launchApp({ user: recipient });
  await openTab('Wallet');
  await pressButton('Show the wallet balance');
  await screen.findByText('No transactions yet');

  await runAction('sendMoney', { sender, recipient, amountXof: 2000 });

  expect(await screen.findByText('+2,000 F')).toBeOnTheScreen();
  expect(await screen.findByText('2,000 F')).toBeOnTheScreen();
});

test('a declined send says that nothing was charged', async () => {
  const { user, recipient } = await launchWithRecipient();
  await runAction('setGatewayMode', { gateway: 'money', mode: 'decline' });

  await sendMoney(recipient, '2000', user.pin);

  expect(
    await screen.findByText('The payment was declined. Nothing was charged.'),
  ).toBeOnTheScreen();
});

test('a declined send that is tried again from its receipt debits once', async () => {
  const { user, recipient } = await launchWithRecipient();
  await runAction('setGatewayMode', { gateway: 'money', mode: 'decline' });
  await sendMoney(recipient, '2000', user.pin);
  await screen.findByText('Payment failed');
  await runAction('setGatewayMode', { gateway: 'money', mode: 'approve' });

  await pressButton('Try again');
  await enterPin(user.pin);

  await screen.findByText('Sent to Koffi Yao');
  expect(await getWalletBalance(user)).toBe(2980);
});

test('a pending send settles through the poll when its callback is lost', async () => {
  const { user, recipient } = await launchWithRecipient();
  await runAction('setGatewayMode', { gateway: 'money', mode: 'defer' });
  await sendMoney(recipient, '2000', user.pin);
  await screen.findByText('2,020 F reserved');
  const [{ id }] = await listDocuments('transactions', user);

  await runAction('resolvePayment', { correlationId: id, sendsCallback: false });

  expect(await screen.findByText('Sent to Koffi Yao')).toBeOnTheScreen();
});
