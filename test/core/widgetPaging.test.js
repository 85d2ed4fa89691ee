import { applyCommands, buildItems, buildNumberedNames, buildState } from '../support/builders';

function advancePage(type, itemCount, startIndex) {
  const state = buildState({
    items: buildItems(...buildNumberedNames('Item', itemCount)),
    widgetPage: { lockPage: startIndex, nextIndex: startIndex },
  });
  return applyCommands(state, [{ type }]).widgetPage;
}

test.each([
  [7, 0, 1],
  [7, 1, 2],
  [7, 2, 0],
  [3, 0, 0],
  [0, 0, 0],
])('with %i items, advances lockPage from %i to %i', (itemCount, startIndex, expectedIndex) => {
  expect(advancePage('advanceLockPage', itemCount, startIndex).lockPage).toBe(expectedIndex);
});

test('advances a lockPage that wrapped to 0 to the second page', () => {
  expect(advancePage('advanceLockPage', 5, 4)).toEqual({ lockPage: 1, nextIndex: 4 });
});

test.each([
  [3, 0, 1],
  [3, 2, 0],
  [0, 0, 0],
])('with %i items, advances nextIndex from %i to %i', (itemCount, startIndex, expectedIndex) => {
  expect(advancePage('advanceNextIndex', itemCount, startIndex).nextIndex).toBe(expectedIndex);
});

test('advances a nextIndex that wrapped to 0 to the second item', () => {
  expect(advancePage('advanceNextIndex', 3, 4)).toEqual({ lockPage: 4, nextIndex: 1 });
});
