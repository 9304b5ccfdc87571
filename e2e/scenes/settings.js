import { createDemoLibrary } from '../../dev/demo/demoLibrary';
import { chooseFiles, getButton, pressButton, receiveSharedFile, restartApp } from '../support/app';
import { createTextFile } from '../support/import';
import { blockFileWrites, captureSheet } from '../support/scenes';

async function visitSettings(page, capture) {
  const startBackup = () => page.getByText('Back up to a file').click();
  const chooseBackup = (file) =>
    chooseFiles(page, () => pressButton(page, 'Restore from a file'), [file]);

  await pressButton(page, 'Settings');
  await getButton(page, 'Test a pedal').waitFor();
  await capture('top');
  await pressButton(page, 'Test a pedal');
  await captureSheet(page, capture, 'pedal-test');
  await pressButton(page, 'Licences');
  await captureSheet(page, capture, 'licences');
  await capture('bottom');

  await chooseBackup(createTextFile('Torn.gigpack', 'not an archive'));
  await getButton(page, 'Go back').waitFor();
  await capture('restore-error');
  await pressButton(page, 'Go back');
  await chooseBackup(await receiveSharedFile(page, startBackup));
  await getButton(page, 'Restore').waitFor();
  await capture('restore-review');
  await pressButton(page, 'Restore');
  await getButton(page, 'Go to the library').waitFor();
  await capture('restore-result');

  await restartApp(page);
  await pressButton(page, 'Settings');
  await blockFileWrites(page);
  await startBackup();
  await page.getByRole('progressbar', { name: 'Packing your library' }).waitFor();
  await capture('backup-progress');
}

async function visitStartupError(page, capture) {
  // The preview's SQLite runs in a worker, so the database cannot open without one.
  await page.addInitScript(() => {
    window.Worker = undefined;
  });
  await page.reload();
  await page.getByText('Your library could not be opened').waitFor();
  await capture('error');
}

export const settingsTours = [
  { name: 'settings', library: createDemoLibrary(), run: visitSettings },
  { name: 'startup', run: visitStartupError },
];
