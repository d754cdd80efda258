import { LONG_NAME, SMALL_DARK_ENGLISH } from '../variants.mjs';

async function openHistory({ launchApp, openTab, pressButton }, options) {
  const isEnglish = options.language === 'en';
  const page = await launchApp(options);
  await openTab(isEnglish ? 'Wallet' : 'Portefeuille');
  await pressButton(isEnglish ? 'See all' : 'Tout voir');
  return page;
}

/** Adds a cash deposit, and a reversed, a failed and a pending payment. */
async function addPaymentsInEveryState({ actions, users }) {
  const payment = { userId: users.awa.id };
  await actions.sendCashDeposit({ msisdn: users.awa.msisdn, amountXof: 15_000 });
  const refunded = await actions.payMerchant({ ...payment, amountXof: 3200, shortCode: '100202' });
  await actions.refundPayment({ correlationId: refunded.id });
  await actions.setGatewayMode({ gateway: 'money', mode: 'decline' });
  await actions.payMerchant({ ...payment, amountXof: 1500 });
  await actions.setGatewayMode({ gateway: 'money', mode: 'defer' });
  await actions.sendMoney({ sender: users.awa, recipient: users.koffi, amountXof: 2000 });
}

export async function captureEmptyHistory(driver) {
  const { actions, pressButton, saveScreenshot, waitForText } = driver;
  await openHistory(driver, { user: await actions.createUser({}) });
  await saveScreenshot('empty');
  await pressButton('Factures');
  await waitForText('Aucune facture payée');
  await saveScreenshot('empty-bills');
}

export async function captureHistory(driver) {
  const { pressButton, saveScreenshot, setConnected, users, waitForText } = driver;
  await addPaymentsInEveryState(driver);
  const page = await openHistory(driver, { user: users.awa });
  await waitForText('Voir le bilan');
  await saveScreenshot('list');
  await pressButton(/^Bilan du mois/);
  await saveScreenshot('summary');
  await page.getByText('Seul le portefeuille').scrollIntoViewIfNeeded();
  await saveScreenshot('summary-end');
  await pressButton('Retour');
  await pressButton('Envois');
  await saveScreenshot('transfers');
  await setConnected(false);
  await pressButton('Obtenir un relevé');
  await saveScreenshot('statement-offline');
}

export async function captureSmallScreen(driver) {
  const { actions, pressButton, saveScreenshot, waitForText } = driver;
  const user = await actions.createUser({ ageDays: 60, walletXof: 12_500_000 });
  const recipient = await actions.createUser({ name: LONG_NAME });
  await actions.sendMoney({ sender: user, recipient, amountXof: 1_250_000 });
  await actions.payMerchant({ userId: user.id, amountXof: 7500, shortCode: '100204' });
  await openHistory(driver, { user, ...SMALL_DARK_ENGLISH });
  await waitForText('See the summary');
  await saveScreenshot('small-list');
  await pressButton(/^Monthly summary/);
  await saveScreenshot('small-summary');
  await pressButton('Previous month');
  await waitForText('Nothing this month');
  await saveScreenshot('small-summary-empty');
}

export async function captureStatement(driver) {
  const { pressButton, saveScreenshot, setPhoneState, users, waitForText } = driver;
  const page = await openHistory(driver, { user: users.awa });
  await pressButton('Obtenir un relevé');
  await saveScreenshot('statement');
  await setPhoneState({ canShareDocuments: false });
  await pressButton(/^Partager en CSV/);
  await waitForText('pas pu être partagé');
  await saveScreenshot('statement-error');
  await setPhoneState({ canShareDocuments: true });
  await pressButton(/^Partager en PDF/);
  const html = await page.waitForFunction(() => window.tamaPhone.documentFiles[0]?.html);

  // The printable area of an A4 page.
  await page.setViewportSize({ width: 698, height: 1026 });
  const markup = await html.jsonValue();
  await page.goto('about:blank');
  await page.setContent(markup);
  await saveScreenshot('statement-pdf');
}
