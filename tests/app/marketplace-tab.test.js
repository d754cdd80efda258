import { screen } from '@testing-library/react-native';

import { createUser, launchApp, runAction } from '../support/app';
import { openTab, pressButton } from '../support/user-steps';

async function openMarketplace() {
  await launchApp({ user: await createUser() });
  await openTab('Marketplace');
}

test.each(['Events', 'Games & e-cards', 'Scores', 'Store', 'Lifestyle', 'TV & VOD', 'My codes'])(
  'the Marketplace tab opens %s',
  async (name) => {
    await openMarketplace();

    await pressButton(name);

    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
  },
);

test('an offer shows its price and its discount', async () => {
  await openMarketplace();

  const name = 'Kora X5 5G, 159,000 F, −15%, In stock';
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test('the soonest event leads the tab when none is featured', async () => {
  const path = 'events/festival-des-lagunes';
  await runAction('setDocument', { path, data: { isFeatured: false } });

  await openMarketplace();

  await screen.findByText('Going out');
  const [firstEvent] = screen.getAllByRole('button', { name: /, From [\d,]+\sF$/ });
  expect(firstEvent).toHaveAccessibleName(/^Zouglou Night/);
});
