import { screen } from '@testing-library/react-native';

import { createUser, launchApp, runAction } from './app';
import { pressButton, typeText } from './user-steps';

/** Creates a user whose line has `airtimeXof`, `dataMb` and `minutes`. Other options go to createUser. */
export async function createLineUser({ airtimeXof, dataMb, minutes, ...userOptions } = {}) {
  const user = await createUser(userOptions);
  await runAction('setLineBalances', { msisdn: user.msisdn, airtimeXof, dataMb, minutes });
  return user;
}

/** Returns a random number that starts with 05, and so is not the operator's. */
export async function createOtherOperatorMsisdn() {
  return (await runAction('createMsisdn')).replace('+22507', '+22505');
}

/** Starts the app as `user`, and waits until the Line tab shows the operator's reply. */
export async function launchLineTab(user) {
  const app = await launchApp({ user });
  await screen.findByText(/^No active pass$|^Expires |^Your number is with another operator$/);
  return app;
}

export function getLineBalances({ msisdn }) {
  return runAction('getLineBalances', { msisdn });
}

export async function pickTypedNumber(msisdn) {
  await typeText('Name or number', msisdn);
  await pressButton(/Use this number/);
}

/** From Home, opens the offer of the pass `name`, which is in the Internet category. */
export async function openInternetPass(name) {
  await pressButton('Passes');
  await pressButton(new RegExp(`^${name},`));
}
