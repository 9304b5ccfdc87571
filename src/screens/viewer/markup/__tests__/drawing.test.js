import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { PointerType, State } from 'react-native-gesture-handler';

import {
  dragPointer,
  pressControl,
  renderMarkup,
  tapPointer,
} from '../../../../../testing/renderMarkup';

const LINE = [
  [100, 160],
  [200, 160],
  [300, 320],
];
const STYLUS = { pointerType: PointerType.STYLUS, stylusData: { pressure: 0.8 } };

describe('the pen', () => {
  test('saves a stroke when it ends', async () => {
    const { readMarks } = await renderMarkup();
    await pressControl('Red');
    await dragPointer(LINE);
    expect((await readMarks()).annotations).toMatchObject([
      {
        tool: 'pen',
        color: 'red',
        points: [
          [0.1, 0.1, 0.5],
          [0.2, 0.1, 0.5],
          [0.3, 0.2, 0.5],
        ],
      },
    ]);
  });

  test('draws a dot on a tap', async () => {
    const { readMarks } = await renderMarkup();
    await tapPointer([100, 160]);
    expect((await readMarks()).annotations).toMatchObject([{ points: [[0.1, 0.1, 0.5]] }]);
  });

  test('stores the pressure of a stylus', async () => {
    const { readMarks } = await renderMarkup({ settings: { isStylusOnly: true } });
    await dragPointer(LINE, STYLUS);
    expect((await readMarks()).annotations[0].points[0]).toEqual([0.1, 0.1, 0.8]);
  });

  test('ignores a finger when set to stylus only', async () => {
    const { readMarks } = await renderMarkup({ settings: { isStylusOnly: true } });
    await dragPointer(LINE);
    expect((await readMarks()).annotations).toEqual([]);
  });

  test('discards a finger stroke that becomes a pinch', async () => {
    const { readMarks } = await renderMarkup();
    await dragPointer(LINE, { endState: State.CANCELLED });
    expect((await readMarks()).annotations).toEqual([]);
  });

  test('keeps a stylus stroke that a palm interrupts', async () => {
    const { readMarks } = await renderMarkup();
    await dragPointer(LINE, { ...STYLUS, endState: State.CANCELLED });
    expect((await readMarks()).annotations).toHaveLength(1);
  });
});

describe('undo and redo', () => {
  test('redo restores an undone stroke', async () => {
    const { readMarks } = await renderMarkup();
    await dragPointer(LINE);
    const marks = await readMarks();
    await pressControl('Undo');
    await pressControl('Redo');
    expect(await readMarks()).toEqual(marks);
  });

  test('two presses of Undo before a render undo two strokes', async () => {
    const { readMarks } = await renderMarkup();
    await tapPointer([100, 100]);
    await tapPointer([100, 300]);
    await pressControl('Undo', 'Undo');
    expect((await readMarks()).annotations).toEqual([]);
  });

  test('a press of Redo too many does not block later saves', async () => {
    const { readMarks } = await renderMarkup();
    await tapPointer([100, 100]);
    await pressControl('Undo');
    await pressControl('Redo', 'Redo');
    await tapPointer([100, 300]);
    expect((await readMarks()).annotations).toHaveLength(2);
  });

  test('one undo restores every stroke of an eraser sweep', async () => {
    const { readMarks } = await renderMarkup();
    await tapPointer([100, 100]);
    await tapPointer([100, 300]);
    await pressControl('Eraser');
    await dragPointer([
      [100, 50],
      [100, 200],
      [100, 350],
    ]);
    expect((await readMarks()).annotations).toEqual([]);
    await pressControl('Undo');
    expect((await readMarks()).annotations).toHaveLength(2);
  });
});

describe('a failed save', () => {
  async function drawOnFullDisk() {
    const rendered = await renderMarkup();
    jest
      .spyOn(rendered.storage.connection, 'runAsync')
      .mockRejectedValueOnce(new Error('database or disk is full'));
    await dragPointer(LINE);
    return rendered;
  }

  test('says what to do', async () => {
    await drawOnFullDisk();
    expect(screen.getByText('Free some space, then try again.')).toBeOnTheScreen();
  });

  test('becomes a passing message when annotating ends', async () => {
    await drawOnFullDisk();
    await pressControl('Done');
    expect(screen.getByText('Your latest markings are not saved.')).toBeOnTheScreen();
  });

  test('is stored on retry', async () => {
    const { readMarks } = await drawOnFullDisk();
    await pressControl('Try again');
    expect((await readMarks()).annotations).toHaveLength(1);
  });

  test('is retried when the user returns to the app', async () => {
    AppState.addEventListener.mockClear();
    const { readMarks } = await drawOnFullDisk();
    const listeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
    await act(() => Promise.all(listeners.map((listener) => listener('active'))));
    expect((await readMarks()).annotations).toHaveLength(1);
  });
});

describe('a cue', () => {
  async function openCueSheet() {
    const rendered = await renderMarkup();
    await pressControl('Cue');
    await tapPointer([500, 800]);
    fireEvent.changeText(screen.getByLabelText('Text'), 'Watch');
    return rendered;
  }

  async function addCue() {
    const rendered = await openCueSheet();
    await pressControl('Glasses');
    await pressControl('Add cue');
    return rendered;
  }

  test('is saved with its text and symbol', async () => {
    const { readMarks } = await addCue();
    expect((await readMarks()).annotations).toMatchObject([
      { tool: 'cue', text: 'Watch', cueSymbol: 'glasses' },
    ]);
  });

  test('moves by the distance that it is dragged', async () => {
    const { readMarks } = await addCue();
    await dragPointer([
      [520, 780],
      [620, 940],
    ]);
    expect((await readMarks()).annotations).toMatchObject([{ points: [[0.6, 0.6, 0.5]] }]);
  });

  test('is edited after a tap on it', async () => {
    const { readMarks } = await addCue();
    await tapPointer([520, 780]);
    await pressControl('Fermata');
    await pressControl('Save');
    expect((await readMarks()).annotations).toMatchObject([
      { text: 'Watch', cueSymbol: 'fermata' },
    ]);
  });

  test('is deleted from its sheet', async () => {
    const { readMarks } = await addCue();
    await tapPointer([520, 780]);
    await pressControl('Delete cue');
    expect((await readMarks()).annotations).toEqual([]);
  });

  test('asks before typed text is discarded', async () => {
    await openCueSheet();
    await pressControl('Close');
    expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
  });
});
