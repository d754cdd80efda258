import { DAY_MS } from '@tama/functions/domain/time';

import { createFakeBilling } from '../../dev/billing.fake';
import { createWalletBilling } from '../../src/api/billing';
import { runAction } from '../support/app';
import { launchShopper } from '../support/content-steps';
import { enterPin, pressButton } from '../support/user-steps';

/** Starts the app with `createBilling`, and returns the Billing that it made and the app's clock. */
async function launchBilling(createBilling, durations) {
  let captured;
  function captureBilling(runtime) {
    captured = { billing: createBilling(runtime), clock: runtime.clock };
    return captured.billing;
  }
  const { user } = await launchShopper({
    durations,
    extraServices: { createBilling: captureBilling },
  });
  return { ...captured, user };
}

async function startWalletBilling() {
  const { billing, clock, user } = await launchBilling(createWalletBilling);
  return {
    billing,
    clock,
    setMode: (mode) => runAction('setGatewayMode', { gateway: 'operator', mode }),
    async purchasePlan(planId) {
      const [outcome] = await Promise.all([billing.purchase(planId), enterPin(user.pin)]);
      await pressButton(/^(Done|Back to home)$/);
      return outcome;
    },
  };
}

async function startFakeBilling() {
  const { createBilling, setMode } = createFakeBilling();
  const { billing, clock } = await launchBilling(createBilling, { paymentTimeoutMs: 50 });
  return { billing, clock, setMode, purchasePlan: billing.purchase };
}

describe.each([
  ['wallet', startWalletBilling],
  ['fake', startFakeBilling],
])('the %s Billing', (name, startBilling) => {
  test('lists the plans in display order', async () => {
    const { billing } = await startBilling();

    const [firstPlan] = await billing.listPlans();

    expect(firstPlan).toMatchObject({ id: 'tv-essential', priceXof: 3000, periodDays: 30 });
  });

  test('activates an approved purchase', async () => {
    const { billing, purchasePlan } = await startBilling();

    expect(await purchasePlan('tv-sport')).toBe('succeeded');
    expect(await billing.activeSubscriptions()).toMatchObject([{ planId: 'tv-sport' }]);
  });

  test.each([
    ['decline', 'failed'],
    ['hang', 'pending'],
  ])('activates nothing in mode %s, and reports %s', async (mode, expectedOutcome) => {
    const { billing, purchasePlan, setMode } = await startBilling();
    await setMode(mode);

    expect(await purchasePlan('tv-sport')).toBe(expectedOutcome);
    expect(await billing.restore()).toEqual([]);
  });

  test('extends an early renewal from renewsAt', async () => {
    const { billing, purchasePlan } = await startBilling();
    await purchasePlan('tv-sport');
    const [first] = await billing.restore();

    await purchasePlan('tv-sport');

    const [renewed] = await billing.restore();
    expect(renewed.renewsAt - first.renewsAt).toBe(7 * DAY_MS);
  });

  test('restores a lapsed subscription without listing it as active', async () => {
    const { billing, clock, purchasePlan } = await startBilling();
    await purchasePlan('tv-sport');

    jest.spyOn(clock, 'now').mockReturnValue(clock.now() + 8 * DAY_MS);

    expect(await billing.restore()).toMatchObject([{ planId: 'tv-sport' }]);
    expect(await billing.activeSubscriptions()).toEqual([]);
  });

  test('refuses an unknown plan', async () => {
    const { billing } = await startBilling();

    await expect(billing.purchase('unknown')).rejects.toMatchObject({
      reason: 'TV_PLAN_UNAVAILABLE',
    });
  });
});
