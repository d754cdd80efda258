import { DAY_MS } from '../../../functions/src/domain/time.js';
import { SMALL_PHONE } from '../variants.mjs';

const LONG_TITLE = 'Grand Festival International des Musiques Urbaines d’Abidjan';

async function openMarketplace({ launchApp, openTab }, options) {
  const page = await launchApp(options);
  await openTab(options.language === 'en' ? 'Marketplace' : 'Marché');
  return page;
}

async function addToCart({ pressButton }, productName) {
  await pressButton(new RegExp(`^${productName}`));
  await pressButton('Ajouter au panier');
  await pressButton('Retour');
}

async function enterAddress({ pressButton, typeText }) {
  await pressButton(/^Commune/);
  await pressButton(/^Cocody/, 'radio');
  await typeText('Quartier', 'Riviera Palmeraie');
  await typeText('Point de repère', 'Portail bleu, en face de la pharmacie du rond-point');
}

export async function captureBrowsing(driver) {
  const { pressButton, saveScreenshot, users, waitForText } = driver;
  await openMarketplace(driver, { user: users.awa });
  await waitForText('Mes billets · 2');
  await saveScreenshot('tab');
  await driver.scrollToText('Offres du moment');
  await saveScreenshot('tab-offers');
  await pressButton('Événements');
  await waitForText('Espace Wôyô');
  await saveScreenshot('events');
  await pressButton('Retour');
  await pressButton('Boutique');
  await waitForText('Offre exclusive');
  await saveScreenshot('store');
  await pressButton(/^Kora X5/);
  await saveScreenshot('product');
  await pressButton('Retour');
  await pressButton('Tablettes');
  await waitForText('Rupture de stock');
  await saveScreenshot('store-category');
  await pressButton(/Rupture de stock$/);
  await saveScreenshot('product-out-of-stock');
}

export async function captureDarkEnglish(driver) {
  const { pressButton, saveScreenshot, setConnected, users, waitForText } = driver;
  await openMarketplace(driver, { user: users.awa, isDark: true, language: 'en' });
  await waitForText('My tickets · 2');
  await saveScreenshot('dark-tab');
  await pressButton('Store');
  await waitForText('Exclusive offer');
  await saveScreenshot('dark-store');
  await pressButton('My orders');
  await pressButton(/On its way$/);
  await saveScreenshot('dark-order-shipped');
  for (let step = 0; step < 3; step += 1) await pressButton('Back');
  await setConnected(false);
  await saveScreenshot('dark-tab-offline');
  await pressButton(/^Festival des Lagunes/);
  await saveScreenshot('dark-event-offline');
  await pressButton('Back');
  await pressButton(/^My tickets/);
  await pressButton(/Valid$/);
  await saveScreenshot('dark-ticket-offline');
}

export async function captureEmptyStates(driver) {
  const { actions, pressButton, saveScreenshot, setConnected, waitForText } = driver;
  await openMarketplace(driver, { user: await actions.createUser({}) });
  await pressButton('Mes billets');
  await waitForText('Aucun billet');
  await saveScreenshot('tickets-empty');
  await pressButton('Retour');
  await pressButton('Mes commandes');
  await waitForText('Aucune commande');
  await saveScreenshot('orders-empty');
  await pressButton('Découvrir la boutique');
  await pressButton(/^Panier/);
  await saveScreenshot('cart-empty');
  await pressButton('Retour');
  await setConnected(false);
  await pressButton('Smartphones');
  await saveScreenshot('store-offline');
}

export async function captureOrder(driver) {
  const { actions, enterPin, pressButton, saveScreenshot, waitForText } = driver;
  const user = await actions.createUser({ walletXof: 90_000 });
  await openMarketplace(driver, { user });
  await pressButton('Boutique');
  await addToCart(driver, 'Écouteurs Balafon');
  await addToCart(driver, 'Box Fibre Wi-Fi 6');
  await pressButton(/^Panier/);
  await pressButton(/^Un de plus.*Balafon/);
  await saveScreenshot('cart');
  await pressButton('Commander');
  await pressButton('Livrer à cette adresse');
  await saveScreenshot('address-errors');
  await pressButton(/^Commune/);
  await saveScreenshot('address-communes');
  await pressButton('Fermer');
  await enterAddress(driver);
  await saveScreenshot('address');
  await actions.setDocument({ path: 'products/balafon-air', data: { offerPriceXof: 12_000 } });
  await pressButton('Livrer à cette adresse');
  await waitForText('Sous-total');
  await saveScreenshot('order-review');
  await actions.setGatewayMode({ gateway: 'money', mode: 'defer' });
  await pressButton(/^Payer/);
  await saveScreenshot('order-payment-sheet');
  await enterPin(user.pin);
  await pressButton('Retour à l’accueil');
  await pressButton('Boutique');
  await pressButton(/^Panier/);
  await waitForText('Voir le paiement');
  await saveScreenshot('cart-pending');
  await pressButton('Voir le paiement');
  const [{ id }] = await actions.listUserDocuments({ collection: 'orders', userId: user.id });
  await actions.resolvePayment({ correlationId: id });
  await waitForText('Commande confirmée');
  await saveScreenshot('order-receipt');
  await pressButton(/^Suivre ma commande/);
  await waitForText('En préparation');
  await saveScreenshot('order');
  await driver.scrollToText('Sous-total');
  await saveScreenshot('order-actions');
  await pressButton('Annuler la commande');
  await saveScreenshot('order-cancel');
  await pressButton('Oui, annuler la commande');
  await waitForText('Commande annulée');
  await driver.scrollToText(/^Annulée$/);
  await saveScreenshot('order-cancelled');
}

export async function captureOrderOutOfStock(driver) {
  const { actions, pressButton, pressButtons, saveScreenshot, waitForText } = driver;
  await openMarketplace(driver, { user: await actions.createUser({}) });
  await pressButton('Boutique');
  await addToCart(driver, 'Écouteurs Balafon');
  await pressButtons([/^Panier/, 'Commander']);
  await enterAddress(driver);
  const path = 'products/balafon-air';
  const { stock } = await actions.getDocument({ path });
  await actions.setDocument({ path, data: { stock: 0 } });
  await pressButton('Livrer à cette adresse');
  await waitForText('Rupture de stock');
  await saveScreenshot('order-review-out-of-stock');
  await actions.setDocument({ path, data: { stock } });
}

export async function captureOrders(driver) {
  await openMarketplace(driver, { user: driver.users.awa });
  await driver.pressButton('Mes commandes');
  await driver.waitForText('Livrée');
  await driver.saveScreenshot('orders');
}

export async function captureTicketPurchase(driver) {
  const { actions, enterPin, pressButton, saveScreenshot, waitForText } = driver;
  const user = await actions.createUser({ walletXof: 50_000 });
  const refunded = await actions.buyTickets({ userId: user.id, eventId: 'nuit-du-zouglou' });
  await actions.refundTickets({ ticketId: refunded.reference });
  await openMarketplace(driver, { user });
  await pressButton(/^Festival des Lagunes/);
  await saveScreenshot('event');
  await pressButton(/^Un de plus/);
  await pressButton(/^Acheter/);
  await saveScreenshot('ticket-payment-sheet');
  await enterPin(user.pin);
  await waitForText('Vos 2 billets sont prêts');
  await saveScreenshot('ticket-receipt');
  await pressButton(/^Voir mes billets/);
  await saveScreenshot('ticket');
  const tickets = await actions.listUserDocuments({ collection: 'tickets', userId: user.id });
  await actions.scanTicket({ ticketId: tickets.find(({ state }) => state === 'valid').id });
  await waitForText('Billet déjà scanné');
  await saveScreenshot('ticket-used');
  await pressButton('Retour');
  await pressButton('Terminé');
  await pressButton(/^Mes billets/);
  await waitForText('Remboursé');
  await saveScreenshot('tickets');
  await pressButton('Retour');
  await pressButton('Événements');
  await pressButton('Concerts');
  await pressButton(/Épuisé$/);
  await saveScreenshot('event-sold-out');
}

export async function captureTicketRescheduling(driver) {
  const { actions, pressButton, saveScreenshot, waitForText } = driver;
  const user = await actions.createUser({ walletXof: 50_000 });
  const { details } = await actions.buyTickets({ userId: user.id, eventId: 'nuit-du-zouglou' });
  const startsAt = details.startsAt + 7 * DAY_MS;
  await actions.setDocument({ path: 'events/nuit-du-zouglou', data: { startsAt } });
  await openMarketplace(driver, { user });
  await pressButton(/^Mes billets/);
  await waitForText('Date ou lieu modifié');
  await saveScreenshot('tickets-rescheduled');
  await pressButton(/Valide$/);
  await saveScreenshot('ticket-rescheduled');
}

export async function captureWidth320(driver) {
  const { actions, pressButton, saveScreenshot, users, waitForText } = driver;
  const title = { fr: LONG_TITLE, en: LONG_TITLE };
  await actions.setDocument({ path: 'events/festival-des-lagunes', data: { title } });
  await openMarketplace(driver, { user: users.awa, ...SMALL_PHONE });
  await waitForText(LONG_TITLE);
  await saveScreenshot('narrow-tab');
  await pressButton(/^Grand Festival/);
  await pressButton(/^VIP/, 'radio');
  for (let step = 0; step < 5; step += 1) await pressButton(/^Un de plus/);
  await saveScreenshot('narrow-event');
  await pressButton('Retour');
  await pressButton(/^Mes billets/);
  await pressButton(/Valide$/);
  await saveScreenshot('narrow-ticket');
  await pressButton('Retour');
  await pressButton('Retour');
  await pressButton('Boutique');
  await waitForText('Offre exclusive');
  await saveScreenshot('narrow-store');
  await addToCart(driver, 'Écouteurs Balafon');
  await pressButton(/^Kora X5/);
  await pressButton('Ajouter au panier');
  for (let step = 0; step < 4; step += 1) await pressButton(/^Un de plus/);
  await saveScreenshot('narrow-product');
  await pressButton('Voir mon panier');
  await saveScreenshot('narrow-cart');
  await pressButton('Commander');
  await enterAddress(driver);
  await pressButton('Livrer à cette adresse');
  await waitForText('Sous-total');
  await saveScreenshot('narrow-order-review');
}
