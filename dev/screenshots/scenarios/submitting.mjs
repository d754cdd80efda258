export async function captureFavorite(driver) {
  const { launchApp, pressButtons, saveScreenshot, typeText, users, waitForText } = driver;
  await launchApp({ user: users.awa, durations: { requestTimeoutMs: 5000 } });
  await pressButtons(['Envoyer', 'Modifier', 'Ajouter un favori']);
  await typeText('Nom', 'Tantie Adjoua');
  await typeText('Numéro de mobile', '0707123456');
  await driver.suspendRequests(/documents:commit/);
  await pressButtons(['Enregistrer']);
  await saveScreenshot('favorite');
  await waitForText('trop lent');
  await saveScreenshot('favorite-timeout');
}

export async function captureInvoiceLookup(driver) {
  const { launchApp, pressButton, saveScreenshot, typeText, users } = driver;
  await launchApp({ user: users.awa });
  await pressButton('Fixe et fibre');
  await saveScreenshot('invoice-form');
  await typeText('N° de facture', 'FB20481735');
  await driver.suspendRequests('**/lookUpInvoice');
  await pressButton('Continuer');
  await saveScreenshot('invoice-lookup');
}

export async function captureMoneyRequest(driver) {
  const { launchApp, openTab, pressButtons, saveScreenshot, users, waitForText } = driver;
  await launchApp({ user: users.awa });
  await openTab('Portefeuille');
  await pressButtons(['Recevoir', 'Demander de l’argent']);
  await waitForText('Maman');
  await saveScreenshot('request-payer');
  await driver.suspendRequests('**/requestMoney');
  await pressButtons(['Koffi', '5\u00a0000', /^Demander 5/]);
  await saveScreenshot('request');
}

export async function captureSignIn(driver) {
  const { actions, launchApp, pressButton, saveScreenshot, typeText, waitForText } = driver;
  const page = await launchApp();
  const user = await actions.createUser({});
  const codeRoute = new Promise((resolve) => page.route('**/requestCode', resolve, { times: 1 }));
  await typeText('Votre numéro de mobile', user.msisdn);
  await pressButton('Recevoir le code');
  await saveScreenshot('sign-in-number');
  await (await codeRoute).abort();
  await waitForText('Réessayer');
  await saveScreenshot('sign-in-number-unreachable');
  await pressButton('Réessayer');
  await waitForText('Saisissez le code');
  await typeText('Code SMS', '482');
  await saveScreenshot('sign-in-code-form');
  await driver.suspendRequests('**/verifyCode');
  await typeText('Code SMS', await actions.getLatestSmsCode(user));
  await saveScreenshot('sign-in-code');
}

export async function captureOrderCancellation(driver) {
  const { actions, launchApp, openTab, pressButtons, saveScreenshot } = driver;
  const user = await actions.createUser({ walletXof: 50_000 });
  await actions.buyProducts({ userId: user.id, items: [{ productId: 'balafon-air', qty: 1 }] });
  await launchApp({ user });
  await openTab('Marché');
  await pressButtons(['Mes commandes', /En préparation$/, 'Annuler la commande']);
  await driver.suspendRequests('**/cancelOrder');
  await pressButtons(['Oui, annuler la commande']);
  await saveScreenshot('order-cancellation');
}

export async function captureRequestRefusal(driver) {
  const { launchApp, pressButtons, saveScreenshot, users } = driver;
  await launchApp({ user: users.awa });
  await pressButtons([/^Notifications/, /demande/i, 'Refuser']);
  await driver.suspendRequests('**/declineMoneyRequest');
  await pressButtons([/^Oui/]);
  await saveScreenshot('request-refusal');
}

export async function captureDisplayName(driver) {
  const { launchApp, pressButtons, saveScreenshot, typeText, users } = driver;
  await launchApp({ user: users.awa });
  await pressButtons(['Profil', 'Informations personnelles', 'Modifier mon nom']);
  await typeText('Nom', 'Tantie Awa');
  await driver.suspendRequests(/documents:commit/);
  await pressButtons(['Enregistrer']);
  await saveScreenshot('display-name');
}
