import { expect, test } from './fixtures';
import { getButton, getRow, getWidget, openPreview, openWithItems } from './preview';
import {
  addByVoice,
  addItem,
  advanceClock,
  checkOnLockScreen,
  finishGuide,
  PANEL_VIEWPORT,
  pressButtons,
  tapWidget,
} from './userActions';

test.use({ viewport: PANEL_VIEWPORT });

test('a new user adds two items, checks them on the lock screen and sees them return', async ({
  page,
}) => {
  await openPreview(page);
  await finishGuide(page);
  await addItem(page, '가스');
  await addItem(page, 'Front door');

  await checkOnLockScreen(page, '가스', 'Front door');
  await expect(getRow(page, 'Front door, checked 8:12 AM')).toBeChecked();

  await advanceClock(page, '+1 hour');
  await expect(getButton(getWidget(page, 'Lock checklist'), /^Check/)).toHaveCount(2);
});

test('a commuter finds each morning of the week in History', async ({ page }) => {
  await openWithItems(page, 'Door');

  for (let dayIndex = 0; dayIndex < 6; dayIndex += 1) {
    await checkOnLockScreen(page, 'Door');
    await advanceClock(page, '+1 day');
  }
  await pressButtons(page, 'History');

  await expect(page.getByRole('main').getByText('8:12 AM', { exact: true })).toHaveCount(6);
});

test('someone who leaves three times a day reads the time of the last departure', async ({
  page,
}) => {
  await openWithItems(page, 'Door', 'Gas');

  for (let departureIndex = 0; departureIndex < 3; departureIndex += 1) {
    await checkOnLockScreen(page, 'Door', 'Gas');
    await advanceClock(page, '+1 hour', '+1 hour', '+1 hour');
  }

  await expect(getRow(page, 'Gas')).toHaveAccessibleName('Gas, last checked 2:12 PM');
});

test('someone who checks only some items gets all of them the next morning', async ({ page }) => {
  await openWithItems(page, 'Door', 'Gas', 'Light');
  await checkOnLockScreen(page, 'Door', 'Gas');

  await advanceClock(page, '+1 day');

  await expect(getButton(getWidget(page, 'Lock checklist'), /^Check/)).toHaveCount(3);
});

test('an item added during the wait does not hide the others the next morning', async ({
  page,
}) => {
  await openWithItems(page, 'Gas');
  await checkOnLockScreen(page, 'Gas');
  await addByVoice(page, 'Parcel');

  await advanceClock(page, '+1 day');

  await expect(getRow(page, 'Gas, last checked yesterday 8:12 AM')).not.toBeChecked();
});

test('checking a late addition does not make the morning checks look recent', async ({ page }) => {
  await openWithItems(page, 'Gas');
  await checkOnLockScreen(page, 'Gas');
  await addByVoice(page, 'Parcel');
  await advanceClock(page, '+1 hour', '+1 hour');

  await checkOnLockScreen(page, 'Parcel');

  await expect(getWidget(page, 'Lock checklist').getByRole('img')).toHaveAccessibleName(
    'All checked, 8:12 AM – 10:12 AM',
  );
});

test('a driver still sees the floor, with its date, three days after leaving home', async ({
  page,
}) => {
  await openWithItems(page, 'Door');
  await tapWidget(page, 'Parking', 'Floor down');
  await checkOnLockScreen(page, 'Door');

  await advanceClock(page, '+1 day', '+1 day', '+1 day');

  await expect(getWidget(page, 'Parking').getByRole('img').first()).toHaveAccessibleName(
    'Parking, basement 1, Jan 8, 8:12 AM',
  );
});
