import * as fc from 'fast-check';

import snapshotVersion1 from '../fixtures/snapshot-v1.json';

const { schemaVersion, ...INTACT_STATE } = snapshotVersion1;

export { INTACT_STATE };

/** Returns the path of every kind, record and field under `value`. */
function listPaths(value) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listPaths(child).map((path) => [key, ...path]),
  ]);
}

const PATHS = listPaths(INTACT_STATE);
const pathArbitrary = fc.oneof(
  ...[1, 2, 3].map((depth) => fc.constantFrom(...PATHS.filter(({ length }) => length === depth))),
);

// No kind, record or field accepts any of these. `undefined` deletes the key.
const invalidValueArbitrary = fc.oneof(
  fc.constantFrom(undefined, '', -0.5),
  fc.record({ unexpected: fc.jsonValue({ maxDepth: 1 }) }),
);

function buildReplacementsArbitrary(value) {
  return fc.array(fc.record({ path: pathArbitrary, value }), { minLength: 1, maxLength: 4 });
}

const indexArbitrary = fc.nat(JSON.stringify(snapshotVersion1).length - 1);

/** Damage that validation always detects. */
export const detectableDamageArbitrary = fc.oneof(
  { weight: 1, arbitrary: fc.constant({ type: 'deleteFile' }) },
  { weight: 1, arbitrary: fc.record({ type: fc.constant('truncate'), index: indexArbitrary }) },
  {
    weight: 8,
    arbitrary: fc.record({
      type: fc.constant('replaceValues'),
      replacements: buildReplacementsArbitrary(invalidValueArbitrary),
    }),
  },
);

/** Damage that can also turn a record into a different valid one. */
export const unrestrictedDamageArbitrary = fc.oneof(
  fc.record({
    type: fc.constant('replaceValues'),
    replacements: buildReplacementsArbitrary(fc.jsonValue({ maxDepth: 2 })),
  }),
  fc.record({
    type: fc.constant('replaceText'),
    index: indexArbitrary,
    deleteCount: fc.nat(20),
    insertedText: fc.oneof(fc.string(), fc.string({ unit: 'binary' })),
  }),
);

function replaceValues(text, replacements) {
  const snapshot = JSON.parse(text);
  const deepestFirst = [...replacements].sort(
    (first, second) => second.path.length - first.path.length,
  );
  for (const { path, value } of deepestFirst) {
    const parent = path.slice(0, -1).reduce((node, key) => node[key], snapshot);
    parent[path.at(-1)] = value;
  }
  return JSON.stringify(snapshot);
}

export function applyDamage(text, { type, index, deleteCount, insertedText, replacements }) {
  if (type === 'deleteFile') return null;
  if (type === 'truncate') return text.slice(0, index);
  if (type === 'replaceValues') return replaceValues(text, replacements);
  return text.slice(0, index) + insertedText + text.slice(index + deleteCount);
}
