import { applyCommands, buildChecklistState, checkItems } from '../../support/builders';
import { listWidgetItemIds } from '../../support/selectors';
import { createModelBuilder } from '../../support/widgetModels';

const STATE = buildChecklistState(['Door', 'Gas', 'Light', 'Window', 'Aircon']);
const SECOND_PAGE_STATE = applyCommands(STATE, [{ type: 'advanceLockPage' }]);

const buildModel = createModelBuilder({ kind: 'lockChecklist', size: 'rectangular' });

test('shows the first three remaining items', () => {
  expect(listWidgetItemIds(buildModel(checkItems(STATE, ['gas'])))).toEqual([
    'door',
    'light',
    'window',
  ]);
});

test('follows order', () => {
  const state = buildChecklistState([{ name: 'Door', order: 5 }, 'Gas']);

  expect(listWidgetItemIds(buildModel(state))).toEqual(['gas', 'door']);
});

test('checks an item on a tap', () => {
  expect(buildModel(STATE).items[1]).toMatchObject({
    accessibilityLabel: 'Check Gas',
    command: { type: 'checkItem', itemId: 'gas' },
  });
});

test('has a page button for four items', () => {
  expect(buildModel(checkItems(STATE, ['gas'])).buttons.page.command).toEqual({
    type: 'advanceLockPage',
  });
});

test('has no page button for three items', () => {
  expect(buildModel(checkItems(STATE, ['door', 'gas'])).buttons.page).toBeUndefined();
});

test('shows the other items on the second page', () => {
  expect(listWidgetItemIds(buildModel(SECOND_PAGE_STATE))).toEqual(['window', 'aircon']);
});

test('wraps to the first page once the second is empty', () => {
  const state = checkItems(SECOND_PAGE_STATE, ['window', 'aircon']);

  expect(listWidgetItemIds(buildModel(state))).toEqual(['door', 'gas', 'light']);
});

test.each([
  ['with', ['Door']],
  ['without', []],
])('links + to the Add screen %s items', (_, names) => {
  expect(buildModel(buildChecklistState(names)).buttons.add.url).toBe('app://add');
});

test('draws a letter icon as text', () => {
  expect(buildModel(buildChecklistState(['bike'])).items[0].icon).toMatchObject({
    text: 'B',
    isSymbol: false,
  });
});

test.each([
  [
    ['Front door', 'Back door', 'Gas'],
    ['Front', 'Back', undefined],
  ],
  [
    ['Door 1', 'Gas', 'Light', 'Door 2'],
    ['1', undefined, undefined],
  ],
  [
    ['Door', 'Back door'],
    ['Door', 'Back'],
  ],
  [
    ['Bike', 'bzz'],
    ['Bike', 'bzz'],
  ],
])('captions the items of %j that share an icon', (names, expectedCaptions) => {
  const { items } = buildModel(buildChecklistState(names));

  expect(items.map(({ caption }) => caption)).toEqual(expectedCaptions);
});
