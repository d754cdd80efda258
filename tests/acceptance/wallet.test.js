import { screen } from '@testing-library/react-native';

import { getWalletBalance, listDocuments, runAction } from '../support/app';
import { enterPin } from '../support/user-steps';
import {
  createBorrower,
  launchFundedApp,
  launchLoan,
  launchScanner,
  lookUpInvoice,
  scanCode,
} from '../support/wallet-steps';

test('acceptance 4: with the camera denied, Scan to pay shows the merchant code field', async () => {
  await launchScanner({ acceptsCameraPrompt: false });

  expect(await screen.findByLabelText('Merchant code')).toBeOnTheScreen();
});

test('acceptance 5: confirming a merchant QR code with an amount pays it and opens the receipt', async () => {
  const { user, phone } = await launchScanner();

  await scanCode(phone, await runAction('createMerchantQr', { amountXof: 1500 }));
  await enterPin(user.pin);

  expect(await screen.findByText('Paid to Maquis du Plateau')).toBeOnTheScreen();
  expect(await listDocuments('transactions', user)).toMatchObject([
    { kind: 'merchant', state: 'succeeded', amountXof: 1500, feeXof: 0 },
  ]);
});

test('acceptance 7: with an active loan, Loan hides apply and shows repay', async () => {
  await launchLoan(await createBorrower({ loanAgeDays: 12 }));

  expect(await screen.findByRole('button', { name: /^Repay 10,500\sF$/ })).toBeEnabled();
  expect(screen.queryByRole('button', { name: 'Apply for a loan' })).toBeNull();
});

test('acceptance 8: an unknown invoice ID shows "Invoice not found" and debits nothing', async () => {
  const { user } = await launchFundedApp();

  await lookUpInvoice('FB00000000');

  expect(await screen.findByText('Invoice not found')).toBeOnTheScreen();
  expect(await getWalletBalance(user)).toBe(50_000);
});
