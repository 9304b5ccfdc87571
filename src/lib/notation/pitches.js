import { LETTERS_BY_FIFTHS, NOTE_LETTERS } from '../chords/notes';

/** The semitones of each degree of a major scale above its tonic. */
export const MAJOR_SCALE_SEMITONES = [0, 2, 4, 5, 7, 9, 11];

/**
 * Splits a pitch into its letter, its alteration in semitones and its octave.
 *
 * @example parsePitch('Bb3') // { step: 'B', alter: -1, octave: 3 }
 */
export function parsePitch(pitch) {
  let alter = 0;
  let index = 1;
  for (; pitch[index] === '#' || pitch[index] === 'b'; index += 1) {
    alter += pitch[index] === '#' ? 1 : -1;
  }
  return { step: pitch[0], alter, octave: Number(pitch.slice(index)) };
}

/**
 * The inverse of parsePitch.
 *
 * @example formatPitch({ step: 'F', alter: 2, octave: 5 }) // 'F##5'
 */
export function formatPitch({ step, alter, octave }) {
  return `${step}${(alter > 0 ? '#' : 'b').repeat(Math.abs(alter))}${octave}`;
}

/**
 * Returns the number of staff positions from C0 up to a pitch.
 *
 * @example getDiatonicIndex('D#1') // 8
 */
export function getDiatonicIndex(pitch) {
  const { step, octave } = parsePitch(pitch);
  return octave * NOTE_LETTERS.length + NOTE_LETTERS.indexOf(step);
}

/**
 * The inverse of getDiatonicIndex, for a given alteration.
 *
 * @example getPitchAtDiatonicIndex(8, 1) // 'D#1'
 */
export function getPitchAtDiatonicIndex(diatonicIndex, alter = 0) {
  const octave = Math.floor(diatonicIndex / NOTE_LETTERS.length);
  return formatPitch({
    step: NOTE_LETTERS[diatonicIndex - octave * NOTE_LETTERS.length],
    alter,
    octave,
  });
}

/**
 * Returns the MIDI note number of a pitch.
 *
 * @example getMidiNumber('C4') // 60
 */
export function getMidiNumber(pitch) {
  const { step, alter, octave } = parsePitch(pitch);
  return (octave + 1) * 12 + MAJOR_SCALE_SEMITONES[NOTE_LETTERS.indexOf(step)] + alter;
}

/**
 * Returns the alteration that a key signature gives a letter.
 *
 * @example getKeyAlter('E', -2) // -1
 */
export function getKeyAlter(step, keyFifths) {
  return Math.ceil((keyFifths - LETTERS_BY_FIFTHS.indexOf(step)) / LETTERS_BY_FIFTHS.length) || 0;
}
