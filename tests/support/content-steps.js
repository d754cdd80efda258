import { createUser, launchApp } from './app';
import { enterPin, openTab, pressButton } from './user-steps';

/** From Home, opens the Marketplace area whose tile or link is named `name`. */
export async function openMarketplaceArea(name) {
  await openTab('Marketplace');
  await pressButton(name);
}

/** Starts the app for a new user with 20,000 F. `options` are those of launchApp. */
export async function launchShopper(options) {
  const user = await createUser({ walletXof: 20_000 });
  return { user, ...(await launchApp({ user, ...options })) };
}

/** From Home, buys the 2,000 F card of Savane Legends. */
export async function buyGameCard({ pin }) {
  await openMarketplaceArea('Games & e-cards');
  await pressButton(/^Savane Legends/);
  await pressButton(/^450 gems/, 'radio');
  await pressButton(/^Buy · 2,000/);
  await enterPin(pin);
}
