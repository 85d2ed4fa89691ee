import { buildItems, buildState, checkItems } from '../../support/builders';
import { createModelBuilder } from '../../support/widgetModels';

const STATE = buildState({
  items: buildItems('Door'),
  parking: { floor: -3, updatedAt: '2027-01-07T23:40:00.000Z' },
});

const buildModel = createModelBuilder({ kind: 'parking', size: 'rectangular' });

test('shows the floor and when it was saved', () => {
  expect(buildModel(STATE).body).toMatchObject({
    value: 'B3',
    caption: 'yesterday 6:40 PM',
    accessibilityLabel: 'Parking, basement 3, yesterday 6:40 PM',
  });
});

test('says when no floor is saved', () => {
  expect(buildModel(buildState()).body).toMatchObject({ value: '–', caption: 'No floor saved' });
});

test.each([
  ['up', 1],
  ['down', -1],
])('steps %s with the direction %i', (buttonName, direction) => {
  expect(buildModel(STATE).buttons[buttonName].command).toEqual({
    type: 'stepParkingFloor',
    direction,
  });
});

test('shows the floor when all items are checked', () => {
  expect(buildModel(checkItems(STATE, ['door'])).body.value).toBe('B3');
});
