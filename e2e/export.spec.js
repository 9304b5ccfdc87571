import { PDFDocument, rgb, degrees } from '@cantoo/pdf-lib';

import { createToneWav } from '../testing/audioSignals';
import {
  chooseFiles,
  createPdfFile,
  getButton,
  launchApp,
  pressButton,
  pressScoreAction,
  receiveSharedFile,
} from './support/app';
import { importFiles } from './support/import';
import {
  drawCircle,
  expectCircleOnNote,
  findColorCenter,
  importAndOpen,
  NOTE_CHANNELS,
  startAnnotatingNote,
} from './support/markup';
import { readPdfPages } from './support/readPdfPages';
import { getSongTitles, openSetlist } from './support/setlists';
import { expect, test } from './support/test';
import { getShownPage, pressControl } from './support/viewer';

const LIBRARY = {
  scores: [
    { title: 'Avalon', key: 'F', source: '| F | C7 |' },
    { title: 'Калинка', key: 'Am', source: '[Am]Калинка моя\n[E7]さくら さくら' },
  ],
  setlists: [
    {
      name: 'Friday Gig',
      items: [
        { kind: 'heading', title: 'Set 1' },
        { title: 'Avalon', performanceKey: 'G', performanceNote: 'Maya sings' },
        'Moonlight Ferry',
        { kind: 'heading', title: 'Set 2' },
        'Калинка',
      ],
    },
  ],
};

function receiveFromRow(page, label) {
  return receiveSharedFile(page, () =>
    page.getByRole('dialog').getByText(label, { exact: true }).click(),
  );
}

async function openSetlistExport(page) {
  await openSetlist(page, 'Friday Gig');
  await pressButton(page, 'Export');
}

/** Returns a PDF whose page has Rotate 270, an offset CropBox and one green note. */
async function createRotatedFile() {
  const pdfDocument = await PDFDocument.create();
  const pdfPage = pdfDocument.addPage([595, 842]);
  pdfPage.setCropBox(60, 90, 480, 640);
  pdfPage.setRotation(degrees(270));
  pdfPage.drawCircle({ x: 380, y: 320, size: 6, color: rgb(0, 1, 0) });
  return { name: 'Rotated.pdf', buffer: Buffer.from(await pdfDocument.save()) };
}

test('a score’s PDF has its words as text, and a line in another script as an image', async ({
  page,
}) => {
  await launchApp(page, { library: LIBRARY });
  await pressScoreAction(page, 'Калинка', 'Share');

  const file = await receiveFromRow(page, 'Share as PDF');

  expect(await readPdfPages(file)).toEqual([
    { text: expect.stringContaining('Калинка моя'), imageCount: 1 },
  ]);
});

test('a circle drawn on a rotated PDF is on the same note in the shared PDF', async ({
  page,
  secondPage,
}) => {
  await startAnnotatingNote(page, await createRotatedFile());
  await drawCircle(page, await findColorCenter(page, NOTE_CHANNELS), 14);
  await pressButton(page, 'Done');
  await pressControl(page, 'Song menu');
  await pressButton(page, 'Share');
  const file = await receiveFromRow(page, 'Share as PDF');

  await launchApp(secondPage);
  await importAndOpen(secondPage, file, 'Rotated');

  await expectCircleOnNote(secondPage);
});

test('printing a PDF score sends each of its pages', async ({ page }) => {
  await launchApp(page);
  await importFiles(page, [await createPdfFile('Sonata.pdf', 2)]);
  await pressButton(page, 'Done');
  await pressScoreAction(page, 'Sonata', 'Share');

  const pdfPages = await readPdfPages(await receiveFromRow(page, 'Print'));

  expect(pdfPages.map(({ text }) => text)).toEqual(['Sonata.pdf, page 1', 'Sonata.pdf, page 2']);
});

test('a set’s PDF has every song in order, with a title card for a placeholder', async ({
  page,
}) => {
  await launchApp(page, { library: LIBRARY });
  await openSetlistExport(page);

  const file = await receiveFromRow(page, 'All the music');

  expect(file.name).toBe('Friday Gig.pdf');
  expect((await readPdfPages(file)).map(({ text }) => text)).toEqual([
    expect.stringMatching(/Maya sings.*Avalon/),
    expect.stringMatching(/Moonlight Ferry.*no chart/),
    expect.stringContaining('Калинка'),
  ]);
});

test('the floor list has a page of titles and keys for each set', async ({ page }) => {
  await launchApp(page, { library: LIBRARY });
  await openSetlistExport(page);

  const file = await receiveSharedFile(page, () =>
    pressButton(page, 'Print the list for the floor'),
  );

  expect((await readPdfPages(file)).map(({ text }) => text)).toEqual([
    'Set 1 Friday Gig 1 Avalon G Maya sings 2 Moonlight Ferry',
    'Set 2 Friday Gig 3 Калинка Am',
  ]);
});

test('a .gigpack rebuilds the set, with its audio, in an empty library', async ({
  page,
  secondPage,
}) => {
  const trackFile = {
    name: 'Band.wav',
    buffer: Buffer.from(createToneWav({ durationSeconds: 2 })),
  };
  await launchApp(page, { library: LIBRARY });
  await pressScoreAction(page, 'Avalon', 'Backing track');
  await chooseFiles(page, () => pressButton(page, 'Choose audio file'), [trackFile]);
  await getButton(page, 'Replace track').waitFor();
  await pressButton(page, 'Close');
  await openSetlistExport(page);
  await page.getByRole('switch', { name: /Include the backing track/ }).click();
  const file = await receiveFromRow(page, 'Setlist with scores');

  await launchApp(secondPage);
  await importFiles(secondPage, [file]);
  await expect(secondPage.getByText('2 of 3 songs found')).toBeVisible();
  await pressButton(secondPage, 'Save setlist');

  await expect(getSongTitles(secondPage)).toHaveText(['Avalon', 'Moonlight Ferry', 'Калинка']);
  await expect(secondPage.getByTestId('setlist-item').first()).toContainText(/Maya sings.*G/);
  await pressButton(secondPage, 'Perform');
  await expect(getShownPage(secondPage, 'Avalon')).toBeVisible();
  await pressControl(secondPage, 'Song menu');
  await pressButton(secondPage.getByRole('dialog'), 'Backing track');
  await expect(getButton(secondPage, 'Replace track')).toBeVisible();
});
