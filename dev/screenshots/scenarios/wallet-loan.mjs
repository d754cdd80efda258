import { SMALL_PHONE } from '../variants.mjs';

async function openLoan({ launchApp, openTab, pressButton }, options) {
  const page = await launchApp(options);
  await openTab('Portefeuille');
  await pressButton('Prêt');
  return page;
}

export async function captureActiveLoan(driver) {
  const { actions, enterPin, pressButton, saveScreenshot, setConnected, waitForText } = driver;
  const user = await actions.createBorrower({ repaidLoanCount: 1, walletXof: 5000 });
  await actions.applyLoan({ userId: user.id, principalXof: 25_000, ageDays: 12 });
  await openLoan(driver, { user });
  await waitForText('Prêts passés');
  await saveScreenshot('active');
  await pressButton('Retour');
  await saveScreenshot('wallet-tab');
  await setConnected(false);
  await pressButton('Mon prêt');
  await saveScreenshot('active-offline');
  await setConnected(true);
  await pressButton(/^Rembourser/);
  await saveScreenshot('repayment-review');
  await enterPin(user.pin);
  await waitForText('Prêt remboursé');
  await saveScreenshot('repayment-receipt');
}

export async function captureApplication(driver) {
  const { enterPin, pressButton, saveScreenshot, users, waitForText } = driver;
  await openLoan(driver, { user: users.awa });
  await waitForText('Éligible');
  await saveScreenshot('eligible');
  await pressButton('Demander un prêt');
  await pressButton(/^25\s000/, 'radio');
  await saveScreenshot('step-amount');
  await pressButton('Continuer');
  await pressButton(/conditions$/, 'checkbox');
  await saveScreenshot('step-terms');
  await pressButton(/^Emprunter/);
  await saveScreenshot('step-pin');
  await enterPin(users.awa.pin);
  await waitForText('Prêt reçu');
  await saveScreenshot('receipt');
}

export async function captureBlockedStates(driver) {
  const { actions, saveScreenshot, users, waitForText } = driver;
  await openLoan(driver, { user: users.koffi });
  await waitForText('Pas encore éligible');
  await saveScreenshot('wallet-too-recent');
  await openLoan(driver, { user: users.aya, isDark: true, ...SMALL_PHONE });
  await waitForText('Montant emprunté');
  await saveScreenshot('overdue-dark-320');

  const user = await actions.createBorrower({});
  await actions.setGatewayMode({ gateway: 'money', mode: 'defer' });
  await actions.applyLoan({ userId: user.id });
  await openLoan(driver, { user });
  await waitForText('Demande en cours');
  await saveScreenshot('application-pending');
  await driver.pressButton('Suivre la demande');
  await waitForText('Inutile de recommencer');
  await saveScreenshot('receipt-pending');
  const transactions = await actions.listUserDocuments({
    collection: 'transactions',
    userId: user.id,
  });
  const { id } = transactions.find(({ state }) => state === 'pending');
  await actions.resolvePayment({ correlationId: id, isApproved: false });
  await waitForText('Échoué');
  await saveScreenshot('receipt-failed');
}

export async function captureSmallPhoneInEnglish(driver) {
  const { actions, launchApp, openTab, pressButton, saveScreenshot, waitForText } = driver;
  const user = await actions.createBorrower({ repaidLoanCount: 4, language: 'en' });
  await launchApp({ user, isDark: true, ...SMALL_PHONE });
  await openTab('Wallet');
  await pressButton('Loan');
  await waitForText('Eligible');
  await saveScreenshot('eligible-dark-320');
  await pressButton('Apply for a loan');
  await pressButton(/^100,000/, 'radio');
  await saveScreenshot('step-amount-dark-320');
  await pressButton('Continue');
  await saveScreenshot('step-terms-dark-320');
}
