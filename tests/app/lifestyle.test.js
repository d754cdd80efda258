import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { NEWS } from '../../dev/backend/features/content/samples/news.mjs';
import { RECIPES } from '../../dev/backend/features/content/samples/recipes.mjs';
import { launchShopper, openMarketplaceArea } from '../support/content-steps';
import { pressButton, setAirplaneMode } from '../support/user-steps';

const PLAYLIST_TITLE = 'Saturday night at the maquis';

async function openLifestyle(options) {
  const app = await launchShopper(options);
  await openMarketplaceArea('Lifestyle');
  return app;
}

test('a kind shows only its articles', async () => {
  await openLifestyle();
  await screen.findByText(PLAYLIST_TITLE);

  fireEvent.press(screen.getByLabelText('Cooking'));

  expect(await screen.findByText('Chicken kedjenou')).toBeOnTheScreen();
  expect(screen.queryByText(PLAYLIST_TITLE)).toBeNull();
});

test('a news article opens with each of its paragraphs', async () => {
  const [{ title, body }] = NEWS;
  await openLifestyle();

  await pressButton(title.en);

  for (const paragraph of body.en.split('\n\n')) {
    expect(await screen.findByText(paragraph)).toBeOnTheScreen();
  }
});

test('a scrolled article keeps its title in a bar at the top', async () => {
  const [{ title, body }] = NEWS;
  await openLifestyle();
  await pressButton(title.en);
  const paragraph = await screen.findByText(body.en.split('\n\n')[0]);

  fireEvent.scroll(paragraph, { nativeEvent: { contentOffset: { y: 400 } } });

  expect(screen.getAllByRole('heading', { name: title.en })).toHaveLength(2);
});

test('a track opens its outside link', async () => {
  const { phone } = await openLifestyle();
  await pressButton(PLAYLIST_TITLE);

  await pressButton(/^Pied gauche/, 'link');

  await waitFor(() =>
    expect(phone.openedUrls).toEqual(['https://example.com/tracks/commandant-tempo-pied-gauche']),
  );
});

test('a track that no app opens says so', async () => {
  await openLifestyle({ phoneState: { canOpenUrls: false } });
  await pressButton(PLAYLIST_TITLE);

  await pressButton(/^Pied gauche/, 'link');

  expect(await screen.findByText('No app on this phone opens this track.')).toBeOnTheScreen();
});

test('a recipe shows its steps, and ingredients that can be ticked off', async () => {
  const [{ title, ingredients, steps }] = RECIPES;
  await openLifestyle();
  await pressButton(title.en);

  await pressButton(ingredients[0].en, 'checkbox');

  expect(await screen.findByRole('checkbox', { checked: true })).toHaveAccessibleName(
    ingredients[0].en,
  );
  expect(screen.getByText(steps[0].en)).toBeOnTheScreen();
});

test('an opened item is readable offline after a restart', async () => {
  const { phone, restartApp } = await openLifestyle();
  await pressButton(PLAYLIST_TITLE);
  await screen.findByText('Pied gauche');

  setAirplaneMode(phone, true);
  await restartApp();
  await openMarketplaceArea('Lifestyle');
  await pressButton('Recently read');
  await pressButton(PLAYLIST_TITLE);

  expect(await screen.findByText('Pied gauche')).toBeOnTheScreen();
});
