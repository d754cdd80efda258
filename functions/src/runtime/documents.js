import { GrpcStatus } from 'firebase-admin/firestore';

import { RequestError } from '../domain/request-error.js';

const MAX_UPDATE_ATTEMPTS = 10;
const WRITE_CONFLICT_CODES = [GrpcStatus.FAILED_PRECONDITION, GrpcStatus.ALREADY_EXISTS];

/** Returns the data of `snapshot` with its `id`, or null if the document does not exist. */
export function toRecord(snapshot) {
  return snapshot.exists ? { id: snapshot.id, ...snapshot.data() } : null;
}

/** Reads the document at `path`. Returns null if it does not exist. */
export async function getRecord(db, path) {
  return toRecord(await db.doc(path).get());
}

/**
 * Yields each document of `query` as a record, reading `pageSize` documents at a time.
 * With `dbTransaction`, every page is read inside that Firestore transaction.
 */
export async function* iterateRecords(query, pageSize = 200, dbTransaction = null) {
  const readPage = (pageQuery) => (dbTransaction ? dbTransaction.get(pageQuery) : pageQuery.get());
  let page = await readPage(query.limit(pageSize));
  yield* page.docs.map(toRecord);
  while (page.size === pageSize) {
    page = await readPage(query.startAfter(page.docs.at(-1)).limit(pageSize));
    yield* page.docs.map(toRecord);
  }
}

/**
 * Applies `computeChanges(data)` to one document with compare-and-swap, and returns the changes.
 * `data` is undefined for a missing document. Concurrent callers are serialized without a lock.
 * If `computeChanges` returns null, nothing is written.
 */
export async function updateAtomically(reference, computeChanges) {
  for (let attempt = 0; attempt < MAX_UPDATE_ATTEMPTS; attempt += 1) {
    const snapshot = await reference.get();
    const changes = await computeChanges(snapshot.data());
    if (changes === null) return null;
    try {
      await (snapshot.exists
        ? reference.update(changes, { lastUpdateTime: snapshot.updateTime })
        : reference.create(changes));
      return changes;
    } catch (error) {
      if (!WRITE_CONFLICT_CODES.includes(error.code)) throw error;
    }
  }
  throw new RequestError('BUSY', `${reference.parent.id} document changed on every attempt`);
}
