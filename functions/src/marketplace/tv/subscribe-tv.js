import { RequestError } from '../../domain/request-error.js';
import {
  getEarliestTvRenewal,
  getNextTvPeriod,
  getTvSubscriptionState,
  MAX_PREPAID_DAYS,
  removeTvPeriod,
} from '../../domain/tv-subscription.js';
import { toRecord } from '../../runtime/documents.js';
import { documentIdSchema } from '../../runtime/schemas.js';
import { createOfferingOrderRequest, OFFERING_QUOTE } from '../offering.js';

function getSubscriptionReference(db, userId, planId) {
  return db.doc(`tvSubscriptions/${userId}_${planId}`);
}

function assertRenewable(subscription, nowMs) {
  const retryAt = getEarliestTvRenewal(subscription);
  if (nowMs < retryAt) {
    const message = `renewsAt is more than ${MAX_PREPAID_DAYS} days away`;
    throw new RequestError('TV_RENEWAL_TOO_EARLY', message, { retryAt });
  }
}

export const subscribeTvKind = {
  operation: 'subscribeTv',
  inputFields: { planId: documentIdSchema },

  async createQuote({ db, clock }, { user, input: { planId } }) {
    const snapshots = await db.getAll(
      db.doc(`tvPlans/${planId}`),
      getSubscriptionReference(db, user.id, planId),
    );
    const [plan, subscription] = snapshots.map(toRecord);
    if (!plan?.isAvailable) {
      throw new RequestError('TV_PLAN_UNAVAILABLE', `plan ${planId} is not on sale`);
    }
    if (subscription) assertRenewable(subscription, clock.now());

    const { name: planName, offeringId, periodDays, imageUrl } = plan;
    return {
      ...OFFERING_QUOTE,
      amountXof: plan.priceXof,
      counterparty: planName[user.language],
      purchaseName: planName,
      details: { planId, planName, offeringId, periodDays, imageUrl },
    };
  },

  createGatewayRequest: createOfferingOrderRequest,

  async fulfill({ db, clock }, dbTransaction, { id: transactionId, userId, details }) {
    const { planId, planName, periodDays, imageUrl } = details;
    const reference = getSubscriptionReference(db, userId, planId);
    const subscription = toRecord(await dbTransaction.get(reference));
    const nowMs = clock.now();
    const period = getNextTvPeriod(subscription, periodDays, nowMs);
    const unexpiredPeriods = subscription?.periods.filter(({ endAt }) => endAt > nowMs) ?? [];

    dbTransaction.set(reference, {
      userId,
      planId,
      planName,
      imageUrl,
      state: 'active',
      renewsAt: period.endAt,
      periods: [...unexpiredPeriods, { transactionId, ...period }],
    });
    return { renewsAt: period.endAt };
  },

  async revoke({ db, clock }, dbTransaction, { id, userId, details }) {
    const reference = getSubscriptionReference(db, userId, details.planId);
    const subscription = toRecord(await dbTransaction.get(reference));
    const nowMs = clock.now();
    const changes = removeTvPeriod(subscription, id, nowMs);
    dbTransaction.update(reference, { ...changes, state: getTvSubscriptionState(changes, nowMs) });
  },
};
