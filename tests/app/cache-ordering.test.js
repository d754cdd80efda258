import { NavigationContext } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';

import { createFakeDevice } from '../../dev/fakes/device';
import { getHistoryQuery, getTransactionQuery } from '../../src/api/queries/account';
import { getMoneyRequestQuery } from '../../src/api/queries/money-requests';
import { getOrderQuery } from '../../src/api/queries/shop';
import { useQuery } from '../../src/hooks/use-query';
import { RuntimeContext } from '../../src/hooks/use-runtime';
import { createCacheStore } from '../../src/stores/cache-store';
import { createStatusStore } from '../../src/stores/status-store';

const clock = { now: Date.now };

function createCache() {
  return createCacheStore({ files: createFakeDevice().device.files, clock });
}

/** Returns the cached data of `descriptor` after `first` and then `second` have arrived. */
function storeInOrder(descriptor, first, second) {
  const cache = createCache();
  cache.setData(descriptor, first);
  cache.setData(descriptor, second);
  return cache.getData(descriptor);
}

/** Renders a query with two reads in flight. `resolveRead(index, data)` answers one of them. */
function renderOverlappingReads() {
  const resolvers = [];
  const api = { fetchQuery: () => new Promise((resolve) => resolvers.push(resolve)) };
  const runtime = { api, cache: createCache(), clock, statusStore: createStatusStore() };
  const navigation = { isFocused: () => true, addListener: () => () => {} };
  const renderProviders = ({ children }) => (
    <RuntimeContext value={runtime}>
      <NavigationContext value={navigation}>{children}</NavigationContext>
    </RuntimeContext>
  );
  const { result } = renderHook(() => useQuery({ key: 'line' }), { wrapper: renderProviders });
  result.current.refresh();
  return { result, resolveRead: (index, data) => act(async () => resolvers[index](data)) };
}

test.each([
  ['succeeded', 'pending', 'succeeded'],
  ['failed', 'pending', 'failed'],
  ['reversed', 'succeeded', 'reversed'],
  ['succeeded', 'reversed', 'reversed'],
])('a %s Transaction followed by a %s copy is %s', (firstState, secondState, expectedState) => {
  const descriptor = getTransactionQuery('id-1');

  const transaction = storeInOrder(descriptor, { state: firstState }, { state: secondState });

  expect(transaction.state).toBe(expectedState);
});

test('a late history page does not return a settled row to pending', () => {
  const history = storeInOrder(
    getHistoryQuery('user-1'),
    [{ id: 'id-1', state: 'succeeded' }],
    [
      { id: 'id-2', state: 'pending' },
      { id: 'id-1', state: 'pending' },
    ],
  );

  expect(history.map(({ state }) => state)).toEqual(['pending', 'succeeded']);
});

test.each([
  ['declined', 'declined'],
  ['cancelled', 'cancelled'],
  ['paying', 'open'],
])('a %s money request followed by an open copy is %s', (state, expectedState) => {
  const moneyRequest = storeInOrder(getMoneyRequestQuery('id-1'), { state }, { state: 'open' });

  expect(moneyRequest.state).toBe(expectedState);
});

test('a cancelled order followed by a paid copy is cancelled', () => {
  const paidOrder = { state: 'paid', timeline: [{ state: 'placed' }, { state: 'paid' }] };
  const timeline = [...paidOrder.timeline, { state: 'cancelled' }];

  const order = storeInOrder(getOrderQuery('id-1'), { state: 'cancelled', timeline }, paidOrder);

  expect(order.state).toBe('cancelled');
});

test('a slow read does not replace a read that started after it', async () => {
  const { result, resolveRead } = renderOverlappingReads();

  await resolveRead(1, { airtimeXof: 500 });
  await resolveRead(0, { airtimeXof: 1000 });

  expect(result.current.data).toEqual({ airtimeXof: 500 });
});

test('a read replaces one that started before it', async () => {
  const { result, resolveRead } = renderOverlappingReads();

  await resolveRead(0, { airtimeXof: 1000 });
  await resolveRead(1, { airtimeXof: 500 });

  expect(result.current.data).toEqual({ airtimeXof: 500 });
});
