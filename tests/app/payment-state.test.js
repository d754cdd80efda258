import { i18n } from '@lingui/core';
import { NavigationContext } from '@react-navigation/native';
import { act, render, renderHook, screen } from '@testing-library/react-native';
import { RequestError } from '@tama/functions/domain/request-error';

import '../../src/locales';

import { createFakeDevice } from '../../dev/fakes/device';
import { getHistoryQuery } from '../../src/api/queries/account';
import { DURATIONS } from '../../src/constants/durations';
import { RuntimeContext } from '../../src/hooks/use-runtime';
import OutcomeNotice from '../../src/screens/payment/outcome-notice';
import { usePaymentSubmission } from '../../src/screens/payment/use-payment-submission';
import { createCacheStore } from '../../src/stores/cache-store';
import { createPaymentActions } from '../../src/stores/payment-actions';
import { createSessionStore, SIGNED_OUT_STATE } from '../../src/stores/session-store';
import { createStatusStore, SIGNED_OUT_STATUS } from '../../src/stores/status-store';

const TRANSACTION = { id: 'transaction-1', userId: 'user-1', state: 'succeeded', createdAt: 1 };
const INTENT = {
  callable: 'transfer',
  payload: {},
  amountXof: 2000,
  feeXof: 20,
  requestId: 'id-1',
};

/** Creates the stores of a signed-in user. `callWithPin(runtime)` stands in for the server. */
function createPaymentRuntime(callWithPin = async () => ({ transaction: TRANSACTION })) {
  const { device } = createFakeDevice();
  const clock = { now: Date.now };
  const runtime = {
    cache: createCacheStore({ files: device.files, clock }),
    clock,
    device,
    durations: DURATIONS,
    session: { callWithPin: () => callWithPin(runtime) },
    sessionStore: createSessionStore(device.files),
    statusStore: createStatusStore(),
  };
  runtime.sessionStore.setState({ stage: 'ready', userId: 'user-1' });
  return { ...runtime, payments: createPaymentActions(runtime) };
}

function endSession({ sessionStore, statusStore }) {
  sessionStore.setState(SIGNED_OUT_STATE);
  statusStore.setState(SIGNED_OUT_STATUS);
}

afterEach(() => jest.restoreAllMocks());

test('a payment does not become the whole of a history that was never read', async () => {
  const { cache, payments } = createPaymentRuntime();

  await payments.submitPayment(INTENT, {});

  expect(cache.getData(getHistoryQuery('user-1'))).toBeUndefined();
});

test('a payment succeeds on a full disk', async () => {
  const { device, payments } = createPaymentRuntime();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  device.files.writeText = () => {
    throw new Error('ENOSPC');
  };

  expect(await payments.submitPayment(INTENT, {})).toEqual(TRANSACTION);
});

test('a retry refused after the session ended leaves no intent on the phone', async () => {
  const { payments } = createPaymentRuntime(async (runtime) => {
    endSession(runtime);
    throw new RequestError('UNAUTHENTICATED', 'the session is revoked');
  });
  payments.dismissIntent(INTENT);

  await expect(payments.submitPayment(INTENT, {})).rejects.toThrow('the session is revoked');

  expect(payments.listIntents()).toEqual([]);
});

test('a reply that arrives after the session ended opens no receipt', async () => {
  const runtime = createPaymentRuntime(async (stores) => {
    endSession(stores);
    return { transaction: { ...TRANSACTION, details: {} } };
  });
  const navigation = { getState: () => ({ routes: [] }), dispatch: jest.fn() };
  const renderProviders = ({ children }) => (
    <RuntimeContext value={runtime}>
      <NavigationContext value={navigation}>{children}</NavigationContext>
    </RuntimeContext>
  );
  runtime.payments.requestPayment(INTENT);
  const { intent } = runtime.statusStore.getState().paymentPrompt;
  const { result } = renderHook(() => usePaymentSubmission(intent), { wrapper: renderProviders });

  await act(() => result.current.submit({ pin: '2580' }));

  expect(navigation.dispatch).not.toHaveBeenCalled();
});

test.each([
  [
    { reversalCause: 'not_delivered', refundState: 'pending' },
    '5,000 F was refunded to you. Your purchase could not be delivered.',
  ],
  [{ fundingSource: 'card', refundState: 'pending' }, '5,000 F is being refunded to you.'],
  [{ fundingSource: 'card', refundState: 'failed' }, 'Contact support to get your 5,000 F back.'],
  [{ direction: 'in', counterparty: 'Koffi Yao' }, '5,000 F went back to Koffi Yao.'],
])('the receipt of a reversal with %j says "%s"', (fields, expectedText) => {
  i18n.activate('en');
  const reversal = {
    state: 'reversed',
    direction: 'out',
    fundingSource: 'wallet',
    amountXof: 5000,
  };

  render(<OutcomeNotice transaction={{ ...reversal, ...fields }} />);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['pending', /5,000\sF is being refunded to you\.$/],
  ['succeeded', /5,000\sF was refunded to you\.$/],
])('a failed top-up that the bank charged late shows its %s refund', (refundState, pattern) => {
  i18n.activate('en');
  const topUp = {
    state: 'failed',
    failureReason: 'CHECKOUT_EXPIRED',
    direction: 'in',
    fundingSource: 'bank',
    amountXof: 5000,
  };

  render(<OutcomeNotice transaction={{ ...topUp, refundState }} />);

  expect(screen.getByText(pattern)).toBeOnTheScreen();
});
