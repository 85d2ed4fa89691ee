import { buildChecklistState, buildDate, checkItems } from '../../support/builders';
import { createModelBuilder } from '../../support/widgetModels';

const STATE = buildChecklistState(['Door', 'Gas']);
const CHECKED_STATE = checkItems(STATE, ['gas'], buildDate('08:05'));
const COMPLETED_STATE = checkItems(CHECKED_STATE, ['door']);

function buildModel(size, state, overrides) {
  return createModelBuilder({ kind: 'singleItem', size, itemId: 'gas' })(state, overrides);
}

describe.each([
  ['small', 'checked 8:05 AM'],
  ['circular', '8:05 AM'],
])('the %s size', (size, expectedCaption) => {
  test('checks its item on a tap', () => {
    expect(buildModel(size, STATE).body.command).toEqual({ type: 'checkItem', itemId: 'gas' });
  });

  test('shows no check mark when another item is checked', () => {
    expect(buildModel(size, checkItems(STATE, ['door'])).body.statusIcon).toBeUndefined();
  });

  test('shows a check mark and the time once checked', () => {
    expect(buildModel(size, CHECKED_STATE)).toMatchObject({
      status: 'checked',
      body: { statusIcon: { isSymbol: true }, caption: expectedCaption },
    });
  });

  test('has no command once checked', () => {
    expect(buildModel(size, CHECKED_STATE).body.command).toBeUndefined();
  });

  test('keeps its own check time after completion', () => {
    expect(buildModel(size, COMPLETED_STATE).body.caption).toBe(expectedCaption);
  });
});

test('shows "All checked ✓" with the completion time on the home screen', () => {
  expect(buildModel('small', COMPLETED_STATE).body.overline).toBe('All checked ✓ 8:12 AM');
});

test('shows "All checked ✓" on the lock screen', () => {
  expect(buildModel('circular', COMPLETED_STATE).body.title).toBe('All checked ✓');
});

test('shows the last check after the return', () => {
  expect(buildModel('small', COMPLETED_STATE, { now: buildDate('09:12') })).toMatchObject({
    status: 'active',
    body: { caption: 'last checked 8:05 AM' },
  });
});

test('shows "Choose item" before it is configured', () => {
  expect(createModelBuilder({ kind: 'singleItem', size: 'small' })(STATE).body.title).toBe(
    'Choose item',
  );
});
