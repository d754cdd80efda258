import { t } from '@lingui/core/macro';
import { RequestError } from '@tama/functions/domain/request-error';
import { getTvSubscriptionState } from '@tama/functions/domain/tv-subscription';

import { localizeText } from '../utils/format-values';
import { formatDayCount } from '../utils/tv-labels';
import { getTvSubscriptionsQuery, TV_PLANS_QUERY } from './queries/content';

function createSubscriptionIntent({ id, name, priceXof, periodDays }) {
  return {
    callable: 'subscribeTv',
    payload: { planId: id },
    kind: 'purchase',
    amountXof: priceXof,
    review: {
      title: t`Confirm the subscription`,
      name: localizeText(name),
      subtitle: t`No automatic renewal`,
      rows: [{ label: t`Duration`, value: formatDayCount(periodDays) }],
    },
  };
}

/**
 * Creates the Billing that pays from the wallet. Every implementation of Billing has these methods:
 * - `listPlans()`: the plans on sale, in display order.
 * - `purchase(planId)`: subscribes or renews. Resolves to 'succeeded', 'failed' or 'pending', or to
 *   null if the user left the payment. Rejects with TV_PLAN_UNAVAILABLE for an unknown `planId`.
 * - `restore()`: the account's subscriptions, active and lapsed, with the latest `renewsAt` first.
 * - `activeSubscriptions()`: those of `restore()` that have paid time left.
 */
export function createWalletBilling({ api, cache, clock, payments, sessionStore }) {
  const listPlans = () => api.fetchQuery(TV_PLANS_QUERY);

  // The cached plan has the price that the user saw, and the server checks it again.
  async function findPlan(planId) {
    const hasPlanId = ({ id }) => id === planId;
    return cache.getData(TV_PLANS_QUERY)?.find(hasPlanId) ?? (await listPlans()).find(hasPlanId);
  }

  async function restoreSubscriptions() {
    const { userId } = sessionStore.getState();
    const subscriptions = await api.fetchQuery(getTvSubscriptionsQuery(userId));
    return subscriptions.sort((a, b) => b.renewsAt - a.renewsAt);
  }

  return {
    listPlans,
    restore: restoreSubscriptions,

    async purchase(planId) {
      const plan = await findPlan(planId);
      if (!plan) throw new RequestError('TV_PLAN_UNAVAILABLE', `plan ${planId} is not on sale`);
      const transaction = await payments.requestPayment(createSubscriptionIntent(plan));
      return transaction?.state ?? null;
    },

    async activeSubscriptions() {
      return (await restoreSubscriptions()).filter(
        (subscription) => getTvSubscriptionState(subscription, clock.now()) === 'active',
      );
    },
  };
}
