import { test as baseTest, expect } from '@playwright/test';

export { expect };

/** Appends each console error of `context`, and each request that leaves the preview, to `faults`. */
function watchContext(context, baseURL, faults) {
  context.on('console', (message) => {
    if (message.type() === 'error') faults.push(`console error: ${message.text()}`);
  });
  context.on('weberror', (webError) => faults.push(`uncaught: ${webError.error().stack}`));
  context.on('request', (request) => {
    const url = new URL(request.url());
    const isLocal = url.protocol === 'data:' || url.origin === new URL(baseURL).origin;
    if (!isLocal) faults.push(`request left the preview: ${url}`);
  });
}

/** Playwright's `test`, failing on any console error or outside request. */
export const test = baseTest.extend({
  faults: [
    async ({ context, baseURL }, provide) => {
      const faults = [];
      watchContext(context, baseURL, faults);
      await provide(faults);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],

  /** A page of a separate install, with its own storage. */
  secondPage: async ({ browser, baseURL, faults }, provide) => {
    const context = await browser.newContext();
    watchContext(context, baseURL, faults);
    await provide(await context.newPage());
    await context.close();
  },
});
