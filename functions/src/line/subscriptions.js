import { DAY_MS, HOUR_MS } from '../domain/time.js';
import { createNotification } from '../notifications/create-notification.js';
import { toRecord } from '../runtime/documents.js';
import { processDueRecords, updateIfDue } from '../runtime/jobs.js';

const MAX_LISTED_COUNT = 20;
const EXPIRED_FIELDS = { state: 'expired', nextCheckAt: null };

/** Returns the Subscriptions of `userId` that are active now, the first to expire first. */
export async function listActiveSubscriptions({ db, clock }, userId) {
  const { docs } = await db
    .collection('subscriptions')
    .where('userId', '==', userId)
    .where('endAt', '>', clock.now())
    .orderBy('endAt')
    .limit(MAX_LISTED_COUNT)
    .get();
  return docs.map(toRecord);
}

/** Stores the Subscription that `transaction` bought for `userId`. */
export function createSubscription({ db }, dbTransaction, { transaction, userId, startAt }) {
  const { pass } = transaction.details;
  const validityMs = pass.validityHours * HOUR_MS;
  const endAt = startAt + validityMs;
  dbTransaction.create(db.doc(`subscriptions/${transaction.id}`), {
    userId,
    passId: pass.id,
    name: pass.name,
    category: pass.category,
    paidWith: transaction.fundingSource,
    isGift: userId !== transaction.userId,
    startAt,
    endAt,
    state: 'active',
    // The first check sends the reminder, and the second, at endAt, expires the Subscription.
    nextCheckAt: endAt - Math.min(DAY_MS, validityMs / 4),
  });
}

/** Ends the Subscription `subscriptionId` now, if it exists. */
export async function endSubscription({ db, clock }, dbTransaction, subscriptionId) {
  const snapshot = await dbTransaction.get(db.doc(`subscriptions/${subscriptionId}`));
  if (!snapshot.exists) return;
  const endAt = Math.min(snapshot.get('endAt'), clock.now());
  dbTransaction.update(snapshot.ref, { ...EXPIRED_FIELDS, endAt });
}

async function isRenewed(context, { userId, passId, endAt }) {
  const subscriptions = await listActiveSubscriptions(context, userId);
  return subscriptions.some((other) => other.passId === passId && other.endAt > endAt);
}

async function checkSubscription(context, subscription) {
  const { id, userId, passId, name, endAt } = subscription;
  const path = `subscriptions/${id}`;
  if (context.clock.now() >= endAt) {
    await context.db.doc(path).update(EXPIRED_FIELDS);
    return;
  }

  const needsReminder = !(await isRenewed(context, subscription));
  const params = { passId, name, endAt };
  const reminder = { userId, type: 'pass_expiring', subjectId: id, params };
  await updateIfDue(context, { path, dueField: 'nextCheckAt' }, (dbTransaction, reference) => {
    dbTransaction.update(reference, { nextCheckAt: endAt });
    if (needsReminder) createNotification(context, dbTransaction, reminder);
  });
}

/** Reminds each owner once that a pass is about to expire, then expires it at `endAt`. */
export const checkSubscriptions = {
  schedule: 'every 1 minutes',

  run(context) {
    const query = context.db.collection('subscriptions');
    return processDueRecords(context, { query, dueField: 'nextCheckAt' }, checkSubscription);
  },
};
