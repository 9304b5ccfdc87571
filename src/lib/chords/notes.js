// A note is handled as its index on the line of fifths (F = -1, C = 0, G = 1, F# = 6), which
// keeps its spelling: an interval is one addition, and enharmonic notes are 12 apart.

export const NOTE_LETTERS = 'CDEFGAB';
export const LETTERS_BY_FIFTHS = 'FCGDAEB';
const LETTER_COUNT = 7;
const FIFTHS_BY_ACCIDENTAL = { '': 0, '#': LETTER_COUNT, b: -LETTER_COUNT };

/** The lowest index of the 12 notes that each forced spelling uses: F to A#, and Gb to B. */
export const LOWEST_FIFTHS_BY_ACCIDENTAL_PREF = { sharp: -1, flat: -6 };

/**
 * Returns `value` modulo `divisor`, never negative.
 *
 * @example getModulo(-1, 12) // 11
 */
export function getModulo(value, divisor) {
  return ((value % divisor) + divisor) % divisor;
}

/**
 * Returns a note's index on the line of fifths.
 *
 * @example getNoteFifths('Bb') // -2
 */
export function getNoteFifths(note) {
  return LETTERS_BY_FIFTHS.indexOf(note[0]) - 1 + FIFTHS_BY_ACCIDENTAL[note.slice(1)];
}

/**
 * Returns the note at an index on the line of fifths. A note that would need a double accidental
 * is replaced by its enharmonic equivalent.
 *
 * @example getNoteFromFifths(-9) // 'A', not 'Bbb'
 */
export function getNoteFromFifths(fifths) {
  const sharpCount = Math.floor((fifths + 1) / LETTER_COUNT);
  if (Math.abs(sharpCount) > 1) return getNoteFromFifths(fifths - 12 * Math.sign(sharpCount));
  return LETTERS_BY_FIFTHS[getModulo(fifths + 1, LETTER_COUNT)] + ['b', '', '#'][sharpCount + 1];
}

/**
 * Returns a note's distance above C in semitones, 0 to 11.
 *
 * @example getPitchClass('Eb') // 3
 */
export function getPitchClass(note) {
  return getModulo(getNoteFifths(note) * 7, 12);
}

/**
 * Transposes a note and spells it with one of the 12 notes from `lowestFifths` upward.
 *
 * @example transposeNote('C', 1, -6) // 'Db'
 */
export function transposeNote(note, semitones, lowestFifths) {
  const fifths = getNoteFifths(note) + semitones * 7;
  return getNoteFromFifths(lowestFifths + getModulo(fifths - lowestFifths, 12));
}

/**
 * Replaces the signs ♭ and ♯ with the letters b and #.
 *
 * @example normalizeAccidentals('B♭7♯9') // 'Bb7#9'
 */
export function normalizeAccidentals(text) {
  return text.replace(/♭/g, 'b').replace(/♯/g, '#');
}

/**
 * Replaces the letters b and # with the signs ♭ and ♯.
 *
 * @example formatAccidentals('Bb7#9') // 'B♭7♯9'
 */
export function formatAccidentals(text) {
  return text.replace(/b/g, '♭').replace(/#/g, '♯');
}
