import { SMALL_DARK_ENGLISH, SMALL_PHONE } from '../variants.mjs';

/** Starts the app with `options`, as Awa by default, and opens the Marketplace area `name`. */
async function openArea({ launchApp, openTab, pressButton, users }, name, options = {}) {
  const page = await launchApp({ user: users.awa, ...options });
  await openTab(options.language === 'en' ? 'Marketplace' : 'Marché');
  await pressButton(name);
  return page;
}

export async function captureEcards(driver) {
  const { enterPin, pressButton, saveScreenshot, setConnected, users, waitForText } = driver;
  await openArea(driver, 'Jeux et e-cartes');
  await waitForText('Savane Legends');
  await saveScreenshot('ecards');
  await pressButton(/^Savane Legends/);
  await pressButton(/^450 gemmes/, 'radio');
  await saveScreenshot('ecard-product');
  await pressButton(/^Acheter/);
  await saveScreenshot('ecard-review');
  await enterPin(users.awa.pin);
  await waitForText('Votre code est prêt');
  await saveScreenshot('ecard-receipt');
  await pressButton('Voir mes codes');
  await waitForText('Ciné Lagune');
  await setConnected(false);
  await saveScreenshot('ecard-my-codes-offline');
}

export async function captureEcardsNarrow(driver) {
  const { pressButton, saveScreenshot, waitForText } = driver;
  await openArea(driver, 'Games & e-cards', SMALL_DARK_ENGLISH);
  await waitForText('Savane Legends');
  await saveScreenshot('ecards-320-dark-en');
  await pressButton(/^Orbita Play/);
  await saveScreenshot('ecard-product-320-dark-en');
}

export async function captureEcardsUnpaid(driver) {
  const { actions, enterPin, pressButton, saveScreenshot, waitForText } = driver;
  const user = await actions.createUser({ walletXof: 10_000 });
  await openArea(driver, 'Mes codes', { user });
  await waitForText('Pas encore de code');
  await saveScreenshot('ecard-my-codes-empty');
  await actions.setGatewayMode({ gateway: 'operator', mode: 'defer' });
  await pressButton('Voir les e-cartes');
  await pressButton(/^Orbita Play/);
  await saveScreenshot('ecard-product-sold-out');
  await pressButton(/^Acheter/);
  await enterPin(user.pin);
  await waitForText('En attente de');
  await saveScreenshot('ecard-pending');
  const [{ id }] = await actions.listUserDocuments({ collection: 'transactions', userId: user.id });
  await actions.resolvePayment({ correlationId: id, isApproved: false });
  await waitForText('Paiement échoué');
  await saveScreenshot('ecard-failed');
}

export async function captureLifestyle(driver) {
  const { pressButton, saveScreenshot, waitForText } = driver;
  const page = await openArea(driver, 'Lifestyle');
  await waitForText('Samedi soir au maquis');
  await saveScreenshot('lifestyle');
  await pressButton('Déjà lus');
  await saveScreenshot('lifestyle-opened-empty');
  await pressButton('Trouver de quoi lire');
  await pressButton('Ils vont au bureau en bateau');
  await saveScreenshot('lifestyle-news');
  await pressButton('Retour');
  await pressButton('Samedi soir au maquis');
  await driver.scrollToText('Yann Gnahoré');
  await saveScreenshot('lifestyle-playlist');
  await pressButton('Retour');
  await pressButton('Kédjénou de poulet');
  await saveScreenshot('lifestyle-recipe');
  await page.getByRole('checkbox').nth(3).click();
  await driver.scrollToText('Ingrédients pour');
  await saveScreenshot('lifestyle-recipe-steps');
  await pressButton('Retour');
  await pressButton('Déjà lus');
  await saveScreenshot('lifestyle-opened');
}

export async function captureLifestyleNarrow(driver) {
  const { pressButton, saveScreenshot, waitForText } = driver;
  await openArea(driver, 'Lifestyle', SMALL_DARK_ENGLISH);
  await waitForText('Saturday night at the maquis');
  await saveScreenshot('lifestyle-320-dark-en');
  await pressButton('Saturday night at the maquis');
  await saveScreenshot('lifestyle-playlist-320-dark-en');
}

export async function captureScores(driver) {
  const { pressButton, saveScreenshot, waitForText } = driver;
  const page = await openArea(driver, 'Scores');
  await page.getByRole('heading', { name: 'Championnat national' }).waitFor();
  await saveScreenshot('scores-live');
  await pressButton('À venir');
  await waitForText(/^\d\d:\d\d$/);
  await saveScreenshot('scores-fixtures');
  await pressButton('Résultats');
  await waitForText('Terminé');
  await saveScreenshot('scores-results');
  await pressButton('Retour');
  await driver.scrollToText('Lifestyle');
  await saveScreenshot('scores-section');
}

export async function captureScoresNarrow(driver) {
  const { actions, saveScreenshot, setConnected, waitForText } = driver;
  const home = 'Association Sportive des Enseignants';
  await actions.publishMatch({ home, scoreHome: 10, minute: 45, isHalfTime: true });
  await openArea(driver, 'Scores', SMALL_DARK_ENGLISH);
  await waitForText(home);
  await setConnected(false);
  await saveScreenshot('scores-offline-320-dark-en');
}

export async function captureScoresWithoutLiveMatch(driver) {
  const { actions, saveScreenshot, waitForText } = driver;
  await actions.finishLiveMatches();
  await openArea(driver, 'Scores');
  await waitForText('Aucun match en direct');
  await saveScreenshot('scores-empty');
}

export async function captureTv(driver) {
  const { enterPin, pressButton, saveScreenshot, users, waitForText } = driver;
  await openArea(driver, 'TV et VOD');
  await waitForText('Renouveler');
  await saveScreenshot('tv');
  await pressButton('Restaurer mes abonnements');
  await driver.scrollToText('actif restauré');
  await saveScreenshot('tv-restored');
  await pressButton('Renouveler Tama TV Essentiel');
  await saveScreenshot('tv-plan-renewal');
  await pressButton(/^Renouveler ·/);
  await enterPin(users.awa.pin);
  await waitForText('Valable jusqu’au');
  await saveScreenshot('tv-receipt');
}

export async function captureTvNarrow(driver) {
  const { pressButton, saveScreenshot, setConnected, users, waitForText } = driver;
  await openArea(driver, 'TV & VOD', {
    ...SMALL_PHONE,
    user: users.koffi,
    language: 'en',
    isDark: true,
  });
  await waitForText('Live TV');
  await saveScreenshot('tv-320-dark-en');
  await pressButton(/^Unlimited Cinema/);
  await setConnected(false);
  await saveScreenshot('tv-plan-offline-320-dark-en');
}
