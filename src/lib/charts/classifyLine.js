import { tokenizeLine } from './tokenizeLine';

// An optional string name, then frets, dashes and technique marks: "e|--0-2h3--|".
const TABLATURE_PATTERN = /^(?:[A-Za-z][#b]?\d?\s*)?[|:]*[-\dx][-\d|hpbrstvxX/\\~^()*.:=<>]{5}/;
// A string name and a barline, then any marks at all: "G|-2 h4 p2--0--|".
const NAMED_STRING_PATTERN = /^[A-Ga-g][#b]? ?\|[-\d].*--/;
const MIN_TABLATURE_DASH_COUNT = 4;
const SECTION_PATTERN = /^\[[^[\]]+\]$/;
const LEADING_SECTION_PATTERN = /^\[[^[\]]+\]\s/;

const CHORD_KINDS = new Set(['chord', 'noChord', 'alternate', 'slash', 'barRepeat']);

function isTablature(text) {
  const startsAsTablature = TABLATURE_PATTERN.test(text) || NAMED_STRING_PATTERN.test(text);
  return startsAsTablature && text.split('-').length > MIN_TABLATURE_DASH_COUNT;
}

function isChordLine(text) {
  // Staff text, such as the x2 of "G x2", says nothing about the line's kind.
  const tokens = tokenizeLine(text.replace(LEADING_SECTION_PATTERN, '')).filter(
    ({ kind }) => kind !== 'text',
  );
  return tokens.filter(({ kind }) => CHORD_KINDS.has(kind)).length > tokens.length / 2;
}

/**
 * Returns the kind of a line of chart source: `blank`, `lyric`, `tablature`, `bars`, `section` or
 * `chords`. The first rule that fits decides.
 *
 * @example classifyLine('Am I blue') // 'lyric'
 */
export function classifyLine(line) {
  const text = line.trim();
  if (text === '') return 'blank';
  if (text.startsWith('>')) return 'lyric';
  if (isTablature(text)) return 'tablature';
  if (text.includes('|')) return 'bars';
  if (SECTION_PATTERN.test(text)) return 'section';
  return isChordLine(text) ? 'chords' : 'lyric';
}
