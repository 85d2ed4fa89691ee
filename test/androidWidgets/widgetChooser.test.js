import { screen } from '@testing-library/react-native';

import { createFakeWidgetHost, PLACED_WIDGETS } from './createFakeWidgetHost';
import { pressHardwareBack } from './pressHardwareBack';
import { getDrawnTree, listLabels } from './support';
import { addWidgetAdapters } from '../../src/androidWidgets/addWidgetAdapters';
import WidgetChooserScreen from '../../src/screens/WidgetChooserScreen';
import WidgetChooserRoot from '../../src/WidgetChooserRoot';
import {
  createScreenAdapters,
  launchApp,
  openLink,
  pressAt,
  pressButton,
  typeName,
} from '../screens/support';
import { buildCounter, buildItems, buildState } from '../support/builders';

const GAS_OPTION = 'Gas, Comes back every time';

function createAdapters(options) {
  const state = buildState({
    items: buildItems('Gas', { name: 'Parcel', repeat: false }),
    counters: [buildCounter({ name: 'Water', value: 1240 })],
  });
  return addWidgetAdapters({
    ...createScreenAdapters({ state, ...options }),
    widgetHost: createFakeWidgetHost(),
    WidgetChooserScreen,
  });
}

function listWidgetLabels({ widgetHost }, kind) {
  return listLabels(getDrawnTree(widgetHost, kind));
}

describe('the configuration activity', () => {
  async function openChooser(widgetKind, adapters = createAdapters()) {
    const { widgetId } = PLACED_WIDGETS[widgetKind];
    const chooserProps = { widgetKind, widgetId, onSaved: jest.fn(), onCancel: jest.fn() };
    await launchApp(adapters, (rootProps) => (
      <WidgetChooserRoot {...rootProps} {...chooserProps} />
    ));
    return { ...adapters, ...chooserProps };
  }

  test('draws the selected item', async () => {
    const device = await openChooser('singleItem');
    await pressButton(GAS_OPTION);
    expect(listWidgetLabels(device, 'singleItem')).toEqual(['Check Gas']);
  });

  test('draws the selected counter', async () => {
    const device = await openChooser('counter');
    await pressButton('Water, 1,240');
    expect(listWidgetLabels(device, 'counter')).toEqual(['Water, 1,240. Add one']);
  });

  test('finishes once for taps on two options', async () => {
    const { onSaved } = await openChooser('singleItem');
    pressAt(screen.getByRole('button', { name: GAS_OPTION }), 220);
    await pressButton('Parcel, One time only');
    expect(onSaved).toHaveBeenCalledTimes(1);
  });

  test('cancels on Back', async () => {
    const { onCancel } = await openChooser('singleItem');
    await pressHardwareBack();
    expect(onCancel).toHaveBeenCalledTimes(1);
  });

  test('leaves the widget asking for an item after Choose later', async () => {
    const device = await openChooser('singleItem', createAdapters({ state: buildState() }));
    await pressButton('Choose later');
    expect(listWidgetLabels(device, 'singleItem')).toEqual(['Choose item']);
  });

  test('offers a counter that was added in it', async () => {
    await openChooser('counter', createAdapters({ state: buildState() }));
    await pressButton('Add counter');
    typeName('Laps');
    await pressButton('Save');
    expect(screen.getByRole('button', { name: 'Laps, 0' })).toBeOnTheScreen();
  });

  test('says that a selection could not be saved', async () => {
    const device = await openChooser('singleItem');
    device.keyValueStorage.shouldFailWrites = true;
    await pressButton(GAS_OPTION);
    expect(screen.getByRole('alert')).toHaveTextContent("Couldn't save your choice");
  });

  test('saves a failed selection on Retry', async () => {
    const device = await openChooser('singleItem');
    device.keyValueStorage.shouldFailWrites = true;
    await pressButton(GAS_OPTION);
    device.keyValueStorage.shouldFailWrites = false;
    await pressButton('Retry');
    expect(listWidgetLabels(device, 'singleItem')).toEqual(['Check Gas']);
  });

  test('shows the load error when the snapshot cannot be read', async () => {
    const adapters = createAdapters();
    adapters.sharedStore.shouldFailReads = true;
    await openChooser('singleItem', adapters);
    expect(screen.getByRole('heading', { name: "Couldn't load data" })).toBeOnTheScreen();
  });
});

describe('the link of a widget', () => {
  test('configures that widget in the running app', async () => {
    const adapters = createAdapters();
    await launchApp(adapters);
    await openLink('app://choose/counter/6');
    await pressButton('Water, 1,240');
    expect(listWidgetLabels(adapters, 'counter')).toEqual(['Water, 1,240. Add one']);
  });

  test('leads to the checklist after a cold start and a selection', async () => {
    await launchApp(createAdapters({ initialUrl: 'app://choose/singleItem/4' }));
    await pressButton(GAS_OPTION);
    expect(screen.getByRole('checkbox', { name: /Gas/ })).toBeOnTheScreen();
  });

  test.each(['app://choose/parking/5', 'app://choose/counter/six', 'app://choose/counter'])(
    'is ignored when it is %s',
    async (initialUrl) => {
      await launchApp(createAdapters({ initialUrl }));
      expect(screen.getByRole('checkbox', { name: /Gas/ })).toBeOnTheScreen();
    },
  );

  test('is ignored without the chooser adapter, as on iOS', async () => {
    await launchApp({
      ...createAdapters({ initialUrl: 'app://choose/counter/6' }),
      WidgetChooserScreen: undefined,
    });
    expect(screen.getByRole('checkbox', { name: /Gas/ })).toBeOnTheScreen();
  });
});
