import { summarizeChecklist } from '../core/checklist';
import { createUndoCommand } from '../core/undo';
import { findById } from '../utils/records';

/** The part of the store that offers Undo for the last check, uncheck or deletion in the app. */
export function createUndoSlice(setState, getState) {
  return {
    /** `{ commandType, itemName, remainingCount, hasCompletedCycle, undoCommand }`, or null. */
    undoOffer: null,

    /** Returns the new `undoOffer`, or null when `command` changes nothing. */
    submitUndoableCommand(command) {
      const previousState = getState().visibleState;
      const item = findById(previousState.items, command.itemId);
      if (!item) return null;

      getState().submitCommand(command);
      const nextState = getState().visibleState;
      if (nextState === previousState) return null;

      const { allDoneAt } = nextState.cycle;
      const undoOffer = {
        commandType: command.type,
        itemName: item.name,
        remainingCount: summarizeChecklist(nextState).remainingItems.length,
        hasCompletedCycle: allDoneAt !== null && allDoneAt !== previousState.cycle.allDoneAt,
        undoCommand: createUndoCommand(previousState, nextState),
      };
      setState({ undoOffer });
      return undoOffer;
    },

    dismissUndoOffer: () => setState({ undoOffer: null }),
  };
}
