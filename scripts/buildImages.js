// Draws the app icons, the splash image and the in-app logo into src/assets/images.
const { chromium } = require('@playwright/test');
const path = require('node:path');

const { getLaunchOptions } = require('./launchOptions');

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../src/assets/images');
const WHITE = '#ffffff';
const MINT = '#5ff0c2';

// Android masks an adaptive icon to a circle as small as 66 of its 108 units.
const ADAPTIVE_ICON_SCALE = 0.64;

/** An open door in its frame, with a check mark cut out of it, on a 1024 × 1024 canvas. */
function drawMark({ doorColor = WHITE, frameColor = MINT, scale = 1 } = {}) {
  return `
    <mask id="checkMark" maskUnits="userSpaceOnUse">
      <rect width="1024" height="1024" fill="white"/>
      <path d="M372 500l58 62 110-134" fill="none" stroke="black" stroke-width="54"
        stroke-linecap="round" stroke-linejoin="round"/>
    </mask>
    <g transform="translate(512 512) scale(${scale}) translate(-512 -512)"
      stroke-linecap="round" stroke-linejoin="round">
      <path d="M684 272h44v480h84M212 752h28" fill="none" stroke="${frameColor}" stroke-width="48"/>
      <path d="M316 272l288-72v624l-288-72z" fill="${doorColor}" stroke="${doorColor}"
        stroke-width="48" mask="url(#checkMark)"/>
    </g>`;
}

function drawBackground(cornerRadius = 0) {
  return `
    <linearGradient id="header" x2="1" y2="1">
      <stop stop-color="#185a9d"/><stop offset="1" stop-color="#0b7f86"/>
    </linearGradient>
    <rect width="1024" height="1024" rx="${cornerRadius}" fill="url(#header)"/>`;
}

const IMAGES = {
  'icon.png': { content: drawBackground() + drawMark() },
  'icon-dark.png': { content: drawMark({ doorColor: '#8cc2f7', frameColor: '#43cea2' }) },
  'icon-tinted.png': {
    content: `<rect width="1024" height="1024"/>${drawMark({ frameColor: '#a6a6a6' })}`,
  },
  'icon-background.png': { content: drawBackground(), size: 432 },
  'icon-foreground.png': { content: drawMark({ scale: ADAPTIVE_ICON_SCALE }) },
  'icon-monochrome.png': { content: drawMark({ frameColor: WHITE, scale: ADAPTIVE_ICON_SCALE }) },
  'splash.png': { content: drawMark() },
  'logo.png': { content: drawBackground(230) + drawMark(), size: 256 },
};

async function buildImages() {
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage();
  for (const [fileName, { content, size = 1024 }] of Object.entries(IMAGES)) {
    await page.setContent(
      `<svg width="${size}" height="${size}" viewBox="0 0 1024 1024">${content}</svg>`,
    );
    await page
      .locator('svg')
      .screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), omitBackground: true });
  }
  await browser.close();
}

buildImages();
