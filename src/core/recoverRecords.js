import { isTimestamp } from './schemas';

function getRecordKey(kind, record) {
  return kind === 'history' ? JSON.stringify([record?.itemId, record?.checkedAt]) : record?.id;
}

function hasReadableKey(kind, record) {
  const id = kind === 'history' ? record?.itemId : record?.id;
  const hasId = typeof id === 'string' && id !== '';
  return hasId && (kind !== 'history' || isTimestamp(record.checkedAt));
}

/** Returns the valid copy of one invalid list record, or undefined when `backupList` has none. */
function findListRecordCopy({ kind, record }, validList, backupList) {
  const validKeys = new Set(validList.map((validRecord) => getRecordKey(kind, validRecord)));
  const absentCopies = backupList.filter((copy) => !validKeys.has(getRecordKey(kind, copy)));
  const sameKeyCopy = absentCopies.find(
    (copy) => getRecordKey(kind, copy) === getRecordKey(kind, record),
  );
  if (sameKeyCopy || hasReadableKey(kind, record)) return sameKeyCopy;

  // The key itself is damaged, so the copy is a backup record that the snapshot lacks.
  return absentCopies.find((copy) => copy.name === record?.name) ?? absentCopies[0];
}

/**
 * Replaces each invalid record of `snapshot` with its valid copy in `backup`, if there is one.
 * Both are results of `validateRecords`. Returns the merged `state` and the `skippedCount` of
 * invalid records that had no valid copy.
 */
export function recoverRecords(snapshot, backup) {
  const state = { ...snapshot.state };
  let skippedCount = 0;

  for (const invalidRecord of snapshot.invalidRecords) {
    const { kind, index } = invalidRecord;
    if (index === null) {
      state[kind] = backup.state[kind];
      skippedCount += backup.invalidRecords.filter((invalid) => invalid.kind === kind).length;
      continue;
    }
    const copy = findListRecordCopy(invalidRecord, state[kind], backup.state[kind]);
    if (copy) {
      state[kind] = [...state[kind].slice(0, index), copy, ...state[kind].slice(index)];
    } else {
      skippedCount += 1;
    }
  }
  return { state, skippedCount };
}
