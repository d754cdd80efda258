import { LONG_NAME, SMALL_PHONE } from '../variants.mjs';

async function openReview({ pressButton, typeText }, recipient, amountText = '2000') {
  await pressButton('Envoyer');
  await typeText('Nom ou numéro', recipient.msisdn);
  await pressButton(new RegExp(recipient.msisdn.slice(4).match(/../g).join(' ')));
  await typeText('Montant en francs', amountText);
  await pressButton('Continuer');
}

export async function captureSend(driver) {
  const {
    enterPin,
    launchApp,
    openTab,
    pressButton,
    saveScreenshot,
    typeText,
    users,
    waitForText,
  } = driver;
  await launchApp({ user: users.awa });
  await openTab('Portefeuille');
  await pressButton('Afficher le solde du portefeuille');
  await saveScreenshot('wallet-tab');
  await pressButton('Envoyer');
  await waitForText('Maman');
  await saveScreenshot('recipient');
  await pressButton('Koffi');
  await typeText('Montant en francs', '900000');
  await saveScreenshot('amount-insufficient');
  await typeText('Montant en francs', '2000');
  await saveScreenshot('amount');
  await pressButton('Continuer');
  await enterPin('25');
  await saveScreenshot('review');
  await enterPin('80');
  await waitForText('Envoyé à Koffi Yao');
  await saveScreenshot('receipt');
}

export async function captureContacts({
  launchApp,
  pressButton,
  saveScreenshot,
  typeText,
  users,
  waitForText,
}) {
  const contactResult = {
    status: 'picked',
    name: 'Tonton Ibrahim',
    numbers: ['48 12 34 56', '05 44 55 66 77'],
  };
  await launchApp({ user: users.awa, phoneState: { contactResult } });
  await pressButton('Envoyer');
  await pressButton('Ouvrir les contacts');
  await saveScreenshot('contact-numbers');
  await pressButton(/^05 44 55 66 77/);
  await waitForText('pas encore de portefeuille');
  await saveScreenshot('recipient-without-wallet');
  await pressButton('Retour');
  await pressButton('Modifier');
  await saveScreenshot('favorites');
  await pressButton('Ajouter un favori');
  await typeText('Numéro de mobile', '07071234');
  await pressButton('Enregistrer');
  await saveScreenshot('favorite-errors');
}

export async function capturePendingAndFailed(driver) {
  const { actions, enterPin, launchApp, saveScreenshot, users, waitForText } = driver;
  const user = await actions.createUser({ walletXof: 5000 });
  await launchApp({ user });
  await actions.setGatewayMode({ gateway: 'money', mode: 'defer' });
  await openReview(driver, users.koffi);
  await enterPin(user.pin);
  await waitForText('Inutile de recommencer');
  await saveScreenshot('pending');
  const [{ id }] = await actions.listUserDocuments({ collection: 'transactions', userId: user.id });
  await actions.resolvePayment({ correlationId: id, isApproved: false });
  await waitForText('Paiement échoué');
  await saveScreenshot('failed');
}

export async function captureReversedAndOffline(driver) {
  const {
    actions,
    launchApp,
    openTab,
    pressButton,
    saveScreenshot,
    setConnected,
    users,
    waitForText,
  } = driver;
  const { id } = await actions.sendMoney({
    sender: users.awa,
    recipient: users.serge,
    amountXof: 6500,
  });
  await actions.refundPayment({ correlationId: id });
  await launchApp({ user: users.awa, isDark: true });
  await openTab('Portefeuille');
  await waitForText('Serge Bamba');
  await setConnected(false);
  await saveScreenshot('wallet-tab-offline-dark');
  await pressButton(/^Serge Bamba.*Annulé$/);
  await saveScreenshot('reversed-dark');
}

export async function captureLostRequest(driver) {
  const { enterPin, launchApp, saveScreenshot, users, waitForText } = driver;
  const page = await launchApp({ user: users.awa, durations: { pollIntervalMs: 500 } });
  await page.route('**/transfer', (route) => route.abort());
  await openReview(driver, users.koffi);
  await enterPin(users.awa.pin);
  await waitForText('Paiement non reçu');
  await saveScreenshot('unconfirmed');
}

export async function captureLock(driver) {
  const { actions, enterPin, launchApp, saveScreenshot, waitForText } = driver;
  const recipient = await actions.createUser({
    name: LONG_NAME,
  });
  await launchApp({
    user: await actions.createUser({ walletXof: 1_500_000 }),
    ...SMALL_PHONE,
  });
  await openReview(driver, recipient, '1485149');
  await enterPin('0000');
  await waitForText('2 essais');
  await saveScreenshot('review-wrong-pin-320');
  await enterPin('00000000');
  await waitForText('Trois codes');
  await saveScreenshot('locked-320');
}
