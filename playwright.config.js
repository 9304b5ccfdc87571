const { defineConfig } = require('@playwright/test');

const { launchOptions, VIEWPORTS } = require('./e2e/support/browser');

const STATIC_PREVIEW_PORT = 8093;
// Set PREVIEW_URL to test a running preview in place of the exported one.
const previewUrl = process.env.PREVIEW_URL;

module.exports = defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.js',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: previewUrl ?? `http://localhost:${STATIC_PREVIEW_PORT}/`,
    actionTimeout: 30_000,
    launchOptions,
    locale: 'en-GB',
    reducedMotion: 'reduce',
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'phone', use: { viewport: VIEWPORTS.phone } },
    { name: 'tablet', use: { viewport: VIEWPORTS.tablet } },
  ],
  webServer: previewUrl
    ? undefined
    : { command: `sirv dev/dist --port ${STATIC_PREVIEW_PORT} --quiet`, port: STATIC_PREVIEW_PORT },
});
