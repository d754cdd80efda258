import { getMonthInterval, getMonthKey } from '@tama/functions/domain/months';
import { screen, waitFor } from '@testing-library/react-native';

import { createUser, launchApp, runAction } from '../support/app';
import { network } from '../support/network';
import { openTab, pressButton } from '../support/user-steps';

async function openHistory(user, phoneState) {
  const { phone } = await launchApp({ user, phoneState });
  await openTab('Wallet');
  await pressButton('See all');
  return phone;
}

/** Creates a user who received 10,000 in cash, sent 3,000 with a fee of 30 and paid a shop 1,000. */
async function createActiveUser() {
  const user = await createUser({ name: 'Awa Koné', ageDays: 70 });
  const recipient = await createUser({ name: 'Koffi Yao' });
  await runAction('sendCashDeposit', { msisdn: user.msisdn, amountXof: 10_000 });
  await runAction('sendMoney', { sender: user, recipient, amountXof: 3000 });
  await runAction('payMerchant', { userId: user.id, amountXof: 1000 });
  return user;
}

async function shareStatement(phone, formatName) {
  await pressButton(new RegExp(`^Share as ${formatName}`));
  await waitFor(() => expect(phone.documentFiles).toHaveLength(1));
  return phone.documentFiles[0];
}

let user;
beforeAll(async () => {
  user = await createActiveUser();
});

describe('monthly summary', () => {
  test('shows money in, money out and fees', async () => {
    await openHistory(user);

    await pressButton(/^Monthly summary/);

    expect(await screen.findByText('+5,970 F')).toBeOnTheScreen();
    expect(screen.getByLabelText('Money in: 10,000 F')).toBeOnTheScreen();
    expect(screen.getByLabelText('Money out: 4,000 F')).toBeOnTheScreen();
    expect(screen.getByLabelText('Fees: 30 F')).toBeOnTheScreen();
  });

  test('charts money out by category', async () => {
    await openHistory(user);

    await pressButton(/^Monthly summary/);

    expect(await screen.findByLabelText('Transfers: 3,000 F, 75%')).toBeOnTheScreen();
    expect(screen.getByLabelText('Payments: 1,000 F, 25%')).toBeOnTheScreen();
  });

  test('a month without movement has an empty state', async () => {
    await openHistory(user);
    await pressButton(/^Monthly summary/);

    await pressButton('Previous month');

    expect(await screen.findByText('Nothing this month')).toBeOnTheScreen();
  });
});

describe('statement', () => {
  test('the CSV runs from the opening balance to the closing balance', async () => {
    const phone = await openHistory(user);
    await pressButton('Get a statement');

    const { text } = await shareStatement(phone, 'CSV');

    const rows = text.trim().split('\r\n').slice(1);
    expect(rows.map((row) => row.split(',').slice(4))).toEqual([
      ['', '', '0'],
      ['10000', '0', '10000'],
      ['-3030', '30', '6970'],
      ['-1000', '0', '5970'],
      ['', '', '5970'],
    ]);
  });

  test('the PDF names the holder and the selected month', async () => {
    const previousMonth = getMonthKey(getMonthInterval(getMonthKey(Date.now())).startAt - 1);
    const phone = await openHistory(user);
    await pressButton('Get a statement');
    await pressButton('Previous month');

    const { fileName, html } = await shareStatement(phone, 'PDF');

    expect(fileName).toBe(`tama-statement-${previousMonth}.pdf`);
    expect(html).toContain('Awa Koné');
  });

  test('signing out deletes the statement file', async () => {
    const phone = await openHistory(user);
    await pressButton('Get a statement');
    await shareStatement(phone, 'CSV');
    await pressButton('Close');
    await pressButton('Back');

    await pressButton('Profile');
    await pressButton('Sign out');
    await pressButton('Sign out of this phone');

    await screen.findByLabelText('Your mobile number');
    expect(phone.documentFiles).toEqual([]);
  });

  test('a failed request shares nothing and shows an error', async () => {
    const phone = await openHistory(user);
    await pressButton('Get a statement');
    network.faults.getStatement = 'dropReply';

    await pressButton(/^Share as PDF/);

    expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
    expect(phone.documentFiles).toEqual([]);
  });

  test('a failure of the share sheet is shown', async () => {
    await openHistory(user, { canShareDocuments: false });
    await pressButton('Get a statement');

    await pressButton(/^Share as CSV/);

    expect(await screen.findByText(/^The statement could not be shared/)).toBeOnTheScreen();
  });
});
