import { act, waitFor } from '@testing-library/react-native';

import { createUser, launchApp, runAction } from './app';
import { openTab, pressButton, typeText } from './user-steps';

/** Starts the app for a new user who has 50,000 F. */
export async function launchFundedApp(phoneState) {
  const user = await createUser({ walletXof: 50_000 });
  return { user, ...(await launchApp({ user, phoneState })) };
}

export async function launchScanner(phoneState) {
  const app = await launchFundedApp(phoneState);
  await pressButton('Scan');
  return app;
}

export function waitForCamera(phone) {
  return waitFor(() => expect(phone.scanner).not.toBeNull());
}

/** Waits for the camera to run, then shows it a code that holds `payload`. */
export async function scanCode(phone, payload) {
  await waitForCamera(phone);
  act(() => phone.scanner.onScan(payload));
}

/** From the Line tab, submits `invoiceId` on the screen of operator invoices. */
export async function lookUpInvoice(invoiceId) {
  await pressButton('Home bills');
  await typeText('Invoice ID', invoiceId);
  await pressButton('Continue');
}

/** Creates an eligible user whose language is English. With `loanAgeDays` they owe 10,500 F. */
export async function createBorrower({ loanAgeDays, ...options } = {}) {
  const user = await runAction('createBorrower', { language: 'en', ...options });
  if (loanAgeDays) await runAction('applyLoan', { userId: user.id, ageDays: loanAgeDays });
  return user;
}

export async function launchLoan(user) {
  const app = await launchApp({ user });
  await openTab('Wallet');
  await pressButton('Loan');
  return app;
}
