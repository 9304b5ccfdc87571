import { screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../../testing/pressButton';
import {
  createSetStorage,
  listShownPages,
  performSet,
  waitForPage,
} from '../../../../testing/renderViewer';

const mockWorkLog = [];

function mockLogCalls(module, name) {
  return {
    ...module,
    [name]: (...parameters) => {
      mockWorkLog.push(name);
      return module[name](...parameters);
    },
  };
}

jest.mock('../../../lib/charts/layoutChart', () =>
  mockLogCalls(jest.requireActual('../../../lib/charts/layoutChart'), 'layoutChart'),
);
jest.mock('../../../lib/pages/composePage', () =>
  mockLogCalls(jest.requireActual('../../../lib/pages/composePage'), 'composePage'),
);
// Every canvas merges its shapes when it mounts.
jest.mock('../../../lib/glyphs/mergeShapes', () =>
  mockLogCalls(jest.requireActual('../../../lib/glyphs/mergeShapes'), 'mergeShapes'),
);

const LONG_CHART = { title: 'Long', source: '| C | F | G | C |\n'.repeat(36) };
const SHORT_CHARTS = ['Second', 'Third', 'Fourth', 'Fifth'].map((title) => ({ title }));
const BOOK = { title: 'Book', pageCount: 20 };

const getAll = (testId) => screen.queryAllByTestId(testId, { includeHiddenElements: true });

function waitForHiddenPages(count) {
  const listReadyPages = () => getAll('hidden-page').filter((page) => !page.props['aria-busy']);
  return waitFor(() => expect(listReadyPages().length).toBe(count));
}

/** Returns the queries, layouts and mounts between `turn` and the commit that shows `pageName`. */
async function listWorkBeforePageShows({ scores, hiddenPageCount, pageName, turn }) {
  const storage = await createSetStorage({ scores });
  Object.assign(storage.connection, mockLogCalls({ ...storage.connection }, 'getAllAsync'));
  let onCommit = null;
  const viewer = await performSet({ storage, onCommit: () => onCommit?.() });
  await waitForPage('page 1');
  await waitForHiddenPages(hiddenPageCount);

  const { mountedPageIndexes } = viewer.adapters.pdf;
  const listPages = () => [...getAll('visible-page'), ...getAll('hidden-page')];
  const pagesBefore = listPages();
  let work = null;
  onCommit = () => {
    if (!listShownPages()[0]?.startsWith(pageName)) return;
    const newPages = listPages().filter((page) => !pagesBefore.includes(page));
    work = [...mockWorkLog, ...mountedPageIndexes, ...newPages.map(() => 'page mount')];
    onCommit = null;
  };
  mockWorkLog.length = 0;
  mountedPageIndexes.length = 0;
  await turn(viewer);
  await waitForPage(pageName);
  return work;
}

const pressPedal = ({ pressKey }) => pressKey('PageDown');

test.each([
  ['the next page of a chart', [LONG_CHART], 2, 'Long, page 2', pressPedal],
  ['the next page of a PDF', [BOOK], 2, 'Book, page 2', pressPedal],
  ['the next song', SHORT_CHARTS, 2, 'Third, page 1', pressPedal],
  [
    'the next song by its button',
    [LONG_CHART, BOOK],
    3,
    'Book, page 1',
    () => pressButton('Next song'),
  ],
])('a turn to %s runs no query, layout or mount before the page shows', async (...row) => {
  const [, scores, hiddenPageCount, pageName, turn] = row;
  expect(await listWorkBeforePageShows({ scores, hiddenPageCount, pageName, turn })).toEqual([]);
});
