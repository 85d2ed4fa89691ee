import { buildChecklistState, buildNumberedNames, checkItems } from '../../support/builders';
import { createModelBuilder } from '../../support/widgetModels';

describe.each([
  ['medium', 4],
  ['large', 8],
])('the %s size', (size, capacity) => {
  const buildModel = createModelBuilder({ kind: 'homeChecklist', size });
  const state = buildChecklistState(buildNumberedNames('Item', capacity + 2));

  test(`shows the first ${capacity} items with their names`, () => {
    expect(buildModel(state).items.map(({ caption }) => caption)).toEqual(
      buildNumberedNames('Item', capacity),
    );
  });

  test('counts the items that do not fit', () => {
    expect(buildModel(state).body.badge).toBe('+2 more');
  });

  test('has no badge when the remaining items fit', () => {
    expect(buildModel(checkItems(state, ['item 1', 'item 2'])).body.badge).toBeUndefined();
  });

  test('checks a remaining item on a tap', () => {
    expect(buildModel(checkItems(state, ['item 1'])).items[0].command).toEqual({
      type: 'checkItem',
      itemId: 'item 2',
    });
  });

  test('shows the return time during the wait', () => {
    expect(buildModel(checkItems(buildChecklistState(['Door']), ['door'])).body.caption).toBe(
      '8:12 AM · back at 9:12 AM',
    );
  });

  test('shows no return time when no item will return', () => {
    const oneTimeState = buildChecklistState([{ name: 'Parcel', repeat: false }]);

    expect(buildModel(checkItems(oneTimeState, ['parcel'])).body.caption).toBe('8:12 AM');
  });
});
