import { expect, test } from './fixtures';
import { getButton, getRow, openWithItems, swipeRowLeft } from './preview';
import { buildNumberedNames } from '../support/builders';

const FIFTY_NAMES = buildNumberedNames('Item', 50);

async function scrollToLastRow(page) {
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(getRow(page, 'Item 50')).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass();
}

test('a swipe does not check the row', async ({ page }) => {
  await openWithItems(page, 'Door', 'Gas');

  await swipeRowLeft(getRow(page, 'Door'));

  await getButton(page, 'Delete').hover();
  await expect(getRow(page, 'Door')).not.toBeChecked();
});

test('the revealed Delete button deletes the row', async ({ page }) => {
  await openWithItems(page, 'Door', 'Gas');
  await swipeRowLeft(getRow(page, 'Door'));

  await getButton(page, 'Delete').click();

  await expect(page.getByRole('checkbox')).toHaveAccessibleName('Gas');
});

test('swiping a second row closes the first', async ({ page }) => {
  await openWithItems(page, 'Door', 'Gas');
  await swipeRowLeft(getRow(page, 'Door'));

  await swipeRowLeft(getRow(page, 'Gas'));

  await expect(getButton(page, 'Delete')).toHaveCount(1);
});

test('no recycled row is open after a deletion and a scroll', async ({ page }) => {
  await openWithItems(page, ...FIFTY_NAMES);
  await swipeRowLeft(getRow(page, 'Item 2'));
  await getButton(page, 'Delete').click();

  await scrollToLastRow(page);

  await expect(getButton(page, 'Delete')).toHaveCount(0);
});

test('two taps 150 ms apart at one position check one item', async ({ page }) => {
  await openWithItems(page, 'Door', 'Gas', 'Light');
  await getRow(page, 'Door').hover();
  const { x, y } = await getRow(page, 'Door').boundingBox();
  const session = await page.context().newCDPSession(page);
  const firstTapSeconds = Date.now() / 1000;

  // Explicit event times make the interval independent of the machine's load.
  for (const timestamp of [firstTapSeconds, firstTapSeconds + 0.15]) {
    for (const type of ['mousePressed', 'mouseReleased']) {
      await session.send('Input.dispatchMouseEvent', {
        type,
        timestamp,
        x: x + 100,
        y: y + 30,
        button: 'left',
        clickCount: 1,
      });
    }
  }

  await expect(page.getByRole('checkbox', { checked: true })).toHaveAccessibleName(
    'Door, checked 8:12 AM',
  );
});
