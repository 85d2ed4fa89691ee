import { rescheduleReturn } from './cycle';

const UNDO_RECORD_KINDS = ['items', 'cycle', 'history'];

function pickUndoRecords(state) {
  return Object.fromEntries(UNDO_RECORD_KINDS.map((kind) => [kind, state[kind]]));
}

/** Returns the command that reverts the checklist from `nextState` to `previousState`. */
export function createUndoCommand(previousState, nextState) {
  return {
    type: 'restoreChecklist',
    expectedRecords: pickUndoRecords(nextState),
    previousRecords: pickUndoRecords(previousState),
  };
}

/** An undo applies only while nothing else has changed the records that it would overwrite. */
export function canRestoreChecklist(state, { expectedRecords }) {
  return UNDO_RECORD_KINDS.every(
    (kind) =>
      state[kind] === expectedRecords[kind] ||
      JSON.stringify(state[kind]) === JSON.stringify(expectedRecords[kind]),
  );
}

export function restoreChecklist(state, command) {
  if (!canRestoreChecklist(state, command)) return state;
  // The delay setting can have changed since the restored `returnAt` was computed.
  return rescheduleReturn({ ...state, ...pickUndoRecords(command.previousRecords) });
}
