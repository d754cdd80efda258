import { screen } from '@testing-library/react-native';

import { createUser, launchApp } from '../support/app';
import { openTab, pressButton } from '../support/user-steps';

async function openEvents(category) {
  await launchApp({ user: await createUser({ walletXof: 100_000 }) });
  await openTab('Marketplace');
  await pressButton('Events');
  await pressButton(category);
}

test('acceptance 11: a tier with no remaining seat is disabled beside one that is on sale', async () => {
  await openEvents('Festivals');

  await pressButton(/^Festival des Lagunes/);

  expect(await screen.findByRole('radio', { name: /^Gold Circle.*Sold out$/ })).toBeDisabled();
  expect(screen.getByRole('radio', { name: /^Standard/ })).toBeEnabled();
});

test('acceptance 11: the buy button is disabled when no tier has a remaining seat', async () => {
  await openEvents('Concerts');

  await pressButton(/, Sold out$/);

  expect(await screen.findByRole('button', { name: 'Sold out' })).toBeDisabled();
});
