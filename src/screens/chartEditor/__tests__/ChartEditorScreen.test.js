import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { renderApp } from '../../../../testing/renderApp';
import { scoreTable } from '../../../storage/tables';

const getSource = () => screen.getByLabelText('Chords and lyrics');
const listScores = ({ database }) => act(() => scoreTable.selectRows(database, 'TRUE'));

async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

async function openNewChart() {
  const { storage } = await renderApp();
  await pressButton('New chord chart');
  await screen.findByLabelText('Chords and lyrics');
  return storage;
}

function typeSource(source) {
  fireEvent(getSource(), 'focus');
  fireEvent.changeText(getSource(), source);
}

async function leaveEditor() {
  await pressButton('Done');
  await waitFor(() => expect(screen.queryByLabelText('Chords and lyrics')).toBeNull());
}

test('does not keep an untouched new chart', async () => {
  const storage = await openNewChart();

  await leaveEditor();

  expect(await listScores(storage)).toEqual([]);
});

test('saves after a pause in typing', async () => {
  const storage = await openNewChart();

  typeSource('| G | C | D7 | G |');
  await screen.findByText('Saved');

  expect(await listScores(storage)).toMatchObject([{ type: 'chart', inferredKey: 'G' }]);
});

test('saves at once on leaving', async () => {
  const storage = await openNewChart();
  fireEvent.changeText(screen.getByLabelText('Title'), 'Avalon');

  await leaveEditor();

  expect(await listScores(storage)).toMatchObject([{ title: 'Avalon' }]);
});

test('saves at once when the app goes to the background', async () => {
  const storage = await openNewChart();
  typeSource('| C |');

  await act(() =>
    Promise.all(AppState.addEventListener.mock.calls.map(([, listener]) => listener('background'))),
  );

  expect(await listScores(storage)).toHaveLength(1);
});

test('updates the same chart on a second save', async () => {
  const storage = await openNewChart();
  typeSource('| C |');
  await screen.findByText('Saved');

  typeSource('| C | G |');
  await leaveEditor();

  expect(await listScores(storage)).toHaveLength(1);
});

test('shows a failed save and keeps the text', async () => {
  const storage = await openNewChart();
  jest
    .spyOn(storage.connection, 'runAsync')
    .mockRejectedValue(new Error('database or disk is full'));

  typeSource('| C |');

  expect(await screen.findByText('Not saved: no space. Retry')).toBeOnTheScreen();
  expect(getSource()).toHaveDisplayValue('| C |');
});

test('says that a tempo is out of range', async () => {
  await openNewChart();

  fireEvent.changeText(screen.getByLabelText('Tempo'), '900');

  expect(screen.getByText('Tempo can be 20 to 300.')).toBeOnTheScreen();
});

test('does not call the first digit of a tempo out of range', async () => {
  await openNewChart();

  fireEvent.changeText(screen.getByLabelText('Tempo'), '1');

  expect(screen.queryByText('Tempo can be 20 to 300.')).toBeNull();
});

test('returns to the roots after a key from another page', async () => {
  await openNewChart();
  typeSource('| C');
  await pressButton('More keys');

  await pressButton('Final barline');

  expect(screen.getByRole('button', { name: 'G' })).toBeOnTheScreen();
});

test('saves no tempo when it is out of range', async () => {
  const storage = await openNewChart();
  fireEvent.changeText(screen.getByLabelText('Title'), 'Avalon');

  fireEvent.changeText(screen.getByLabelText('Tempo'), '90');
  fireEvent.changeText(screen.getByLabelText('Tempo'), '900');
  await leaveEditor();

  expect(await listScores(storage)).toMatchObject([{ tempoBpm: null }]);
});

test.each([
  ['an unknown token', '| Fmja7 |', 'Line 1: “Fmja7” isn’t a chord we know. It’s saved as typed.'],
  ['an overfull bar', '| C | 2C 2D 2E |', 'Line 1: bar 2 has too many beats for 4/4.'],
])('warns of %s', async (_, source, expectedMessage) => {
  await openNewChart();

  typeSource(source);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('undoes a transposition apart from the typing before it', async () => {
  await openNewChart();
  typeSource('| C |');
  await pressButton('Transpose up');

  await pressButton('Undo');

  expect(await screen.findByLabelText('Page 1: | C |')).toBeOnTheScreen();
});

test('turns off autocorrect in the source', async () => {
  await openNewChart();

  expect(getSource().props).toMatchObject({
    autoCorrect: false,
    spellCheck: false,
    autoCapitalize: 'none',
  });
});
