import { HOUR_MS } from '@tama/functions/domain/time';
import { screen } from '@testing-library/react-native';

import { runAction } from '../support/app';
import { launchShopper, openMarketplaceArea } from '../support/content-steps';
import { openTab, pressButton, setAirplaneMode } from '../support/user-steps';

// Its own id and league keep this match apart from those of other suites, and its date sorts it first.
function publishMatch(fields) {
  return runAction('publishMatch', {
    id: 'scores-test',
    leagueId: 'coast',
    league: { fr: 'Coupe du Littoral', en: 'Coast Cup' },
    home: 'Bassam FC',
    away: 'AS Jacqueville',
    startsAt: new Date(Date.now() - 6 * HOUR_MS).toISOString(),
    ...fields,
  });
}

test('the Marketplace tab shows a live score', async () => {
  await publishMatch();
  await launchShopper();

  await openTab('Marketplace');

  expect(await screen.findByLabelText('Bassam FC 2 – 1 AS Jacqueville, 67’')).toBeOnTheScreen();
});

test('a goal shows under its league without a refresh', async () => {
  await publishMatch();
  await launchShopper();
  await openMarketplaceArea('Scores');
  await screen.findByRole('heading', { name: 'Coast Cup' });

  await publishMatch({ scoreAway: 2, minute: 70 });

  expect(await screen.findByLabelText('Bassam FC 2 – 2 AS Jacqueville, 70’')).toBeOnTheScreen();
});

test('Fixtures shows the kick-off time and no score', async () => {
  await publishMatch({ state: 'scheduled', minute: null, startsAt: '2026-06-01T18:30:00Z' });
  await launchShopper();
  await openMarketplaceArea('Scores');

  await pressButton('Fixtures');

  expect(await screen.findByLabelText('Bassam FC – AS Jacqueville, 18:30')).toBeOnTheScreen();
});

test('Results shows the final score', async () => {
  await publishMatch({ state: 'finished', minute: null });
  await launchShopper();
  await openMarketplaceArea('Scores');

  await pressButton('Results');

  expect(
    await screen.findByLabelText('Bassam FC 2 – 1 AS Jacqueville, Full time'),
  ).toBeOnTheScreen();
});

test('offline, the last scores stay with the time of their update', async () => {
  await publishMatch();
  const { phone } = await launchShopper();
  await openMarketplaceArea('Scores');
  await screen.findByRole('heading', { name: 'Coast Cup' });

  setAirplaneMode(phone, true);

  expect(await screen.findByText(/^You are offline\. Last updated/)).toBeOnTheScreen();
  expect(screen.getByText('Bassam FC')).toBeOnTheScreen();
});
