const NARROW_PHONE = { width: 320, height: 640 };

/** Starts the app with `options`, as Awa by default, and opens the Marketplace area `name`. */
async function openArea({ launchApp, openTab, pressButton, users }, name, options = {}) {
  const page = await launchApp({ user: users.awa, ...options });
  await openTab(options.language === 'en' ? 'Marketplace' : 'Marché');
  await pressButton(name);
  return page;
}

function scrollTo(page, text) {
  const element = page.getByText(text).filter({ visible: true }).last();
  return element.evaluate((node) => node.scrollIntoView());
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
  await openArea(driver, 'Games & e-cards', { ...NARROW_PHONE, language: 'en', isDark: true });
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
  await scrollTo(page, 'Yann Gnahoré');
  await saveScreenshot('lifestyle-playlist');
  await pressButton('Retour');
  await pressButton('Kédjénou de poulet');
  await saveScreenshot('lifestyle-recipe');
  await page.getByRole('checkbox').nth(3).click();
  await scrollTo(page, 'Ingrédients pour');
  await saveScreenshot('lifestyle-recipe-steps');
  await pressButton('Retour');
  await pressButton('Déjà lus');
  await saveScreenshot('lifestyle-opened');
}

export async function captureLifestyleNarrow(driver) {
  const { pressButton, saveScreenshot, waitForText } = driver;
  await openArea(driver, 'Lifestyle', { ...NARROW_PHONE, language: 'en', isDark: true });
  await waitForText('Saturday night at the maquis');
  await saveScreenshot('lifestyle-320-dark-en');
  await pressButton('Saturday night at the maquis');
  await saveScreenshot('lifestyle-playlist-320-dark-en');
}

export async function captureLoadErrors(driver) {
  const { actions, openTab, pressButton, saveScreenshot, users, waitForText } = driver;
  const areaNames = {
    codes: 'Mes codes',
    ecards: 'Jeux et e-cartes',
    scores: 'Scores',
    tv: 'TV et VOD',
  };
  await actions.setReadsDenied({ isDenied: true });
  try {
    await driver.launchApp({ user: users.koffi });
    await openTab('Marché');
    await waitForText('Actualisation impossible');
    await saveScreenshot('state-error-tab');
    for (const [fileName, areaName] of Object.entries(areaNames)) {
      await pressButton(areaName);
      await waitForText('Chargement impossible');
      await saveScreenshot(`state-error-${fileName}`);
      await pressButton('Retour');
    }
  } finally {
    await actions.setReadsDenied({ isDenied: false });
  }
}

export async function captureLoadingAndOffline(driver) {
  const { launchApp, openTab, pressButton, saveScreenshot, setConnected, users } = driver;
  const page = await launchApp({ user: users.awa });
  await openTab('Marché');
  await page.route('**/google.firestore.v1.Firestore/**', () => {});
  await pressButton('Jeux et e-cartes');
  await saveScreenshot('state-loading-ecards');
  await pressButton('Retour');
  await pressButton('TV et VOD');
  await saveScreenshot('state-loading-tv');
  await setConnected(false);
  await saveScreenshot('state-offline-tv');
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
  await scrollTo(page, 'Lifestyle');
  await saveScreenshot('scores-section');
}

export async function captureScoresNarrow(driver) {
  const { actions, saveScreenshot, setConnected, waitForText } = driver;
  const home = 'Association Sportive des Enseignants';
  await actions.publishMatch({ home, scoreHome: 10, minute: 45, isHalfTime: true });
  await openArea(driver, 'Scores', { ...NARROW_PHONE, language: 'en', isDark: true });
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
  const page = await openArea(driver, 'TV et VOD');
  await waitForText('Renouveler');
  await saveScreenshot('tv');
  await pressButton('Restaurer mes abonnements');
  await scrollTo(page, 'actif restauré');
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
    ...NARROW_PHONE,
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
