import { LONG_NAME, SMALL_DARK_ENGLISH, SMALL_PHONE } from '../variants.mjs';

async function createLineUser({ actions }, { walletXof = 0, name, ...balances }) {
  const user = await actions.createUser({ walletXof, name });
  await actions.setLineBalances({ msisdn: user.msisdn, ...balances });
  return user;
}

export async function captureConsumption(driver) {
  const { actions, launchApp, pressButton, saveScreenshot, users, waitForText } = driver;
  await launchApp({ user: users.awa });
  await pressButton('Ma conso');
  await waitForText('Économisez');
  await saveScreenshot('consumption');

  await launchApp({ user: users.awa, ...SMALL_DARK_ENGLISH });
  await pressButton('My usage');
  await pressButton('30 days');
  await waitForText('would have cost');
  await saveScreenshot('consumption-30-days-dark-en-320');

  await launchApp({ user: users.koffi });
  await pressButton('Ma conso');
  await waitForText('Aucune consommation');
  await saveScreenshot('consumption-empty');

  await actions.setGatewayMode({ gateway: 'operator', mode: 'error' });
  await launchApp({ user: users.awa });
  await pressButton('Ma conso');
  await pressButton(/^30\sjours$/);
  await waitForText('Économisez');
  await saveScreenshot('consumption-stale');
}

export async function captureLineTab(driver) {
  const { launchApp, pressButton, saveScreenshot, setConnected, users, waitForText } = driver;
  await launchApp({ user: users.awa });
  await waitForText('Racheter');
  await saveScreenshot('tab');
  await pressButton(/^Racheter.*Mix Semaine$/);
  await saveScreenshot('tab-buy-again');

  await launchApp({ user: users.awa, isDark: true });
  await waitForText('Racheter');
  await setConnected(false);
  await saveScreenshot('tab-offline-dark');

  await launchApp({ user: users.koffi, language: 'en' });
  await waitForText('No active pass');
  await saveScreenshot('tab-empty-en');

  await launchApp({ user: users.mariam });
  await waitForText('autre opérateur');
  await saveScreenshot('tab-other-operator');
  await pressButton('Pass');
  await waitForText('Internet Jour');
  await saveScreenshot('passes-other-operator');
}

export async function captureLineTabAt320(driver) {
  const { actions, launchApp, pressButton, saveScreenshot, waitForText } = driver;
  const balances = { airtimeXof: 1_250_000, dataMb: 136_500, minutes: 1400 };
  const user = await createLineUser(driver, { name: LONG_NAME, ...balances });
  await actions.activatePass({ user, passId: 'roaming-west-africa' });
  await launchApp({ user, width: 320 });
  await waitForText('Racheter');
  await saveScreenshot('tab-320');
  await pressButton('Pass');
  await pressButton('Roaming');
  await waitForText('Voyage Monde');
  await saveScreenshot('passes-320');
}

export async function capturePasses(driver) {
  const { launchApp, pressButton, saveScreenshot, setConnected, users, waitForText } = driver;
  await launchApp({ user: users.awa });
  await pressButton('Pass');
  await waitForText('Internet Jour');
  await saveScreenshot('passes');
  await pressButton('Illimité');
  await setConnected(false);
  await saveScreenshot('passes-offline');
  await pressButton(/^Appels illimités Jour/);
  await saveScreenshot('passes-ussd');

  await launchApp({ user: users.awa, isDark: true });
  await pressButton('Pass');
  await pressButton('Offrir');
  await waitForText('Maman');
  await saveScreenshot('gift-recipient-dark');
  await pressButton('Koffi');
  await pressButton('Mix');
  await saveScreenshot('gift-dark');
  await pressButton(/^Mix Jour/);
  await saveScreenshot('gift-review-dark');
  await pressButton(/^Confirmer/);
  await waitForText('Pass offert');
  await saveScreenshot('gift-receipt-dark');
}

export async function captureTopUp(driver) {
  const { enterPin, launchApp, pressButton, saveScreenshot, waitForText } = driver;
  const user = await createLineUser(driver, { walletXof: 5000, airtimeXof: 150 });
  await launchApp({ user });
  await pressButton('Pass');
  await pressButton(/^Internet Jour/);
  await waitForText('Il vous manque');
  await saveScreenshot('pass-short');
  await pressButton(/^Recharger 50/);
  await saveScreenshot('top-up-minimum');
  await pressButton(/^Acheter 100/);
  await saveScreenshot('top-up-review');
  await enterPin(user.pin);
  await waitForText('Crédit rechargé');
  await saveScreenshot('top-up-receipt');
  await pressButton(/^Reprendre/);
  await pressButton(/^Confirmer/);
  await waitForText('Pass activé');
  await saveScreenshot('pass-receipt');
  await pressButton('Terminé');
  await pressButton('Recharger');
  await pressButton('Internet');
  await waitForText('10 Go');
  await saveScreenshot('top-up-data');
}

export async function captureTransfer(driver) {
  const { launchApp, pressButton, saveScreenshot, typeText, users, waitForText } = driver;
  await launchApp({ user: users.awa, ...SMALL_PHONE });
  await pressButton('Transférer');
  await pressButton('Koffi');
  await typeText('Montant en francs', '5000');
  await saveScreenshot('transfer-airtime-short-320');
  await pressButton('Internet');
  await typeText('Volume en mégaoctets', '500');
  await saveScreenshot('transfer-data-320');
  await pressButton('Continuer');
  await saveScreenshot('transfer-review-320');
  await pressButton(/^Confirmer/);
  await waitForText('Internet envoyé');
  await saveScreenshot('transfer-receipt-320');
}
