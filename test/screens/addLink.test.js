import { screen } from '@testing-library/react-native';

import {
  getRow,
  launchApp,
  openEditScreen,
  openLink,
  pressButton,
  renderApp,
  renderChecklist,
  typeName,
} from './support';
import { readSnapshotState } from '../support/storage';

async function saveItem(name) {
  typeName(name);
  await pressButton('Save');
}

test('a cold start from the link focuses the name field', async () => {
  await renderChecklist([], { initialUrl: 'app://add' });

  expect(screen.getByLabelText('Name')).toHaveProp('autoFocus', true);
});

test('Save after a cold start leads to the checklist', async () => {
  await renderChecklist([], { initialUrl: 'app://add' });

  await saveItem('Parcel');

  expect(getRow('Parcel')).toBeOnTheScreen();
});

test('Save leads to the checklist when the link arrived on another screen', async () => {
  await renderChecklist([]);
  await pressButton('Settings');
  await openLink('app://add');

  await saveItem('Parcel');

  expect(getRow('Parcel')).toBeOnTheScreen();
});

test.each(['app://add', 'app://add?repeat=true&manualIconKey=flame'])(
  '%s adds a one-time item with an automatic icon',
  async (initialUrl) => {
    const adapters = await renderChecklist([], { initialUrl });

    await saveItem('Parcel');

    expect(readSnapshotState(adapters).items).toMatchObject([{ repeat: false, iconMode: 'auto' }]);
  },
);

test('an unknown link opens the checklist', async () => {
  await renderChecklist(['Door'], { initialUrl: 'app://EditItem' });

  expect(getRow('Door')).toBeOnTheScreen();
});

test('the guide still shows after an add that came before onboarding', async () => {
  const adapters = await renderApp({ initialUrl: 'app://add' });
  await saveItem('Parcel');
  screen.unmount();

  await launchApp({ ...adapters, getInitialUrl: () => null });

  expect(screen.getByText('Leave without wondering')).toBeOnTheScreen();
});

test('an edit in progress survives an add through the link', async () => {
  await renderChecklist(['Door']);
  await openEditScreen('Door');
  typeName('Back door');

  await openLink('app://add');
  await saveItem('Parcel');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Back door');
});
