import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  getLowestTicketPrice,
  getTierAvailability,
  isPastEvent,
} from '@tama/functions/domain/events';

test('an event is past from the instant it starts', () => {
  assert.deepEqual(
    [999, 1000].map((nowMs) => isPastEvent({ startsAt: 1000 }, nowMs)),
    [false, true],
  );
});

test('a tier is low from 20 seats and sold out at 0', () => {
  assert.deepEqual(
    [21, 20, 0].map((remaining) => getTierAvailability({ remaining })),
    ['available', 'low', 'sold_out'],
  );
});

test('the lowest price ignores sold-out tiers', () => {
  const tiers = [
    { priceXof: 5000, remaining: 0 },
    { priceXof: 20_000, remaining: 8 },
  ];

  assert.equal(getLowestTicketPrice({ tiers }), 20_000);
});

test('a sold-out event has no lowest price', () => {
  assert.equal(getLowestTicketPrice({ tiers: [{ priceXof: 5000, remaining: 0 }] }), null);
});
