import { catalogCollections } from '../features.js';
import { toRecord } from '../runtime/documents.js';
import { CatalogError } from './catalog-error.js';
import { splitIntoChunks } from './chunks.js';
import { parseCatalog } from './parse-catalog.js';
import { findUniquenessFaults } from './unique-fields.js';

// Keeps a commit of the largest records under Firestore's 10 MiB request limit, and its locks short.
const CHUNK_SIZE = 50;

/** Returns the stored record or null for each of `paths`. `reader` is `db` or a transaction. */
async function readRecords(db, reader, paths) {
  const records = new Map();
  for (const chunk of splitIntoChunks(paths, CHUNK_SIZE)) {
    const snapshots = await reader.getAll(...chunk.map((path) => db.doc(path)));
    for (const snapshot of snapshots) records.set(snapshot.ref.path, toRecord(snapshot));
  }
  return records;
}

function readInventoryRecords(db, reader, entries) {
  const inventoryEntries = entries.filter(({ definition }) => definition.mergeRecord);
  const paths = inventoryEntries.map(({ path }) => path);
  return readRecords(db, reader, paths);
}

function getMergedRecord({ definition, path, record }, storedRecords) {
  return definition.mergeRecord?.(record, storedRecords.get(path)) ?? record;
}

function listReferences({ definition, location, record }) {
  return Object.entries(definition.references ?? {}).flatMap(([field, collectionName]) => {
    const ids = [record?.[field] ?? []].flat();
    return ids.map((id) => ({ location, field, path: `${collectionName}/${id}` }));
  });
}

async function findReferenceFaults(db, entries) {
  const importedPaths = new Set(entries.map(({ path }) => path));
  const references = entries.flatMap(listReferences).filter(({ path }) => !importedPaths.has(path));
  const storedRecords = await readRecords(db, db, [...new Set(references.map(({ path }) => path))]);
  return references
    .filter(({ path }) => !storedRecords.get(path))
    .map(({ path, ...fault }) => ({ ...fault, message: `${path} is neither imported nor stored` }));
}

async function findMergeFaults(db, entries) {
  const storedRecords = await readInventoryRecords(db, db, entries);
  return entries.flatMap((entry) => {
    try {
      getMergedRecord(entry, storedRecords);
      return [];
    } catch (error) {
      return [{ location: entry.location, field: error.details?.field, message: error.message }];
    }
  });
}

function writeEntries(db, entries) {
  return db.runTransaction(async (dbTransaction) => {
    const storedRecords = await readInventoryRecords(db, dbTransaction, entries);
    for (const entry of entries) {
      const { id, ...data } = getMergedRecord(entry, storedRecords);
      dbTransaction.set(db.doc(entry.path), data);
    }
  });
}

/**
 * Validates `catalog`, which maps collection names to arrays of records, then writes it unless
 * `isDryRun`. Resolves to the record count of each collection. On any fault it throws a CatalogError
 * and writes nothing. Chunks commit one at a time, so an interrupted import is completed by a rerun.
 *
 * Each entry of `catalogCollections` is `{ schema, mergeRecord?(record, storedRecord), references? }`.
 * A collection with inventory defines `mergeRecord`, which runs in a transaction and keeps what was
 * sold; it throws to refuse a record. `references` maps a field of one or more ids to their collection.
 */
export async function importCatalog({ db }, catalog, { isDryRun, requiresTls } = {}) {
  const { entries, faults: formatFaults } = parseCatalog(catalogCollections, catalog, {
    requiresTls,
  });
  const validEntries = entries.filter(({ record }) => record);
  const faults = [
    ...formatFaults,
    ...(await findReferenceFaults(db, entries)),
    ...(await findUniquenessFaults(db, validEntries)),
    ...(await findMergeFaults(db, validEntries)),
  ];
  if (faults.length > 0) throw new CatalogError(faults);

  if (!isDryRun) {
    for (const chunk of splitIntoChunks(entries, CHUNK_SIZE)) await writeEntries(db, chunk);
  }
  return Object.fromEntries(Object.entries(catalog).map(([name, { length }]) => [name, length]));
}
