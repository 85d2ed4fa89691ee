import { RECORD_KINDS } from '../core/state';
import { parseJson } from '../utils/parseJson';

/** Resolves to the unvalidated value of each stored kind. Unparsable JSON stays a string. */
export async function readRecords(keyValueStorage) {
  const pairs = await keyValueStorage.multiGet(RECORD_KINDS);
  const storedPairs = pairs.filter(([, text]) => text !== null);
  return Object.fromEntries(
    storedPairs.map(([kind, text]) => [kind, parseJson(text).value ?? text]),
  );
}

export function saveRecords(keyValueStorage, state) {
  return keyValueStorage.multiSet(RECORD_KINDS.map((kind) => [kind, JSON.stringify(state[kind])]));
}
