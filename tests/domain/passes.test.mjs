import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getCoveringTopUpAmount } from '@tama/functions/domain/line-amounts';
import {
  getDiscountPercent,
  getPassPrice,
  isSubscriptionActive,
} from '@tama/functions/domain/passes';

const PASS = { priceXof: 5000, promoPriceXof: 4000, promoStartAt: 1000, promoEndAt: 2000 };

for (const [nowMs, expectedPriceXof] of [
  [999, 5000],
  [1000, 4000],
  [1999, 4000],
  [2000, 5000],
]) {
  test(`a pass promoted in [1000, 2000) costs ${expectedPriceXof} at ${nowMs}`, () => {
    assert.equal(getPassPrice(PASS, nowMs), expectedPriceXof);
  });
}

test('a pass without a promotion has its regular price', () => {
  const pass = { priceXof: 500, promoPriceXof: null, promoStartAt: null, promoEndAt: null };

  assert.equal(getPassPrice(pass, 0), 500);
});

test('the discount is rounded down', () => {
  assert.equal(getDiscountPercent({ priceXof: 3000, promoPriceXof: 1000 }), 66);
});

test('a Subscription is active until the instant before endAt', () => {
  assert.equal(isSubscriptionActive({ state: 'active', endAt: 2000 }, 1999), true);
});

test('a Subscription is inactive at endAt, before its state is updated', () => {
  assert.equal(isSubscriptionActive({ state: 'active', endAt: 2000 }, 2000), false);
});

test('the covering top-up is the missing amount', () => {
  assert.equal(getCoveringTopUpAmount(350), 350);
});

test('the covering top-up is at least the minimum', () => {
  assert.equal(getCoveringTopUpAmount(40), 100);
});
