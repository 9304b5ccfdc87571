import { PDFName } from '@cantoo/pdf-lib';

import { createFullStorage } from '../../../../testing/createFullStorage';
import { createTestStorage } from '../../../../testing/createTestStorage';
import { createFakeTypesetter } from '../../../../testing/fakeTypesetting';
import { readPdfContent } from '../../../../testing/pdfContent';
import { formatColor } from '../../../lib/export/createCanvas';
import { getScore } from '../../../storage/scores';
import { readAllBytes, writeAllBytes } from '../../files/fileBytes';
import { createProgressReporter } from '../../progress';
import { exportPdf } from '../pdfExport';

async function runExport(storage, options, reportProgress = createProgressReporter()) {
  const allOptions = {
    settings: { paperSize: 'a4' },
    typesetter: createFakeTypesetter(),
    ...options,
  };
  const file = await exportPdf(storage, allOptions, reportProgress);
  const bytes = await readAllBytes(await storage.cacheFiles.openReader(`exports/${file.fileName}`));
  return { ...file, ...(await readPdfContent(bytes)) };
}

function exportScore(storage, scoreId, options) {
  return runExport(storage, { kind: 'score', scoreId, ...options });
}

function exportSet(storage, items, reportProgress) {
  const setlist = { name: 'Friday', items: items.map((item) => ({ kind: 'song', ...item })) };
  return runExport(storage, { kind: 'setlist', setlist }, reportProgress);
}

function createChartStorage() {
  return createTestStorage({
    scores: [
      { id: 'inC', title: 'Avalon', key: 'C', source: '| C | G7 |' },
      { id: 'inD', title: 'Avalon', key: 'D', source: '| D | A7 |' },
    ],
  });
}

const listCurves = ({ content }) => content.match(/^[-\d. ]+ c$/gm);

async function getSongPath(storage) {
  return (await getScore(storage.database, 'song')).relativePath;
}

test.each(['chart', 'manuscript', 'image', 'musicxml', 'midi'])(
  'exports a score of type %s',
  async (scoreId) => {
    const { pdfDocument } = await exportScore(await createFullStorage(), scoreId);
    expect(pdfDocument.getPageCount()).toBe(1);
  },
);

test('follows the page order of a song from a book', async () => {
  const { pdfDocument } = await exportScore(await createFullStorage(), 'song');
  expect(pdfDocument.getPageCount()).toBe(3);
});

test.each(['setlist', 'floorList'])('gives each page of a %s the paper size', async (kind) => {
  const items = ['song', 'chart', null].map((scoreId) => ({ kind: 'song', title: 'A', scoreId }));
  const options = { kind, setlist: { name: 'Friday', items }, settings: { paperSize: 'letter' } };
  const { pdfDocument } = await runExport(await createFullStorage(), options);
  const sizes = pdfDocument.getPages().map((page) => `${page.getWidth()}x${page.getHeight()}`);
  expect(new Set(sizes)).toEqual(new Set(['612x792']));
});

test('draws annotations in their colour', async () => {
  const { content } = await exportScore(await createFullStorage(), 'song');
  expect(content).toContain(formatColor('red'));
});

test('prints the standard page for a chart that the viewer shows on a tall one', async () => {
  const storage = await createChartStorage();
  const exported = await exportScore(storage, 'inC', { viewOptions: { pageHeight: 1900 } });
  expect(listCurves(exported)).toEqual(listCurves(await exportScore(storage, 'inC')));
});

test('draws a chart in the performance key of its item', async () => {
  const storage = await createChartStorage();
  const transposed = await exportSet(storage, [{ scoreId: 'inC', performanceKey: 'D' }]);
  expect(listCurves(transposed)).toEqual(listCurves(await exportScore(storage, 'inD')));
});

test('draws a chart with the view options of the viewer', async () => {
  const storage = await createChartStorage();
  const transposed = await exportScore(storage, 'inC', { viewOptions: { transposeSemitones: 2 } });
  expect(listCurves(transposed)).toEqual(listCurves(await exportScore(storage, 'inD')));
});

test('bookmarks each song of a set', async () => {
  const items = [{ scoreId: 'inC' }, { scoreId: null, title: 'Dinah' }];
  const { pdfDocument } = await exportSet(await createChartStorage(), items);
  const getEntry = (dictionary, key) => dictionary.lookup(PDFName.of(key));
  const lastItem = getEntry(getEntry(pdfDocument.catalog, 'Outlines'), 'Last');
  expect(getEntry(lastItem, 'Title').decodeText()).toBe('2. Dinah');
});

test('exports the rest of a set when a file is damaged', async () => {
  const storage = await createFullStorage();
  await writeAllBytes(storage.files, await getSongPath(storage), Uint8Array.of(1, 2, 3));
  const { missingTitles, pdfDocument } = await exportSet(storage, [
    { scoreId: 'song' },
    { scoreId: 'chart' },
  ]);
  expect(missingTitles).toEqual(['Song']);
  expect(pdfDocument.getPageCount()).toBe(2);
});

test('rejects a single score whose file is missing', async () => {
  const storage = await createFullStorage();
  await storage.files.delete(await getSongPath(storage));
  await expect(exportScore(storage, 'song')).rejects.toMatchObject({ code: 'missingFile' });
});

test('stops when it is cancelled', async () => {
  const reportProgress = createProgressReporter({ signal: { aborted: true } });
  const result = exportSet(await createChartStorage(), [{ scoreId: 'inC' }], reportProgress);
  await expect(result).rejects.toMatchObject({ name: 'AbortError' });
});
