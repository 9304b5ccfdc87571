import { getTonic } from './keys';
import { getModulo, getNoteFifths, getNoteFromFifths, NOTE_LETTERS } from './notes';

// Degrees run from b5 to #6 on the line of fifths. Others (b1, #3) take their enharmonic name.
const LOWEST_DEGREE_FIFTHS = -6;
const HIGHEST_DEGREE_FIFTHS = 10;

function getScaleDegree(note, key) {
  const fifths = getNoteFifths(note) - getNoteFifths(getTonic(key));
  const isUsualDegree = fifths >= LOWEST_DEGREE_FIFTHS && fifths <= HIGHEST_DEGREE_FIFTHS;
  const noteInC = getNoteFromFifths(isUsualDegree ? fifths : getModulo(fifths + 5, 12) - 5);
  return `${noteInC.slice(1)}${NOTE_LETTERS.indexOf(noteInC[0]) + 1}`;
}

/**
 * Replaces a parsed chord's notes with their degrees in the major scale of `key`'s tonic.
 *
 * @example convertToNashville({ root: 'Bb', quality: '7', bass: 'D' }, 'C') // { root: 'b7', quality: '7', bass: '2' }
 */
export function convertToNashville(chord, key) {
  return {
    root: chord.root && getScaleDegree(chord.root, key),
    quality: chord.quality,
    bass: chord.bass && getScaleDegree(chord.bass, key),
  };
}
