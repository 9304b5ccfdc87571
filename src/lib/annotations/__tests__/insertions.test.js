import { drawStroke, insertAt } from '../../../../testing/markFixtures';
import { createManuscript } from '../../manuscripts/manuscriptModel';
import {
  getInsertionManuscript,
  resizeInsertion,
  setInsertionManuscript,
  setStaveCount,
} from '../insertions';

test.each([
  [10, 40],
  [900, 800],
])('limits a height of %d to %d', async (height, expectedHeight) => {
  const marks = await insertAt(400, { kind: 'space' });
  expect(resizeInsertion(marks.insertions[0], height, marks).height).toBe(expectedHeight);
});

test('does not shrink above the bottom of its stave', async () => {
  const marks = await insertAt(400);
  expect(resizeInsertion(marks.insertions[0], 40, marks).height).toBe(120);
});

test('does not shrink above what is written on it', async () => {
  const marks = await drawStroke([[100, 500]], { marks: await insertAt(400, { kind: 'space' }) });
  expect(resizeInsertion(marks.insertions[0], 40, marks).height).toBe(100);
});

test('fits six staves within the maximum height', async () => {
  const marks = await insertAt(400);
  expect(setStaveCount(marks.insertions[0], 6, marks)).toMatchObject({
    staveCount: 6,
    height: 785,
  });
});

test('starts notes in the key and time of the score', async () => {
  const [insertion] = (await insertAt(400)).insertions;
  const score = { key: 'Em', transposeSemitones: 2, timeSig: '2/4' };
  expect(getInsertionManuscript(insertion, score)).toMatchObject({ keyFifths: 3, timeSig: '2/4' });
});

test('adds a stave when the bars no longer fit', async () => {
  const marks = await insertAt(400);
  const insertion = setInsertionManuscript(marks.insertions[0], createManuscript({}, 8), marks);
  expect(insertion.staveCount).toBe(2);
});

describe('the notes of an inserted stave', () => {
  const CHART = { type: 'chart', key: 'C' };
  const STAVE = {
    staveCount: 1,
    keyFifths: 0,
    writtenSemitones: 0,
    measures: [
      { notes: [{ pitch: 'E4', duration: 'quarter', chordSymbol: 'C/E' }], barline: 'final' },
    ],
  };
  const getFirstNote = (...parameters) =>
    getInsertionManuscript(...parameters).measures[0].notes[0];

  test('transpose with the page, and so do their chord symbols', () => {
    expect(getFirstNote(STAVE, CHART, { transposeSemitones: -2 })).toMatchObject({
      pitch: 'D4',
      chordSymbol: 'Bb/D',
    });
  });

  test('return to concert pitch after being written in an instrument view', () => {
    const stave = { ...STAVE, keyFifths: 2, writtenSemitones: 2 };
    expect(getFirstNote(stave, CHART, { instrument: 'C' }).pitch).toBe('D4');
  });

  test('stay as written on a PDF', () => {
    expect(getFirstNote(STAVE, { type: 'pdf' }, { instrument: 'Bb' }).pitch).toBe('E4');
  });

  test('stay as written beside a part that is already for the instrument', () => {
    const score = { type: 'musicxml', parts: [{ id: 'P1', writtenOffset: 2 }] };
    const stave = { ...STAVE, anchor: { partId: 'P1' } };
    expect(getFirstNote(stave, score, { instrument: 'Bb' }).pitch).toBe('E4');
  });
});
