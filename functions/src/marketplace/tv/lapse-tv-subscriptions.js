import { createNotification } from '../../notifications/create-notification.js';
import { processDueRecords, updateIfDue } from '../../runtime/jobs.js';

function lapseSubscription(context, { id }) {
  const target = { path: `tvSubscriptions/${id}`, dueField: 'renewsAt' };
  return updateIfDue(context, target, (dbTransaction, reference, subscription) => {
    const { state, userId, planId, planName, renewsAt } = subscription;
    if (state !== 'active') return;
    dbTransaction.update(reference, { state: 'lapsed' });
    createNotification(context, dbTransaction, {
      userId,
      type: 'tv_subscription_lapsed',
      subjectId: id,
      params: { planId, planName, renewsAt },
    });
  });
}

/** Marks each subscription whose `renewsAt` has passed as lapsed. It never charges a renewal. */
export const lapseTvSubscriptions = {
  schedule: 'every 15 minutes',

  run(context) {
    const query = context.db.collection('tvSubscriptions').where('state', '==', 'active');
    return processDueRecords(context, { query, dueField: 'renewsAt' }, lapseSubscription);
  },
};
