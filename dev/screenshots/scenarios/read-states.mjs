import { HOUR_MS } from '../../../functions/src/domain/time.js';

// A request that times out would replace the loading state with the offline one.
const DURATIONS = { requestTimeoutMs: HOUR_MS };

/** For each tab, the screens that read from the server, and the buttons that open them. */
const SCREENS_BY_TAB = {
  'Ma ligne': {
    'line-tab': [],
    passes: ['Pass'],
    consumption: ['Ma conso'],
    inbox: [/^Notifications/],
  },
  Portefeuille: {
    'wallet-tab': [],
    history: ['Tout voir'],
    recipient: ['Envoyer'],
    favorites: ['Envoyer', 'Ajouter'],
    billers: ['Factures'],
    'biller-category': ['Factures', 'Eau'],
    'financial-services': ['Banque'],
    loan: ['Prêt'],
    requests: ['Recevoir', 'Mes demandes'],
  },
  Marché: {
    'marketplace-tab': [],
    events: ['Événements'],
    ecards: ['Jeux et e-cartes'],
    scores: ['Scores'],
    store: ['Boutique'],
    lifestyle: ['Lifestyle'],
    tv: ['TV et VOD'],
    tickets: ['Mes billets'],
    codes: ['Mes codes'],
    orders: ['Mes commandes'],
  },
};

/** For each screen that needs a loaded parent, the steps to that parent, and the last step. */
const DETAIL_SCREENS = {
  'top-up-data': {
    openParent: ({ pressButton }) => pressButton('Recharger'),
    openScreen: ({ pressButton }) => pressButton('Internet'),
  },
  'send-amount': {
    openParent: ({ pressButton }) => pressButton('Envoyer'),
    parentText: 'Maman',
    openScreen: ({ pressButton }) => pressButton('Koffi'),
  },
  'request-amount': {
    async openParent({ openTab, pressButtons }) {
      await openTab('Portefeuille');
      await pressButtons(['Recevoir', 'Demander de l’argent']);
    },
    parentText: 'Maman',
    openScreen: ({ pressButton }) => pressButton('Koffi'),
  },
  request: {
    openParent: ({ pressButton }) => pressButton(/^Notifications/),
    parentText: 'Koffi Yao',
    openScreen: ({ pressButton }) => pressButton(/demande/i),
  },
  receipt: {
    openParent: ({ pressButton }) => pressButton(/^Notifications/),
    parentText: 'Koffi Yao',
    openScreen: ({ pressButton }) => pressButton(/F reçus/),
  },
  summary: {
    async openParent({ openTab, pressButtons }) {
      await openTab('Portefeuille');
      await pressButtons(['Tout voir', /^Bilan du mois/]);
    },
    openScreen: ({ pressButton }) => pressButton('Mois précédent'),
  },
  order: {
    openParent: ({ pressButton }) => pressButton(/^Notifications/),
    parentText: 'Koffi Yao',
    openScreen: ({ pressButton }) => pressButton(/Commande livrée/),
  },
  ticket: {
    async openParent({ openTab, pressButtons }) {
      await openTab('Portefeuille');
      await pressButtons(['Tout voir', 'Pass et achats']);
    },
    parentText: 'Lagunes',
    openScreen: ({ pressButtons }) => pressButtons([/Lagunes/, /^Voir mes billets/]),
  },
  'order-review': {
    async openParent({ openTab, pressButton, pressButtons, typeText }) {
      await openTab('Marché');
      await pressButtons(['Boutique', /^Kora X5/, 'Ajouter au panier', 'Voir mon panier']);
      await pressButtons(['Commander', /^Commune/]);
      await pressButton(/^Cocody/, 'radio');
      await typeText('Quartier', 'Riviera Palmeraie');
      await typeText('Point de repère', 'Portail bleu');
    },
    openScreen: ({ pressButton }) => pressButton('Livrer à cette adresse'),
  },
};

async function saveLoadingAndOffline({ saveScreenshot, setConnected }, name) {
  await saveScreenshot(`${name}-loading`);
  await setConnected(false);
  await saveScreenshot(`${name}-offline`);
}

async function saveError({ saveScreenshot, waitForText }, name) {
  await waitForText('Réessayer');
  await saveScreenshot(`${name}-error`);
}

async function searchBiller({ pressButton, typeText }) {
  await pressButton('Rechercher');
  await typeText('Service, facture, pass ou nom', 'éburnie');
}

async function captureDetailScreens(driver, readFault, saveStates) {
  for (const [name, { openParent, parentText, openScreen }] of Object.entries(DETAIL_SCREENS)) {
    await driver.launchApp({ user: driver.users.awa, durations: DURATIONS });
    await openParent(driver);
    if (parentText) await driver.waitForText(parentText);
    await driver.setReadFault(readFault);
    await openScreen(driver);
    await saveStates(driver, name);
  }
}

/** Launches the app for each screen, because Firestore fails a read that stays pending for 10 s. */
export async function captureLoading(driver) {
  const { launchApp, openTab, pressButtons, users } = driver;
  const options = { user: users.awa, durations: DURATIONS, readFault: 'suspended' };
  for (const [tab, screens] of Object.entries(SCREENS_BY_TAB)) {
    for (const [name, buttons] of Object.entries(screens)) {
      await launchApp(options);
      await openTab(tab);
      await pressButtons(buttons);
      await saveLoadingAndOffline(driver, name);
    }
  }
  await launchApp(options);
  await searchBiller(driver);
  await saveLoadingAndOffline(driver, 'search');
}

export async function captureErrors(driver) {
  const { launchApp, pressButtons, users, visitScreens } = driver;
  await launchApp({ user: users.awa, readFault: 'refused' });
  await visitScreens(SCREENS_BY_TAB, (name) => saveError(driver, name));
  await searchBiller(driver);
  await saveError(driver, 'search');
  await pressButtons(['Retour', 'Profil', 'Informations personnelles']);
  await saveError(driver, 'personal-info');
}

export function captureDetailLoading(driver) {
  return captureDetailScreens(driver, 'suspended', saveLoadingAndOffline);
}

export function captureDetailErrors(driver) {
  return captureDetailScreens(driver, 'refused', saveError);
}
