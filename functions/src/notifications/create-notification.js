import { DAY_MS } from '../domain/time.js';

const RETENTION_MS = 90 * DAY_MS;

/**
 * Adds an inbox item through `writer`, a Firestore transaction or batch. There is one item for each
 * `type` and `subjectId`. `params` holds the values that the app's text for `type` needs.
 */
export function createNotification({ db, clock }, writer, { userId, type, subjectId, params }) {
  const createdAt = clock.now();
  writer.set(db.doc(`notifications/${type}_${subjectId}`), {
    userId,
    type,
    subjectId,
    params,
    isRead: false,
    createdAt,
    deleteAt: new Date(createdAt + RETENTION_MS),
  });
}
