/** @jest-environment ./test/support/TimeZoneEnvironment.js */
import { createInitialState } from '../../src/core/state';
import { applyCommands, buildChecklistState, buildDate, checkItems } from '../support/builders';
import { listCheckedNames } from '../support/selectors';

const WAITING_STATE = checkItems(buildChecklistState(['Door'], 'nextDay'), ['door']);

function changeSettings(state, changes, now) {
  return applyCommands(state, [{ type: 'updateSettings', changes }], now);
}

test('starts with a delay of one hour, the system appearance and no onboarding', () => {
  expect(createInitialState().settings).toEqual({
    returnDelay: '1h',
    onboarded: false,
    appearance: 'system',
  });
});

test('changes only the given settings', () => {
  expect(changeSettings(WAITING_STATE, { appearance: 'dark' }).settings).toEqual({
    returnDelay: 'nextDay',
    onboarded: true,
    appearance: 'dark',
  });
});

test('recomputes returnAt from allDoneAt when the delay changes during the wait', () => {
  const state = changeSettings(WAITING_STATE, { returnDelay: '30m' }, buildDate('08:20'));

  expect(state.cycle.returnAt).toBe('2027-01-08T13:42:00.000Z');
});

test('returns the items when the new delay has already elapsed', () => {
  const state = changeSettings(WAITING_STATE, { returnDelay: '5m' }, buildDate('08:20'));

  expect(listCheckedNames(state)).toEqual([]);
});

test('schedules no return when the delay changes after the return', () => {
  const state = applyCommands(WAITING_STATE, [{ type: 'restartCycle' }]);

  expect(changeSettings(state, { returnDelay: '1h' }).cycle.returnAt).toBeNull();
});

test('keeps returnAt as an instant after the time zone changes', () => {
  globalThis.setTimeZone('Asia/Seoul');

  expect(changeSettings(WAITING_STATE, { appearance: 'dark' }).cycle.returnAt).toBe(
    '2027-01-09T05:00:00.000Z',
  );
});
