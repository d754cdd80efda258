import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  getNextTvPeriod,
  getTvSubscriptionState,
  removeTvPeriod,
} from '@tama/functions/domain/tv-subscription';

const SUBSCRIPTION = {
  renewsAt: 60,
  periods: [
    { transactionId: 'first', startAt: 0, endAt: 30 },
    { transactionId: 'second', startAt: 30, endAt: 60 },
  ],
};

test('a subscription is active until just before renewsAt', () => {
  assert.equal(getTvSubscriptionState(SUBSCRIPTION, 59), 'active');
});

test('a subscription is lapsed at renewsAt', () => {
  assert.equal(getTvSubscriptionState(SUBSCRIPTION, 60), 'lapsed');
});

test('a first period starts at nowMs', () => {
  assert.deepEqual(getNextTvPeriod(null, 1, 10), { startAt: 10, endAt: 86_400_010 });
});

test('removing the current period moves the next one to nowMs', () => {
  assert.deepEqual(removeTvPeriod(SUBSCRIPTION, 'first', 10), {
    renewsAt: 40,
    periods: [{ transactionId: 'second', startAt: 10, endAt: 40 }],
  });
});

test('removing a future period leaves the current one unchanged', () => {
  assert.deepEqual(removeTvPeriod(SUBSCRIPTION, 'second', 10), {
    renewsAt: 30,
    periods: [{ transactionId: 'first', startAt: 0, endAt: 30 }],
  });
});

test('removing an expired period takes no time from a later one', () => {
  assert.equal(removeTvPeriod(SUBSCRIPTION, 'first', 45).renewsAt, 60);
});
