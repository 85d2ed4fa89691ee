/**
 * Faults that users reported in similar apps.
 *
 * @jest-environment ./test/support/TimeZoneEnvironment.js
 */
import { createFakeAdapters } from './fakes/createFakeAdapters';
import {
  applyCommands,
  buildAddCommand,
  buildChecklistState,
  buildDate,
  buildRenderOptions,
  checkItems,
  NOW,
} from './support/builders';
import { listCheckedNames, listNames, listWidgetItemIds } from './support/selectors';
import {
  commitFromExtension,
  launchWithState,
  readSnapshotState,
  submitAndWait,
  waitUntilIdle,
} from './support/storage';
import { CHECK_GAS, INCREMENT_WATER, STORED_STATE } from './support/storeFixtures';
import { createModelBuilder } from './support/widgetModels';
import { applyWidgetCommand } from '../src/core/commands';
import { applyReturn } from '../src/core/cycle';
import { describeCheckTime } from '../src/core/describeCheckTime';
import { buildWidgetTimeline } from '../src/core/widgets/widgetModel';
import { createAppStore } from '../src/store/createAppStore';
import { readRecords } from '../src/store/recordStorage';

const NAMES = ['Door', 'Gas', 'Light', 'Window', 'Aircon'];
const ITEM_IDS = ['door', 'gas', 'light', 'window', 'aircon'];
const STATE = buildChecklistState(NAMES);
const NEXT_DAY_STATE = buildChecklistState(NAMES, 'nextDay');
const LARGE_WIDGET = { kind: 'homeChecklist', size: 'large' };

const buildGasModel = createModelBuilder({ kind: 'singleItem', size: 'small', itemId: 'gas' });

test("widget keeps yesterday's checks: the midnight entry shows all five items", () => {
  const now = buildDate('22:00');
  const timeline = buildWidgetTimeline(
    checkItems(NEXT_DAY_STATE, ITEM_IDS, now),
    LARGE_WIDGET,
    buildRenderOptions({ now }),
  );
  const { model } = timeline.find(({ date }) => date.toISOString() === '2027-01-09T05:00:00.000Z');

  expect(listWidgetItemIds(model)).toEqual(ITEM_IDS);
});

test('widget shows one day and writes to another: the return applies before the tap', () => {
  const completedState = checkItems(NEXT_DAY_STATE, ITEM_IDS, buildDate('22:00'));
  const { state } = applyWidgetCommand(completedState, CHECK_GAS, buildDate('00:01', 1));

  expect(listCheckedNames(state)).toEqual(['Gas']);
});

describe.each(['1h', 'nextDay'])(
  'unfinished list stays hidden, with the delay %s',
  (returnDelay) => {
    const monday = new Date(2027, 0, 4, 8, 12);
    const tuesday = new Date(2027, 0, 5, 8, 0);
    const state = checkItems(
      buildChecklistState(NAMES, returnDelay),
      ['door', 'gas', 'light'],
      monday,
    );

    test('all five items remain on Tuesday', () => {
      expect(listWidgetItemIds(createModelBuilder(LARGE_WIDGET)(state, { now: tuesday }))).toEqual(
        ITEM_IDS,
      );
    });

    test("Monday's three checks read as last checked yesterday", () => {
      const texts = applyReturn(state, tuesday).items.map((item) =>
        describeCheckTime(item, buildRenderOptions({ now: tuesday })),
      );

      expect(texts).toEqual([...Array(3).fill('last checked yesterday 8:12 AM'), null, null]);
    });
  },
);

test.each([
  ['a 25-hour day', 'America/New_York', '2027-11-07T00:30', '2027-11-08T05:00:00.000Z'],
  ['a 23-hour day', 'America/New_York', '2027-03-14T00:30', '2027-03-15T04:00:00.000Z'],
  ['a skipped midnight', 'America/Santiago', '2024-09-07T22:00', '2024-09-08T04:00:00.000Z'],
  ['a day from 01:00', 'America/Santiago', '2024-09-08T22:00', '2024-09-09T03:00:00.000Z'],
  ['a repeated midnight', 'America/Havana', '2024-11-02T22:00', '2024-11-03T04:00:00.000Z'],
  ['a 30-minute shift', 'Australia/Lord_Howe', '2024-10-06T00:30', '2024-10-06T13:00:00.000Z'],
])('daylight saving: nextDay handles %s in %s', (_, timeZone, localTime, expectedReturnAt) => {
  globalThis.setTimeZone(timeZone);

  expect(checkItems(NEXT_DAY_STATE, ITEM_IDS, new Date(localTime)).cycle.returnAt).toBe(
    expectedReturnAt,
  );
});

describe('read before the first unlock', () => {
  async function tapWhileUnreadable() {
    const adapters = createFakeAdapters({ state: STATE });
    adapters.sharedStore.shouldFailReads = true;
    const { runWidgetCommand, reloadWidgets } = createAppStore(adapters).getState();
    await runWidgetCommand(CHECK_GAS);
    await reloadWidgets();
    return adapters;
  }

  test('no record is written', async () => {
    const adapters = await tapWhileUnreadable();

    expect(readSnapshotState(adapters)).toEqual(STATE);
    expect(await readRecords(adapters.keyValueStorage)).toEqual(STATE);
  });

  test('the widget keeps its last entry', async () => {
    expect((await tapWhileUnreadable()).reloadWidgets).not.toHaveBeenCalled();
  });
});

test('fast taps miscounted: 20 concurrent increments from 7 give 27', async () => {
  const { store, adapters } = await launchWithState(STORED_STATE);
  const { submitCommand, runWidgetCommand } = store.getState();
  const writers = [
    submitCommand,
    runWidgetCommand,
    (command) => commitFromExtension(adapters, command),
  ];
  for (let tapIndex = 0; tapIndex < 20; tapIndex += 1) {
    writers[tapIndex % writers.length](INCREMENT_WATER);
    // One microtask, so that the next tap lands inside a commit in progress.
    await Promise.resolve();
  }
  await waitUntilIdle();

  expect(readSnapshotState(adapters).counters[0].value).toBe(27);
});

test('widget change lost: a widget check survives a rename before the app reloads', async () => {
  const { store, adapters } = await launchWithState(STATE);
  commitFromExtension(adapters, CHECK_GAS);
  await submitAndWait(store, buildAddCommand('Front door', { type: 'updateItem', itemId: 'door' }));

  expect(readSnapshotState(adapters).items.slice(0, 2)).toMatchObject([
    { name: 'Front door' },
    { name: 'Gas', checkedAt: '2027-01-08T13:12:00.000Z' },
  ]);
});

describe('configured item deleted', () => {
  const state = applyCommands(STATE, [
    { type: 'deleteItem', itemId: 'gas' },
    buildAddCommand('Gas', { itemId: 'new-gas' }),
  ]);

  test('the Single widget shows "Choose item"', () => {
    expect(buildGasModel(state).body.title).toBe('Choose item');
  });

  test('a tap with the old id changes nothing', () => {
    expect(applyWidgetCommand(state, CHECK_GAS, NOW).state).toBe(state);
  });
});

describe('emoji cut in half', () => {
  const { Segmenter } = Intl;

  afterEach(() => {
    Intl.Segmenter = Segmenter;
  });

  test('the icon is the whole emoji without Intl.Segmenter', () => {
    delete Intl.Segmenter;

    // A new module registry, since a module could have captured Intl.Segmenter on import.
    jest.isolateModules(() => {
      const { pickIconKey } = require('../src/core/icons/pickIconKey');

      expect(pickIconKey('👨‍👩‍👧 reunion')).toBe('letter:👨‍👩‍👧');
    });
  });
});

test.each([
  ['one syllable', '문'],
  ['three jamo', '\u1106\u116e\u11ab'],
])('Hangul composition broken: 29 characters and 문 as %s are saved', (_, suffix) => {
  const { items } = applyCommands(STATE, [buildAddCommand(`${'가'.repeat(29)}${suffix}`)]);

  expect(items[5].name).toBe(`${'가'.repeat(29)}문`);
});

test.each([
  ['checked 20:12', { uses24HourClock: true }],
  ['checked 8:12 PM', { uses24HourClock: false }],
  ['오후 8:12 확인', { language: 'ko' }],
])('clock setting ignored: app and widget both read "%s"', (expectedText, deviceOptions) => {
  const renderOptions = buildRenderOptions({ now: buildDate('20:12'), ...deviceOptions });
  const state = checkItems(STATE, ['gas'], renderOptions.now);

  expect(describeCheckTime(state.items[1], renderOptions)).toBe(expectedText);
  expect(buildGasModel(state, renderOptions).body.caption).toBe(expectedText);
});

describe('data lost on a bad record', () => {
  const invalidItem = { ...STATE.items[2], name: 42 };
  const state = { ...STATE, items: STATE.items.with(2, invalidItem) };

  test('the other four items load', async () => {
    const { store } = await launchWithState(state);

    expect(listNames(store.getState().visibleState.items)).toEqual([
      'Door',
      'Gas',
      'Window',
      'Aircon',
    ]);
  });

  test('the fifth item is in the error log', async () => {
    const { store } = await launchWithState(state);

    expect(await store.getState().errorLog.readEntries()).toMatchObject([
      { reason: expect.stringContaining('name'), rawJson: JSON.stringify(invalidItem) },
    ]);
  });
});
