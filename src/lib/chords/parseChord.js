import { normalizeAccidentals } from './notes';

// Longer than any real symbol. It also bounds the backtracking in CHORD_PATTERN.
const MAX_SYMBOL_LENGTH = 32;

const NOTE = '[A-G][#b]?';
const MINOR = '(?:min|Min|mi|m(?!aj|a\\d)|-|–)';
const TRIAD = '(?:dim|aug|[o°ºøØh+])';
const MAJOR = '(?:maj|Maj|MAJ|[mM]a(?=\\d)|[M^Δ△∆])';
const DEGREE = '(?:13|11|[245679])';
const EXTENSION = `(?:69|67|7M|${DEGREE})`;
const MODIFIER = `(?:${[
  `[b#+-]${DEGREE}`,
  `/[b#]?${DEGREE}`,
  '\\+|alt|aug|dim',
  '[sS]us(?:24|2|4)?',
  `add[b#]?(?:3|${DEGREE})`,
  '(?:no|omit)[35]',
  `/?${MAJOR}${DEGREE}`,
].join('|')})`;
const LIST_ITEM = `(?:${MODIFIER}|${DEGREE})`;
const MODIFIER_LIST = `\\(${LIST_ITEM}(?:,?${LIST_ITEM})*\\)`;
// Guitar charts star a chord that has its own fingering.
const FOOTNOTE = '(?:\\*{1,2})';
const AFTER_TRIAD = `${MAJOR}?${EXTENSION}?(?:${MODIFIER}|${MODIFIER_LIST})*${FOOTNOTE}?`;

const CHORD_PATTERN = new RegExp(
  `^(?:(${NOTE})(?:(${MINOR})|(${TRIAD}))?(${AFTER_TRIAD}))?(?:/(${NOTE}))?$`,
);

/**
 * Splits a chord symbol into its parts, or returns null when `symbol` is not a chord. `quality`
 * keeps its typed spelling, except that minor becomes `m` and accidentals become `b` and `#`.
 * `bass` is null without a slash note, and `root` is null for a slash note alone (`/G`).
 *
 * @example parseChord('F#-7b5/A') // { root: 'F#', quality: 'm7b5', bass: 'A' }
 */
export function parseChord(symbol) {
  if (!symbol || symbol.length > MAX_SYMBOL_LENGTH) return null;
  const match = CHORD_PATTERN.exec(normalizeAccidentals(symbol));
  if (!match) return null;
  const triad = match[2] ? 'm' : (match[3] ?? '');
  return { root: match[1] ?? null, quality: triad + (match[4] ?? ''), bass: match[5] ?? null };
}

/**
 * Returns whether a quality from `parseChord` starts with the minor `m`.
 *
 * @example isMinorQuality('maj7') // false
 */
export function isMinorQuality(quality) {
  return /^m(?!aj|a\d)/.test(quality);
}

/**
 * Joins a chord's parts into a symbol. An alteration straight after a natural root is put in
 * parentheses, where it would otherwise read as the root's accidental.
 *
 * @example formatChord({ root: 'C', quality: 'b9', bass: null }) // 'C(b9)'
 */
export function formatChord({ root, quality, bass }) {
  const bassText = bass ? `/${bass}` : '';
  if (!root) return bassText;
  const qualityText = root.length === 1 ? quality.replace(/^[b#]\d+/, '($&)') : quality;
  return root + qualityText + bassText;
}
