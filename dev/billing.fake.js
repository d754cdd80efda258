import { RequestError } from '@tama/functions/domain/request-error';
import { getNextTvPeriod, getTvSubscriptionState } from '@tama/functions/domain/tv-subscription';
import { createStore } from 'zustand/vanilla';

import { TV_PLANS_QUERY } from '../src/api/queries/content';

export const FAKE_BILLING_MODES = ['approve', 'decline', 'hang'];

/**
 * Returns `createBilling`, for a Billing that sells the real plans and moves no money, and
 * `setMode`, which selects the outcome of its next purchases. Its subscriptions are in memory only.
 */
export function createFakeBilling() {
  const modeStore = createStore(() => ({ mode: 'approve' }));
  const subscriptionsById = new Map();

  function createBilling({ api, clock, durations, sessionStore }) {
    const listPlans = () => api.fetchQuery(TV_PLANS_QUERY);

    async function restoreSubscriptions() {
      return [...subscriptionsById.values()]
        .filter(({ userId }) => userId === sessionStore.getState().userId)
        .sort((a, b) => b.renewsAt - a.renewsAt);
    }

    function extendSubscription({ id: planId, name: planName, imageUrl, periodDays }) {
      const { userId } = sessionStore.getState();
      const id = `${userId}_${planId}`;
      const previous = subscriptionsById.get(id) ?? null;
      const period = getNextTvPeriod(previous, periodDays, clock.now());
      const unexpiredPeriods = previous?.periods.filter(({ endAt }) => endAt > clock.now()) ?? [];
      const paidTime = { renewsAt: period.endAt, periods: [...unexpiredPeriods, period] };
      subscriptionsById.set(id, { id, userId, planId, planName, imageUrl, ...paidTime });
    }

    return {
      listPlans,
      restore: restoreSubscriptions,

      async purchase(planId) {
        const plan = (await listPlans()).find(({ id }) => id === planId);
        if (!plan) throw new RequestError('TV_PLAN_UNAVAILABLE', `plan ${planId} is not on sale`);
        const { mode } = modeStore.getState();
        if (mode === 'decline') return 'failed';
        if (mode === 'hang') {
          await new Promise((resolve) => setTimeout(resolve, durations.paymentTimeoutMs));
          return 'pending';
        }
        extendSubscription(plan);
        return 'succeeded';
      },

      async activeSubscriptions() {
        return (await restoreSubscriptions()).filter(
          (subscription) => getTvSubscriptionState(subscription, clock.now()) === 'active',
        );
      },
    };
  }

  return { createBilling, modeStore, setMode: (mode) => modeStore.setState({ mode }) };
}
