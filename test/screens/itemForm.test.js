import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  changeAppState,
  getRow,
  openEditScreen,
  pressAt,
  pressButton,
  pressByRole,
  renderChecklist,
  typeName,
} from './support';
import { buildNumberedNames } from '../support/builders';
import { commitFromExtension, readSnapshotState } from '../support/storage';

async function renderAddScreen(itemDefinitions = ['Door']) {
  const adapters = await renderChecklist(itemDefinitions);
  await pressButton('Add item');
  return adapters;
}

describe('Add', () => {
  test('an item from the + button repeats', async () => {
    const adapters = await renderAddScreen();

    typeName('Gas');
    await pressButton('Save');

    expect(readSnapshotState(adapters).items[1]).toMatchObject({ name: 'Gas', repeat: true });
  });

  test('turning Repeat off saves a one-time item', async () => {
    const adapters = await renderAddScreen();

    typeName('Parcel');
    await pressByRole('switch', 'Repeat');
    await pressButton('Save');

    expect(readSnapshotState(adapters).items[1].repeat).toBe(false);
  });

  test('Return saves', async () => {
    await renderAddScreen();

    typeName('Gas');
    fireEvent(screen.getByLabelText('Name'), 'submitEditing');
    await advanceTime();

    expect(getRow('Gas')).toBeOnTheScreen();
  });

  test('a double tap on Save adds one item', async () => {
    const adapters = await renderAddScreen();
    typeName('Gas');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    pressAt(saveButton, 700);
    pressAt(saveButton, 700);
    await advanceTime();

    expect(readSnapshotState(adapters).items).toHaveLength(2);
  });

  test('a Hangul syllable can be composed as the 30th character', async () => {
    const adapters = await renderAddScreen();
    const prefix = 'a'.repeat(29);

    ['ㅁ', '무', '무ㄴ', '문'].forEach((composition) => typeName(prefix + composition));
    await pressButton('Save');

    expect(readSnapshotState(adapters).items[1].name).toBe(`${prefix}문`);
  });

  test('the name field has no native length limit', async () => {
    await renderAddScreen();

    expect(screen.getByLabelText('Name')).not.toHaveProp('maxLength');
  });
});

describe.each([
  ['an empty name', 1, '  ', 'Enter a name'],
  ['a long name', 1, 'a'.repeat(31), 'That name is too long. Use 30 characters or fewer.'],
  ['item 51', 50, 'Gas', 'You can have up to 50 items. Delete one to add another.'],
])('saving %s', (_, itemCount, name, expectedMessage) => {
  beforeEach(async () => {
    await renderAddScreen(buildNumberedNames('Item', itemCount));
    typeName(name);
    await pressButton('Save');
  });

  test('shows the reason for the refusal', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('keeps the typed text', () => {
    expect(screen.getByLabelText('Name')).toHaveProp('value', name);
  });
});

describe('Edit', () => {
  test('Auto returns a manual icon to the one that the name picks', async () => {
    const adapters = await renderChecklist([
      { name: 'Gas', iconKey: 'window', iconMode: 'manual' },
    ]);
    await openEditScreen('Gas');

    await pressButton('Choose icon');
    await pressByRole('radio', 'Auto');
    await pressButton('Save');

    expect(readSnapshotState(adapters).items[0]).toMatchObject({
      iconKey: 'flame',
      iconMode: 'auto',
    });
  });

  test('a typed name survives the icon picker', async () => {
    await renderChecklist(['Door']);
    await openEditScreen('Door');
    typeName('Back door');

    await pressButton('Choose icon');
    await pressByRole('radio', 'Window');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Back door');
  });

  test.each([
    ['Move up', ['Gas', 'Door', 'Light']],
    ['Move down', ['Door', 'Light', 'Gas']],
  ])('%s reorders the item', async (buttonName, expectedNames) => {
    const adapters = await renderChecklist(['Door', 'Gas', 'Light']);
    await openEditScreen('Gas');

    await pressButton(buttonName);
    await pressButton('Save');

    expect(readSnapshotState(adapters).items).toMatchObject(
      expectedNames.map((name, order) => ({ name, order })),
    );
  });

  test('Save explains that a widget removed the item in the meantime', async () => {
    const adapters = await renderChecklist([{ name: 'Parcel', repeat: false }]);
    await openEditScreen('Parcel');
    commitFromExtension(adapters, { type: 'checkItem', itemId: 'parcel' });
    await changeAppState('active');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'This item is no longer on your checklist.',
    );
  });
});

describe('closing', () => {
  test('an untouched form closes without a question', async () => {
    await renderAddScreen();

    await pressButton('Close');

    expect(getRow('Door')).toBeOnTheScreen();
  });

  test('Keep editing keeps the typed text', async () => {
    await renderAddScreen();
    typeName('Gas');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Gas');
  });

  test('Discard returns to an unchanged checklist', async () => {
    await renderAddScreen();
    typeName('Gas');

    await pressButton('Close');
    await pressButton('Discard');

    expect(screen.getByRole('checkbox')).toHaveAccessibleName('Door');
  });
});
