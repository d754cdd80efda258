import { z } from 'zod';

function isObject(value) {
  return typeof value === 'object' && value !== null;
}

function getRecordLocation(collectionName, index, input) {
  const idSuffix = typeof input?.id === 'string' ? ` (id "${input.id}")` : '';
  return `${collectionName}[${index}]${idSuffix}`;
}

function getIssueFaults({ code, path, keys, message }) {
  if (code !== 'unrecognized_keys') return [{ field: z.core.toDotPath(path), message }];
  return keys.map((key) => ({ field: z.core.toDotPath([...path, key]), message: 'unknown field' }));
}

/** Returns a fault for each field under `value` whose name ends in "url" and that holds an http URL. */
function getInsecureUrlFaults(value, path = []) {
  if (isObject(value)) {
    return Object.entries(value).flatMap(([key, child]) =>
      getInsecureUrlFaults(child, [...path, Array.isArray(value) ? Number(key) : key]),
    );
  }
  const isInsecure = /url$/i.test(path.at(-1)) && URL.parse(value)?.protocol === 'http:';
  return isInsecure ? [{ field: z.core.toDotPath(path), message: 'URL must use https' }] : [];
}

function parseCollection(collectionName, definition, inputs, requiresTls) {
  const entries = [];
  const faults = [];
  const firstIndexById = new Map();

  inputs.forEach((input, index) => {
    const location = getRecordLocation(collectionName, index, input);
    const result = definition.schema.safeParse(input);
    const recordFaults = result.error?.issues.flatMap(getIssueFaults) ?? [];
    if (requiresTls) recordFaults.push(...getInsecureUrlFaults(input));

    const id = result.data?.id ?? input?.id;
    if (firstIndexById.has(id)) {
      const message = `duplicate of ${collectionName}[${firstIndexById.get(id)}]`;
      recordFaults.push({ field: 'id', message });
    } else if (id !== undefined) {
      firstIndexById.set(id, index);
    }

    faults.push(...recordFaults.map((fault) => ({ location, ...fault })));
    entries.push({ definition, location, path: `${collectionName}/${id}`, record: result.data });
  });
  return { entries, faults };
}

function createFailure(location, message) {
  return { entries: [], faults: [{ location, message }] };
}

/**
 * Checks `catalog` against `definitions` without reading Firestore. Returns `{ entries, faults }`.
 * An entry is `{ definition, location, path, record }`; `record` is undefined if it fails its schema.
 */
export function parseCatalog(definitions, catalog, { requiresTls }) {
  if (!isObject(catalog) || Array.isArray(catalog)) {
    return createFailure('catalog', 'expected an object that maps collection names to arrays');
  }
  const results = Object.entries(catalog).map(([collectionName, inputs]) => {
    if (!Object.hasOwn(definitions, collectionName)) {
      const knownNames = Object.keys(definitions).sort().join(', ');
      return createFailure(collectionName, `unknown collection; expected one of ${knownNames}`);
    }
    if (!Array.isArray(inputs))
      return createFailure(collectionName, 'expected an array of records');
    return parseCollection(collectionName, definitions[collectionName], inputs, requiresTls);
  });
  return {
    entries: results.flatMap((result) => result.entries),
    faults: results.flatMap((result) => result.faults),
  };
}
