import { render } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

import { createFakeWidgetHost, PLACED_WIDGETS } from './createFakeWidgetHost';
import { fakeNativeModule } from './fakeNativeModule';
import { addWidgetAdapters } from '../../src/androidWidgets/addWidgetAdapters';
import { registerEntryPoints } from '../../src/platform/registerEntryPoints';
import { createAppStore } from '../../src/store/createAppStore';
import { advanceTime, createScreenAdapters, pressButton } from '../screens/support';
import { buildCounter, buildState } from '../support/builders';
import { readSnapshotState } from '../support/storage';

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent').mockImplementation();
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();

function startRuntime() {
  const adapters = addWidgetAdapters({
    ...createScreenAdapters({ state: buildState({ counters: [buildCounter({ name: 'Water' })] }) }),
    widgetHost: createFakeWidgetHost(),
    closeQuickAdd: jest.fn(),
  });
  registerEntryPoints(createAppStore(adapters), adapters);
  return adapters;
}

function getEntryPoint(registerMock, key) {
  const [, provideEntryPoint] = registerMock.mock.calls.find(([callKey]) => callKey === key);
  return provideEntryPoint();
}

async function startActivity(componentName, initialProps) {
  const Root = getEntryPoint(registerComponent, componentName);
  render(<Root {...initialProps} />);
  await advanceTime();
}

test('the headless task runs a click in the form that native code sends', async () => {
  const adapters = startRuntime();
  const runHeadlessTask = getEntryPoint(registerHeadlessTask, 'RNWidgetBackgroundTask');
  await runHeadlessTask({
    ...PLACED_WIDGETS.parking,
    widgetAction: 'WIDGET_CLICK',
    clickAction: 'RUN_COMMAND',
    clickActionData: '{"type":"stepParkingFloor","direction":-1}',
  });
  expect(readSnapshotState(adapters).parking.floor).toBe(-1);
});

test('Close finishes the quick add activity', async () => {
  const adapters = startRuntime();
  await startActivity('quickAdd');
  await pressButton('Close');
  expect(adapters.closeQuickAdd).toHaveBeenCalledTimes(1);
});

test.each([
  ['Water, 0', 'ok'],
  ['Close', 'cancel'],
])(
  '"%s" ends the configuration activity with the result %s',
  async (buttonName, expectedResult) => {
    startRuntime();
    await startActivity('RNWidgetConfigurationScreen', {
      widgetInfo: PLACED_WIDGETS.counter,
    });
    await pressButton(buttonName);
    expect(fakeNativeModule.finishWidgetConfiguration.mock.calls).toEqual([[6, expectedResult]]);
  },
);
