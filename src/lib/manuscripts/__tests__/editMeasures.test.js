import { TICKS_PER_QUARTER } from '../../notation/notationModel';
import { deleteMeasure, insertMeasure, setBarline, toggleBarline } from '../editMeasures';
import { setPickup, setTimeSignature } from '../editMeter';
import { createManuscript } from '../manuscriptModel';
import { formatBars, parseBars } from './manuscriptText';

const PICKUP = { pickupTicks: TICKS_PER_QUARTER };

function listBarlines(manuscript) {
  return manuscript.measures.map(({ barline }) => barline);
}

describe('bars', () => {
  test('a bar inserted inside a tie removes the tie', () => {
    expect(formatBars(insertMeasure(parseBars(['C4/1~', 'C4/1']), 1))).toEqual([
      'C4/1',
      '',
      'C4/1',
    ]);
  });

  test('the final barline moves after a bar added at the end', () => {
    expect(listBarlines(insertMeasure(createManuscript({}, 1), 1))).toEqual(['single', 'final']);
  });

  test('a pickup stays the first bar', () => {
    const inserted = insertMeasure(parseBars(['G4/4', 'C5/1'], PICKUP), 0);
    expect(formatBars(inserted)).toEqual(['G4/4', '', 'C5/1']);
  });

  test('the final barline survives deleting the last bar', () => {
    expect(listBarlines(deleteMeasure(createManuscript({}, 2), 1))).toEqual(['final']);
  });

  test('deleting the only bar empties it', () => {
    expect(formatBars(deleteMeasure(parseBars(['C4/1']), 0))).toEqual(['']);
  });

  test('a bar can both open and close a repeat', () => {
    const opened = setBarline(parseBars(['']), 0, 'repeatStart');
    expect(listBarlines(setBarline(opened, 0, 'repeatEnd'))).toEqual(['repeatBoth']);
  });

  test('removing the closing repeat of a bar keeps its opening one', () => {
    const toggled = ['repeatStart', 'repeatEnd', 'repeatEnd'].reduce(
      (manuscript, barline) => toggleBarline(manuscript, 0, barline),
      parseBars(['']),
    );
    expect(listBarlines(toggled)).toEqual(['repeatStart']);
  });
});

describe('setTimeSignature', () => {
  test('ties notes over the new barlines', () => {
    const changed = setTimeSignature(parseBars(['C4/2 G:D4/2', 'E4/4']), '3/4');
    expect(formatBars(changed)).toEqual(['C4/2 G:D4/4~', 'D4/4 E4/4']);
  });

  test('joins the halves of a note that no longer crosses a barline', () => {
    const changed = setTimeSignature(parseBars(['C4/2 D4/4~', 'D4/4'], { timeSig: '3/4' }), '4/4');
    expect(formatBars(changed)).toEqual(['C4/2 D4/2']);
  });

  test('writes rests for unwritten time before a later note', () => {
    const changed = setTimeSignature(parseBars(['C4/4', 'D4/4'], { timeSig: '2/4' }), '4/4');
    expect(formatBars(changed)).toEqual(['C4/4 r/4 D4/4']);
  });

  test('keeps the bars and the final barline of an empty manuscript', () => {
    const changed = setTimeSignature(createManuscript({}, 3), '6/8');
    expect(listBarlines(changed)).toEqual(['single', 'single', 'final']);
  });

  test('keeps a repeat around the same notes', () => {
    const repeated = setBarline(parseBars(['C4/1', 'D4/1']), 0, 'repeatEnd');
    expect(listBarlines(setTimeSignature(repeated, '2/4')).indexOf('repeatEnd')).toBe(1);
  });
});

describe('setPickup', () => {
  test('adds an empty bar before the music', () => {
    expect(formatBars(setPickup(parseBars(['C4/1']), TICKS_PER_QUARTER))).toEqual(['', 'C4/1']);
  });

  test('removes an empty pickup', () => {
    expect(formatBars(setPickup(parseBars(['', 'C4/1'], PICKUP), 0))).toEqual(['C4/1']);
  });

  test('keeps the notes of a removed pickup at the end of a full bar', () => {
    const changed = setPickup(parseBars(['G4/4', 'C5/1'], PICKUP), 0);
    expect(formatBars(changed)).toEqual(['r/2 r/4 G4/4', 'C5/1']);
  });
});
