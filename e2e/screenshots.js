// Writes screenshots/<project>/<tour>-<scene>.png. playwright.screenshots.config.js runs this file.
import path from 'node:path';

import { TOURS } from './scenes';
import { launchApp } from './support/app';
import { waitForPaint } from './support/scenes';
import { test } from './support/test';

for (const { name, library, run } of TOURS) {
  test(name, async ({ page }, { project }) => {
    const { appearance, insets } = project.metadata;
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await launchApp(page, { library, settings: { appearance } });

    await run(page, async (sceneName) => {
      await waitForPaint(page);
      await page.screenshot({
        path: path.join('screenshots', project.name, `${name}-${sceneName}.png`),
      });
    });
  });
}
