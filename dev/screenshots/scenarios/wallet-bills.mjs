import { SMALL_PHONE } from '../variants.mjs';

async function openBills({ launchApp, openTab, pressButton }, options) {
  const isEnglish = (options.language ?? options.user.language) === 'en';
  const page = await launchApp(options);
  await openTab(isEnglish ? 'Wallet' : 'Portefeuille');
  await pressButton(isEnglish ? 'Bills' : 'Factures');
  return page;
}

async function lookUpInvoice({ pressButton, typeText }, invoiceId) {
  await typeText('N° de facture', invoiceId);
  await pressButton('Continuer');
}

export async function captureBillers(driver) {
  const { pressButton, saveScreenshot, setConnected, typeText, users, waitForText } = driver;
  await openBills(driver, { user: users.awa });
  await waitForText('Payer de nouveau');
  await saveScreenshot('billers');
  await typeText('Rechercher un fournisseur', 'ecole');
  await saveScreenshot('billers-search');
  await typeText('Rechercher un fournisseur', 'xyz');
  await saveScreenshot('billers-no-match');
  await pressButton('Voir tous les fournisseurs');
  await pressButton('Carburant');
  await pressButton('Trier par distance');
  await saveScreenshot('billers-by-distance');
  await setConnected(false);
  await pressButton(/^Station Ivoluz Cocody/);
  await saveScreenshot('biller-reference-offline');
}

export async function captureElectricity(driver) {
  const { enterPin, pressButton, saveScreenshot, typeText, users, waitForText } = driver;
  await openBills(driver, { user: users.awa });
  await pressButton('Électricité');
  await pressButton('Éburnie Énergie Prépayé, Électricité');
  await saveScreenshot('biller-reference');
  await typeText('Numéro du compteur', '24000000099');
  await pressButton('Continuer');
  await waitForText('Aucun compte');
  await saveScreenshot('biller-reference-unknown');
  await pressButton(/Awa Koné$/);
  await typeText('Montant en francs', '10000');
  await saveScreenshot('biller-amount');
  await pressButton('Continuer');
  await saveScreenshot('biller-review');
  await enterPin(users.awa.pin);
  await waitForText('Électricité rechargée');
  await saveScreenshot('biller-token');
  await pressButton('Terminé');
  await saveScreenshot('wallet-tab-meter-tokens');
  await driver.setConnected(false);
  await pressButton(/^Mes codes/);
  await saveScreenshot('meter-tokens-offline');
}

export async function captureInvoices(driver) {
  const { actions, enterPin, pressButton, saveScreenshot, typeText, users, waitForText } = driver;
  await openBills(driver, { user: users.awa });
  await pressButton('Fixe et fibre');
  await lookUpInvoice(driver, 'FB00000000');
  await waitForText('Facture introuvable');
  await saveScreenshot('invoice-not-found');
  await lookUpInvoice(driver, 'FB20365512');
  await waitForText('Rien à payer');
  await saveScreenshot('invoice-nothing-due');
  await pressButton('Retour');
  await lookUpInvoice(driver, 'FB20481735');
  await waitForText('Montant dû');
  await saveScreenshot('invoice');
  await pressButton('Payer une partie');
  await typeText('Montant en francs', '10000');
  await saveScreenshot('invoice-amount');
  await pressButton('Continuer');
  await saveScreenshot('invoice-review');
  await enterPin(users.awa.pin);
  await waitForText('Facture payée en partie');
  await saveScreenshot('invoice-receipt');

  await actions.setGatewayMode({ gateway: 'money', mode: 'defer' });
  await actions.payInvoice({ userId: users.awa.id, invoiceId: 'FX10937264', amountXof: 4500 });
  await openBills(driver, { user: users.awa, isDark: true, ...SMALL_PHONE });
  await pressButton('Fixe et fibre');
  await lookUpInvoice(driver, 'FX10937264');
  await waitForText('en cours de paiement');
  await saveScreenshot('invoice-pending-dark-320');
  await pressButton('Retour');
  await lookUpInvoice(driver, 'FB20419908');
  await waitForText('Montant dû');
  await saveScreenshot('invoice-overdue-dark-320');
}

export async function captureNoWallet({ actions, launchApp, pressButton, saveScreenshot }) {
  await launchApp({ user: await actions.createUser({ name: null }) });
  await pressButton('Fixe et fibre');
  await saveScreenshot('no-wallet');
}

export async function captureSmallPhoneInEnglish(driver) {
  const { actions, enterPin, pressButton, saveScreenshot, typeText, waitForText } = driver;
  const user = await actions.createUser({ walletXof: 1_500_000, language: 'en' });
  const phoneState = { acceptsLocationPrompt: false };
  await openBills(driver, { user, phoneState, isDark: true, ...SMALL_PHONE });
  await pressButton('Sort by distance');
  await saveScreenshot('billers-location-denied-dark-320');
  await pressButton('Electricity');
  await pressButton('Éburnie Énergie Prépayé, Electricity');
  await typeText('Meter number', '24000000033');
  await pressButton('Continue');
  await typeText('Amount in francs', '1250000');
  await pressButton('Continue');
  await enterPin(user.pin);
  await waitForText('Electricity topped up');
  await saveScreenshot('biller-tokens-dark-320');
}

export async function captureMeterCodes(driver) {
  const { launchApp, openTab, pressButton, saveScreenshot, setConnected, users } = driver;
  await launchApp({ user: users.awa });
  await openTab('Portefeuille');
  await pressButton('Mes codes de compteur');
  await saveScreenshot('meter-codes');
  await setConnected(false);
  await saveScreenshot('meter-codes-offline');
  await launchApp({ user: users.awa, isDark: true, width: 320, height: 640 });
  await openTab('Portefeuille');
  await pressButton('Mes codes de compteur');
  await saveScreenshot('meter-codes-dark-320');
}
