import { RECORD_KINDS } from './state';

function getRecordKey(kind, record) {
  return kind === 'history' ? JSON.stringify([record?.itemId, record?.checkedAt]) : record?.id;
}

/**
 * Returns the records of `backupList` that replace `invalidList`. A key without a match may itself
 * be damaged, so then every record that `validList` lacks is returned: restoring a deleted record
 * does less harm than overwriting the only good copy of another.
 */
function findCopies(kind, invalidList, validList, backupList) {
  const getKey = (record) => getRecordKey(kind, record);
  const validKeys = new Set(validList.map(getKey));
  const invalidKeys = new Set(invalidList.map(getKey));
  const absentRecords = backupList.filter((record) => !validKeys.has(getKey(record)));
  const matchingRecords = absentRecords.filter((record) => invalidKeys.has(getKey(record)));
  return matchingRecords.length < invalidList.length ? absentRecords : matchingRecords;
}

/** Widget taps on iOS can end a cycle without updating the backup. */
function hasCycleEnded(backupCycle, { allDoneAt, returnAt }) {
  return (
    returnAt === null && (backupCycle.returnAt !== null || backupCycle.allDoneAt !== allDoneAt)
  );
}

function recoverList(kind, invalidList, state, backupState) {
  const shouldUncheck = kind === 'items' && hasCycleEnded(backupState.cycle, state.cycle);
  const list = [...state[kind]];
  for (const copy of findCopies(kind, invalidList, state[kind], backupState[kind])) {
    const backupIndex = backupState[kind].indexOf(copy);
    list.splice(backupIndex, 0, shouldUncheck ? { ...copy, checkedAt: null } : copy);
  }
  return list;
}

/**
 * Replaces the invalid records of `snapshot`, a result of `parseSnapshot`, with their valid copies
 * in `backup`, a result of `validateRecords`. Returns the merged `state`, the `invalidRecords` to
 * log, and `hasSkippedRecords`, which is true when a record had no valid copy.
 */
export function recoverRecords(snapshot, backup) {
  const state = { ...(snapshot.state ?? backup.state) };
  const replacedKinds = snapshot.state
    ? snapshot.invalidRecords.filter(({ index }) => index === null).map(({ kind }) => kind)
    : RECORD_KINDS;
  for (const kind of replacedKinds) state[kind] = backup.state[kind];

  const invalidCopies = backup.invalidRecords.filter(({ kind }) => replacedKinds.includes(kind));
  let hasSkippedRecords = invalidCopies.length > 0;

  for (const kind of RECORD_KINDS) {
    const invalidList = snapshot.invalidRecords
      .filter((invalid) => invalid.kind === kind && invalid.index !== null)
      .map(({ record }) => record);
    if (invalidList.length === 0) continue;

    const storedCount = state[kind].length + invalidList.length;
    state[kind] = recoverList(kind, invalidList, state, backup.state);
    const hasInvalidCopy = backup.invalidRecords.some((invalid) => invalid.kind === kind);
    if (state[kind].length < storedCount || hasInvalidCopy) hasSkippedRecords = true;
  }
  return {
    state,
    invalidRecords: [...snapshot.invalidRecords, ...invalidCopies],
    hasSkippedRecords,
  };
}
