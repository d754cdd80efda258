import { screen } from '@testing-library/react-native';

import { listDocuments } from '../support/app';
import { buyGameCard, launchShopper, openMarketplaceArea } from '../support/content-steps';
import { setAirplaneMode } from '../support/user-steps';

test('acceptance 12: the code of a bought e-card shows at once and is in My codes offline', async () => {
  const { user, phone, restartApp } = await launchShopper();

  await buyGameCard(user);
  await screen.findByText('Your code is ready');
  setAirplaneMode(phone, true);
  const [{ code }] = await listDocuments('ecards', user);
  expect(screen.getByText(code)).toBeOnTheScreen();

  await restartApp();
  await openMarketplaceArea('My codes');

  expect(await screen.findByText(code)).toBeOnTheScreen();
  expect(screen.getByText(/^You are offline/)).toBeOnTheScreen();
});
