import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  changeAppState,
  getRow,
  openEditScreen,
  pressButton,
  pressByRole,
  renderChecklist,
} from './support';
import { buildDate } from '../support/builders';
import { commitFromExtension, readSnapshotState } from '../support/storage';

test('Undo of a check leaves no time on the row', async () => {
  await renderChecklist(['Door', 'Gas']);
  await pressByRole('checkbox', 'Gas');

  await pressButton('Undo, Gas checked');

  expect(getRow('Gas')).toHaveAccessibleName('Gas');
});

test('Undo of the completing check restores a deleted one-time item', async () => {
  await renderChecklist([{ name: 'Parcel', repeat: false }]);
  await pressByRole('checkbox', 'Parcel');

  await pressButton('Undo, Parcel checked');

  expect(getRow('Parcel')).not.toBeChecked();
});

test('Undo of an uncheck restores the original time', async () => {
  await renderChecklist(['Door', { name: 'Gas', checkedAt: buildDate('7:50').toISOString() }]);
  await pressByRole('checkbox', 'Gas');

  await pressButton('Undo, Gas unchecked');

  expect(getRow('Gas, checked 7:50 AM')).toBeChecked();
});

test('Undo restores an item that was deleted in Edit', async () => {
  const adapters = await renderChecklist(['Door', 'Gas']);
  await openEditScreen('Gas');
  await pressButton('Delete');

  await pressButton('Undo, Gas deleted');

  expect(readSnapshotState(adapters).items).toMatchObject([{ name: 'Door' }, { name: 'Gas' }]);
});

test('Undo is no longer offered after a widget changes the checklist', async () => {
  const adapters = await renderChecklist(['Door', 'Gas', 'Light']);
  await pressByRole('checkbox', 'Gas');

  commitFromExtension(adapters, { type: 'checkItem', itemId: 'door' });
  await changeAppState('active');

  expect(screen.queryByText('Undo')).toBeNull();
});

test('the snackbar closes after 8 seconds', async () => {
  await renderChecklist(['Door', 'Gas']);
  await pressByRole('checkbox', 'Gas');

  await advanceTime(8000);

  expect(screen.queryByText('Undo')).toBeNull();
});
