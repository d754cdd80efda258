import { screen } from '@testing-library/react-native';

import { getWalletBalance, runAction } from '../support/app';
import {
  createLineUser,
  createOtherOperatorMsisdn,
  getLineBalances,
  launchLineTab,
  pickTypedNumber,
} from '../support/line-steps';
import { enterPin, openTab, pressButton, typeText } from '../support/user-steps';

async function openTopUp(options = { walletXof: 2000 }) {
  const user = await createLineUser(options);
  await launchLineTab(user);
  await pressButton('Top up');
  return user;
}

async function openTransfer(options) {
  const recipient = await createLineUser();
  const user = await createLineUser(options);
  await launchLineTab(user);
  await pressButton('Transfer');
  await pickTypedNumber(recipient.msisdn);
  return { user, recipient };
}

async function buyAirtime(user) {
  await typeText('Amount in francs', '500');
  await pressButton('Buy 500 F of airtime');
  await enterPin(user.pin);
}

describe('top-up', () => {
  test('airtime bought with the wallet shows on the Line tab', async () => {
    const user = await openTopUp();

    await buyAirtime(user);
    await pressButton('Done');

    expect(await screen.findByLabelText('Airtime: 500 F')).toBeOnTheScreen();
  });

  test('the history names a top-up of the user’s own number "My line"', async () => {
    await buyAirtime(await openTopUp());
    await pressButton('Done');

    await openTab('Wallet');

    expect(await screen.findByRole('button', { name: /^My line, Airtime/ })).toBeOnTheScreen();
  });

  test('the history names a top-up of a favourite by that name', async () => {
    const { msisdn } = await createLineUser();
    const user = await openTopUp();
    const contact = { userId: user.id, name: 'Maman', msisdn };
    await runAction('setDocument', { path: `contacts/${user.id}_${msisdn}`, data: contact });
    await pressButton('Gift');
    await pressButton('Maman');
    await buyAirtime(user);
    await pressButton('Done');

    await openTab('Wallet');

    expect(await screen.findByRole('button', { name: /^Maman, Airtime/ })).toBeOnTheScreen();
  });

  test('a data volume is bought for another line at its catalog price', async () => {
    const recipient = await createLineUser();
    const user = await openTopUp();

    await pressButton('Data');
    await pressButton('Gift');
    await pickTypedNumber(recipient.msisdn);
    await pressButton('1 GB, 900 F');
    await enterPin(user.pin);

    await screen.findByText('Data sent');
    expect((await getLineBalances(recipient)).dataMb).toBe(1000);
    expect(await getWalletBalance(user)).toBe(1100);
  });

  test('a recipient of another operator is refused with no charge', async () => {
    const user = await openTopUp();

    await pressButton('Gift');
    await pickTypedNumber(await createOtherOperatorMsisdn());
    await buyAirtime(user);

    await screen.findByText('The recipient’s number is with another operator.');
    expect(await getWalletBalance(user)).toBe(2000);
  });

  test('a decline by the operator returns the wallet money', async () => {
    const user = await openTopUp();
    await runAction('setGatewayMode', { gateway: 'operator', mode: 'decline' });

    await buyAirtime(user);

    await screen.findByText('Payment failed');
    expect(await getWalletBalance(user)).toBe(2000);
  });

  test('a user without a wallet is told how to open one', async () => {
    await openTopUp({ name: null });

    expect(await screen.findByText('Register your SIM card')).toBeOnTheScreen();
  });
});

describe('transfer', () => {
  test('airtime moves to the recipient without a PIN', async () => {
    const { recipient } = await openTransfer({ airtimeXof: 1000 });

    await typeText('Amount in francs', '300');
    await pressButton('Continue');
    await pressButton('Confirm · 300 F');

    await screen.findByText('Airtime sent');
    expect((await getLineBalances(recipient)).airtimeXof).toBe(300);
  });

  test('data moves to the recipient', async () => {
    const { recipient } = await openTransfer({ dataMb: 1000 });

    await pressButton('Data');
    await typeText('Volume in megabytes', '250');
    await pressButton('Continue');
    await pressButton('Confirm · 250 MB');

    await screen.findByText('Data sent');
    expect((await getLineBalances(recipient)).dataMb).toBe(250);
  });

  test('more airtime than the balance is blocked', async () => {
    await openTransfer({ airtimeXof: 1000 });

    await typeText('Amount in francs', '1001');

    expect(await screen.findByText('Your airtime is 1 F short.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  test('more data than the balance is blocked', async () => {
    await openTransfer({ dataMb: 200 });

    await pressButton('Data');
    await typeText('Volume in megabytes', '201');

    expect(await screen.findByText('Your data is 1 MB short.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  test('data below the minimum is refused', async () => {
    await openTransfer({ dataMb: 200 });

    await pressButton('Data');
    await typeText('Volume in megabytes', '9');
    await pressButton('Continue');

    expect(await screen.findByText('The minimum is 10 MB.')).toBeOnTheScreen();
  });

  test('the wallet can pay for the same recipient instead', async () => {
    const { user, recipient } = await openTransfer({ walletXof: 500 });

    await pressButton('Pay by wallet');
    await buyAirtime(user);

    await screen.findByText('Airtime sent');
    expect((await getLineBalances(recipient)).airtimeXof).toBe(500);
  });

  test('the user’s own number is refused', async () => {
    const user = await createLineUser();
    await launchLineTab(user);

    await pressButton('Transfer');
    await pickTypedNumber(user.msisdn);

    expect(await screen.findByText(/^This is your own number/)).toBeOnTheScreen();
  });

  test('the recipient’s history opens a receipt that names the sender', async () => {
    const sender = await createLineUser({ name: 'Koffi Yao', dataMb: 500 });
    const user = await createLineUser();
    const data = { recipientMsisdn: user.msisdn, dataMb: 250, expectedTotalXof: 0 };
    await runAction('makePayment', { name: 'transferLineBalance', userId: sender.id, data });
    await launchLineTab(user);

    await openTab('Wallet');
    await pressButton(/^Koffi Yao/);

    expect(await screen.findByText('Data received from Koffi Yao')).toBeOnTheScreen();
  });
});
