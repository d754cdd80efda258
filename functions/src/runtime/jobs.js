import { iterateRecords, toRecord } from './documents.js';

// Concurrent workers keep one unresponsive gateway from delaying the other records.
const WORKER_COUNT = 10;

/**
 * Runs `processRecord(context, record)` for each record of `query` whose instant in `dueField` has
 * passed, the longest due first. An error is logged and does not stop the other records.
 */
export async function processDueRecords(context, { query, dueField }, processRecord) {
  const dueQuery = query.where(dueField, '<=', context.clock.now()).orderBy(dueField);
  const dueRecords = iterateRecords(dueQuery);

  async function runWorker() {
    for await (const record of dueRecords) {
      try {
        await processRecord(context, record);
      } catch (error) {
        context.logger.error(`${processRecord.name} did not complete for ${record.id}`, error);
      }
    }
  }
  await Promise.all(Array.from({ length: WORKER_COUNT }, runWorker));
}

/**
 * Reads the document at `path` again in a Firestore transaction and, if its `dueField` is still due,
 * resolves to `update(dbTransaction, reference, record)`. Otherwise it resolves to null: a payment
 * or a concurrent run has changed the document since the job's query.
 */
export function updateIfDue({ db, clock }, { path, dueField }, update) {
  return db.runTransaction(async (dbTransaction) => {
    const snapshot = await dbTransaction.get(db.doc(path));
    const isDue = (snapshot.get(dueField) ?? Infinity) <= clock.now();
    return isDue ? update(dbTransaction, snapshot.ref, toRecord(snapshot)) : null;
  });
}
