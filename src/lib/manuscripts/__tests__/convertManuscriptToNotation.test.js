import { TICKS_PER_QUARTER } from '../../notation/notationModel';
import { convertManuscriptToNotation } from '../convertManuscriptToNotation';
import { listManuscriptAnchorTexts } from '../listManuscriptAnchorTexts';
import { parseBars } from './manuscriptText';

function getFirstStaff(manuscript) {
  return convertManuscriptToNotation(manuscript).measures[0].staves[0];
}

test('the unwritten part of a bar is printed as rests', () => {
  expect(getFirstStaff(parseBars(['C4/2.'])).voices).toEqual([
    [
      { tick: 0, value: 2, dots: 1, heads: [{ pitch: 'C4' }] },
      { tick: 3 * TICKS_PER_QUARTER, value: 4 },
    ],
  ]);
});

test('a chord symbol sits at the onset of its note', () => {
  expect(getFirstStaff(parseBars(['C4/4 G7:D4/4'])).marks).toEqual([
    { type: 'chord', tick: TICKS_PER_QUARTER, text: 'G7' },
  ]);
});

test('bar 1 follows the pickup', () => {
  const manuscript = parseBars(['G4/4', 'C5/1'], { pickupTicks: TICKS_PER_QUARTER });
  expect(convertManuscriptToNotation(manuscript).measures[1].number).toBe(1);
});

test("a manuscript without a time signature takes the score's", () => {
  const manuscript = { clef: 'treble', keyFifths: 0, measures: [{ notes: [], barline: 'single' }] };
  const notation = convertManuscriptToNotation(manuscript, { timeSig: '3/4' });
  expect(notation.measures[0].timeSig).toBe('3/4');
});

test('only bars with the same notes share an anchor text', () => {
  const texts = listManuscriptAnchorTexts(parseBars(['C4/2', 'C4/2.', 'D4/2', 'C4/2']));
  expect(texts.map((text) => texts.indexOf(text))).toEqual([0, 1, 2, 0]);
});
