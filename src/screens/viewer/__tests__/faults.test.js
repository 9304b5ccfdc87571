import { screen, waitFor } from '@testing-library/react-native';

import { createPickedPdf } from '../../../../testing/createPickedPdf';
import { pressButton } from '../../../../testing/pressButton';
import {
  createSetStorage,
  performSet,
  pressControl,
  waitForPage,
} from '../../../../testing/renderViewer';
import { saveSettings } from '../../../services/settings';

jest.mock('../../../lib/charts/layoutChart', () => {
  const { layoutChart } = jest.requireActual('../../../lib/charts/layoutChart');
  return {
    layoutChart(score, viewOptions) {
      if (score.title === 'Bad layout') throw new Error('layoutChart is set to fail');
      const layout = layoutChart(score, viewOptions);
      // A missing display list throws only when the page renders.
      const breakPage = (page) => ({ ...page, shapes: undefined });
      return score.title === 'Bad render' ? { pages: layout.pages.map(breakPage) } : layout;
    },
  };
});

jest.mock('../../../components/tuner/TunerSheet', () => ({
  TunerSheet() {
    throw new Error('TunerSheet is set to fail');
  },
}));

const ENCORE = { title: 'Encore', key: 'C' };
const SONATA = { title: 'Sonata', pageCount: 3 };

afterEach(() => jest.restoreAllMocks());

test.each(['Bad layout', 'Bad render'])('%s stays within its song', async (title) => {
  // React logs the error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const { pressKey } = await performSet({ scores: [{ title }, ENCORE] });
  await screen.findByText('Page 1 could not be drawn');
  await pressKey('PageDown');
  await waitForPage('Encore, page 1');
});

test('a sheet that fails closes, and the pedal still turns', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const { pressKey } = await performSet({ scores: [ENCORE, SONATA] });
  await pressControl('Tuner');
  await screen.findByText('That could not be shown. The music is not affected.');
  await pressKey('PageDown');
  await waitForPage('Sonata, page 1');
});

test('a half-page turn in a song that is still loading keeps the viewer open', async () => {
  await saveSettings({ viewMode: 'half' });
  const storage = await createSetStorage({ scores: [SONATA] });
  jest.spyOn(storage.files, 'getSize').mockReturnValue(new Promise(() => {}));
  const { pressKey } = await performSet({ storage });
  await pressKey('PageDown');
  expect(screen.getByTestId('viewer')).toBeOnTheScreen();
});

describe('a PDF page that cannot be drawn', () => {
  const performWithFailingPage = () =>
    performSet({ scores: [SONATA], pdf: { failingPageIndexes: [0] } });

  test('shows a message, and the next page still turns', async () => {
    const { pressKey } = await performWithFailingPage();
    await screen.findByText('Page 1 could not be drawn');
    await pressKey('PageDown');
    await waitForPage('Sonata, page 2');
    expect(screen.queryByText(/could not be drawn/)).toBeNull();
  });

  test('is drawn on another try', async () => {
    const { adapters } = await performWithFailingPage();
    await screen.findByText('Page 1 could not be drawn');
    adapters.pdf.failingPageIndexes = [];
    await pressButton('Try again');
    await waitFor(() => expect(screen.queryByText(/could not be drawn/)).toBeNull());
    await waitForPage('Sonata, page 1');
  });
});

describe('a missing stored file', () => {
  async function performWithoutFile() {
    const storage = await createSetStorage({ scores: [SONATA, ENCORE] });
    await storage.files.delete('files/Sonata.pdf');
    const viewer = await performSet({ storage });
    await screen.findByText('The file of this score is missing');
    return viewer;
  }

  async function reattachPdf({ adapters }, pageCount) {
    const pickedFile = await createPickedPdf('Copy.pdf', pageCount);
    adapters.documentPicker.pickFiles.mockResolvedValueOnce([pickedFile]);
    await pressButton('Re-attach PDF');
  }

  test('does not stop the set', async () => {
    const { pressKey } = await performWithoutFile();
    await pressKey('PageDown');
    await waitForPage('Encore, page 1');
  });

  test('can be re-attached', async () => {
    await reattachPdf(await performWithoutFile(), 3);
    await waitForPage('Sonata, page 1');
  });

  test('is not replaced by a file with fewer pages', async () => {
    await reattachPdf(await performWithoutFile(), 1);
    await screen.findByText('Copy.pdf is too short. The missing file had 3 pages.');
  });
});

test('a transposition stays on the page when it cannot be saved', async () => {
  const { storage } = await performSet({ scores: [ENCORE] });
  await waitForPage('| C |');
  jest
    .spyOn(storage.connection, 'runAsync')
    .mockRejectedValue(new Error('database or disk is full'));
  await pressControl('Transpose down');
  await screen.findByText(/Not enough space to save/);
  await waitForPage('| B |');
  // Closing the viewer writes the time that the score was opened.
  jest.restoreAllMocks();
});
