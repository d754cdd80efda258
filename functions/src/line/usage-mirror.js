import { DAY_MS, HOUR_MS } from '../domain/time.js';
import { updateAtomically } from '../runtime/documents.js';
import { computeSha256 } from '../runtime/hashes.js';
import { addEventToDays, getEventKeys, getUsageType, selectDaysSince } from './usage-totals.js';

// The operator may publish a record after one that it rated later.
const CURSOR_OVERLAP_MS = HOUR_MS;
const RETENTION_MS = 45 * DAY_MS;
const BATCH_SIZE = 500;

/** Returns each of `events` that `days` does not count yet, once, with its `key`. */
function selectNewEvents(events, days) {
  const countedKeys = getEventKeys(days);
  const newEvents = new Map();
  for (const event of events) {
    const key = computeSha256(event.id).slice(0, 12);
    if (!countedKeys.has(key)) newEvents.set(key, { ...event, key });
  }
  return [...newEvents.values()];
}

function toUsageRecord(userId, { service, at, quantity, costXof, label, passId }) {
  const deleteAt = new Date(at + RETENTION_MS);
  const type = getUsageType(service);
  return { userId, type, service, at, quantity, costXof, label, passId, deleteAt };
}

async function storeUsageRecords({ db }, userId, events) {
  // Data sessions inside a pass are frequent and cost nothing, so they count in the totals only.
  const listedEvents = events.filter(({ service, costXof }) => service !== 'data' || costXof > 0);
  const commits = [];
  for (let offset = 0; offset < listedEvents.length; offset += BATCH_SIZE) {
    const batch = db.batch();
    for (const event of listedEvents.slice(offset, offset + BATCH_SIZE)) {
      batch.set(db.doc(`usage/${userId}_${event.key}`), toUsageRecord(userId, event));
    }
    commits.push(batch.commit());
  }
  await Promise.all(commits);
}

/**
 * Mirrors the usage of `user` since `periodStart`, and returns its daily totals. It reads one document
 * at any record count: the summary holds the totals and the key of each event that they count.
 * Records are written first and idempotently, so an interrupted call is completed by the next one.
 * The cursor follows the rating time, so a record that arrives days after its use is still fetched.
 */
export async function refreshUsageMirror(context, user, periodStart) {
  const { db, clock, gateways } = context;
  let days;
  await updateAtomically(db.doc(`usageSummaries/${user.id}`), async (summary) => {
    const cursor = Math.min(summary?.lastRatedAt ?? periodStart, clock.now());
    const events = await gateways.operator.fetchUsageEvents(user.msisdn, {
      usedSince: periodStart,
      ratedSince: cursor - CURSOR_OVERLAP_MS,
    });
    days = selectDaysSince(summary?.days ?? {}, periodStart);
    const newEvents = selectNewEvents(events, days);
    if (newEvents.length === 0) return null;

    await storeUsageRecords(context, user.id, newEvents);
    for (const event of newEvents) addEventToDays(days, event);
    const deleteAt = new Date(clock.now() + RETENTION_MS);
    return { userId: user.id, days, lastRatedAt: events.at(-1).ratedAt, deleteAt };
  });
  return days;
}
