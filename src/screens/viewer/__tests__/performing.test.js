import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  listShownPages,
  performSet,
  pressButton,
  pressControl,
  waitForPage,
} from '../../../../testing/renderViewer';
import { scoreTable, setlistItemTable } from '../../../storage/tables';

const AVALON = { title: 'Avalon', key: 'C', source: '| C | G7 |' };
const SONATA = { title: 'Sonata', key: 'C', pageCount: 3 };

function fireGesture(testId, event) {
  return act(async () => fireGestureHandler(getByGestureTestId(testId), [event]));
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
    await act(async () =>
      fireGestureHandler(getByGestureTestId('stage-pinch'), [{}, { scale: 1 }, { scale: 2 }, {}]),
    );
    await waitFor(() => expect(adapters.pdf.mountedPageIndexes).toEqual([0, 0]));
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

test('the song list jumps to any song', async () => {
  const scores = ['One', 'Two', 'Three', 'Four', 'Five'].map((title) => ({ title }));
  await performSet({ scores });
  await pressButton('Song list');
  await pressButton('5. Five');
  await waitForPage('Five, page 1');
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
