import { LONG_NAME, SMALL_PHONE } from '../variants.mjs';

const LABELS = {
  fr: {
    wallet: 'Portefeuille',
    marketplace: 'Marché',
    showBalance: 'Afficher le solde du portefeuille',
    send: 'Envoyer',
    amount: 'Montant en francs',
    continue: 'Continuer',
    sent: 'Envoyé à',
  },
  en: {
    wallet: 'Wallet',
    marketplace: 'Marketplace',
    showBalance: 'Show the wallet balance',
    send: 'Send',
    amount: 'Amount in francs',
    continue: 'Continue',
    sent: 'Sent to',
  },
};

/** Captures the three tabs and a send, with long names and a wallet of 1,500,000 F. */
async function captureMainScreens(driver, suffix, options) {
  const { actions, enterPin, launchApp, openTab, pressButton, typeText } = driver;
  const labels = LABELS[options.language];
  async function saveLoadedScreen(name) {
    await driver.waitUntilLoaded();
    await driver.saveScreenshot(`${name}-${suffix}`);
  }

  const user = await actions.createUser({ name: LONG_NAME, walletXof: 1_500_101 });
  const recipient = await actions.createUser({ name: LONG_NAME });
  await actions.sendMoney({ sender: user, recipient, amountXof: 100 });
  await launchApp({ user, ...options });
  await pressButton(labels.showBalance);
  await saveLoadedScreen('line-tab');
  await openTab(labels.marketplace);
  await saveLoadedScreen('marketplace-tab');
  await openTab(labels.wallet);
  await saveLoadedScreen('wallet-tab');
  await pressButton(labels.send);
  await saveLoadedScreen('recipient');
  await pressButton(/^Marie-Bénédicte/);
  await typeText(labels.amount, '1485000');
  await saveLoadedScreen('amount');
  await pressButton(labels.continue);
  await saveLoadedScreen('review');
  await enterPin(user.pin);
  await driver.waitForText(labels.sent);
  await saveLoadedScreen('receipt');
}

export function captureDarkEnglish(driver) {
  return captureMainScreens(driver, 'dark-en', { isDark: true, language: 'en' });
}

export function captureSmallPhone(driver) {
  return captureMainScreens(driver, '320', { ...SMALL_PHONE, language: 'fr' });
}
