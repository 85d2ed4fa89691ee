import {
  createColdDevice,
  createDevice,
  getTapTarget,
  listLabels,
  listTapTargets,
  listTexts,
} from './support';
import { buildCounter, buildItems, buildState, NOW } from '../support/builders';
import { readSnapshotState } from '../support/storage';

const state = buildState({
  items: buildItems('Door', 'Gas', 'Light', 'Window', 'Aircon'),
  parking: { floor: 1, updatedAt: NOW.toISOString() },
  counters: [buildCounter({ name: 'Water', value: 7 })],
});

describe('lock checklist with five items', () => {
  async function openSecondPage() {
    const device = await createDevice({ state });
    await device.tapWidget('lockChecklist', 'Next page, showing 1 of 2');
    return device;
  }

  test('shows page 2 after a tap on ›', async () => {
    const device = await openSecondPage();
    expect(listLabels(device.getTree('lockChecklist'))).toEqual([
      '5 left to check',
      'Check Window',
      'Check Aircon',
      'Next page, showing 2 of 2',
      'Add item',
    ]);
  });

  test('removes a tapped item', async () => {
    const device = await openSecondPage();
    await device.tapWidget('lockChecklist', 'Check Window');
    expect(listLabels(device.getTree('lockChecklist'))).toEqual([
      '4 left to check',
      'Check Aircon',
      'Next page, showing 2 of 2',
      'Add item',
    ]);
  });

  test('commits the check of a tapped item', async () => {
    const device = await openSecondPage();
    await device.tapWidget('lockChecklist', 'Check Window');
    expect(readSnapshotState(device).items[3].checkedAt).toBe('2027-01-08T13:12:00.000Z');
  });
});

describe('counter at 7', () => {
  test('shows 8 after a tap', async () => {
    const device = await createDevice({ state });
    await device.tapWidget('counter', 'Water, 7. Add one');
    expect(listTexts(device.getTree('counter'))).toEqual(['Water', '8', '8:12 AM', '+1']);
  });

  test('shows 0 after a reset in the app', async () => {
    const device = await createDevice({ state });
    device.store.getState().submitCommand({ type: 'resetCounter', counterId: 'water' });
    await device.store.getState().loadSnapshot();
    expect(listLabels(device.getTree('counter'))).toEqual(['Water, 0. Add one']);
  });

  test('offers no action but the increment', async () => {
    const device = await createDevice({ state });
    expect(listTapTargets(device.getTree('counter'))).toMatchObject([
      { clickActionData: { type: 'incrementCounter', counterId: 'water' } },
    ]);
  });

  test('counts 20 overlapping taps', async () => {
    const device = await createDevice({ state });
    await Promise.all(
      Array.from({ length: 20 }, () => device.tapWidget('counter', 'Water, 7. Add one')),
    );
    expect(readSnapshotState(device).counters[0].value).toBe(27);
  });

  test('ends on the new value when a system update overlaps a tap', async () => {
    const device = await createDevice({ state });
    await Promise.all([
      device.runTask('counter', 'WIDGET_UPDATE'),
      device.tapWidget('counter', 'Water, 7. Add one'),
    ]);
    expect(listLabels(device.getTree('counter'))).toEqual(['Water, 8. Add one']);
  });
});

test('parking shows B2 after two taps down from 1F', async () => {
  const device = await createDevice({ state });
  await device.tapWidget('parking', 'Floor down');
  await device.tapWidget('parking', 'Floor down');
  expect(listTexts(device.getTree('parking'))).toEqual(['Parking', 'B2', '8:12 AM']);
});

test('Next check skips an item without checking it', async () => {
  const device = await createDevice({ state });
  await device.tapWidget('nextCheck', 'Skip Door');
  expect(listTexts(device.getTree('nextCheck'))).toEqual(['Next · 5 left', 'Gas']);
});

test('a double tap on Next check checks one item', async () => {
  const device = await createDevice({ state });
  await Promise.all([
    device.tapWidget('nextCheck', 'Check Door, 5 left'),
    device.tapWidget('nextCheck', 'Check Door, 5 left'),
  ]);
  expect(listTexts(device.getTree('nextCheck'))).toEqual(['Next · 4 left', 'Gas']);
});

test('a check in one widget shows in another', async () => {
  const device = await createDevice({ state });
  await device.tapWidget('homeChecklist', 'Check Gas');
  expect(listLabels(device.getTree('singleItem'))).toEqual(['Gas, checked 8:12 AM']);
});

test('+ opens the Add screen', async () => {
  const device = await createDevice({ state });
  expect(getTapTarget(device.getTree('lockChecklist'), 'Add item')).toMatchObject({
    clickAction: 'OPEN_URI',
    clickActionData: { uri: 'app://add' },
  });
});

test('the header of the home checklist opens the app', async () => {
  const device = await createDevice({ state });
  expect(getTapTarget(device.getTree('homeChecklist'), '5 left to check').clickAction).toBe(
    'OPEN_APP',
  );
});

describe('a task with nothing loaded', () => {
  const CHECK_GAS = {
    clickAction: 'RUN_COMMAND',
    clickActionData: { type: 'checkItem', itemId: 'gas' },
  };

  test('commits its tap', async () => {
    const device = createColdDevice({ state });
    await device.runTask('singleItem', 'WIDGET_CLICK', CHECK_GAS);
    expect(readSnapshotState(device).items[1].checkedAt).toBe('2027-01-08T13:12:00.000Z');
  });

  test('draws every widget once before it ends', async () => {
    const device = createColdDevice({ state });
    await device.runTask('singleItem', 'WIDGET_CLICK', CHECK_GAS);
    expect(device.widgetHost.draws.map(({ widgetId }) => widgetId)).toEqual([1, 2, 3, 4, 5, 6]);
  });

  test.each(['WIDGET_ADDED', 'WIDGET_UPDATE', 'WIDGET_RESIZED'])(
    'draws only its own widget for %s',
    async (widgetAction) => {
      const device = createColdDevice({ state });
      await device.runTask('parking', widgetAction);
      expect(device.widgetHost.draws.map(({ widgetId }) => widgetId)).toEqual([5]);
    },
  );

  test('draws a widget that is added before the first launch of the app', async () => {
    const device = createColdDevice();
    await device.runTask('homeChecklist', 'WIDGET_ADDED');
    expect(listTexts(device.getTree('homeChecklist'))).toEqual(['Nothing to check yet']);
  });
});
