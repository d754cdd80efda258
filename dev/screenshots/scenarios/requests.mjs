import { LONG_NAME, SMALL_DARK_ENGLISH, SMALL_PHONE } from '../variants.mjs';

const HOUR_MS = 3_600_000;

async function openReceive({ openTab, pressButton }) {
  await openTab('Portefeuille');
  await pressButton('Recevoir');
}

export async function capturePersonalCode(driver) {
  const { actions, launchApp, pressButton, saveScreenshot, setConnected, typeText, users } = driver;
  await launchApp({ user: users.awa });
  await openReceive(driver);
  await saveScreenshot('receive');
  await pressButton('Ajouter un montant');
  await typeText('Montant en francs', '7500');
  await saveScreenshot('receive-amount-sheet');
  await pressButton('Afficher le code');
  await setConnected(false);
  await saveScreenshot('receive-amount-offline');

  await launchApp({
    user: await actions.createUser({ name: LONG_NAME }),
    isDark: true,
    ...SMALL_PHONE,
  });
  await openReceive(driver);
  await pressButton('Ajouter un montant');
  await typeText('Montant en francs', '1485149');
  await pressButton('Afficher le code');
  await saveScreenshot('receive-dark-320');

  await launchApp({ user: await actions.createUser({ name: null }) });
  await pressButton('Rechercher');
  await typeText('Service, facture, pass ou nom', 'recevoir');
  await pressButton('Mon code QR');
  await saveScreenshot('receive-no-wallet');
}

export async function captureRequester(driver) {
  const { actions, launchApp, pressButton, saveScreenshot, typeText, users, waitForText } = driver;
  await launchApp({ user: await actions.createUser({}) });
  await openReceive(driver);
  await pressButton('Mes demandes');
  await waitForText('Aucune demande reçue');
  await saveScreenshot('list-empty');
  await pressButton('Envoyées');
  await waitForText('Aucune demande envoyée');
  await saveScreenshot('list-sent-empty');
  await pressButton('Demander de l’argent');
  await typeText('Nom ou numéro', users.mariam.msisdn);
  await pressButton(/^05 00/);
  await waitForText('Mariam Traoré');
  await pressButton('5\u00a0000');
  await saveScreenshot('request-amount');
  await pressButton(/^Demander 5/);
  await waitForText('Vous avez demandé');
  await saveScreenshot('request-sent');
  await pressButton('Annuler la demande');
  await saveScreenshot('request-cancel-sheet');
  await pressButton('Oui, l’annuler');
  await waitForText('a été annulée');
  await saveScreenshot('request-cancelled');
}

export async function capturePayer(driver) {
  const { actions, launchApp, pressButton, saveScreenshot, users, waitForText } = driver;
  const payer = await actions.createUser({ walletXof: 50_000 });
  const requestMoney = (requester, amountXof, ageHours) =>
    actions.requestMoney({ requester, payer, amountXof, ageMs: ageHours * HOUR_MS });
  await requestMoney(users.serge, 15_000, 200);
  await actions.acceptMoneyRequest({ moneyRequest: await requestMoney(users.aya, 2000, 26) });
  await requestMoney(await actions.createUser({ name: LONG_NAME }), 1_485_149, 2);
  await requestMoney(users.koffi, 3500, 1);

  await launchApp({ user: payer });
  await openReceive(driver);
  await pressButton('Mes demandes');
  await waitForText('Expirée');
  await saveScreenshot('list');
  for (const [name, screenshotName] of [
    [/^Serge/, 'request-expired'],
    [/^Aya.*Payée/, 'request-paid'],
  ]) {
    await pressButton(name);
    await saveScreenshot(screenshotName);
    await pressButton('Terminé');
  }
  await pressButton(/^Koffi/);
  await saveScreenshot('request-received');
  await pressButton(/^Payer 3/);
  await saveScreenshot('review-first-time');

  await launchApp({ user: payer, ...SMALL_DARK_ENGLISH });
  await pressButton(/^Notifications/);
  await pressButton(/Marie-Bénédicte/);
  await waitForText('Expires on');
  await saveScreenshot('request-received-dark-english-320');
}

export async function captureReturn(driver) {
  const { actions, enterPin, launchApp, openTab, pressButton, saveScreenshot, waitForText } =
    driver;
  const sender = await actions.createUser({ name: 'Fatou Diallo', walletXof: 50_000 });
  const recipient = await actions.createUser({ name: 'Ibrahim Cissé' });
  await actions.sendMoney({ sender, recipient, amountXof: 20_000 });
  await launchApp({ user: sender });
  await openTab('Portefeuille');
  await pressButton(/^Ibrahim/);
  await saveScreenshot('return-offer');
  await pressButton(/^Erreur de destinataire/);
  await saveScreenshot('return-sheet');
  await pressButton(/^Réclamer/);
  await waitForText('En attente');
  await saveScreenshot('return-asked');

  await launchApp({ user: recipient });
  await pressButton(/^Notifications/);
  await pressButton(/Demande de renvoi/);
  await waitForText('Expire le');
  await saveScreenshot('return-received');
  await pressButton(/^Renvoyer 20/);
  await saveScreenshot('return-review');
  await enterPin(recipient.pin);
  await waitForText('Renvoyé à');
  await saveScreenshot('return-receipt');
}

export async function captureWarnings(driver) {
  const { actions, launchApp, pressButton, saveScreenshot, typeText, waitForText } = driver;
  const user = await actions.createUser({ walletXof: 50_000 });
  const recipient = await actions.createUser({ name: LONG_NAME });
  await actions.sendMoney({ sender: user, recipient, amountXof: 2000 });
  for (const [suffix, options] of [
    ['', {}],
    ['-320', SMALL_PHONE],
  ]) {
    await launchApp({ user, ...options });
    await pressButton('Envoyer');
    await pressButton(/^Marie-Bénédicte/);
    await typeText('Montant en francs', '2000');
    await waitForText('Habituel');
    await saveScreenshot(`amount-usual${suffix}`);
    await pressButton('Continuer');
    await waitForText('le même paiement');
    await saveScreenshot(`review-duplicate${suffix}`);
  }
}

export async function captureInbox(driver) {
  const { actions, launchApp, openTab, pressButton, saveScreenshot, users, waitForText } = driver;
  await launchApp({ user: users.awa });
  await openTab('Portefeuille');
  await waitForText('Mariam Traoré');
  await saveScreenshot('home-header');
  await pressButton(/^Notifications/);
  await pressButton(/25\s000\sF reçus/);
  await pressButton('Terminé');
  await saveScreenshot('inbox');
  await driver.setConnected(false);
  await saveScreenshot('inbox-offline');

  await launchApp({ user: users.aya, ...SMALL_DARK_ENGLISH });
  await pressButton(/^Notifications/);
  await waitForText('Your loan is overdue');
  await saveScreenshot('inbox-dark-english-320');

  await launchApp({ user: await actions.createUser({}) });
  await pressButton(/^Notifications/);
  await waitForText('Aucune notification');
  await saveScreenshot('inbox-empty');
  await pressButton('Non lues');
  await driver.waitUntilLoaded();
  await saveScreenshot('inbox-unread-empty');
}

export async function captureSearch(driver) {
  const { launchApp, pressButton, saveScreenshot, typeText, users, waitForText } = driver;
  await launchApp({ user: users.awa });
  await pressButton('Rechercher');
  await waitForText('Maman');
  await saveScreenshot('search-initial');
  await pressButton('Courant');
  await waitForText('Éburnie');
  await saveScreenshot('search-billers');
  await typeText('Service, facture, pass ou nom', 'forfait');
  await saveScreenshot('search-passes');
  await typeText('Service, facture, pass ou nom', 'attiéké');
  await saveScreenshot('search-empty');

  await launchApp({ user: users.awa, ...SMALL_DARK_ENGLISH });
  await pressButton('Search');
  await typeText('Service, bill, pass or name', 'month');
  await waitForText('Monthly Mix');
  await driver.setConnected(false);
  await saveScreenshot('search-offline-dark-english-320');
}
