import { createDevice, listLabels, listTexts } from './support';
import { buildDate, buildItems, buildState, checkItems, NOW } from '../support/builders';

const state = buildState({
  items: buildItems('Door', 'Gas'),
  settings: { returnDelay: '5m' },
  parking: { floor: -3, updatedAt: NOW.toISOString() },
});
const completedState = checkItems(state, ['door', 'gas']);

describe('the alarm', () => {
  test('is set for returnAt after the last check', async () => {
    const device = await createDevice({ state: checkItems(state, ['door']) });
    await device.tapWidget('lockChecklist', 'Check Gas');
    expect(device.widgetHost.refreshDate).toEqual(buildDate('08:17'));
  });

  test('is set for the expiry of a check in an unfinished cycle', async () => {
    const device = await createDevice({ state });
    await device.tapWidget('lockChecklist', 'Check Gas');
    expect(device.widgetHost.refreshDate).toEqual(buildDate('14:12'));
  });

  test('is set for midnight after the return', async () => {
    const device = await createDevice({ state: completedState });
    device.clock.now = buildDate('08:17');
    await device.runTask('lockChecklist', 'WIDGET_UPDATE');
    expect(device.widgetHost.refreshDate).toEqual(buildDate('00:00', 1));
  });

  test('is set again by an update that changes no record, as after a reboot', async () => {
    const device = await createDevice({ state: completedState });
    device.widgetHost.refreshDate = null;
    await device.runTask('lockChecklist', 'WIDGET_UPDATE');
    expect(device.widgetHost.refreshDate).toEqual(buildDate('08:17'));
  });

  test('is not set while no widget is placed', async () => {
    const device = await createDevice({ state: completedState, widgetInfos: [] });
    expect(device.widgetHost.refreshDate).toBeNull();
  });
});

describe('at returnAt', () => {
  async function createDeviceAtReturn() {
    const device = await createDevice({ state: completedState });
    device.clock.now = buildDate('08:17');
    return device;
  }

  test('an update shows the items again', async () => {
    const device = await createDeviceAtReturn();
    await device.runTask('homeChecklist', 'WIDGET_UPDATE');
    expect(listTexts(device.getTree('homeChecklist'))).toEqual(['2 left to check', 'Door', 'Gas']);
  });

  test('an update shows the items again although the return cannot be written', async () => {
    const device = await createDeviceAtReturn();
    device.sharedStore.shouldFailWrites = true;
    await device.runTask('homeChecklist', 'WIDGET_UPDATE');
    expect(listTexts(device.getTree('homeChecklist'))).toEqual(['2 left to check', 'Door', 'Gas']);
  });

  test('a tap on "All checked" refreshes the other widgets too', async () => {
    const device = await createDeviceAtReturn();
    await device.tapWidget('lockChecklist', 'All checked, 8:12 AM');
    expect(listLabels(device.getTree('singleItem'))).toEqual(['Check Gas, last checked 8:12 AM']);
  });
});

test('an update at midnight marks the times of the day before', async () => {
  const device = await createDevice({ state });
  device.clock.now = buildDate('00:00', 1);
  await device.runTask('parking', 'WIDGET_UPDATE');
  expect(listTexts(device.getTree('parking'))).toEqual(['Parking', 'B3', 'yesterday 8:12 AM']);
});
