import { screen } from '@testing-library/react-native';

import { createUser, getWalletBalance, launchApp, listDocuments, runAction } from '../support/app';
import { enterPin, openTab, pressButton, setAirplaneMode } from '../support/user-steps';
import { createBorrower, launchLoan } from '../support/wallet-steps';

async function selectLoanOfTenThousand() {
  await pressButton('Apply for a loan');
  await pressButton(/^10,000/, 'radio');
}

async function borrowTenThousand(user) {
  await selectLoanOfTenThousand();
  await pressButton('Continue');
  await pressButton('I have read and accept these terms', 'checkbox');
  await pressButton(/^Borrow 10,000/);
  await enterPin(user.pin);
}

function deferPayments() {
  return runAction('setGatewayMode', { gateway: 'money', mode: 'defer' });
}

test('the amount step shows the fee and the total of the selected offer', async () => {
  await launchLoan(await createBorrower());

  await selectLoanOfTenThousand();

  expect(screen.getByLabelText('Fee (5%): 500 F')).toBeOnTheScreen();
  expect(screen.getByLabelText('To repay: 10,500 F')).toBeOnTheScreen();
});

test('borrowing is disabled until the terms are accepted', async () => {
  await launchLoan(await createBorrower());
  await selectLoanOfTenThousand();

  await pressButton('Continue');

  expect(await screen.findByRole('button', { name: /^Borrow/ })).toBeDisabled();
});

test('accepting the terms and entering the PIN credits the wallet', async () => {
  const user = await createBorrower();
  await launchLoan(user);

  await borrowTenThousand(user);

  await screen.findByText('Loan received');
  expect(await getWalletBalance(user)).toBe(10_000);
});

test('a declined application says that the loan was not granted', async () => {
  const user = await createBorrower();
  await runAction('setGatewayMode', { gateway: 'money', mode: 'decline' });
  await launchLoan(user);

  await borrowTenThousand(user);

  expect(await screen.findByText('Loan not granted')).toBeOnTheScreen();
});

test.each([
  [0, 'Your wallet must be at least 30 days old.'],
  [40, 'Make 3 payments with your wallet first.'],
])('a wallet of %i days with no payment is told why it cannot borrow', async (ageDays, reason) => {
  await launchLoan(await createUser({ ageDays }));

  expect(await screen.findByText(reason)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Apply for a loan' })).toBeNull();
});

test('a frozen wallet is told why it cannot borrow', async () => {
  const user = await createBorrower();
  await runAction('setDocument', { path: `balances/${user.id}`, data: { isFrozen: true } });

  await launchLoan(user);

  await screen.findByText('You cannot borrow yet');
  expect(screen.getByText(/^Your account is suspended/)).toBeOnTheScreen();
});

test('a pending application hides apply', async () => {
  const user = await createBorrower();
  await deferPayments();
  await runAction('applyLoan', { userId: user.id });

  await launchLoan(user);

  expect(await screen.findByText('Request in progress')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Apply for a loan' })).toBeNull();
});

test('repaying on time raises the limit', async () => {
  const user = await createBorrower({ loanAgeDays: 12, walletXof: 500 });
  await launchLoan(user);

  await pressButton(/^Repay 10,500/);
  await enterPin(user.pin);
  await screen.findByText('Loan repaid');
  await pressButton('See what I can borrow');

  await screen.findByText('You can borrow up to');
  expect(screen.getByText('25,000 F')).toBeOnTheScreen();
});

test('a pending repayment replaces the repay button', async () => {
  const user = await createBorrower({ loanAgeDays: 12, walletXof: 500 });
  const [loan] = await listDocuments('loans', user);
  await deferPayments();
  await runAction('repayLoan', { userId: user.id, loanId: loan.id });

  await launchLoan(user);

  expect(await screen.findByRole('button', { name: 'Track the repayment' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Repay / })).toBeNull();
});

test('a loan past its due date is overdue before the scheduled job has run', async () => {
  await launchLoan(await createBorrower({ loanAgeDays: 36 }));

  expect(await screen.findByText('Overdue')).toBeOnTheScreen();
  expect(screen.getByText('6 days late')).toBeOnTheScreen();
});

test('a past loan opens the receipt of its repayment', async () => {
  await launchLoan(await createBorrower({ repaidLoanCount: 1 }));

  await pressButton(/Repaid on/);

  expect(await screen.findByText('Loan repaid')).toBeOnTheScreen();
});

test('offline, the Wallet tab still opens the loan, with repay disabled', async () => {
  const { phone } = await launchApp({ user: await createBorrower({ loanAgeDays: 12 }) });
  await openTab('Wallet');
  await screen.findByText('Loan: 10,500 F to repay');

  setAirplaneMode(phone, true);
  await pressButton('My loan');

  expect(await screen.findByText('18 days left')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Repay 10,500/ })).toBeDisabled();
});
