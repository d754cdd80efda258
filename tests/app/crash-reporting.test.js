import * as Sentry from '@sentry/react-native';
import { screen, waitFor } from '@testing-library/react-native';

import { createCrashReporter } from '../../src/crash-reporter';
import { signOut } from '../support/account-steps';
import { createUser, getWalletBalance, launchApp } from '../support/app';
import { pressButton, sendMoney } from '../support/user-steps';

let envelopes;
let crashReporter;

function createCapturingTransport() {
  return { send: async (envelope) => envelopes.push(envelope), flush: async () => true };
}

function waitForEvent() {
  return waitFor(() => {
    const items = envelopes.flatMap(([, envelopeItems]) => envelopeItems);
    const [, event] = items.find(([{ type }]) => type === 'event');
    return event;
  });
}

/** Sends money on a phone whose haptics throw `error`, which makes the receipt's render fail. */
async function crashDuringPayment({ user, recipient, error = new Error('haptics failed') }) {
  const { phone } = await launchApp({ user, extraServices: { crashReporter } });
  phone.hapticSignals.push = () => {
    throw error;
  };
  await sendMoney(recipient ?? (await createUser()), '2000', user.pin);
  await screen.findByText('Tama ran into a problem');
}

beforeAll(() => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  // With __DEV__, the SDK would ask Metro to symbolicate each event.
  const developmentFlag = jest.replaceProperty(globalThis, '__DEV__', false);
  crashReporter = createCrashReporter({
    dsn: 'https://key@127.0.0.1/1',
    environment: 'test',
    transport: createCapturingTransport,
  });
  developmentFlag.restore();
});

beforeEach(() => {
  envelopes = [];
});

afterAll(() => Sentry.close());

test('a crash during a payment reports no phone number, PIN or code', async () => {
  const user = await createUser({ walletXof: 5000 });
  const recipient = await createUser();
  const message = `transfer ${recipient.msisdn} with pin=${user.pin} and code 493817 failed`;
  const error = new Error(message, { cause: new Error(`sender is ${user.msisdn}`) });
  Sentry.addBreadcrumb({ category: 'console', message });

  await crashDuringPayment({ user, recipient, error });

  const event = await waitForEvent();
  expect(event.exception.values.map(({ value }) => value)).toEqual([
    'transfer [redacted] with [redacted] and code [redacted] failed',
    'sender is [redacted]',
  ]);
  expect(event.breadcrumbs).toBeUndefined();
  const sentText = JSON.stringify(envelopes);
  expect(sentText).not.toContain(user.msisdn.slice(4));
  expect(sentText).not.toContain(recipient.msisdn.slice(4));
  // Line numbers and timestamps are JSON numbers, and can equal a PIN by chance.
  const sentStrings = sentText.match(/"(?:[^"\\]|\\.)*"/g).join();
  expect(sentStrings).not.toMatch(new RegExp(`[ ="](${user.pin}|493817)[ "]`));
});

test('a report identifies the user by id only', async () => {
  const user = await createUser({ walletXof: 5000 });

  await crashDuringPayment({ user });

  expect((await waitForEvent()).user).toEqual({ id: user.id });
});

test('a report after a sign-out has no user', async () => {
  await launchApp({ user: await createUser(), extraServices: { crashReporter } });
  await pressButton('Profile');
  await signOut();

  Sentry.captureException(new Error('after sign-out'));

  expect((await waitForEvent()).user).toBeUndefined();
});

test.each([
  ['07 00 00 00 01', '[redacted] [redacted] [redacted] [redacted] [redacted]'],
  ['{"pin":"1357"}', '[redacted]'],
  ['e-card 9F3A-77BC-ABCD-0E12', 'e-card [redacted]'],
  ['e-card ABCD-EFAB-CDEF-ABCD', 'e-card [redacted]'],
])('the message %s is redacted', async (message, expectedMessage) => {
  Sentry.captureMessage(message);

  expect((await waitForEvent()).message).toBe(expectedMessage);
});

test('a thrown object is reported without its values', async () => {
  Sentry.captureException({ recipientMsisdn: '+2250700000002' });

  expect(JSON.stringify(await waitForEvent())).not.toContain('0700000002');
});

test('the native SDKs, which bypass beforeSend, get no crash handler and no breadcrumbs', () => {
  expect(Sentry.getClient().getOptions()).toMatchObject({
    enableNativeCrashHandling: false,
    maxBreadcrumbs: 0,
  });
});

test('the recovery screen reopens Home, with the payment made once', async () => {
  const user = await createUser({ name: 'Aminata Koné', walletXof: 5000 });
  await crashDuringPayment({ user });

  await pressButton('Reopen Tama');

  expect(await screen.findByText('Hello Aminata')).toBeOnTheScreen();
  expect(await getWalletBalance(user)).toBe(2980);
});

test('a repeated render error offers a sign-out', async () => {
  const user = await createUser({ walletXof: 5000 });
  await crashDuringPayment({ user });
  await pressButton('Reopen Tama');
  await sendMoney(await createUser(), '1000', user.pin);

  await pressButton('Sign out and start again');

  expect(await screen.findByLabelText('Your mobile number')).toBeOnTheScreen();
});
