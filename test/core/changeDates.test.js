import { getNextChangeDate } from '../../src/core/changeDates';
import { buildChecklistState, buildDate, checkItems, NOW } from '../support/builders';

const STATE = buildChecklistState(['Door', 'Gas', 'Light']);

test('the screen next changes at midnight when nothing is checked', () => {
  expect(getNextChangeDate(STATE, NOW)).toEqual(buildDate('00:00', 1));
});

test('the screen next changes at returnAt during the wait', () => {
  expect(getNextChangeDate(checkItems(STATE, ['door', 'gas', 'light']), NOW)).toEqual(
    buildDate('09:12'),
  );
});

test('the screen next changes at the first of two close expiries', () => {
  const state = checkItems(checkItems(STATE, ['gas'], buildDate('08:10')), ['door']);

  expect(getNextChangeDate(state, NOW)).toEqual(buildDate('14:10'));
});
