import { convertToNashville } from '../../chords/nashvilleNumbers';
import { formatAccidentals } from '../../chords/notes';
import { formatChord } from '../../chords/parseChord';
import { transposeChord } from '../../chords/transposeChordSymbol';
import { createChordRun, createNoChordRun } from './chordRun';

/**
 * Returns a function that gives `{ run, label }` for a `chord`, `alternate` or `noChord` token as
 * the view options show it. A song repeats few chords, so each is transposed and laid out once.
 */
export function createChordLayoutCache(key, options) {
  const { displaySemitones: semitones, accidentalPref, showsNashvilleNumbers } = options;
  const layoutsByText = new Map();

  function createLayout({ kind, chord }) {
    if (kind === 'noChord') return { run: createNoChordRun(), label: 'N.C.' };
    const shownChord = showsNashvilleNumbers
      ? convertToNashville(chord, key ?? 'C')
      : transposeChord(chord, { key, semitones, accidentalPref });
    const symbol = formatAccidentals(formatChord(shownChord));
    return {
      run: createChordRun(shownChord),
      label: kind === 'alternate' ? `(${symbol})` : symbol,
    };
  }

  return function layoutChord(token) {
    let layout = layoutsByText.get(token.text);
    if (!layout) {
      layout = createLayout(token);
      layoutsByText.set(token.text, layout);
    }
    return layout;
  };
}
