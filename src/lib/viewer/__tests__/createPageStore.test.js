import { drawStroke } from '../../../../testing/markFixtures';
import { EMPTY_MARKS } from '../../annotations/marks';
import { createPageStore } from '../createPageStore';

const PAGE_COUNT = 6;
const SONG = { key: 'song', layoutKey: 'C', score: {}, marks: EMPTY_MARKS, viewOptions: {} };

let store;
let createSource;
let failingPageIndex;

// Like the engraver, this source knows its page count only after its last page.
function createIncrementalSource() {
  let pageCount = null;
  return {
    async getPage(pageIndex) {
      if (pageIndex >= failingPageIndex) throw new Error(`pageIndex ${pageIndex} is set to fail`);
      if (pageIndex >= PAGE_COUNT - 1) pageCount = PAGE_COUNT;
      return pageIndex < PAGE_COUNT ? { kind: 'generated', height: 1300, shapes: [] } : null;
    },
    getPageCount: () => pageCount,
  };
}

function requestPages(song, ...pageIndexes) {
  store.setRequests(
    pageIndexes.map((pageIndex, index) => ({ song, pageIndex, isVisible: index === 0 })),
  );
}

async function loadPages(song, ...pageIndexes) {
  requestPages(song, ...pageIndexes);
  await jest.runAllTimersAsync();
}

const listPageKeys = () => [...store.getSnapshot().entries.keys()];

beforeEach(() => {
  jest.useFakeTimers();
  failingPageIndex = Infinity;
  createSource = jest.fn(createIncrementalSource);
  store = createPageStore(createSource);
});

afterEach(() => jest.useRealTimers());

test('loads the visible page before any timer runs, and the hidden ones later', async () => {
  const firstChange = new Promise((resolve) => store.subscribe(resolve));
  requestPages(SONG, 0, 1);
  await firstChange;
  expect(listPageKeys()).toEqual(['song:0']);
});

test('keeps only the requested pages', async () => {
  await loadPages(SONG, 0, 1);
  await loadPages(SONG, 3, 4);
  expect(listPageKeys()).toEqual(['song:3', 'song:4']);
});

test('keeps the old page on screen while the song is laid out in another key', async () => {
  await loadPages(SONG, 0);
  requestPages({ ...SONG, layoutKey: 'D' }, 0);
  expect(store.getSnapshot().entries.get('song:0').composedPage).toBeDefined();
});

test('does not lay the song out again when only its marks change', async () => {
  await loadPages(SONG, 0);
  await loadPages({ ...SONG, marks: { ...EMPTY_MARKS } }, 0);
  expect(createSource).toHaveBeenCalledTimes(1);
});

test('reports no change of a hidden page after a stroke on another page', async () => {
  await loadPages(SONG, 0, 1, 2);
  const listener = jest.fn();
  store.subscribe(listener);
  await loadPages({ ...SONG, marks: await drawStroke([[100, 100]]) }, 0, 1, 2);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('updates a hidden page whose own marks change', async () => {
  await loadPages(SONG, 1, 0);
  await loadPages({ ...SONG, marks: await drawStroke([[100, 100]]) }, 1, 0);
  expect(store.getSnapshot().entries.get('song:0').composedPage.shapes).toHaveLength(1);
});

test('counts the pages of a long song in the background', async () => {
  await loadPages(SONG, 0, 1);
  expect(store.getSnapshot().pageCounts.get('song')).toBe(PAGE_COUNT);
});

test('ends a song at the page whose layout fails', async () => {
  failingPageIndex = 3;
  await loadPages(SONG, 0, 1);
  expect(store.getSnapshot().pageCounts.get('song')).toBe(4);
});

test('loads a failed page again on a retry', async () => {
  failingPageIndex = 0;
  await loadPages(SONG, 0);
  failingPageIndex = Infinity;
  store.retryFailedPages();
  await jest.runAllTimersAsync();
  expect(store.getSnapshot().entries.get('song:0').composedPage).toBeDefined();
});
