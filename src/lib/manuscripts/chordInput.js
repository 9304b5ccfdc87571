import { getNoteFromFifths } from '../chords/notes';
import { parseChord } from '../chords/parseChord';

const NO_CHORD_PATTERN = /^n\.?c\.?$/i;
const MAX_SUGGESTION_COUNT = 10;

// The roots of the usual chords, in fifths above the key signature's major tonic.
const MAJOR_KEY_CHORDS = [
  [0, ''],
  [2, 'm'],
  [4, 'm'],
  [-1, ''],
  [1, '7'],
  [3, 'm'],
];
const MINOR_KEY_CHORDS = [
  [3, 'm'],
  [0, ''],
  [2, 'm'],
  [4, '7'],
  [-1, ''],
  [1, ''],
];

/**
 * Returns the symbol to store for typed text: '' for none, and null when it is not a chord. The
 * root and the bass may be typed in lower case.
 *
 * @example readChordInput('bbm7/f') // 'Bbm7/F'
 */
export function readChordInput(text) {
  const symbol = text.replace(/\s+/g, '').replace(/(^|\/)[a-g]/g, (note) => note.toUpperCase());
  if (NO_CHORD_PATTERN.test(symbol)) return 'N.C.';
  return symbol === '' || parseChord(symbol) ? symbol : null;
}

/**
 * Returns the chords that the manuscript already uses, then the usual ones of its key.
 *
 * @example listChordSuggestions(createManuscript()) // ['C', 'Dm', 'Em', 'F', 'G7', 'Am']
 */
export function listChordSuggestions({ measures, keyFifths, isMinor }) {
  const usedSymbols = measures.flatMap(({ notes }) =>
    notes.flatMap((note) => note.chordSymbol ?? []),
  );
  const keySymbols = (isMinor ? MINOR_KEY_CHORDS : MAJOR_KEY_CHORDS).map(
    ([fifths, quality]) => getNoteFromFifths(keyFifths + fifths) + quality,
  );
  return [...new Set([...usedSymbols, ...keySymbols])].slice(0, MAX_SUGGESTION_COUNT);
}
