import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { renderApp } from '../../../../testing/renderApp';
import { getSystemGeometry } from '../../../lib/manuscripts/editorSystems';
import { getScore } from '../../../storage/scores';
import { scoreTable } from '../../../storage/tables';
// The screen loads this lazily. Transforming it here keeps that time out of the first test.
import '../ManuscriptEditor';

const PAPER_LAYOUT = { x: 0, y: 0, width: 390, height: 520 };
const { middleLineY, staffSpace } = getSystemGeometry(PAPER_LAYOUT.width, '4/4');
const FIRST_NOTE_X = 125;
const MEASURE_END_X = 355;

async function openNewManuscript() {
  const app = await renderApp();
  fireEvent.press(await screen.findByRole('button', { name: 'New manuscript' }));
  const paper = await screen.findByTestId('staff-paper');
  fireEvent(paper, 'layout', { nativeEvent: { layout: PAPER_LAYOUT } });
  return app;
}

function tapFirstStaff(staffPosition, x = MEASURE_END_X) {
  const y = middleLineY - (staffPosition * staffSpace) / 2;
  act(() => fireGestureHandler(getByGestureTestId('staff-1'), [{ x, y }]));
}

function pressKey(label) {
  fireEvent.press(screen.getByLabelText(label));
}

function readFirstStaff() {
  return screen.getByTestId('staff-1').props['aria-label'];
}

async function closeEditor({ database }) {
  await act(async () => pressKey('Done'));
  await waitFor(() => expect(screen.queryByTestId('staff-paper')).toBeNull());
  const rows = await scoreTable.selectRows(database, '1');
  return Promise.all(rows.map(({ id }) => getScore(database, id)));
}

test('an untouched new manuscript is not kept', async () => {
  const { storage } = await openNewManuscript();
  expect(await closeEditor(storage)).toEqual([]);
});

test('leaving the editor saves the placed note', async () => {
  const { storage } = await openNewManuscript();
  tapFirstStaff(-2);
  const [score] = await closeEditor(storage);
  expect(score.manuscript.measures[0].notes).toEqual([
    { pitch: 'G4', duration: 'quarter', dotted: false, tieNext: false },
  ]);
});

test('the chosen key becomes the key of the score', async () => {
  const { storage } = await openNewManuscript();
  pressKey('Key: C major');
  fireEvent.press(await screen.findByRole('radio', { name: 'Gm' }));
  expect(await closeEditor(storage)).toMatchObject([{ key: 'Gm', manuscript: { keyFifths: -2 } }]);
});

test('a duration chosen after placing a note applies to the next one', async () => {
  await openNewManuscript();
  tapFirstStaff(0);
  pressKey('Half note');
  tapFirstStaff(1);
  expect(readFirstStaff()).toBe('Bar 1: B4 quarter, C5 half');
});

test('a duration chosen after tapping a note changes that note', async () => {
  await openNewManuscript();
  tapFirstStaff(0);
  tapFirstStaff(0, FIRST_NOTE_X);
  pressKey('Half note');
  expect(readFirstStaff()).toBe('Bar 1: B4 half');
});

test('a tap above the selected note moves it there', async () => {
  await openNewManuscript();
  tapFirstStaff(0);
  tapFirstStaff(2, FIRST_NOTE_X);
  expect(readFirstStaff()).toBe('Bar 1: D5 quarter');
});

test('text that is not a chord is refused beside the field', async () => {
  await openNewManuscript();
  tapFirstStaff(0);
  pressKey('Chord symbol');
  fireEvent.changeText(await screen.findByLabelText('Chord'), 'hello');
  pressKey('Set chord');
  expect(await screen.findByText(/That is not a chord/)).toBeOnTheScreen();
});

test('a tempo that is out of range leaves the earlier one', async () => {
  const { storage } = await openNewManuscript();
  pressKey('Title and composer: Untitled');
  fireEvent.changeText(await screen.findByLabelText('Tempo'), '90');
  fireEvent.changeText(screen.getByLabelText('Tempo'), '900');
  pressKey('Close');
  expect(await closeEditor(storage)).toMatchObject([{ tempoBpm: null }]);
});

test('undo goes back 50 steps', async () => {
  await openNewManuscript();
  tapFirstStaff(0);
  pressKey('Sharp');
  for (let step = 1; step < 50; step += 1) pressKey(step % 2 ? 'Move up' : 'Move down');
  for (let step = 0; step < 50; step += 1) pressKey('Undo');
  expect(readFirstStaff()).toBe('Bar 1: B4 quarter');
});

test('a screen reader adds a note on the middle line', async () => {
  await openNewManuscript();
  fireEvent(screen.getByTestId('staff-1'), 'accessibilityAction', {
    nativeEvent: { actionName: 'activate' },
  });
  expect(readFirstStaff()).toBe('Bar 1: B4 quarter');
});
