import { classifyIntonation, findNearestNote, formatNote, getNoteFrequency } from '../notes';

test.each([
  [30.87, 'B0'],
  [261.63, 'C4'],
  [440, 'A4'],
  [2093, 'C7'],
])('names %f Hz %s', (frequencyHz, expectedName) => {
  expect(formatNote(findNearestNote(frequencyHz, 440).note)).toBe(expectedName);
});

test('measures cents from the A4 reference', () => {
  expect(findNearestNote(440, 442).cents).toBeCloseTo(-7.85, 1);
});

test('reads 440 Hz as B flat at baroque pitch', () => {
  expect(formatNote(findNearestNote(440, 415).note)).toBe('B♭4');
});

test('scales every note with the A4 reference', () => {
  expect(getNoteFrequency(57, 442)).toBe(221);
});

test.each([
  ['Bb', 'C5'],
  ['Eb', 'G5'],
  ['F', 'F5'],
])('shows concert B flat to a %s instrument as %s', (instrument, expectedName) => {
  expect(formatNote(70, { instrument })).toBe(expectedName);
});

test.each([
  ['sharp', 'F♯4'],
  ['flat', 'G♭4'],
])('spells a black key with the %s preference as %s', (accidentalPref, expectedName) => {
  expect(formatNote(66, { accidentalPref })).toBe(expectedName);
});

test.each([
  [-4, 'flat'],
  [3.4, 'inTune'],
  [4, 'sharp'],
])('classifies %f cents as %s', (cents, expectedIntonation) => {
  expect(classifyIntonation(cents)).toBe(expectedIntonation);
});
