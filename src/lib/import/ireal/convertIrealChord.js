import { parseChord } from '../../chords/parseChord';
import { quoteStaffText } from '../quoteStaffText';

const CHORD_PATTERN = /^([A-GW][b#]?)(?:\*(.*)\*|([^/]*))(\/[A-G][b#]?)?$/;
const INVISIBLE_ROOT = 'W';
// A playlist of 1,500 songs has about 1,300 distinct chords.
const MAX_CACHED_SYMBOL_COUNT = 5000;

// Applied in order. A lone ^ or h stands for the seventh chord.
const QUALITY_REPLACEMENTS = [
  [/\^(?!\d)/, '^7'],
  [/^h(?!\d)/, 'h7'],
  [/^h(\d+)/, 'm$1b5'],
  [/^-/, 'm'],
  [/^o/, 'dim'],
  [/^(m|dim)\^(\d+)/, '$1(maj$2)'],
  [/\^/, 'maj'],
  [/69/, '6/9'],
];

const symbolCache = new Map();

function convertQuality(quality) {
  return QUALITY_REPLACEMENTS.reduce(
    (converted, [pattern, replacement]) => converted.replace(pattern, replacement),
    quality,
  );
}

function convertUncachedChord(chord) {
  const match = CHORD_PATTERN.exec(chord);
  if (!match) return '';
  const [, root, customQuality, standardQuality, bass = ''] = match;
  if (root.startsWith(INVISIBLE_ROOT)) return bass;

  const quality = (customQuality ?? standardQuality).trim();
  const symbol = `${root}${convertQuality(quality)}${bass}`;
  return parseChord(symbol) ? symbol : `${root}${bass} ${quoteStaffText(quality)}`;
}

/**
 * Returns an iReal Pro chord in the usual spelling, or '' when it shows nothing. A custom quality
 * that is not a chord quality becomes staff text beside the root.
 *
 * @example convertIrealChord('Bh7/F') // 'Bm7b5/F'
 */
export function convertIrealChord(chord) {
  if (!symbolCache.has(chord)) {
    if (symbolCache.size >= MAX_CACHED_SYMBOL_COUNT) symbolCache.clear();
    symbolCache.set(chord, convertUncachedChord(chord));
  }
  return symbolCache.get(chord);
}
