import { buildWidgetTimeline } from '../../../src/core/widgets/widgetModel';
import {
  buildChecklistState,
  buildCounter,
  buildDate,
  buildRenderOptions,
  checkItems,
  NOW,
} from '../../support/builders';
import { listWidgetItemIds } from '../../support/selectors';

const STATE = buildChecklistState(['Door', 'Gas', 'Light']);

/** Returns `[date, itemIds]` for each entry of the lock checklist before the next midnight. */
function listTodayEntries(state) {
  const widgetConfig = { kind: 'lockChecklist', size: 'rectangular' };
  return buildWidgetTimeline(state, widgetConfig, buildRenderOptions())
    .filter(({ date }) => date < buildDate('00:00', 1))
    .map(({ date, model }) => [date, listWidgetItemIds(model)]);
}

function checkDoorThenGas(doorCheckTime) {
  return checkItems(checkItems(STATE, ['door'], buildDate(doorCheckTime)), ['gas']);
}

test('has an entry at returnAt', () => {
  expect(listTodayEntries(checkItems(STATE, ['door', 'gas', 'light']))).toEqual([
    [NOW, []],
    [buildDate('09:12'), ['door', 'gas', 'light']],
  ]);
});

test('applies a past return in the first entry', () => {
  const state = checkItems(STATE, ['door', 'gas', 'light'], buildDate('06:00'));

  expect(listTodayEntries(state)).toEqual([[NOW, ['door', 'gas', 'light']]]);
});

test('shares one entry between expiries 5 minutes apart', () => {
  expect(listTodayEntries(checkDoorThenGas('08:07'))).toEqual([
    [NOW, ['light']],
    [buildDate('14:12'), ['door', 'gas', 'light']],
  ]);
});

test('has separate entries for expiries more than 5 minutes apart', () => {
  expect(listTodayEntries(checkDoorThenGas('08:06'))).toEqual([
    [NOW, ['light']],
    [buildDate('14:06'), ['door', 'light']],
    [buildDate('14:12'), ['door', 'gas', 'light']],
  ]);
});

test.each([
  ['parking', ''],
  ['counter', ''],
  ['singleItem', 'last checked '],
])('updates the day in %s at the next two midnights', (kind, prefix) => {
  const timestamp = NOW.toISOString();
  const state = {
    ...buildChecklistState([{ name: 'Door', lastCheckedAt: timestamp }]),
    parking: { floor: 2, updatedAt: timestamp },
    counters: [buildCounter({ updatedAt: timestamp })],
  };
  const widgetConfig = { kind, size: 'small', itemId: 'door', counterId: 'water' };
  const timeline = buildWidgetTimeline(state, widgetConfig, buildRenderOptions());

  expect(timeline.map(({ date, model }) => [date, model.body.caption])).toEqual([
    [NOW, `${prefix}8:12 AM`],
    [buildDate('00:00', 1), `${prefix}yesterday 8:12 AM`],
    [buildDate('00:00', 2), `${prefix}Jan 8, 8:12 AM`],
  ]);
});
