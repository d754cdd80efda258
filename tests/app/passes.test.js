import { screen } from '@testing-library/react-native';

import { createUser, getWalletBalance, listDocuments, runAction } from '../support/app';
import {
  createLineUser,
  createOtherOperatorMsisdn,
  getLineBalances,
  launchLineTab,
  openInternetPass,
  pickTypedNumber,
} from '../support/line-steps';
import { enterPin, pressButton, setAirplaneMode } from '../support/user-steps';

const MINUTES_PER_DAY = 1440;

async function launchWithLine(options) {
  const user = await createLineUser(options);
  return { user, ...(await launchLineTab(user)) };
}

async function openCachedPassesOffline() {
  const { phone } = await launchWithLine();
  await pressButton('Passes');
  await screen.findByText('220 MB');
  setAirplaneMode(phone, true);
  return phone;
}

describe('the list', () => {
  test('a category shows only its passes', async () => {
    await launchWithLine();
    await pressButton('Passes');
    await screen.findByText('220 MB');

    await pressButton('Mix');

    expect(screen.getByText('1 GB + 100 min')).toBeOnTheScreen();
    expect(screen.queryByText('220 MB')).toBeNull();
  });

  test('only a promotion inside its window has a badge', async () => {
    await launchWithLine();

    await pressButton('Passes');

    expect(await screen.findByLabelText(/^Monthly Internet,.* 4,000 F, −20%/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Internet Max, 30 days, 36 GB, 20,000 F')).toBeOnTheScreen();
  });
});

describe('buying', () => {
  test('the wallet pays for a pass with the PIN', async () => {
    const { user } = await launchWithLine({ walletXof: 2000 });

    await openInternetPass('3-Day Internet');
    await pressButton('Wallet');
    await enterPin(user.pin);

    await screen.findByText('Pass activated');
    expect(await getWalletBalance(user)).toBe(1500);
  });

  test('a gift activates the pass on the recipient’s line', async () => {
    const recipient = await createLineUser();
    await launchWithLine({ airtimeXof: 500 });

    await pressButton('Passes');
    await pressButton('Gift');
    await pickTypedNumber(recipient.msisdn);
    await pressButton(/^3-Day Internet,/);
    await pressButton('Confirm · 500 F');

    await screen.findByText('Pass gifted');
    expect(await listDocuments('subscriptions', recipient)).toMatchObject([{ isGift: true }]);
  });

  test('a user of another operator gifts a pass from the wallet', async () => {
    const recipient = await createLineUser();
    const user = await createUser({ msisdn: await createOtherOperatorMsisdn(), walletXof: 500 });
    await launchLineTab(user);

    await openInternetPass('3-Day Internet');
    await pickTypedNumber(recipient.msisdn);
    await pressButton(/^3-Day Internet,/);
    await enterPin(user.pin);

    expect(await screen.findByText('Pass gifted')).toBeOnTheScreen();
  });

  test('a promotion that ends before the confirmation asks again at the new price', async () => {
    const { user } = await launchWithLine({ airtimeXof: 5000 });
    await openInternetPass('Monthly Internet');

    await runAction('advanceClock', { minutes: 23 * MINUTES_PER_DAY });
    await pressButton('Confirm · 4,000 F');

    expect(await screen.findByRole('button', { name: 'Confirm · 5,000 F' })).toBeOnTheScreen();
    expect((await getLineBalances(user)).airtimeXof).toBe(5000);
  });
});

describe('insufficient airtime', () => {
  test('a top-up of the missing amount resumes the same pass with the new airtime', async () => {
    const { user } = await launchWithLine({ airtimeXof: 150, walletXof: 1000 });

    await openInternetPass('3-Day Internet');
    await pressButton('Top up 350 F');
    await pressButton('Buy 350 F of airtime');
    await enterPin(user.pin);
    await pressButton('Continue with 3-Day Internet');
    await pressButton('Confirm · 500 F');

    await screen.findByText('Pass activated');
    expect(await getLineBalances(user)).toMatchObject({ airtimeXof: 0, dataMb: 750 });
  });

  test('a missing amount below the minimum becomes a top-up of 100', async () => {
    const { user } = await launchWithLine({ airtimeXof: 150, walletXof: 1000 });

    await openInternetPass('Daily Internet');
    await pressButton('Top up 50 F');
    await screen.findByText('You need 50 F more, and the smallest top-up is 100 F.');
    await pressButton('Buy 100 F of airtime');
    await enterPin(user.pin);
    await pressButton('Continue with Daily Internet');
    await pressButton('Confirm · 200 F');

    await screen.findByText('Pass activated');
    expect((await getLineBalances(user)).airtimeXof).toBe(50);
  });

  test('a top-up that settles late still resumes the pass with the new airtime', async () => {
    const { user } = await launchWithLine({ walletXof: 1000 });
    await runAction('setGatewayMode', { gateway: 'operator', mode: 'defer' });
    await openInternetPass('Daily Internet');
    await pressButton('Top up 200 F');
    await pressButton('Buy 200 F of airtime');
    await enterPin(user.pin);
    await screen.findByText('Waiting for confirmation');

    const [topUp] = await listDocuments('transactions', user);
    await runAction('resolvePayment', { correlationId: topUp.id });
    await pressButton('Continue with Daily Internet');

    expect(await screen.findByRole('button', { name: 'Confirm · 200 F' })).toBeOnTheScreen();
  });

  test('a pass paid by wallet after an abandoned top-up is not offered again', async () => {
    const { user } = await launchWithLine({ walletXof: 1000 });
    await openInternetPass('Daily Internet');
    await pressButton('Top up 200 F');
    await screen.findByLabelText('Amount in francs');
    await pressButton('Back');

    await pressButton(/^Daily Internet,/);
    await pressButton('Wallet');
    await enterPin(user.pin);

    await screen.findByText('Pass activated');
    expect(screen.queryByText('Continue with Daily Internet')).toBeNull();
  });
});

describe('offline', () => {
  test('the operator’s USSD code is dialled with its # encoded', async () => {
    const phone = await openCachedPassesOffline();

    await pressButton('Dial #100#');

    expect(phone.openedUrls).toEqual(['tel:%23100%23']);
  });

  test('a cached pass gives its own USSD code to copy', async () => {
    const phone = await openCachedPassesOffline();

    await pressButton(/^3-Day Internet,/);
    await pressButton('Copy');

    await screen.findByText('Copied');
    expect(phone.clipboardText).toBe('*999*1*2#');
  });

  test('a phone that refuses the code gets instructions', async () => {
    const phone = await openCachedPassesOffline();
    phone.canOpenUrls = false;

    await pressButton('Dial #100#');

    expect(await screen.findByText(/^Copy the code, then paste it/)).toBeOnTheScreen();
  });

  test('the USSD code is offered even if the list was never loaded', async () => {
    const { phone } = await launchWithLine();
    setAirplaneMode(phone, true);

    await pressButton('Passes');

    expect(await screen.findByText('#100#')).toBeOnTheScreen();
  });
});
