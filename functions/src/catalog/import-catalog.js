import { catalogCollections } from '../features.js';
import { toRecord } from '../runtime/documents.js';
import { CatalogError } from './catalog-error.js';
import { splitIntoChunks } from './chunks.js';
import { parseCatalog } from './parse-catalog.js';
import { findUniquenessFaults } from './unique-fields.js';

// Keeps a commit of the largest records under Firestore's 10 MiB request limit, and its locks short.
const CHUNK_SIZE = 50;

/** Returns the stored record or null, by path, of each of `entries` that has inventory. */
async function readInventoryRecords(db, dbTransaction, entries) {
  const references = entries
    .filter(({ definition }) => definition.mergeRecord)
    .map(({ path }) => db.doc(path));
  const snapshots = references.length > 0 ? await dbTransaction.getAll(...references) : [];
  return new Map(snapshots.map((snapshot) => [snapshot.ref.path, toRecord(snapshot)]));
}

function writeEntries(db, entries) {
  return db.runTransaction(async (dbTransaction) => {
    const storedRecords = await readInventoryRecords(db, dbTransaction, entries);
    for (const { definition, path, record } of entries) {
      const { id, ...data } = definition.mergeRecord?.(record, storedRecords.get(path)) ?? record;
      dbTransaction.set(db.doc(path), data);
    }
  });
}

/**
 * Validates `catalog`, which maps collection names to arrays of records, then writes it unless
 * `isDryRun`. Resolves to the record count of each collection. On any fault it throws a CatalogError
 * and writes nothing. Chunks commit one at a time, so an interrupted import is completed by a rerun.
 *
 * Each entry of `catalogCollections` is `{ schema, mergeRecord?(record, storedRecord) }`. A collection
 * with inventory defines `mergeRecord`, which runs in a transaction and keeps what was sold.
 */
export async function importCatalog({ db }, catalog, { isDryRun, requiresTls } = {}) {
  const { entries, faults: formatFaults } = parseCatalog(catalogCollections, catalog, {
    requiresTls,
  });
  const validEntries = entries.filter(({ record }) => record);
  const faults = [...formatFaults, ...(await findUniquenessFaults(db, validEntries))];
  if (faults.length > 0) throw new CatalogError(faults);

  if (!isDryRun) {
    for (const chunk of splitIntoChunks(entries, CHUNK_SIZE)) await writeEntries(db, chunk);
  }
  return Object.fromEntries(Object.entries(catalog).map(([name, { length }]) => [name, length]));
}
