import { applyCommand } from '../../src/core/commands';
import { buildCounter, buildNumberedNames, buildState, NOW } from '../support/builders';
import { listNames } from '../support/selectors';

function applyToCounters(counters, type, name) {
  return applyCommand(buildState({ counters }), { type, counterId: 'water', name }, NOW);
}

test('adds a counter at 0 with a trimmed name', () => {
  expect(applyToCounters([], 'addCounter', ' Water ').state.counters).toEqual([
    { id: 'water', name: 'Water', value: 0, updatedAt: '2027-01-08T13:12:00.000Z' },
  ]);
});

test('changes nothing on an add with an existing id', () => {
  const counters = [buildCounter({ value: 7 })];

  expect(applyToCounters(counters, 'addCounter', 'Tea').state.counters).toBe(counters);
});

test.each([
  [49, null],
  [50, 'counterLimitReached'],
])('an add to %i counters gives errorCode %p', (counterCount, expectedErrorCode) => {
  const counters = buildNumberedNames('Counter', counterCount).map((name) =>
    buildCounter({ name }),
  );

  expect(applyToCounters(counters, 'addCounter', 'Water').errorCode).toBe(expectedErrorCode);
});

describe.each([
  ['addCounter', []],
  ['renameCounter', [buildCounter()]],
])('%s', (type, counters) => {
  test.each([
    [0, 'nameEmpty'],
    [20, null],
    [21, 'nameTooLong'],
  ])('with a name of %i graphemes gives errorCode %p', (nameLength, expectedErrorCode) => {
    expect(applyToCounters(counters, type, '💧'.repeat(nameLength)).errorCode).toBe(
      expectedErrorCode,
    );
  });
});

test('keeps the value on a rename', () => {
  const { state } = applyToCounters([buildCounter({ value: 7 })], 'renameCounter', ' Tea ');

  expect(state.counters).toMatchObject([{ name: 'Tea', value: 7 }]);
});

test.each([
  ['incrementCounter', 7, 8],
  ['incrementCounter', 999998, 999999],
  ['incrementCounter', 999999, 999999],
  ['decrementCounter', 7, 6],
  ['decrementCounter', 0, 0],
  ['resetCounter', 7, 0],
])('%s at %i gives %i', (type, value, expectedValue) => {
  expect(applyToCounters([buildCounter({ value })], type).state.counters[0].value).toBe(
    expectedValue,
  );
});

test('records the time of a change in value', () => {
  const { state } = applyToCounters([buildCounter()], 'incrementCounter');

  expect(state.counters[0].updatedAt).toBe('2027-01-08T13:12:00.000Z');
});

test('deletes only the given counter', () => {
  const counters = [buildCounter(), buildCounter({ name: 'Tea' })];

  expect(listNames(applyToCounters(counters, 'deleteCounter').state.counters)).toEqual(['Tea']);
});
