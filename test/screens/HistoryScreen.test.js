import { screen } from '@testing-library/react-native';

import { pressButton, renderApp } from './support';
import { buildDate, buildItems, buildState, checkItems } from '../support/builders';

async function renderHistoryOfParcel(checkDate) {
  const state = buildState({ items: buildItems({ name: 'Parcel', repeat: false }) });
  await renderApp({ state: checkItems(state, ['parcel'], checkDate) });
  await pressButton('History');
}

test('shows the time of a one-time item that has been deleted', async () => {
  await renderHistoryOfParcel(buildDate('6:05'));

  expect(screen.getByText('6:05 AM')).toBeOnTheScreen();
});

test.each([
  [0, 'Today'],
  [-1, 'Yesterday'],
  [-2, 'Wednesday, January 6'],
])('a check on day %i is under "%s"', async (dayOffset, expectedHeading) => {
  await renderHistoryOfParcel(buildDate('6:05', dayOffset));

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});

test('Clear history empties the list after confirmation', async () => {
  await renderHistoryOfParcel(buildDate('6:05'));

  await pressButton('Clear history');
  await pressButton('Clear');

  expect(screen.getByText('No recent checks')).toBeOnTheScreen();
});

test('cancelling Clear history keeps the list', async () => {
  await renderHistoryOfParcel(buildDate('6:05'));

  await pressButton('Clear history');
  await pressButton('Cancel');

  expect(screen.getByText('Parcel')).toBeOnTheScreen();
});
