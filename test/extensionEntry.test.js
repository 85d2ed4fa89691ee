import {
  buildCounter,
  buildDate,
  buildItems,
  buildRenderOptions,
  buildState,
  checkItems,
  NOW,
} from './support/builders';
import { applyWidgetCommand } from '../src/core/commands';
import { serializeSnapshot } from '../src/core/snapshot';
import { buildWidgetModel, WIDGET_SIZES_BY_KIND } from '../src/core/widgets/widgetModel';
import { encodeModel } from '../src/extension/nativeTimeline';
import {
  buildTimeline,
  describeItemStatus,
  listWidgetOptions,
  runCommand,
} from '../src/extensionEntry';

const STATE = buildState({
  items: buildItems('Door', 'Gas', 'Light', 'Window'),
  counters: [buildCounter({ value: 7 })],
  parking: { floor: -3, updatedAt: NOW.toISOString() },
});
const ALL_CHECKED_STATE = checkItems(STATE, ['door', 'gas', 'light', 'window']);
const INVALID_ITEM_STATE = { ...STATE, items: [STATE.items[0], { ...STATE.items[1], name: 42 }] };

const CHECK_DOOR = { type: 'checkItem', itemId: 'door' };
const INCREMENT_WATER = { type: 'incrementCounter', counterId: 'water' };

function callEntry(entryFunction, snapshotText, parameters, now = NOW) {
  const device = { now: now.getTime(), languageTag: 'en-US', uses24HourClock: false };
  return JSON.parse(entryFunction(JSON.stringify({ device, snapshotText, parameters })));
}

function applyToText(snapshotText, command, now) {
  const parameters = { commandJson: JSON.stringify(command) };
  return callEntry(runCommand, snapshotText, parameters, now).nextSnapshotText;
}

function applyToState(state, command, now) {
  return JSON.parse(applyToText(serializeSnapshot(state), command, now));
}

function buildConfig(kind) {
  return { kind, size: WIDGET_SIZES_BY_KIND[kind][0], itemId: 'door', counterId: 'water' };
}

function buildEntries(state, kind) {
  return callEntry(buildTimeline, serializeSnapshot(state), buildConfig(kind));
}

describe('runCommand', () => {
  test.each([
    CHECK_DOOR,
    INCREMENT_WATER,
    { type: 'addItem', itemId: 'keys', name: 'Keys', repeat: false, manualIconKey: null },
    { type: 'advanceLockPage' },
    { type: 'advanceNextIndex' },
    { type: 'stepParkingFloor', direction: 1 },
  ])('writes for $type what the core gives for the whole state', (command) => {
    const expectedText = serializeSnapshot(applyWidgetCommand(STATE, command, NOW).state);

    expect(applyToText(serializeSnapshot(STATE), command)).toBe(expectedText);
  });

  test('completes a cycle with the stored return delay', () => {
    const state = buildState({ items: buildItems('Door'), settings: { returnDelay: '5m' } });

    expect(applyToState(state, CHECK_DOOR).cycle.returnAt).toBe('2027-01-08T13:17:00.000Z');
  });

  test('applies a due return before a check', () => {
    const { items } = applyToState(ALL_CHECKED_STATE, CHECK_DOOR, buildDate('10:00'));

    expect(items.filter((item) => item.checkedAt).map((item) => item.name)).toEqual(['Door']);
  });

  test('leaves a due return pending when the command reads no items', () => {
    const { cycle } = applyToState(ALL_CHECKED_STATE, INCREMENT_WATER, buildDate('10:00'));

    expect(cycle.returnAt).toBe('2027-01-08T14:12:00.000Z');
  });

  test('writes nothing for the id of a deleted item', () => {
    expect(applyToText(serializeSnapshot(STATE), { ...CHECK_DOOR, itemId: 'deleted' })).toBeNull();
  });

  test.each([undefined, '{"items":'])('throws when snapshotText is %p', (snapshotText) => {
    expect(() => applyToText(snapshotText, CHECK_DOOR)).toThrow('missing or unparsable');
  });

  test('throws for a newer schemaVersion', () => {
    expect(() => applyToState({ ...STATE, schemaVersion: 2 }, CHECK_DOOR)).toThrow('is newer');
  });

  test('throws for a check beside an invalid item, which could complete the cycle early', () => {
    expect(() => applyToState(INVALID_ITEM_STATE, CHECK_DOOR)).toThrow('"items" at index 1');
  });

  test('keeps an invalid item as stored when it increments a counter', () => {
    const { items } = applyToState(INVALID_ITEM_STATE, INCREMENT_WATER);

    expect(items.map((item) => item.name)).toEqual(['Door', 42]);
  });

  test('appends to a history that has an invalid entry', () => {
    const { history } = applyToState({ ...STATE, history: [null] }, CHECK_DOOR);

    expect(history).toMatchObject([null, { name: 'Door' }]);
  });
});

describe('buildTimeline', () => {
  test.each(Object.keys(WIDGET_SIZES_BY_KIND))(
    'shows in %s what the core gives for the whole state',
    (kind) => {
      const state = { ...STATE, widgetPage: { lockPage: 1, nextIndex: 1 } };
      const expectedModel = encodeModel(
        buildWidgetModel(state, buildConfig(kind), buildRenderOptions()),
      );

      expect(buildEntries(state, kind)[0].model).toEqual(expectedModel);
    },
  );

  test('gives each button its command as JSON text', () => {
    const [{ model }] = buildEntries(STATE, 'lockChecklist');

    expect(model.buttons.page.commandJson).toBe('{"type":"advanceLockPage"}');
  });

  test('leaves out the midnights at which the model does not change', () => {
    expect(buildEntries(STATE, 'lockChecklist')).toHaveLength(1);
  });

  test('throws for a checklist widget when an item is invalid', () => {
    expect(() => buildEntries(INVALID_ITEM_STATE, 'lockChecklist')).toThrow('invalid record');
  });

  test('shows the parking floor when an item is invalid', () => {
    expect(buildEntries(INVALID_ITEM_STATE, 'parking')[0].model.body.value).toBe('B3');
  });
});

describe('listWidgetOptions', () => {
  test('lists items in display order', () => {
    const state = buildState({ items: buildItems('Door', 'Gas').reverse() });

    expect(callEntry(listWidgetOptions, serializeSnapshot(state), { recordKind: 'items' })).toEqual(
      [
        { id: 'door', name: 'Door' },
        { id: 'gas', name: 'Gas' },
      ],
    );
  });

  test('lists nothing before the first launch', () => {
    expect(callEntry(listWidgetOptions, undefined, { recordKind: 'items' })).toEqual([]);
  });
});

describe('describeItemStatus', () => {
  test('does not report a check whose cycle has returned', () => {
    const snapshotText = serializeSnapshot(ALL_CHECKED_STATE);

    expect(callEntry(describeItemStatus, snapshotText, { itemId: 'gas' }, buildDate('10:00'))).toBe(
      'Gas is not checked right now. You last checked it at 8:12 AM.',
    );
  });
});
