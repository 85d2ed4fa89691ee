import { checkItem, isInWidgetDoubleTapWindow, uncheckItem } from './checks';
import {
  addCounter,
  decrementCounter,
  deleteCounter,
  getAddCounterErrorCode,
  getRenameCounterErrorCode,
  incrementCounter,
  renameCounter,
  resetCounter,
} from './counters';
import { applyReturn, restartCycle } from './cycle';
import { clearHistory } from './history';
import {
  addItem,
  deleteItem,
  getAddItemErrorCode,
  getUpdateItemErrorCode,
  moveItem,
  updateItem,
} from './items';
import { clearParkingFloor, stepParkingFloor } from './parking';
import { updateSettings } from './settings';
import { restoreChecklist } from './undo';
import { advanceLockPage, advanceNextIndex } from './widgetPaging';

/** `(state, command, now) => state`, keyed by command type. */
const REDUCERS = {
  addItem,
  updateItem,
  checkItem,
  uncheckItem,
  deleteItem,
  moveItem,
  restartCycle,
  restoreChecklist,
  clearHistory,
  updateSettings,
  advanceLockPage,
  advanceNextIndex,
  stepParkingFloor,
  clearParkingFloor,
  addCounter,
  renameCounter,
  incrementCounter,
  decrementCounter,
  resetCounter,
  deleteCounter,
};

/** `(state, command) => errorCode | null`, for the command types that can be refused. */
const VALIDATORS = {
  addItem: getAddItemErrorCode,
  updateItem: getUpdateItemErrorCode,
  addCounter: getAddCounterErrorCode,
  renameCounter: getRenameCounterErrorCode,
};

const WIDGET_COMMAND_TYPES = [
  'addItem',
  'checkItem',
  'advanceLockPage',
  'advanceNextIndex',
  'stepParkingFloor',
  'incrementCounter',
];

/**
 * Applies `command` at `now` and returns `{ state, errorCode }`. The return is applied before the
 * command, so that it acts on the current cycle, and after it, for the delay 'now'.
 */
export function applyCommand(state, command, now) {
  if (!Object.keys(REDUCERS).includes(command.type)) {
    throw new Error(`Unknown command.type "${command.type}"`);
  }
  const currentState = applyReturn(state, now);
  const errorCode = VALIDATORS[command.type]?.(currentState, command) ?? null;
  if (errorCode) return { state: currentState, errorCode };

  const nextState = REDUCERS[command.type](currentState, command, now);
  return { state: applyReturn(nextState, now), errorCode: null };
}

/** Throws unless a widget may send `command`: it can neither uncheck, delete nor reset. */
export function assertWidgetCommand(command) {
  if (!WIDGET_COMMAND_TYPES.includes(command.type)) {
    throw new Error(`command.type "${command.type}" is not allowed from a widget`);
  }
}

/** `applyCommand` for widgets and intents. */
export function applyWidgetCommand(state, command, now) {
  assertWidgetCommand(command);
  if (command.type === 'checkItem' && isInWidgetDoubleTapWindow(state, now)) {
    return { state: applyReturn(state, now), errorCode: null };
  }
  return applyCommand(state, command, now);
}
