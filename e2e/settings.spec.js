import { createDemoLibrary } from '../dev/demo/demoLibrary';
import {
  chooseFiles,
  createPdfFile,
  getButton,
  getScoreRow,
  launchApp,
  openTab,
  pressButton,
  receiveSharedFile,
  restartApp,
} from './support/app';
import { importFiles } from './support/import';
import { expect, test } from './support/test';

test('the appearance survives a restart', async ({ page }) => {
  await launchApp(page);
  await pressButton(page, 'Settings');
  await page.getByRole('radio', { name: 'Light' }).click();
  await restartApp(page);
  await expect(page.getByRole('tablist')).toHaveCSS('background-color', 'rgb(232, 236, 242)');
});

test('the pedal test counts a press', async ({ page }) => {
  await launchApp(page);
  await pressButton(page, 'Settings');
  await pressButton(page, 'Test a pedal');
  await expect(page.getByRole('dialog')).toContainText('0 presses');
  await page.keyboard.press('PageDown');
  await expect(page.getByRole('dialog')).toContainText(/Next page\s*1 press/);
});

test('a backup restores on a second install', async ({ page, secondPage }) => {
  await launchApp(page, { library: createDemoLibrary(), settings: { a4Hz: 442 } });
  await importFiles(page, [await createPdfFile('Aria.pdf', 2)]);
  await expect(getButton(page, 'Done')).toBeVisible();
  await restartApp(page);
  await pressButton(page, 'Settings');
  const backup = await receiveSharedFile(page, () => page.getByText('Back up to a file').click());

  await launchApp(secondPage);
  await pressButton(secondPage, 'Settings');
  await chooseFiles(secondPage, () => pressButton(secondPage, 'Restore from a file'), [backup]);
  await pressButton(secondPage, 'Restore');
  await expect(secondPage.getByText('Added 14 scores and 3 setlists')).toBeVisible();
  await pressButton(secondPage, 'Go to the library');
  await expect(getScoreRow(secondPage, 'Aria')).toBeVisible();
  await openTab(secondPage, 'Tools');
  await expect(secondPage.getByText('442 Hz')).toBeVisible();
});
