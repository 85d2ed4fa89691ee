import { RECORD_SCHEMAS } from './schemas';
import { createInitialState, RECORD_KINDS } from './state';

const VALIDATION_OPTIONS = { strict: true, disableStackTrace: true };

function getSchemaViolation(kind, record) {
  try {
    RECORD_SCHEMAS[kind].validateSync(record, VALIDATION_OPTIONS);
    return null;
  } catch (error) {
    return error.message;
  }
}

function validateList(kind, records) {
  const value = [];
  const invalidRecords = [];
  const validIds = new Set();
  records.forEach((record, index) => {
    const reason =
      getSchemaViolation(kind, record) ??
      (validIds.has(record.id) ? `id ${record.id} is a duplicate` : null);
    if (reason) {
      invalidRecords.push({ kind, index, record, reason });
    } else {
      value.push(record);
      if (record.id) validIds.add(record.id);
    }
  });
  return { value, invalidRecords };
}

function validateKind(kind, storedValue, initialValue) {
  const isListKind = Array.isArray(initialValue);
  if (isListKind && Array.isArray(storedValue)) return validateList(kind, storedValue);

  const reason = isListKind ? `${kind} must be an array` : getSchemaViolation(kind, storedValue);
  return reason
    ? { value: initialValue, invalidRecords: [{ kind, index: null, record: storedValue, reason }] }
    : { value: storedValue, invalidRecords: [] };
}

/**
 * Validates each record of `storedValues` (an object keyed by kind) by itself.
 *
 * Returns `state`, which holds the valid records, and `invalidRecords`, a list of
 * `{ kind, index, record, reason }`. `index` is null when the whole kind is invalid; that kind then
 * has its initial value. A list whose kind is in `unvalidatedKinds` passes through as stored.
 */
export function validateRecords(storedValues, unvalidatedKinds = []) {
  const state = createInitialState();
  const invalidRecords = [];
  for (const kind of RECORD_KINDS) {
    if (unvalidatedKinds.includes(kind) && Array.isArray(storedValues[kind])) {
      state[kind] = storedValues[kind];
    } else {
      const result = validateKind(kind, storedValues[kind], state[kind]);
      state[kind] = result.value;
      invalidRecords.push(...result.invalidRecords);
    }
  }
  return { state, invalidRecords };
}
