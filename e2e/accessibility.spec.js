import { APPEARANCES } from '../src/constants/theme';
import { TOURS } from './scenes';
import { listAccessibilityViolations } from './support/accessibility';
import { launchApp } from './support/app';
import { waitForPaint } from './support/scenes';
import { expect, test } from './support/test';

/** Rotates the appearances over tours and projects, so each tour runs in two of the three. */
function getAppearance(tourIndex, projectName) {
  const appearances = Object.keys(APPEARANCES);
  return appearances[(tourIndex + (projectName === 'phone' ? 0 : 1)) % appearances.length];
}

for (const [tourIndex, { name, library, run }] of TOURS.entries()) {
  test(`${name}: every control has a name and all text has 4.5:1 contrast`, async ({ page }, {
    project,
  }) => {
    const appearance = getAppearance(tourIndex, project.name);
    await launchApp(page, { library, settings: { appearance } });

    await run(page, async (sceneName) => {
      await waitForPaint(page);
      const violations = await listAccessibilityViolations(page);
      expect.soft(violations, `${sceneName} in ${appearance}`).toEqual([]);
    });
  });
}
