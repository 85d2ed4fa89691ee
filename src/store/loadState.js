import { readRecords } from './recordStorage';
import { recoverRecords } from '../core/recoverRecords';
import { parseSnapshot } from '../core/snapshot';
import { createInitialState } from '../core/state';
import { validateRecords } from '../core/validateRecords';

const MISSING_SNAPSHOT = {
  state: null,
  invalidRecords: [{ kind: 'snapshot', index: null, reason: 'snapshot is missing' }],
};

/**
 * Resolves to the `state` that `snapshotText` (or null) holds, repaired from `keyValueStorage`
 * where necessary, with the `invalidRecords` to log and the `noticeCode` to show, if any.
 * Rejects when a repair cannot read `keyValueStorage`, so that its good copy is not overwritten.
 */
export async function loadState(snapshotText, keyValueStorage) {
  const snapshot = snapshotText === null ? MISSING_SNAPSHOT : parseSnapshot(snapshotText);
  if (snapshot.invalidRecords.length === 0) return { ...snapshot, noticeCode: null };

  const storedRecords = await readRecords(keyValueStorage);
  if (!snapshot.state && Object.keys(storedRecords).length === 0) {
    return snapshotText === null
      ? { state: createInitialState(), invalidRecords: [], noticeCode: null }
      : { ...snapshot, state: createInitialState(), noticeCode: 'recordsSkipped' };
  }

  const { hasSkippedRecords, ...recovered } = recoverRecords(
    snapshot,
    validateRecords(storedRecords),
  );
  return { ...recovered, noticeCode: hasSkippedRecords ? 'recordsSkipped' : 'recordsRestored' };
}
