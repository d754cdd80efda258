import { getTvSubscriptionState } from '../../domain/tv-subscription.js';
import { createNotification } from '../../notifications/create-notification.js';
import { iterateRecords, toRecord } from '../../runtime/documents.js';

function lapseSubscription(context, subscriptionId) {
  const { db, clock } = context;
  const reference = db.doc(`tvSubscriptions/${subscriptionId}`);

  return db.runTransaction(async (dbTransaction) => {
    // A renewal or another run may have changed the subscription since the query.
    const subscription = toRecord(await dbTransaction.get(reference));
    const state = getTvSubscriptionState(subscription, clock.now());
    if (state === subscription.state) return;

    const { userId, planId, planName, renewsAt } = subscription;
    dbTransaction.update(reference, { state });
    createNotification(context, dbTransaction, {
      userId,
      type: 'tv_subscription_lapsed',
      subjectId: subscriptionId,
      params: { planId, planName, renewsAt },
    });
  });
}

/** Marks each subscription whose `renewsAt` has passed as lapsed. It never charges a renewal. */
export const lapseTvSubscriptions = {
  schedule: 'every 15 minutes',

  async run(context) {
    const query = context.db
      .collection('tvSubscriptions')
      .where('state', '==', 'active')
      .where('renewsAt', '<=', context.clock.now())
      .orderBy('renewsAt');
    for await (const { id } of iterateRecords(query)) await lapseSubscription(context, id);
  },
};
