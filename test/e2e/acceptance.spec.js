import { expect, test } from './fixtures';
import {
  getButton,
  getNameField,
  getRow,
  getWidget,
  longPressRow,
  openPreview,
  openWithItems,
  tapRow,
} from './preview';
import {
  addByVoice,
  addItem,
  advanceClock,
  checkOnLockScreen,
  chooseReturnDelay,
  finishGuide,
  PANEL_VIEWPORT,
  pressButtons,
  resetCounter,
  tapWidget,
} from './userActions';
import { getGlyphText } from '../../src/theme/glyphs';
import {
  buildCounter,
  buildDate,
  buildItems,
  buildNumberedNames,
  buildState,
  NOW,
} from '../support/builders';

test.use({ viewport: PANEL_VIEWPORT });

test('check 1: a fresh install shows the guide once', async ({ page }) => {
  await openPreview(page);
  await finishGuide(page);
  await expect(page.getByRole('heading', { name: 'Nothing to check yet' })).toBeVisible();

  await page.goto('/');

  await expect(page.getByRole('heading', { name: 'Nothing to check yet' })).toBeVisible();
});

for (const [name, iconName, iconText] of [
  ['가스', 'the flame', getGlyphText('fire')],
  ['Bike', 'the letter B', 'B'],
]) {
  test(`check 2: "${name}" gets ${iconName}`, async ({ page }) => {
    await openWithItems(page);

    await addItem(page, name);

    await expect(getRow(page, name).getByText(iconText, { exact: true })).toBeVisible();
  });
}

test('check 3: a manual icon survives a rename', async ({ page }) => {
  await openWithItems(page, 'Door');
  await longPressRow(getRow(page, 'Door'));
  await pressButtons(page, 'Choose icon');
  await page.getByRole('radio', { name: 'Window' }).click();
  await pressButtons(page, 'Save');

  await longPressRow(getRow(page, 'Door'));
  await getNameField(page).fill('Gas');
  await pressButtons(page, 'Save');

  await expect(getRow(page, 'Gas')).toContainText(getGlyphText('window-closed-variant'));
});

test('check 4: completion deletes one-time items, and repeating items return after 5 minutes', async ({
  page,
}) => {
  await openWithItems(page, 'Door', 'Gas', { name: 'Parcel', repeat: false });
  await chooseReturnDelay(page, '5 minutes');

  for (const name of ['Door', 'Gas', 'Parcel']) await tapRow(page, name);
  await expect(getRow(page, 'Parcel')).toHaveCount(0);
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2);

  await advanceClock(page, '+5 min');
  await expect(getRow(page, 'Door, last checked 8:12 AM')).not.toBeChecked();
  await expect(getRow(page, 'Gas, last checked 8:12 AM')).not.toBeChecked();
});

test('check 5: with Next day, items completed at 22:00 return at 00:00', async ({ page }) => {
  await openPreview(page, {
    state: buildState({ items: buildItems('Door') }),
    now: buildDate('22:00'),
  });
  await chooseReturnDelay(page, 'Next day');
  await tapRow(page, 'Door');

  await advanceClock(page, '+1 hour', ...Array(11).fill('+5 min'));
  await expect(getRow(page, 'Door')).toBeChecked();

  await advanceClock(page, '+5 min');
  await expect(getRow(page, 'Door')).not.toBeChecked();
});

test('check 6: an item checked at 08:12 reads "checked 8:12 AM"', async ({ page }) => {
  await openWithItems(page, 'Door', 'Gas');
  await checkOnLockScreen(page, 'Gas');
  await advanceClock(page, '+1 hour');

  await page.reload();

  await expect(getRow(page, 'Gas').getByText('checked 8:12 AM', { exact: true })).toBeVisible();
});

test('check 7: the lock widget pages, and its check shows in the app', async ({ page }) => {
  await openWithItems(page, 'Door', 'Gas', 'Light', 'Window', 'Aircon');
  const itemButtons = getButton(getWidget(page, 'Lock checklist'), /^Check/);

  await tapWidget(page, 'Lock checklist', /^Next page/);
  await expect(itemButtons).toHaveCount(2);
  await checkOnLockScreen(page, 'Window');

  await expect(itemButtons).toHaveAccessibleName('Check Aircon');
  await expect(getRow(page, 'Window')).toBeChecked();
});

test('check 8: the voice intent adds a one-time item', async ({ page }) => {
  await openWithItems(page, 'Door');

  await addByVoice(page, 'Umbrella');

  await longPressRow(getRow(page, 'Umbrella'));
  await expect(page.getByRole('switch', { name: 'Repeat' })).not.toBeChecked();
});

test('check 9: down twice from 1F shows B2', async ({ page }) => {
  await openPreview(page, {
    state: buildState({ parking: { floor: 1, updatedAt: NOW.toISOString() } }),
  });

  await tapWidget(page, 'Parking', 'Floor down');
  await tapWidget(page, 'Parking', 'Floor down');

  await expect(getWidget(page, 'Parking').getByText('B2')).toHaveCount(2);
});

test('check 10: the counter widget adds one, and only the app resets', async ({ page }) => {
  await openPreview(page, {
    state: buildState({ counters: [buildCounter({ name: 'Water', value: 7 })] }),
  });
  const widgetButtons = getWidget(page, 'Counter').getByRole('button');

  await tapWidget(page, 'Counter', 'Water, 7. Add one');
  await expect(widgetButtons).toHaveText(['8Water', 'Water88:12 AM+1']);

  await pressButtons(page, 'Counters & Parking');
  await resetCounter(page, 'Water');
  await expect(widgetButtons.first()).toHaveAccessibleName('Water, 0. Add one');
});

test('check 11: every feature works offline and no request leaves', async ({ page, context }) => {
  await openPreview(page);
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);
  const requestedUrls = [];
  context.on('request', (request) => requestedUrls.push(request.url()));
  page.on('websocket', (socket) => requestedUrls.push(socket.url()));

  await finishGuide(page);
  await chooseReturnDelay(page, '5 minutes');
  await addItem(page, '가스');
  await addByVoice(page, 'Umbrella');
  await checkOnLockScreen(page, '가스', 'Umbrella');
  await advanceClock(page, '+5 min');
  await tapWidget(page, 'Parking', 'Floor down');
  await pressButtons(page, 'Counters & Parking', 'Add counter');
  await getNameField(page).fill('Water');
  await getNameField(page).press('Enter');
  await tapWidget(page, 'Counter', 'Water, 0. Add one');
  await resetCounter(page, 'Water');
  await pressButtons(page, 'Back', 'History', 'Back');

  await expect(getRow(page, '가스, last checked 8:12 AM')).toBeVisible();
  expect(requestedUrls).toEqual([]);
});

test('check 12: item 51 is refused with a limit message', async ({ page }) => {
  await openWithItems(page, ...buildNumberedNames('Item', 50));

  await addItem(page, 'Umbrella');

  await expect(page.getByRole('alert')).toHaveText(
    'You can have up to 50 items. Delete one to add another.',
  );
});
