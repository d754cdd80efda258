import { EventEmitter } from 'node:events';

import { NavigationContext } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';

import { createFakeDevice } from '../../dev/fakes/device';
import { getMatchesQuery } from '../../src/api/queries/content';
import { DURATIONS } from '../../src/constants/durations';
import { RuntimeContext } from '../../src/hooks/use-runtime';
import { useMatches } from '../../src/screens/marketplace/scores/use-matches';
import { createCacheStore } from '../../src/stores/cache-store';
import { createStatusStore } from '../../src/stores/status-store';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderMatches() {
  const stopListening = jest.fn();
  const api = { fetchQuery: jest.fn(async () => []), watchQuery: () => stopListening };
  const clock = { now: Date.now };
  const cache = createCacheStore({ files: createFakeDevice().device.files, clock });
  const statusStore = createStatusStore();
  const runtime = { api, cache, clock, durations: DURATIONS, statusStore };

  const events = new EventEmitter();
  const navigation = {
    isFocused: () => true,
    addListener(type, listener) {
      events.on(type, listener);
      return () => events.off(type, listener);
    },
  };
  renderHook(() => useMatches(getMatchesQuery('live')), {
    wrapper: ({ children }) => (
      <RuntimeContext value={runtime}>
        <NavigationContext value={navigation}>{children}</NavigationContext>
      </RuntimeContext>
    ),
  });

  const leaveScreen = () => events.emit('blur');
  return { api, leaveScreen, statusStore, stopListening };
}

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

test('an active screen reads the scores every 30 seconds', async () => {
  const { api } = renderMatches();

  await advanceTime(89_000);

  expect(api.fetchQuery).toHaveBeenCalledTimes(2);
});

test('leaving the screen stops the listener and the reads', async () => {
  const { api, leaveScreen, stopListening } = renderMatches();

  leaveScreen();
  await advanceTime(60_000);

  expect(stopListening).toHaveBeenCalledTimes(1);
  expect(api.fetchQuery).not.toHaveBeenCalled();
});

test('sending the app to the background stops the listener and the reads', async () => {
  const { api, statusStore, stopListening } = renderMatches();

  act(() => statusStore.setState({ isForeground: false }));
  await advanceTime(60_000);

  expect(stopListening).toHaveBeenCalledTimes(1);
  expect(api.fetchQuery).not.toHaveBeenCalled();
});
