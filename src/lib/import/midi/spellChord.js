// A spelling is 12 neighbours on the line of fifths. It is named by its offset: how far its lowest
// note lies below the key's signature. Every offset from 1 to 6 holds the whole scale.
import { getNoteFifths, transposeNote } from '../../chords/notes';
import { getMidiNumber } from '../../notation/pitches';

const SHARP_OFFSET = 1;
const FLAT_OFFSET = 6;
// C major writes E♭, B♭, F♯, C♯ and G♯, and A minor has D♯ for E♭.
const MAJOR_OFFSET = 3;
const MINOR_OFFSET = 2;
// A greater offset would spell a minor key's leading note as a flattened tonic.
const MAX_MINOR_OFFSET = 3;

function listNames(noteNumbers, lowestFifths) {
  return noteNumbers.map((noteNumber) => transposeNote('C', noteNumber % 12, lowestFifths));
}

function getFifthsSpan(names) {
  const fifths = names.map(getNoteFifths);
  return Math.max(...fifths) - Math.min(...fifths);
}

/** A chromatic note is sharp when it rises by a semitone, and flat when it falls by one. */
function chooseMelodyOffset(noteNumber, nextNoteNumbers, { usualOffset, maxOffset }) {
  const rises = nextNoteNumbers.includes(noteNumber + 1);
  const falls = nextNoteNumbers.includes(noteNumber - 1);
  if (rises === falls) return usualOffset;
  return rises ? SHARP_OFFSET : maxOffset;
}

/** A chord takes the spelling whose notes lie closest together: F A♭ C, and not F G♯ C. */
function chooseChordOffset(noteNumbers, keyFifths, { usualOffset, maxOffset }) {
  const getSpan = (offset) => getFifthsSpan(listNames(noteNumbers, keyFifths - offset));
  let bestOffset = usualOffset;
  // The notes of one scale span at most 6 fifths, and no other spelling narrows them.
  if (getSpan(usualOffset) <= 6) return bestOffset;
  for (let offset = SHARP_OFFSET; offset <= maxOffset; offset += 1) {
    if (getSpan(offset) < getSpan(bestOffset)) bestOffset = offset;
  }
  return bestOffset;
}

/**
 * Returns the pitches of a note or chord, given the notes that follow it in its voice.
 *
 * @example spellChord([68], [67], { keyFifths: 0, isMinor: false }) // ['Ab4']
 */
export function spellChord(noteNumbers, nextNoteNumbers, { keyFifths, isMinor }) {
  const offsets = isMinor
    ? { usualOffset: MINOR_OFFSET, maxOffset: MAX_MINOR_OFFSET }
    : { usualOffset: MAJOR_OFFSET, maxOffset: FLAT_OFFSET };
  const isUnison = noteNumbers.every((noteNumber) => noteNumber % 12 === noteNumbers[0] % 12);
  const offset = isUnison
    ? chooseMelodyOffset(noteNumbers.at(-1), nextNoteNumbers, offsets)
    : chooseChordOffset(noteNumbers, keyFifths, offsets);
  return listNames(noteNumbers, keyFifths - offset).map(
    (name, index) => `${name}${(noteNumbers[index] - getMidiNumber(`${name}0`)) / 12}`,
  );
}
