// Draws the images of Android's widget picker into src/assets/widgetPreviews.
const { chromium } = require('@playwright/test');
const path = require('node:path');

const { getLaunchOptions } = require('./launchOptions');
const { requireEsModule } = require('./requireEsModule');
const { renderStyleSheet, renderTreeToHtml } = require('./widgetPreviews/renderTreeToHtml');

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../src/assets/widgetPreviews');

async function buildWidgetPreviews() {
  const { listPreviews } = requireEsModule('scripts/widgetPreviews/listPreviews.js');
  const styleSheet = renderStyleSheet();
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage({ deviceScaleFactor: 2 });
  for (const language of ['en', 'ko']) {
    for (const { kind, width, height, tree } of listPreviews(language)) {
      const style = `width:${width}px;height:${height}px`;
      await page.setContent(`${styleSheet}<main style="${style}">${renderTreeToHtml(tree)}</main>`);
      const imagePath = path.join(OUTPUT_DIRECTORY, language, `${kind}.png`);
      await page.locator('main').screenshot({ path: imagePath, omitBackground: true });
    }
  }
  await browser.close();
}

buildWidgetPreviews();
