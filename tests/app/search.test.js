import { screen } from '@testing-library/react-native';

import { createUser, launchApp, runAction } from '../support/app';
import { pressButton, setAirplaneMode, typeText } from '../support/user-steps';

async function searchFor(text) {
  await pressButton('Search');
  await typeText('Service, bill, pass or name', text);
}

test.each([
  ['ELECTRICITE', 'Éburnie Énergie Prépayé'],
  ['payer ma facture de courant', 'Pay a bill'],
  ['fibre', 'Landline or fiber invoice'],
  ['unités', 'Top up airtime'],
  ['forfaits', 'Daily Internet'],
])('"%s" finds %s', async (text, expectedTitle) => {
  await launchApp({ user: await createUser() });

  await searchFor(text);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.queryByText('Shortcuts')).toBeNull();
});

test('"eau" finds the water billers and not an address in Le Plateau', async () => {
  await launchApp({ user: await createUser() });

  await searchFor('eau');

  expect(await screen.findByText('Hydro Savanes')).toBeOnTheScreen();
  expect(screen.queryByText('Institut Supérieur Akwaba')).toBeNull();
});

test('a favourite opens a send to that person', async () => {
  const user = await createUser();
  const { msisdn } = await createUser({ name: 'Mariam Traoré' });
  const data = { userId: user.id, name: 'Mémé', msisdn };
  await runAction('setDocument', { path: `contacts/${user.id}_${msisdn}`, data });
  await launchApp({ user });

  await searchFor('meme');
  await pressButton(/^Mémé, 07/);

  expect(await screen.findByText('Mariam Traoré')).toBeOnTheScreen();
});

test('a search without results suggests words that have some', async () => {
  await launchApp({ user: await createUser() });
  await searchFor('attiéké');
  await screen.findByText('No results for “attiéké”');

  await pressButton('Power');

  expect(await screen.findByText('Éburnie Énergie Facture')).toBeOnTheScreen();
});

test('billers are found in the cache after an offline restart', async () => {
  const { phone, restartApp } = await launchApp({ user: await createUser() });
  await searchFor('courant');
  await screen.findByText('Éburnie Énergie Prépayé');

  setAirplaneMode(phone, true);
  await restartApp();
  await searchFor('water');

  expect(await screen.findByText('Eaux des Lagunes')).toBeOnTheScreen();
});
