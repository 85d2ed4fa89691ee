import { createColdDevice, createDevice, listLabels, listTapTargets, listTexts } from './support';
import { buildCounter, buildDate, buildItems, buildState } from '../support/builders';
import { readSnapshotState } from '../support/storage';

const state = buildState({
  items: buildItems('Door', 'Gas'),
  counters: [buildCounter({ name: 'Water', value: 7 })],
});

function buildCounterClick(type) {
  return { clickAction: 'RUN_COMMAND', clickActionData: { type, counterId: 'water' } };
}

describe('a failed snapshot read', () => {
  async function runUnreadableTask(widgetAction, click) {
    const device = createColdDevice({ state });
    device.sharedStore.shouldFailReads = true;
    await device.runTask('counter', widgetAction, click);
    return device;
  }

  test('draws nothing for a tap', async () => {
    const device = await runUnreadableTask('WIDGET_CLICK', buildCounterClick('incrementCounter'));
    expect(device.widgetHost.draws).toEqual([]);
  });

  test('writes nothing for a tap', async () => {
    const device = await runUnreadableTask('WIDGET_CLICK', buildCounterClick('incrementCounter'));
    expect(readSnapshotState(device)).toEqual(state);
    expect(JSON.parse(device.keyValueStorage.values.get('counters'))).toEqual(state.counters);
  });

  test('draws nothing for an update, even from an earlier load', async () => {
    const device = await createDevice({ state });
    device.widgetHost.draws = [];
    device.sharedStore.shouldFailReads = true;
    await device.runTask('counter', 'WIDGET_UPDATE');
    expect(device.widgetHost.draws).toEqual([]);
  });

  test('sets the alarm to retry an update after 15 minutes', async () => {
    const device = await runUnreadableTask('WIDGET_UPDATE');
    expect(device.widgetHost.refreshDate).toEqual(buildDate('08:27'));
  });

  test('makes a new widget ask to open the app', async () => {
    const device = await runUnreadableTask('WIDGET_ADDED');
    expect(listTapTargets(device.getTree('counter'))).toMatchObject([
      { accessibilityLabel: 'Open Doorstep', clickAction: 'OPEN_APP' },
    ]);
  });
});

describe('a failed snapshot write', () => {
  test('never shows the tapped item as checked', async () => {
    const device = await createDevice({ state });
    device.sharedStore.shouldFailWrites = true;
    await device.tapWidget('singleItem', 'Check Gas');
    await device.runTask('singleItem', 'WIDGET_UPDATE');
    expect(listTexts(device.getTree('singleItem'))).toEqual(['Gas', 'Tap to check']);
  });

  test('counts once when the user taps again', async () => {
    const device = await createDevice({ state });
    device.sharedStore.shouldFailWrites = true;
    await device.tapWidget('counter', 'Water, 7. Add one');
    device.sharedStore.shouldFailWrites = false;
    await device.tapWidget('counter', 'Water, 7. Add one');
    expect(listLabels(device.getTree('counter'))).toEqual(['Water, 8. Add one']);
  });
});

test('a command that widgets may not send is logged, and the task resolves', async () => {
  const device = createColdDevice({ state });
  await device.runTask('counter', 'WIDGET_CLICK', buildCounterClick('resetCounter'));
  expect(await device.listLoggedReasons()).toEqual([
    'WIDGET_CLICK failed: command.type "resetCounter" is not allowed from a widget',
  ]);
});

test('the widgets are drawn although the alarm cannot be set', async () => {
  const device = await createDevice({ state });
  device.widgetHost.scheduleRefresh = () => Promise.reject(new Error('Simulated alarm failure'));
  await device.tapWidget('counter', 'Water, 7. Add one');
  expect(listLabels(device.getTree('counter'))).toEqual(['Water, 8. Add one']);
});
