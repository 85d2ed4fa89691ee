// Writes every screen, dialog, state and widget preview to build/screenshots.
import { test } from '../test/e2e/fixtures';
import { scaleFonts } from '../test/e2e/scaleFonts';
import { listScenarios, openScenario } from '../test/e2e/scenarios';
import * as states from '../test/e2e/screenStates';
import { buildDate } from '../test/support/builders';

const OUTPUT_DIRECTORY = 'build/screenshots';
const LOCALES = { en: 'en-US', ko: 'ko-KR' };
const PHONES = [
  { label: '390', width: 390, height: 844, insets: { top: 47, bottom: 34 }, fontScale: 1 },
  { label: '320', width: 320, height: 568, insets: { top: 20 }, fontScale: 1 },
  { label: '320-large-text', width: 320, height: 568, insets: { top: 20 }, fontScale: 2 },
];
const LAYOUT_TIME_MS = 200;
const WIDGET_SCENARIOS = {
  active: {},
  completed: { buildState: states.buildCompletedState },
  overnight: { buildState: states.buildOvernightState, now: buildDate('0:10') },
  empty: { buildState: states.buildEmptyState },
  'long-names': { buildState: states.buildLongNameState },
  '50-items': { buildState: states.buildLargeState },
};

function defineScreenshots(language, variantName) {
  for (const { label, width, height, insets, fontScale } of PHONES) {
    for (const [name, scenario] of listScenarios(language)) {
      test(`${name} at ${label}`, async ({ page, context }) => {
        const session = await context.newCDPSession(page);
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
        await page.setViewportSize({ width, height });
        await openScenario(page, scenario, language);
        await page.evaluate(scaleFonts, fontScale);
        await page.waitForTimeout(LAYOUT_TIME_MS);
        await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${variantName}-${label}/${name}.png` });
      });
    }
  }

  for (const [name, scenario] of Object.entries(WIDGET_SCENARIOS)) {
    test(`widgets ${name}`, async ({ page }) => {
      await page.setViewportSize({ width: 1520, height: 1200 });
      await openScenario(page, scenario, language);
      const gallery = page.getByRole('group').first().locator('..');
      await gallery.screenshot({ path: `${OUTPUT_DIRECTORY}/${variantName}-widgets/${name}.png` });
    });
  }
}

for (const [language, locale] of Object.entries(LOCALES)) {
  for (const colorScheme of ['light', 'dark']) {
    test.describe(`${language}-${colorScheme}`, () => {
      test.use({ locale, colorScheme, deviceScaleFactor: 2 });
      defineScreenshots(language, `${language}-${colorScheme}`);
    });
  }
}
