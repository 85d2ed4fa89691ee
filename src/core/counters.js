import { MAX_COUNTER_COUNT, MAX_COUNTER_VALUE } from './limits';
import { counterNameSchema, getNameErrorCode, normalizeName } from './names';
import { clampNumber } from '../utils/clampNumber';
import { findById, removeById, updateById } from '../utils/records';

export function getAddCounterErrorCode({ counters }, { counterId, name }) {
  if (findById(counters, counterId)) return null;
  const limitErrorCode = counters.length >= MAX_COUNTER_COUNT ? 'counterLimitReached' : null;
  return getNameErrorCode(name, counterNameSchema) ?? limitErrorCode;
}

export function addCounter(state, { counterId, name }, now) {
  if (findById(state.counters, counterId)) return state;
  const counter = {
    id: counterId,
    name: normalizeName(name),
    value: 0,
    updatedAt: now.toISOString(),
  };
  return { ...state, counters: [...state.counters, counter] };
}

export function getRenameCounterErrorCode({ counters }, { counterId, name }) {
  return findById(counters, counterId) ? getNameErrorCode(name, counterNameSchema) : null;
}

export function renameCounter(state, { counterId, name }) {
  if (!findById(state.counters, counterId)) return state;
  return {
    ...state,
    counters: updateById(state.counters, counterId, { name: normalizeName(name) }),
  };
}

export function deleteCounter(state, { counterId }) {
  if (!findById(state.counters, counterId)) return state;
  return { ...state, counters: removeById(state.counters, counterId) };
}

function updateCounterValue(state, counterId, now, getNextValue) {
  const counter = findById(state.counters, counterId);
  if (!counter) return state;
  const value = clampNumber(getNextValue(counter.value), 0, MAX_COUNTER_VALUE);
  if (value === counter.value) return state;
  const counters = updateById(state.counters, counterId, { value, updatedAt: now.toISOString() });
  return { ...state, counters };
}

export function incrementCounter(state, { counterId }, now) {
  return updateCounterValue(state, counterId, now, (value) => value + 1);
}

export function decrementCounter(state, { counterId }, now) {
  return updateCounterValue(state, counterId, now, (value) => value - 1);
}

export function resetCounter(state, { counterId }, now) {
  return updateCounterValue(state, counterId, now, () => 0);
}
