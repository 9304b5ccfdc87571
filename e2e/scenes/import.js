import {
  chooseFiles,
  createPdfFile,
  getButton,
  pressButton,
  pressScoreAction,
} from '../support/app';
import { createIrealFile, createPagePhoto } from '../support/gigFiles';
import { createTextFile, importFiles } from '../support/import';
import { blockFileWrites, captureConfirmation, captureSheet, LONG_TITLE } from '../support/scenes';

const NO_SPACE_TEXT = 'Not enough space to import';

function setFreeByteCount(page, freeByteCount) {
  return page.evaluate((quota) => {
    navigator.storage.estimate = async () => ({ quota, usage: 0 });
  }, freeByteCount);
}

async function visitImport(page, capture) {
  await page.context().grantPermissions([]);
  await pressButton(page, 'Import');
  await getButton(page, 'Choose files').waitFor();
  await capture('start');
  await pressButton(page, 'iReal link');
  await page.getByRole('textbox', { name: 'Link' }).fill('not a link');
  await pressButton(page, 'Import link');
  await captureSheet(page, capture, 'link-error');
  await pressButton(page, 'Camera');
  await page.getByText('Camera access is off').waitFor();
  await capture('camera-denied');

  const chooseImportFiles = (files) =>
    chooseFiles(page, () => pressButton(page, 'Choose files'), files);
  await chooseImportFiles([
    createTextFile('Torn.pdf', '%PDF-1.7 and no more'),
    await createPdfFile(`${LONG_TITLE}.pdf`, 2),
    createTextFile('grace.txt', '{title: Amazing Grace}\nA[G]mazing [C]grace'),
  ]);
  await getButton(page, 'Add 1 chart').waitFor();
  await capture('results');

  await pressButton(page, 'Back');
  await captureConfirmation(page, capture, 'leave', 'Stay');

  const playlist = createIrealFile('Standards', [
    ['Copper Moon', 'C', '[C^7 |G7 Z'],
    ['Harbour Lanterns', 'F', '[F^7 |C7 Z'],
  ]);
  await chooseImportFiles([
    playlist,
    createTextFile('index.csv', 'Avalon,1,2\nDinah,3,4\nIndiana,5,6'),
    { ...playlist, name: 'Standards again.html' },
  ]);
  await page.getByText('1 already here').waitFor();
  await capture('next-steps');

  await setFreeByteCount(page, 0);
  await chooseImportFiles([await createPdfFile('Sonata.pdf', 3)]);
  await page.getByText(NO_SPACE_TEXT).waitFor();
  await capture('no-space');

  await setFreeByteCount(page, Number.MAX_SAFE_INTEGER);
  await blockFileWrites(page);
  await pressButton(page, 'Try again');
  await page.getByRole('progressbar', { name: 'Importing' }).waitFor();
  await capture('progress');
}

async function visitCapture(page, capture) {
  const photo = await createPagePhoto(page);
  await pressButton(page, 'Import');
  await chooseFiles(page, () => pressButton(page, 'Camera'), [photo]);
  await page.getByRole('slider', { name: 'Top left corner' }).waitFor();
  await capture('page');
  await pressButton(page, 'Remove');
  await captureConfirmation(page, capture, 'remove', 'Remove page');
  await page.getByText('No pages yet').waitFor();
  await capture('no-pages');

  await chooseFiles(page, () => pressButton(page, 'Take a page'), [photo]);
  await pressButton(page, 'Save 1 page');
  await page.getByRole('textbox', { name: 'Title' }).fill('Avalon');
  await capture('title');
  await setFreeByteCount(page, 0);
  await pressButton(page, 'Save score');
  await page.getByText(NO_SPACE_TEXT).waitFor();
  await capture('no-space');
}

async function visitSplitBook(page, capture) {
  await importFiles(page, [await createPdfFile('Gig Book.pdf', 8)]);
  await pressButton(page, 'Done');
  await pressScoreAction(page, 'Gig Book', 'Split into songs');
  await getButton(page, 'Load index').waitFor();
  await capture('start');
  await chooseFiles(page, () => pressButton(page, 'Load index'), [
    createTextFile('index.csv', `Title;Page\nAvalon;1\n${LONG_TITLE};3\nWhispering;6\nDinah;40`),
  ]);
  await getButton(page, 'Edit Avalon').waitFor();
  await capture('songs');
  await pressButton(page, 'Edit Avalon');
  await captureSheet(page, capture, 'song');
  await pressButton(page, 'Add 3 songs');
  await captureSheet(page, capture, 'confirm');
}

export const importTours = [
  { name: 'import', run: visitImport },
  { name: 'capture', run: visitCapture },
  { name: 'split-book', run: visitSplitBook },
];
