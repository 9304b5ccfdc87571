import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { pressButton } from '../../../../testing/pressButton';
import {
  listShownPages,
  performSet,
  pressControl,
  waitForPage,
} from '../../../../testing/renderViewer';
import { PAGE_COLORS } from '../../../constants/pageColors';
import { saveSettings } from '../../../services/settings';
import { scoreTable, setlistItemTable } from '../../../storage/tables';

const AVALON = { title: 'Avalon', key: 'C', source: '| C | G7 |' };
const SONATA = { title: 'Sonata', key: 'C', pageCount: 3 };

function fireGesture(testId, event) {
  return act(async () => fireGestureHandler(getByGestureTestId(testId), [event]));
}

function pinchTo(scale) {
  const events = [{ scale: 1 }, { scale: 1 }, { scale }, { scale }];
  return act(async () => fireGestureHandler(getByGestureTestId('stage-pinch'), events));
}

describe('touch', () => {
  test('a swipe to the left turns forward', async () => {
    await performSet({ scores: [SONATA] });
    await waitForPage('Sonata, page 1');
    await fireGesture('stage-drag', { translationX: -150, translationY: 0 });
    await waitForPage('Sonata, page 2');
  });

  test('a pinch mounts a sharper view of the shown page', async () => {
    const { adapters } = await performSet({ scores: [{ ...SONATA, pageCount: 1 }] });
    await waitForPage('Sonata, page 1');
    await pinchTo(2);
    await waitFor(() => expect(adapters.pdf.mountedPageIndexes).toEqual([0, 0]));
  });

  test('a swipe still turns after a slight pinch', async () => {
    await performSet({ scores: [SONATA] });
    await waitForPage('Sonata, page 1');
    await pinchTo(1.04);
    await fireGesture('stage-drag', { translationX: -150, translationY: 0 });
    await waitForPage('Sonata, page 2');
  });
});

describe('the pedal', () => {
  test('is released while a sheet is open, and listens again afterwards', async () => {
    const { adapters } = await performSet({ scores: [AVALON] });
    await pressControl('Find a song');
    const listenerCounts = [adapters.keyEvents.getListenerCount()];
    await pressButton('Close');
    listenerCounts.push(adapters.keyEvents.getListenerCount());
    expect(listenerCounts).toEqual([0, 1]);
  });

  test('hides the controls', async () => {
    const { pressKey } = await performSet({ scores: [SONATA] });
    await pressButton('Show controls');
    await pressKey('PageDown');
    expect(screen.queryByTestId('viewer-controls')).toBeNull();
  });
});

describe('a setlist item', () => {
  test('shows its chart with its own key and capo', async () => {
    const items = [{ title: 'Avalon', performanceKey: 'E', capoFret: 2 }];
    await performSet({ scores: [AVALON], items });
    await waitForPage('| D | A7 |');
  });

  test('tells the key to play a PDF in', async () => {
    await performSet({ scores: [SONATA], items: [{ title: 'Sonata', performanceKey: 'Bb' }] });
    await screen.findByText('Play in B♭ (written in C)');
  });

  test('stores a transposition, and its score does not', async () => {
    const { storage } = await performSet({ scores: [AVALON] });
    await waitForPage('| C | G7 |');
    await pressControl('Transpose down');
    await waitFor(async () =>
      expect(await setlistItemTable.selectRows(storage.database)).toMatchObject([
        { performanceKey: 'B' },
      ]),
    );
    expect(await scoreTable.selectRows(storage.database)).toMatchObject([
      { transposeSemitones: 0 },
    ]);
  });

  test('that is a placeholder can be linked to a score', async () => {
    await performSet({ scores: [AVALON], items: ['Unknown Song'] });
    await pressButton('Link to a score');
    fireEvent.press(await screen.findByRole('button', { name: /^Avalon/ }));
    await waitForPage('Avalon, page 1');
  });
});

describe('a rotation on a later page of a chart', () => {
  const UPRIGHT = { width: 390, height: 844 };
  // Tall enough to fit a whole page, so that one press is one turn.
  const LANDSCAPE = { width: 844, height: 600 };
  const source = Array.from({ length: 120 }, (_, index) => `[C]Line ${index} ends`).join('\n');

  function resizeViewer(layout) {
    return act(async () =>
      fireEvent(screen.getByTestId('viewer'), 'layout', { nativeEvent: { layout } }),
    );
  }

  test.each([
    ['to landscape', UPRIGHT, LANDSCAPE],
    ['to upright', LANDSCAPE, UPRIGHT],
  ])('%s keeps the first line of that page on screen', async (_, firstSize, secondSize) => {
    const { pressKey } = await performSet({ scores: [{ title: 'Ballad', source }] });
    await resizeViewer(firstSize);
    await waitForPage('page 1');
    for (const pageNumber of [2, 3, 4]) {
      await pressKey('PageDown');
      await waitForPage(`page ${pageNumber}`);
    }
    const [firstLine] = listShownPages()[0].match(/Line \d+ ends/);

    await resizeViewer(secondSize);
    await waitFor(() => expect(listShownPages()[0]).not.toContain('page 4'));
    await waitForPage(firstLine);
  });
});

test('the song list jumps to any song', async () => {
  const scores = ['One', 'Two', 'Three', 'Four', 'Five'].map((title) => ({ title }));
  await performSet({ scores });
  await pressButton('Song list');
  await pressButton('5. Five');
  await waitForPage('Five, page 1');
});

test('adding a song to the set that is playing keeps the position', async () => {
  const { pressKey } = await performSet({ scores: [AVALON, SONATA] });
  await waitForPage('Avalon, page 1');
  await pressKey('PageDown');
  await waitForPage('Sonata, page 1');
  await pressControl('Song menu');
  await pressButton('Add to setlist');
  await pressButton(/^Friday/);
  await screen.findByText('2/3');
});

test('auto-scroll stays stopped on a return to its song', async () => {
  await saveSettings({ viewMode: 'scroll' });
  await performSet({ scores: [SONATA, AVALON] });
  await pressControl('Auto-scroll');
  await pressButton('Next song');
  await waitForPage('Avalon, page 1');
  await pressButton('Previous song');
  await pressButton('Show controls');
  expect(await screen.findByRole('button', { name: 'Auto-scroll' })).toBeOnTheScreen();
});

describe("Android's back gesture in a set", () => {
  afterEach(() => jest.restoreAllMocks());

  async function swipeBack() {
    jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await performSet({ scores: [AVALON] });
    await waitForPage('Avalon, page 1');
    const [, latestListener] = addListener.mock.lastCall;
    await act(async () => latestListener());
  }

  test('asks before leaving', async () => {
    await swipeBack();
    await pressButton('Keep playing');
    await waitForPage('Avalon, page 1');
  });

  test('leaves when that is confirmed', async () => {
    await swipeBack();
    await pressButton('Leave');
    await waitFor(() => expect(screen.queryByTestId('viewer')).toBeNull());
  });
});

describe('leaving while a PDF view is still drawing, where that can crash', () => {
  async function leaveAtOnce() {
    await performSet({ scores: [SONATA], pdf: { mustSettleBeforeUnmount: true } });
    await screen.findAllByTestId('pdf-view', { includeHiddenElements: true });
    await pressButton('Back');
  }

  test('hides the viewer and keeps it mounted', async () => {
    await leaveAtOnce();
    expect(screen.getByTestId('viewer')).toHaveStyle({ opacity: 0.01 });
  });

  test('closes the viewer once the views have settled', async () => {
    await leaveAtOnce();
    await waitFor(() => expect(screen.queryByTestId('viewer')).toBeNull());
  });
});

describe('the next launch', () => {
  test('offers to resume at the same song and page after a kill', async () => {
    await performSet({ scores: [AVALON, SONATA], start: { songIndex: 1, pageIndex: 2 } });
    await waitForPage('Sonata, page 3');
  });

  test('has nothing to resume after the viewer was closed', async () => {
    await performSet({ scores: [AVALON] });
    await pressButton('Back');
    await waitFor(() => expect(listShownPages()).toEqual([]));
    expect(await AsyncStorage.getItem('resumePosition')).toBeNull();
  });
});

describe('the area around the page', () => {
  test('has the colour of the paper for a chart', async () => {
    await performSet({ scores: [AVALON] });
    await waitForPage('Avalon, page 1');
    expect(screen.getByTestId('viewer-body')).toHaveStyle({
      backgroundColor: PAGE_COLORS.day.background,
    });
  });

  test('is transparent for a PDF', async () => {
    await performSet({ scores: [SONATA] });
    await waitForPage('Sonata, page 1');
    expect(screen.getByTestId('viewer-body')).toHaveStyle({ backgroundColor: 'transparent' });
  });
});

test('the controls repeat a note that is too long for the header', async () => {
  const performanceNote = 'Maya sings. Wait for the toast to end.';
  await performSet({ scores: [AVALON], items: [{ title: 'Avalon', performanceNote }] });
  await waitForPage('Avalon, page 1');
  await pressButton('Show controls');
  expect(screen.getAllByText(performanceNote)).toHaveLength(2);
});
