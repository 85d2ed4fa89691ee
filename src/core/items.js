import { isChecked, sortItems } from './checklist';
import { completeCycleIfAllChecked } from './cycle';
import { pickIconKey } from './icons/pickIconKey';
import { MAX_ITEM_COUNT } from './limits';
import { getNameErrorCode, itemNameSchema, normalizeName } from './names';
import { clampNumber } from '../utils/clampNumber';
import { findById, removeById, updateById } from '../utils/records';

function getEditableFields({ name, repeat, manualIconKey }) {
  return {
    name: normalizeName(name),
    repeat,
    iconKey: manualIconKey ?? pickIconKey(name),
    iconMode: manualIconKey ? 'manual' : 'auto',
  };
}

export function getAddItemErrorCode({ items }, { itemId, name }) {
  if (findById(items, itemId)) return null;
  const limitErrorCode = items.length >= MAX_ITEM_COUNT ? 'itemLimitReached' : null;
  return getNameErrorCode(name, itemNameSchema) ?? limitErrorCode;
}

export function addItem(state, command, now) {
  if (findById(state.items, command.itemId)) return state;
  const item = {
    id: command.itemId,
    ...getEditableFields(command),
    order: Math.max(-1, ...state.items.map(({ order }) => order)) + 1,
    checkedAt: null,
    lastCheckedAt: null,
    previousCheckedAt: null,
    createdAt: now.toISOString(),
  };
  return { ...state, items: [...state.items, item], cycle: { ...state.cycle, returnAt: null } };
}

export function getUpdateItemErrorCode({ items }, { itemId, name }) {
  return findById(items, itemId) ? getNameErrorCode(name, itemNameSchema) : null;
}

export function updateItem(state, command) {
  if (!findById(state.items, command.itemId)) return state;
  return { ...state, items: updateById(state.items, command.itemId, getEditableFields(command)) };
}

export function deleteItem(state, { itemId }, now) {
  const item = findById(state.items, itemId);
  if (!item) return state;
  const nextState = { ...state, items: removeById(state.items, itemId) };
  return isChecked(item) ? nextState : completeCycleIfAllChecked(nextState, now);
}

export function moveItem(state, { itemId, offset }) {
  const items = sortItems(state.items);
  const sourceIndex = items.findIndex((item) => item.id === itemId);
  const targetIndex = clampNumber(sourceIndex + offset, 0, items.length - 1);
  if (sourceIndex === -1 || sourceIndex === targetIndex) return state;

  const [movedItem] = items.splice(sourceIndex, 1);
  items.splice(targetIndex, 0, movedItem);
  return {
    ...state,
    items: items.map((item, order) => (item.order === order ? item : { ...item, order })),
  };
}
