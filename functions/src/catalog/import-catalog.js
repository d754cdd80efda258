import { catalogCollections } from '../features.js';

/**
 * Validates `catalog`, which maps collection names to arrays of records, then writes it.
 * Each entry of `catalogCollections` is `{ schema, mergeRecord?(record, storedRecord) }`. A collection
 * with inventory defines `mergeRecord`, which runs in a transaction and keeps what was sold.
 */
export async function importCatalog({ db }, catalog) {
  const batch = db.batch();
  for (const [collectionName, records] of Object.entries(catalog)) {
    const { schema, mergeRecord = (record) => record } = catalogCollections[collectionName];
    for (const record of records) {
      const { id, ...data } = mergeRecord(schema.parse(record), null);
      batch.set(db.doc(`${collectionName}/${id}`), data);
    }
  }
  await batch.commit();
}
