import {
  collection,
  doc,
  documentId,
  limit,
  orderBy,
  query,
  startAfter,
  where,
} from 'firebase/firestore';

function createOrderConstraints({ orderBy: [field, direction], after }) {
  // The id breaks ties, so that a page boundary between equal values skips no document.
  const constraints = [orderBy(field, direction), orderBy(documentId(), direction)];
  return after ? [...constraints, startAfter(after[field], after.id)] : constraints;
}

/**
 * Converts a descriptor into a Firestore reference or query. A descriptor is `{ key, path }` or
 * `{ key, collection, where?: [[field, operator, value]], orderBy?: [field, direction], limit }`.
 * `after`, a record of the previous page, selects the next page.
 */
export function toFirestoreTarget(db, descriptor) {
  if (descriptor.path) return doc(db, descriptor.path);
  return query(
    collection(db, descriptor.collection),
    ...(descriptor.where ?? []).map((condition) => where(...condition)),
    ...(descriptor.orderBy ? createOrderConstraints(descriptor) : []),
    limit(descriptor.limit),
  );
}

function toRecord(snapshot) {
  return snapshot.exists() ? { id: snapshot.id, ...snapshot.data() } : null;
}

/** Returns the records of a query snapshot, or the record or null of a document snapshot. */
export function readSnapshot(snapshot) {
  return snapshot.docs ? snapshot.docs.map(toRecord) : toRecord(snapshot);
}
