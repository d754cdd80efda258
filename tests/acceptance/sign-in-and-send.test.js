import { screen } from '@testing-library/react-native';

import { createUser, launchApp, listDocuments, runAction } from '../support/app';
import {
  enterPin,
  enterSmsCode,
  openTab,
  pressButton,
  requestSignInCode,
  sendMoney,
  setAirplaneMode,
  startSend,
} from '../support/user-steps';

async function launchWithRecipient() {
  const user = await createUser({ walletXof: 5000 });
  const recipient = await createUser({ name: 'Koffi Yao' });
  return { user, recipient, ...(await launchApp({ user })) };
}

test('acceptance 1: a new user enters the code, sets a PIN and sees three tabs and an empty history', async () => {
  const msisdn = await runAction('createMsisdn');
  await launchApp();

  await requestSignInCode(msisdn);
  await enterSmsCode(msisdn);
  await enterPin('1357');
  await enterPin('1357');
  await openTab('Wallet');

  expect(await screen.findByText('No transactions yet')).toBeOnTheScreen();
  const tabLabels = screen.getAllByRole('tab').map((tab) => tab.props.accessibilityLabel);
  expect(tabLabels).toEqual(['Line', 'Wallet', 'Marketplace']);
});

test('acceptance 3: sending 2,000 from 5,000 shows the fee, asks for the PIN and leaves 2,980', async () => {
  const { user, recipient } = await launchWithRecipient();

  await startSend(recipient, '2000');
  expect(await screen.findByText('Fee 20 F · Total 2,020 F')).toBeOnTheScreen();
  await pressButton('Continue');
  await enterPin(user.pin);

  expect(await screen.findByText('Sent to Koffi Yao')).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount: 2,000 F')).toBeOnTheScreen();
  expect(screen.getByLabelText('Fee: 20 F')).toBeOnTheScreen();
  await pressButton('Done');
  await pressButton('Show the wallet balance');
  expect(await screen.findByText('2,980 F')).toBeOnTheScreen();
});

test('acceptance 6: three wrong PINs lock the wallet for 30 minutes with a countdown', async () => {
  const { recipient } = await launchWithRecipient();

  await sendMoney(recipient, '2000', '0000');
  await screen.findByText('Wrong PIN. 2 attempts left.');
  await enterPin('0000');
  await screen.findByText('Wrong PIN. 1 attempt left.');
  await enterPin('0000');

  expect(await screen.findByText('Wallet locked')).toBeOnTheScreen();
  expect(await screen.findByText(/^29:[0-5]\d$/)).toBeOnTheScreen();
});

test('acceptance 9: in airplane mode Home shows cached balances, a banner and a disabled Send', async () => {
  const { phone, restartApp } = await launchWithRecipient();
  await pressButton('Show the wallet balance');
  await screen.findByText('5,000 F');

  setAirplaneMode(phone, true);
  await restartApp();
  await pressButton('Show the wallet balance');

  expect(screen.getByText('5,000 F')).toBeOnTheScreen();
  expect(screen.getByText(/^You are offline\. Last updated \d\d:\d\d\.$/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('acceptance 10: a gateway timeout leaves the transfer pending until the gateway succeeds', async () => {
  const { user, recipient } = await launchWithRecipient();
  await runAction('setGatewayMode', { gateway: 'money', mode: 'hang' });

  await sendMoney(recipient, '2000', user.pin);
  await screen.findByText('Processing');
  const [transaction] = await listDocuments('transactions', user);
  expect(transaction.state).toBe('pending');
  await runAction('resolvePayment', { correlationId: transaction.id });

  expect(await screen.findByText('Succeeded')).toBeOnTheScreen();
});
