import { applyCommands, buildChecklistState, checkItems } from '../../support/builders';
import { createModelBuilder } from '../../support/widgetModels';

const STATE = buildChecklistState(['Door', 'Gas', 'Light']);

const buildSmallModel = createModelBuilder({ kind: 'nextCheck', size: 'small' });
const buildCircularModel = createModelBuilder({ kind: 'nextCheck', size: 'circular' });

test('checks the first remaining item on a tap', () => {
  expect(buildCircularModel(STATE).body.command).toEqual({ type: 'checkItem', itemId: 'door' });
});

test('shows the next item after a check', () => {
  expect(buildSmallModel(checkItems(STATE, ['door'])).body.title).toBe('Gas');
});

test('skips an item without checking it', () => {
  const state = applyCommands(STATE, [buildSmallModel(STATE).buttons.skip.command]);

  expect(buildSmallModel(state).body).toMatchObject({ title: 'Gas', overline: 'Next · 3 left' });
});

test('wraps to the first item after a check of the last', () => {
  const state = checkItems({ ...STATE, widgetPage: { lockPage: 0, nextIndex: 2 } }, ['light']);

  expect(buildSmallModel(state).body.title).toBe('Door');
});

test('has no skip button for the only remaining item', () => {
  expect(buildSmallModel(checkItems(STATE, ['door', 'gas'])).buttons).toEqual({});
});

test('has no skip button on the lock screen', () => {
  expect(buildCircularModel(STATE).buttons).toEqual({});
});

test('captions an item that shares its icon on the lock screen', () => {
  expect(buildCircularModel(buildChecklistState(['Front door', 'Back door'])).body.caption).toBe(
    'Front',
  );
});
