const CATALOG_COLLECTIONS = [
  'articles',
  'banks',
  'billers',
  'dataVolumes',
  'ecardProducts',
  'events',
  'matches',
  'passes',
  'products',
  'tvPlans',
];

/** For each tab, the screens that list a catalog, and the buttons that open them. */
const SCREENS_BY_TAB = {
  'Ma ligne': { 'line-tab': [], passes: ['Pass'] },
  Portefeuille: {
    recipient: ['Envoyer'],
    favorites: ['Envoyer', 'Ajouter'],
    billers: ['Factures'],
    'biller-category': ['Factures', 'Eau'],
    'financial-services': ['Banque'],
  },
  Marché: {
    'marketplace-tab': [],
    events: ['Événements'],
    ecards: ['Jeux et e-cartes'],
    store: ['Boutique'],
    lifestyle: ['Lifestyle'],
    tv: ['TV et VOD'],
  },
};

export async function captureEmptyCatalog(driver) {
  const { actions, deleteCollection, launchApp, openTab, pressButtons, visitScreens } = driver;
  async function saveLoadedScreen(name) {
    await driver.waitUntilLoaded();
    await driver.saveScreenshot(name);
  }

  await Promise.all(CATALOG_COLLECTIONS.map(deleteCollection));
  await launchApp({ user: await actions.createUser({}) });
  await visitScreens(SCREENS_BY_TAB, saveLoadedScreen);
  await openTab('Ma ligne');
  await pressButtons(['Recharger', 'Internet']);
  await saveLoadedScreen('top-up-data');
}
