import { expect, test } from './fixtures';
import { getButton } from './preview';
import { scaleFonts } from './scaleFonts';
import { listScenarios, openScenario } from './scenarios';

const SCENARIOS = Object.fromEntries(listScenarios('en'));

test.use({ viewport: { width: 320, height: 568 } });

async function openWithDoubledText(page, scenarioName) {
  await openScenario(page, SCENARIOS[scenarioName], 'en');
  await page.evaluate(scaleFonts, 2);
}

for (const [scenarioName, buttonName] of [
  ['guide-4', 'Start'],
  ['form-long-name', 'Save'],
  ['counters-rename', 'Save'],
  ['checklist', 'Settings'],
  ['error-save', 'Retry'],
]) {
  test(`at 200% text, ${buttonName} stays on screen in ${scenarioName}`, async ({ page }) => {
    await openWithDoubledText(page, scenarioName);

    await expect(getButton(page, buttonName)).toBeInViewport({ ratio: 1 });
  });
}

test('at 200% text, the time of a 30-character item is not clipped', async ({ page }) => {
  await openWithDoubledText(page, 'checklist-long-names');
  const timeText = page.getByText('last checked yesterday 10:48 PM').first();

  await timeText.evaluate((element) => element.scrollIntoView({ block: 'center' }));

  await expect(timeText).toBeInViewport({ ratio: 1 });
});
