import {
  createPdfFile,
  getScoreRow,
  launchApp,
  openTab,
  pressButton,
  restartApp,
} from '../support/app';
import { importFiles } from '../support/import';
import { createSetlist, getSongTitles, openSetlist } from '../support/setlists';
import { expect, test } from '../support/test';
import { getShownPage, tapStage } from '../support/viewer';

async function playSet(page) {
  await pressButton(page, 'Perform');
  await expect(getShownPage(page, 'Friday Blues')).toHaveAccessibleName(/F7 . B♭7 . F7 . C7/);
  await tapStage(page, 0.9);
  await expect(getShownPage(page, 'Sonata', 1)).toBeVisible();
  await tapStage(page, 0.9);
  await expect(getShownPage(page, 'Sonata', 2)).toBeVisible();
  await pressButton(page, 'Back');
}

test('a typed chart and an imported PDF play as a set, also after a restart', async ({ page }) => {
  await launchApp(page);

  await test.step('type a chart', async () => {
    await pressButton(page, 'New chord chart');
    await page.getByRole('textbox', { name: 'Title' }).fill('Friday Blues');
    await page.getByLabel('Chords and lyrics').fill('| F7 | Bb7 | F7 | C7 |');
    await pressButton(page, 'Done');
    await expect(getScoreRow(page, 'Friday Blues')).toBeVisible();
  });

  await test.step('import a PDF', async () => {
    await importFiles(page, [await createPdfFile('Sonata.pdf', 2)]);
    await pressButton(page, 'Done');
  });

  await test.step('put both in a setlist and perform it', async () => {
    await createSetlist(page, 'Friday', ['Friday Blues', 'Sonata']);
    await playSet(page);
  });

  await test.step('find everything after a restart', async () => {
    await restartApp(page);
    await openTab(page, 'Library');
    await expect(page.getByTestId('score-row')).toContainText(['Friday Blues', 'Sonata']);
    await openSetlist(page, 'Friday');
    await expect(getSongTitles(page)).toHaveText(['Friday Blues', 'Sonata']);
    await playSet(page);
  });
});
