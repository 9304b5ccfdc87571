import { createDemoLibrary } from '../../dev/demo/demoLibrary';
import { createSongXml } from '../../testing/musicXmlFixtures';
import { createPdfFile, getButton, getScoreRow, pressButton, restartApp } from '../support/app';
import { createTextFile } from '../support/import';
import {
  drawCircle,
  getPositionIn,
  importAndOpen,
  selectOption,
  startAnnotating,
} from '../support/markup';
import {
  captureConfirmation,
  captureSheet,
  closeSheet,
  failDatabaseWrites,
  getSheet,
  playIntoMicrophone,
  pressSheetRow,
} from '../support/scenes';
import { getStaff } from '../support/staffEditor';
import { getShownPage, performSetlist, pressControl } from '../support/viewer';

async function selectViewMode(page, label) {
  await pressControl(page, 'Display');
  await selectOption(page, label);
  await closeSheet(page);
}

/** Dropping a file on the preview stands in for opening it from another app. */
function dropFile(page) {
  return page.evaluate(() => {
    const dataTransfer = new DataTransfer();
    dataTransfer.items.add(new File(['| C | G7 |'], 'Request.txt'));
    window.dispatchEvent(new DragEvent('drop', { dataTransfer }));
  });
}

function damageStoredFiles(page) {
  return page.evaluate(async () => {
    async function damageEntry(entry) {
      if (entry.kind === 'directory') {
        for await (const child of entry.values()) await damageEntry(child);
      } else {
        const writable = await entry.createWritable();
        await writable.write('not a PDF');
        await writable.close();
      }
    }
    const rootDirectory = await navigator.storage.getDirectory();
    await damageEntry(await rootDirectory.getDirectoryHandle('documents'));
  });
}

async function visitPerformance(page, capture) {
  await performSetlist(page, 'Friday at the Boathouse');
  await pressControl(page, 'Song list');
  await capture('song-list');
  await pressButton(page, '5. Moonlight Ferry');
  await getButton(page, 'Make a chart').waitFor();
  await capture('placeholder');
  await pressControl(page, 'Song list');
  await pressButton(page, '3. Last Tram Home');
  await getShownPage(page, 'Last Tram Home').waitFor();
  await capture('chart');
  await pressButton(page, 'Show controls');
  await capture('controls');
  for (const [buttonName, name] of [
    ['Key: C', 'key'],
    ['Song menu', 'menu'],
    ['Find a song', 'request'],
    ['Insert', 'insert'],
  ]) {
    await pressControl(page, buttonName);
    await captureSheet(page, capture, name);
  }
  await playIntoMicrophone(page, 440);
  await pressControl(page, 'Tuner');
  await page.getByText('In tune').waitFor();
  await captureSheet(page, capture, 'tuner');
  await pressControl(page, 'Song menu');
  await pressSheetRow(page, 'Metronome');
  await captureSheet(page, capture, 'metronome');
  await pressControl(page, 'Display');
  await capture('display');
  await page.getByRole('switch', { name: 'Night mode' }).click();
  await closeSheet(page);
  await capture('night');
  await pressButton(page, 'Hide controls');
  await dropFile(page);
  await getButton(page, 'Import now').waitFor();
  await capture('night-message');
  await restartApp(page);
  await captureConfirmation(page, capture, 'resume', 'Resume');
}

async function visitPdf(page, capture) {
  await importAndOpen(page, await createPdfFile('Sonata.pdf', 4), 'Sonata');
  await pressButton(page, 'Show controls');
  await capture('controls');
  await pressControl(page, 'Page order');
  await page.getByLabel('Pages in playing order').fill('1, 2, 9');
  await pressButton(page, 'Save order');
  await captureSheet(page, capture, 'page-order-error');
  await pressControl(page, 'Crop');
  await page.getByRole('slider', { name: 'Crop left edge' }).waitFor();
  await pressButton(page, 'Auto');
  await pressButton(page, 'Copy to all');
  await capture('crop');
  await pressButton(page, 'Cancel');
  await captureConfirmation(page, capture, 'crop-discard', 'Discard');
  await selectViewMode(page, 'Half page');
  await page.keyboard.press('PageDown');
  await capture('half-page');
  await selectViewMode(page, 'Two pages');
  await capture('two-pages');
  await selectViewMode(page, 'Scroll');
  await capture('scroll');
  await selectViewMode(page, 'Page');

  await damageStoredFiles(page);
  await restartApp(page);
  await getScoreRow(page, 'Sonata').click();
  await page.getByText('Page 1 could not be drawn').waitFor();
  await capture('page-failure');

  await page.evaluate(async () => {
    const rootDirectory = await navigator.storage.getDirectory();
    await rootDirectory.removeEntry('documents', { recursive: true });
  });
  await restartApp(page);
  await getScoreRow(page, 'Sonata').click();
  await getButton(page, 'Re-attach PDF').waitFor();
  await capture('missing-file');
}

async function visitMarkup(page, capture) {
  const surface = page.getByTestId('markup-surface').first();
  await importAndOpen(page, createTextFile('song.musicxml', createSongXml(24)), 'Harbour Light');
  await capture('notation');
  await pressButton(page, 'Key: G');
  await captureSheet(page, capture, 'parts');

  await startAnnotating(page);
  await drawCircle(page, await getPositionIn(surface, 0.6, 0.2), 16);
  await capture('pen');
  await selectOption(page, 'Cue');
  const { x, y } = await getPositionIn(surface, 0.5, 0.12);
  await page.mouse.click(x, y);
  await page.getByRole('textbox', { name: 'Text' }).fill('Watch the singer');
  await capture('cue');
  await pressButton(page, 'Add cue');

  await pressButton(page, 'Insert stave');
  const gapButton = page.getByRole('button', { name: /^Insert at gap 1 / });
  await gapButton.waitFor();
  await capture('gaps');
  await gapButton.click();
  await page.getByTestId('selected-insertion').waitFor();
  await capture('stave');
  await pressButton(page, 'Write notes');
  await getStaff(getSheet(page), 1).waitFor();
  await capture('stave-notes');
  await pressButton(getSheet(page), 'Done');

  await failDatabaseWrites(page);
  await drawCircle(page, await getPositionIn(surface, 0.3, 0.3), 10);
  await page.getByText('Your latest markings are not saved').waitFor();
  await capture('save-failure');
  await pressButton(page, 'Done');
  await page.getByText('Your latest markings are not saved.').waitFor();
  await capture('save-failure-message');
}

export const viewerTours = [
  { name: 'performance', library: createDemoLibrary(), run: visitPerformance },
  { name: 'pdf', run: visitPdf },
  { name: 'markup', run: visitMarkup },
];
