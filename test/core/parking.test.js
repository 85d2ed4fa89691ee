import { describeFloor, formatFloor, getAdjacentFloor } from '../../src/core/parking';
import { applyCommands, buildState } from '../support/builders';

const STEP_DOWN = { type: 'stepParkingFloor', direction: -1 };

test.each([
  ['steps up from no floor to 1F', null, 1, 1],
  ['steps down from no floor to B1', null, -1, -1],
  ['steps up from B1 to 1F', -1, 1, 1],
  ['steps down from 1F to B1', 1, -1, -1],
  ['steps up from 98F to 99F', 98, 1, 99],
  ['steps down from B8 to B9', -8, -1, -9],
  ['stops at 99F', 99, 1, 99],
  ['stops at B9', -9, -1, -9],
])('%s', (_, floor, direction, expectedFloor) => {
  expect(getAdjacentFloor(floor, direction)).toBe(expectedFloor);
});

test('stores the floor with the time of the step', () => {
  expect(applyCommands(buildState(), [STEP_DOWN]).parking).toEqual({
    floor: -1,
    updatedAt: '2027-01-08T13:12:00.000Z',
  });
});

test('clears the floor and its time', () => {
  const { parking } = applyCommands(buildState(), [STEP_DOWN, { type: 'clearParkingFloor' }]);

  expect(parking).toEqual({ floor: null, updatedAt: null });
});

test.each([
  [-3, 'B3'],
  [2, '2F'],
  [null, '–'],
])('formats floor %p as %s', (floor, expectedText) => {
  expect(formatFloor(floor)).toBe(expectedText);
});

test.each([
  [-3, 'en', 'basement 3'],
  [2, 'en', 'floor 2'],
  [null, 'en', 'No floor saved'],
  [-3, 'ko', '지하 3층'],
])('describes floor %p in %s as "%s"', (floor, language, expectedText) => {
  expect(describeFloor(floor, language)).toBe(expectedText);
});
