import { SMALL_PHONE } from '../variants.mjs';

async function openFinancialServices({ launchApp, openTab, pressButton, waitForText }, options) {
  const page = await launchApp(options);
  await openTab('Portefeuille');
  await pressButton('Banque');
  await waitForText('Union des Savanes');
  return page;
}

async function openHostedPage(driver, options) {
  const { pressButton } = driver;
  const page = await openFinancialServices(driver, options);
  await pressButton(/^Banque des Lagunes/);
  await pressButton(/^25.000$/);
  await pressButton(/^Déposer 25/);
  await pressButton(/^Confirmer/);
  await page.frameLocator('iframe').locator('[value=approve]').waitFor();
  return page;
}

export async function captureApproval(driver) {
  const { pressButton, saveScreenshot, typeText, users, waitForText } = driver;
  const page = await openFinancialServices(driver, { user: users.awa });
  await saveScreenshot('services');
  await pressButton(/^Épargne Nimba/);
  await typeText('Montant en francs', '400000');
  await saveScreenshot('amount-above-maximum');
  await typeText('Montant en francs', '25000');
  await saveScreenshot('amount');
  await pressButton(/^Déposer 25/);
  await saveScreenshot('review');
  await pressButton(/^Confirmer/);
  const approveButton = page.frameLocator('iframe').locator('[value=approve]');
  await approveButton.waitFor();
  await saveScreenshot('page');
  await approveButton.click();
  await waitForText('Portefeuille alimenté');
  await saveScreenshot('receipt');
}

export async function captureCashDeposit(driver) {
  const { actions, pressButton, saveScreenshot, setConnected, users, waitForText } = driver;
  await openFinancialServices(driver, { user: users.awa });
  await pressButton(/^Déposer des espèces/);
  await saveScreenshot('cash');
  await actions.sendCashDeposit({ msisdn: users.awa.msisdn, amountXof: 15_000 });
  await waitForText('Espèces déposées');
  await saveScreenshot('cash-receipt');
  await pressButton('Terminé');
  await pressButton('Banque');
  await setConnected(false);
  await saveScreenshot('services-offline');
}

export async function captureInterruptions(driver) {
  const { pressButton, saveScreenshot, users, waitForText } = driver;
  const page = await openHostedPage(driver, { user: users.awa });
  await page.evaluate(() => window.tamaPhone.webView.shouldLoadUrl('tel:0700000000'));
  await saveScreenshot('page-blocked-link');
  await page.evaluate(() => window.tamaPhone.webView.onError());
  await saveScreenshot('page-error');
  await pressButton('Réessayer');
  await page.evaluate(() => {
    const { shouldLoadUrl, url } = window.tamaPhone.webView;
    shouldLoadUrl(`${url}/return`);
  });
  await waitForText('Autorisation requise');
  await saveScreenshot('authorization-needed');
  await pressButton('Annuler le paiement');
  await waitForText('Vous avez annulé');
  await saveScreenshot('cancelled');
}

export async function capturePendingDeposit(driver) {
  const { actions, saveScreenshot, waitForText } = driver;
  const page = await openHostedPage(driver, { user: await actions.createUser({}) });
  await driver.suspendRequests(/Firestore|getPaymentStatus/);
  await page.evaluate(() => {
    const { shouldLoadUrl, url } = window.tamaPhone.webView;
    shouldLoadUrl(`${url}/return`);
  });
  await waitForText('Traitement en cours');
  await saveScreenshot('pending');
}

export async function captureResumedPayment(driver) {
  const { actions, launchApp, openTab, pressButton, saveScreenshot, waitForText } = driver;
  const page = await launchApp({ user: await actions.createUser({ walletXof: 3000 }) });
  await openTab(/^Market|^March/);
  await pressButton(/^Événements/);
  await pressButton(/Festival des Lagunes/);
  await pressButton(/^Acheter/);
  await pressButton(/^(Recharger|Alimenter|Ajouter).*2.000/);
  await waitForText('Union des Savanes');
  await saveScreenshot('resume-services');
  await pressButton(/^Banque Akwaba/);
  await pressButton(/^Déposer 2/);
  await pressButton(/^Confirmer/);
  await page.frameLocator('iframe').locator('[value=approve]').click();
  await waitForText('Portefeuille alimenté');
  await saveScreenshot('resume-receipt');
}

export async function captureSmallDarkScreen(driver) {
  const { pressButton, saveScreenshot, users } = driver;
  const options = { user: users.awa, isDark: true, ...SMALL_PHONE };
  await openFinancialServices(driver, options);
  await saveScreenshot('small-services');
  await pressButton(/^Déposer des espèces/);
  await saveScreenshot('small-cash');
  await openHostedPage(driver, options);
  await saveScreenshot('small-page');
}
