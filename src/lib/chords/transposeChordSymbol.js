import { getKeyFifths, transposeKey } from './keys';
import {
  getNoteFifths,
  getNoteFromFifths,
  LOWEST_FIFTHS_BY_ACCIDENTAL_PREF,
  transposeNote,
} from './notes';
import { formatChord, parseChord } from './parseChord';

function createNoteTransposer(key, semitones, accidentalPref) {
  if (accidentalPref !== 'auto') {
    const lowestFifths = LOWEST_FIFTHS_BY_ACCIDENTAL_PREF[accidentalPref];
    return (note) => transposeNote(note, semitones, lowestFifths);
  }
  const intervalFifths = getKeyFifths(transposeKey(key, semitones)) - getKeyFifths(key);
  return (note) => getNoteFromFifths(getNoteFifths(note) + intervalFifths);
}

/**
 * Transposes a parsed chord that is written in `key` (C when there is none). With `auto`, each
 * note moves by the interval to the target key. `sharp` and `flat` force that spelling.
 *
 * @example transposeChord({ root: 'E', quality: 'm', bass: null }, { key: 'G', semitones: 2 }).root // 'F#'
 */
export function transposeChord(chord, { key, semitones, accidentalPref = 'auto' }) {
  const transpose = createNoteTransposer(key ?? 'C', semitones, accidentalPref);
  return {
    root: chord.root && transpose(chord.root),
    quality: chord.quality,
    bass: chord.bass && transpose(chord.bass),
  };
}

/**
 * Transposes a chord symbol as `transposeChord` does. Text that is not a chord is returned as is.
 *
 * @example transposeChordSymbol('C-7/G', { key: 'Bb', semitones: 2 }) // 'Dm7/A'
 */
export function transposeChordSymbol(symbol, options) {
  const chord = parseChord(symbol);
  return chord ? formatChord(transposeChord(chord, options)) : symbol;
}
