import { validateRecords } from './validateRecords';
import { parseJson } from '../utils/parseJson';

const SCHEMA_VERSION = 1;

export function serializeSnapshot(state) {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...state });
}

/**
 * Returns `{ state, invalidRecords }` as `validateRecords` does. When `text` is not a JSON object,
 * `state` is null and `invalidRecords` holds the text under the kind 'snapshot'.
 * Throws for a snapshot of a newer release, which this release must not overwrite.
 */
export function parseSnapshot(text, { unvalidatedKinds } = {}) {
  const { value: snapshot, error } = parseJson(text);
  if (typeof snapshot !== 'object' || snapshot === null || Array.isArray(snapshot)) {
    const reason = error?.message ?? 'snapshot must be a JSON object';
    return {
      state: null,
      invalidRecords: [{ kind: 'snapshot', index: null, record: text, reason }],
    };
  }
  if (typeof snapshot.schemaVersion === 'number' && snapshot.schemaVersion > SCHEMA_VERSION) {
    throw new Error(
      `schemaVersion ${snapshot.schemaVersion} is newer than supported version ${SCHEMA_VERSION}`,
    );
  }
  return validateRecords(snapshot, unvalidatedKinds);
}
