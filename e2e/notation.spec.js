import { createSongXml } from '../testing/musicXmlFixtures';
import { launchApp, pressButton, restartApp } from './support/app';
import { createTextFile, importFiles } from './support/import';
import { expect, test } from './support/test';
import { getShownPage, openScore, tapStage } from './support/viewer';

const TITLE = 'Harbour Light';

test('imports a MusicXML song, turns its page and keeps the chosen part', async ({ page }) => {
  await launchApp(page);
  await importFiles(page, [createTextFile('song.musicxml', createSongXml(64))]);
  await pressButton(page, 'Done');
  await openScore(page, TITLE);
  const firstPage = page.getByTestId('visible-page').first();
  await expect(firstPage).toContainText('boats');

  await pressButton(page, 'Key: G');
  await page.getByRole('checkbox', { name: 'Voice' }).click();
  await expect(page.getByRole('checkbox', { name: 'Voice' })).not.toBeChecked();
  await expect(page.getByText('boats')).toHaveCount(0);

  await restartApp(page);
  await openScore(page, TITLE);
  await expect(firstPage).toContainText('Mara Quill');
  await expect(firstPage).not.toContainText('boats');
  await tapStage(page, 0.9);
  await expect(getShownPage(page, TITLE, 2)).toBeVisible();
});
