import { createPageSource } from '../createPageSource';
import { layoutScore } from '../layoutScore';

const BOOK_SONG = {
  type: 'pdf',
  relativePath: 'files/book.pdf',
  pageSizes: Array(20).fill({ width: 500, height: 750 }),
  firstPageIndex: 10,
  pageCount: 3,
};
const LONG_CHART = { type: 'chart', title: 'Long', source: '| C | F | G | C |\n'.repeat(30) };
const MANUSCRIPT = {
  type: 'manuscript',
  title: 'Scale',
  timeSig: '4/4',
  manuscript: {
    clef: 'treble',
    keyFifths: 0,
    measures: Array(80).fill({ notes: [{ pitch: 'C5', duration: 'whole' }], barline: 'single' }),
  },
};

async function readPages(source, options) {
  const pages = [];
  for (let page; (page = await source.getPage(pages.length, options));) pages.push(page);
  return pages;
}

async function readFilePageIndexes(score) {
  return (await readPages(createPageSource(score))).map((page) => page.filePageIndex);
}

test('a song of a book has only its own pages', async () => {
  expect(await readFilePageIndexes(BOOK_SONG)).toEqual([10, 11, 12]);
});

test('a page order repeats and cuts pages', async () => {
  expect(await readFilePageIndexes({ ...BOOK_SONG, pageOrder: [0, 2, 0] })).toEqual([10, 12, 10]);
});

test('a PDF page is 1,000 units wide and keeps its proportions', async () => {
  expect(await createPageSource(BOOK_SONG).getPage(0)).toMatchObject({ width: 1000, height: 1500 });
});

test('a PDF page has the crop box of its index in the file', async () => {
  const cropBox = { left: 0.1, top: 0.1, right: 0.9, bottom: 0.9 };
  const source = createPageSource({ ...BOOK_SONG, cropBoxes: { 11: cropBox } });
  expect((await readPages(source)).map((page) => page.cropBox)).toEqual([null, cropBox, null]);
});

test('the page count of notation is unknown until the layout reaches the end', async () => {
  const source = createPageSource(MANUSCRIPT);
  await source.getPage(0);
  expect(source.getPageCount()).toBeNull();
});

test.each([BOOK_SONG, LONG_CHART, MANUSCRIPT])(
  'layoutScore gives the pages that a $type source gives in the background',
  async (score) => {
    const pages = await readPages(createPageSource(score), { isBackground: true });
    expect(layoutScore(score).pages).toEqual(pages);
  },
);
