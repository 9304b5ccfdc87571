// One project for each size and appearance, such as `phone-slate` and `tabletPortrait-light`:
//   npm run screenshots -- --project 'phone-*' --grep setlists
const { defineConfig } = require('@playwright/test');

const { VIEWPORTS } = require('./e2e/support/browser');
const baseConfig = require('./playwright.config');
const { APPEARANCES } = require('./src/constants/theme');

// The insets are those of a status bar, a notch and a home indicator.
const SIZES = {
  smallPhone: { viewport: { width: 320, height: 568 }, insets: { top: 20 } },
  phone: { viewport: VIEWPORTS.phone, insets: { top: 47, bottom: 34 } },
  phoneLandscape: {
    viewport: VIEWPORTS.phoneLandscape,
    insets: { left: 47, right: 47, bottom: 21 },
  },
  tablet: { viewport: VIEWPORTS.tablet, insets: { top: 24, bottom: 20 } },
  tabletPortrait: { viewport: VIEWPORTS.tabletPortrait, insets: { top: 24, bottom: 20 } },
};

module.exports = defineConfig({
  ...baseConfig,
  testMatch: 'screenshots.js',
  projects: Object.entries(SIZES).flatMap(([sizeName, { viewport, insets }]) =>
    Object.keys(APPEARANCES).map((appearance) => ({
      name: `${sizeName}-${appearance}`,
      metadata: { appearance, insets },
      use: { viewport },
    })),
  ),
});
