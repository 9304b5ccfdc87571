import { createDemoLibrary } from '../../dev/demo/demoLibrary';
import {
  chooseFiles,
  getButton,
  pressButton,
  pressScoreAction,
  receiveSharedFile,
  restartApp,
} from '../support/app';
import { createTextFile } from '../support/import';
import {
  blockFileWrites,
  captureSheet,
  closeSheet,
  getSheet,
  pressSheetRow,
} from '../support/scenes';

function fillDisk(page) {
  return page.evaluate(() => {
    FileSystemFileHandle.prototype.createWritable = () => Promise.reject(new Error('ENOSPC'));
  });
}

/** Leaves file writes blocked. */
async function visitExport(page, capture) {
  await pressScoreAction(page, 'After You’ve Gone', 'Share');
  await fillDisk(page);
  await pressSheetRow(page, 'Share as PDF');
  await page.getByText('Not enough space for the file').waitFor();
  await capture('export-error');

  await blockFileWrites(page);
  await pressSheetRow(page, 'Share as PDF');
  await page.getByRole('progressbar', { name: 'Preparing the file' }).waitFor();
  await captureSheet(page, capture, 'export-progress');
}

/** Needs an earlier backup, because Settings throws as it formats the date of that. */
async function visitRenderError(page, capture) {
  await page.evaluate(() => {
    Object.assign(Date.prototype, { toLocaleDateString: undefined });
    // React logs the expected error, which would fail the test.
    console.error = () => {};
  });
  await pressButton(page, 'Settings');
  await page.getByText('Something went wrong').waitFor();
  await capture('render-error');
}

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
  await capture('licences');
  await pressSheetRow(page, 'react');
  await getSheet(page).getByRole('heading', { name: 'react' }).waitFor();
  await captureSheet(page, capture, 'licence-text');
  await closeSheet(page);
  await capture('bottom');

  await chooseBackup(createTextFile('Torn.gigpack', 'not an archive'));
  await getButton(page, 'Go back').waitFor();
  await capture('restore-error');
  await pressButton(page, 'Go back');
  const backupFile = await receiveSharedFile(page, startBackup);
  // The restart removes the "Backup saved" message, which would cover the next two scenes.
  await restartApp(page);
  await pressButton(page, 'Settings');
  await chooseBackup(backupFile);
  await getButton(page, 'Restore').waitFor();
  await capture('restore-review');
  await pressButton(page, 'Restore');
  await getButton(page, 'Go to the library').waitFor();
  await capture('restore-result');

  await restartApp(page);
  await visitExport(page, capture);
  await pressButton(page, 'Settings');
  await startBackup();
  await page.getByRole('progressbar', { name: 'Packing your library' }).waitFor();
  await capture('backup-progress');

  await restartApp(page);
  await visitRenderError(page, capture);
}

async function visitLibraryLoadError(page, capture) {
  // Only reads of the Score table fail, so the database still opens.
  await page.addInitScript(() => {
    Object.defineProperty(window, 'previewConnection', {
      set(connection) {
        const prepareAsync = connection.prepareAsync.bind(connection);
        connection.prepareAsync = (sql) =>
          sql.includes('FROM Score ')
            ? Promise.reject(new Error('disk I/O error'))
            : prepareAsync(sql);
      },
    });
  });
  await restartApp(page);
  await page.getByText('This could not be loaded').waitFor();
  await capture('library-error');
}

async function visitStartupErrors(page, capture) {
  await visitLibraryLoadError(page, capture);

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
  { name: 'startup', run: visitStartupErrors },
];
