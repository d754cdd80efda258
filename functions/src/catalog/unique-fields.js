import { splitIntoChunks } from './chunks.js';

const MAX_IN_FILTER_VALUES = 30;

// Payments look records up by these fields, so a shared value would make both records unpayable.
const UNIQUE_FIELDS = [{ collectionName: 'merchants', field: 'shortCode' }];

/** Maps each value of `field` in `entries` to the path of a stored record that will still have it. */
async function readStoredPaths(collection, field, entries) {
  const importedPaths = new Set(entries.map(({ path }) => path));
  const pathByValue = new Map();
  for (const chunk of splitIntoChunks(entries, MAX_IN_FILTER_VALUES)) {
    const values = chunk.map(({ record }) => record[field]);
    const { docs } = await collection.where(field, 'in', values).get();
    for (const snapshot of docs.filter(({ ref }) => !importedPaths.has(ref.path))) {
      pathByValue.set(snapshot.get(field), snapshot.ref.path);
    }
  }
  return pathByValue;
}

/** Returns a fault for each of the valid `entries` that repeats a unique value, imported or stored. */
export async function findUniquenessFaults(db, entries) {
  const faults = [];
  for (const { collectionName, field } of UNIQUE_FIELDS) {
    const collectionEntries = entries.filter(({ path }) => path.startsWith(`${collectionName}/`));
    const collection = db.collection(collectionName);
    const pathByValue = await readStoredPaths(collection, field, collectionEntries);
    for (const { location, path, record } of collectionEntries) {
      const otherPath = pathByValue.get(record[field]);
      if (otherPath) faults.push({ location, field, message: `already used by ${otherPath}` });
      else pathByValue.set(record[field], path);
    }
  }
  return faults;
}
