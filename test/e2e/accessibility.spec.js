import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from './fixtures';
import { listScenarios, openScenario } from './scenarios';

const SERIOUS_IMPACTS = ['serious', 'critical'];

async function listSeriousFindings(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

for (const colorScheme of ['light', 'dark']) {
  test.describe(`in the ${colorScheme} theme`, () => {
    test.use({ colorScheme });

    for (const [name, scenario] of listScenarios('en')) {
      test(`${name} has no serious axe-core finding`, async ({ page }) => {
        await openScenario(page, scenario, 'en');

        expect(await listSeriousFindings(page)).toEqual([]);
      });
    }
  });
}
