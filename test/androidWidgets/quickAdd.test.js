import { fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { pressHardwareBack } from './pressHardwareBack';
import QuickAddRoot from '../../src/QuickAddRoot';
import { createAppStore } from '../../src/store/createAppStore';
import {
  advanceTime,
  createScreenAdapters,
  pressAt,
  pressButton,
  typeName,
} from '../screens/support';
import { buildItems, buildNumberedNames, buildState } from '../support/builders';
import { readSnapshotState } from '../support/storage';

async function openQuickAdd({ state = buildState(), sharedStoreChanges, ...options } = {}) {
  const adapters = createScreenAdapters({ state, ...options });
  Object.assign(adapters.sharedStore, sharedStoreChanges);
  const onClose = jest.fn();
  render(<QuickAddRoot store={createAppStore(adapters)} adapters={adapters} onClose={onClose} />);
  await advanceTime();
  return { ...adapters, onClose };
}

function saveName(name) {
  typeName(name);
  return pressButton('Save');
}

function listVisibleTexts() {
  return screen.getAllByText(/./).map(({ props }) => props.children);
}

test('saves a one-time item with the icon of its name', async () => {
  const device = await openQuickAdd();
  await saveName('Umbrella');
  expect(readSnapshotState(device).items).toMatchObject([
    { name: 'Umbrella', repeat: false, iconKey: 'umbrella' },
  ]);
});

test('saves on the Return key', async () => {
  const device = await openQuickAdd();
  typeName('Umbrella');
  fireEvent(screen.getByLabelText('Name'), 'submitEditing');
  await advanceTime();
  expect(readSnapshotState(device).items).toHaveLength(1);
});

test('saves once for a double tap', async () => {
  const device = await openQuickAdd();
  typeName('Umbrella');
  pressAt(screen.getByRole('button', { name: 'Save' }), 700);
  await pressButton('Save');
  expect(readSnapshotState(device).items).toHaveLength(1);
});

test('closes after the commit', async () => {
  const { onClose } = await openQuickAdd();
  await saveName('Umbrella');
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('stays open while the write is pending', async () => {
  const { onClose } = await openQuickAdd({
    sharedStoreChanges: { replaceSnapshot: () => new Promise(jest.fn()) },
  });
  await saveName('Umbrella');
  expect(onClose).not.toHaveBeenCalled();
});

test('shows its title in Korean on a Korean phone', async () => {
  await openQuickAdd({ languageTag: 'ko-KR' });
  expect(screen.getByRole('heading', { name: '항목 추가' })).toBeOnTheScreen();
});

test.each([
  ['a checklist', {}],
  ['a pending load', { readSnapshot: () => new Promise(jest.fn()) }],
  ['a failed load', { shouldFailReads: true }],
  ['a repair notice', { text: 'damaged' }],
  ['a failed write of the app', { text: 'damaged', shouldFailWrites: true }],
])('shows only its form when the store has %s', async (_, sharedStoreChanges) => {
  await openQuickAdd({ state: buildState({ items: buildItems('Gas') }), sharedStoreChanges });
  expect(listVisibleTexts()).toEqual([
    'Add item',
    'Name',
    '0/30',
    'A one-time item. To say it instead, tap the microphone on the keyboard.',
    'Save',
  ]);
});

describe.each([
  { cause: 'an empty name', name: ' ', expectedMessage: 'Enter a name' },
  {
    cause: 'a name of 31 characters',
    name: 'a'.repeat(31),
    expectedMessage: 'That name is too long. Use 30 characters or fewer.',
  },
  {
    cause: 'item 51',
    state: buildState({ items: buildItems(...buildNumberedNames('Item', 50)) }),
    expectedMessage: 'You can have up to 50 items. Delete one to add another.',
  },
  {
    cause: 'a failed read',
    sharedStoreChanges: { shouldFailReads: true },
    expectedMessage: "Couldn't save, so nothing was added. Try again.",
  },
  {
    cause: 'a failed write',
    sharedStoreChanges: { shouldFailWrites: true },
    expectedMessage: "Couldn't save, so nothing was added. Try again.",
  },
])(
  'after Save with $cause',
  ({ name = 'Umbrella', expectedMessage, state, sharedStoreChanges }) => {
    test('says why nothing was added', async () => {
      await openQuickAdd({ state, sharedStoreChanges });
      await saveName(name);
      expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    });

    test('stays open with the typed name', async () => {
      const { onClose } = await openQuickAdd({ state, sharedStoreChanges });
      await saveName(name);
      expect(screen.getByLabelText('Name')).toHaveProp('value', name);
      expect(onClose).not.toHaveBeenCalled();
    });
  },
);

test('saves once when Save is repeated after a failed write', async () => {
  const device = await openQuickAdd({ sharedStoreChanges: { shouldFailWrites: true } });
  await saveName('Umbrella');
  device.sharedStore.shouldFailWrites = false;
  await pressButton('Save');
  expect(readSnapshotState(device).items).toMatchObject([{ name: 'Umbrella' }]);
});

test('closes on Back while the name is empty', async () => {
  const { onClose } = await openQuickAdd();
  await pressHardwareBack();
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('keeps Back from the app in the background', async () => {
  const appBackHandler = jest.fn(() => true);
  const subscription = BackHandler.addEventListener('hardwareBackPress', appBackHandler);
  await openQuickAdd();
  await pressHardwareBack();
  subscription.remove();
  expect(appBackHandler).not.toHaveBeenCalled();
});

test('asks before Back discards a typed name', async () => {
  await openQuickAdd();
  typeName('Umbrella');
  await pressHardwareBack();
  expect(screen.getByRole('heading', { name: 'Discard changes?' })).toBeOnTheScreen();
});

test('closes on Discard', async () => {
  const { onClose } = await openQuickAdd();
  typeName('Umbrella');
  await pressButton('Close');
  await pressButton('Discard');
  expect(onClose).toHaveBeenCalledTimes(1);
});
