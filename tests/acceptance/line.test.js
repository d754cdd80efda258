import { screen } from '@testing-library/react-native';

import { launchApp, listDocuments } from '../support/app';
import { createLineUser, openInternetPass } from '../support/line-steps';
import { pressButton } from '../support/user-steps';

test('acceptance 2: a 500 pass bought with 1,000 of airtime leaves 500 and an active Subscription', async () => {
  const user = await createLineUser({ airtimeXof: 1000 });
  await launchApp({ user });
  await screen.findByLabelText('Airtime: 1,000 F');

  await openInternetPass('3-Day Internet');
  await pressButton('Confirm · 500 F');
  await screen.findByText('Pass activated');
  await pressButton('Done');

  expect(await screen.findByLabelText('Airtime: 500 F')).toBeOnTheScreen();
  expect(await screen.findByText('Expires in 3 days')).toBeOnTheScreen();
  expect(await listDocuments('subscriptions', user)).toMatchObject([
    { passId: 'internet-3-days', paidWith: 'airtime', state: 'active' },
  ]);
});
