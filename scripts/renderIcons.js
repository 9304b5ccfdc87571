// Renders the app's icons and splash image from assets/icon.svg.
const { readFileSync } = require('node:fs');
const path = require('node:path');

const { chromium } = require('@playwright/test');

const { launchOptions } = require('../e2e/support/browser');
const { PROJECT_DIRECTORY } = require('./runExpo');

const ASSET_DIRECTORY = path.join(PROJECT_DIRECTORY, 'assets');
const ICON_SIZE = 1024;

const IMAGES = [
  { fileName: 'icon.png', style: '' },
  // Android masks an adaptive icon to the middle two thirds.
  { fileName: 'adaptive-icon.png', style: 'rect { display: none } svg { scale: 0.62 }' },
  { fileName: 'splash-icon.png', style: 'rect { display: none }' },
];

async function renderIcons() {
  const svg = readFileSync(path.join(ASSET_DIRECTORY, 'icon.svg'), 'utf8');
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage({ viewport: { width: ICON_SIZE, height: ICON_SIZE } });
  for (const { fileName, style } of IMAGES) {
    await page.setContent(`<style>body { margin: 0 } ${style}</style>${svg}`);
    await page.screenshot({ path: path.join(ASSET_DIRECTORY, fileName), omitBackground: true });
  }
  await browser.close();
}

renderIcons();
