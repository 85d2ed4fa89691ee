import { act, screen } from '@testing-library/react-native';

import {
  advanceTime,
  changeAppState,
  createScreenAdapters,
  getRow,
  launchApp,
  pressButton,
  pressByRole,
  renderApp,
  renderChecklist,
  typeName,
} from './support';
import { buildItems, buildState } from '../support/builders';
import { commitFromExtension, readSnapshotState } from '../support/storage';

describe('loading', () => {
  test('the splash screen stays until the snapshot is read', async () => {
    const adapters = createScreenAdapters();
    adapters.sharedStore.readSnapshot = () => new Promise(jest.fn());

    await launchApp(adapters);

    expect(adapters.hideSplashScreen).not.toHaveBeenCalled();
  });

  test('the splash screen hides after the load', async () => {
    const { hideSplashScreen } = await renderChecklist(['Door']);

    expect(hideSplashScreen).toHaveBeenCalledTimes(1);
  });

  test("a widget's check shows after the change notification", async () => {
    const adapters = await renderChecklist(['Door', 'Gas']);

    commitFromExtension(adapters, { type: 'checkItem', itemId: 'gas' });
    act(adapters.sharedStore.emitChange);
    await advanceTime();

    expect(getRow('Gas')).toBeChecked();
  });

  test('the widgets reload when the app leaves the foreground', async () => {
    const { reloadWidgets } = await renderChecklist(['Door']);
    reloadWidgets.mockClear();

    await changeAppState('background');

    expect(reloadWidgets).toHaveBeenCalledTimes(1);
  });
});

describe('a failed read', () => {
  async function launchWithFailingReads() {
    const adapters = createScreenAdapters({ state: buildState({ items: buildItems('Door') }) });
    adapters.sharedStore.shouldFailReads = true;
    await launchApp(adapters);
    return adapters;
  }

  test('shows the load error', async () => {
    await launchWithFailingReads();

    expect(screen.getByText("Couldn't load data")).toBeOnTheScreen();
  });

  test('is repeated by Retry', async () => {
    const { sharedStore } = await launchWithFailingReads();

    sharedStore.shouldFailReads = false;
    await pressButton('Retry');

    expect(getRow('Door')).toBeOnTheScreen();
  });

  test('hides a checklist that may be out of date', async () => {
    const { sharedStore } = await renderChecklist(['Door']);

    sharedStore.shouldFailReads = true;
    await changeAppState('active');

    expect(screen.queryByRole('checkbox')).toBeNull();
  });

  test('loses no typed text', async () => {
    const { sharedStore } = await renderChecklist([], { initialUrl: 'app://add' });
    typeName('Parcel');

    sharedStore.shouldFailReads = true;
    await changeAppState('active');
    sharedStore.shouldFailReads = false;
    await pressButton('Retry');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Parcel');
  });
});

describe('a failed write', () => {
  async function checkGasWithFailingWrites() {
    const adapters = await renderChecklist(['Door', 'Gas', 'Light']);
    adapters.sharedStore.shouldFailWrites = true;
    await pressByRole('checkbox', 'Gas');
    adapters.sharedStore.shouldFailWrites = false;
    return adapters;
  }

  test('shows the save error', async () => {
    await checkGasWithFailingWrites();

    expect(screen.getByRole('alert')).toHaveTextContent("Couldn't save");
  });

  test('keeps the change on screen', async () => {
    await checkGasWithFailingWrites();

    expect(getRow('Gas')).toBeChecked();
  });

  test('is committed by Retry', async () => {
    const adapters = await checkGasWithFailingWrites();

    await pressButton('Retry');

    expect(readSnapshotState(adapters).history).toMatchObject([{ name: 'Gas' }]);
  });

  test('is reported as discarded when a widget has written in between', async () => {
    const adapters = await checkGasWithFailingWrites();

    commitFromExtension(adapters, { type: 'checkItem', itemId: 'door' });
    await pressButton('Retry');

    expect(screen.getByText("Some changes weren't saved")).toBeOnTheScreen();
  });
});

test('an invalid record shows in the error log', async () => {
  const [door, gas] = buildItems('Door', 'Gas');
  await renderApp({ state: buildState({ items: [door, { ...gas, name: 42 }] }) });

  for (const buttonName of ['OK', 'Settings', 'About', 'Error log']) await pressButton(buttonName);

  expect(screen.getByText(/"name":42/)).toBeOnTheScreen();
});
