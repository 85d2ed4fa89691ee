import { serializeSnapshot } from '../../src/core/snapshot';
import { WIDGET_SIZES_BY_KIND } from '../../src/core/widgets/widgetModel';
import {
  buildCounter,
  buildItems,
  buildNumberedNames,
  buildState,
  checkItems,
  NOW,
} from '../support/builders';

const fiveItems = buildState({
  items: buildItems('Door', 'Gas', 'Light', 'Window', 'Aircon'),
  counters: [buildCounter({ name: 'Water', value: 7 }), buildCounter({ name: 'Taps', value: 0 })],
  parking: { floor: 1, updatedAt: NOW.toISOString() },
});

/** Keyed by the cases of the Swift enum `Fixture`. */
const STATES = {
  empty: buildState(),
  fiveItems,
  gasChecked: checkItems(fiveItems, ['gas']),
  allChecked: checkItems(fiveItems, ['door', 'gas', 'light', 'window', 'aircon']),
  fiftyItems: buildState({ items: buildItems(...buildNumberedNames('Item', 50)) }),
};

export const FIXTURES = {
  sizesByKind: WIDGET_SIZES_BY_KIND,
  snapshotTexts: Object.fromEntries(
    Object.entries(STATES).map(([name, state]) => [name, serializeSnapshot(state)]),
  ),
};
