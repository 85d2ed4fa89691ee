import { buildCounter, buildItems, buildState, checkItems } from '../../support/builders';
import { createModelBuilder } from '../../support/widgetModels';

const TEA = buildCounter({ name: 'Tea' });
const STATE = buildState({
  items: buildItems('Door'),
  counters: [TEA, buildCounter({ value: 1240 })],
});

describe.each(['circular', 'small'])('the %s size', (size) => {
  const buildModel = createModelBuilder({ kind: 'counter', size, counterId: 'water' });

  test('shows its counter', () => {
    expect(buildModel(STATE).body).toMatchObject({
      value: '1,240',
      accessibilityLabel: 'Water, 1,240. Add one',
    });
  });

  test('adds one on a tap', () => {
    expect(buildModel(STATE).body.command).toEqual({
      type: 'incrementCounter',
      counterId: 'water',
    });
  });

  test('has no reset button', () => {
    expect(buildModel(STATE).buttons).toEqual({});
  });

  test('shows the value when all items are checked', () => {
    expect(buildModel(checkItems(STATE, ['door'])).body.value).toBe('1,240');
  });

  test('shows "Choose counter" once its counter is deleted', () => {
    expect(buildModel({ ...STATE, counters: [TEA] }).body.title).toBe('Choose counter');
  });
});
