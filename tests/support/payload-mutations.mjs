import * as fc from 'fast-check';

const OVERSIZED_LENGTH = 100_000;
const DEEP_ARRAY = JSON.parse('['.repeat(1000) + ']'.repeat(1000));

const VALUES_BY_TYPE = {
  string: fc.string({ unit: 'binary' }),
  number: fc.integer(),
  boolean: fc.boolean(),
  array: fc.oneof(fc.array(fc.jsonValue()), fc.constant(DEEP_ARRAY)),
  object: fc.dictionary(fc.string(), fc.jsonValue()),
};
const BOUNDARY_STRINGS = [
  ...['', ' ', '.', '..', 'a/b', '__proto__', '__id__', 'constructor', '\u0000', '\ud800', '%'],
  ...['0000-01-01T00:00:00Z', '9999-12-31T23:59:59Z'],
];
const BOUNDARY_NUMBERS = [0, 1, 99_999_999, Number.MAX_SAFE_INTEGER];

function getType(value) {
  return Array.isArray(value) ? 'array' : typeof value;
}

/** Yields `[path, value]` for `value` and for everything inside it. */
function* iterateNodes(value, path = []) {
  yield [path, value];
  if (typeof value !== 'object') return;
  for (const [key, child] of Object.entries(value)) yield* iterateNodes(child, [...path, key]);
}

function replaceNode(value, [key, ...path], replacement) {
  if (key === undefined) return replacement;
  const copy = structuredClone(value);
  copy[key] = replaceNode(value[key], path, replacement);
  return copy;
}

function listOutOfRangeValues(value) {
  const type = getType(value);
  if (type === 'string') return [value.padEnd(2000, '9'), value.padEnd(OVERSIZED_LENGTH, 'é')];
  if (type === 'number') return [-1, 0.5, 2 ** 53, 1e308];
  return type === 'array' ? [Array(500).fill(value[0] ?? {})] : [];
}

function listBoundaryValues(value) {
  return { string: BOUNDARY_STRINGS, number: BOUNDARY_NUMBERS }[getType(value)] ?? [];
}

function listMutations(payloads, listReplacements) {
  return payloads.flatMap((payload) =>
    [...iterateNodes(payload)].flatMap(([path, value]) =>
      listReplacements(value).map((replacement) => replaceNode(payload, path, replacement)),
    ),
  );
}

function createMutationArbitrary(payloads, createReplacement) {
  const mutations = payloads.flatMap((payload) =>
    [...iterateNodes(payload)].map(([path, value]) =>
      createReplacement(value, path).map((replacement) => replaceNode(payload, path, replacement)),
    ),
  );
  return fc.oneof(...mutations);
}

/** Returns each of `payloads` with each field in turn oversized or out of range. */
export function listOversizedPayloads(payloads) {
  return listMutations(payloads, listOutOfRangeValues);
}

/** Returns each of `payloads` with each field in turn set to a boundary value of its own type. */
export function listBoundaryPayloads(payloads) {
  return listMutations(payloads, listBoundaryValues);
}

/** Generates one of `payloads` with a field, or the whole payload, replaced by another type. */
export function createMistypedArbitrary(payloads) {
  return createMutationArbitrary(payloads, (value, path) => {
    // The platform's JSON parser rejects a body that is not an object or an array.
    if (path.length === 0) return VALUES_BY_TYPE.array;
    const otherTypes = Object.keys(VALUES_BY_TYPE).filter((type) => type !== getType(value));
    return fc.oneof(...otherTypes.map((type) => VALUES_BY_TYPE[type]));
  });
}

/** Generates one of `payloads` with a field replaced by a random value of the same type. */
export function createGarbledArbitrary(payloads) {
  return createMutationArbitrary(payloads, (value) => VALUES_BY_TYPE[getType(value)]);
}
